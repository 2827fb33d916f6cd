import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import { useCameraActive } from '../../hooks/camera/useCameraActive';
import { useDevice } from '../../hooks/camera/useDevice';
import { useFrameLoop } from '../../hooks/camera/useFrameLoop';
import { useLatestImage } from '../../hooks/face/useLatestImage';
import { readPhoneFrame } from '../../provider/mrz/phone-frame';
import type { PageCameraProps } from './types';

const RESOLUTION = { width: 1440, height: 1920 };

export function PageCamera({
  label,
  ratio,
  torch,
  onReady,
  onFrame,
  onFailed,
}: PageCameraProps): ReactNode {
  const device = useDevice('back', () => onFailed('unavailable'));
  const isActive = useCameraActive();
  const [isStarted, setStarted] = useState(false);
  const { output, take } = useLatestImage(RESOLUTION);
  const outputs = useMemo(() => [output], [output]);

  useFrameLoop({
    isRunning: isActive,
    pauseMs: 50,
    step: async () => {
      const image = take();
      if (image) onFrame(await readPhoneFrame(image, ratio));
    },
    onError: () => onFailed('error'),
  });

  if (!device) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={label}>
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive}
        outputs={outputs}
        // Setting a mode fails on a camera that has no torch, or is not running.
        torchMode={device.hasTorch && isStarted ? torchMode : undefined}
        orientationSource="interface"
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        onStarted={() => {
          setStarted(true);
          onReady({ hasTorch: device.hasTorch });
        }}
        onStopped={() => setStarted(false)}
        onError={() => onFailed('error')}
      />
    </View>
  );
}

import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { useCameraActive } from '../../hooks/camera/useCameraActive';
import { useFrameLoop } from '../../hooks/camera/useFrameLoop';
import { useLatestImage } from '../../hooks/face/useLatestImage';
import { unmirroredPicture } from '../../provider/face/mirrored-image';
import { FRAME_SIDE, type SelfieCameraProps } from './types';

/** A camera that isn't listed yet looks the same as one that doesn't exist. */
const DEVICE_WAIT_MS = 5000;

export function SelfieCamera({ label, onFrame, onFailed }: SelfieCameraProps): ReactNode {
  const device = useCameraDevice('front');
  const isActive = useCameraActive();
  const { output, take } = useLatestImage();
  const outputs = useMemo(() => [output], [output]);
  const fail = useEffectEvent(onFailed);

  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => fail('unavailable'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  useFrameLoop({
    isRunning: isActive,
    pauseMs: 20,
    step: async () => {
      const image = take();
      if (image) await onFrame(await unmirroredPicture(image, FRAME_SIDE));
    },
    onError: () => onFailed('error'),
  });

  if (!device) return null;
  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={label}>
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive}
        outputs={outputs}
        // Under "auto" the platforms differ on whether frames are mirrored, and left must be left.
        mirrorMode="on"
        orientationSource="interface"
        // Android's default preview surface ignores rounded corners.
        implementationMode="compatible"
        onError={() => onFailed('error')}
      />
    </View>
  );
}

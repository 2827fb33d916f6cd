import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import { useCameraActive } from '../../hooks/camera/useCameraActive';
import { useDevice } from '../../hooks/camera/useDevice';
import { useFrameLoop } from '../../hooks/camera/useFrameLoop';
import { useLatestImage } from '../../hooks/face/useLatestImage';
import { unmirroredPicture } from '../../provider/face/mirrored-image';
import { FRAME_SIDE, type SelfieCameraProps } from './types';

export function SelfieCamera({ label, onFrame, onFailed }: SelfieCameraProps): ReactNode {
  const device = useDevice('front', () => onFailed('unavailable'));
  const isActive = useCameraActive();
  const { output, take } = useLatestImage();
  const outputs = useMemo(() => [output], [output]);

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

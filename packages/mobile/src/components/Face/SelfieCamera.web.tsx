import type { ReactElement } from 'react';

import { framePicture } from '../../provider/camera/video-frame';
import { WebCameraView } from '../Camera/WebCameraView';
import { FRAME_SIDE, type SelfieCameraProps } from './types';

export function SelfieCamera({ label, onFrame, onFailed }: SelfieCameraProps): ReactElement {
  return (
    <WebCameraView
      facing="front"
      label={label}
      onFrame={(video) => onFrame(framePicture(video, FRAME_SIDE))}
      onFailed={onFailed}
    />
  );
}

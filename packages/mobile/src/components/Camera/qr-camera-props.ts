import type { CameraFailure } from '../../provider/camera/web-camera';

export type { CameraFailure };

/** A camera view that fills its parent, and reports a QR code on every frame that shows one. */
export interface QrCameraProps {
  label: string;
  onCode: (text: string) => void;
  onFailed: (reason: CameraFailure) => void;
}

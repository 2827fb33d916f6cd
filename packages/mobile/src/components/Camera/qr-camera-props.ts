export type CameraFailure = 'denied' | 'unavailable' | 'error';

/** A camera view that fills its parent, and reports a QR code on every frame that shows one. */
export interface QrCameraProps {
  label: string;
  onCode: (text: string) => void;
  onFailed: (reason: CameraFailure) => void;
}

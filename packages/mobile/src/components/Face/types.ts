import type { CameraFailure } from '../../provider/camera/web-camera';
import type { Picture } from '../../provider/documents/types';

/** Frames are at most this many pixels on their longer side. */
export const FRAME_SIDE = 640;

/** The front camera's mirrored preview, filling its parent. */
export interface SelfieCameraProps {
  label: string;
  /** Upright and not mirrored. The next comes once this has settled; if it rejects, none does. */
  onFrame: (frame: Picture) => Promise<void>;
  onFailed: (reason: CameraFailure) => void;
}

export interface StandInSelfieProps {
  onCaptured: (selfie: Picture) => void;
}

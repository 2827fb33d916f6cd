import type { CameraFailure } from '../../provider/camera/web-camera';
import type { CapturedPage, PageFrame } from '../../provider/mrz/types';

/** The back camera, filling its parent, with the text that it recognises in each frame. */
export interface PageCameraProps {
  label: string;
  /** The parent's width over its height. Only what it shows is read. */
  ratio: number;
  torch: boolean;
  onReady: (camera: { hasTorch: boolean }) => void;
  onFrame: (frame: PageFrame) => void;
  onFailed: (reason: CameraFailure) => void;
}

/** A way past the camera that only the demo has. */
export interface SpecimenOfferProps {
  onRead: (page: CapturedPage) => void;
}

export type CameraFacing = 'front' | 'back';

/** The user refused; there is no camera to be had; or the work on a frame failed. */
export type CameraFailure = 'denied' | 'unavailable' | 'error';

/** A running browser camera. */
export interface WebCamera {
  stream: MediaStream;
  hasTorch: boolean;
  setTorch(on: boolean): Promise<void>;
  stop(): void;
}

/** Starts a browser camera, asking the user if need be. `onLost` tells that it was unplugged. */
export async function openWebCamera(
  facing: CameraFacing,
  onLost: () => void,
): Promise<WebCamera | CameraFailure> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: {
        facingMode: facing === 'front' ? 'user' : 'environment',
        width: { ideal: facing === 'front' ? 1280 : 1920 },
      },
    });
    const [track] = stream.getVideoTracks();
    if (!track) return 'unavailable';
    track.addEventListener('ended', onLost);
    return {
      stream,
      hasTorch: 'torch' in track.getSettings(),
      setTorch: (torch) =>
        track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }),
      stop: () => track.stop(),
    };
  } catch (error) {
    return error instanceof Error && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

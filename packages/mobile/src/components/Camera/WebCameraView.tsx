import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useCameraActive } from '../../hooks/camera/useCameraActive';
import { useFrameLoop } from '../../hooks/camera/useFrameLoop';
import {
  openWebCamera,
  type CameraFacing,
  type CameraFailure,
  type WebCamera,
} from '../../provider/camera/web-camera';

interface WebCameraViewProps {
  /** The front camera's preview is mirrored; its frames are not. */
  facing: CameraFacing;
  torch?: boolean;
  /** What the preview is for, for screen readers. */
  label: string;
  /** The next frame comes once this has settled. If it fails, frames stop. */
  onFrame: (video: HTMLVideoElement) => void | Promise<void>;
  frameIntervalMs?: number;
  onReady?: (camera: { hasTorch: boolean }) => void;
  onFailed: (reason: CameraFailure) => void;
}

/** A browser camera's preview, filling its parent. It runs only while its screen is in view. */
export function WebCameraView({
  facing,
  torch = false,
  label,
  onFrame,
  frameIntervalMs = 100,
  onReady,
  onFailed,
}: WebCameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [camera, setCamera] = useState<WebCamera>();
  const isActive = useCameraActive();
  const fail = useEffectEvent(onFailed);
  const show = useEffectEvent((opened: WebCamera) => {
    if (videoRef.current) videoRef.current.srcObject = opened.stream;
    setCamera(opened);
    onReady?.({ hasTorch: opened.hasTorch });
  });

  useEffect(() => {
    if (!isActive) return;
    let isClosed = false;
    const opening = openWebCamera(facing, () => fail('unavailable'));
    void opening.then((opened) => {
      if (isClosed) return;
      if (typeof opened === 'string') fail(opened);
      else show(opened);
    });
    return () => {
      isClosed = true;
      setCamera(undefined);
      void opening.then((opened) => typeof opened !== 'string' && opened.stop());
    };
  }, [facing, isActive]);

  useEffect(() => {
    // A torch that refuses, as a hot phone's does, is no reason to stop reading.
    if (camera?.hasTorch) camera.setTorch(torch).catch(() => undefined);
  }, [camera, torch]);

  useFrameLoop({
    isRunning: camera !== undefined,
    pauseMs: frameIntervalMs,
    step: () => {
      const video = videoRef.current;
      if (video && video.readyState >= video.HAVE_CURRENT_DATA) return onFrame(video);
    },
    onError: () => onFailed('error'),
  });

  return (
    <video
      ref={videoRef}
      aria-label={label}
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

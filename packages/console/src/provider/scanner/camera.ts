import { decodeQr } from '@identity-check/browser';

const FRAME_INTERVAL_MS = 150;

/**
 * Plays the back camera in `video`, and reports the QR code in each frame until `signal` aborts.
 * Rejects if there is no camera or it is refused. The camera is released in every case.
 */
export async function watchCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      const text = await decodeQr(video);
      if (text && !signal.aborted) onText(text);
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}

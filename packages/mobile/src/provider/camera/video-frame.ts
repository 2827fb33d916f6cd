import type { Picture } from '../documents/types';
import type { Area } from './area';

/** A canvas that is on no page. */
export function newCanvas(): CanvasRenderingContext2D {
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has no canvas');
  return context;
}

/** What is drawn on a canvas, as a JPEG. */
export function canvasPicture({ canvas }: CanvasRenderingContext2D): Picture {
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.85).split(',');
  return { base64, width: canvas.width, height: canvas.height };
}

function drawFrame(
  video: HTMLVideoElement,
  longestSide: number,
  { x, y, width, height }: Area = {
    x: 0,
    y: 0,
    width: video.videoWidth,
    height: video.videoHeight,
  },
): CanvasRenderingContext2D {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const context = newCanvas();
  const { canvas } = context;
  canvas.width = Math.round(width * scale);
  canvas.height = Math.round(height * scale);
  context.drawImage(video, x, y, width, height, 0, 0, canvas.width, canvas.height);
  return context;
}

/** The pixels of a browser camera's current frame, or of an area of it. Never enlarged. */
export function framePixels(
  video: HTMLVideoElement,
  longestSide = Infinity,
  area?: Area,
): ImageData {
  const context = drawFrame(video, longestSide, area);
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

/** A browser camera's current frame, or an area of it, as a JPEG. Never enlarged. */
export function framePicture(
  video: HTMLVideoElement,
  longestSide = Infinity,
  area?: Area,
): Picture {
  return canvasPicture(drawFrame(video, longestSide, area));
}

import type { Picture } from '../documents/types';

/** A part of a frame, in its pixels. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

function drawFrame(
  video: HTMLVideoElement,
  longestSide: number,
  area: Area = { x: 0, y: 0, width: video.videoWidth, height: video.videoHeight },
): CanvasRenderingContext2D {
  const scale = Math.min(1, longestSide / Math.max(area.width, area.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(area.width * scale);
  canvas.height = Math.round(area.height * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has no canvas');
  context.drawImage(
    video,
    area.x,
    area.y,
    area.width,
    area.height,
    0,
    0,
    canvas.width,
    canvas.height,
  );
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
  const { canvas } = drawFrame(video, longestSide, area);
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.85).split(',');
  return { base64, width: canvas.width, height: canvas.height };
}

/** A part of a frame, in its pixels. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The middle of a frame that a preview of this width-to-height ratio shows. */
export function shownArea(frameWidth: number, frameHeight: number, ratio: number): Area {
  const width = Math.floor(Math.min(frameWidth, frameHeight * ratio));
  const height = Math.floor(width / ratio);
  return {
    x: Math.floor((frameWidth - width) / 2),
    y: Math.floor((frameHeight - height) / 2),
    width,
    height,
  };
}

import type { Picture } from '../documents/types';
import type { Rect } from './masks';

export const COPY_COLORS = {
  paper: '#ffffff',
  mask: '#000000',
  watermark: 'rgba(185, 28, 28, 0.45)',
  caption: '#b91c1c',
};

/** In degrees, about the picture's centre. */
export const WATERMARK_ANGLE = -24;

const WIDTH = 1400;
const WATERMARK_SIZE = 38;
const CAPTION_HEIGHT = 90;
const MARGIN = 30;
/** Holds a line at its left end in every script. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export interface TextLine {
  text: string;
  /** The left end of its baseline. */
  x: number;
  y: number;
  size: number;
}

/** A copy in its own pixels, drawn in this order: picture, watermark, caption band, masks. */
export interface CopyLayout {
  width: number;
  height: number;
  pictureHeight: number;
  /** Before they are turned by `WATERMARK_ANGLE`. */
  rows: TextLine[];
  /** The watermark once more under the picture, where no mask can hide a part of it. */
  caption: TextLine;
  masks: Rect[];
}

/** A generous width of bold text, in ems: East Asian characters are square. */
const emsOf = (text: string) =>
  [...text].reduce((ems, character) => ems + (character >= '\u2e80' ? 1 : 0.66), 0);

function watermarkRows(text: string, pictureHeight: number): TextLine[] {
  const span = Math.hypot(WIDTH, pictureHeight);
  const leading = 3 * WATERMARK_SIZE;
  const repeats = Math.ceil((2 * span) / (emsOf(text) * WATERMARK_SIZE));
  const row = LEFT_TO_RIGHT_MARK + `${text}\u2003\u2003`.repeat(repeats);
  return Array.from({ length: Math.ceil(span / leading) + 1 }, (_, index) => ({
    text: row,
    x: (WIDTH - span) / 2 - (index % 3) * (span / 5),
    y: (pictureHeight - span) / 2 + index * leading,
    size: WATERMARK_SIZE,
  }));
}

/** Grown to whole pixels, so that no edge lets the picture through. */
function inPixels({ x, y, width, height }: Rect, pictureHeight: number): Rect {
  const corner = { x: Math.floor(x * WIDTH), y: Math.floor(y * pictureHeight) };
  return {
    ...corner,
    width: Math.ceil((x + width) * WIDTH) - corner.x,
    height: Math.ceil((y + height) * pictureHeight) - corner.y,
  };
}

export function layOutCopy(picture: Picture, masks: Rect[], watermark: string): CopyLayout {
  const pictureHeight = Math.round((WIDTH * picture.height) / picture.width);
  const size = Math.min(WATERMARK_SIZE, (WIDTH - 2 * MARGIN) / emsOf(watermark));
  return {
    width: WIDTH,
    height: pictureHeight + CAPTION_HEIGHT,
    pictureHeight,
    rows: watermarkRows(watermark, pictureHeight),
    caption: {
      text: LEFT_TO_RIGHT_MARK + watermark,
      x: MARGIN,
      y: pictureHeight + CAPTION_HEIGHT / 2 + size / 3,
      size,
    },
    masks: masks.map((mask) => inPixels(mask, pictureHeight)),
  };
}

import { boxBlur, PAPER, type GreyImage } from './grey-image';

/** The box around one connected patch of ink, by its centre. */
export interface Mark {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Ink is darker than its surroundings by this many levels, plus a share of the usual nearby. */
const LEAST_CONTRAST = 6;
const CONTRAST_SHARE = 0.9;

function inkOf(image: GreyImage): Uint8Array {
  const radius = Math.round(image.width / 60);
  const darkness = boxBlur(image, 1).data.map((level) => Math.max(0, PAPER - level));
  // The bar rises with the contrast nearby, which keeps blurred characters apart.
  const usual = boxBlur({ ...image, data: darkness }, radius).data;
  return darkness.map((dark, at) =>
    Number(dark > LEAST_CONTRAST + CONTRAST_SHARE * (usual[at] ?? 0)),
  );
}

/** Erases the patch of ink at `start`, and gives its box. */
function takeMark(ink: Uint8Array, width: number, start: number): Mark {
  const box = { minX: width, maxX: 0, minY: Infinity, maxY: 0 };
  const pending = [start];
  for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
    if (!ink[at]) continue;
    ink[at] = 0;
    const [x, y] = [at % width, Math.floor(at / width)];
    box.minX = Math.min(box.minX, x);
    box.maxX = Math.max(box.maxX, x);
    box.minY = Math.min(box.minY, y);
    box.maxY = Math.max(box.maxY, y);
    pending.push(at - width, at + width);
    if (x > 0) pending.push(at - 1);
    if (x < width - 1) pending.push(at + 1);
  }
  return {
    x: (box.minX + box.maxX) / 2,
    y: (box.minY + box.maxY) / 2,
    width: box.maxX - box.minX + 1,
    height: box.maxY - box.minY + 1,
  };
}

/** The character-sized patches of ink in an evenly lit image, from left to right. */
export function findMarks(image: GreyImage): Mark[] {
  const ink = inkOf(image);
  const marks: Mark[] = [];
  for (let at = ink.indexOf(1); at >= 0; at = ink.indexOf(1, at)) {
    const mark = takeMark(ink, image.width, at);
    const isCharacterSized = mark.height > image.width / 130 && mark.height < image.width / 20;
    if (isCharacterSized && mark.width < 5 * mark.height) marks.push(mark);
  }
  return marks.sort((one, other) => one.x - other.x);
}

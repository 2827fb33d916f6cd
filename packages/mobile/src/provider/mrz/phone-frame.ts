import ReactNativeBlobUtil from 'react-native-blob-util';
import type { Image } from 'react-native-nitro-image';
import { fromByteArray } from 'react-native-quick-base64';
import { PhotoRecognizer, type Text } from 'react-native-vision-camera-ocr-plus';

import { shownArea, type Area } from '../camera/area';
import type { Picture } from '../documents/types';
import { pageArea } from './page-area';
import { PAGE_SIDE, type PageFrame } from './types';

/** ML Kit orders text by blocks, and may cut a line in two at a run of fillers. */
function linesFromTop({ blocks }: Text): string {
  const pieces = blocks
    .flatMap((block) => block.lines)
    .map(({ lineText, lineFrame, lineCornerPoints: [topLeft, , , bottomLeft] = [] }) => ({
      text: lineText,
      x: lineFrame.boundingCenterX,
      y: lineFrame.boundingCenterY,
      // The box of a tilted line is much taller than its letters.
      height: topLeft && bottomLeft ? Math.abs(bottomLeft.y - topLeft.y) : lineFrame.height,
    }))
    .sort((one, other) => one.y - other.y);
  const lines: (typeof pieces)[] = [];
  for (const piece of pieces) {
    const line = lines.find(([first]) => first && piece.y - first.y < first.height / 2);
    if (line) line.push(piece);
    else lines.push([piece]);
  }
  return lines
    .map((line) =>
      line
        .sort((one, other) => one.x - other.x)
        .map(({ text }) => text)
        .join(''),
    )
    .join('\n');
}

/** Only the centre and the size of the recogniser's boxes are right; their `x` and `y` are not. */
const mrzBoxes = ({ blocks }: Text): Area[] =>
  blocks
    .flatMap((block) => block.lines)
    .filter(({ lineText }) => /[<«]|[A-Z0-9]{20}/.test(lineText))
    .map(({ lineFrame: { boundingCenterX, boundingCenterY, width, height } }) => ({
      x: boundingCenterX - width / 2,
      y: boundingCenterY - height / 2,
      width,
      height,
    }));

/**
 * The recogniser's live mode repeats its last answer while it is busy, which would let one frame
 * agree with itself. Its photo mode needs a file. The name is fixed, so that one left by a crash is
 * overwritten and deleted by the next reading.
 */
async function recognise(jpegBase64: string): Promise<Text> {
  const { fs } = ReactNativeBlobUtil;
  const path = `${fs.dirs.CacheDir}/mrz-frame.jpg`;
  try {
    await fs.writeFile(path, jpegBase64, 'base64');
    return await PhotoRecognizer({ uri: path });
  } finally {
    await fs.unlink(path);
  }
}

async function cut(image: Image, { x, y, width, height }: Area): Promise<Picture> {
  const part = await image.cropAsync(x, y, x + width, y + height);
  try {
    const { buffer } = await part.toEncodedImageDataAsync('jpg', 85);
    return { base64: fromByteArray(new Uint8Array(buffer)), width, height };
  } finally {
    part.dispose();
  }
}

/** Reads the part of a camera image that a viewfinder of this ratio shows. Frees the image. */
export async function readPhoneFrame(image: Image, ratio: number): Promise<PageFrame> {
  const scale = Math.min(1, PAGE_SIDE / shownArea(image.width, image.height, ratio).width);
  // On iOS a crop ignores the image's orientation flag. Resizing puts it into the pixels.
  const upright = await image
    .resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale))
    .finally(() => image.dispose());
  try {
    const shown = shownArea(upright.width, upright.height, ratio);
    const view = await cut(upright, shown);
    const recognised = await recognise(view.base64);
    const boxes = mrzBoxes(recognised);
    const page = pageArea(boxes, ratio, shown);
    const picture =
      boxes.length > 0
        ? await cut(upright, { ...page, x: shown.x + page.x, y: shown.y + page.y })
        : view;
    return { text: linesFromTop(recognised), picture: () => picture };
  } finally {
    upright.dispose();
  }
}

import { Buffer } from 'buffer';
import jpeg from 'jpeg-js';
import { JpxImage } from 'jpeg2000';

import type { Picture } from '../documents/types';
import type { ChipPhoto, Raster } from './types';

// The JPEG encoder hands its result to a global Buffer, which browsers lack.
Object.assign(globalThis, { Buffer: (globalThis as { Buffer?: unknown }).Buffer ?? Buffer });

const MAX_MEGAPIXELS = 16;

function decodeJpeg(bytes: Uint8Array): Raster {
  return jpeg.decode(bytes, { useTArray: true, maxResolutionInMP: MAX_MEGAPIXELS });
}

function decodeJpeg2000(bytes: Uint8Array): Raster {
  const image = new JpxImage();
  // The decoder reads with Buffer's methods, whatever its types say.
  image.parse(Buffer.from(bytes));
  const { width, height, componentsCount, tiles } = image;
  const data = new Uint8Array(width * height * 4).fill(255);
  const isGrey = componentsCount < 3;
  for (const tile of tiles) {
    for (let pixel = 0; pixel < tile.width * tile.height; pixel++) {
      const row = tile.top + Math.floor(pixel / tile.width);
      const at = (row * width + tile.left + (pixel % tile.width)) * 4;
      for (let channel = 0; channel < 3; channel++) {
        data[at + channel] = tile.items[pixel * componentsCount + (isGrey ? 0 : channel)] ?? 0;
      }
    }
  }
  return { data, width, height };
}

/** The pixels of a chip's photo, colour or grey. Throws if it isn't a picture in that format. */
export function decodeChipPhoto({ format, bytes }: ChipPhoto): Raster {
  return format === 'jpeg' ? decodeJpeg(bytes) : decodeJpeg2000(bytes);
}

/** The pixels of a picture. Throws if it isn't a JPEG. */
export function decodePicture(picture: Picture): Raster {
  return decodeJpeg(Buffer.from(picture.base64, 'base64'));
}

/** The pixels as a JPEG. */
export function encodePicture(raster: Raster): Picture {
  const base64 = jpeg.encode(raster, 90).data.toString('base64');
  return { base64, width: raster.width, height: raster.height };
}

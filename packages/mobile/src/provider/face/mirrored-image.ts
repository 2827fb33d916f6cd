import type { Image } from 'react-native-nitro-image';
import { fromByteArray } from 'react-native-quick-base64';

import type { Picture } from '../documents/types';

/** A mirrored camera image as a JPEG the right way round, made in memory. Frees the image. */
export async function unmirroredPicture(mirrored: Image, longestSide: number): Promise<Picture> {
  const images = [mirrored];
  try {
    const scale = Math.min(1, longestSide / Math.max(mirrored.width, mirrored.height));
    const width = Math.round(mirrored.width * scale);
    const height = Math.round(mirrored.height * scale);
    const flipped = await mirrored.mirrorHorizontallyAsync();
    images.push(flipped);
    // On iOS the flip is only a flag. Resizing redraws, which puts it into the pixels.
    const drawn = await flipped.resizeAsync(width, height);
    images.push(drawn);
    const { buffer } = await drawn.toEncodedImageDataAsync('jpg', 85);
    return { base64: fromByteArray(new Uint8Array(buffer)), width, height };
  } finally {
    images.forEach((image) => image.dispose());
  }
}

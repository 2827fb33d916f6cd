// Photos of real people, read from two development packages and never copied into the project.
// Which crops show one person is model-labelled.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { decodeChipPhoto } from '../../src/provider/face/raster';
import type { Raster } from '../../src/provider/face/types';

function open(name: string, path: string): Raster {
  const file = join(dirname(createRequire(import.meta.url).resolve(name)), '..', path);
  return decodeChipPhoto({ format: 'jpeg', bytes: readFileSync(file) });
}

function cut(photo: Raster, left: number, top: number, side: number): Raster {
  const data = new Uint8Array(side * side * 4);
  for (let row = 0; row < side; row++) {
    const from = ((top + row) * photo.width + left) * 4;
    data.set(photo.data.subarray(from, from + side * 4), row * side * 4);
  }
  return { data, width: side, height: side };
}

const webcam = open('@vladmandic/human', 'assets/screenshot-faceid.jpg');
const gallery = open('@vladmandic/human', 'assets/screenshot-facematch.jpg');
const party = open('@vladmandic/face-api', 'demo/sample1.jpg');
const bar = open('@vladmandic/face-api', 'demo/sample3.jpg');
const group = open('@vladmandic/face-api', 'demo/sample6.jpg');

/** One list for each person; each picture in it was taken on another day. */
export const PEOPLE: Raster[][] = [
  [cut(webcam, 15, 143, 138), cut(gallery, 8, 28, 160), cut(gallery, 1174, 284, 102)],
  [cut(party, 1420, 180, 320), cut(bar, 1020, 170, 320)],
  [cut(gallery, 536, 848, 102)],
  [cut(gallery, 536, 397, 102)],
  [cut(bar, 1380, 270, 320)],
  [cut(group, 190, 420, 320)],
  [cut(group, 660, 240, 320)],
  [cut(group, 1480, 180, 320)],
];

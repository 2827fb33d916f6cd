import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import type * as Portraits from '../packages/mobile/src/provider/face/drawn-portrait';
import type * as Rasters from '../packages/mobile/src/provider/face/raster';
import { FRAME, holdPicture, WAVED } from '../test-support/held-picture';

// The app's package is CommonJS, whose names Playwright's loader can't import.
const load = createRequire(new URL('../packages/mobile/src/provider/face/', import.meta.url));
const { drawnPortrait } = load('./drawn-portrait') as typeof Portraits;
const { decodePicture } = load('./raster') as typeof Rasters;

const FRAMES_A_SECOND = 3;
const HOLDS = WAVED.flatMap((hold) => [hold, {}]);

/** How long the video of `writeWavedPrint` takes to play once. */
export const WAVED_PRINT_MS = (1000 * HOLDS.length) / FRAMES_A_SECOND;

/** Writes a grey video for Chromium's fake camera: a printed portrait, slanted and moved about. */
export function writeWavedPrint(path: string): void {
  const print = decodePicture(drawnPortrait('holder'));
  const pixels = FRAME.width * FRAME.height;
  const frames = HOLDS.flatMap((hold) => {
    const { data } = holdPicture(print, hold);
    const planes = Buffer.alloc(pixels * 1.5, 128);
    for (let pixel = 0; pixel < pixels; pixel++) planes[pixel] = data[pixel * 4 + 1] ?? 0;
    return [Buffer.from('FRAME\n'), planes];
  });
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  writeFileSync(path, Buffer.concat([Buffer.from(header), ...frames]));
}

/**
 * Makes the page's camera show a drawn head that reads the English prompts and turns as asked, or
 * the other way. The prompts are random, so no recorded video could follow them.
 */
export async function installTurningHead(page: Page, way: 'asked' | 'opposite'): Promise<void> {
  const turn = way === 'asked' ? 0.55 : -0.55;
  const jpegs = [0, turn, -turn].map((yaw) => drawnPortrait('holder', yaw).base64);
  await page.addInitScript((pictures) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const [ahead, left, right] = await Promise.all(
        pictures.map((base64) =>
          createImageBitmap(new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))])),
        ),
      );
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
      setInterval(() => {
        const text = document.body.textContent;
        const head = text.includes('your left')
          ? left
          : text.includes('your right')
            ? right
            : ahead;
        canvas.getContext('2d')!.drawImage(head!, 0, 0, 480, 640);
      }, 100);
      return canvas.captureStream();
    };
  }, jpegs);
}

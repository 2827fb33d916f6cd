import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Locator, Page } from '@playwright/test';
import { encode } from 'uqr';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** The text that a scanner reads from an element's pixels. */
export async function readPixels(element: Locator): Promise<string | undefined> {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasm)).buffer } });
  const [code] = await readBarcodes(await element.screenshot(), { formats: ['QRCode'] });
  return code?.text;
}

/** From now on, the page's camera films a QR code of `text`. */
export function holdUpToCamera(page: Page, text: string): Promise<void> {
  return page.evaluate(
    (rows) => {
      const cell = 6;
      const canvas = document.createElement('canvas');
      canvas.width = canvas.height = rows.length * cell;
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      setInterval(() => {
        for (const [y, row] of rows.entries()) {
          for (const [x, dark] of row.entries()) {
            context.fillStyle = dark ? '#000' : '#fff';
            context.fillRect(x * cell, y * cell, cell, cell);
          }
        }
      }, 200);
      navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
    },
    encode(text, { border: 4 }).data,
  );
}

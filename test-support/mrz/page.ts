import { fileURLToPath } from 'node:url';

import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';

import { drawSpecimenPage } from '../../packages/mobile/src/provider/mrz/specimen-page';

/** The font family of machine-readable zones. */
export const OCR_B = 'OCRB';
GlobalFonts.registerFromPath(fileURLToPath(new URL('OCRB.otf', import.meta.url)), OCR_B);

/** The page of a fictional document, with its MRZ in OCR-B. */
export function renderPage(mrz: string, pixelsWide: number): Canvas {
  const canvas = createCanvas(1, 1);
  const context = canvas.getContext('2d') as unknown as CanvasRenderingContext2D;
  drawSpecimenPage(context, mrz, { pixelsWide, mrzFont: OCR_B });
  return canvas;
}

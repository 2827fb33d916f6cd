import { fromBase64 } from '@identity-check/common';

import { COPY_COLORS, WATERMARK_ANGLE, type CopyLayout, type TextLine } from './layout';
import { PAGE, type CopyRenderer } from './types';

const JPEG_QUALITY = 0.92;

function draw(context: CanvasRenderingContext2D, picture: ImageBitmap, layout: CopyLayout): void {
  const { width, height, pictureHeight } = layout;
  const write = ({ text, x, y, size }: TextLine) => {
    context.font = `bold ${size}px sans-serif`;
    context.fillText(text, x, y);
  };
  context.direction = 'ltr';
  context.drawImage(picture, 0, 0, width, pictureHeight);

  context.translate(width / 2, pictureHeight / 2);
  context.rotate((WATERMARK_ANGLE * Math.PI) / 180);
  context.translate(-width / 2, -pictureHeight / 2);
  context.fillStyle = COPY_COLORS.watermark;
  layout.rows.forEach(write);
  context.resetTransform();

  context.fillStyle = COPY_COLORS.paper;
  context.fillRect(0, pictureHeight, width, height - pictureHeight);
  context.fillStyle = COPY_COLORS.caption;
  write(layout.caption);

  context.fillStyle = COPY_COLORS.mask;
  for (const mask of layout.masks) context.fillRect(mask.x, mask.y, mask.width, mask.height);
}

export const copyRenderer: CopyRenderer = {
  async flatten(picture, layout) {
    const { width, height } = layout;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('This browser has no canvas.');
    draw(context, await createImageBitmap(new Blob([fromBase64(picture.base64)])), layout);
    const [, base64 = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
    return { base64, width, height };
  },
  async toPdf(picture) {
    const { PDFDocument } = await import('pdf-lib');
    const pdf = await PDFDocument.create({ updateMetadata: false });
    const image = await pdf.embedJpg(picture.base64);
    const size = image.scaleToFit(PAGE.width - 2 * PAGE.margin, PAGE.height - 2 * PAGE.margin);
    const corner = { x: (PAGE.width - size.width) / 2, y: PAGE.height - PAGE.margin - size.height };
    pdf.addPage([PAGE.width, PAGE.height]).drawImage(image, { ...corner, ...size });
    return pdf.saveAsBase64();
  },
};

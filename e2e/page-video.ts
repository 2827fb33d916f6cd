import { writeFileSync } from 'node:fs';

import { createCanvas } from '@napi-rs/canvas';

import { toGrey } from '../packages/mobile/src/provider/mrz/grey-image';
import { renderPage } from '../test-support/mrz/page';

const [WIDTH, HEIGHT] = [1280, 720];
const TILTS = [-0.04, -0.01, 0.02, 0.035];

/** Writes a grey video for Chromium's fake camera: a document's page, held by an unsteady hand. */
export function writePageVideo(path: string, mrz: string): void {
  const page = renderPage(mrz, 860);
  const frames = TILTS.flatMap((tilt) => {
    const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
    context.fillStyle = '#555';
    context.fillRect(0, 0, WIDTH, HEIGHT);
    context.translate(WIDTH / 2, HEIGHT / 2);
    context.rotate(tilt);
    context.filter = 'blur(0.7px) brightness(0.85)';
    context.drawImage(page, -page.width / 2, -page.height / 2);
    const { data } = toGrey(context.getImageData(0, 0, WIDTH, HEIGHT));
    return [Buffer.from('FRAME\n'), data, Buffer.alloc(data.length / 2, 128)];
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F4:1 Ip A1:1 C420jpeg\n`;
  writeFileSync(path, Buffer.concat([Buffer.from(header), ...frames]));
}

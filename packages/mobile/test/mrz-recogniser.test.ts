import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { SPECIMEN_HOLDER, SPECIMEN_MRZ, startMrzScan, writeMrz } from '@identity-check/common/mrz';

import { renderPage } from '../../../test-support/mrz/page';
import { toGrey } from '../src/provider/mrz/grey-image';
import { recogniseMrz } from '../src/provider/mrz/mrz-recogniser';
import { pageArea } from '../src/provider/mrz/page-area';

const FRAME = { width: 1024, height: 720 };
const PAGE = { x: 100, y: 60, width: 820 };

function photograph(mrz: string, { degrees = 0, hidden = 0 } = {}) {
  const context = createCanvas(FRAME.width, FRAME.height).getContext('2d');
  context.fillStyle = '#554433';
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(renderPage(mrz, PAGE.width), PAGE.x, PAGE.y);
  context.fillStyle = '#e9eef2';
  context.fillRect(PAGE.x, 570, hidden, 40);
  return toGrey(context.getImageData(0, 0, FRAME.width, FRAME.height));
}

const CARD = { ...SPECIMEN_HOLDER, kind: 'id_card' } as const;
const formats = {
  td1: writeMrz(CARD),
  td2: writeMrz(CARD, { format: 'td2' }),
  td3: SPECIMEN_MRZ,
  french: writeMrz({ ...CARD, issuingCountry: 'FRA', number: '150675100123', expiry: null }),
};
for (const [format, mrz] of Object.entries(formats)) {
  test(`a tilted ${format} page is read`, () => {
    const scan = startMrzScan();
    const states = [3, -4, 2].map((degrees) =>
      scan(recogniseMrz(photograph(mrz, { degrees })).text),
    );
    assert.deepEqual(states.at(-1), { status: 'read', text: mrz });
  });
}

test('a line whose start is hidden keeps its place', () => {
  const [, second] = recogniseMrz(photograph(SPECIMEN_MRZ, { hidden: 160 })).text.split('\n');
  assert.equal(second?.length, 44);
  assert.equal(second.slice(10, 13), 'SWE');
  assert.match(second, /^\?{4}/);
});

test('a blank frame has no lines', () => {
  const blank = { ...FRAME, data: new Uint8Array(FRAME.width * FRAME.height) };
  assert.deepEqual(recogniseMrz(blank), { text: '', boxes: [] });
});

test('the page is found from its MRZ, to within 2% of its width', () => {
  const found = pageArea(recogniseMrz(photograph(SPECIMEN_MRZ)).boxes, 125 / 88, FRAME);
  for (const side of ['x', 'y', 'width'] as const) {
    assert.ok(Math.abs(found[side] - PAGE[side]) < 0.02 * PAGE.width, `${side} is ${found[side]}`);
  }
});

import { DAY_MS, localDay, readReceptionLink, routes } from '@identity-check/common';
import { SPECIMEN_HOLDER, writeMrz } from '@identity-check/common/mrz';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect } from '@playwright/test';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import { apiFor, seal } from '../packages/server/test/support/actors';
import { readPixels } from './support/desk-codes';
import { expectAccessible, test } from './support/desk-test';
import { ExtrasPhone } from './support/extras-phone';

/** Left, top, right and bottom, in millimetres on the specimen's 125 by 88 page. */
type Area = [number, number, number, number];
const PHOTO: Area = [5, 16, 40, 62];
const NUMBER: Area = [44, 15, 80, 22];
const MRZ: Area = [5, 70, 120, 83];
const DRAWN: Area = [102, 37, 116, 51];
const BLANK: Area = [80, 26, 97, 62];

async function imagesIn(pdf: Buffer) {
  const objects = (await PDFDocument.load(pdf)).context.enumerateIndirectObjects();
  return objects.flatMap(([, object]) =>
    object instanceof PDFRawStream && object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image')
      ? [Buffer.from(object.contents)]
      : [],
  );
}

/** The share of an area's pixels that pass `check`. */
async function shareOf(
  jpeg: Buffer,
  [left, top, right, bottom]: Area,
  check: (red: number, green: number, blue: number) => boolean,
) {
  const image = await loadImage(jpeg);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const px = (mm: number) => Math.round((mm * image.width) / 125);
  const { data } = context.getImageData(px(left), px(top), px(right - left), px(bottom - top));
  let passed = 0;
  for (let at = 0; at < data.length; at += 4)
    passed += Number(check(data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0));
  return passed / (data.length / 4);
}
const isBlack = (...channels: number[]) => Math.max(...channels) <= 2;
const isRed = (red: number, green: number) => red - green > 40;

test('acceptance 11: the copy is behind the paywall, then renders with the recipient and the date', async ({
  newPage,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  const { page } = phone;
  await phone.openSetting('Watermarked copy');
  await expect(phone.heading('Plus plan')).toBeVisible();
  await expectAccessible(page);
  await phone.buyPlus();

  await page.getByLabel('Recipient').fill('Agence <b>du</b> Port');
  const box = await page.getByRole('img', { name: 'Your document with its masks' }).boundingBox();
  if (!box) throw new Error('The preview is not on screen.');
  const at = (x: number, y: number) =>
    [box.x + (x * box.width) / 125, box.y + (y * box.width) / 125] as const;
  async function drag(...[fromX, fromY, toX, toY]: Area) {
    await page.mouse.move(...at(fromX, fromY));
    await page.mouse.down();
    await page.mouse.move(...at(toX, toY), { steps: 8 });
    await page.mouse.up();
  }
  await drag(60, 34, 80, 54);
  await drag(65, 40, 104, 40);
  await expectAccessible(page);
  await phone.press('Create the copy');
  const date = new Intl.DateTimeFormat('en', {
    dateStyle: 'long',
    timeZone: 'Europe/Paris',
  }).format();
  await expect(
    page.getByRole('img', { name: `Agence <b>du</b> Port · ${date} · single use` }),
  ).toBeVisible();

  const images = await imagesIn(await phone.download('Share as a PDF'));
  expect(images).toHaveLength(1);
  const jpeg = images[0] as Buffer;
  for (const area of [PHOTO, NUMBER, MRZ, DRAWN])
    expect(await shareOf(jpeg, area, isBlack), String(area)).toBe(1);
  expect(await shareOf(jpeg, BLANK, isBlack)).toBe(0);
  expect(await shareOf(jpeg, BLANK, isRed)).toBeGreaterThan(0.02);
  expect(jpeg.includes('Exif')).toBe(false);

  await expect(phone.text(/^Used$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share as a PDF' })).toBeHidden();
});

test('failed purchases leave the tier free, and a lapsed plan keeps every document', async ({
  newPage,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  const { page } = phone;
  await phone.openSetting('Documents');
  await phone.press('Add a document');
  for (const [answer, error] of [
    ['Cancel', 'was cancelled'],
    ['Simulate a declined payment', 'was declined'],
  ] as const) {
    await phone.press(/for a year/);
    await phone.answer(answer);
    await expect(phone.text(error)).toBeVisible();
  }
  await phone.press('Restore purchases');
  await expect(phone.text('No active purchase')).toBeVisible();
  await page.context().setOffline(true);
  await expect(phone.text(/^You are offline$/)).toBeVisible();
  await phone.press(/for a year/);
  await expect(phone.text('Go online and try again')).toBeVisible();
  await page.context().setOffline(false);
  await expect(phone.text(/^You are offline$/)).toBeHidden();

  await phone.buyPlus();
  await phone.press('Back');
  await phone.press('Add a document');
  await page.getByRole('radio', { name: 'ID card' }).click();
  await phone.register(writeMrz({ ...SPECIMEN_HOLDER, kind: 'id_card', number: 'XB1234567' }));
  const card = page.getByRole('group', { name: 'ID card, Sweden' });
  await card.getByRole('button', { name: 'Make primary' }).click();
  await expect(card.getByText('Primary', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await phone.press('Back');
  await phone.press('Plus plan');
  await phone.press('Manage the plan');
  await phone.answer('End the plan now');
  await expect(phone.text('Nothing was deleted')).toBeVisible();
  await phone.press('Back');
  await phone.press('Documents');
  await expect(page.getByRole('group', { name: /Sweden/ })).toHaveCount(2);
  await card.getByRole('button', { name: 'Delete' }).click();
  await phone.answer('Delete');
  await expect(page.getByRole('group', { name: /Sweden/ })).toHaveText([/^Passport.*Primary/]);
});

test('both impersonation alerts and an expiry reminder show in the app, with notifications denied', async ({
  newPage,
  desk,
  demo,
}) => {
  const expiry = localDay(Date.now() + 20 * DAY_MS);
  const phone = await ExtrasPhone.start(newPage, writeMrz({ ...SPECIMEN_HOLDER, expiry }));
  const { page } = phone;
  await phone.press('Plus plan');
  await phone.buyPlus();
  await phone.press('Back');
  await expect(phone.text('New alerts: 1')).toBeVisible();

  const request = readReceptionLink(await desk.link());
  for (let sends = 0; sends < 4; sends++) {
    await apiFor(demo, phone.session.token)(routes.sendShare, {
      body: await seal(request, demo.services.now()),
    });
  }
  await expect(phone.text('New alerts: 2')).toBeVisible();

  await phone.press('Add to wallet');
  await phone.download('Add to Apple Wallet');
  const barcode = await readPixels(page.getByRole('img', { name: 'Barcode of your pass' }));
  await phone.press('Back');
  await desk.scan(barcode ?? '');
  await phone.press('Don’t send');

  await phone.press('New alerts: 3');
  await expect(phone.text('alerts appear only in the app')).toBeVisible();
  await expect(page.getByRole('group', { name: /Was this you|renew/ })).toHaveText([
    /Hôtel des Tilleuls.*Your pass was scanned/,
    /More than 3 records/,
    /Passport, Sweden\s+Expires on/,
  ]);
  await expectAccessible(page);
  const unread = page.getByRole('button', { name: 'Mark as read' });
  for (const left of [2, 1, 0]) {
    await unread.first().click();
    await expect(unread).toHaveCount(left);
  }
});

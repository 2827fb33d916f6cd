import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';

import { readPixels } from './support/desk-codes';
import { expectAccessible, test } from './support/desk-test';
import { ExtrasPhone } from './support/extras-phone';

async function addToAppleWallet(phone: ExtrasPhone): Promise<string> {
  const files = unzipSync(await phone.download('Add to Apple Wallet'));
  return JSON.parse(Buffer.from(files['pass.json'] ?? []).toString()).barcodes[0].message;
}

const shownBarcode = (phone: ExtrasPhone) =>
  phone.page.getByRole('img', { name: 'Barcode of your pass' });

test('acceptance 12: the pass is added, and scanning it at the desk opens a pending request', async ({
  newPage,
  desk,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  await phone.press('Add to wallet');
  const barcode = await addToAppleWallet(phone);
  await expect(phone.text('The pass was downloaded')).toBeVisible();
  expect(await readPixels(shownBarcode(phone))).toBe(barcode);

  await phone.press('Add to Google Wallet');
  const link =
    (await phone.page.getByRole('link', { name: 'Open Google Wallet' }).getAttribute('href')) ?? '';
  const [, claims = ''] = link.replace('https://pay.google.com/gp/v/save/', '').split('.');
  expect(
    JSON.parse(Buffer.from(claims, 'base64url').toString()).payload.genericObjects[0].barcode.value,
  ).toBe(barcode);
  await expectAccessible(phone.page);

  await desk.scan(barcode);
  await expect(desk.dialog.getByText('Waiting for the guest')).toBeVisible();
  await expect(phone.heading('Check in')).toBeVisible();
  await expect(phone.text('Hôtel des Tilleuls')).toBeVisible();
  await expect(desk.rows).toHaveCount(0);
  await phone.press(/^Send$/);
  await expect(desk.page.getByText('SPECIMEN').first()).toBeVisible();
});

test('a replacement whose reply is lost is finished, and only the new pass works', async ({
  newPage,
  desk,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  await phone.press('Add to wallet');
  const old = await addToAppleWallet(phone);

  await phone.page.route('**/pass', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.press('Replace the pass');
  await phone.press('Continue');
  await expect(phone.text('The service can’t be reached')).toBeVisible();
  await phone.answer('Cancel');
  await expect(shownBarcode(phone)).toBeHidden();
  await phone.press('Try again');
  const replacement = await addToAppleWallet(phone);
  expect(replacement).not.toBe(old);

  await desk.scan(old);
  await expect(desk.dialog.getByText('no longer works')).toBeVisible();
  await desk.page.reload();
  await desk.scan(replacement);
  await expect(phone.heading('Check in')).toBeVisible();
});

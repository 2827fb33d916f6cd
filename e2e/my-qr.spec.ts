import {
  generateKeyPair,
  toBase64,
  MINUTE_MS,
  myQrAskKey,
  newSecret,
  passAskKey,
  readMyQrLink,
  routes,
  verifyAsk,
  writePassBarcode,
} from '@identity-check/common';
import { expect } from '@playwright/test';

import { RECORD } from '../packages/server/test/support/actors';
import { addPass } from '../packages/server/test/support/asks';
import { askAsGuest, factsIn } from './support/desk';
import { holdUpToCamera } from './support/desk-codes';
import { expectAccessible, printedPages, test } from './support/desk-test';

const PHONE = { viewport: { width: 360, height: 740 } };
const NAME = 'Gîte des Lavandes';

test('my qr: staff with no account wait, reload, read, print, and lose a revoked record', async ({
  newPage,
  guest,
}) => {
  const page = await newPage(PHONE);
  const link = await guest.myQr();
  const { secret } = readMyQrLink(link);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await askAsGuest(page, link, NAME, ['birthDate']);
  await expect(page.getByRole('status')).toContainText('it is offline: ask the guest to connect');
  await page.reload();

  const ask = await guest.nextAsk();
  expect(ask.terms).toMatchObject({ name: NAME, fields: ['birthDate'], retentionDays: 1 });
  expect(await verifyAsk(await myQrAskKey(readMyQrLink(link)), ask.terms, ask.mac)).toBe(true);
  await expect(page.getByRole('status')).toContainText('Waiting for the guest to confirm');
  const share = await guest.answer(ask);
  expect(await factsIn(page)).toMatchObject({ 'Date of birth': '23 April 1988' });
  await page.reload();
  expect(await factsIn(page)).toMatchObject({ Surname: 'SPECIMEN' });
  await expectAccessible(page);
  expect([page.url(), ...sent].join()).not.toContain(secret);

  await page.getByRole('button', { name: 'Police form' }).click();
  await expect(page.getByRole('dialog')).toContainText(NAME);
  expect(await printedPages(page, 'unlisted')).toBe(1);
  await guest.revoke(share);
  await expect(page.getByText('This record has been deleted')).toBeVisible({ timeout: 15_000 });
  await expect(page.locator('body')).not.toContainText('SPECIMEN');
  await expect.poll(() => page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('my qr: opening a link spends nothing, and a token used twice is refused', async ({
  newPage,
  guest,
}) => {
  const link = await guest.myQr();
  const [first, second] = [await newPage(PHONE), await newPage(PHONE)];
  await second.goto(link);
  await second.getByRole('button', { name: 'Ask the guest' }).click();
  await expect(second.getByText('only for businesses in France')).toBeVisible();
  await expectAccessible(second);

  await askAsGuest(first, link, NAME);
  await guest.nextAsk();
  await askAsGuest(second, link, 'Somewhere else');
  await expect(second.getByRole('status')).toContainText('This code has already been used');
  expect((await guest.nextAsk()).terms.name).toBe(NAME);
});

test('my qr: a code six minutes old is refused', async ({ newPage, guest, advanceClock }) => {
  const link = await guest.myQr();
  const early = await newPage(PHONE);
  await early.goto(link);
  await early.getByLabel('This establishment is in France').check();
  await advanceClock(6 * MINUTE_MS);
  await early.getByLabel('Name of your establishment').fill(NAME);
  await early.getByRole('button', { name: 'Ask the guest' }).click();
  await expect(early.getByRole('status')).toContainText('This code has expired');

  const late = await newPage(PHONE);
  await late.goto(link);
  await expect(late.getByRole('status')).toContainText('This code has expired');
  expect((await guest.api(routes.listAsks)).items).toEqual([]);
});

test('my qr: a request whose key the server swapped fails its check, and staff are told', async ({
  newPage,
  guest,
  demo,
}) => {
  const [page, link] = [await newPage(PHONE), await guest.myQr()];
  await askAsGuest(page, link, NAME);
  const { terms } = await guest.nextAsk();
  const publicKey = toBase64((await generateKeyPair()).publicKey);
  await demo.services.db
    .updateTable('asks')
    .set({ terms: JSON.stringify({ ...terms, publicKey }) })
    .execute();
  const swapped = await guest.nextAsk();
  expect(await verifyAsk(await myQrAskKey(readMyQrLink(link)), swapped.terms, swapped.mac)).toBe(
    false,
  );
  await guest.api(routes.declineAsk, {
    params: { id: terms.id },
    body: { reason: 'not_authentic' },
  });
  await expect(page.getByRole('status')).toContainText("The guest's phone refused the request");
});

test('my qr: a lost reply does not spend the code, and no answer lapses', async ({
  newPage,
  guest,
  advanceClock,
}) => {
  const page = await newPage(PHONE);
  await page.route('**/asks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await askAsGuest(page, await guest.myQr(), NAME);
  await expect(page.getByRole('status')).toContainText("Waiting for the guest's phone");
  await advanceClock(11 * MINUTE_MS);
  await expect(page.getByRole('status')).toContainText('No answer in time', { timeout: 15_000 });
});

test("my qr: the desk's camera reads a code, and asks under the verified name", async ({
  desk,
  guest,
}) => {
  await holdUpToCamera(desk.page, await guest.myQr());
  await desk.press("Scan a guest's code");
  await expect(desk.dialog).toContainText('Waiting for the guest', { timeout: 20_000 });
  const ask = await guest.nextAsk();
  expect(ask.business).toMatchObject({ name: 'Hôtel des Tilleuls', verified: true });
  await guest.answer(ask);
  expect(await factsIn(desk.record)).toMatchObject({ Surname: RECORD.surname });
  await expect(desk.dialog).toBeHidden();
});

test('my qr: a signed-in phone that scans with its own camera asks as its desk', async ({
  desk,
  guest,
}) => {
  await desk.page.goto(await guest.myQr());
  await desk.press('Ask as Hôtel des Tilleuls');
  const ask = await guest.nextAsk();
  expect(ask.business?.verified).toBe(true);
  await guest.api(routes.declineAsk, {
    params: { id: ask.terms.id },
    body: { reason: 'declined' },
  });
  await expect(desk.dialog).toContainText('The guest declined');
});

test('desk: a handheld scanner types a wallet pass from anywhere, and a wrong code is named', async ({
  desk,
  guest,
}) => {
  await desk.scan('https://example.com/menu');
  await expect(desk.dialog).toContainText("This is not a guest's My QR code or wallet pass");
  await desk.press('Close');
  await desk.scan(writePassBarcode(newSecret()));
  await expect(desk.dialog).toContainText('no longer works');
  await desk.press('Close');

  const secret = newSecret();
  await addPass(guest, secret);
  await desk.page.getByRole('searchbox').focus();
  await desk.page.keyboard.type(`${writePassBarcode(secret)}\n`);
  const { id } = (await guest.nextAsk()).terms;
  await guest.api(routes.declineAsk, { params: { id }, body: { reason: 'declined' } });
  await expect(desk.dialog).toContainText('The guest declined');
  await desk.page.keyboard.type(`${writePassBarcode(secret)}\n`);
  const ask = await guest.nextAsk();
  expect(await verifyAsk(await passAskKey(secret), ask.terms, ask.mac)).toBe(true);
  await guest.answer(ask);
  await expect(desk.record).toContainText('SPECIMEN');
  await expect(desk.rows).toHaveCount(1);
});

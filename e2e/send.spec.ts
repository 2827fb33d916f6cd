import { generateKeyPair, routes, toBase64, type SealedShare } from '@identity-check/common';
import { demoRoutes } from '@identity-check/common/demo';
import { expect } from '@playwright/test';

import type { Server } from '../packages/server/src/server';
import { apiFor } from '../packages/server/test/support/actors';
import { askAsGuest, factsIn } from './support/desk';
import { readPixels } from './support/desk-codes';
import { expectAccessible, test as base } from './support/desk-test';
import { openAsHotel, seededLink } from './support/hotel';
import { Phone } from './support/phone';

const NAMES = { givenNames: 'INGRID MAJA', surname: 'SPECIMEN', level: 'quick' };
const HOUR_MS = 3_600_000;

const test = base.extend<{ phone: Phone }>({
  /** On Home, with a registered passport. */
  async phone({ newPage }, provide) {
    const phone = await Phone.create(newPage);
    await phone.setUp();
    await expect(phone.button('home.scan')).toBeVisible();
    await provide(phone);
  },
});

const storedShares = (demo: Server) => demo.services.db.selectFrom('shares').select('id').execute();

/** The HTTP status that the recipient gets when it fetches the ciphertext. */
async function ciphertextStatus(demo: Server, { id, businessId }: SealedShare) {
  const { token } = await apiFor(demo)(demoRoutes.openDesk, { params: { id: businessId } });
  const url = `http://127.0.0.1:${demo.port}${routes.getCiphertext.path.replace(':id', id)}`;
  return (await fetch(url, { headers: { authorization: `Bearer ${token}` } })).status;
}

async function expectRefusal(phone: Phone, demo: Server, problem: string) {
  await expect(phone.text(`errors.${problem}`)).toBeVisible();
  await expect(phone.button('consent.send')).toHaveCount(0);
  expect(await storedShares(demo)).toEqual([]);
}

async function showMyQr(phone: Phone) {
  await phone.press('home.myQr');
  const code = phone.page.getByRole('img', { name: phone.t('myQr.code') });
  await expect.poll(() => readPixels(code)).toContain('/q/#');
  return (await readPixels(code)) ?? '';
}

test('acceptance 1: a sign-up opens Document Setup, and Home has no shares', async ({
  newPage,
}) => {
  const phone = await Phone.create(newPage);
  await phone.signUp();
  await phone.press('common.later');
  await expect(phone.text('shares.noneActive')).toBeVisible();
  await expectAccessible(phone.page);
});

test('acceptance 4: a request for the birth date gets names, birth date and level only', async ({
  phone,
  desk,
}) => {
  await phone.scan(await desk.ask(['birthDate']));
  await expect(phone.text('consent.verified')).toBeVisible();
  await expect(phone.page.getByRole('switch')).toHaveCount(1);
  await expectAccessible(phone.page);
  const share = await phone.send();
  await phone.expectStatus('delivered');
  expect(await openAsHotel(share)).toEqual({ ...NAMES, birthDate: '1988-04-23' });

  const shown = await desk.openRecord('SPECIMEN');
  expect(shown).toMatchObject({ Surname: 'SPECIMEN', 'Date of birth': '23 April 1988' });
  expect(shown).not.toHaveProperty('Nationality');
  await phone.expectStatus('read');
});

test('a field that the traveller turns off is not sent', async ({ phone, desk }) => {
  await phone.scan(await desk.ask(['birthDate', 'nationality']));
  await phone.page.getByRole('switch', { name: phone.t('fields.birthDate') }).click();
  expect(await openAsHotel(await phone.send())).toEqual({ ...NAMES, nationality: 'SWE' });
});

test('acceptance 5: a code that lists the document number is refused', async ({ phone, demo }) => {
  const link = await seededLink(demo, 'verified');
  await phone.scan(link.replace('&f=', '&f=documentNumber.'));
  await expectRefusal(phone, demo, 'forbidden_field');
});

test('acceptance 6: a Belgian business cannot be sent to', async ({ phone, demo }) => {
  await phone.scan(await seededLink(demo, 'belgian'));
  await expect(phone.page.getByText('Only businesses in France')).toBeVisible();
  await expectRefusal(phone, demo, 'not_in_france');
});

test('acceptance 7: 25 hours on, a one-day share is expired and its ciphertext is gone', async ({
  phone,
  desk,
  demo,
  advanceClock,
}) => {
  await phone.scan(await desk.ask(['birthDate'], 1));
  const share = await phone.send();
  await phone.expectStatus('delivered');
  expect(await ciphertextStatus(demo, share)).toBe(200);
  await advanceClock(25 * HOUR_MS);
  await phone.expectStatus('expired');
  expect(await ciphertextStatus(demo, share)).toBe(404);
});

test('acceptance 8: a revoked share shows so at once, and leaves the desk', async ({
  phone,
  desk,
  demo,
}) => {
  await phone.scan(await desk.link());
  const share = await phone.send();
  await phone.expectStatus('delivered');
  await expect(desk.row('SPECIMEN')).toBeVisible();

  // The call is held back, so that the badge cannot be waiting for the server.
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await phone.page.context().route('**/revoke', (route) => held.then(() => route.continue()));
  await phone.press('shares.revoke');
  await phone.press('shares.revokeNow');
  await phone.expectStatus('revoked');
  expect(await ciphertextStatus(demo, share)).toBe(200);
  release();
  await expect(desk.row('SPECIMEN')).toHaveCount(0);
  expect(await ciphertextStatus(demo, share)).toBe(404);
});

test('acceptance 9: an offline send is pending, outlives a reload, and is delivered on reconnection', async ({
  newPage,
  desk,
  demo,
}) => {
  const phone = await Phone.create(newPage, { worksOffline: true });
  await phone.setUp();
  const { page } = phone;
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await page.context().setOffline(true);
  await phone.scan(await desk.link());
  await expect(phone.text('consent.uncheckedTitle')).toBeVisible();
  await phone.press('consent.send');
  await phone.expectStatus('pending');

  expect((await page.reload())?.fromServiceWorker()).toBe(true);
  await page.getByRole('button', { name: 'Hôtel des Tilleuls' }).click();
  await phone.expectStatus('pending');
  expect(await storedShares(demo)).toEqual([]);

  await page.context().setOffline(false);
  await phone.expectStatus('delivered');
  await expect(desk.row('SPECIMEN')).toHaveCount(1);
});

test('a link opened with no account comes back to Consent after setup', async ({
  newPage,
  desk,
}) => {
  const phone = await Phone.create(newPage);
  await phone.setUp(await desk.link());
  await phone.send();
  await phone.expectStatus('delivered');
  await expect(desk.row('SPECIMEN')).toBeVisible();
});

test('my qr: staff scan the phone, the traveller consents, and staff read the record', async ({
  phone,
  newPage,
}) => {
  const staff = await newPage();
  await askAsGuest(staff, await showMyQr(phone), 'Gîte des Lavandes', ['birthDate']);
  await expect(phone.text('consent.unlistedTitle')).toBeVisible();
  await expect(phone.page.getByText('Gîte des Lavandes').first()).toBeVisible();
  const birthDate = phone.page.getByRole('switch', { name: phone.t('fields.birthDate') });
  await expect(birthDate).not.toBeChecked();
  await birthDate.check();
  await phone.send();
  expect(await factsIn(staff)).toMatchObject({
    Surname: 'SPECIMEN',
    'Date of birth': '23 April 1988',
  });
  await phone.expectStatus('read');
});

test('my qr: the phone shows no Consent for a request whose key was swapped', async ({
  phone,
  newPage,
  demo,
}) => {
  const staff = await newPage();
  const publicKey = toBase64((await generateKeyPair()).publicKey);
  await staff.route('**/asks', (route) => {
    const body = route.request().postData() ?? '';
    return route.continue({ postData: body.replace(/(?<="publicKey":")[^"]+/, publicKey) });
  });
  await askAsGuest(staff, await showMyQr(phone), 'Gîte des Lavandes');
  await expect(staff.getByRole('status')).toContainText("The guest's phone refused the request");
  await expect(phone.button('consent.send')).toHaveCount(0);
  expect(await storedShares(demo)).toEqual([]);
});

import {
  HOUR_MS,
  matchingCode,
  MINUTE_MS,
  readReceptionLink,
  routes,
  type IdentityRecord,
} from '@identity-check/common';
import { expect } from '@playwright/test';

import { RECORD } from '../packages/server/test/support/actors';
import { Desk } from './support/desk';
import { readPixels } from './support/desk-codes';
import { expectAccessible, printedPages, test } from './support/desk-test';

const named = (givenNames: string, surname: string): IdentityRecord => ({
  ...RECORD,
  givenNames,
  surname,
});
const bornAgo = (years: number) => `${new Date().getFullYear() - years}-06-15`;
const address = {
  addressLine: 'Storgatan 12',
  postcode: '411 38',
  city: 'Göteborg',
  country: 'SE',
};

test('desk: a record arrives live, opens, is copied, and vanishes when revoked', async ({
  desk,
  guest,
}) => {
  const { page } = desk;
  expect(await readPixels(desk.qr)).toBe(await desk.link());
  const share = await guest.send(await desk.ask(['birthDate'], 3));
  await expect(desk.row(await matchingCode(share))).toContainText('INGRID MAJA SPECIMEN');
  await expect(page.locator('body')).not.toContainText('1988');
  await expect(page).toHaveTitle(/^\(1\)/);

  expect(await desk.openRecord('SPECIMEN')).toEqual({
    Surname: 'SPECIMEN',
    'Given names': 'INGRID MAJA',
    'Date of birth': '23 April 1988',
  });
  await desk.press('Copy: Date of birth');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('23/04/1988');
  const status = async () => (await guest.api(routes.listShares, { query: {} })).items[0]?.status;
  await expect.poll(status).toBe('read');
  const stored = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(stored)).not.toMatch(/SPECIMEN|1988-04/);

  await desk.press('Police form');
  await guest.revoke(share);
  await expect(desk.record).toContainText('This record has been deleted');
  await expect(page.locator('body')).not.toContainText('SPECIMEN');
});

test('desk: a family of two adults and three children gets its police forms', async ({
  desk,
  guest,
}) => {
  const child = (givenNames: string, age: number) => ({
    givenNames,
    surname: 'Exempel',
    birthDate: bornAgo(age),
    nationality: 'SWE',
  });
  const children = [child('Åsa', 4), child('Björn', 9), child('Celia', 17)];
  const adult = { nationality: 'SWE', address };
  await guest.send(await desk.link(), {
    ...named('ANNA', 'EXEMPEL'),
    ...adult,
    level: 'verified',
    children,
  });
  await guest.send(await desk.link(), { ...named('ERIK', 'EXEMPEL'), ...adult });
  expect(await desk.openRecord('ANNA')).toMatchObject({
    Nationality: 'Sweden',
    Town: 'Göteborg',
    'Child 3': 'Celia Exempel',
  });
  await expect(desk.record).toContainText('Declared by the guest');
  await expectAccessible(desk.page);

  await desk.press('Police form');
  const sheets = desk.dialog.locator('.sheet');
  await expect(sheets).toHaveText([
    /Fiche individuelle de police.*Individual police form.*ANNA.*23\/04\/1988.*Suède \/ Sweden.*Storgatan 12.*Åsa.*Björn.*Signature/,
    /Celia/,
  ]);
  await expect(sheets.first()).not.toContainText('Celia');
  expect(await printedPages(desk.page, 'family')).toBe(2);
  await desk.press('Close');

  await desk.openRecord('ERIK');
  await desk.press('Police form');
  expect(await printedPages(desk.page, 'second-adult')).toBe(1);
  await desk.press('Close');
  await desk.press('Close the record');
  await desk.press('Blank police form');
  await expect(sheets).not.toContainText('EXEMPEL');
  expect(await printedPages(desk.page, 'blank')).toBe(1);
});

test('desk: a name made of HTML is shown and printed as text', async ({ desk, guest }) => {
  const markup = '<img src=x onerror=alert(1)><b>Bold</b>';
  const children = Array.from({ length: 6 }, () => ({
    givenNames: '<b>Marie-Charlotte</b> Eleonora',
    surname: 'Exempel',
    birthDate: bornAgo(5),
  }));
  await guest.send(await desk.link(), {
    ...named('</p><script>', markup),
    children,
    address: { ...address, city: markup },
  });
  expect(await desk.openRecord(markup)).toMatchObject({ Surname: markup, Town: markup });
  await desk.press('Police form');
  await expect(desk.page.locator('.printout')).toContainText(markup);
  await expect(desk.page.locator('body :is(img, b, script)')).toHaveCount(0);
  expect(await printedPages(desk.page, 'markup')).toBe(1);
});

test('desk: search ignores accents, works by keyboard, and desks share the handled mark', async ({
  desk,
  guest,
  newPage,
  demo,
}) => {
  const link = await desk.link();
  await guest.send(link, named('HELENE', 'LEFEVRE'));
  for (let n = 0; n < 60; n++) await guest.send(link, named('GUEST', `NUMBER ${n}`));
  const other = await Desk.open(await newPage(), demo.url);
  await expect(other.page.getByRole('button', { name: 'All (61)' })).toBeVisible();
  expect(await other.rows.count()).toBeLessThan(25);

  const { keyboard } = other.page;
  await keyboard.press('/');
  await keyboard.type('lefèvre hél');
  await expect(other.rows).toHaveCount(1);
  for (const key of ['ArrowDown', 'Enter']) await keyboard.press(key);
  await expect(other.record.getByRole('heading', { name: 'HELENE LEFEVRE' })).toBeFocused();
  for (const key of ['Tab', 'Enter', 'Escape']) await keyboard.press(key);
  await expect(other.rows).toBeFocused();

  await expect(desk.page.getByRole('button', { name: 'To handle (60)' })).toBeVisible();
  await desk.page.getByRole('searchbox').fill('helene');
  await expect(desk.rows).toContainText(['Handled']);
});

test('desk: an altered record is refused, and the desk says so', async ({ desk, guest, demo }) => {
  const { id } = await guest.send(await desk.link());
  await demo.services.db
    .updateTable('shares')
    .set((row) => ({ delete_at: row('delete_at', '+', HOUR_MS) }))
    .where('id', '=', id)
    .execute();
  await desk.page.reload();
  await desk.row('Record refused').click();
  await expect(desk.record).toContainText('It was altered after it was sent');
  await expect(desk.page.locator('body')).not.toContainText('SPECIMEN');
});

test('desk: the code renews itself, a record expires, and the shift ends', async ({
  desk,
  guest,
  advanceClock,
  demo,
}) => {
  const first = await desk.ask(['birthDate'], 1);
  await guest.send(first);
  await advanceClock(20 * HOUR_MS);
  await desk.page.reload();
  await expect(desk.page.getByText('You have been signed out')).toBeVisible();

  await Desk.open(desk.page, demo.url);
  await desk.openRecord('SPECIMEN');
  const shown = await desk.link();
  await advanceClock(4 * HOUR_MS + MINUTE_MS);
  await expect(desk.record).toContainText('This record has been deleted');
  await expect(desk.rows).toHaveCount(0);
  // Any call shows the desk that the server's clock has jumped.
  await desk.goTo('Posters');
  await expect(desk.page.getByText('No posters')).toBeVisible();
  await desk.goTo('Reception');
  const renewed = await desk.link();
  expect(readReceptionLink(renewed).expiresAt > readReceptionLink(shown).expiresAt).toBe(true);
  await guest.send(renewed);
  await expect(desk.rows).toHaveCount(1);
});

test('desk: a code left on full screen is replaced before it expires', async ({
  newPage,
  demo,
  advanceClock,
}) => {
  const page = await newPage();
  await page.clock.install();
  const desk = await Desk.open(page, demo.url);
  const first = await desk.link();
  await desk.press('Show full screen');
  await advanceClock(11 * MINUTE_MS);
  await page.clock.fastForward(11 * MINUTE_MS);
  await expect(desk.qr).not.toHaveAttribute('data-text', first);
  expect(await readPixels(desk.dialog)).toContain('/app/#checkin=1');
  await expectAccessible(page);
});

test('desk: a lost connection shows, and the inbox catches up even with no socket', async ({
  newPage,
  demo,
  guest,
}) => {
  const page = await newPage();
  await page.routeWebSocket(/events/, (socket) => socket.close());
  const desk = await Desk.open(page, demo.url);
  const link = await desk.link();
  await page.context().setOffline(true);
  await expect(page.getByText('Connection lost')).toBeVisible({ timeout: 15_000 });
  await guest.send(link);
  await page.context().setOffline(false);
  await expect(desk.row('SPECIMEN')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByText('Connection lost')).toBeHidden();
});

test('desk: a poster works until it is withdrawn', async ({ desk, guest }) => {
  await desk.goTo('Posters');
  await desk.press('New poster');
  await desk.page.getByLabel('Days to keep each record').fill('400');
  await desk.press('Create the poster');
  await expect(desk.dialog).toContainText('from 1 to 365');
  await desk.page.getByLabel('Days to keep each record').fill(' ٥ ');
  await desk.press('Create the poster');
  const link = (await readPixels(desk.dialog.getByRole('img', { name: "Poster's QR code" }))) ?? '';
  expect(readReceptionLink(link).retentionDays).toBe(5);
  expect(await printedPages(desk.page, 'poster')).toBe(1);
  await guest.send(link);
  await desk.press('Close');
  await desk.press('Withdraw');
  await desk.dialog.getByRole('button', { name: 'Withdraw' }).click();
  await expect(desk.page.getByText('No posters')).toBeVisible();
  await expect(guest.send(link)).rejects.toMatchObject({ code: 'request_withdrawn' });
});

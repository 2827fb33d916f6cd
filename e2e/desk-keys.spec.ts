import { generateKeyPair, readReceptionLink, toBase64 } from '@identity-check/common';
import { expect } from '@playwright/test';

import { RECORD } from '../packages/server/test/support/actors';
import { Desk } from './support/desk';
import {
  addColleague,
  enrol,
  fillBusiness,
  keepRecoveryCode,
  unlock,
  withPasskeys,
} from './support/desk-owner';
import { expectAccessible, test } from './support/desk-test';

test('desk: enrolment names each mistake, has the code retyped, and awaits verification', async ({
  newPage,
}) => {
  const page = await withPasskeys(await newPage());
  const desk = new Desk(page);
  await page.goto('/console/');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Enrol a business' }).click();
  await fillBusiness(desk, { Postcode: '98000', SIRET: '123 456 789 00008' });
  await desk.press('Continue');
  await expect(page.getByLabel('Postcode')).toHaveAccessibleDescription(/Monaco/);
  await expect(page.getByLabel('Postcode')).toBeFocused();
  await expect(page.getByLabel('SIRET')).toHaveAccessibleDescription(/not a valid SIRET/);
  await expectAccessible(page);
  await fillBusiness(desk, { Postcode: '97400' });
  await desk.press('Continue');
  await expectAccessible(page);

  await desk.press('I have written it down');
  await page.getByLabel('Recovery code').fill('AAAA '.repeat(7));
  await desk.press('Create my passkey');
  await expect(page.getByText('This is not the code that was shown')).toBeVisible();
  await desk.press('Show the code again');
  await keepRecoveryCode(desk, 'Create my passkey');
  await expect(page.getByRole('main')).toContainText('Awaiting verification');
  await expect(desk.qr).toBeHidden();
  await expectAccessible(page);

  await desk.press('Verify now (demo)');
  expect(readReceptionLink(await desk.link())).toMatchObject({
    category: 'campsite',
    retentionDays: 3,
  });
  await desk.goTo('Settings');
  await desk.press('Edit the business');
  await page.getByLabel('Business name').fill('Camping des Grillons');
  await desk.press('Save');
  await expect(page.getByRole('banner')).toContainText('Camping des GrillonsAwaiting verification');
});

test('desk: a cleared browser is recovered with a passkey and the code', async ({
  newPage,
  guest,
  demo,
}) => {
  const page = await newPage();
  const { desk, code } = await enrol(page);
  await guest.send(await desk.link());
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Storage.clearDataForOrigin', { origin: demo.url, storageTypes: 'all' });
  await page.reload();
  await desk.press('Sign in with a passkey');
  await unlock(desk, 'AAAA '.repeat(7));
  await expect(page.getByText('This is not the current recovery code')).toBeVisible();
  await expectAccessible(page);
  await unlock(desk, code.replaceAll(' ', '-').replaceAll('0', 'o'));
  expect(await desk.openRecord('SPECIMEN')).toMatchObject({ Surname: 'SPECIMEN' });
  await page.reload();
  await expect(desk.row('SPECIMEN')).toBeVisible();
});

test('desk: a removed employee is locked out', async ({ newPage, guest }) => {
  const { desk: owner, code } = await enrol(await newPage());
  await guest.send(await owner.link());
  const colleague = await addColleague(owner, await newPage(), code);
  await colleague.openRecord('SPECIMEN');
  await expect(colleague.page.getByRole('link', { name: 'Team' })).toBeHidden();

  await owner.press('Remove');
  await owner.dialog.getByRole('button', { name: 'Remove' }).click();
  await expect(colleague.page.getByText('You have been signed out')).toBeVisible();
  await expect(colleague.page.locator('body')).not.toContainText('SPECIMEN');
  await colleague.press('Sign in with a passkey');
  await expect(colleague.page.getByRole('alert')).toContainText('no access to a desk');
});

test('desk: after a key replacement old records open and old codes fail, even if the reply is lost', async ({
  newPage,
  guest,
}) => {
  const { desk: owner, code } = await enrol(await newPage());
  const oldLink = await owner.link();
  await guest.send(oldLink);
  const colleague = await addColleague(owner, await newPage(), code);

  await owner.page.route('**/desk/key', (route) => route.fetch().then(() => route.abort()));
  await owner.goTo('Settings');
  await owner.press('Replace the key');
  const newCode = await keepRecoveryCode(owner, 'Replace the key');
  await expect(colleague.page.getByText('The directory lists a key')).toBeVisible();
  await expect(owner.dialog).toContainText('The key has been replaced');
  await owner.page.goto('/console/');
  await expect(guest.send(oldLink)).rejects.toMatchObject({ code: 'request_withdrawn' });
  await guest.send(await owner.link(), { ...RECORD, surname: 'LATER' });

  await unlock(colleague, code);
  await expect(colleague.page.getByText('This is not the current recovery code')).toBeVisible();
  await unlock(colleague, newCode);
  for (const desk of [owner, colleague]) await expect(desk.rows).toHaveText([/LATER/, /SPECIMEN/]);
});

test('desk: a key swapped in the directory raises the alarm', async ({ desk, demo }) => {
  const { businessId } = readReceptionLink(await desk.link());
  const public_key = toBase64((await generateKeyPair()).publicKey);
  await demo.services.db
    .updateTable('businesses')
    .set({ public_key })
    .where('id', '=', businessId)
    .execute();
  await desk.page.reload();
  await expect(desk.page.getByRole('alert')).toContainText("a key that is not this desk's");
  await expect(desk.qr).toBeHidden();
  await expectAccessible(desk.page);
});

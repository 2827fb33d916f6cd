import { createHash, verify } from 'node:crypto';

import { localDay, MINUTE_MS } from '@identity-check/common';
import { SPECIMEN_HOLDER, writeMrz } from '@identity-check/common/mrz';
import { expect } from '@playwright/test';

import { factsIn } from './support/desk';
import { readPixels } from './support/desk-codes';
import { expectAccessible, test } from './support/desk-test';
import { ExtrasPhone } from './support/extras-phone';

/** Signs a proof, and reads its link from the QR code's pixels. */
async function prove(phone: ExtrasPhone, claims: string[]) {
  await phone.press('Prove who I am');
  for (const name of claims)
    await phone.page.getByRole('switch', { name: new RegExp(`^${name}`) }).click();
  await phone.press('Sign the proof');
  return (await readPixels(phone.page.getByRole('img', { name: 'QR code of your proof' }))) ?? '';
}

const partOf = (link: string, name: string) =>
  Buffer.from(new URLSearchParams(new URL(link).hash.slice(1)).get(name) ?? '', 'base64url');

test('acceptance 10: the age proof of a ten-year-old says no, and verifies against the passkey', async ({
  newPage,
}) => {
  const birthDate = `${Number(localDay(Date.now()).slice(0, 4)) - 10}-01-01`;
  const phone = await ExtrasPhone.start(newPage, writeMrz({ ...SPECIMEN_HOLDER, birthDate }));
  const link = await prove(phone, ['Aged 18 or over']);

  expect(JSON.parse(partOf(link, 'm').toString()).at(-1)).toEqual({ adult: false });
  const point = Buffer.from(phone.session.passkey.publicKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
    half.toString('base64url'),
  );
  const signed = Buffer.concat([
    partOf(link, 'a'),
    createHash('sha256').update(partOf(link, 'c')).digest(),
  ]);
  const key = { format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } } as const;
  expect(verify('sha256', signed, key, partOf(link, 's'))).toBe(true);

  const checker = await newPage();
  await checker.goto(link);
  await expect(checker.getByText('The signature is valid')).toBeVisible();
  expect(await factsIn(checker)).toEqual({ 'Aged 18 or over': 'No' });
  await expect(checker.getByText('What this does not prove')).toBeVisible();
  await expectAccessible(checker);

  const statement = partOf(link, 'm');
  const forged = Buffer.from(statement.toString().replace('false', 'true'));
  await checker.goto(link.replace(statement.toString('base64url'), forged.toString('base64url')));
  await expect(checker.getByText('It was altered after it was signed')).toBeVisible();
  await expect(checker.getByText('Aged 18 or over')).toBeHidden();
});

test('a proof is made offline, shared as a link, kept from the server, and refused once expired', async ({
  newPage,
  advanceClock,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  await phone.page.context().setOffline(true);
  const link = await prove(phone, ['Name', 'Aged 18 or over', 'Nationality']);
  await expectAccessible(phone.page);
  await phone.press('Share the link');
  await expect(phone.text('Link copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const checker = await newPage();
  const calls: string[] = [];
  checker.on('request', (request) => {
    if (['xhr', 'fetch'].includes(request.resourceType()))
      calls.push(request.url() + (request.postData() ?? ''));
  });
  await checker.goto(link);
  expect(await factsIn(checker)).toEqual({
    Name: 'INGRID MAJA SPECIMEN',
    'Aged 18 or over': 'Yes',
    Nationality: 'Sweden',
  });
  expect([...new Set(calls)]).toEqual([new URL('/health', link).href]);

  await advanceClock(11 * MINUTE_MS);
  await checker.reload();
  await expect(checker.getByText('It has expired')).toBeVisible();
  await expect(checker.getByText('SPECIMEN')).toBeHidden();
});

test('an expired document proves nothing', async ({ newPage }) => {
  const phone = await ExtrasPhone.start(
    newPage,
    writeMrz({ ...SPECIMEN_HOLDER, expiry: '2021-03-01' }),
  );
  await phone.press('Prove who I am');
  await expect(phone.heading('Prove who I am')).toBeVisible();
  await expect(phone.text('Your document has expired')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Sign the proof' })).toBeHidden();
});

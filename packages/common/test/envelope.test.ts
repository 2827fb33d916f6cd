import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { readTestdata, testdataMissing } from '../../../test-support/testdata';
import {
  buildRecord,
  fieldsOf,
  fromBase64,
  generateKeyPair,
  LEVELS,
  MAX_CHILDREN,
  openShare,
  OPTIONAL_FIELDS,
  publicKeyOf,
  sealedShareSchema,
  sealShare,
  SEXES,
  toBase64,
  type IdentityRecord,
  type SealedShare,
} from '../src';

const metaOf = (record: IdentityRecord) => ({
  id: randomUUID(),
  businessId: randomUUID(),
  requestId: randomUUID(),
  fieldsSent: fieldsOf(record),
  sentAt: '2027-01-07T10:00:00.000Z',
  deleteAt: '2027-01-08T10:00:00.000Z',
});

test('envelopes made by an independent implementation', { skip: testdataMissing }, async (t) => {
  const vectors = JSON.parse(readTestdata('envelopes.json').toString()) as {
    privateKey: string;
    publicKey: string;
    open: { share: SealedShare; record: IdentityRecord }[];
    refuse: { share: SealedShare; why: string }[];
  };
  const privateKey = fromBase64(vectors.privateKey);
  assert.equal(toBase64(await publicKeyOf(privateKey)), vectors.publicKey);
  assert.ok(vectors.open.length > 0 && vectors.refuse.length > 0);
  for (const { share, record } of vectors.open) {
    await t.test(`opens ${share.fieldsSent.join(', ')}`, async () =>
      assert.deepEqual(await openShare(share, privateKey), record),
    );
  }
  for (const { share, why } of vectors.refuse) {
    await t.test(`refuses: ${why}`, () => assert.rejects(openShare(share, privateKey)));
  }
});

const text = fc.string({ unit: 'binary', maxLength: 8 });
const date = fc.constantFrom('1974-08-12', '1965-03', '1965');
const names = { givenNames: text, surname: text, nationality: fc.constantFrom('SWE', 'UTO') };
const holders = fc.record({
  ...names,
  level: fc.constantFrom(...LEVELS),
  birthDate: fc.option(date),
  sex: fc.constantFrom(...SEXES),
  address: fc.option(
    fc.record(
      { addressLine: text, postcode: text, city: text, country: fc.constant('SE') },
      { noNullPrototype: true },
    ),
  ),
  children: fc.array(fc.record({ ...names, id: fc.uuid(), birthDate: date, on: fc.boolean() }), {
    maxLength: MAX_CHILDREN,
  }),
  documentValid: fc.boolean(),
  number: text,
  photo: text,
  selfie: text,
});
const someFields = fc.subarray([...OPTIONAL_FIELDS]);

test('an opened record is the names, the level, and what was asked for and left on', async () => {
  const { publicKey, privateKey } = await generateKeyPair();
  const property = fc.asyncProperty(
    holders,
    someFields,
    someFields,
    async (holder, asked, fields) => {
      const chosen = holder.children.filter((child) => child.on);
      const record = buildRecord(holder, asked, { fields, childIds: chosen.map(({ id }) => id) });
      const share = sealedShareSchema.parse(await sealShare(metaOf(record), record, publicKey));

      const agreed = asked.filter((field) => fields.includes(field));
      const children = chosen.map(({ givenNames, surname, birthDate, nationality }) => ({
        givenNames,
        surname,
        birthDate,
        ...(agreed.includes('nationality') && { nationality }),
      }));
      const values = { ...holder, children: children.length > 0 ? children : null };
      const expected = (['givenNames', 'surname', 'level', ...agreed] as const)
        .map((key) => [key, values[key]])
        .filter(([, value]) => value !== null);
      assert.deepEqual(await openShare(share, privateKey), Object.fromEntries(expected));
      const nonceAndTag = 28;
      assert.equal(fromBase64(share.ciphertext).length % 512, nonceAndTag);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a record with a forbidden or unlisted field is never sealed', async () => {
  const { publicKey } = await generateKeyPair();
  const record: IdentityRecord = { givenNames: 'ANNA', surname: 'SPECIMEN', level: 'quick' };
  for (const extra of [{ number: 'L898902C3' }, { photo: 'AA' }, { birthDate: '1965' }]) {
    await assert.rejects(sealShare(metaOf(record), { ...record, ...extra }, publicKey));
  }
});

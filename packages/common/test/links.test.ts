import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import {
  LinkError,
  readMyQrLink,
  readPassBarcode,
  readReceptionLink,
  toBase64,
  writeMyQrLink,
  writePassBarcode,
  writeReceptionLink,
  type ReceptionRequest,
} from '../src';

const ORIGIN = 'https://id.example';
const expiresAt = '2027-01-07T10:00:00.000Z';
const secret = 's'.repeat(43);
const code = { token: 't'.repeat(22), secret, expiresAt };
const request: ReceptionRequest = {
  businessId: 'fa9f92aa-5c15-4afc-a9b5-808dd53ad97a',
  requestId: '0ff7e7fb-3e9f-4d7b-99dd-57bc55496e24',
  fields: ['birthDate', 'address'],
  retentionDays: 7,
  expiresAt,
  name: 'Hôtel B&B #1 + 100%',
  category: 'hotel',
  city: 'L’Haÿ-les-Roses',
  publicKey: toBase64(new Uint8Array(32).fill(251)),
};
const receptionLink = writeReceptionLink(ORIGIN, request);

const kinds = [
  { read: readReceptionLink, link: receptionLink, value: request },
  { read: readMyQrLink, link: writeMyQrLink(ORIGIN, code), value: code },
  { read: readPassBarcode, link: writePassBarcode(secret), value: secret },
];

const noise = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '%', '%E0%A4', '#', '&', '=', '\ud800', '&__proto__=1', '9'.repeat(5000)),
);
const damaged = (link: string) =>
  fc
    .tuple(fc.nat(link.length), fc.nat(12), noise)
    .map(([at, cut, added]) => link.slice(0, at) + added + link.slice(at + cut));

for (const { read, link, value } of kinds) {
  describe(read.name, () => {
    test('reads what was written, with spaces around it', () =>
      assert.deepEqual(read(` ${link}\n`), value));

    test('refuses the other kinds of code', () => {
      for (const other of kinds.filter((kind) => kind.read !== read)) {
        assert.throws(() => read(other.link), { code: 'not_our_code' });
      }
    });

    test('gives a value or a LinkError for any input', () => {
      const property = fc.property(fc.oneof(noise, damaged(link)), (input) => {
        try {
          return Boolean(read(input));
        } catch (error) {
          return error instanceof LinkError;
        }
      });
      fc.assert(property, { seed: 1, numRuns: 3000 });
    });
  });
}

test('a reception link that lists a forbidden field is refused as such', () => {
  for (const field of ['number', 'photo', 'selfie']) {
    const link = receptionLink.replace('birthDate', field);
    assert.throws(() => readReceptionLink(link), { code: 'forbidden_field' });
  }
});

test('a repeated value or another version is not our code', () => {
  for (const link of [`${receptionLink}&d=365`, receptionLink.replace('checkin=1', 'checkin=2')]) {
    assert.throws(() => readReceptionLink(link), { code: 'not_our_code' });
  }
});

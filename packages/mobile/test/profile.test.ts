import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readPostcode } from '../src/provider/profile/postcode';
import { readProfile } from '../src/provider/profile/profile-form';

const blank = { addressLine: '', postcode: ' ', city: '', country: 'FR' };
const child = {
  id: 'a',
  givenNames: ' ليلى ',
  surname: '山田',
  birthDate: '٢٠١٥-٠٤-٢٣',
  nationality: 'JPN',
};
const read = (changes) =>
  readProfile({ address: blank, email: '', children: [], ...changes }, '2027-01-06', 'en');

test("a postcode is read as people type it, by its country's rule", () => {
  assert.equal(readPostcode('sw1a 1aa', 'GB'), 'SW1A 1AA');
  assert.equal(readPostcode('１００ー０００１', 'JP'), '100-0001');
  assert.equal(readPostcode('00950', 'PL'), '00-950');
  assert.equal(readPostcode('٧٥٠٠١', 'FR'), '75001');
  assert.equal(readPostcode('', 'AE'), '');
  assert.equal(readPostcode('7500', 'FR'), null);
});

test('blank parts are none, and children keep their own script', () => {
  const empty = { ...child, givenNames: '', surname: '', birthDate: '' };
  assert.deepEqual(read({ children: [empty, child] }), {
    profile: {
      address: null,
      email: null,
      children: [{ ...child, givenNames: 'ليلى', birthDate: '2015-04-23' }],
    },
  });
});

test('each fault is named at its field', () => {
  const children = ['2027-01-06', '03/04/2015', '2015-02-30'].map((birthDate) => ({
    ...child,
    birthDate,
  }));
  const address = { addressLine: '1 rue Haute', postcode: '123', city: 'Lyon', country: 'FR' };
  assert.deepEqual(read({ address, email: 'a@b', children }), {
    errors: {
      'address.postcode': 'postcode_invalid',
      email: 'email_invalid',
      'children.0.birthDate': 'date_future',
      'children.1.birthDate': 'date_ambiguous',
      'children.2.birthDate': 'date_invalid',
    },
  });
});

test('a seventh child is refused', () => {
  assert.ok('errors' in read({ children: Array(7).fill(child) }));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { policeFormsOf } from '../src/provider/record/police-form';

void test('a child gets a form of their own from the day they turn 15', () => {
  const child = (givenNames: string, birthDate: string) => ({
    givenNames,
    surname: 'X',
    birthDate,
  });
  const children = [child('Fifteen today', '2012-01-07'), child('Fifteen tomorrow', '2012-01-08')];
  const forms = policeFormsOf(
    { ...child('Adult', '1980'), level: 'quick', children },
    '2027-01-07',
  );
  assert.deepEqual(
    forms.map((form) => [form.givenNames, form.children.map(({ givenNames }) => givenNames)]),
    [
      ['Adult', ['Fifteen tomorrow']],
      ['Fifteen today', []],
    ],
  );
});

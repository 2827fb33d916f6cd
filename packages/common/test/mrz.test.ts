import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { readTestdata, testdataMissing } from '../../../test-support/testdata';
import {
  MrzError,
  mrzAccessKey,
  readMrz,
  SPECIMEN_HOLDER,
  SPECIMEN_MRZ,
  writeMrz,
  type MrzReading,
} from '../src/mrz';

const TODAY = '2027-01-06';
const SEEDED = { seed: 9303, numRuns: 300 };

const passport = (changes: Partial<MrzReading>) => writeMrz({ ...SPECIMEN_HOLDER, ...changes });
const card = (code: string, changes: Partial<MrzReading> = {}) =>
  code + passport({ kind: 'id_card', ...changes }).slice(2);
const oldFrenchCard = (changes: Partial<MrzReading>, office = '') =>
  writeMrz(
    { ...SPECIMEN_HOLDER, kind: 'id_card', issuingCountry: 'FRA', expiry: null, ...changes },
    { optionalData: office },
  );
const refused = (text: string, code: string, field: string) =>
  assert.throws(() => readMrz(text, TODAY), {
    name: 'MrzError',
    code,
    field,
    message: new RegExp(`${code} in ${field}`),
  });

test('every outside specimen is read or refused as it says', { skip: testdataMissing }, () => {
  const printed = (date: string | null) => (date ?? '').replaceAll('-', '').slice(2).padEnd(6, '<');
  for (const { id, lines, expect } of JSON.parse(readTestdata('mrz.json').toString())) {
    const text = lines.join('\n');
    if (expect.reject) {
      assert.throws(() => readMrz(text, TODAY), { code: expect.reject }, id);
      continue;
    }
    const { birthDate, expiry, ...rest } = readMrz(text, TODAY);
    const read = { ...rest, birthDate: printed(birthDate), expiry: expiry && printed(expiry) };
    assert.deepEqual(read, expect, id);
  }
});

describe('text as people enter it', () => {
  const fullWidth = (text: string) =>
    text.replace(/\S/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  const spellings = {
    'lower case': SPECIMEN_MRZ.toLowerCase(),
    'spaces and tabs': SPECIMEN_MRZ.replace(/.{4}/g, '$& \t\u00a0'),
    'CRLF and blank lines': `\r\n${SPECIMEN_MRZ.replace('\n', '\r\n\r\n')}\r\n`,
    'one line': SPECIMEN_MRZ.replace('\n', ''),
    guillemets: SPECIMEN_MRZ.replaceAll('<<', '«').replaceAll('<', '‹'),
    'full-width characters': fullWidth(SPECIMEN_MRZ),
    'Arabic-Indic digits': SPECIMEN_MRZ.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!),
    'Persian digits': SPECIMEN_MRZ.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[Number(digit)]!),
    'invisible marks': `\ufeff\u200e${SPECIMEN_MRZ}\u200b`,
    'an accent added by the keyboard': SPECIMEN_MRZ.replace('SPECIMEN', 'spécİmen'),
  };
  for (const [name, text] of Object.entries(spellings)) {
    test(name, () => assert.deepEqual(readMrz(text, TODAY), SPECIMEN_HOLDER));
  }

  test('a wrong length is refused with the lengths found', () => {
    assert.throws(() => readMrz(SPECIMEN_MRZ.replace('<\n', '\n')), /found 43 \+ 44/);
    refused(SPECIMEN_MRZ.replace('<\n', '\n<'), 'format', 'lines');
    refused('', 'format', 'lines');
    refused('<'.repeat(1_000_000), 'format', 'lines');
  });

  test('a fault is placed in its field', () => {
    refused(SPECIMEN_MRZ.replace('XA04', 'XAO4'), 'check_digit', 'number');
    refused(SPECIMEN_MRZ.replace('880423', '880424'), 'check_digit', 'birthDate');
    refused(SPECIMEN_MRZ.replace('360914', '370914'), 'check_digit', 'expiry');
    refused(SPECIMEN_MRZ.replace('INGRID', '1NGRID'), 'format', 'name');
    refused(SPECIMEN_MRZ.replace('SWE88', '5WE88'), 'format', 'nationality');
    refused(SPECIMEN_MRZ.replace('F36', 'W36'), 'format', 'sex');
    refused(passport({ surname: '', givenNames: '' }), 'format', 'name');
    refused(passport({ number: '' }), 'format', 'number');
  });
});

describe('dates', () => {
  const births: [string, string, string | null][] = [
    ['1949-05-02', '2030-01-01', '1949-05-02'],
    ['2027-01-06', '2032-01-01', '2027-01-06'],
    ['1927-01-07', '2032-01-01', '1927-01-07'],
    ['1920-06-01', '2015-01-01', '1920-06-01'],
    ['2000-02-29', '2030-01-01', '2000-02-29'],
    ['1965-03', '2030-01-01', '1965-03'],
    ['1965-03-00', '2030-01-01', '1965-03'],
    ['1965-00-00', '2030-01-01', '1965'],
    ['1965-XX-XX', '2030-01-01', '1965'],
    ['2010-10-10', '2030-01-01', '2010-10-10'],
    ['', '2030-01-01', null],
  ];
  for (const [birthDate, expiry, expected] of births) {
    test(`born "${birthDate}", expiring ${expiry}`, () =>
      assert.equal(readMrz(passport({ birthDate, expiry }), TODAY).birthDate, expected));
  }

  test('an expiry is long past or decades ahead', () => {
    for (const expiry of ['1994-06-23', '2066-12-31']) {
      assert.equal(readMrz(passport({ expiry }), TODAY).expiry, expiry);
    }
  });

  test('a permanent Spanish card has not expired', () => {
    const permanent = { issuingCountry: 'ESP', nationality: 'ESP', expiry: '2099-01-01' };
    assert.equal(readMrz(card('ID', permanent), TODAY).expiry, '2099-01-01');
  });

  test('days that do not exist are refused', () => {
    for (const birthDate of ['1990-02-29', '1990-04-31', '1990-13-01', '1990-13', '1990-00-12']) {
      refused(passport({ birthDate }), 'invalid_date', 'birthDate');
    }
    for (const expiry of ['2031-02-29', '2031-06', '2031-06-00']) {
      refused(passport({ expiry }), 'invalid_date', 'expiry');
    }
  });
});

describe('kinds of document', () => {
  test('identity cards, whatever their state calls them', () => {
    for (const code of ['I<', 'ID', 'IO', 'IP', 'C<', 'CI', 'CA', 'A<']) {
      assert.equal(readMrz(card(code), TODAY).kind, 'id_card', code);
    }
    assert.equal(readMrz(card('C<', { nationality: 'ALB' }), TODAY).kind, 'id_card');
  });

  test('residence permits, by their code or their foreign holder', () => {
    for (const code of ['IR', 'AR', 'CR', 'AS', 'AF', 'TS', 'C1']) {
      refused(card(code), 'residence_permit', 'kind');
    }
    for (const code of ['IT', 'IW', 'IO', 'CA']) {
      refused(card(code, { nationality: 'BRA' }), 'residence_permit', 'kind');
    }
  });

  test('visas of both sizes, licences and crew certificates', () => {
    refused(`V${SPECIMEN_MRZ.slice(1)}`, 'visa', 'kind');
    refused(`VC${writeMrz(SPECIMEN_HOLDER, { format: 'td2' }).slice(2)}`, 'visa', 'kind');
    refused('D1NLD11234567890ABCDEFGHIJKLM5', 'driving_licence', 'kind');
    refused(
      `AAA001D<<\nFACHE000000000001<<800101<<<<<\n${'SPECIMEN<<ANNA'.padEnd(30, '<')}`,
      'driving_licence',
      'kind',
    );
    refused(card('AC'), 'format', 'kind');
  });

  test('the old French card, from Corsica, of someone born before its issue', () => {
    const holder = { number: '10062A100123', birthDate: '1925-03-01' };
    const { number, birthDate, expiry, nationality } = readMrz(
      oldFrenchCard(holder, '02A001'),
      TODAY,
    );
    assert.deepEqual(
      { number, birthDate, expiry, nationality },
      { ...holder, expiry: null, nationality: 'FRA' },
    );
  });

  test('a French TD2 is not taken for the old card', () => {
    const holder = { ...SPECIMEN_HOLDER, kind: 'id_card', issuingCountry: 'FRA' } as const;
    assert.deepEqual(readMrz(`ID${writeMrz(holder, { format: 'td2' }).slice(2)}`, TODAY), holder);
  });
});

test('the access key keeps the padding and the whole of a long number', () => {
  const dates = { birthDate: '1969-08-06', expiry: '1994-06-23' };
  assert.equal(
    mrzAccessKey(passport({ number: 'L898902C', ...dates })),
    'L898902C<369080619406236',
  );
  assert.equal(
    mrzAccessKey(card('I<', { number: 'D23145890734', ...dates })),
    'D23145890734969080619406236',
  );
  assert.throws(() => mrzAccessKey(oldFrenchCard({ number: '100675100123' })), /no chip/);
});

describe('properties', () => {
  const day = (min: string, max: string) =>
    fc
      .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
  const name = fc.stringMatching(/^[A-Z]{1,6}( [A-Z]{1,6})?$/);
  const documents = fc.constantFrom('td1', 'td2', 'td3').chain((format) =>
    fc
      .record({
        kind: fc.constant(format === 'td3' ? 'passport' : 'id_card'),
        issuingCountry: fc.constantFrom('FRA', 'DEU', 'JPN', 'UTO'),
        number: fc.stringMatching(format === 'td3' ? /^[A-Z0-9]{5,9}$/ : /^[A-Z0-9]{5,14}$/),
        surname: name,
        givenNames: name,
        birthDate: day('1927-01-07', TODAY),
        nationality: fc.constantFrom('FRA', 'DEU', 'XXA'),
        sex: fc.constantFrom('F', 'M', 'X'),
        expiry: day(TODAY, '2070-01-01'),
      })
      .map((holder) => ({ holder: { ...holder }, text: writeMrz(holder, { format }) })),
  );

  test('what is written is read back', () => {
    fc.assert(
      fc.property(documents, ({ holder, text }) => assert.deepEqual(readMrz(text, TODAY), holder)),
      SEEDED,
    );
  });

  test('one wrong digit is always caught', () => {
    fc.assert(
      fc.property(documents, fc.nat(), fc.integer({ min: 1, max: 9 }), ({ text }, pick, step) => {
        const digits = [...text.matchAll(/\d/g)];
        const { index, 0: digit } = digits[pick % digits.length]!;
        const typo = text.slice(0, index) + ((Number(digit) + step) % 10) + text.slice(index + 1);
        assert.throws(() => readMrz(typo, TODAY), MrzError);
      }),
      SEEDED,
    );
  });

  test('any other text is refused with an MrzError', () => {
    const noise = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[PI][A-Z0-9<]{87}$/));
    fc.assert(
      fc.property(noise, (text) => assert.throws(() => readMrz(text, TODAY), MrzError)),
      SEEDED,
    );
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { asciiDigits, cleanText, foldForSearch, readTypedDate } from '../src/typing';

const SEEDED = { seed: 5, numRuns: 300 };

test('digits of each script become 0-9, and letters stay', () => {
  for (const digits of ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९', '０１２３４５６７８９']) {
    assert.equal(asciiDigits(`〒${digits}ب`), '〒0123456789ب');
  }
});

test('names in any script are kept as typed', () => {
  const names = ['علی\u200cرضا', 'क्\u200dषमा', 'נֹעַם', '𠮷田 さくら', '김민준', 'Їжак', "N'Diaye"];
  for (const name of names) assert.equal(cleanText(name), name.normalize('NFC'));
});

test('spaces are folded, accents composed, and controls and overrides dropped', () => {
  assert.equal(
    cleanText('\ufeff Zoe\u0308\u00a0\n\u200b Mar\u202etin\u0000\ud800\u3000'),
    'Zoë Martin',
  );
});

test('cleaning twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      assert.equal(cleanText(cleanText(text)), cleanText(text));
    }),
    SEEDED,
  );
});

test('search ignores case, accents, width, punctuation and kind of kana', () => {
  const pairs = [
    ['Côte d’Ivoire', "cote d'ivoire"],
    ['États-Unis', 'etats unis'],
    ['İRLANDA', 'ırlanda'],
    ['Großbritannien', 'GROSSBRITANNIEN'],
    ['Łotwa', 'lotwa'],
    ['ألمانيا', 'المانيا'],
    ['ドイツ', 'どいつ'],
    ['ﾄﾞｲﾂ', 'ドイツ'],
  ] as const;
  for (const [name, typed] of pairs) assert.equal(foldForSearch(name), foldForSearch(typed));
  assert.notEqual(foldForSearch('माली'), foldForSearch('मिल'));
});

test('a date is read in each common spelling', () => {
  const spellings = [
    ...['1974-08-25', ' 1974/8/25 ', '25.08.1974', '25. 8. 1974', '8/25/1974', '25 08 1974'],
    ...['19740825', '25081974', '08251974', '1974年8月25日', '1974년 8월 25일', '1974. 8. 25.'],
    ...[
      '１９７４ー０８ー２５',
      '٢٥\u200f/٨\u200f/١٩٧٤',
      '۱۹۷۴/۰۸/۲۵',
      '२५-०८-१९७४',
      '25.08.1974 г.',
    ],
    ...['25 August 1974', 'Aug 25th, 1974', '25 aout 1974', '25 AUG/AOÛT 1974', '25AUG1974'],
  ];
  for (const text of spellings) assert.deepEqual(readTypedDate(text), { date: '1974-08-25' }, text);
  assert.deepEqual(readTypedDate('05/05/2015'), { date: '2015-05-05' });
  assert.deepEqual(readTypedDate('29.2.2000'), { date: '2000-02-29' });
});

test('a date is read back as each language writes it', () => {
  const languages =
    'en fr de nl es it pt pl ro cs sv da nb fi tr ru uk ar he hi zh-Hans zh-Hant ja ko';
  for (const language of languages.split(' ')) {
    const format = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
    for (let month = 1; month <= 12; month++) {
      const date = `2015-${String(month).padStart(2, '0')}-03`;
      const text = format.format(new Date(date));
      assert.deepEqual(readTypedDate(text, language), { date }, `${language} ${text}`);
    }
  }
});

test('an order or a century is never guessed', () => {
  for (const text of ['12/08/1974', '1.2.2015', '12081974', '25/08/74', '3 jui 2015']) {
    assert.deepEqual(readTypedDate(text), { error: 'date_ambiguous' }, text);
  }
});

test('what is no date is refused', () => {
  const texts = [
    ...['', 'tomorrow', '1974', '1974-08', '2023-02-29', '31/04/2015', '13/13/2015', '1974-00-10'],
    ...['1974-25-08', '0974-08-25', '1974-08-25-1', '1974-O8-25', '25 xyz 1974', '1'.repeat(1e6)],
  ];
  for (const text of texts) {
    assert.deepEqual(readTypedDate(text), { error: 'date_invalid' }, text.slice(0, 20));
  }
});

test('a day-first date gives that date or a refusal, never another date', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.constantFrom('', '/', '.', ' '), (instant, separator) => {
      const date = instant.toISOString().slice(0, 10);
      const [year, month, day] = date.split('-');
      assert.deepEqual(readTypedDate([year, month, day].join(separator)), { date });
      assert.deepEqual(
        readTypedDate([day, month, year].join(separator)),
        Number(day) > 12 || day === month ? { date } : { error: 'date_ambiguous' },
      );
    }),
    SEEDED,
  );
});

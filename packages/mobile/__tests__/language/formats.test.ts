import './hermes-intl';

import { SPECIAL_CODES } from '@identity-check/common/countries';
import { readTypedDate } from '@identity-check/common/typing';

import { formatsFor } from '../../src/provider/language/formats';
import { startLanguages } from '../../src/provider/language/i18n';
import { LANGUAGE_TAGS, type Language } from '../../src/provider/language/languages';

async function formats(language: Language) {
  await startLanguages(language);
  return formatsFor(language);
}

test.each(LANGUAGE_TAGS)('%s has unambiguous dates and names every country', async (language) => {
  const format = await formats(language);
  expect(readTypedDate(format.documentDate('1974-08-12'), language)).toEqual({
    date: '1974-08-12',
  });
  expect(format.countries()).toHaveLength(250);
  expect(format.countries().filter(({ alpha2, name }) => name === alpha2)).toEqual([]);
  for (const code of [...SPECIAL_CODES, 'D', 'RKS', 'EUE', 'UNO']) {
    expect(format.nationality(code)).not.toMatch(new RegExp(`^${code}$|nationalities`));
  }
});

test('a document date keeps its precision', async () => {
  const { documentDate } = await formats('fr');
  expect(['1974-08-12', '1965-03', '1965'].map(documentDate)).toEqual([
    '12 août 1974',
    'mars 1965',
    '1965',
  ]);
  expect((await formats('ja')).documentDate('1974-08-12')).toBe('1974年8月12日');
});

test("an instant follows the phone's time zone, and a document date does not", async () => {
  const format = await formats('de');
  const { DateTimeFormat } = Intl;
  const phoneIn = (timeZone: string) =>
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((tag, options) => new DateTimeFormat(tag, { timeZone, ...options }));
  const instant = '2027-03-01T10:30:00Z';

  phoneIn('Pacific/Kiritimati');
  expect(format.dateTime(instant)).toMatch(/^2\. März 2027.* 0?0:30$/);
  expect(format.documentDate('2027-03-01')).toBe('1. März 2027');
  const spy = phoneIn('Pacific/Pago_Pago');
  expect([format.day(instant), format.time(instant)]).toEqual(['28. Februar 2027', '23:30']);
  expect(format.documentDate('2027-03-01')).toBe('1. März 2027');
  spy.mockRestore();
});

test('what cannot be read or named comes back as given', async () => {
  const format = await formats('en');
  for (const text of ['', 'soon', 'constructor', '2023-13-01']) {
    for (const word of [format.day, format.documentDate, format.country, format.nationality]) {
      expect(word(text)).toBe(text);
    }
  }
  expect(format.documentDate('2023-02-30')).toBe('2023-02-30');
  expect(format.nationality('XCC')).toBe('XCC');
});

test('lists follow the language, with each item isolated in Hebrew', async () => {
  expect((await formats('es')).list(['Ana', 'Luz', 'Inés'])).toMatch(/^Ana, Luz [ye] Inés$/);
  expect((await formats('zh-Hant')).list(['甲', '乙', '丙'])).toBe('甲、乙和丙');
  expect((await formats('he')).list(['Tom', 'Léa'])).toMatch(
    /^\u200f\u2068Tom\u2069 ו-?\u200f\u2068Léa\u2069$/,
  );
});

test('countries are sorted for the language', async () => {
  const order = async (language: Language) =>
    (await formats(language))
      .countries()
      .map(({ alpha3 }) => alpha3)
      .filter((code) => ['AUT', 'POL'].includes(code));
  expect(await order('de')).toEqual(['AUT', 'POL']); // Österreich, Polen
  expect(await order('sv')).toEqual(['POL', 'AUT']); // Polen, Österrike
});

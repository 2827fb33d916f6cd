import { chooseLanguage, LANGUAGES } from '../../src/provider/language/languages';

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh_MO', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['pt-BR', 'pt'],
  ['no', 'nb'],
  ['nn-NO', 'nb'],
  ['iw-IL', 'he'],
  ['FR-ca', 'fr'],
  ['ar-EG-u-nu-latn', 'ar'],
  ['fil-PH', 'en'],
  ['', 'en'],
])('a phone in %s gets %s', (tag, language) => {
  expect(chooseLanguage([tag])).toBe(language);
});

test("the phone's order decides, past languages that the app lacks", () => {
  expect(chooseLanguage(['ca-ES', 'es-MX', 'fr', 'en'])).toBe('es');
  expect(chooseLanguage([])).toBe('en');
});

test('there are 24 languages, two of them right to left', () => {
  expect(new Set(LANGUAGES.map(({ tag }) => tag)).size).toBe(24);
  expect(LANGUAGES.filter(({ rtl }) => rtl).map(({ tag }) => tag)).toEqual(['he', 'ar']);
});

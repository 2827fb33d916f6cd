import { fullIntl } from './hermes-intl';

import { act, renderHook } from '@testing-library/react-native';

import { useDirectionProps } from '../../src/hooks/language/useDirectionProps';
import { useFormat } from '../../src/hooks/language/useFormat';
import { useLanguage } from '../../src/hooks/language/useLanguage';
import { host } from '../../src/provider/language/host';
import {
  currentLanguage,
  i18n,
  startLanguages,
  switchLanguage,
} from '../../src/provider/language/i18n';
import { LANGUAGE_TAGS } from '../../src/provider/language/languages';
import * as loader from '../../src/provider/language/load-language';

const t = i18n.t as (key: string, values?: object) => string;
const addTexts = (language: string, texts: object) =>
  i18n.addResourceBundle(language, 'translation', { test: texts }, true, true);

test("the app starts in the phone's language, and loads only that and English", async () => {
  jest.spyOn(host, 'preferredLanguages').mockReturnValue(['br-FR', 'fr-FR', 'de']);
  const load = jest.spyOn(loader, 'loadLanguage');
  await startLanguages(null);

  expect(t('nationalities.XXA')).toBe('Apatride');
  expect(load.mock.calls).toEqual([['en'], ['fr']]);
  expect(Intl.PluralRules.supportedLocalesOf(['en', 'fr', 'de'])).toEqual(['en', 'fr']);
});

test('a saved language comes before the phone’s', async () => {
  await startLanguages('sv');
  expect(currentLanguage()).toBe('sv');
});

test('a language that cannot be fetched changes nothing, and at start gives English', async () => {
  await startLanguages('fr');
  const load = jest.spyOn(loader, 'loadLanguage');
  load.mockRejectedValueOnce(new Error('offline')).mockRejectedValueOnce(new Error('offline'));

  await expect(switchLanguage('ko')).rejects.toThrow('offline');
  expect(currentLanguage()).toBe('fr');
  await startLanguages('ko');
  expect(currentLanguage()).toBe('en');
  await switchLanguage('ko');
  expect(currentLanguage()).toBe('ko');
});

test('the last language asked for wins, even when an earlier one loads later', async () => {
  await startLanguages('fr');
  await Promise.all([switchLanguage('tr'), switchLanguage('fr')]);
  expect(currentLanguage()).toBe('fr');
});

test.each(LANGUAGE_TAGS)('%s picks the plural forms that a full Intl does', async (language) => {
  await startLanguages(language);
  const rules = new fullIntl.PluralRules(language);
  const forms = rules.resolvedOptions().pluralCategories;
  addTexts(language, Object.fromEntries(forms.map((form) => [`nights_${form}`, form])));

  expect(Intl.PluralRules).not.toBe(fullIntl.PluralRules);
  for (const count of [0, 1, 2, 3, 5, 11, 12, 20, 21, 22, 100, 101, 102, 111, 1_000_000]) {
    expect([count, t('test.nights', { count })]).toEqual([count, rules.select(count)]);
  }
});

test('a text that a language lacks is shown in English', async () => {
  await startLanguages('zh-Hant');
  addTexts('en', { only: 'English' });
  expect(t('test.only')).toBe('English');
});

test("users' text stays text", async () => {
  await startLanguages('en');
  addTexts('en', { sent: '{{name}} to {{place}}' });
  for (const name of ['<b>L’Écu & Co</b>', '{{place}}', '{{- place}}', '$t(test.sent)', "$& $'"]) {
    expect(t('test.sent', { name, place: 'Lyon' })).toBe(`${name} to Lyon`);
  }
});

test('values are isolated in Arabic and Hebrew only, and numbers follow the language', async () => {
  const texts: Record<string, string> = {};
  for (const language of ['ar', 'he', 'de'] as const) {
    await startLanguages(language);
    addTexts(language, { value: '<{{value}}>' });
    texts[language] = t('test.value', { value: '3 rue Haute' });
  }
  expect(texts).toEqual({
    ar: '<\u200f\u20683 rue Haute\u2069>',
    he: '<\u200f\u20683 rue Haute\u2069>',
    de: '<3 rue Haute>',
  });
  expect(t('test.value', { value: 1234.5 })).toBe('<1.234,5>');
});

test('a mounted screen takes the new direction, font and formats at once', async () => {
  await startLanguages('en');
  const { result } = renderHook(() => ({
    font: useLanguage().font('bold'),
    app: useDirectionProps().style.direction,
    mrz: useDirectionProps('ltr').style.direction,
    country: useFormat().country('FR'),
  }));
  expect(result.current).toMatchObject({ app: 'ltr', font: { fontFamily: 'NotoSans-Bold' } });

  await act(() => switchLanguage('ar'));
  expect(result.current).toEqual({
    font: { fontFamily: 'NotoSansArabic-Bold' },
    app: 'rtl',
    mrz: 'ltr',
    country: 'فرنسا',
  });

  await act(() => switchLanguage('ja'));
  expect(result.current).toMatchObject({ app: 'ltr', font: { fontFamily: 'Hiragino Sans' } });
});

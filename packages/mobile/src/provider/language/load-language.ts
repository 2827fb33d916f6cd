/* eslint-disable @typescript-eslint/no-require-imports --
   Metro bundles only literal paths, and evaluates a module when it is first required. */
import type { PluralRules } from '@formatjs/intl-pluralrules';

import type { Language } from './languages';
import type { LoadLanguage } from './types';

type CldrTerritories = {
  main: Record<string, { localeDisplayNames: { territories: Record<string, string> } }>;
};

/** The last two modules of each language register themselves with the Intl polyfills. */
type Modules = [catalogue: object, names: CldrTerritories, plurals: unknown, lists: unknown];

const MODULES: Record<Language, () => Modules> = {
  en: () => [
    require('../../locales/en.json'),
    require('cldr-localenames-full/main/en/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/en.js'),
    require('@formatjs/intl-listformat/locale-data/en.js'),
  ],
  fr: () => [
    require('../../locales/fr.json'),
    require('cldr-localenames-full/main/fr/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/fr.js'),
    require('@formatjs/intl-listformat/locale-data/fr.js'),
  ],
  cs: () => [
    require('../../locales/cs.json'),
    require('cldr-localenames-full/main/cs/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/cs.js'),
    require('@formatjs/intl-listformat/locale-data/cs.js'),
  ],
  da: () => [
    require('../../locales/da.json'),
    require('cldr-localenames-full/main/da/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/da.js'),
    require('@formatjs/intl-listformat/locale-data/da.js'),
  ],
  de: () => [
    require('../../locales/de.json'),
    require('cldr-localenames-full/main/de/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/de.js'),
    require('@formatjs/intl-listformat/locale-data/de.js'),
  ],
  es: () => [
    require('../../locales/es.json'),
    require('cldr-localenames-full/main/es/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/es.js'),
    require('@formatjs/intl-listformat/locale-data/es.js'),
  ],
  it: () => [
    require('../../locales/it.json'),
    require('cldr-localenames-full/main/it/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/it.js'),
    require('@formatjs/intl-listformat/locale-data/it.js'),
  ],
  nl: () => [
    require('../../locales/nl.json'),
    require('cldr-localenames-full/main/nl/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/nl.js'),
    require('@formatjs/intl-listformat/locale-data/nl.js'),
  ],
  nb: () => [
    require('../../locales/nb.json'),
    require('cldr-localenames-full/main/nb/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/nb.js'),
    require('@formatjs/intl-listformat/locale-data/nb.js'),
  ],
  pl: () => [
    require('../../locales/pl.json'),
    require('cldr-localenames-full/main/pl/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/pl.js'),
    require('@formatjs/intl-listformat/locale-data/pl.js'),
  ],
  pt: () => [
    require('../../locales/pt.json'),
    require('cldr-localenames-full/main/pt/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/pt.js'),
    require('@formatjs/intl-listformat/locale-data/pt.js'),
  ],
  ro: () => [
    require('../../locales/ro.json'),
    require('cldr-localenames-full/main/ro/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/ro.js'),
    require('@formatjs/intl-listformat/locale-data/ro.js'),
  ],
  fi: () => [
    require('../../locales/fi.json'),
    require('cldr-localenames-full/main/fi/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/fi.js'),
    require('@formatjs/intl-listformat/locale-data/fi.js'),
  ],
  sv: () => [
    require('../../locales/sv.json'),
    require('cldr-localenames-full/main/sv/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/sv.js'),
    require('@formatjs/intl-listformat/locale-data/sv.js'),
  ],
  tr: () => [
    require('../../locales/tr.json'),
    require('cldr-localenames-full/main/tr/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/tr.js'),
    require('@formatjs/intl-listformat/locale-data/tr.js'),
  ],
  ru: () => [
    require('../../locales/ru.json'),
    require('cldr-localenames-full/main/ru/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/ru.js'),
    require('@formatjs/intl-listformat/locale-data/ru.js'),
  ],
  uk: () => [
    require('../../locales/uk.json'),
    require('cldr-localenames-full/main/uk/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/uk.js'),
    require('@formatjs/intl-listformat/locale-data/uk.js'),
  ],
  he: () => [
    require('../../locales/he.json'),
    require('cldr-localenames-full/main/he/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/he.js'),
    require('@formatjs/intl-listformat/locale-data/he.js'),
  ],
  ar: () => [
    require('../../locales/ar.json'),
    require('cldr-localenames-full/main/ar/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/ar.js'),
    require('@formatjs/intl-listformat/locale-data/ar.js'),
  ],
  hi: () => [
    require('../../locales/hi.json'),
    require('cldr-localenames-full/main/hi/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/hi.js'),
    require('@formatjs/intl-listformat/locale-data/hi.js'),
  ],
  'zh-Hans': () => [
    require('../../locales/zh-Hans.json'),
    require('cldr-localenames-full/main/zh-Hans/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/zh.js'),
    require('@formatjs/intl-listformat/locale-data/zh-Hans.js'),
  ],
  'zh-Hant': () => [
    require('../../locales/zh-Hant.json'),
    require('cldr-localenames-full/main/zh-Hant/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/zh.js'),
    require('@formatjs/intl-listformat/locale-data/zh-Hant.js'),
  ],
  ja: () => [
    require('../../locales/ja.json'),
    require('cldr-localenames-full/main/ja/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/ja.js'),
    require('@formatjs/intl-listformat/locale-data/ja.js'),
  ],
  ko: () => [
    require('../../locales/ko.json'),
    require('cldr-localenames-full/main/ko/territories.json'),
    require('@formatjs/intl-pluralrules/locale-data/ko.js'),
    require('@formatjs/intl-listformat/locale-data/ko.js'),
  ],
};

export const loadLanguage: LoadLanguage = async (language) => {
  const [catalogue, names] = MODULES[language]();
  if (language === 'zh-Hant') shareChinesePlurals();
  const territories = names.main[language]?.localeDisplayNames.territories;
  return { catalogue, regionName: (alpha2) => territories?.[alpha2] };
};

/** The polyfill reads CLDR's "zh" as Simplified, and would give Traditional the English rules. */
function shareChinesePlurals(): void {
  const polyfill = Intl.PluralRules as unknown as typeof PluralRules;
  const data = polyfill.localeData?.zh;
  if (data) polyfill.__addLocaleData({ locale: 'zh-Hant', data });
}

import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolate } from './bidi';
import { host } from './host';
import { chooseLanguage, FALLBACK_LANGUAGE, isLanguage, type Language } from './languages';
import { loadLanguage } from './load-language';
import type { LanguageData } from './types';

/** Words every `{{value}}`: a number in the language's digits and grouping, the rest as given. */
const valueFormatter: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value: unknown, _format, language = FALLBACK_LANGUAGE) =>
    isolate(
      typeof value === 'number'
        ? new Intl.NumberFormat(language).format(value)
        : String(value ?? ''),
      language,
    ),
};

/** The app's translator, with keys typed from en.json. It has texts once `startLanguages` ends. */
export const i18n = createInstance();

void i18n
  .use(valueFormatter)
  .use(initReactI18next)
  .init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    load: 'currentOnly',
    resources: {},
    initAsync: false,
    // Texts are drawn as text, never as HTML, and a value is never read as a template.
    interpolation: { escapeValue: false, skipOnVariables: true, alwaysFormat: true },
  });

const loaded = new Map<Language, LanguageData>();
let lastAsked: Language = FALLBACK_LANGUAGE;

/**
 * Starts in the saved language, or else in the phone's. Only that one and English are loaded.
 * If a browser can't fetch the language, the app starts in English.
 */
export async function startLanguages(saved: Language | null): Promise<void> {
  await load(FALLBACK_LANGUAGE);
  await switchLanguage(saved ?? chooseLanguage(host.preferredLanguages())).catch(() =>
    switchLanguage(FALLBACK_LANGUAGE),
  );
}

/**
 * Redraws the app in a language. Of several calls under way, the last one wins.
 * Rejects, and changes nothing, when a browser can't fetch the language.
 */
export async function switchLanguage(language: Language): Promise<void> {
  lastAsked = language;
  await load(language);
  if (lastAsked !== language) return;
  host.announce(language);
  await i18n.changeLanguage(language);
}

/** The language on screen, for code outside React. */
export function currentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : FALLBACK_LANGUAGE;
}

/** The CLDR name of a region in a language that has been loaded, if it has one. */
export function regionName(alpha2: string, language: Language): string | undefined {
  return /^[A-Z]{2}$/.test(alpha2) ? loaded.get(language)?.regionName(alpha2) : undefined;
}

async function load(language: Language): Promise<void> {
  if (loaded.has(language)) return;
  const data = await loadLanguage(language);
  i18n.addResourceBundle(language, 'translation', data.catalogue);
  loaded.set(language, data);
}

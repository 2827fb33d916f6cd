import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as z from 'zod';

import en from '../../locales/shared/en.json';
import fr from '../../locales/shared/fr.json';
import { createPreference } from '../storage/preference';

export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One part's text in both languages. Parts have different top-level keys. */
export type Catalogue = Record<Language, object>;

const browserLanguage = navigator.languages
  .map((tag) => LANGUAGES.find((known) => tag.startsWith(known)))
  .find(Boolean);

export const language = createPreference('language', z.enum(LANGUAGES), browserLanguage ?? 'en');

/** Loads the shared catalogue and `catalogues`, and follows `language` from then on. */
export function startLanguage(catalogues: Catalogue[]): void {
  const merged = (tag: Language) => ({
    translation: Object.fromEntries(
      [{ en, fr }, ...catalogues].flatMap((part) => Object.entries(part[tag])),
    ),
  });
  void i18next.use(initReactI18next).init({
    initAsync: false,
    fallbackLng: 'en',
    resources: { en: merged('en'), fr: merged('fr') },
    interpolation: { escapeValue: false },
  });
  const apply = () => {
    document.documentElement.lang = language.get();
    void i18next.changeLanguage(language.get());
  };
  apply();
  language.subscribe(apply);
}

import { isRtlLanguage } from './languages';
import type { LanguageHost } from './types';

export const host: LanguageHost = {
  preferredLanguages: () => navigator.languages,
  announce: (language) => {
    // The browser picks regional glyphs, hyphenation and the screen reader's voice from `lang`.
    document.documentElement.lang = language;
    document.documentElement.dir = isRtlLanguage(language) ? 'rtl' : 'ltr';
  },
};

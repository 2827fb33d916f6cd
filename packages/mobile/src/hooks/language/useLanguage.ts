import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { fontFor } from '../../provider/language/fonts';
import { currentLanguage } from '../../provider/language/i18n';
import { isRtlLanguage, type Language } from '../../provider/language/languages';
import type { Direction, FontWeight } from '../../provider/language/types';

export interface CurrentLanguage {
  language: Language;
  isRtl: boolean;
  direction: Direction;
  /** The family and weight for a text. Set no `fontWeight` beside it. */
  font: (weight: FontWeight) => TextStyle;
}

/** The language on screen. The component is drawn again when it changes. */
export function useLanguage(): CurrentLanguage {
  useTranslation();
  const language = currentLanguage();
  return useMemo(() => {
    const isRtl = isRtlLanguage(language);
    return {
      language,
      isRtl,
      direction: isRtl ? 'rtl' : 'ltr',
      font: (weight) => fontFor(language, weight),
    };
  }, [language]);
}

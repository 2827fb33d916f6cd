import { Platform } from 'react-native';

import type { Language } from './languages';
import type { FontFor } from './types';

// Each file is named after its PostScript name, so one name finds it on iOS and on Android.
const NOTO_FAMILIES: Partial<Record<Language, string>> = {
  ar: 'NotoSansArabic',
  he: 'NotoSansHebrew',
  hi: 'NotoSansDevanagari',
};

// Android has one family for all four, and picks regional glyphs from the locale (host.ts).
const IOS_CJK_FAMILIES: Partial<Record<Language, string>> = {
  'zh-Hans': 'PingFang SC',
  'zh-Hant': 'PingFang TC',
  ja: 'Hiragino Sans',
  ko: 'Apple SD Gothic Neo',
};

export const fontFor: FontFor = (language, weight) => {
  const bold = weight === 'bold';
  const iosFamily = IOS_CJK_FAMILIES[language];
  if (iosFamily) {
    return {
      fontFamily: Platform.OS === 'ios' ? iosFamily : 'sans-serif',
      fontWeight: bold ? '700' : '400',
    };
  }
  // No fontWeight: with one, Android looks for a "_bold" file beside this one.
  return { fontFamily: `${NOTO_FAMILIES[language] ?? 'NotoSans'}-${bold ? 'Bold' : 'Regular'}` };
};

// Each face has a unicode-range, so a browser fetches only the scripts that a page shows.
// Noto Sans itself covers Latin, Cyrillic and Devanagari.
import '@fontsource/noto-sans/400.css';
import '@fontsource/noto-sans/700.css';
import '@fontsource/noto-sans-arabic/400.css';
import '@fontsource/noto-sans-arabic/700.css';
import '@fontsource/noto-sans-hebrew/400.css';
import '@fontsource/noto-sans-hebrew/700.css';

import type { Language } from './languages';
import type { FontFor } from './types';

const NOTO = '"Noto Sans", "Noto Sans Arabic", "Noto Sans Hebrew", sans-serif';

// Apple's, Windows' and then Linux's and Android's. They come first for their own punctuation.
const SYSTEM_CJK: Partial<Record<Language, string>> = {
  'zh-Hans': '"PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC"',
  'zh-Hant': '"PingFang TC", "Microsoft JhengHei", "Noto Sans CJK TC"',
  ja: '"Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP"',
  ko: '"Apple SD Gothic Neo", "Malgun Gothic", "Noto Sans CJK KR"',
};

export const fontFor: FontFor = (language, weight) => ({
  fontFamily: SYSTEM_CJK[language] ? `${SYSTEM_CJK[language]}, ${NOTO}` : NOTO,
  fontWeight: weight === 'bold' ? '700' : '400',
});

import { isRtlLanguage } from './languages';

// Browsers and Android take a paragraph's direction from its first letter, isolated or not.
const RTL_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

/**
 * In Arabic and Hebrew, wraps a name, address or code so that it keeps its own order and leaves
 * the sentence around it alone. In other languages the text comes back unchanged.
 */
export function isolate(text: string, language: string): string {
  return isRtlLanguage(language) ? RTL_MARK + FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}

// Arabic-Indic, Persian, Devanagari and full-width.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const ZEROS = [0xff10, 0x0966, 0x06f0, 0x0660];

// Controls, lone surrogates, direction marks and invisible break hints. ZWJ and ZWNJ are not
// here: Persian and Indic names are spelt with them.
const INVISIBLE = /[\p{Cc}\p{Cs}\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const SPACES = /(?:(?!\ufeff)[\s\u0085])+/g;

// Latin and Cyrillic accents, Hebrew points and Arabic vowels. Devanagari's vowel signs stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd\u05bf-\u05c7]|[\u064b-\u065f]|\u0640/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ة: 'ه',
  ى: 'ي',
};

/** Rewrites Arabic-Indic, Persian, Devanagari and full-width digits as 0-9, and nothing else. */
export function asciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => zero <= code) ?? 0));
  });
}

/**
 * Typed or pasted text as it is stored and sent: one line in NFC with single spaces, and with
 * nothing invisible that could reorder the text around it. Every script is kept as typed.
 */
export function cleanText(text: string): string {
  return text
    .replace(SPACES, ' ')
    .replace(INVISIBLE, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Text for comparing only: case, accents, width, punctuation and kind of kana are levelled. */
export function foldForSearch(text: string): string {
  return asciiDigits(cleanText(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßæœøłđıةى]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim();
}

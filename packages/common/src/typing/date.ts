import { foldForSearch } from './text';

export type TypedDate = { date: string } | { error: 'date_invalid' | 'date_ambiguous' };

type Reading = [year: string, month: string, day: string];

const MAX_LENGTH = 60;
// Shorter words are connectives such as "de", but for Hindi's May.
const WORDS = /[\p{L}\p{M}]{3,}|मई/gu;
// The year, month and day signs of Chinese, Japanese and Korean, and the Russian and Ukrainian
// abbreviations of "year".
const UNITS = /[年月日号號]|년|월|일|[гр]$/g;

/**
 * Reads a date from 1900 to 2099 as people type it: with any separator or none, in any digits,
 * or with the month's name in English, French or `language`. It never guesses: a day and month
 * that could be swapped, or a two-digit year, is `date_ambiguous`. Never throws on any `text`.
 */
export function readTypedDate(text: string, language = 'en'): TypedDate {
  if (text.length > MAX_LENGTH) return { error: 'date_invalid' };
  const readings = readingsOf(fold(text).replace(UNITS, ' ').trim(), language);
  const [date, another] = new Set(readings.flatMap(existingDates));
  if (date === undefined) return { error: 'date_invalid' };
  return another === undefined ? { date } : { error: 'date_ambiguous' };
}

function fold(text: string): string {
  // A Japanese keyboard types the long-vowel mark where others type a hyphen.
  return foldForSearch(text.replace(/[ーｰ−]/g, '-')).normalize('NFC');
}

function readingsOf(text: string, language: string): Reading[] {
  if (/^\d{8}$/.test(text)) {
    const [a, b, c, d] = [text.slice(0, 2), text.slice(2, 4), text.slice(4, 6), text.slice(6)];
    return [
      [a + b, c, d],
      [c + d, b, a],
      [c + d, a, b],
    ];
  }
  const [a, b, c, extra] = text.match(/\d+/g) ?? [];
  if (a === undefined || b === undefined || extra !== undefined) return [];
  if (c === undefined) {
    return monthsNamed(text, language).flatMap((month): Reading[] => [
      [a, month, b],
      [b, month, a],
    ]);
  }
  if (/[^\d ]/.test(text)) return [];
  return [
    [a, b, c],
    [c, b, a],
    [c, a, b],
  ];
}

/** The months whose name, alone or as it is declined in a date, starts with a word of the text. */
function monthsNamed(text: string, language: string): string[] {
  const words = text.match(WORDS) ?? [];
  const formats = [...new Set(['en', 'fr', language])].flatMap((locale) =>
    [{}, { day: 'numeric' } as const].map(
      (day) =>
        new Intl.DateTimeFormat(locale, {
          ...day,
          month: 'long',
          calendar: 'gregory',
          timeZone: 'UTC',
        }),
    ),
  );
  return Array.from({ length: 12 }, (_, index) => index)
    .filter((index) =>
      formats
        .flatMap((format) => fold(format.format(Date.UTC(2000, index, 15))).match(WORDS) ?? [])
        .some((name) => words.some((word) => name.startsWith(word))),
    )
    .map((index) => String(index + 1));
}

/** The real dates that a reading can mean: none, one, or one a century for a two-digit year. */
function existingDates([year, month, day]: Reading): string[] {
  if (month.length > 2 || day.length > 2) return [];
  const years = year.length === 2 ? [`19${year}`, `20${year}`] : [year];
  return years
    .filter((fullYear) => /^(19|20)\d\d$/.test(fullYear))
    .map((fullYear) => `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter((date) => {
      const rolledOver = new Date(Date.UTC(+date.slice(0, 4), +month - 1, +day));
      return rolledOver.toISOString().startsWith(date);
    });
}

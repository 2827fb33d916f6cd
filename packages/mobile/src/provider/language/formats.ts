import { alpha2Of, alpha3Of, COUNTRY_CODES, isSpecialCode } from '@identity-check/common/countries';

import { isolate } from './bidi';
import { i18n, regionName } from './i18n';
import type { Language } from './languages';

/** An ISO 8601 timestamp, milliseconds since 1970, or a date. */
export type Instant = string | number | Date;

export interface Country {
  alpha2: string;
  alpha3: string;
  name: string;
}

/** Dates are Gregorian with the month named. What can't be read or named comes back as given. */
export interface Formats {
  /** The day of an instant, in the phone's time zone. */
  day: (instant: Instant) => string;
  /** The hour and minute of an instant, in the phone's time zone. */
  time: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  /** `1974-08-12`, `1965-03` or `1965`, to that precision and the same in every time zone. */
  documentDate: (date: string) => string;
  /** "A, B and C". */
  list: (items: readonly string[]) => string;
  country: (iso2: string) => string;
  /** The state, or ICAO's special status, that a document's three-letter code stands for. */
  nationality: (icao3: string) => string;
  /** Every country, in the language's alphabetical order. */
  countries: () => readonly Country[];
}

const YEAR = { year: 'numeric' } as const;
const MONTH = { ...YEAR, month: 'long' } as const;
const DAY = { ...MONTH, day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

const formatsByLanguage = new Map<Language, Formats>();

/** The formats of a language that has been loaded, as the one on screen always has. */
export function formatsFor(language: Language): Formats {
  const formats = formatsByLanguage.get(language) ?? createFormats(language);
  formatsByLanguage.set(language, formats);
  return formats;
}

function createFormats(language: Language): Formats {
  // Built for each call: a kept formatter would stay in the time zone that the traveller left.
  const formatDate = (instant: Instant, options: Intl.DateTimeFormatOptions): string => {
    const date = new Date(instant);
    if (Number.isNaN(date.getTime())) return String(instant);
    return new Intl.DateTimeFormat(language, { ...options, calendar: 'gregory' }).format(date);
  };
  const country = (iso2: string): string => regionName(iso2, language) ?? iso2;
  let countries: readonly Country[] | undefined;

  return {
    day: (instant) => formatDate(instant, DAY),
    time: (instant) => formatDate(instant, TIME),
    dateTime: (instant) => formatDate(instant, { ...DAY, ...TIME }),
    documentDate: (date) => {
      const [, year, month, day] = /^(\d{4})(?:-(\d\d)(?:-(\d\d))?)?$/.exec(date) ?? [];
      const noon = new Date(`${year}-${month ?? '01'}-${day ?? '01'}T12:00:00Z`);
      if (Number.isNaN(noon.getTime()) || !noon.toISOString().startsWith(date)) return date;
      return formatDate(noon, { ...(day ? DAY : month ? MONTH : YEAR), timeZone: 'UTC' });
    },
    list: (items) =>
      new Intl.ListFormat(language).format(items.map((item) => isolate(item, language))),
    country,
    nationality: (icao3) =>
      isSpecialCode(icao3)
        ? i18n.t(`nationalities.${icao3}`, { lng: language })
        : country(alpha2Of(icao3) ?? icao3),
    countries: () => {
      const collator = new Intl.Collator(language);
      countries ??= COUNTRY_CODES.map((alpha2) => ({
        alpha2,
        alpha3: alpha3Of(alpha2) ?? alpha2,
        name: country(alpha2),
      })).sort((a, b) => collator.compare(a.name, b.name));
      return countries;
    },
  };
}

import { alpha2Of, isSpecialCode } from '@identity-check/common/countries';
import i18next from 'i18next';

import type { Language } from './language';

type Instant = string | number;

/** Instants show in this device's zone. A calendar date is the same in every zone. */
export interface Formats {
  time(instant: Instant): string;
  shortDay(instant: Instant): string;
  day(instant: Instant): string;
  dateTime(instant: Instant): string;
  /** `1974-08-12`, `1965-03` or `1965`, in words, with no more precision than it has. */
  calendarDate(date: string): string;
  country(iso2: string): string;
  nationality(icao3: string): string;
  list(items: string[]): string;
}

function createFormats(language: Language): Formats {
  const locale = language === 'fr' ? 'fr-FR' : 'en-GB';
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, options);
    return (instant: Instant) => format.format(new Date(instant));
  };
  const regions = new Intl.DisplayNames(locale, { type: 'region' });
  const country = (iso2: string) => regions.of(iso2) ?? iso2;
  return {
    time: dates({ timeStyle: 'short' }),
    shortDay: dates({ day: 'numeric', month: 'short' }),
    day: dates({ dateStyle: 'long' }),
    dateTime: dates({ dateStyle: 'long', timeStyle: 'short' }),
    calendarDate(date) {
      const [, month, day] = date.split('-');
      return dates({
        timeZone: 'UTC',
        year: 'numeric',
        month: month ? 'long' : undefined,
        day: day ? 'numeric' : undefined,
      })(date);
    },
    country,
    nationality(icao3) {
      if (isSpecialCode(icao3)) return i18next.t(`nationalities.${icao3}`, { lng: language });
      const iso2 = alpha2Of(icao3);
      return iso2 ? country(iso2) : icao3;
    },
    list: (items) => new Intl.ListFormat(locale).format(items),
  };
}

const made: Partial<Record<Language, Formats>> = {};

export const formatsFor = (language: Language): Formats =>
  (made[language] ??= createFormats(language));

/** A calendar date as French forms and hotel software take it: `12/08/1974`, `03/1965`, `1965`. */
export const numericDate = (date: string): string => date.split('-').reverse().join('/');

import dayjs from 'dayjs';

import { MrzError } from './error';

/** Cards for the elderly are issued for up to 40 years. */
const LONGEST_VALIDITY_YEARS = 50;

/** ICAO writes an unknown part of a birth date with fillers; some states use `XX` or `00`. */
const BIRTH_DATE = /^(?:(\d\d)|<<|XX)(?:(\d\d)|<<|XX)(?:(\d\d)|<<|XX)$/;

/** Puts the latest century before `YY`, `YY-MM` or `YY-MM-DD` that does not pass `latest`. */
export function withCentury(shortDate: string, latest: string): string {
  const century = Number(latest.slice(0, 2));
  const candidate = `${century}${shortDate}`;
  return candidate <= latest ? candidate : `${century - 1}${shortDate}`;
}

function onCalendar(date: string, field: 'birthDate' | 'expiry'): string {
  const firstDay = `${date}-01-01`.slice(0, 10);
  if (dayjs(`${firstDay}T12:00`).format('YYYY-MM-DD') !== firstDay) {
    throw new MrzError('invalid_date', field, 'this date does not exist');
  }
  return date;
}

/**
 * The ISO form of a printed expiry, at most 50 years after `today`.
 * @throws MrzError if it is not a whole date of the calendar.
 */
export function readExpiry(printed: string, today: string): string {
  if (!/^\d{6}$/.test(printed)) throw new MrzError('invalid_date', 'expiry', 'expected YYMMDD');
  const latest = `${Number(today.slice(0, 4)) + LONGEST_VALIDITY_YEARS}-12-31`;
  return onCalendar(withCentury(printed.replace(/(..)(..)/, '$1-$2-'), latest), 'expiry');
}

/**
 * As much of a printed birth date as is known (`1965-03-21`, `1965-03`, `1965` or null), on or
 * before `latest`.
 * @throws MrzError if it is not on the calendar.
 */
export function readBirthDate(printed: string, latest: string): string | null {
  const parts = BIRTH_DATE.exec(printed.replace(/(00)+$/, (zeros) => '<'.repeat(zeros.length)));
  if (!parts) throw new MrzError('invalid_date', 'birthDate', 'expected YYMMDD');
  const [, year, month, day] = parts;
  if (!year) return null;
  const known = [year, month, month && day].filter(Boolean).join('-');
  return onCalendar(withCentury(known, latest), 'birthDate');
}

import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant as every format here writes it: `2027-01-07T10:00:00.000Z`. */
export const toInstant = (ms: number): string => new Date(ms).toISOString();

/** The calendar day, `YYYY-MM-DD`, that it is at `ms` where this device is. */
export const localDay = (ms: number): string => dayjs(ms).format('YYYY-MM-DD');

/** A document is valid through the whole of its expiry day. Both are `YYYY-MM-DD`. */
export const isExpired = (expiry: string, today: string): boolean => expiry < today;

/**
 * Whether someone has certainly reached `years` on the day `today`. An unknown day or month counts
 * as the latest that it could be, and a 29 February birthday falls on 1 March in other years.
 */
export function hasReachedAge(birthDate: string | null, years: number, today: string): boolean {
  if (birthDate === null) return false;
  const [year, month = '12', day] = birthDate.split('-');
  const lastDay = day ?? String(dayjs(`${year}-${month}-01`).daysInMonth());
  return `${Number(year) + years}-${month}-${lastDay}` <= today;
}

import dayjs from 'dayjs';

import { localDay } from '@identity-check/common';

import type { IdentityDocument } from '../documents/types';

const DAYS_BEFORE_EXPIRY = [90, 30, 7];
const NOTIFY_AT_HOUR = 10;

export interface Reminder {
  id: string;
  document: IdentityDocument;
  /** Ten in the morning of its day, where the phone is. In the app it is due all that day. */
  at: number;
}

const remindersOf = (document: IdentityDocument): Reminder[] =>
  DAYS_BEFORE_EXPIRY.map((days) => ({
    id: `${document.id}.${days}`,
    document,
    at: dayjs(document.expiry).subtract(days, 'day').hour(NOTIFY_AT_HOUR).valueOf(),
  }));

const isDue = (reminder: Reminder, today: string) => localDay(reminder.at) <= today;

/** Each document's latest reminder on the day `today`, which replaces its earlier ones. */
export const dueReminders = (documents: IdentityDocument[], today: string): Reminder[] =>
  documents.flatMap((document) =>
    remindersOf(document)
      .filter((one) => isDue(one, today))
      .slice(-1),
  );

/** The reminders of the days after `today`. */
export const comingReminders = (documents: IdentityDocument[], today: string): Reminder[] =>
  documents.flatMap(remindersOf).filter((reminder) => !isDue(reminder, today));

import * as z from 'zod';

import type { ServerAlert } from '@identity-check/common';

import { documentTitle, expiryText } from '../documents/document-words';
import { i18n } from '../language/i18n';
import type { Note } from '../notifications/types';
import { defineSlot } from '../storage/cell';
import type { Reminder } from './reminders';

export interface Alert extends Note {
  cause: ServerAlert['cause'] | 'expiry';
  /** The business that scanned the pass, where the server knows one. */
  businessName: string | null;
  at: number;
  isRead: boolean;
}

/** The ids of the expiry reminders that were read. The server knows nothing of documents. */
export const readRemindersSlot = defineSlot('read-reminders', z.array(z.string()), []);

export const impersonationAlert = (alert: ServerAlert): Alert => ({
  id: alert.id,
  cause: alert.cause,
  title: i18n.t('alerts.impersonation'),
  body: i18n.t(alert.cause === 'many_sends' ? 'alerts.manySends' : 'alerts.unfamiliar'),
  businessName: alert.businessName,
  at: Date.parse(alert.createdAt),
  isRead: alert.readAt !== null,
});

export const expiryAlert = (
  { id, document, at }: Reminder,
  today: string,
  isRead = false,
): Alert => ({
  id,
  cause: 'expiry',
  title: i18n.t('alerts.expiry'),
  body: `${documentTitle(document)}\n${expiryText(document, today)}`,
  businessName: null,
  at,
  isRead,
});

import {
  isFinal,
  toInstant,
  type Field,
  type SealedShare,
  type ShareMeta,
  type ShareSummary,
  type StoredStatus,
} from '@identity-check/common';

import type { ShareRow } from '../database/tables';
import type { Bus } from '../events/bus';
import { guestAudience } from '../events/sockets';

export const SUMMARY_COLUMNS = [
  'id',
  'business_id',
  'request_id',
  'fields',
  'sent_at',
  'delete_at',
  'status',
  'business_name',
  'city',
] as const;
type SummaryRow = Pick<ShareRow, (typeof SUMMARY_COLUMNS)[number]>;

export const NEWS_COLUMNS = ['id', 'user_id', 'business_id', 'request_id', 'status'] as const;
export type ShareNews = Pick<ShareRow, (typeof NEWS_COLUMNS)[number]>;

/** The `where` of the shares that still have their ciphertext. */
export const UNPURGED = ['status', 'in', ['delivered', 'read']] as const;

/** What a purge does to a row. */
export const PURGED = { ciphertext: null, wrapped_key: null } as const;

/** A share is expired from `deleteAt` on, whether or not the sweep has run. */
export const statusOf = (row: SummaryRow, now: number): StoredStatus =>
  !isFinal(row.status) && row.delete_at <= now ? 'expired' : row.status;

const toMeta = (row: SummaryRow): ShareMeta => ({
  id: row.id,
  businessId: row.business_id,
  requestId: row.request_id,
  fieldsSent: row.fields.split(',') as Field[],
  sentAt: toInstant(row.sent_at),
  deleteAt: toInstant(row.delete_at),
});

export const toSummary = (row: SummaryRow, now: number): ShareSummary => ({
  ...toMeta(row),
  status: statusOf(row, now),
  businessName: row.business_name,
  city: row.city,
});

/** The only way out for a ciphertext. Null once the share is revoked or expired. */
export const toEnvelope = (row: ShareRow, now: number): SealedShare | null =>
  row.ciphertext === null || row.wrapped_key === null || row.delete_at <= now
    ? null
    : { ...toMeta(row), ciphertext: row.ciphertext, wrappedKey: row.wrapped_key };

/** Tells the sender's phones and the recipient's desks. */
export function announceShare(bus: Bus, share: ShareNews): Promise<void> {
  const { id, status, user_id, business_id, request_id } = share;
  const recipient = business_id === request_id ? guestAudience(request_id) : business_id;
  return bus.publish([user_id, recipient], { type: 'share', id, status });
}

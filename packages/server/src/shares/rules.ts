import {
  ApiError,
  CLOCK_TOLERANCE_MS,
  DAY_MS,
  MAX_QUEUE_WAIT_MS,
  NAME_FIELDS,
} from '@identity-check/common';

import type { BusinessRow, ShareRow } from '../database/tables';
import { directoryRefusal } from '../directory/businesses';

export type Upload = Omit<ShareRow, 'business_name' | 'city'>;

/** A reception request or an ask: what a share must answer. */
export interface Demand {
  businessId: string;
  /** Null for staff with no account. */
  business: Pick<BusinessRow, 'country_code' | 'standing'> | null;
  fields: readonly string[];
  retentionDays: number;
  createdAt: number;
  expiresAt: number;
  withdrawn: boolean;
}

export const isTooLate = (upload: Upload, now: number): boolean =>
  now > upload.sent_at + MAX_QUEUE_WAIT_MS + CLOCK_TOLERANCE_MS || now >= upload.delete_at;

export const tooLate = (): ApiError => new ApiError('too_late', 'The send has waited too long.');

const mismatch = (message: string) => new ApiError('request_mismatch', message);

/** Why a new share can't be stored in answer to `demand`, or null if it can. */
export function refusalOf(upload: Upload, demand: Demand, now: number): ApiError | null {
  if (demand.businessId !== upload.business_id) return mismatch("The request is another's.");
  const unlisted = demand.business && directoryRefusal(demand.business);
  if (unlisted) return unlisted;
  if (demand.withdrawn) return new ApiError('request_withdrawn', 'The request was withdrawn.');

  const sent = upload.fields.split(',');
  const allowed = [...NAME_FIELDS, ...demand.fields];
  if (!sent.every((field) => allowed.includes(field)))
    return mismatch('A field was not asked for.');
  if (!NAME_FIELDS.every((field) => sent.includes(field))) return mismatch('The name is missing.');
  if (upload.delete_at !== upload.sent_at + demand.retentionDays * DAY_MS) {
    return mismatch("deleteAt is not sentAt plus the request's retention.");
  }

  if (upload.sent_at > now + CLOCK_TOLERANCE_MS) {
    return new ApiError('clock_ahead', 'sentAt is in the future.');
  }
  if (isTooLate(upload, now)) return tooLate();
  if (upload.sent_at > demand.expiresAt + CLOCK_TOLERANCE_MS) {
    return new ApiError('request_expired', 'The request had expired at sentAt.');
  }
  return upload.sent_at < demand.createdAt - CLOCK_TOLERANCE_MS
    ? mismatch('sentAt is before the request was made.')
    : null;
}

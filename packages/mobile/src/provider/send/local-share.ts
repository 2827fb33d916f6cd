import * as z from 'zod';

import {
  categorySchema,
  isFinal,
  laterStatus,
  LEVELS,
  MAX_QUEUE_WAIT_MS,
  shareSummarySchema,
  STORED_STATUSES,
  type StoredStatus,
} from '@identity-check/common';

import { PROBLEMS, type Problem } from '../errors/app-error';
import { defineSlot } from '../storage/cell';

/** What Consent showed of a business, which the directory must confirm before any upload. */
const claimSchema = z.object({
  name: z.string(),
  category: categorySchema,
  city: z.string(),
  publicKey: z.string(),
});
export type Claim = z.infer<typeof claimSchema>;

const localShareSchema = shareSummarySchema.extend({
  status: z.enum(['pending', 'not_sent', ...STORED_STATUSES]),
  /** Why it was not sent. */
  problem: z.enum(PROBLEMS).nullable(),
  /** Revoked here, and not yet confirmed by the server. */
  revokeQueued: z.boolean(),
  /** The envelope, while it is pending. No value of the record is ever kept. */
  upload: z
    .object({ ciphertext: z.string(), wrappedKey: z.string(), unchecked: claimSchema.nullable() })
    .nullable(),
  /** These three are known only to the phone that sent it. */
  level: z.enum(LEVELS).nullable(),
  code: z.string().nullable(),
  childIds: z.array(z.string()),
});
export type LocalShare = z.infer<typeof localShareSchema>;

/** The queue and the history in one value, newest first, so that every change is atomic. */
export const sharesSlot = defineSlot('shares', z.array(localShareSchema), []);

/** A share once the server has said that it holds it in `status`. */
export function withNews(share: LocalShare, status: StoredStatus): LocalShare {
  const known = share.status === 'pending' || share.status === 'not_sent' ? status : share.status;
  const revokeQueued = share.revokeQueued && !isFinal(status);
  return {
    ...share,
    status: laterStatus(known, status),
    problem: null,
    upload: null,
    revokeQueued,
  };
}

export const refused = (share: LocalShare, problem: Problem): LocalShare =>
  share.status === 'pending' ? { ...share, status: 'not_sent', problem, upload: null } : share;

/** A share as it stands at `now`, whether or not the queue or the server has caught up. */
export function asOf(share: LocalShare, now: number): LocalShare {
  const isDue = now >= Date.parse(share.deleteAt);
  if (share.status === 'delivered' || share.status === 'read') {
    return isDue ? { ...share, status: 'expired' } : share;
  }
  if (!isDue && now < Date.parse(share.sentAt) + MAX_QUEUE_WAIT_MS) return share;
  // Once the directory check has passed, an upload may have landed with its reply lost.
  return refused(share, share.upload?.unchecked ? 'too_late' : 'unconfirmed');
}

/** Whether reception has the record, or may have it or get it. Only then can it be revoked. */
export const isActive = (share: LocalShare): boolean =>
  ['pending', 'delivered', 'read'].includes(share.status) || share.problem === 'unconfirmed';

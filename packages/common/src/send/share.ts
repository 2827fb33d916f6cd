import * as z from 'zod';

import { MAX_CIPHERTEXT_LENGTH } from '../limits';
import { DAY_MS, toInstant } from '../time';
import { idSchema, instantSchema } from '../values';
import { FIELDS } from './fields';

/** The six values of an envelope's header. The server sees them, and cannot change them. */
export const shareMetaSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  requestId: idSchema,
  fieldsSent: z.array(z.enum(FIELDS)).max(FIELDS.length),
  sentAt: instantSchema,
  deleteAt: instantSchema,
});
export type ShareMeta = z.infer<typeof shareMetaSchema>;

export const sealedShareSchema = shareMetaSchema.extend({
  ciphertext: z
    .string()
    .min(720)
    .max(MAX_CIPHERTEXT_LENGTH)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/),
  wrappedKey: z.string().regex(/^[A-Za-z0-9+/]{107}=$/),
});
export type SealedShare = z.infer<typeof sealedShareSchema>;

/** A stored share's states, in the only order that it moves through them. */
export const STORED_STATUSES = ['delivered', 'read', 'expired', 'revoked'] as const;
export const storedStatusSchema = z.enum(STORED_STATUSES);
export type StoredStatus = (typeof STORED_STATUSES)[number];

export const isFinal = (status: string): boolean => status === 'revoked' || status === 'expired';

/** Merges news of a share: `revoked` and `expired` are final, and `read` never goes back. */
export const laterStatus = (known: StoredStatus, news: StoredStatus): StoredStatus =>
  isFinal(known) || news === 'delivered' ? known : news;

export const deleteAtOf = (sentAt: string, retentionDays: number): string =>
  toInstant(Date.parse(sentAt) + retentionDays * DAY_MS);

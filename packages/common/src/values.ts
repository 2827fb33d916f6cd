import * as z from 'zod';

import { MAX_RETENTION_DAYS } from './limits';

/** A lower-case UUID: ids are part of the envelope's header, so they have one spelling. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const instantSchema = z.iso.datetime({ precision: 3 });

/** Base64 of 32 bytes. */
export const publicKeySchema = z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);

/** Base64url of 16 to 48 random bytes. */
export const tokenSchema = z.string().regex(/^[\w-]{22,64}$/);

export const retentionSchema = z.int().min(1).max(MAX_RETENTION_DAYS);

export const CATEGORIES = [
  'hotel',
  'campsite',
  'holiday_rental',
  'vehicle_rental',
  'estate_agency',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = (typeof CATEGORIES)[number];

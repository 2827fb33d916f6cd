import * as z from 'zod';

import { optionalFieldsOf, requestableSchema, type OptionalField } from '../send/fields';
import {
  categorySchema,
  idSchema,
  instantSchema,
  publicKeySchema,
  retentionSchema,
  type Category,
} from '../values';
import { LinkError, readLink, writeLink } from './fragment';

/** What a reception's QR code carries: the check-in request, and who claims to make it. */
export interface ReceptionRequest {
  businessId: string;
  requestId: string;
  fields: OptionalField[];
  retentionDays: number;
  expiresAt: string;
  name: string;
  category: Category;
  city: string;
  publicKey: string;
}

const linkSchema = z.object({
  b: idSchema,
  r: idSchema,
  f: z.string(),
  d: z.string().regex(/^\d+$/).transform(Number).pipe(retentionSchema),
  e: instantSchema,
  n: z.string().min(1).max(120),
  c: categorySchema,
  t: z.string().min(1).max(80),
  k: publicKeySchema,
});

export const writeReceptionLink = (origin: string, request: ReceptionRequest): string =>
  writeLink(`${origin}/app/`, 'checkin', {
    b: request.businessId,
    r: request.requestId,
    f: request.fields.join('.'),
    d: String(request.retentionDays),
    e: request.expiresAt,
    n: request.name,
    c: request.category,
    t: request.city,
    k: request.publicKey,
  });

/** Throws a `LinkError`: `forbidden_field` if it lists any name but the allowed ones. */
export function readReceptionLink(text: string): ReceptionRequest {
  const link = readLink(text, 'checkin', linkSchema);
  const names = link.f.split('.').filter(Boolean);
  if (!z.array(requestableSchema).safeParse(names).success) throw new LinkError('forbidden_field');
  return {
    businessId: link.b,
    requestId: link.r,
    fields: optionalFieldsOf(names),
    retentionDays: link.d,
    expiresAt: link.e,
    name: link.n,
    category: link.c,
    city: link.t,
    publicKey: link.k,
  };
}

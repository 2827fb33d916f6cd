import * as z from 'zod';

import { categorySchema, idSchema, publicKeySchema } from '../values';
import { byId, route } from './route';

export const businessSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: categorySchema,
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  countryCode: z.string(),
  publicKey: publicKeySchema,
  verified: z.boolean(),
});
export type Business = z.infer<typeof businessSchema>;

export const directoryRoutes = {
  getBusiness: route({
    method: 'GET',
    path: '/businesses/:id',
    summary: 'A directory entry and, in the same round trip, the state of one of its requests.',
    callers: ['anyone'],
    params: byId,
    query: z.object({ requestId: idSchema.optional() }),
    reply: businessSchema.extend({
      requestState: z.enum(['open', 'expired', 'withdrawn', 'unknown']).optional(),
    }),
  }),
  trustRoots: route({
    method: 'GET',
    path: '/trust/roots',
    summary: 'Every state root, as base64 DER, so that no download tells a nationality.',
    callers: ['anyone'],
    reply: z.object({ roots: z.array(z.string()) }),
  }),
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database.',
    callers: ['anyone'],
    reply: z.object({ ok: z.literal(true) }),
  }),
};

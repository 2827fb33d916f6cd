import * as z from 'zod';

import { sealedShareSchema, shareMetaSchema, storedStatusSchema } from '../send/share';
import { idSchema } from '../values';
import { byId, pageOf, pageQuery, route } from './route';

export const shareSummarySchema = shareMetaSchema.extend({
  status: storedStatusSchema,
  businessName: z.string(),
  /** Null for staff whom the directory does not know. */
  city: z.string().nullable(),
});
export type ShareSummary = z.infer<typeof shareSummarySchema>;

const shareState = z.object({ id: idSchema, status: storedStatusSchema });

export const shareRoutes = {
  sendShare: route({
    method: 'POST',
    path: '/shares',
    summary: "Store a sealed share. Sent again, it gives the share's present status.",
    callers: ['traveller'],
    body: sealedShareSchema,
    reply: shareState,
  }),
  revokeShare: route({
    method: 'POST',
    path: '/shares/:id/revoke',
    summary: "Purge a share now, or refuse this account's upload of it if it has not arrived.",
    callers: ['traveller'],
    params: byId,
    reply: shareState,
  }),
  listShares: route({
    method: 'GET',
    path: '/shares',
    summary: "The traveller's shares, without their ciphertexts.",
    callers: ['traveller'],
    query: pageQuery,
    reply: pageOf(shareSummarySchema),
  }),
  getCiphertext: route({
    method: 'GET',
    path: '/shares/:id/ciphertext',
    summary: 'The envelope, for its sender or its recipient. 404 once revoked or expired.',
    callers: ['traveller', 'staff', 'ask'],
    params: byId,
    reply: sealedShareSchema,
  }),
  markRead: route({
    method: 'POST',
    path: '/shares/:id/read',
    summary: 'Tell the traveller that staff opened the record.',
    callers: ['staff', 'ask'],
    params: byId,
    reply: shareState,
  }),
};

import * as z from 'zod';

import { secretSchema } from '../links/traveller-codes';
import { askTermsSchema } from '../send/ask';
import { storedStatusSchema } from '../send/share';
import { idSchema, instantSchema, tokenSchema } from '../values';
import { businessSchema } from './directory';
import { byId, done, route } from './route';

const signedAsk = z.object({ terms: askTermsSchema, mac: z.string().regex(/^[\w-]{43}$/) });

const newAsk = signedAsk.extend({
  /** My QR's one-time token, or a pass's lookup token. */
  token: tokenSchema,
  /** From a My QR link, so that an old code is refused at once. The phone checks for itself. */
  codeExpiresAt: instantSchema.optional(),
});

export const DECLINE_REASONS = ['declined', 'code_expired', 'not_authentic'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const askStateSchema = z.object({
  /** `waiting` until the phone has fetched the ask, then `seen` until it answers. */
  state: z.enum(['waiting', 'seen', 'answered', 'expired', ...DECLINE_REASONS]),
  share: z.object({ id: idSchema, status: storedStatusSchema }).nullable(),
});
export type AskState = z.infer<typeof askStateSchema>;

export const pendingAskSchema = signedAsk.extend({ business: businessSchema.nullable() });
export type PendingAsk = z.infer<typeof pendingAskSchema>;

export const askRoutes = {
  getTokens: route({
    method: 'GET',
    path: '/tokens',
    summary: 'Five new one-time tokens for My QR. Earlier ones stay good until they expire.',
    callers: ['traveller'],
    reply: z.object({
      tokens: z.array(z.object({ token: tokenSchema, expiresAt: instantSchema })),
    }),
  }),
  askAsGuest: route({
    method: 'POST',
    path: '/asks',
    summary: 'Spend a My QR token with no account. Sent again unchanged, it succeeds again.',
    callers: ['anyone'],
    body: newAsk.extend({
      inFrance: z.literal(true),
      /** Made by the page, and its bearer token from now on. */
      credential: secretSchema,
    }),
    reply: askStateSchema,
  }),
  askAsDesk: route({
    method: 'POST',
    path: '/desk/asks',
    summary: "Ask under a verified business's name and key, from a My QR code or a pass.",
    callers: ['staff'],
    body: newAsk.extend({ deskId: idSchema }),
    reply: askStateSchema,
  }),
  getAsk: route({
    method: 'GET',
    path: '/asks/:id',
    summary: 'What became of an ask, for whoever made it.',
    callers: ['staff', 'ask'],
    params: byId,
    reply: askStateSchema,
  }),
  listAsks: route({
    method: 'GET',
    path: '/asks',
    summary: "The asks that await this traveller's answer, oldest first.",
    callers: ['traveller'],
    reply: z.object({ items: z.array(pendingAskSchema) }),
  }),
  declineAsk: route({
    method: 'POST',
    path: '/asks/:id/decline',
    summary: 'Refuse an ask.',
    callers: ['traveller'],
    params: byId,
    body: z.object({ reason: z.enum(DECLINE_REASONS) }),
    reply: done,
  }),
  setPass: route({
    method: 'PUT',
    path: '/pass',
    summary: "Register a pass's lookup token. The previous pass stops working.",
    callers: ['traveller'],
    body: z.object({ lookupToken: tokenSchema }),
    reply: done,
  }),
  signPass: route({
    method: 'POST',
    path: '/pass/sign',
    summary: 'The registered pass as a base64 .pkpass or a Google save token. Stores nothing.',
    callers: ['traveller'],
    body: z.object({ secret: secretSchema, wallet: z.enum(['apple', 'google']) }),
    reply: z.object({ pass: z.string() }),
  }),
};

import * as z from 'zod';

import { businessFormSchema } from '../forms/business';
import { typedText } from '../forms/text';
import { OPTIONAL_FIELDS, requestableSchema } from '../send/fields';
import { sealedShareSchema } from '../send/share';
import { idSchema, instantSchema, publicKeySchema, retentionSchema, tokenSchema } from '../values';
import { passkeyResponseSchema } from './accounts';
import { businessSchema } from './directory';
import { byId, done, pageOf, pageQuery, route } from './route';

const keySchema = z.object({
  publicKey: publicKeySchema,
  /** This private key and the earlier ones, encrypted under the recovery code. */
  backup: z.base64().max(12_000),
});

export const memberSchema = z.object({
  id: idSchema,
  role: z.enum(['owner', 'staff']),
  /** What the owner calls this person, such as "Night shift". */
  label: z.string(),
  createdAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const deskSchema = z.object({
  member: memberSchema,
  business: businessSchema.extend({ siret: z.string(), suspended: z.boolean() }),
  keyBackup: z.string(),
});
export type Desk = z.infer<typeof deskSchema>;

export const deskSessionSchema = deskSchema.extend({ token: z.string(), expiresAt: instantSchema });
export type DeskSession = z.infer<typeof deskSessionSchema>;

export const storedRequestSchema = z.object({
  id: idSchema,
  kind: z.enum(['screen', 'poster']),
  fields: z.array(z.enum(OPTIONAL_FIELDS)),
  retentionDays: retentionSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type StoredRequest = z.infer<typeof storedRequestSchema>;

export const inboxItemSchema = sealedShareSchema.extend({
  status: z.enum(['delivered', 'read']),
  handled: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

const invitationSchema = z.object({ id: idSchema, label: z.string(), expiresAt: instantSchema });

export const deskRoutes = {
  enrol: route({
    method: 'POST',
    path: '/desk/enrol',
    summary: 'Join the directory, unverified, with a new passkey as its owner.',
    callers: ['anyone'],
    body: z.object({
      passkey: passkeyResponseSchema,
      business: businessFormSchema,
      key: keySchema,
    }),
    reply: deskSessionSchema,
  }),
  join: route({
    method: 'POST',
    path: '/desk/join',
    summary: 'Spend an invitation, with a new passkey.',
    callers: ['anyone'],
    body: z.object({ passkey: passkeyResponseSchema, invitation: tokenSchema }),
    reply: deskSessionSchema,
  }),
  deskLogin: route({
    method: 'POST',
    path: '/desk/login',
    summary: 'Sign in for a shift.',
    callers: ['anyone'],
    body: z.object({ passkey: passkeyResponseSchema }),
    reply: deskSessionSchema,
  }),
  getDesk: route({
    method: 'GET',
    path: '/desk',
    summary: 'The signed-in member and their business.',
    callers: ['staff'],
    reply: deskSchema,
  }),
  updateBusiness: route({
    method: 'PUT',
    path: '/desk/business',
    summary: 'Change the entry. A new name, address or SIRET clears its verification.',
    callers: ['owner'],
    body: businessFormSchema,
    reply: deskSchema,
  }),
  replaceKey: route({
    method: 'PUT',
    path: '/desk/key',
    summary: 'Replace the key, which withdraws every open request.',
    callers: ['owner'],
    body: keySchema.extend({ replaces: publicKeySchema }),
    reply: deskSchema,
  }),
  listStaff: route({
    method: 'GET',
    path: '/desk/staff',
    summary: 'Members and open invitations.',
    callers: ['owner'],
    reply: z.object({ members: z.array(memberSchema), invitations: z.array(invitationSchema) }),
  }),
  invite: route({
    method: 'POST',
    path: '/desk/staff',
    summary: 'Make a one-time invitation.',
    callers: ['owner'],
    body: z.object({ label: typedText(60) }),
    reply: invitationSchema.extend({ token: tokenSchema }),
  }),
  removeStaff: route({
    method: 'DELETE',
    path: '/desk/staff/:id',
    summary: 'Cancel an invitation, or remove a member and sign them out everywhere.',
    callers: ['owner'],
    params: byId,
    reply: done,
  }),
  createRequest: route({
    method: 'POST',
    path: '/desk/requests',
    summary: 'Open a check-in request, for a screen or a poster.',
    callers: ['staff'],
    body: z.object({
      kind: storedRequestSchema.shape.kind,
      fields: z.array(requestableSchema).max(20),
      retentionDays: retentionSchema,
      lifeMinutes: z.int().min(1),
    }),
    reply: storedRequestSchema,
  }),
  listPosters: route({
    method: 'GET',
    path: '/desk/requests',
    summary: 'The posters that still work.',
    callers: ['staff'],
    query: pageQuery,
    reply: pageOf(storedRequestSchema),
  }),
  withdrawRequest: route({
    method: 'DELETE',
    path: '/desk/requests/:id',
    summary: 'Withdraw a request. No further share is taken for it.',
    callers: ['staff'],
    params: byId,
    reply: done,
  }),
  listInbox: route({
    method: 'GET',
    path: '/desk/shares',
    summary: "The business's live shares, with their envelopes.",
    callers: ['staff'],
    query: pageQuery,
    reply: pageOf(inboxItemSchema),
  }),
  getInboxItem: route({
    method: 'GET',
    path: '/desk/shares/:id',
    summary: 'One live share.',
    callers: ['staff'],
    params: byId,
    reply: inboxItemSchema,
  }),
  setHandled: route({
    method: 'PUT',
    path: '/desk/shares/:id/handled',
    summary: 'Set the mark that all desks share.',
    callers: ['staff'],
    params: byId,
    body: z.object({ handled: z.boolean() }),
    reply: done,
  }),
};

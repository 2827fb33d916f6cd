import * as z from 'zod';

import { emailSchema, typedText } from '../forms/text';
import { idSchema, instantSchema } from '../values';
import { byId, done, pageOf, pageQuery, route } from './route';

/** A `PublicKeyCredential` in WebAuthn's JSON form. */
export const passkeyResponseSchema = z.looseObject({
  id: z.string().max(1400),
  response: z.looseObject({ clientDataJSON: z.string() }),
});
export type PasskeyResponse = z.infer<typeof passkeyResponseSchema>;

/** WebAuthn's creation or request options, in their JSON form. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });
export type PasskeyOptions = z.infer<typeof passkeyOptionsSchema>;

const localeSchema = z.string().regex(/^[a-z]{2}(-[A-Za-z]{4})?$/);

export const userSchema = z.object({
  id: idSchema,
  locale: z.string(),
  /** The address for receipts. None is sent until it is confirmed. */
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const travellerSessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** The passkey that signed in. `publicKey` is base64url of its ES256 key's raw P-256 point. */
  passkey: z.object({ id: z.string(), rpId: z.string(), publicKey: z.string() }),
});
export type TravellerSession = z.infer<typeof travellerSessionSchema>;

export const alertSchema = z.object({
  id: idSchema,
  type: z.literal('impersonation'),
  cause: z.enum(['unfamiliar_desk', 'many_sends']),
  businessName: z.string().nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type ServerAlert = z.infer<typeof alertSchema>;

export const contactFormSchema = z.object({
  email: emailSchema,
  message: z.string().trim().min(1, 'required').max(4000, 'too_long'),
});

export const accountRoutes = {
  passkeyOptions: route({
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'Start making or using a passkey. The challenge works once.',
    callers: ['anyone'],
    body: z.object({
      purpose: z.enum(['register', 'login']),
      role: z.enum(['traveller', 'staff']),
    }),
    reply: passkeyOptionsSchema,
  }),
  register: route({
    method: 'POST',
    path: '/auth/passkey/register',
    summary: 'Sign up as a traveller.',
    callers: ['anyone'],
    body: z.object({ passkey: passkeyResponseSchema, locale: localeSchema }),
    reply: travellerSessionSchema,
  }),
  login: route({
    method: 'POST',
    path: '/auth/passkey/login',
    summary: 'Sign in as a traveller.',
    callers: ['anyone'],
    body: z.object({ passkey: passkeyResponseSchema }),
    reply: travellerSessionSchema,
  }),
  logout: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session.',
    callers: ['traveller', 'staff'],
    reply: done,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in traveller.',
    callers: ['traveller'],
    reply: userSchema,
  }),
  setLocale: route({
    method: 'PUT',
    path: '/me/locale',
    summary: 'Set the language of receipts.',
    callers: ['traveller'],
    body: z.object({ locale: localeSchema }),
    reply: userSchema,
  }),
  setReceiptEmail: route({
    method: 'PUT',
    path: '/me/email',
    summary: 'Mail a six-digit code to an address for receipts, or stop receipts with null.',
    callers: ['traveller'],
    body: z.object({ email: emailSchema.nullable() }),
    reply: userSchema,
  }),
  confirmReceiptEmail: route({
    method: 'POST',
    path: '/me/email/confirm',
    summary: 'Confirm the address with the mailed code.',
    callers: ['traveller'],
    body: z.object({ code: typedText(20) }),
    reply: userSchema,
  }),
  exportAccount: route({
    method: 'GET',
    path: '/me/export',
    summary: 'All that the server holds on this account.',
    callers: ['traveller'],
    reply: z.looseObject({ user: userSchema }),
  }),
  deleteAccount: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, its ciphertexts and its pass.',
    callers: ['traveller'],
    reply: done,
  }),
  listAlerts: route({
    method: 'GET',
    path: '/alerts',
    summary: 'Impersonation alerts.',
    callers: ['traveller'],
    query: pageQuery,
    reply: pageOf(alertSchema),
  }),
  readAlert: route({
    method: 'POST',
    path: '/alerts/:id/read',
    summary: 'Mark an alert as read.',
    callers: ['traveller'],
    params: byId,
    reply: done,
  }),
  contact: route({
    method: 'POST',
    path: '/contact',
    summary: 'Write to the operator.',
    callers: ['traveller'],
    body: contactFormSchema,
    reply: done,
  }),
};

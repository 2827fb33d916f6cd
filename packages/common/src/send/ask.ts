import * as z from 'zod';

import { fromBase64Url, toBase64Url, toUtf8, type Bytes } from '../bytes';
import { deriveBytes, randomBytes, signMac, verifyMac } from '../crypto/symmetric';
import { idSchema, instantSchema, publicKeySchema, retentionSchema } from '../values';
import { OPTIONAL_FIELDS } from './fields';

/** A request made to one traveller, by staff who scanned their My QR or their wallet pass. */
export const askTermsSchema = z.object({
  id: idSchema,
  via: z.enum(['my_qr', 'pass']),
  /** Null for staff with no account. The share's `businessId` is then the ask's id. */
  businessId: idSchema.nullable(),
  name: z.string().min(1).max(120),
  publicKey: publicKeySchema,
  fields: z.array(z.enum(OPTIONAL_FIELDS)).max(OPTIONAL_FIELDS.length),
  retentionDays: retentionSchema,
  expiresAt: instantSchema,
});
export type AskTerms = z.infer<typeof askTermsSchema>;

/** What a scanned code gives: a token for the server, and a key that the server never has. */
export interface AskKey {
  token: string;
  macKey: Bytes;
}

/** A secret for a My QR code or a wallet pass: 256 bits, as base64url. */
export const newSecret = (): string => toBase64Url(randomBytes(32));

export const myQrAskKey = async (code: { token: string; secret: string }): Promise<AskKey> => ({
  token: code.token,
  macKey: await deriveBytes(fromBase64Url(code.secret), 'identity-check/my-qr/mac/1'),
});

/** `token` is the pass's lookup token, which is all that the server stores. */
export const passAskKey = async (secret: string): Promise<AskKey> => ({
  token: toBase64Url(await deriveBytes(fromBase64Url(secret), 'identity-check/pass/lookup/1')),
  macKey: await deriveBytes(fromBase64Url(secret), 'identity-check/pass/mac/1'),
});

const message = (token: string, terms: AskTerms) =>
  toUtf8(
    JSON.stringify([
      'identity-check/ask/1',
      token,
      terms.id,
      terms.via,
      terms.businessId,
      terms.name,
      terms.publicKey,
      [...terms.fields].sort(),
      terms.retentionDays,
      terms.expiresAt,
    ]),
  );

/** Authenticates every term of an ask, so that the server can change none. */
export const signAsk = async (key: AskKey, terms: AskTerms): Promise<string> =>
  toBase64Url(await signMac(key.macKey, message(key.token, terms)));

/** Whether whoever scanned the code behind `key` made exactly these terms. */
export const verifyAsk = (key: AskKey, terms: AskTerms, mac: string): Promise<boolean> =>
  verifyMac(key.macKey, fromBase64Url(mac), message(key.token, terms));

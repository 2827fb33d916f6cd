import * as z from 'zod';

import { instantSchema, tokenSchema } from '../values';
import { LinkError, readLink, writeLink } from './fragment';

const PASS_PREFIX = 'identity-check:pass:1:';

/** What `newSecret` makes. */
export const secretSchema = z.string().regex(/^[\w-]{43}$/);

export interface MyQrCode {
  token: string;
  secret: string;
  /** Five minutes after the phone first showed the code. */
  expiresAt: string;
}

export const writeMyQrLink = (origin: string, code: MyQrCode): string =>
  writeLink(`${origin}/q/`, 'guest', { t: code.token, s: code.secret, e: code.expiresAt });

const myQrSchema = z.object({ t: tokenSchema, s: secretSchema, e: instantSchema });

/** Throws a `LinkError` on anything but a My QR link. */
export function readMyQrLink(text: string): MyQrCode {
  const link = readLink(text, 'guest', myQrSchema);
  return { token: link.t, secret: link.s, expiresAt: link.e };
}

export const writePassBarcode = (secret: string): string => PASS_PREFIX + secret;

/** The pass's secret. Throws a `LinkError` on anything but a pass's barcode. */
export function readPassBarcode(text: string): string {
  const barcode = text.trim();
  const secret = secretSchema.safeParse(barcode.slice(PASS_PREFIX.length));
  if (!barcode.startsWith(PASS_PREFIX) || !secret.success) throw new LinkError('not_our_code');
  return secret.data;
}

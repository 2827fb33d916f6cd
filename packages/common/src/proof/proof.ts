import { p256 } from '@noble/curves/nist.js';
import * as z from 'zod';

import type { PasskeyResponse } from '../api/accounts';
import { concatBytes, fromBase64Url, fromUtf8, toBase64Url, toUtf8, type Bytes } from '../bytes';
import { randomBytes, sha256 } from '../crypto/symmetric';
import { CLOCK_TOLERANCE_MS } from '../limits';
import { readLink, writeLink } from '../links/fragment';
import { MINUTE_MS, toInstant } from '../time';
import { instantSchema, tokenSchema } from '../values';
import { claimsSchema, type Claims } from './claims';

export const PROOF_LIFE_MS = 10 * MINUTE_MS;

const LABEL = 'identity-check/proof/1\n';
const RP_ID_HASH_BYTES = 32;
const PRESENT_AND_VERIFIED = 0x05;

/** What the passkey signed. */
export interface Proof {
  nonce: string;
  issuedAt: string;
  expiresAt: string;
  claims: Claims;
}

export type ProofRefusal = 'not_a_proof' | 'altered' | 'other_site' | 'unconfirmed' | 'expired';

export type ProofVerdict = { valid: true; proof: Proof } | { valid: false; reason: ProofRefusal };

/** A list, as the names would make the QR code denser. */
const statementSchema = z.tuple([tokenSchema, instantSchema, instantSchema, claimsSchema]);

const part = z.string().regex(/^[\w-]+$/);
const linkSchema = z.object({ m: part, a: part, c: part, s: part, k: part });
type Link = z.infer<typeof linkSchema>;

const assertionSchema = z.object({
  authenticatorData: z.string(),
  clientDataJSON: z.string(),
  signature: z.string(),
});
const clientDataSchema = z.object({ type: z.literal('webauthn.get'), challenge: z.string() });

const challengeOf = (statement: Bytes) => sha256(concatBytes(toUtf8(LABEL), statement));

/** One spelling for each value, with no padding. */
const respelt = (base64Url: string) => toBase64Url(fromBase64Url(base64Url));

export interface ProofSigner {
  /** Where the page that checks proofs is served. */
  origin: string;
  /** Base64url of the passkey's raw P-256 point. */
  publicKey: string;
  sign(challenge: Bytes): Promise<PasskeyResponse>;
}

/** Has a passkey sign `claims`, for ten minutes from `now`. Rejects if there is none, or as `sign` does. */
export async function createProof(
  claims: Claims,
  now: number,
  signer: ProofSigner,
): Promise<{ proof: Proof; link: string }> {
  const nonce = toBase64Url(randomBytes(16));
  const [issuedAt, expiresAt] = [toInstant(now), toInstant(now + PROOF_LIFE_MS)];
  const statement = toUtf8(
    JSON.stringify([nonce, issuedAt, expiresAt, claimsSchema.parse(claims)]),
  );
  const { response } = await signer.sign(await challengeOf(statement));
  const assertion = assertionSchema.parse(response);
  const link = writeLink(`${signer.origin}/p/`, 'proof', {
    m: toBase64Url(statement),
    a: respelt(assertion.authenticatorData),
    c: respelt(assertion.clientDataJSON),
    s: respelt(assertion.signature),
    k: signer.publicKey,
  });
  return { proof: { nonce, issuedAt, expiresAt, claims }, link };
}

/** What the link's key signed. Throws if any part is malformed or does not match the others. */
async function openSigned(link: Link): Promise<{ proof: Proof; authenticatorData: Bytes }> {
  const statement = fromBase64Url(link.m);
  const authenticatorData = fromBase64Url(link.a);
  const clientData = fromBase64Url(link.c);
  const signed = concatBytes(authenticatorData, await sha256(clientData));
  // Authenticators don't normalise their signatures.
  const options = { format: 'der', lowS: false } as const;
  const isSigned = p256.verify(fromBase64Url(link.s), signed, fromBase64Url(link.k), options);
  const { challenge } = clientDataSchema.parse(JSON.parse(fromUtf8(clientData)));
  if (!isSigned || challenge !== toBase64Url(await challengeOf(statement))) {
    throw new Error('The signature is not over this statement.');
  }
  const [nonce, issuedAt, expiresAt, claims] = statementSchema.parse(
    JSON.parse(fromUtf8(statement)),
  );
  return { proof: { nonce, issuedAt, expiresAt, claims }, authenticatorData };
}

function isCurrent(proof: Proof, now: number): boolean {
  const [from, until] = [Date.parse(proof.issuedAt), Date.parse(proof.expiresAt)];
  return from <= now + CLOCK_TOLERANCE_MS && now < until && until - from <= PROOF_LIFE_MS;
}

function partsOf(text: string): Link | null {
  try {
    return readLink(text, 'proof', linkSchema);
  } catch {
    return null;
  }
}

/**
 * Checks a proof's link: signature, RP ID, user verification and expiry. Never rejects.
 * A valid proof shows that the key in the link signed the claims, and not that they are true.
 */
export async function verifyProof(
  text: string,
  { rpId, now }: { rpId: string; now: number },
): Promise<ProofVerdict> {
  const link = partsOf(text);
  if (!link) return { valid: false, reason: 'not_a_proof' };
  const opened = await openSigned(link).catch(() => null);
  if (!opened) return { valid: false, reason: 'altered' };
  const { proof, authenticatorData } = opened;
  const site = toBase64Url(authenticatorData.slice(0, RP_ID_HASH_BYTES));
  if (site !== toBase64Url(await sha256(toUtf8(rpId))))
    return { valid: false, reason: 'other_site' };
  const flags = authenticatorData[RP_ID_HASH_BYTES] ?? 0;
  if ((flags & PRESENT_AND_VERIFIED) !== PRESENT_AND_VERIFIED) {
    return { valid: false, reason: 'unconfirmed' };
  }
  return isCurrent(proof, now) ? { valid: true, proof } : { valid: false, reason: 'expired' };
}

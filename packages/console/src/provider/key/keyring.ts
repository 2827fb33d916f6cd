import {
  decrypt,
  deriveBytes,
  encrypt,
  fromBase64,
  fromUtf8,
  generateKeyPair,
  importAesKey,
  publicKeyOf,
  toBase64,
  toUtf8,
} from '@identity-check/common';
import * as z from 'zod';

const RING_LABEL = toUtf8('identity-check/keyring/1');

const keyringSchema = z.object({
  /** Raw X25519 private keys as base64: the one in use, then the ones that it replaced. */
  keys: z.tuple([z.base64()], z.base64()),
  /** Replacements made here that the directory has not been seen to list yet. */
  proposed: z.array(z.base64()),
});
export type Keyring = z.infer<typeof keyringSchema>;

export const newPrivateKey = async (): Promise<string> =>
  toBase64((await generateKeyPair()).privateKey);

export const publicHalf = async (privateKey: string): Promise<string> =>
  toBase64(await publicKeyOf(fromBase64(privateKey)));

/** Puts the keys that `held` lacks in front. None is dropped, and an old key never comes back. */
export function withKeys(held: Keyring | null, keys: Keyring['keys']): Keyring {
  if (!held) return { keys, proposed: [] };
  const added = keys.filter((key) => !held.keys.includes(key));
  return keyringSchema.parse({
    keys: [...added, ...held.keys],
    proposed: held.proposed.filter((key) => !added.includes(key)),
  });
}

export const sealKeyring = async (ring: Keyring, key: CryptoKey): Promise<string> =>
  toBase64(await encrypt(key, toUtf8(JSON.stringify(ring)), RING_LABEL));

/** Undoes `sealKeyring`. Rejects on another key or altered bytes. */
export const openKeyring = async (sealed: string, key: CryptoKey): Promise<Keyring> =>
  keyringSchema.parse(JSON.parse(fromUtf8(await decrypt(key, fromBase64(sealed), RING_LABEL))));

/** The key that seals the server's backup. The code is random, so it needs no slow hash. */
export const recoveryKey = async (code: string): Promise<CryptoKey> =>
  importAesKey(await deriveBytes(toUtf8(code), 'identity-check/recovery/1'));

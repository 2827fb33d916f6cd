import { AEAD_AES_256_GCM, CipherSuite, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from 'hpke';

import { concatBytes, fromBase64Url, type Bytes } from '../bytes';

const ENC_BYTES = 32;

const suite = () =>
  new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM);

/** A raw X25519 key pair, 32 bytes each. */
export interface KeyPair {
  publicKey: Bytes;
  privateKey: Bytes;
}

export async function generateKeyPair(): Promise<KeyPair> {
  const hpke = suite();
  const pair = await hpke.GenerateKeyPair(true);
  return {
    publicKey: new Uint8Array(await hpke.SerializePublicKey(pair.publicKey)),
    privateKey: new Uint8Array(await hpke.SerializePrivateKey(pair.privateKey)),
  };
}

/** The public half of a private key, so that a desk need not trust the server for it. */
export async function publicKeyOf(privateKey: Uint8Array): Promise<Bytes> {
  const key = await suite().DeserializePrivateKey(privateKey, true);
  const { x = '' } = await crypto.subtle.exportKey('jwk', key);
  return fromBase64Url(x);
}

/** HPKE's `enc` followed by `key`, sealed in base mode to `publicKey`. */
export async function wrapKey(key: Bytes, publicKey: Uint8Array, info: Bytes): Promise<Bytes> {
  const hpke = suite();
  const sealed = await hpke.Seal(await hpke.DeserializePublicKey(publicKey), key, { info });
  return concatBytes(sealed.encapsulatedSecret, sealed.ciphertext);
}

/** Imports a private key once, and returns the function that undoes `wrapKey` with it. */
export async function createKeyUnwrapper(
  privateKey: Uint8Array,
): Promise<(wrapped: Bytes, info: Bytes) => Promise<Bytes>> {
  const hpke = suite();
  const pair = {
    privateKey: await hpke.DeserializePrivateKey(privateKey),
    publicKey: await hpke.DeserializePublicKey(await publicKeyOf(privateKey)),
  };
  return async (wrapped, info) =>
    new Uint8Array(
      await hpke.Open(pair, wrapped.slice(0, ENC_BYTES), wrapped.slice(ENC_BYTES), { info }),
    );
}

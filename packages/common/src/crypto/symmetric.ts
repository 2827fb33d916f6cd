import { concatBytes, toUtf8, type Bytes } from '../bytes';

const NONCE_BYTES = 12;

export const randomBytes = (length: number): Bytes =>
  crypto.getRandomValues(new Uint8Array(length));

export const sha256 = async (bytes: Bytes): Promise<Bytes> =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));

export const importAesKey = (raw: Bytes): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', raw, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);

/** A fresh 12-byte nonce followed by AES-GCM of `plain`, bound to `additionalData`. */
export async function encrypt(key: CryptoKey, plain: Bytes, additionalData: Bytes): Promise<Bytes> {
  const iv = randomBytes(NONCE_BYTES);
  const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plain);
  return concatBytes(iv, new Uint8Array(sealed));
}

/** Undoes `encrypt`. Rejects if the key, the bytes or the additional data differ. */
export async function decrypt(key: CryptoKey, bytes: Bytes, additionalData: Bytes): Promise<Bytes> {
  const algorithm = { name: 'AES-GCM', iv: bytes.slice(0, NONCE_BYTES), additionalData };
  return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, bytes.slice(NONCE_BYTES)));
}

/** 32 bytes of HKDF-SHA256 from a random secret, with no salt and `label` as its info. */
export async function deriveBytes(secret: Bytes, label: string): Promise<Bytes> {
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HKDF' }, false, ['deriveBits']);
  const algorithm = {
    name: 'HKDF',
    hash: 'SHA-256',
    salt: new Uint8Array(32),
    info: toUtf8(label),
  };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
}

const importMacKey = (raw: Bytes): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', raw, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);

/** HMAC-SHA256. */
export const signMac = async (key: Bytes, message: Bytes): Promise<Bytes> =>
  new Uint8Array(await crypto.subtle.sign({ name: 'HMAC' }, await importMacKey(key), message));

export const verifyMac = async (key: Bytes, mac: Bytes, message: Bytes): Promise<boolean> =>
  crypto.subtle.verify({ name: 'HMAC' }, await importMacKey(key), mac, message);

import { concatBytes, fromBase64, fromUtf8, toBase64, toUtf8, type Bytes } from '../bytes';
import { createKeyUnwrapper, wrapKey } from '../crypto/key-wrap';
import { decrypt, encrypt, importAesKey, randomBytes, sha256 } from '../crypto/symmetric';
import { fieldsOf, recordSchema, type IdentityRecord } from './record';
import type { SealedShare, ShareMeta } from './share';

const BLOCK_BYTES = 512;
const SPACE = 0x20;
/** 32 characters, with no I, O, 0 or 1 to be mistaken for each other. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const fieldList = (fields: readonly string[]) => [...fields].sort().join(',');

function headerOf({ id, businessId, requestId, fieldsSent, sentAt, deleteAt }: ShareMeta): Bytes {
  const values = [id, businessId, requestId, fieldList(fieldsSent), sentAt, deleteAt];
  return toUtf8(['identity-check/share/1', ...values].join('\n'));
}

function checkedRecord(meta: ShareMeta, value: unknown): IdentityRecord {
  const record = recordSchema.parse(value);
  if (fieldList(fieldsOf(record)) !== fieldList(meta.fieldsSent)) {
    throw new Error("fieldsSent does not list the record's fields.");
  }
  return record;
}

function padded(bytes: Bytes): Bytes {
  const missing = Math.ceil(bytes.length / BLOCK_BYTES) * BLOCK_BYTES - bytes.length;
  return concatBytes(bytes, new Uint8Array(missing).fill(SPACE));
}

/**
 * Encrypts a record so that only the holder of the private half of `publicKey` (raw X25519) can
 * read it, and only under this `meta`. Rejects if the record has a key that is not an allowed
 * field, or if `meta.fieldsSent` is not the record's keys less `level`.
 */
export async function sealShare(
  meta: ShareMeta,
  record: IdentityRecord,
  publicKey: Uint8Array,
): Promise<SealedShare> {
  const plain = padded(toUtf8(JSON.stringify(checkedRecord(meta, record))));
  const header = headerOf(meta);
  const key = randomBytes(32);
  const [ciphertext, wrappedKey] = await Promise.all([
    importAesKey(key).then((aesKey) => encrypt(aesKey, plain, header)),
    wrapKey(key, publicKey, header),
  ]);
  return { ...meta, ciphertext: toBase64(ciphertext), wrappedKey: toBase64(wrappedKey) };
}

/** `openShare` for many shares: the private key is imported once. */
export async function createShareOpener(
  privateKey: Uint8Array,
): Promise<(share: SealedShare) => Promise<IdentityRecord>> {
  const unwrap = await createKeyUnwrapper(privateKey);
  return async (share) => {
    const header = headerOf(share);
    const key = await importAesKey(await unwrap(fromBase64(share.wrappedKey), header));
    const plain = await decrypt(key, fromBase64(share.ciphertext), header);
    return checkedRecord(share, JSON.parse(fromUtf8(plain)));
  };
}

/**
 * The record in a share. Rejects if it was sealed to another key, if any of its values was changed
 * since, or if the record holds anything but the allowed fields that `fieldsSent` lists.
 */
export async function openShare(
  share: SealedShare,
  privateKey: Uint8Array,
): Promise<IdentityRecord> {
  return (await createShareOpener(privateKey))(share);
}

/** The four characters that phone and desk both show, to match a record to a person. */
export async function matchingCode(share: Pick<SealedShare, 'wrappedKey'>): Promise<string> {
  const digest = await sha256(toUtf8(`identity-check/code/1\n${share.wrappedKey}`));
  return Array.from(digest.slice(0, 4), (byte) => CODE_ALPHABET[byte % 32]).join('');
}

import { ecdsa } from '@noble/curves/abstract/weierstrass.js';

import { Ber, bitString, integer, objectId, sequence, TAG, tlv, UnsupportedError } from './ber';
import { curveOf } from './curves';
import { type Hash, hashOf, SHA_1 } from './hashes';
import { OID } from './oids';

export interface Signed {
  message: Uint8Array;
  signature: Uint8Array;
  /** The signature's AlgorithmIdentifier. */
  algorithm: Ber;
  /** The hash to use where `algorithm` names only a kind of key, as CMS allows. */
  hash?: Hash;
}

const PSS_DEFAULT_SALT = 20;

function schemeOf({ algorithm, hash }: Signed): { hash: Hash; saltLength?: number } {
  const { oid } = algorithm.at(0);
  if (hash && (oid === OID.rsa || oid === OID.ecPublicKey)) return { hash };
  if (oid !== OID.rsaPss) return { hash: hashOf(algorithm) };

  const [digest, mask, salt] = [0xa0, 0xa1, 0xa2].map((tag) => algorithm.at(1).find(tag)?.at(0));
  const pssHash = digest ? hashOf(digest) : SHA_1;
  if ((mask ? hashOf(mask.at(1)) : SHA_1) !== pssHash) {
    throw new UnsupportedError('RSA-PSS with two different hashes is not supported.');
  }
  return { hash: pssHash, saltLength: Number(salt?.unsigned ?? PSS_DEFAULT_SALT) };
}

async function verifyRsa(signed: Signed, keyBytes: Uint8Array): Promise<boolean> {
  const { hash, saltLength } = schemeOf(signed);
  const name = saltLength === undefined ? 'RSASSA-PKCS1-v1_5' : 'RSA-PSS';
  // Web Crypto takes only strict DER under the plain RSA identifier, which not all states use.
  const numbers = Ber.parse(keyBytes).children.map((number) => integer(number.unsigned));
  const spki = sequence(
    sequence(objectId(OID.rsa), tlv(TAG.null)),
    bitString(sequence(...numbers)),
  );
  let key: CryptoKey;
  try {
    key = await crypto.subtle.importKey('spki', spki, { name, hash: hash.name }, false, ['verify']);
  } catch (cause) {
    throw new UnsupportedError(`This RSA key is not supported with ${hash.name}.`, { cause });
  }
  const { signature, message } = signed;
  return crypto.subtle.verify({ name, saltLength }, key, signature.slice(), message.slice());
}

function verifyEcdsa(signed: Signed, parameters: Ber, keyBytes: Uint8Array): boolean {
  const scheme = ecdsa(curveOf(parameters), schemeOf(signed).hash.digest);
  const pair = Ber.parse(signed.signature);
  const signature = new scheme.Signature(pair.at(0).unsigned, pair.at(1).unsigned).toBytes();
  return scheme.verify(signature, signed.message, keyBytes, { lowS: false });
}

/**
 * Checks an RSA, RSA-PSS or ECDSA signature against a SubjectPublicKeyInfo. A key or signature
 * that can't be decoded does not verify.
 * @throws UnsupportedError where the algorithm is not one that we can check.
 */
export async function verifySignature(signed: Signed, publicKey: Ber): Promise<boolean> {
  try {
    const kind = publicKey.at(0);
    const { oid } = kind.at(0);
    const keyBytes = publicKey.at(1).bytes.subarray(1);
    if (oid === OID.ecPublicKey) return verifyEcdsa(signed, kind.at(1), keyBytes);
    if (oid === OID.rsa || oid === OID.rsaPss) return await verifyRsa(signed, keyBytes);
    throw new UnsupportedError(`Keys of type ${oid} are not supported.`);
  } catch (error) {
    if (error instanceof UnsupportedError) throw error;
    return false;
  }
}

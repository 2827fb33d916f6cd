// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- des.js ships no types, and each package that imports this file needs them.
/// <reference path="./des.d.ts" />
import { cbc, cmac } from '@noble/ciphers/aes.js';
import { asciiToBytes, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import des from 'des.js';

import { MalformedError } from '../trust/ber';

/** One of ICAO 9303's cipher suites. The ciphers run in CBC mode and pad nothing. */
export interface Suite {
  blockSize: number;
  keyLength: number;
  encrypt(key: Uint8Array, data: Uint8Array, iv?: Uint8Array): Uint8Array;
  decrypt(key: Uint8Array, data: Uint8Array, iv?: Uint8Array): Uint8Array;
  /** The 8-byte code of a message in a session, which both suites pad first. */
  mac(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** The code of a PACE token, which only 3DES pads. */
  tokenMac(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** The IV of the message with this send sequence counter. */
  iv(key: Uint8Array, counter: Uint8Array): Uint8Array;
}

export interface Keys {
  suite: Suite;
  encryption: Uint8Array;
  mac: Uint8Array;
}

/** ISO 9797-1 padding method 2. */
export function pad(data: Uint8Array, blockSize: number): Uint8Array {
  const padding = new Uint8Array(blockSize - (data.length % blockSize));
  padding[0] = 0x80;
  return concatBytes(data, padding);
}

/** @throws MalformedError where `data` is not padded. */
export function unpad(data: Uint8Array): Uint8Array {
  let end = data.length - 1;
  while (data[end] === 0) end--;
  if (data[end] !== 0x80) throw new MalformedError('The padding is missing.');
  return data.subarray(0, end);
}

const DES_IV = new Uint8Array(8);
const singleDes = des.CBC.instantiate(des.DES);
const tripleDes = des.CBC.instantiate(des.EDE);

const twoKeyDes =
  (type: 'encrypt' | 'decrypt') =>
  (key: Uint8Array, data: Uint8Array, iv: Uint8Array = DES_IV): Uint8Array => {
    const options = { type, key: concatBytes(key, key.subarray(0, 8)), iv, padding: false };
    return Uint8Array.from(tripleDes.create(options).final(data));
  };

/** ISO 9797-1 MAC algorithm 3: single DES over all blocks but the last, which gets triple DES. */
function retailMac(key: Uint8Array, data: Uint8Array): Uint8Array {
  const padded = pad(data, 8);
  const chained = singleDes
    .create({ type: 'encrypt', key: key.subarray(0, 8), iv: DES_IV, padding: false })
    .final(padded.subarray(0, -8));
  const iv = concatBytes(DES_IV, Uint8Array.from(chained)).subarray(-8);
  return twoKeyDes('encrypt')(key, padded.subarray(-8), iv);
}

export const TRIPLE_DES: Suite = {
  blockSize: 8,
  keyLength: 16,
  encrypt: twoKeyDes('encrypt'),
  decrypt: twoKeyDes('decrypt'),
  mac: retailMac,
  tokenMac: retailMac,
  iv: () => DES_IV,
};

export function aesSuite(keyLength: number): Suite {
  const cipher = (key: Uint8Array, iv: Uint8Array = new Uint8Array(16)): ReturnType<typeof cbc> =>
    cbc(key, iv, { disablePadding: true });
  const tokenMac: Suite['tokenMac'] = (key, data) => cmac(data, key).subarray(0, 8);
  return {
    blockSize: 16,
    keyLength,
    encrypt: (key, data, iv) => cipher(key, iv).encrypt(data),
    decrypt: (key, data, iv) => cipher(key, iv).decrypt(data),
    mac: (key, data) => tokenMac(key, pad(data, 16)),
    tokenMac,
    iv: (key, counter) => cipher(key).encrypt(counter),
  };
}

const PURPOSES = { encryption: 1, mac: 2, password: 3 };

/** ICAO 9303 part 11, section 9.7.1. */
export function deriveKey(
  { keyLength }: Suite,
  secret: Uint8Array,
  purpose: keyof typeof PURPOSES,
): Uint8Array {
  const hash = keyLength > 16 ? sha256 : sha1;
  return hash(concatBytes(secret, numberToBytesBE(PURPOSES[purpose], 4))).slice(0, keyLength);
}

export const deriveKeys = (suite: Suite, secret: Uint8Array): Keys => ({
  suite,
  encryption: deriveKey(suite, secret, 'encryption'),
  mac: deriveKey(suite, secret, 'mac'),
});

/** The secret that BAC and PACE start from: the hash of the number, birth date and expiry. */
export const passwordOf = (accessKey: string): Uint8Array => sha1(asciiToBytes(accessKey));

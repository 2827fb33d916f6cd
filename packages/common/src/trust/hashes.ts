import { sha1 } from '@noble/hashes/legacy.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import type { CHash } from '@noble/hashes/utils.js';

import { type Ber, UnsupportedError } from './ber';

export interface Hash {
  /** As Web Crypto spells it. */
  name: string;
  digest: CHash;
}

export const SHA_1: Hash = { name: 'SHA-1', digest: sha1 };

/** Each hash under its own identifier, then those of RSA and ECDSA with it. */
const HASHES: [Hash, ...string[]][] = [
  [SHA_1, '1.3.14.3.2.26', '1.2.840.113549.1.1.5', '1.2.840.10045.4.1'],
  [
    { name: 'SHA-224', digest: sha224 },
    '2.16.840.1.101.3.4.2.4',
    '1.2.840.113549.1.1.14',
    '1.2.840.10045.4.3.1',
  ],
  [
    { name: 'SHA-256', digest: sha256 },
    '2.16.840.1.101.3.4.2.1',
    '1.2.840.113549.1.1.11',
    '1.2.840.10045.4.3.2',
  ],
  [
    { name: 'SHA-384', digest: sha384 },
    '2.16.840.1.101.3.4.2.2',
    '1.2.840.113549.1.1.12',
    '1.2.840.10045.4.3.3',
  ],
  [
    { name: 'SHA-512', digest: sha512 },
    '2.16.840.1.101.3.4.2.3',
    '1.2.840.113549.1.1.13',
    '1.2.840.10045.4.3.4',
  ],
];

/**
 * The hash that an AlgorithmIdentifier names, alone or as part of a signature algorithm.
 * @throws UnsupportedError for any but SHA-1 and SHA-2.
 */
export function hashOf(algorithm: Ber): Hash {
  const { oid } = algorithm.at(0);
  const row = HASHES.find((names) => names.includes(oid));
  if (!row) throw new UnsupportedError(`The algorithm ${oid} is not supported.`);
  return row[0];
}

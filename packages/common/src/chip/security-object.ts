import { equalBytes } from '@noble/curves/utils.js';

import { Ber, MalformedError } from '../trust/ber';
import type { Certificate } from '../trust/certificate';
import { hashOf } from '../trust/hashes';
import { OID } from '../trust/oids';
import { openSignedData, SignatureError } from '../trust/signed-data';
import type { ChipFiles } from './read-chip';

/** ICAO's identifier for the content of an SOD, then those that some states use in its place. */
const CONTENT_TYPES = [
  OID.securityObject,
  '1.3.27.1.1.1',
  '1.2.528.1.1006.1.20.1',
  '1.2.840.113549.1.7.1',
];

/**
 * Checks that the SOD is signed and holds the hashes of DG1 and DG2, and resolves to its signer.
 * @throws SignatureError, MalformedError or UnsupportedError
 */
export async function signerOf({ dg1, dg2, sod }: ChipFiles): Promise<Certificate> {
  const { contentType, content, signer } = await openSignedData(Ber.parse(sod).at(0));
  if (!CONTENT_TYPES.includes(contentType)) throw new MalformedError('This is not an SOD.');

  const securityObject = Ber.parse(content);
  const { digest } = hashOf(securityObject.at(1));
  [dg1, dg2].forEach((file, index) => {
    const number = BigInt(index + 1);
    const entry = securityObject.at(2).children.find((row) => row.at(0).unsigned === number);
    if (!entry || !equalBytes(entry.at(1).bytes, digest(file))) {
      throw new SignatureError(`DG${number} is not the one that was signed.`);
    }
  });
  return signer;
}

import { concatBytes, equalBytes } from '@noble/curves/utils.js';

import { type Ber, MalformedError, TAG, UnsupportedError } from './ber';
import { type Certificate, parseCertificate, sameName } from './certificate';
import { hashOf } from './hashes';
import { OID } from './oids';
import { verifySignature } from './signature';

/** Content whose signature does not match it. */
export class SignatureError extends Error {}

export interface SignedContent {
  contentType: string;
  content: Uint8Array;
  /** Whose key signed the content. Nothing here says that anyone should trust it. */
  signer: Certificate;
}

function identifies(id: Ber, certificate: Certificate): boolean {
  return id.tag === TAG.sequence
    ? id.at(1).unsigned === certificate.serialNumber && sameName(id.at(0), certificate.issuer)
    : equalBytes(id.bytes, certificate.keyId ?? new Uint8Array());
}

/**
 * Opens a CMS SignedData (RFC 5652) and checks its first signature with the enclosed certificate.
 * @throws SignatureError, MalformedError or UnsupportedError
 */
export async function openSignedData(contentInfo: Ber): Promise<SignedContent> {
  if (contentInfo.at(0).oid !== OID.signedData)
    throw new MalformedError('This is not signed data.');
  const signedData = contentInfo.get(0xa0, TAG.sequence);
  const contentType = signedData.at(2).at(0).oid;
  const content = signedData.at(2).get(0xa0).at(0).bytes;
  // Early editions of ICAO 9303 let a state leave the signer's certificate off the chip.
  const enclosed = signedData.find(0xa0);
  if (!enclosed) throw new UnsupportedError('The signature comes with no certificate.');
  const certificates = enclosed.children.map((element) => parseCertificate(element));

  const signerInfo = signedData.at(-1).at(0);
  const signer = certificates.find((certificate) => identifies(signerInfo.at(1), certificate));
  if (!signer) throw new MalformedError("The signer's certificate is missing.");

  const attributes = signerInfo.get(0xa0);
  const attribute = (oid: string): Ber | undefined =>
    attributes.children
      .find((candidate) => candidate.at(0).oid === oid)
      ?.at(1)
      .at(0);
  const hash = hashOf(signerInfo.at(2));
  const signed = {
    // The attributes are stored under a context tag, but signed as a SET.
    message: concatBytes(Uint8Array.of(TAG.set), attributes.raw.subarray(1)),
    algorithm: signerInfo.at(4),
    signature: signerInfo.at(5).bytes,
    hash,
  };
  const intact =
    attribute(OID.contentType)?.oid === contentType &&
    equalBytes(attribute(OID.messageDigest)?.bytes ?? new Uint8Array(), hash.digest(content)) &&
    (await verifySignature(signed, signer.publicKey));
  if (!intact) throw new SignatureError('The signature does not match the content.');
  return { contentType, content, signer };
}

import { bytesToHex, equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { Ber, TAG } from './ber';
import { OID } from './oids';
import { type Signed, verifySignature } from './signature';

export interface Certificate {
  der: Uint8Array;
  serialNumber: bigint;
  subject: Ber;
  issuer: Ber;
  /** The subject's two-letter country code, in upper case. Empty where it has none. */
  country: string;
  notAfter: Date;
  publicKey: Ber;
  keyId: Uint8Array | undefined;
  authorityKeyId: Uint8Array | undefined;
  /** Whether it may sign other certificates. */
  isAuthority: boolean;
  /** Its extended key usages. */
  purposes: string[];
  signed: Signed;
}

const attributesOf = (name: Ber): Ber[] => name.children.flatMap((set) => set.children);

/** The value of one attribute of a distinguished name, or an empty string. */
export function nameAttribute(name: Ber, oid: string): string {
  const found = attributesOf(name).find((attribute) => attribute.at(0).oid === oid);
  return found?.at(1).text ?? '';
}

/** Compares names whatever their order, case and string types, which vary within one chip. */
export function sameName(one: Ber, other: Ber): boolean {
  const spell = (name: Ber): string =>
    attributesOf(name)
      .map((attribute) => `${attribute.at(0).oid}=${attribute.at(1).text.trim().toLowerCase()}`)
      .sort()
      .join('\n');
  return spell(one) === spell(other);
}

/**
 * Reads an X.509 certificate, without checking its signature.
 * @throws MalformedError
 */
export function parseCertificate(source: Uint8Array | Ber): Certificate {
  const certificate = source instanceof Ber ? source : Ber.parse(source);
  const body = certificate.at(0);
  const first = body.find(0xa0) ? 1 : 0;
  const subject = body.at(first + 4);
  const extensions = body.find(0xa3)?.at(0).children ?? [];
  const extension = (oid: string): Ber | undefined => {
    const found = extensions.find((candidate) => candidate.at(0).oid === oid);
    return found && Ber.parse(found.at(-1).bytes);
  };
  return {
    der: certificate.raw,
    serialNumber: body.at(first).unsigned,
    subject,
    issuer: body.at(first + 2),
    country: nameAttribute(subject, OID.country).toUpperCase(),
    notAfter: body.at(first + 3).at(1).date,
    publicKey: body.at(first + 5),
    keyId: extension(OID.subjectKeyId)?.bytes,
    authorityKeyId: extension(OID.authorityKeyId)?.find(0x80)?.bytes,
    isAuthority: Boolean(extension(OID.basicConstraints)?.find(TAG.boolean)?.unsigned),
    purposes: extension(OID.extendedKeyUsage)?.children.map((usage) => usage.oid) ?? [],
    signed: {
      message: body.raw,
      algorithm: certificate.at(1),
      signature: certificate.at(2).bytes.subarray(1),
    },
  };
}

/** The SHA-256 of the certificate, in lower-case hex. */
export const fingerprintOf = ({ der }: Certificate): string => bytesToHex(sha256(der));

/** Whether `certificate` says that `authority` issued it: by key identifier, or else by name. */
export function namesAsIssuer(certificate: Certificate, authority: Certificate): boolean {
  return certificate.authorityKeyId && authority.keyId
    ? equalBytes(certificate.authorityKeyId, authority.keyId)
    : sameName(certificate.issuer, authority.subject);
}

/**
 * The one of `authorities` that `certificate` names as its issuer and whose key signed it.
 * @throws UnsupportedError
 */
export async function findIssuer(
  certificate: Certificate,
  authorities: Certificate[],
): Promise<Certificate | undefined> {
  for (const authority of authorities) {
    if (!namesAsIssuer(certificate, authority)) continue;
    if (await verifySignature(certificate.signed, authority.publicKey)) return authority;
  }
  return undefined;
}

import { fromBase64, toBase64 } from '../bytes';
import { type Certificate, namesAsIssuer, parseCertificate } from './certificate';

/** The three ways in which `bytes` can appear inside a longer base64 text. */
function spellings(bytes: Uint8Array): string[] {
  return [0, 1, 2].map((skipped) => {
    const rest = bytes.subarray(skipped);
    return toBase64(rest.subarray(0, rest.length - (rest.length % 3)));
  });
}

/**
 * The roots that `certificate` names as its issuer, out of a set in base64 DER. Only those that
 * mention its authority's key are decoded: all of them would take seconds on a phone.
 * @throws MalformedError where such a root is not a certificate.
 */
export function rootsNamedBy(certificate: Certificate, roots: readonly string[]): Certificate[] {
  const needles = spellings(certificate.authorityKeyId ?? new Uint8Array());
  return roots
    .filter((root) => needles.some((needle) => root.includes(needle)))
    .map((root) => parseCertificate(fromBase64(root)))
    .filter((root) => namesAsIssuer(certificate, root));
}

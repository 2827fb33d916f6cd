import { alpha2Of } from '../countries';
import { MrzError, type MrzReading, readMrz } from '../mrz';
import { MalformedError, UnsupportedError } from '../trust/ber';
import { type Certificate, findIssuer } from '../trust/certificate';
import { OID } from '../trust/oids';
import { rootsNamedBy } from '../trust/root-set';
import { SignatureError } from '../trust/signed-data';
import { type ChipPhoto, photoOf, stripOf } from './data-groups';
import type { ChipFiles } from './read-chip';
import { signerOf } from './security-object';

export type ChipVerdict =
  | { result: 'valid'; holder: MrzReading; photo: ChipPhoto }
  /** The data is not what was signed, or the signer falsely claims one of our roots. */
  | { result: 'invalid'; reason: string }
  /** No root of the issuing state vouches for the signer. That is no sign of forgery. */
  | { result: 'unknown_root' }
  /** Nothing is known to be wrong, but the check can't be finished. */
  | { result: 'uncheckable'; reason: string };

/** What a root appoints keys for, other than signing documents. */
const OTHER_PURPOSES = [
  OID.masterListSigner,
  '2.23.136.1.1.8', // Deviation lists
  '1.3.6.1.5.5.7.3.1', // TLS servers
  '1.3.6.1.5.5.7.3.2', // TLS clients
];

/** Issuers whose roots carry another code than their ISO one, or that have none. */
const OTHER_ROOT_COUNTRIES: Record<string, string[]> = {
  CHN: ['HK', 'MO'],
  RKS: ['KS'],
  UNO: ['ZZ'],
  XOM: ['XO'],
};

const speaksFor = (root: Certificate, state: string): boolean =>
  [alpha2Of(state), ...(OTHER_ROOT_COUNTRIES[state] ?? [])].includes(root.country);

async function judge(files: ChipFiles, roots: readonly string[], now: Date): Promise<ChipVerdict> {
  const signer = await signerOf(files);
  const named = rootsNamedBy(signer, roots);
  const root = await findIssuer(signer, named);
  if (!root) {
    // A state reuses its name for each new key, so only a claim to a key that we hold is false.
    if (signer.authorityKeyId && named.length > 0) {
      throw new SignatureError('The root that the signer names did not appoint it.');
    }
    return { result: 'unknown_root' };
  }
  if (signer.purposes.some((purpose) => OTHER_PURPOSES.includes(purpose))) {
    throw new SignatureError("The signer's certificate is not for documents.");
  }

  // From here on the data is the state's own, so that a fault in it is not a forgery.
  try {
    const holder = readMrz(stripOf(files.dg1), now);
    if (!speaksFor(root, holder.issuingCountry)) return { result: 'unknown_root' };
    if (signer.notAfter < now) return { result: 'uncheckable', reason: 'The signer has expired.' };
    return { result: 'valid', holder, photo: photoOf(files.dg2) };
  } catch (cause) {
    if (!(cause instanceof MrzError || cause instanceof MalformedError)) throw cause;
    return { result: 'uncheckable', reason: cause.message };
  }
}

/**
 * Passive authentication (ICAO 9303 part 11, section 5.1): the data groups' hashes, the signature
 * over them, and the signer's certificate against a root of the state that issued the document.
 * Certificates on the chip are never taken as roots. No content of `files` makes it reject.
 * @param roots The trusted state roots, as base64 DER.
 */
export async function authenticateChip(
  files: ChipFiles,
  roots: readonly string[],
  now: Date,
): Promise<ChipVerdict> {
  try {
    return await judge(files, roots, now);
  } catch (error) {
    if (error instanceof UnsupportedError) return { result: 'uncheckable', reason: error.message };
    if (error instanceof SignatureError || error instanceof MalformedError) {
      return { result: 'invalid', reason: error.message };
    }
    throw error;
  }
}

import { Ber, MalformedError, TAG } from './ber';
import { type Certificate, findIssuer, parseCertificate } from './certificate';
import { OID } from './oids';
import { openSignedData, SignatureError } from './signed-data';

export interface MasterList {
  roots: Certificate[];
  /** The root that vouches for the list's signer. Only a person can tell that it is a state's. */
  anchor: Certificate;
}

/** Room for several thousand roots. */
const MAX_ELEMENTS = 500_000;

/**
 * Opens a CSCA master list (ICAO 9303 part 12). Checks its signature, and that one of its own
 * roots appointed the signer to sign master lists.
 * @throws SignatureError, MalformedError or UnsupportedError
 */
export async function openMasterList(contentInfo: Ber): Promise<MasterList> {
  const { contentType, content, signer } = await openSignedData(contentInfo);
  if (contentType !== OID.masterList) throw new MalformedError('This is not a master list.');
  if (!signer.purposes.includes(OID.masterListSigner)) {
    throw new SignatureError("The signer's certificate is not for master lists.");
  }
  const roots = Ber.parse(content, MAX_ELEMENTS)
    .get(TAG.set)
    .children.map((element) => parseCertificate(element));
  const anchor = await findIssuer(signer, roots);
  if (!anchor) throw new SignatureError("No root in the list issued the signer's certificate.");
  return { roots, anchor };
}

import {
  Ber,
  type Certificate,
  findIssuer,
  MalformedError,
  openMasterList,
  parseCertificate,
  TAG,
} from '@identity-check/common/trust';

export interface RootFile {
  roots: Certificate[];
  /** What the operator must compare with the publisher's own word: each list's root, or each single one. */
  anchors: Certificate[];
}

const PEM_BLOCK = /-----BEGIN [A-Z0-9 ]+-----([A-Za-z0-9+/=\s]+)-----END /g;

function decode(der: Uint8Array): Ber {
  const element = Ber.parse(der);
  if (element.raw.length < der.length)
    throw new MalformedError('More data follows the first item.');
  return element;
}

/** A link certificate is signed by the root before it, so only a self-signed one can be checked. */
async function checkedRoot(element: Ber): Promise<Certificate> {
  const root = parseCertificate(element);
  if (!root.isAuthority || !root.country) {
    throw new Error("The certificate is not a state's root: it must be a CA and name a country.");
  }
  const isLink =
    root.authorityKeyId && root.keyId && Buffer.compare(root.authorityKeyId, root.keyId) !== 0;
  if (!isLink && !(await findIssuer(root, [root]))) {
    throw new Error("The certificate's own signature does not match it.");
  }
  return root;
}

/**
 * The roots in a file: CSCA master lists or single certificates, as DER or as PEM blocks.
 * @throws Error, with a message for the operator, unless all of the file checks.
 */
export async function readRootFile(bytes: Buffer): Promise<RootFile> {
  const blocks = [...bytes.toString('latin1').matchAll(PEM_BLOCK)];
  const items =
    blocks.length > 0 ? blocks.map(([, body = '']) => Buffer.from(body, 'base64')) : [bytes];
  const file: RootFile = { roots: [], anchors: [] };
  try {
    for (const element of items.map(decode)) {
      if (element.at(0).tag === TAG.oid) {
        const { roots, anchor } = await openMasterList(element);
        file.roots.push(...roots);
        file.anchors.push(anchor);
      } else {
        const root = await checkedRoot(element);
        file.roots.push(root);
        file.anchors.push(root);
      }
    }
  } catch (cause) {
    if (!(cause instanceof MalformedError)) throw cause;
    throw new Error('It is not a whole master list or certificate, in DER or PEM.', { cause });
  }
  return file;
}

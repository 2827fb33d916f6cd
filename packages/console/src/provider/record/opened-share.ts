import {
  createShareOpener,
  fromBase64,
  matchingCode,
  type IdentityRecord,
  type SealedShare,
} from '@identity-check/common';

/** A share as staff see it. It lives in memory only. */
export interface OpenedShare {
  id: string;
  sentAt: string;
  deleteAt: string;
  code: string;
  /** Null if it is refused: altered, not a valid record, or sealed to a key that is not held. */
  record: IdentityRecord | null;
}

/** Opens shares addressed to `businessId` with the first of `privateKeys` (base64) that fits. */
export function createReader(
  businessId: string,
  privateKeys: readonly string[],
): (share: SealedShare) => Promise<OpenedShare> {
  const openers = privateKeys.map((key) => createShareOpener(fromBase64(key)));
  const recordOf = async (share: SealedShare) => {
    if (share.businessId !== businessId) return null;
    for (const opener of openers) {
      const record = await (await opener)(share).catch(() => null);
      if (record) return record;
    }
    return null;
  };
  return async (share) => {
    const [code, record] = await Promise.all([matchingCode(share), recordOf(share)]);
    return { id: share.id, sentAt: share.sentAt, deleteAt: share.deleteAt, code, record };
  };
}

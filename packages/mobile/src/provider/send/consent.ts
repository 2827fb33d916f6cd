import { v4 as uuid } from 'uuid';

import {
  deleteAtOf,
  fieldsOf,
  fromBase64,
  matchingCode,
  sealShare,
  toInstant,
  type Business,
  type Category,
  type Holder,
  type IdentityRecord,
  type OptionalField,
} from '@identity-check/common';

import type { IdentityDocument } from '../documents/types';
import { AppError } from '../errors/app-error';
import type { Profile } from '../profile/profile';
import type { LocalShare } from './local-share';

/** What Consent is asked for, whichever of the three ways it came in. */
export type ConsentRequest = {
  businessId: string;
  requestId: string;
  name: string;
  publicKey: string;
  fields: OptionalField[];
  retentionDays: number;
  expiresAt: string;
} & (
  | ({ trust: 'verified' } & Pick<Business, 'category' | 'city' | 'street' | 'postcode'>)
  /** A reception's code that the directory has not been reached to confirm. */
  | { trust: 'unchecked'; category: Category; city: string }
  /** Staff with no account, who typed a name. */
  | { trust: 'unlisted' }
);

export const verifiedBy = ({ category, city, street, postcode }: Business) =>
  ({ trust: 'verified', category, city, street, postcode }) as const;

/** The only way from a stored document towards a record. Its number and pictures stop here. */
export function holderOf(document: IdentityDocument, profile: Profile): Holder {
  const { givenNames, surname, level, birthDate, nationality, sex } = document;
  const { address, children } = profile;
  // Only a valid document gets as far as Consent.
  const documentValid = true;
  return {
    givenNames,
    surname,
    level,
    birthDate,
    nationality,
    sex,
    address,
    children,
    documentValid,
  };
}

export const hasExpired = (request: { expiresAt: string }, now: number): boolean =>
  now > Date.parse(request.expiresAt);

/** Seals the record that was agreed to at `now`, as a pending share. Rejects if that is too late. */
export async function sealConsent(
  request: ConsentRequest,
  record: IdentityRecord,
  childIds: readonly string[],
  now: number,
): Promise<LocalShare> {
  if (hasExpired(request, now)) throw new AppError('request_expired');
  const { businessId, requestId, name, publicKey } = request;
  const sentAt = toInstant(now);
  const deleteAt = deleteAtOf(sentAt, request.retentionDays);
  const meta = {
    id: uuid(),
    businessId,
    requestId,
    fieldsSent: fieldsOf(record),
    sentAt,
    deleteAt,
  };
  const { ciphertext, wrappedKey } = await sealShare(meta, record, fromBase64(publicKey));
  const unchecked =
    request.trust === 'unchecked'
      ? { name, category: request.category, city: request.city, publicKey }
      : null;
  return {
    ...meta,
    businessName: name,
    city: request.trust === 'unlisted' ? null : request.city,
    status: 'pending',
    problem: null,
    revokeQueued: false,
    upload: { ciphertext, wrappedKey, unchecked },
    level: record.level,
    code: await matchingCode({ wrappedKey }),
    childIds: record.children ? [...childIds] : [],
  };
}

import { isExpired } from '@identity-check/common';

import { formatsFor } from '../language/formats';
import { currentLanguage, i18n } from '../language/i18n';
import type { IdentityDocument } from './types';

/** "Passport, Sweden": it names neither the holder nor the number. */
export const documentTitle = ({ kind, issuingCountry }: IdentityDocument): string =>
  i18n.t('documents.named', {
    kind: i18n.t(`setup.kinds.${kind}`),
    country: formatsFor(currentLanguage()).nationality(issuingCountry),
  });

/** When a document expires, or expired, as seen on the day `today`. */
export function expiryText({ expiry }: IdentityDocument, today: string): string {
  const date = formatsFor(currentLanguage()).documentDate(expiry);
  return i18n.t(isExpired(expiry, today) ? 'documents.expired' : 'documents.expires', { date });
}

import { writeReceptionLink, type Business, type StoredRequest } from '@identity-check/common';

/** The link in a screen's or a poster's QR code. `publicKey` is the desk's own. */
export const receptionLink = (
  business: Business,
  publicKey: string,
  request: StoredRequest,
): string =>
  writeReceptionLink(location.origin, {
    businessId: business.id,
    name: business.name,
    category: business.category,
    city: business.city,
    publicKey,
    requestId: request.id,
    fields: request.fields,
    retentionDays: request.retentionDays,
    expiresAt: request.expiresAt,
  });

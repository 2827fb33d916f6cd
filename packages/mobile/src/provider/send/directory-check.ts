import { ApiError, routes, type Api, type Business } from '@identity-check/common';

import { AppError, type Problem } from '../errors/app-error';
import type { Claim } from './local-share';

/** Why the directory's entry does not bear out what a code or an ask claims, or null if it does. */
export function listingProblem(
  business: Business,
  claim: Pick<Claim, 'name' | 'publicKey'> & Partial<Claim>,
): Problem | null {
  const { name, publicKey, category = business.category, city = business.city } = claim;
  if (business.countryCode !== 'FR') return 'not_in_france';
  if (!business.verified) return 'not_verified';
  if (business.publicKey !== publicKey) return 'key_differs';
  const same = business.name === name && business.category === category && business.city === city;
  return same ? null : 'request_mismatch';
}

/**
 * Asks the directory, in one round trip, to confirm a reception's code. Rejects with the reason if
 * it does not. Expiry is left to the caller: it counts at the moment of consent, not of upload.
 */
export async function checkWithDirectory(
  api: Api,
  { businessId, requestId }: { businessId: string; requestId: string },
  claim: Claim,
): Promise<Business> {
  const input = { params: { id: businessId }, query: { requestId } };
  const business = await api(routes.getBusiness, input).catch((error: unknown) => {
    const unlisted = error instanceof ApiError && error.code === 'not_found';
    throw unlisted ? new AppError('not_our_code') : error;
  });
  const problem = listingProblem(business, claim);
  // Replacing a key withdraws its posters, and that is the more useful thing to hear.
  if (business.requestState === 'withdrawn') throw new AppError('request_withdrawn');
  if (problem) throw new AppError(problem);
  if (business.requestState === 'unknown') throw new AppError('request_expired');
  return business;
}

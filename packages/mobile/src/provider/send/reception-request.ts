import { isTransient, readReceptionLink, type Api } from '@identity-check/common';

import { AppError } from '../errors/app-error';
import { hasExpired, verifiedBy, type ConsentRequest } from './consent';
import { checkWithDirectory } from './directory-check';

/** A reception's code taken at its word. Throws if it is not ours, not allowed, or expired. */
export function uncheckedRequest(link: string, now: number): ConsentRequest {
  const request = readReceptionLink(link);
  if (hasExpired(request, now)) throw new AppError('request_expired');
  return { ...request, trust: 'unchecked' };
}

/** The same, confirmed by the directory if that can be reached. Rejects with the reason if not so. */
export async function checkedRequest(
  api: Api,
  link: string,
  now: () => number,
): Promise<ConsentRequest> {
  const request = readReceptionLink(link);
  const business = await checkWithDirectory(api, request, request).catch((error: unknown) => {
    if (!isTransient(error)) throw error;
  });
  // Only now, since the reply has corrected the clock.
  const unchecked = uncheckedRequest(link, now());
  return business ? { ...unchecked, ...verifiedBy(business) } : unchecked;
}

import { deskRoutes, MINUTE_MS, toInstant } from '@identity-check/common';
import { useQuery } from '@tanstack/react-query';

import { receptionLink } from '../../provider/request/reception-link';
import type { Terms } from '../../provider/request/terms';
import { deskApi } from '../../provider/session/session';
import { useNow } from '../platform/useNow';
import { useDesk } from '../session/useDesk';

/** Long enough for a traveller who scans first, and sets the app up afterwards. */
const LIFE_MINUTES = 60;
const RENEWAL_MS = 10 * MINUTE_MS;

/**
 * The link for the QR code on screen, renewed every ten minutes. While a renewal is on its way,
 * the last link stays, for as long as it works.
 */
export function useScreenLink(terms: Terms): { link: string | null; failure: unknown } {
  const { business, key } = useDesk();
  const period = useNow(RENEWAL_MS);
  const subject = JSON.stringify([business.id, key.publicKey, terms]);
  const query = useQuery({
    queryKey: ['screen', subject, period],
    async queryFn() {
      const body = { ...terms, kind: 'screen', lifeMinutes: LIFE_MINUTES } as const;
      return { ...(await deskApi(deskRoutes.createRequest, { body })), ...terms };
    },
    staleTime: Infinity,
    gcTime: RENEWAL_MS,
    refetchInterval: ({ state }) => state.status === 'error' && 5000,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === subject ? last : undefined),
  });
  const request = query.data;
  const works = request && request.expiresAt > toInstant(period + RENEWAL_MS);
  return {
    link: works ? receptionLink(business, key.publicKey, request) : null,
    failure: query.failureReason,
  };
}

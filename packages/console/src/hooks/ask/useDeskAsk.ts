import { askRoutes, type AskState } from '@identity-check/common';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { askAsDesk } from '../../provider/ask/desk-ask';
import { signedAsk } from '../../provider/ask/signed-ask';
import type { ScannedCode } from '../../provider/scanner/scanned-code';
import { deskApi } from '../../provider/session/session';
import { useTerms } from '../request/useTerms';
import { useDesk } from '../session/useDesk';
import { pollInterval } from './ask-polling';

/** Asks the holder of `code` for this desk's fields, once, and follows what becomes of it. */
export function useDeskAsk(
  code: ScannedCode,
): Pick<UseQueryResult<AskState>, 'data' | 'error' | 'failureReason'> {
  const { business, key } = useDesk();
  const [terms] = useTerms();
  const { id: businessId, name } = business;
  // Signed apart from sending, so that a retry sends the same ask and does not spend the code twice.
  const signed = useQuery({
    queryKey: ['signed-ask', useId()],
    queryFn: () => signedAsk(code, { ...terms, businessId, name, publicKey: key.publicKey }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const ask = signed.data;
  const state = useQuery<AskState>({
    queryKey: ['ask', ask?.terms.id],
    queryFn: ask
      ? ({ client, queryKey }) =>
          client.getQueryData(queryKey)
            ? deskApi(askRoutes.getAsk, { params: { id: ask.terms.id } })
            : askAsDesk(ask)
      : skipToken,
    refetchInterval: (query) => pollInterval(query.state.data),
    gcTime: 0,
  });
  return {
    data: state.data,
    error: signed.error ?? state.error,
    failureReason: state.failureReason,
  };
}

import { ApiError, isFinal, shareRoutes, type AskState } from '@identity-check/common';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connect, listen } from '../../provider/api/connection';
import { followGuestAsk, forgetGuestAsk, type GuestAsk } from '../../provider/ask/guest-ask';
import { createReader, type OpenedShare } from '../../provider/record/opened-share';
import { useHasPassed } from '../platform/useNow';
import { pollInterval } from './ask-polling';

interface GuestAskProgress {
  state: AskState | undefined;
  /** Only while the record is live. */
  share: OpenedShare | undefined;
  /** Whether there was a record, and it has been revoked or has expired. */
  gone: boolean;
  /** A refusal, which is final. */
  error: unknown;
  /** Why the last attempt failed, while more are being made. */
  failure: unknown;
}

async function fetchRecord(ask: GuestAsk, id: string): Promise<OpenedShare> {
  const api = connect({ token: () => ask.credential });
  const sealed = await api(shareRoutes.getCiphertext, { params: { id } });
  const opened = await createReader(ask.terms.id, [ask.privateKey])(sealed);
  // The mark is a courtesy to the traveller: the record shows whether or not it gets through.
  if (opened.record) api(shareRoutes.markRead, { params: { id } }).catch(() => undefined);
  return opened;
}

const isPurged = (error: unknown) =>
  error instanceof ApiError && ['unauthorized', 'not_found'].includes(error.code);

/** Sends a stored ask if need be, follows it by push and polling, and opens the answer. */
export function useGuestAsk(ask: GuestAsk): GuestAskProgress {
  const { id } = ask.terms;
  const {
    data: state,
    refetch,
    ...followed
  } = useQuery({
    queryKey: ['ask', id],
    queryFn: () => followGuestAsk(ask),
    refetchInterval: (query) => pollInterval(query.state.data),
  });
  const answer = state?.share;
  const live = answer && !isFinal(answer.status) ? answer : null;
  const opened = useQuery({
    queryKey: ['record', live?.id],
    queryFn: live ? () => fetchRecord(ask, live.id) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const timeIsUp = useHasPassed(opened.data?.deleteAt);
  const purged = isPurged(opened.error) || ((ask.posted || !!state) && isPurged(followed.error));
  const gone = timeIsUp || purged || (!!answer && !live);
  const watching = !gone && pollInterval(state) !== false;

  useEffect(() => {
    if (!watching) return;
    return listen({
      token: ask.credential,
      onEvent: ({ type }) => type !== 'heartbeat' && void refetch(),
      onLive: (connected) => connected || void refetch({ cancelRefetch: false }),
      onUnauthorized: () => void refetch(),
    });
  }, [watching, ask.credential, refetch]);

  useEffect(() => {
    if (gone) forgetGuestAsk(id);
  }, [gone, id]);

  return {
    state,
    share: gone ? undefined : opened.data,
    gone,
    error: followed.error ?? opened.error,
    failure: followed.failureReason ?? opened.failureReason,
  };
}

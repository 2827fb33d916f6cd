import { focusManager, onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { openEventStream, routes, type ServerEvent } from '@identity-check/common';

import { endSession } from '../../provider/account/session';
import { serverOrigin } from '../../provider/api/server-origin';
import { clock } from '../../provider/clock/clock';
import { sharesSlot } from '../../provider/send/local-share';
import { syncShares } from '../../provider/send/sync-shares';
import { useAccount } from '../account/useAccount';
import { useLanguage } from '../language/useLanguage';

const POLL_MS = 20_000;

/** Keeps the queue going and the shares current. Returns whether pushes are arriving. */
export function useServerSync(): boolean {
  const account = useAccount();
  const queries = useQueryClient();
  const { language } = useLanguage();
  const [isLive, setLive] = useState(false);

  useQuery({
    queryKey: ['shares'],
    queryFn: () => syncShares(account.api, account.cell(sharesSlot), clock.now()).then(() => null),
    refetchInterval: !isLive && POLL_MS,
  });

  // Receipts are written in the app's language. If this fails, the next start sets it.
  useEffect(() => {
    account.api(routes.setLocale, { body: { locale: language } }).catch(() => undefined);
  }, [account, language]);

  useEffect(() => {
    const { queue, session } = account;
    const refetch = (subject: string) => void queries.invalidateQueries({ queryKey: [subject] });
    const onEvent = (event: ServerEvent) => {
      if (event.type === 'share') queue.hear(event.id, event.status).catch(() => refetch('shares'));
      if (event.type === 'ask') refetch('asks');
      if (event.type === 'alert') refetch('alerts');
      if (event.type === 'ready') {
        void queue.flush();
        ['shares', 'asks', 'alerts'].forEach(refetch);
      }
    };
    const stream = openEventStream({
      origin: serverOrigin,
      token: session.token,
      connect: (url) => new WebSocket(url),
      onEvent,
      onLive: setLive,
      onUnauthorized: () => void endSession(session.token).catch(() => undefined),
    });
    const resume = (isBack: boolean) => {
      if (!isBack) return;
      stream.wake();
      void queue.flush();
    };
    const stops = [onlineManager.subscribe(resume), focusManager.subscribe(resume), stream.close];
    void queue.flush();
    return () => stops.forEach((stop) => stop());
  }, [account, queries]);

  return isLive;
}

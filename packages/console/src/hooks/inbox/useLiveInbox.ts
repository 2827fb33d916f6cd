import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { clock, listen } from '../../provider/api/connection';
import { nextTask } from '../../provider/inbox/next-task';
import { createInbox, type Inbox } from '../../provider/inbox/inbox';
import type { DeskKey } from '../../provider/key/desk-key';
import { createReader } from '../../provider/record/opened-share';
import { deskApi, endSession } from '../../provider/session/session';
import { useReloadBusiness } from '../session/useDeskQuery';

const POLL_MS = 3000;
/** A poll fetches every record, so a large inbox is polled less often. */
const POLL_MS_PER_RECORD = 4;
const SWEEP_MS = 1000;

const subscribeToNetwork = (listener: () => void) => onlineManager.subscribe(listener);

function poll(inbox: Inbox): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  const again = async () => {
    await inbox.refresh();
    if (stopped) return;
    timer = setTimeout(again, POLL_MS + POLL_MS_PER_RECORD * inbox.get().entries.length);
  };
  void again();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/** The inbox, kept up to date by pushes, or by polling while there are none. */
export function useLiveInbox(
  token: string,
  businessId: string,
  keys: DeskKey['keys'],
): { inbox: Inbox; connectionLost: boolean } {
  const client = useQueryClient();
  const reloadBusiness = useReloadBusiness();
  const inbox = useMemo(
    () =>
      createInbox({
        api: deskApi,
        now: clock.now,
        breathe: nextTask,
        open: createReader(businessId, keys),
      }),
    [businessId, keys],
  );
  const [live, setLive] = useState(false);
  const failed = useSyncExternalStore(inbox.subscribe, () => inbox.get().failed);
  const online = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());

  useEffect(() => {
    const sweeper = setInterval(inbox.sweep, SWEEP_MS);
    const stopListening = listen({
      token,
      onLive: setLive,
      onUnauthorized: () => endSession(token),
      onEvent(event) {
        inbox.hear(event);
        if (event.type === 'ready' || event.type === 'business') void reloadBusiness();
        if (event.type === 'ask') void client.invalidateQueries({ queryKey: ['ask', event.id] });
      },
    });
    return () => {
      clearInterval(sweeper);
      stopListening();
      inbox.halt();
    };
  }, [token, inbox, client, reloadBusiness]);

  const polling = !live || !online || failed;
  useEffect(() => (polling ? poll(inbox) : undefined), [polling, inbox]);

  return { inbox, connectionLost: failed };
}

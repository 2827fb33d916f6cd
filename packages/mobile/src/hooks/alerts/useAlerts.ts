import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS, routes } from '@identity-check/common';

import {
  expiryAlert,
  impersonationAlert,
  readRemindersSlot,
  type Alert,
} from '../../provider/alerts/alerts';
import { comingReminders, dueReminders } from '../../provider/alerts/reminders';
import { today } from '../../provider/clock/clock';
import { documentsSlot } from '../../provider/documents/documents';
import { useAccount, useSlot } from '../account/useAccount';
import { useLanguage } from '../language/useLanguage';
import { useIsPlus } from '../subscription/useEntitlement';

/** The socket's push is what makes an alert prompt. This is for when it is down. */
const POLL_MS = 5 * MINUTE_MS;

interface Alerts {
  /** Newest first. */
  current: Alert[];
  /** The expiry reminders of days to come. */
  coming: Alert[];
  isLoading: boolean;
  /** Why the server's alerts may be missing. */
  error: Error | null;
  reload: () => Promise<unknown>;
  markRead: (alert: Alert) => Promise<unknown>;
}

/** The server's latest impersonation alerts and the phone's reminders. The free tier has none. */
export function useAlerts(): Alerts {
  // Alerts are worded here, so they are made again when the language changes.
  useLanguage();
  const account = useAccount();
  const isPlus = useIsPlus();
  const stored = useSlot(documentsSlot);
  const read = useSlot(readRemindersSlot);
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['alerts', account.id],
    queryFn: () => account.api(routes.listAlerts, { query: {} }),
    enabled: isPlus,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: POLL_MS,
  });
  const day = today();
  const documents = isPlus ? stored : [];
  const current = [
    ...(isPlus && data ? data.items.map(impersonationAlert) : []),
    ...dueReminders(documents, day).map((due) => expiryAlert(due, day, read.includes(due.id))),
  ];
  return {
    current: current.sort((a, b) => b.at - a.at),
    coming: comingReminders(documents, day).map((reminder) => expiryAlert(reminder, day)),
    isLoading,
    error,
    reload: refetch,
    async markRead({ id, cause }) {
      if (cause === 'expiry') return account.cell(readRemindersSlot).update((ids) => [...ids, id]);
      await account.api(routes.readAlert, { params: { id } });
      return refetch();
    },
  };
}

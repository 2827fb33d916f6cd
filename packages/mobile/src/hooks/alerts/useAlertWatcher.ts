import { useEffect, useEffectEvent } from 'react';

import { announceAlerts, announcedSlot } from '../../provider/alerts/announce';
import { notifications } from '../../provider/notifications/notifications';
import { backings } from '../../provider/storage/backings';
import { useAccount } from '../account/useAccount';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useAlerts } from './useAlerts';

/** Keeps the system's notifications in step with the alerts. Mount it once, when signed in. */
export function useAlertWatcher(): void {
  const account = useAccount();
  const { current, coming } = useAlerts();
  const { permission } = useNotificationPermission();
  const announce = useEffectEvent(() => {
    const task = () =>
      announceAlerts({ current, coming }, account.cell(announcedSlot), notifications);
    // The alerts are in the app whatever becomes of their notifications.
    backings.exclusive('announcing', task).catch(console.error);
  });
  const news = JSON.stringify([current, coming, permission]);
  useEffect(() => announce(), [news]);
}

import { useQuery } from '@tanstack/react-query';

import { notifications } from '../../provider/notifications/notifications';
import type { NotificationPermission } from '../../provider/notifications/types';

interface Permission {
  permission: NotificationPermission | undefined;
  request: () => Promise<void>;
}

/** Read again whenever the app comes back, as the system's settings may have changed it. */
export function useNotificationPermission(): Permission {
  const { data, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.permission(),
    networkMode: 'always',
    staleTime: 0,
  });
  async function request() {
    await notifications.requestPermission();
    await refetch();
  }
  return { permission: data, request };
}

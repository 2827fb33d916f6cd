import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { backoffMs, isTransient } from '@identity-check/common';

import { watchNetwork } from '../provider/network/network-state';

/** One for each session. Calls go out whatever the network state says: it can be wrong. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 2 && isTransient(error),
        retryDelay: backoffMs,
      },
      mutations: { networkMode: 'always' },
    },
  });

/** Ties queries to the network state and the app's focus. Returns the way to stop. */
export function followDevice(): () => void {
  const stopWatching = watchNetwork((online) => onlineManager.setOnline(online));
  const focus = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopWatching();
    focus.remove();
  };
}

import { backoffMs, isTransient } from '@identity-check/common';
import { QueryClient } from '@tanstack/react-query';

/** Calls go out whatever the browser believes of the network, since it can be wrong. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (_, error) => isTransient(error),
      retryDelay: backoffMs,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

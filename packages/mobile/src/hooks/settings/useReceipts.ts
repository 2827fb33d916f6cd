import { useQuery, useQueryClient } from '@tanstack/react-query';

import { routes, type User } from '@identity-check/common';

import { currentLanguage } from '../../provider/language/i18n';
import { useAccount } from '../account/useAccount';

interface Receipts {
  /** The server's record, once it has answered. */
  user: User | undefined;
  error: Error | null;
  reload: () => Promise<unknown>;
  /** Gives the server the address, and has a code mailed to it. */
  start: (email: string) => Promise<void>;
  confirm: (code: string) => Promise<void>;
  /** Has the server forget the address. */
  stop: () => Promise<void>;
}

export function useReceipts(): Receipts {
  const { id, api } = useAccount();
  const client = useQueryClient();
  const queryKey = ['me', id];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => api(routes.me),
    networkMode: 'always',
    gcTime: 0,
  });
  const keep = (user: User) => void client.setQueryData(queryKey, user);
  return {
    user: data,
    error,
    reload: refetch,
    async start(email) {
      await api(routes.setLocale, { body: { locale: currentLanguage() } });
      keep(await api(routes.setReceiptEmail, { body: { email } }));
    },
    confirm: async (code) => keep(await api(routes.confirmReceiptEmail, { body: { code } })),
    stop: async () => keep(await api(routes.setReceiptEmail, { body: { email: null } })),
  };
}

import { deskRoutes, MINUTE_MS, type Desk } from '@identity-check/common';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { vault } from '../../provider/key/browser-vault';
import { loadDeskKey, type DeskKey } from '../../provider/key/desk-key';
import { deskApi } from '../../provider/session/session';

/** The operator verifies from a command line, which may push nothing. */
const AWAITING_POLL_MS = 5000;

export interface LoadedDesk {
  desk: Desk;
  key: DeskKey | null;
  /** Why `key` is null, if that is not simply because this browser has none. */
  keyError?: unknown;
}

/** The member, the business and this browser's key, read together so that they always agree. */
export const useDeskQuery = (token: string): UseQueryResult<LoadedDesk> =>
  useQuery({
    queryKey: ['business', 'desk', token],
    async queryFn(): Promise<LoadedDesk> {
      const desk = await deskApi(deskRoutes.getDesk);
      return loadDeskKey(vault, desk.business).then(
        (key) => ({ desk, key }),
        (keyError: unknown) => ({ desk, key: null, keyError }),
      );
    },
    refetchInterval: ({ state }) =>
      state.data?.desk.business.verified ? MINUTE_MS : AWAITING_POLL_MS,
  });

/** Reads the desk, its key, its staff and its posters again. */
export function useReloadBusiness(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(() => client.invalidateQueries({ queryKey: ['business'] }), [client]);
}

import { deskRoutes, MAX_PAGE_SIZE, type StoredRequest } from '@identity-check/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Terms } from '../../provider/request/terms';
import { deskApi } from '../../provider/session/session';
import { useDesk } from '../session/useDesk';
import { useReloadBusiness } from '../session/useDeskQuery';

const MINUTES_A_DAY = 24 * 60;

interface Posters {
  list: UseQueryResult<StoredRequest[]>;
  create(terms: Terms, lifeDays: number): Promise<StoredRequest>;
  withdraw(id: string): Promise<void>;
}

async function fetchPosters(cursor?: string): Promise<StoredRequest[]> {
  const page = await deskApi(deskRoutes.listPosters, { query: { cursor, limit: MAX_PAGE_SIZE } });
  return page.next ? [...page.items, ...(await fetchPosters(page.next))] : page.items;
}

/** The posters that still work. */
export function usePosters(): Posters {
  const { business } = useDesk();
  const reload = useReloadBusiness();
  return {
    list: useQuery({
      queryKey: ['business', 'posters', business.id],
      queryFn: () => fetchPosters(),
    }),
    async create(terms, lifeDays) {
      const poster = await deskApi(deskRoutes.createRequest, {
        body: { ...terms, kind: 'poster', lifeMinutes: lifeDays * MINUTES_A_DAY },
      });
      void reload();
      return poster;
    },
    async withdraw(id) {
      await deskApi(deskRoutes.withdrawRequest, { params: { id } });
      await reload();
    },
  };
}

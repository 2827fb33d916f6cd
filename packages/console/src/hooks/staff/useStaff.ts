import { deskRoutes, type RouteReply } from '@identity-check/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deskApi } from '../../provider/session/session';
import { useDesk } from '../session/useDesk';
import { useReloadBusiness } from '../session/useDeskQuery';

export type Invitation = RouteReply<typeof deskRoutes.invite>;

interface Staff {
  list: UseQueryResult<RouteReply<typeof deskRoutes.listStaff>>;
  invite(label: string): Promise<Invitation>;
  /** Cancels an invitation, or removes a member and signs them out everywhere. */
  remove(id: string): Promise<void>;
}

/** The members and open invitations, for the owner. */
export function useStaff(): Staff {
  const { business } = useDesk();
  const reload = useReloadBusiness();
  return {
    list: useQuery({
      queryKey: ['business', 'staff', business.id],
      queryFn: () => deskApi(deskRoutes.listStaff),
    }),
    async invite(label) {
      const invitation = await deskApi(deskRoutes.invite, { body: { label } });
      void reload();
      return invitation;
    },
    async remove(id) {
      await deskApi(deskRoutes.removeStaff, { params: { id } });
      await reload();
    },
  };
}

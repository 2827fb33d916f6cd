import { routes, type RouteReply } from '@identity-check/common';

import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import { readBusiness, toBusiness } from './businesses';

type RequestState = RouteReply<typeof routes.getBusiness>['requestState'];

export function directoryRoutes({ db, now }: Services, on: Register): void {
  async function requestState(businessId: string, requestId: string): Promise<RequestState> {
    const request = await db
      .selectFrom('requests')
      .select(['withdrawn', 'expires_at'])
      .where('id', '=', requestId)
      .where('business_id', '=', businessId)
      .executeTakeFirst();
    if (!request) return 'unknown';
    if (request.withdrawn) return 'withdrawn';
    return request.expires_at <= now() ? 'expired' : 'open';
  }

  on(routes.getBusiness, async ({ params, query }) => ({
    ...toBusiness(await readBusiness(db, params.id)),
    requestState: query.requestId ? await requestState(params.id, query.requestId) : undefined,
  }));

  on(routes.health, async () => {
    await db.selectFrom('meta').select('name').limit(1).execute();
    return OK;
  });
}

import { ApiError, routes, UNLISTED_RETENTION_DAYS, type AskState } from '@identity-check/common';

import type { AskRow } from '../database/tables';
import { directoryRefusal, readBusiness } from '../directory/businesses';
import { notFound } from '../http/errors';
import type { Register } from '../http/register';
import type { Services } from '../services';
import { statusOf, SUMMARY_COLUMNS } from '../shares/rows';
import { makeAsk } from './make-ask';
import { stateOf } from './rows';

/** The routes of staff who scanned a traveller's code. */
export function askerRoutes(services: Services, on: Register): void {
  const { db, now } = services;

  async function toState(ask: AskRow): Promise<AskState> {
    const share =
      ask.share_id &&
      (await db
        .selectFrom('shares')
        .select(SUMMARY_COLUMNS)
        .where('id', '=', ask.share_id)
        .where('user_id', '=', ask.user_id)
        .executeTakeFirst());
    return {
      state: stateOf(ask, now()),
      share: share ? { id: share.id, status: statusOf(share, now()) } : null,
    };
  }

  on(routes.askAsGuest, async ({ body }) => {
    const { via, businessId, retentionDays } = body.terms;
    if (via !== 'my_qr' || businessId !== null) {
      throw new ApiError('forbidden', 'Only a signed-in desk may scan a pass or name a business.');
    }
    if (retentionDays !== UNLISTED_RETENTION_DAYS) {
      throw new ApiError('invalid', `retentionDays must be ${UNLISTED_RETENTION_DAYS}.`);
    }
    return toState(await makeAsk(services, body));
  });

  on(routes.askAsDesk, async ({ caller, body }) => {
    const business = await readBusiness(db, caller.businessId);
    const refusal = directoryRefusal(business);
    if (refusal) throw refusal;
    const { businessId, name, publicKey } = body.terms;
    if (businessId !== business.id || name !== business.name || publicKey !== business.public_key) {
      throw new ApiError('request_mismatch', "The id, name or key is not the directory's.");
    }
    return toState(await makeAsk(services, body));
  });

  on(routes.getAsk, async ({ caller, params }) => {
    const asks = db.selectFrom('asks').selectAll().where('id', '=', params.id);
    const own =
      caller.kind === 'ask'
        ? asks.where('id', '=', caller.askId)
        : asks.where('business_id', '=', caller.businessId);
    return toState((await own.executeTakeFirst()) ?? notFound());
  });
}

import { randomUUID } from 'node:crypto';

import { routes } from '@identity-check/common';

import { askerOf } from '../asks/rows';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import { announceShare, UNPURGED } from '../shares/rows';
import { exportAccount } from './export';
import { readUser } from './users';

export function accountRoutes(services: Services, on: Register): void {
  const { db, bus, limits, now, erase } = services;

  on(routes.me, ({ caller }) => readUser(db, caller.userId));

  on(routes.setLocale, async ({ caller, body }) => {
    await db.updateTable('users').set(body).where('id', '=', caller.userId).execute();
    return readUser(db, caller.userId);
  });

  on(routes.contact, async ({ caller, body }) => {
    limits.spend('contact', caller.userId);
    await db
      .insertInto('messages')
      .values({ ...body, id: randomUUID(), user_id: caller.userId, created_at: now() })
      .execute();
    return OK;
  });

  on(routes.exportAccount, ({ caller }) => exportAccount(db, caller.userId, now()));

  on(routes.deleteAccount, async ({ caller: { userId } }) => {
    const { live, asks } = await db.transaction().execute(async (trx) => {
      const live = await trx
        .deleteFrom('shares')
        .where('user_id', '=', userId)
        .where(...UNPURGED)
        .returning(['id', 'user_id', 'business_id', 'request_id'])
        .execute();
      const asks = await trx
        .deleteFrom('asks')
        .where('user_id', '=', userId)
        .returning(['id', 'business_id'])
        .execute();
      await trx.deleteFrom('users').where('id', '=', userId).execute();
      return { live, asks };
    });
    await Promise.all([
      ...live.map((share) => announceShare(bus, { ...share, status: 'revoked' })),
      ...asks.map((ask) => bus.publish([askerOf(ask)], { type: 'recheck' })),
      bus.publish([userId], { type: 'recheck' }),
      erase(),
    ]);
    return OK;
  });
}

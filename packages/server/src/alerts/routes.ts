import { routes, toInstant, type ServerAlert } from '@identity-check/common';

import { readPage } from '../database/paging';
import type { AlertRow } from '../database/tables';
import { notFound } from '../http/errors';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';

export const toAlert = (row: AlertRow): ServerAlert => ({
  id: row.id,
  type: 'impersonation',
  cause: row.cause,
  businessName: row.business_name,
  createdAt: toInstant(row.created_at),
  readAt: row.read_at === null ? null : toInstant(row.read_at),
});

export function alertRoutes({ db, now }: Services, on: Register): void {
  on(routes.listAlerts, ({ caller, query }) => {
    const alerts = db.selectFrom('alerts').selectAll().where('user_id', '=', caller.userId);
    return readPage(alerts, 'created_at', query, toAlert);
  });

  on(routes.readAlert, async ({ caller, params }) => {
    const { numUpdatedRows } = await db
      .updateTable('alerts')
      .set((eb) => ({ read_at: eb.fn.coalesce('read_at', eb.val(now())) }))
      .where('id', '=', params.id)
      .where('user_id', '=', caller.userId)
      .executeTakeFirstOrThrow();
    return numUpdatedRows ? OK : notFound();
  });
}

import { routes } from '@identity-check/common';

import type { Identity } from '../auth/sessions';
import { readPage } from '../database/paging';
import { notFound } from '../http/errors';
import type { Register } from '../http/register';
import type { Services } from '../services';
import { revokeShare } from './revoke';
import {
  announceShare,
  NEWS_COLUMNS,
  statusOf,
  SUMMARY_COLUMNS,
  toEnvelope,
  toSummary,
} from './rows';
import { createSender } from './send';

export function shareRoutes(services: Services, on: Register): void {
  const { db, bus, now } = services;
  const send = createSender(services);

  /** The share, for its sender or its recipient. */
  async function readShare(caller: Identity, id: string) {
    const shares = db
      .selectFrom('shares')
      .selectAll()
      .where('id', '=', id)
      .where('digest', 'is not', null);
    const answerTo = (askId: string) =>
      db.selectFrom('asks').select('share_id').where('asks.id', '=', askId);
    const own =
      caller.kind === 'traveller'
        ? shares.where('user_id', '=', caller.userId)
        : caller.kind === 'staff'
          ? shares.where('business_id', '=', caller.businessId)
          : shares.where('id', 'in', answerTo(caller.askId));
    return (await own.executeTakeFirst()) ?? notFound();
  }

  on(routes.sendShare, async ({ caller, body }) => {
    const { id, status } = await send(caller.userId, body);
    return { id, status };
  });

  on(routes.revokeShare, async ({ caller, params: { id } }) => ({
    id,
    status: await revokeShare(services, caller.userId, id),
  }));

  on(routes.listShares, ({ caller, query }) => {
    const shares = db
      .selectFrom('shares')
      .select(SUMMARY_COLUMNS)
      .where('user_id', '=', caller.userId)
      .where('digest', 'is not', null);
    return readPage(shares, 'sent_at', query, (row) => toSummary(row, now()));
  });

  on(
    routes.getCiphertext,
    async ({ caller, params }) =>
      toEnvelope(await readShare(caller, params.id), now()) ?? notFound(),
  );

  on(routes.markRead, async ({ caller, params: { id } }) => {
    await readShare(caller, id);
    const changed = await db
      .updateTable('shares')
      .set({ status: 'read' })
      .where('id', '=', id)
      .where('status', '=', 'delivered')
      .where('delete_at', '>', now())
      .returning(NEWS_COLUMNS)
      .executeTakeFirst();
    if (changed) await announceShare(bus, changed);
    return { id, status: changed?.status ?? statusOf(await readShare(caller, id), now()) };
  });
}

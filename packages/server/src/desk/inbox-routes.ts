import { routes, type InboxItem } from '@identity-check/common';

import { readPage } from '../database/paging';
import type { ShareRow } from '../database/tables';
import { notFound } from '../http/errors';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import { toEnvelope, UNPURGED } from '../shares/rows';

function toItem(row: ShareRow, now: number): InboxItem | null {
  const envelope = toEnvelope(row, now);
  const status = row.status === 'read' ? 'read' : 'delivered';
  return envelope && { ...envelope, status, handled: row.handled === 1 };
}

export function inboxRoutes({ db, bus, now }: Services, on: Register): void {
  const liveShares = (businessId: string) =>
    db
      .selectFrom('shares')
      .selectAll()
      .where('business_id', '=', businessId)
      .where(...UNPURGED)
      .where('delete_at', '>', now());

  on(routes.listInbox, async ({ caller, query }) => {
    const shares = liveShares(caller.businessId);
    const { items, next } = await readPage(shares, 'sent_at', query, (row) => toItem(row, now()));
    return { items: items.filter((item) => item !== null), next };
  });

  on(routes.getInboxItem, async ({ caller, params }) => {
    const row = await liveShares(caller.businessId).where('id', '=', params.id).executeTakeFirst();
    return (row && toItem(row, now())) ?? notFound();
  });

  on(routes.setHandled, async ({ caller, params: { id }, body: { handled } }) => {
    const { numUpdatedRows } = await db
      .updateTable('shares')
      .set({ handled: handled ? 1 : 0 })
      .where('id', '=', id)
      .where('business_id', '=', caller.businessId)
      .where(...UNPURGED)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) notFound();
    await bus.publish([caller.businessId], { type: 'handled', id, handled });
    return OK;
  });
}

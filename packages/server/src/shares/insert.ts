import type { Db, ShareRow } from '../database/tables';

/** Stores the rows whose id is neither taken nor tombstoned, and gives those back. */
export async function insertShares(db: Db, rows: ShareRow[]): Promise<ShareRow[]> {
  // One row an id, in one order on every instance, so that two batches can't deadlock.
  const distinct = [...new Map(rows.map((row) => [row.id, row])).values()];
  distinct.sort((a, b) => (a.id < b.id ? -1 : 1));
  if (distinct.length === 0) return [];
  const inserted = await db
    .insertInto('shares')
    .values(distinct)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const ids = new Set(inserted.map(({ id }) => id));
  return distinct.filter(({ id }) => ids.has(id));
}

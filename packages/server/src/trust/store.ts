import { toBase64 } from '@identity-check/common';
import { type Certificate, fingerprintOf } from '@identity-check/common/trust';

import type { Db, Tables } from '../database/tables';

/** Well inside the number of values that one statement may bind. */
const ROWS_PER_INSERT = 500;

/** Trusts these roots, all of them or none. Resolves to how many were not trusted yet. */
export function addRoots(db: Db, roots: Certificate[]): Promise<number> {
  const rows = roots.map((root) => ({
    fingerprint: fingerprintOf(root),
    country: root.country,
    der: toBase64(root.der),
  }));
  return db.transaction().execute(async (transaction) => {
    let added = 0;
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const inserted = await transaction
        .insertInto('trust_roots')
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflict((conflict) => conflict.column('fingerprint').doNothing())
        .returning('fingerprint')
        .execute();
      added += inserted.length;
    }
    return added;
  });
}

/** Every trusted root, by country, with its certificate as base64 DER. */
export const listRoots = (db: Db): Promise<Tables['trust_roots'][]> =>
  db.selectFrom('trust_roots').selectAll().orderBy('country').orderBy('fingerprint').execute();

/** Stops trusting a root. Resolves to false if it was not trusted. */
export async function removeRoot(db: Db, fingerprint: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('trust_roots')
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

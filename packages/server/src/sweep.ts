import { setImmediate } from 'node:timers/promises';

import { HISTORY_MS, HOUR_MS } from '@identity-check/common';
import { sql } from 'kysely';

import { KEPT_PAST_EXPIRY_MS } from './asks/make-ask';
import { batched } from './batched';
import type { Db, Tables } from './database/tables';
import type { Services } from './services';
import { announceShare, NEWS_COLUMNS, PURGED, UNPURGED } from './shares/rows';

export const SWEEP_BATCH = 500;
/** A share is refused once it is due, but by a clock that may be behind this instance's. */
const OVERLAP_MS = HOUR_MS;

/** Rows go once `column` is `keptMs` in the past. */
const LIFETIMES: { table: keyof Tables; key: string[]; column: string; keptMs: number }[] = [
  { table: 'shares', key: ['id', 'user_id'], column: 'delete_at', keptMs: HISTORY_MS },
  { table: 'shares', key: ['id', 'user_id'], column: 'revoked_at', keptMs: HISTORY_MS },
  { table: 'alerts', key: ['id'], column: 'created_at', keptMs: HISTORY_MS },
  { table: 'requests', key: ['id'], column: 'expires_at', keptMs: KEPT_PAST_EXPIRY_MS },
  { table: 'asks', key: ['id'], column: 'expires_at', keptMs: KEPT_PAST_EXPIRY_MS },
  { table: 'sessions', key: ['token_hash'], column: 'expires_at', keptMs: 0 },
  { table: 'qr_tokens', key: ['token_hash'], column: 'expires_at', keptMs: 0 },
  { table: 'challenges', key: ['challenge'], column: 'expires_at', keptMs: 0 },
  { table: 'invitations', key: ['id'], column: 'expires_at', keptMs: 0 },
  { table: 'email_codes', key: ['user_id'], column: 'expires_at', keptMs: 0 },
];

async function deleteBatch(db: Db, lifetime: (typeof LIFETIMES)[number], now: number) {
  const table = sql.table(lifetime.table);
  const column = sql.ref(lifetime.column);
  const key = sql.join(lifetime.key.map((name) => sql.ref(name)));
  const { numAffectedRows } = await sql`
    delete from ${table} where (${key}) in (
      select ${key} from ${table} where ${column} <= ${now - lifetime.keptMs}
      order by ${column} limit ${SWEEP_BATCH})`.execute(db);
  return Number(numAffectedRows);
}

/**
 * Purges a batch of the shares that fell due from `since` on. Gives where the next batch starts, or
 * null if none is left.
 */
export async function expireBatch(services: Services, since: number): Promise<number | null> {
  const { db, bus, erase } = services;
  const now = services.now();
  const last = await db
    .selectFrom('shares')
    .select('delete_at')
    .where('delete_at', '>=', since)
    .where('delete_at', '<=', now)
    .orderBy('delete_at')
    .limit(1)
    .offset(SWEEP_BATCH - 1)
    .executeTakeFirst();
  const expired = await db
    .updateTable('shares')
    .set({ ...PURGED, status: 'expired' })
    .where('delete_at', '>=', since)
    .where('delete_at', '<=', last?.delete_at ?? now)
    .where(...UNPURGED)
    .returning(NEWS_COLUMNS)
    .execute();
  await Promise.all([erase(), ...expired.map((share) => announceShare(bus, share))]);
  return last ? last.delete_at + 1 : null;
}

/**
 * Gives the function that purges and deletes all that is due, a batch at a time. Its first run
 * looks at every share that is past its date. Several instances may run it at once.
 */
export function createSweep(services: Services, signal: AbortSignal): () => Promise<void> {
  const { db, now, erase } = services;
  let sweptTo = 0;
  const sweep = batched<null, void>(async () => {
    const startedAt = now();
    let since: number | null = Math.min(sweptTo, startedAt) - OVERLAP_MS;
    while (since !== null && !signal.aborted) since = await expireBatch(services, since);
    sweptTo = startedAt;
    for (const lifetime of LIFETIMES) {
      while (!signal.aborted && (await deleteBatch(db, lifetime, now())) === SWEEP_BATCH) {
        await setImmediate();
      }
    }
    await erase();
  });
  return () => sweep(null);
}

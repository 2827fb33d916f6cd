import { setImmediate } from 'node:timers/promises';

import { HISTORY_MS } from '@identity-check/common';
import { sql } from 'kysely';

import { KEPT_PAST_EXPIRY_MS } from './asks/make-ask';
import type { Db, Tables } from './database/tables';
import type { Services } from './services';
import { announceShare, NEWS_COLUMNS, PURGED } from './shares/rows';

export const SWEEP_BATCH = 500;

/** Rows go once `column` is `keptMs` in the past. */
const LIFETIMES: { table: keyof Tables; key: string[]; column: string; keptMs: number }[] = [
  { table: 'shares', key: ['id', 'user_id'], column: 'purged_at', keptMs: HISTORY_MS },
  { table: 'alerts', key: ['id'], column: 'created_at', keptMs: HISTORY_MS },
  { table: 'requests', key: ['id'], column: 'expires_at', keptMs: KEPT_PAST_EXPIRY_MS },
  { table: 'asks', key: ['id'], column: 'expires_at', keptMs: KEPT_PAST_EXPIRY_MS },
  { table: 'sessions', key: ['token_hash'], column: 'expires_at', keptMs: 0 },
  { table: 'qr_tokens', key: ['token_hash'], column: 'expires_at', keptMs: 0 },
  { table: 'challenges', key: ['challenge'], column: 'expires_at', keptMs: 0 },
  { table: 'invitations', key: ['id'], column: 'expires_at', keptMs: 0 },
  { table: 'email_codes', key: ['user_id'], column: 'expires_at', keptMs: 0 },
];

/** Purges one batch of the shares that are due, and says how many. */
export async function expireBatch({ db, bus, now, erase }: Services): Promise<number> {
  const due = db
    .selectFrom('shares')
    .select('id')
    .where('purged_at', 'is', null)
    .where('delete_at', '<=', now())
    .orderBy('delete_at')
    .limit(SWEEP_BATCH);
  const expired = await db
    .updateTable('shares')
    .set((eb) => ({ ...PURGED, status: 'expired', purged_at: eb.ref('delete_at') }))
    .where('id', 'in', due)
    // The same as `purged_at is null`, in words that can't lead a planner to a partial index.
    .where('status', 'in', ['delivered', 'read'])
    .returning(NEWS_COLUMNS)
    .execute();
  await Promise.all([erase(), ...expired.map((share) => announceShare(bus, share))]);
  return expired.length;
}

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

/** Purges and deletes all that is due, a batch at a time. Several instances may run it at once. */
export async function sweep(services: Services, signal: AbortSignal): Promise<void> {
  const steps = [
    () => expireBatch(services),
    ...LIFETIMES.map((lifetime) => () => deleteBatch(services.db, lifetime, services.now())),
  ];
  for (const step of steps) {
    while (!signal.aborted && (await step()) === SWEEP_BATCH) await setImmediate();
  }
}

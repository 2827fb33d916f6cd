import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@identity-check/common';
import { sql } from 'kysely';

import type { ShareRow } from '../database/tables';
import type { Services } from '../services';

const WINDOW_MS = 10 * MINUTE_MS;
const USUAL_SENDS = 3;

const isBurst = (times: number[]) =>
  times
    .sort((a, b) => a - b)
    .some((time, at) => (times[at + USUAL_SENDS] ?? Infinity) - time <= WINDOW_MS);

const isNear = (column: string) =>
  sql<boolean>`${sql.ref(column)} between fresh.sent_at - ${sql.lit(WINDOW_MS)}
    and fresh.sent_at + ${sql.lit(WINDOW_MS)}`;

/**
 * Raises one alert for a burst of more than three sends in ten minutes among these new shares and
 * their neighbours. It goes by `sentAt`, so a queue that empties at once raises nothing.
 */
export async function flagManySends({ db, bus, now }: Services, shares: ShareRow[]): Promise<void> {
  const ids = shares.map(({ id }) => id);
  const sendsNearby = sql<string | null>`(
    select case when count(*) > ${sql.lit(USUAL_SENDS)}
      then string_agg(cast(other.sent_at as text), ',') end
    from shares as other
    where other.user_id = fresh.user_id and other.digest is not null and ${isNear('other.sent_at')})`;
  const alreadyFlagged = sql<boolean>`exists (
    select 1 from alerts
    where alerts.user_id = fresh.user_id and cause = 'many_sends' and ${isNear('event_at')})`;
  const unflagged = await db
    .selectFrom('shares as fresh')
    .select(['user_id', 'sent_at', sendsNearby.as('times')])
    .where('id', 'in', ids)
    .where('digest', 'is not', null)
    .where(({ not }) => not(alreadyFlagged))
    .execute();

  const bursts: { user_id: string; event_at: number }[] = [];
  for (const { user_id, sent_at, times } of unflagged) {
    if (!times || !isBurst(times.split(',').map(Number))) continue;
    const isKnown = bursts.some(
      (burst) => burst.user_id === user_id && Math.abs(burst.event_at - sent_at) <= WINDOW_MS,
    );
    if (!isKnown) bursts.push({ user_id, event_at: sent_at });
  }
  if (bursts.length === 0) return;

  const alert = { cause: 'many_sends' as const, created_at: now() };
  await db
    .insertInto('alerts')
    .values(bursts.map((burst) => ({ ...burst, ...alert, id: randomUUID() })))
    .execute();
  await Promise.all(bursts.map(({ user_id }) => bus.publish([user_id], { type: 'alert' })));
}

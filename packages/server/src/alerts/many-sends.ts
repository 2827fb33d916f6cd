import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@identity-check/common';
import { sql } from 'kysely';

import type { ShareRow } from '../database/tables';
import type { Services } from '../services';

const WINDOW_MS = 10 * MINUTE_MS;
const USUAL_SENDS = 3;

const isBurst = (times: number[]) =>
  times.some((time, at) => (times[at + USUAL_SENDS] ?? Infinity) - time <= WINDOW_MS);

const isNear = (column: string) =>
  sql<boolean>`${sql.ref(column)} between fresh.sent_at - ${sql.lit(WINDOW_MS)}
    and fresh.sent_at + ${sql.lit(WINDOW_MS)}`;

/**
 * Raises one alert for a burst of more than three sends in ten minutes among these new shares and
 * their neighbours. It goes by `sentAt`, so a queue that empties at once raises nothing.
 */
export async function flagManySends({ db, bus, now }: Services, shares: ShareRow[]): Promise<void> {
  const ids = shares.map(({ id }) => id);
  const nearby = await db
    .selectFrom('shares as fresh')
    .innerJoin('shares as other', 'other.user_id', 'fresh.user_id')
    .select(['fresh.id', 'other.sent_at'])
    .where('fresh.id', 'in', ids)
    .where('fresh.digest', 'is not', null)
    .where('other.digest', 'is not', null)
    .where(isNear('other.sent_at'))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('alerts')
            .select('alerts.id')
            .whereRef('alerts.user_id', '=', 'fresh.user_id')
            .where('cause', '=', 'many_sends')
            .where(isNear('alerts.event_at')),
        ),
      ),
    )
    .orderBy('other.sent_at')
    .execute();

  const bursts: { user_id: string; event_at: number }[] = [];
  for (const { id, user_id, sent_at } of shares) {
    const times = nearby.filter((row) => row.id === id).map((row) => row.sent_at);
    const isKnown = bursts.some(
      (burst) => burst.user_id === user_id && Math.abs(burst.event_at - sent_at) <= WINDOW_MS,
    );
    if (!isKnown && isBurst(times)) bursts.push({ user_id, event_at: sent_at });
  }
  if (bursts.length === 0) return;

  const alert = { cause: 'many_sends' as const, created_at: now() };
  await db
    .insertInto('alerts')
    .values(bursts.map((burst) => ({ ...burst, ...alert, id: randomUUID() })))
    .execute();
  await Promise.all(bursts.map(({ user_id }) => bus.publish([user_id], { type: 'alert' })));
}

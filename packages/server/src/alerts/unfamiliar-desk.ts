import { randomUUID } from 'node:crypto';

import type { Db } from '../database/tables';

interface Meeting {
  user_id: string;
  desk_hash: string;
}

/** Raises an alert, and says so, if the traveller has never consented to the desk. */
export async function flagUnfamiliarDesk(
  db: Db,
  meeting: Meeting,
  businessName: string,
  now: number,
): Promise<boolean> {
  const familiar = await db
    .selectFrom('familiar_desks')
    .select('desk_hash')
    .where((eb) => eb.and(meeting))
    .executeTakeFirst();
  if (familiar) return false;
  await db
    .insertInto('alerts')
    .values({
      ...meeting,
      id: randomUUID(),
      cause: 'unfamiliar_desk',
      business_name: businessName,
      event_at: now,
      created_at: now,
    })
    .execute();
  return true;
}

/** Consent makes a desk familiar, and clears its alerts. */
export async function befriendDesk(db: Db, meeting: Meeting): Promise<void> {
  await db
    .insertInto('familiar_desks')
    .values(meeting)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .deleteFrom('alerts')
    .where((eb) => eb.and(meeting))
    .execute();
}

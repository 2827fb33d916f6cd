import type { StoredStatus } from '@identity-check/common';
import { sql } from 'kysely';

import type { Services } from '../services';
import { announceShare, NEWS_COLUMNS, PURGED } from './rows';

/**
 * Purges this account's share or, in the same statement, leaves a tombstone if it has none of that
 * id. Another account's share is neither touched nor revealed. A final status stays as it is.
 */
export async function revokeShare(
  { db, bus, now, erase }: Services,
  userId: string,
  id: string,
): Promise<StoredStatus> {
  const time = now();
  const share = await db
    .insertInto('shares')
    .values({
      id,
      user_id: userId,
      business_id: id,
      request_id: id,
      fields: '',
      sent_at: time,
      delete_at: time,
      status: 'revoked',
      handled: 0,
      business_name: '',
      revoked_at: time,
    })
    .onConflict((conflict) =>
      conflict.columns(['id', 'user_id']).doUpdateSet({
        ...PURGED,
        status: sql`case when shares.ciphertext is null then shares.status
          when shares.delete_at <= ${time} then 'expired' else 'revoked' end`,
        revoked_at: sql`coalesce(shares.revoked_at, ${time})`,
      }),
    )
    .returning([...NEWS_COLUMNS, 'digest'])
    .executeTakeFirstOrThrow();
  await Promise.all([erase(), share.digest && announceShare(bus, share)]);
  return share.status;
}

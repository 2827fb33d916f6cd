import { ApiError, toInstant, type User } from '@identity-check/common';

import type { Db } from '../database/tables';

/** Throws `unauthorized` if the account has just been deleted. */
export async function readUser(db: Db, id: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new ApiError('unauthorized', 'The account is gone.');
  return {
    id,
    locale: row.locale,
    email: row.email,
    emailConfirmed: row.email_confirmed === 1,
    createdAt: toInstant(row.created_at),
  };
}

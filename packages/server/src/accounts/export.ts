import { toInstant, type User } from '@identity-check/common';

import { toAlert } from '../alerts/routes';
import { stateOf, termsOf } from '../asks/rows';
import type { Db } from '../database/tables';
import { statusOf, toEnvelope, toSummary } from '../shares/rows';
import { readUser } from './users';

/** Everything stored about an account. Hashes of secrets are given as dates or counts. */
export async function exportAccount(
  db: Db,
  userId: string,
  now: number,
): Promise<{ user: User; [part: string]: unknown }> {
  const mine = ['user_id', '=', userId] as const;
  const [user, pass, shares, alerts, asks, messages, passkeys, sessions, tokens, desks] =
    await Promise.all([
      readUser(db, userId),
      db.selectFrom('users').select('pass_hash').where('id', '=', userId).executeTakeFirst(),
      db
        .selectFrom('shares')
        .selectAll()
        .where(...mine)
        .orderBy('sent_at')
        .execute(),
      db
        .selectFrom('alerts')
        .selectAll()
        .where(...mine)
        .execute(),
      db
        .selectFrom('asks')
        .selectAll()
        .where(...mine)
        .execute(),
      db
        .selectFrom('messages')
        .selectAll()
        .where(...mine)
        .execute(),
      db
        .selectFrom('passkeys')
        .selectAll()
        .where(...mine)
        .execute(),
      db
        .selectFrom('sessions')
        .select('expires_at')
        .where(...mine)
        .execute(),
      db
        .selectFrom('qr_tokens')
        .select('expires_at')
        .where(...mine)
        .execute(),
      db
        .selectFrom('familiar_desks')
        .select('desk_hash')
        .where(...mine)
        .execute(),
    ]);
  const expiry = (row: { expires_at: number }) => ({ expiresAt: toInstant(row.expires_at) });
  return {
    user,
    shares: shares
      .filter((row) => row.digest)
      .map((row) => ({ ...toSummary(row, now), ...toEnvelope(row, now) })),
    revokedBeforeUpload: shares
      .filter((row) => !row.digest)
      .map((row) => ({ id: row.id, status: statusOf(row, now), at: toInstant(row.sent_at) })),
    alerts: alerts.map(toAlert),
    asks: asks.map((row) => ({ ...termsOf(row), state: stateOf(row, now) })),
    messages: messages.map(({ email, message, created_at }) => ({
      email,
      message,
      createdAt: toInstant(created_at),
    })),
    passkeys: passkeys.map(({ id, public_key, created_at }) => ({
      id,
      publicKey: public_key,
      createdAt: toInstant(created_at),
    })),
    sessions: sessions.map(expiry),
    myQrTokens: tokens.map(expiry),
    familiarDesks: desks.length,
    hasPass: Boolean(pass?.pass_hash),
  };
}

import { DAY_MS, HOUR_MS } from '@identity-check/common';

import { batched } from '../batched';
import type { Db } from '../database/tables';
import type { Services } from '../services';
import { hashToken, newToken } from './tokens';

/** Counted from the last day of use. */
const TRAVELLER_SESSION_MS = 400 * DAY_MS;
const DESK_SESSION_MS = 12 * HOUR_MS;

interface Session {
  tokenHash: string;
  expiresAt: number;
  /** The id of the account, member or ask. */
  holderId: string;
}
export interface Traveller extends Session {
  kind: 'traveller';
  userId: string;
}
export interface Staff extends Session {
  kind: 'staff';
  memberId: string;
  businessId: string;
  isOwner: boolean;
}
/** A My QR page with no account. */
export interface Guest extends Session {
  kind: 'ask';
  askId: string;
}
export type Identity = Traveller | Staff | Guest;

/** Who holds the token with this hash, or null if it is unknown or has expired. */
export type Authenticate = (tokenHash: string) => Promise<Identity | null>;

/** Signs a traveller in for as long as they keep using the app, or a member for a shift. */
export async function openSession(
  db: Db,
  holder: { user_id: string } | { member_id: string },
  now: number,
): Promise<{ token: string; expiresAt: number }> {
  const token = newToken();
  const expiresAt = now + ('user_id' in holder ? TRAVELLER_SESSION_MS : DESK_SESSION_MS);
  await db
    .insertInto('sessions')
    .values({ ...holder, token_hash: hashToken(token), expires_at: expiresAt })
    .execute();
  return { token, expiresAt };
}

/** Reads the database on every call, so that a removal holds at once on every instance. */
export function createAuthenticator({ db, bulk, now }: Services): Authenticate {
  const sessions = db
    .selectFrom('sessions')
    .leftJoin('members', 'members.id', 'sessions.member_id')
    .select(['token_hash', 'user_id', 'member_id', 'ask_id', 'expires_at', 'business_id', 'role']);
  const lookUp = batched(bulk.lookUp(sessions, 'token_hash'));

  return async (tokenHash) => {
    const row = (await lookUp(tokenHash)).find(({ token_hash }) => token_hash === tokenHash);
    if (!row || row.expires_at <= now()) return null;
    const { user_id: userId, member_id: memberId, business_id: businessId, ask_id: askId } = row;
    const session = { tokenHash, expiresAt: row.expires_at };
    if (askId) return { ...session, kind: 'ask', holderId: askId, askId };
    if (memberId && businessId) {
      const isOwner = row.role === 'owner';
      return { ...session, kind: 'staff', holderId: memberId, memberId, businessId, isOwner };
    }
    if (!userId) return null;
    const renewed = now() + TRAVELLER_SESSION_MS;
    if (row.expires_at < renewed - DAY_MS) {
      await db
        .updateTable('sessions')
        .set({ expires_at: renewed })
        .where('token_hash', '=', tokenHash)
        .execute();
    }
    return { ...session, kind: 'traveller', holderId: userId, userId };
  };
}

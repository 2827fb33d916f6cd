import { DAY_MS, MY_QR_TOKENS, routes, toInstant } from '@identity-check/common';

import { hashToken, newToken } from '../auth/tokens';
import { readBusiness, toBusiness } from '../directory/businesses';
import { notFound } from '../http/errors';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import { announceAsk, OPEN_STATES, termsOf } from './rows';

const TOKEN_LIFE_MS = 90 * DAY_MS;
const MAX_LISTED_ASKS = 20;

/** The routes of the traveller whose code is scanned. */
export function askedRoutes({ db, bus, limits, now }: Services, on: Register): void {
  on(routes.getTokens, async ({ caller }) => {
    limits.spend('tokens', caller.userId);
    const tokens = Array.from({ length: MY_QR_TOKENS }, newToken);
    const row = { user_id: caller.userId, used: 0 as const, expires_at: now() + TOKEN_LIFE_MS };
    await db
      .insertInto('qr_tokens')
      .values(tokens.map((token) => ({ ...row, token_hash: hashToken(token) })))
      .execute();
    return { tokens: tokens.map((token) => ({ token, expiresAt: toInstant(row.expires_at) })) };
  });

  on(routes.listAsks, async ({ caller }) => {
    const asks = await db
      .selectFrom('asks')
      .selectAll()
      .where('user_id', '=', caller.userId)
      .where('expires_at', '>', now())
      .where('state', 'in', OPEN_STATES)
      .orderBy('created_at')
      .limit(MAX_LISTED_ASKS)
      .execute();
    for (const ask of asks.filter(({ state }) => state === 'waiting')) {
      await db
        .updateTable('asks')
        .set({ state: 'seen' })
        .where('id', '=', ask.id)
        .where('state', '=', 'waiting')
        .execute();
      await announceAsk(bus, ask);
    }
    const items = asks.map(async (ask) => ({
      terms: termsOf(ask),
      mac: ask.mac,
      business: ask.business_id ? toBusiness(await readBusiness(db, ask.business_id)) : null,
    }));
    return { items: await Promise.all(items) };
  });

  on(routes.declineAsk, async ({ caller, params, body }) => {
    const ask = await db
      .updateTable('asks')
      .set((eb) => ({
        state: eb
          .case()
          .when('state', 'in', OPEN_STATES)
          .then(body.reason)
          .else(eb.ref('state'))
          .end(),
      }))
      .where('id', '=', params.id)
      .where('user_id', '=', caller.userId)
      .returningAll()
      .executeTakeFirst();
    await announceAsk(bus, ask ?? notFound());
    return OK;
  });
}

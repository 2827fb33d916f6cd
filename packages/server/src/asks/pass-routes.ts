import { ApiError, passAskKey, routes } from '@identity-check/common';

import { hashToken } from '../auth/tokens';
import { notFound } from '../http/errors';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import { signPass } from '../wallet';

export function passRoutes(services: Services, on: Register): void {
  const { db, limits, origin } = services;

  on(routes.setPass, async ({ caller, body }) => {
    const pass_hash = hashToken(body.lookupToken);
    const others = db
      .selectFrom('users as other')
      .select('other.id')
      .where('other.pass_hash', '=', pass_hash)
      .where('other.id', '!=', caller.userId);
    await db
      .updateTable('users')
      .set({ pass_hash })
      .where('id', '=', caller.userId)
      .where(({ not, exists }) => not(exists(others)))
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', "This pass is another account's."));
    return OK;
  });

  on(routes.signPass, async ({ caller, body }) => {
    limits.spend('passes', caller.userId);
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.userId)
      .where('pass_hash', '=', hashToken((await passAskKey(body.secret)).token))
      .executeTakeFirstOrThrow(notFound);
    return { pass: await signPass(services.wallets(), { ...body, origin: origin() }) };
  });
}

import { randomUUID } from 'node:crypto';

import { routes, type TravellerSession } from '@identity-check/common';

import { readUser } from '../accounts/users';
import { OK, type Register } from '../http/register';
import type { Services } from '../services';
import {
  checkNewPasskey,
  checkSignIn,
  passkeyOptions,
  rawPublicKey,
  rpIdOf,
  storePasskey,
  type NewPasskey,
} from './passkeys';
import { openSession } from './sessions';

export function authRoutes(services: Services, on: Register): void {
  const { db, bus, now, origin } = services;

  const signIn = async (userId: string, passkey: NewPasskey): Promise<TravellerSession> => ({
    token: (await openSession(db, { user_id: userId }, now())).token,
    user: await readUser(db, userId),
    passkey: { id: passkey.id, rpId: rpIdOf(origin()), publicKey: rawPublicKey(passkey) },
  });

  on(routes.passkeyOptions, ({ body }) => passkeyOptions(services, body.purpose, body.role));

  on(routes.register, async ({ body }) => {
    const passkey = await checkNewPasskey(services, body.passkey, 'traveller');
    const id = randomUUID();
    await db.transaction().execute(async (trx) => {
      await trx
        .insertInto('users')
        .values({ id, locale: body.locale, email_confirmed: 0, created_at: now() })
        .execute();
      await storePasskey(trx, passkey, { user_id: id });
    });
    return signIn(id, passkey);
  });

  on(routes.login, async ({ body }) => {
    const { passkey, holderId } = await checkSignIn(services, body.passkey, 'traveller');
    return signIn(holderId, passkey);
  });

  on(routes.logout, async ({ caller }) => {
    await db.deleteFrom('sessions').where('token_hash', '=', caller.tokenHash).execute();
    await bus.publish([caller.holderId], { type: 'recheck' });
    return OK;
  });
}

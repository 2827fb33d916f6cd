import { randomInt } from 'node:crypto';

import { ApiError, HOUR_MS, routes } from '@identity-check/common';
import { asciiDigits } from '@identity-check/common/typing';

import { readUser } from '../accounts/users';
import { digestOf } from '../auth/tokens';
import type { Register } from '../http/register';
import type { Services } from '../services';
import { confirmationMail } from './texts';

const MAX_ATTEMPTS = 5;

export function receiptRoutes({ db, mailer, limits, now }: Services, on: Register): void {
  /** Mails a new code, and gives its hash, which is bound to the address. */
  async function mailCode(userId: string, locale: string, email: string) {
    if (!mailer) throw new ApiError('not_configured', 'This server sends no mail.');
    limits.spend('mail', userId);
    limits.spend('mail', email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await mailer(email, await confirmationMail(locale, code));
    return digestOf([email, code]);
  }

  on(routes.setReceiptEmail, async ({ caller: { userId }, body: { email } }) => {
    const user = await readUser(db, userId);
    if (user.email === email && user.emailConfirmed) return user;
    const code_hash = email && (await mailCode(userId, user.locale, email));
    await db.transaction().execute(async (trx) => {
      await trx
        .updateTable('users')
        .set({ email, email_confirmed: 0 })
        .where('id', '=', userId)
        .execute();
      await trx.deleteFrom('email_codes').where('user_id', '=', userId).execute();
      if (!code_hash) return;
      await trx
        .insertInto('email_codes')
        .values({ user_id: userId, code_hash, attempts: 0, expires_at: now() + HOUR_MS })
        .execute();
    });
    return readUser(db, userId);
  });

  on(routes.confirmReceiptEmail, async ({ caller: { userId }, body }) => {
    const user = await readUser(db, userId);
    if (user.emailConfirmed) return user;
    const pending = await db
      .updateTable('email_codes')
      .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
      .where('user_id', '=', userId)
      .where('attempts', '<', MAX_ATTEMPTS)
      .where('expires_at', '>', now())
      .returning('code_hash')
      .executeTakeFirst();
    const code = asciiDigits(body.code).replace(/\D/g, '');
    if (pending?.code_hash !== digestOf([user.email, code])) {
      throw new ApiError('confirmation_invalid', 'The code is wrong, or too old.');
    }
    await db
      .updateTable('users')
      .set({ email_confirmed: 1 })
      .where('id', '=', userId)
      .where('email', '=', user.email)
      .execute();
    return readUser(db, userId);
  });
}

import type { ShareRow } from '../database/tables';
import type { Services } from '../services';
import { receiptMail } from './texts';

/** Mails one receipt for each new share whose sender has a confirmed address. None is retried. */
export async function sendReceipts(services: Services, shares: ShareRow[]): Promise<void> {
  const { db, mailer, inBackground } = services;
  if (!mailer) return;
  const senders = await db
    .selectFrom('users')
    .select(['id', 'email', 'locale'])
    .where('id', 'in', [...new Set(shares.map((share) => share.user_id))])
    .where('email_confirmed', '=', 1)
    .$narrowType<{ email: string }>()
    .execute();
  for (const { id, email, locale } of senders) {
    for (const share of shares.filter(({ user_id }) => user_id === id)) {
      inBackground(receiptMail(locale, share).then((mail) => mailer(email, mail)));
    }
  }
}

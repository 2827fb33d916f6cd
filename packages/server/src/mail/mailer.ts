import { REQUEST_TIMEOUT_MS } from '@identity-check/common';
import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export interface Mail {
  subject: string;
  text: string;
}

/** Sends plain text. Rejects with an error that does not quote the address. */
export type Mailer = (to: string, mail: Mail) => Promise<void>;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    socketTimeout: REQUEST_TIMEOUT_MS,
  });
  return async (address, mail) => {
    await transport
      .sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address } })
      .catch((error: { code?: string; responseCode?: number }) => {
        throw new Error(`SMTP failed: ${error.code} ${error.responseCode ?? ''}`);
      });
  };
}

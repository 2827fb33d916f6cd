import type { ShareRow } from '../database/tables';
import type { Mail } from './mailer';

type Catalogue = Partial<Record<'receipt' | 'fields', Record<string, string>>>;

// The phone app's catalogues. The bundler takes in every file that this pattern matches.
const load = async (language: string) =>
  ((await import(`../../../mobile/src/locales/${language}.json`)) as { default: Catalogue })
    .default;

async function translator(language: string) {
  const english = await load('en');
  const own = await load(language).catch(() => english);
  return (path: `${keyof Catalogue}.${string}`, values: Record<string, string> = {}) => {
    const [group, key] = path.split('.') as [keyof Catalogue, string];
    return (own[group]?.[key] ?? english[group]?.[key] ?? key).replace(
      /\{\{(\w+)\}\}/g,
      (_, name: string) => values[name] ?? '',
    );
  };
}

/** The mail that proves an address, in `language` or else in English. */
export async function confirmationMail(language: string, code: string): Promise<Mail> {
  const t = await translator(language);
  return { subject: t('receipt.codeSubject'), text: t('receipt.code', { code }) };
}

export type Receipt = Pick<ShareRow, 'business_name' | 'fields' | 'sent_at' | 'delete_at'>;

/** The business, the names of the fields and the dates, in French time. It holds no value. */
export async function receiptMail(language: string, share: Receipt): Promise<Mail> {
  const t = await translator(language);
  const dates = new Intl.DateTimeFormat([language, 'en'], {
    dateStyle: 'long',
    timeStyle: 'long',
    timeZone: 'Europe/Paris',
    calendar: 'gregory',
  });
  const business = share.business_name;
  const lines = [
    t('receipt.sent', { business, date: dates.format(share.sent_at) }),
    ...share.fields.split(',').map((field) => `- ${t(`fields.${field}`)}`),
    '',
    t('receipt.deletion', { date: dates.format(share.delete_at) }),
  ];
  return { subject: t('receipt.subject', { business }), text: lines.join('\n') };
}

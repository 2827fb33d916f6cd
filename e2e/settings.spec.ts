import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { readReceptionLink, routes } from '@identity-check/common';
import { expect, type Page } from '@playwright/test';
import { SMTPServer } from 'smtp-server';
import { tsImport } from 'tsx/esm/api';

import type * as Demo from '../packages/server/src/demo/start-demo';
import type { Server } from '../packages/server/src/server';
import { apiFor, seal } from '../packages/server/test/support/actors';
import { expectAccessible, test as base } from './support/desk-test';
import { ExtrasPhone } from './support/extras-phone';

const test = base.extend<{ mails: string[] }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  mails: ({}, provide) => provide([]),
  /** The demo, with an SMTP server on loopback that fills `mails`. */
  async demo({ mails }, provide) {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream: NodeJS.ReadableStream, _session: unknown, done: () => void) =>
        void text(stream)
          .then((mail) => mails.push(mail))
          .then(() => done()),
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    const env = { PORT: '0', LOG_LEVEL: 'error', SMTP_URL, MAIL_FROM: 'receipts@operator.example' };
    const { startDemo }: typeof Demo = await tsImport(
      '../packages/server/src/demo/start-demo.ts',
      import.meta.url,
    );
    const server = await startDemo({ env, webRoot: resolve(process.env.WEB_ROOT ?? 'dist') });
    await provide(server);
    await server.close();
    smtp.close();
  },
});

async function sendTo(link: string, phone: ExtrasPhone, server: Server) {
  const body = await seal(readReceptionLink(link), server.services.now());
  await apiFor(server, phone.session.token)(routes.sendShare, { body });
  return body;
}

async function everyRow({ services: { db } }: Server) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(
      tables.map(({ name }) =>
        db
          .selectFrom(name as 'users')
          .selectAll()
          .execute(),
      ),
    ),
  );
}

const storedOnPhone = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('the theme and the lock hold after a restart, and the language changes at once', async ({
  newPage,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  const { page } = phone;
  await phone.openSetting('Theme');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await expect(page.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
  await expectAccessible(page);

  await page.reload();
  await expect(phone.heading('The app is locked')).toHaveCSS('color', 'rgb(241, 245, 249)');
  await expect(phone.text('SPECIMEN')).toBeHidden();
  await phone.press('Unlock');
  await phone.openSetting('Language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('switch', { name: 'Verrouillage biométrique' })).toBeVisible();
});

test('a message from Help reaches the operator, and is not lost offline or by going back', async ({
  newPage,
  demo,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  const { page } = phone;
  await phone.openSetting('Help');
  await expect(phone.heading('What does a business receive?')).toBeVisible();
  await phone.press('Contact us');
  await page.getByLabel('Your email address').fill('ingrid@example');
  await page.getByLabel('Message', { exact: true }).fill('Où est ma fiche ?');
  await phone.press('Send the message');
  await expect(phone.text('Enter an email address like')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Your email address').fill(' Ingrid@Example.com ');
  await phone.press('Back');
  await phone.answer('Cancel');

  await page.context().setOffline(true);
  await phone.press('Send the message');
  await expect(phone.text('The service can’t be reached')).toBeVisible();
  await page.context().setOffline(false);
  await phone.press('Send the message');
  await expect(phone.text('Your message was sent')).toBeVisible();
  expect(await demo.services.db.selectFrom('messages').selectAll().execute()).toMatchObject([
    { email: 'ingrid@example.com', message: 'Où est ma fiche ?' },
  ]);
});

test('receipts go to an address once its code is confirmed, until they are turned off', async ({
  newPage,
  demo,
  desk,
  mails,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  await phone.openSetting('Receipts by email');
  await phone.page.getByLabel('Your email address').fill('ingrid@example.com');
  await phone.press('Email me a code');
  await phone.page.getByLabel('Code', { exact: true }).fill('12');
  await phone.press('Continue');
  await expect(phone.text('This code is wrong')).toBeVisible();
  await phone.page
    .getByLabel('Code', { exact: true })
    .fill(mails[0]?.match(/\r\n\r\n.*?(\d{6})/s)?.[1] ?? '');
  await phone.press('Continue');
  await expect(phone.text('Receipts go to ingrid@example.com')).toBeVisible();

  await sendTo(await desk.link(), phone, demo);
  await expect.poll(() => mails[1]).toMatch(/To: ingrid@example.com.*des Tilleuls/s);
  await phone.press('Turn off receipts');
  await expect(phone.page.getByLabel('Your email address')).toBeVisible();
  expect(await everyRow(demo)).not.toContain('ingrid@example.com');
});

test('the export holds the phone and the server, and deletion leaves the account on neither', async ({
  newPage,
  demo,
  desk,
}) => {
  const phone = await ExtrasPhone.start(newPage);
  const { user, token } = phone.session;
  const share = await sendTo(await desk.link(), phone, demo);
  await phone.press('Add to wallet');
  await phone.download('Add to Apple Wallet');
  await phone.tab('Settings');

  const exported = (await phone.download('Export my data')).toString();
  expect(JSON.parse(exported)).toMatchObject({
    phone: {
      documents: [{ number: 'XA0472913', photo: { base64: expect.stringMatching(/^\/9j\//) } }],
    },
    server: { user: { id: user.id }, shares: [{ id: share.id }] },
  });
  expect(exported).not.toContain(token);

  expect(await storedOnPhone(phone.page)).toContain(user.id);
  await expect(desk.rows).toHaveCount(1);
  await phone.press('Delete my account');
  await phone.answer('Delete');
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  await expect(desk.rows).toHaveCount(0);
  const rows = await everyRow(demo);
  for (const trace of [user.id, share.id, share.ciphertext]) expect(rows).not.toContain(trace);
  expect(await storedOnPhone(phone.page)).not.toContain(user.id);
});

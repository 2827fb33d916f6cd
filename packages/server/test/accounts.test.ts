import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { EVENTS_UNAUTHORIZED, routes } from '@identity-check/common';
import { SMTPServer } from 'smtp-server';

import { freePort } from '../../../test-support/postgres';
import { confirmationMail } from '../src/mail/texts';
import { at, openDesk, send, showCode, signUp, type Traveller } from './support/actors';
import { addPass, deskAsk, showMyQr, targetOf } from './support/asks';
import { dump, onBothDatabases, refused, useWorld } from './support/harness';
import { listen } from './support/socket';

const mailbox: string[] = [];
const unquote = (raw: string) =>
  Buffer.from(
    raw
      .replace(/=\r\n/g, '')
      .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  ).toString();
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream: NodeJS.ReadableStream, _session: unknown, done: () => void) =>
    void text(stream)
      .then((raw) => mailbox.push(unquote(raw)))
      .then(() => done()),
});
const port = await freePort();
await once(smtp.listen(port, '127.0.0.1'), 'listening');
after(() => smtp.close());

test('mail falls back to English', async () => {
  assert.deepEqual(await confirmationMail('zz', '123456'), await confirmationMail('en', '123456'));
});

onBothDatabases('accounts', (kind) => {
  const world = useWorld(kind, () => ({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'receipts@operator.example',
  }));

  async function askForCode(traveller: Traveller, email: string) {
    await traveller.api(routes.setReceiptEmail, { body: { email } });
    return /: (\d{6})\s*$/.exec(mailbox.pop() ?? '')?.[1] ?? assert.fail('No code was mailed.');
  }
  const confirm = (traveller: Traveller, code: string) =>
    traveller.api(routes.confirmReceiptEmail, { body: { code } });

  test("a receipt goes once, to a confirmed address, in the traveller's language", async () => {
    const traveller = await signUp(world.server);
    await traveller.api(routes.setLocale, { body: { locale: 'fr' } });
    const target = await showCode(await openDesk(world.server));
    const mailAfterSend = async () => {
      const body = await send(traveller, target, world.now);
      await traveller.api(routes.sendShare, { body });
      await world.server.settled();
      return mailbox.splice(0);
    };
    const code = await askForCode(traveller, ' Guest@Mail.example ');
    assert.deepEqual(await mailAfterSend(), []);
    assert.ok((await confirm(traveller, `${code.slice(0, 3)} ${code.slice(3)}`)).emailConfirmed);

    const [receipt = '', ...others] = await mailAfterSend();
    assert.deepEqual(others, []);
    for (const part of [
      'To: guest@mail.example',
      'Hôtel des Essais',
      'Date de naissance',
      '8 janvier 2027',
    ]) {
      assert.ok(receipt.includes(part), `${part} is not in ${receipt}`);
    }
    await traveller.api(routes.setReceiptEmail, { body: { email: null } });
    assert.deepEqual(await mailAfterSend(), []);
  });

  test('a code takes five guesses, and an address five codes an hour', async () => {
    const traveller = await signUp(world.server);
    const code = await askForCode(traveller, 'busy@mail.example');
    for (let guess = 0; guess < 5; guess++)
      await refused(confirm(traveller, '0'), 'confirmation_invalid');
    await refused(confirm(traveller, code), 'confirmation_invalid');
    for (let more = 0; more < 4; more++) await askForCode(traveller, 'busy@mail.example');
    await refused(askForCode(await signUp(world.server), 'busy@mail.example'), 'rate_limited');
  });

  test('an account is exported whole, and after deletion no table holds it', async () => {
    const [traveller, desk] = [await signUp(world.server), await openDesk(world.server)];
    const pass = await addPass(traveller);
    const body = await deskAsk(desk, pass, world.now);
    await desk.api(routes.askAsDesk, { body });
    const share = await send(traveller, targetOf(body), world.now);
    const stranger = await openDesk(world.server);
    await stranger.api(routes.askAsDesk, { body: await deskAsk(stranger, pass, world.now) });
    await showMyQr(traveller);
    await askForCode(traveller, 'leaving@mail.example');
    await traveller.api(routes.contact, {
      body: { email: 'leaving@mail.example', message: 'Adieu' },
    });

    const exported = JSON.stringify(await traveller.api(routes.exportAccount));
    const traces = [traveller.user.id, share.ciphertext, traveller.passkey.id, 'Adieu', 'leaving@'];
    for (const trace of [...traces, 'unfamiliar_desk']) assert.ok(exported.includes(trace), trace);

    const screen = await listen(world.server, desk.token);
    const phone = await listen(world.server, traveller.token);
    await traveller.api(routes.deleteAccount);
    await screen.hears({ type: 'share', id: share.id, status: 'revoked' });
    assert.equal(await phone.closed, EVENTS_UNAUTHORIZED);
    const left = JSON.stringify(await dump(world.server.services.db));
    for (const trace of traces) assert.ok(!left.includes(trace), trace);
    await refused(desk.api(routes.getCiphertext, at(share)), 'not_found');
    await refused(
      desk.api(routes.askAsDesk, { body: await deskAsk(desk, pass, world.now) }),
      'not_found',
    );
  });
});

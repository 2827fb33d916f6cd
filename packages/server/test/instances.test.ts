import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EVENTS_UNAUTHORIZED, routes } from '@identity-check/common';

import { startPostgres } from '../../../test-support/postgres';
import { apiFor, at, openDesk, seal, send, showCode, signUp } from './support/actors';
import { noCluster, start } from './support/harness';
import { listen } from './support/socket';

test('several instances on one PostgreSQL', { skip: noCluster }, async (t) => {
  const postgres = await startPostgres();
  const env = { DATABASE_URL: postgres.url, PUBLIC_URL: 'https://id.example', LOG_LEVEL: 'silent' };
  const servers = await Promise.all([start(env), start(env), start(env)]);
  t.after(async () => {
    await Promise.all(servers.map((server) => server.close()));
    postgres.stop();
  });
  const [one, two] = servers;
  const [traveller, desk] = [await signUp(one), await openDesk(two)];
  const target = await showCode(desk);
  const screen = await listen(two, desk.token);

  await t.test('sent to one, pushed by the other', async () => {
    const shares = await Promise.all(
      Array.from({ length: 90 }, () => send(traveller, target, Date.now())),
    );
    for (const { id } of shares) await screen.hears({ type: 'share', id, status: 'delivered' });
  });

  await t.test('a challenge and a sign-out hold across them', async () => {
    const body = { passkey: await traveller.passkeys.get() };
    const { token } = await apiFor(two)(routes.login, { body });
    const socket = await listen(two, token);
    await apiFor(one, token)(routes.logout);
    assert.equal(await socket.closed, EVENTS_UNAUTHORIZED);
  });

  await t.test('an upload racing its revoke is never left readable', async () => {
    for (let race = 0; race < 60; race++) {
      const body = await seal(target, Date.now());
      const upload = traveller.api(routes.sendShare, { body }).catch((error: { code: string }) => {
        assert.equal(error.code, 'share_revoked');
      });
      await new Promise((resolve) => setTimeout(resolve, race % 6));
      await Promise.all([upload, apiFor(two, traveller.token)(routes.revokeShare, at(body))]);
      await assert.rejects(desk.api(routes.getCiphertext, at(body)), { code: 'not_found' });
    }
  });

  await t.test(
    'after PostgreSQL restarts, sockets are told to catch up and pushes flow',
    async () => {
      const phone = await listen(one, traveller.token);
      await postgres.restart();
      await Promise.all([screen.hears({ type: 'ready' }), phone.hears({ type: 'ready' })]);
      const { id } = await send(traveller, target, Date.now());
      await screen.hears({ type: 'share', id, status: 'delivered' });
    },
  );
});

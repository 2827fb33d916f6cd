import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, EVENTS_UNAUTHORIZED, routes, type PasskeyResponse } from '@identity-check/common';

import { apiFor, authenticator, openDesk, signUp } from './support/actors';
import { dump, onBothDatabases, refused, useWorld } from './support/harness';
import { connect, listen } from './support/socket';

const ANDROID = {
  ANDROID_PACKAGE: 'example.app',
  ANDROID_CERT_SHA256: Array(32).fill('ab').join(':'),
};

onBothDatabases('passkeys and sessions', (kind) => {
  const world = useWorld(kind, () => ANDROID);
  const login = (passkey: PasskeyResponse) =>
    apiFor(world.server)(routes.login, { body: { passkey } });
  const register = (passkey: PasskeyResponse) =>
    apiFor(world.server)(routes.register, { body: { passkey, locale: 'en' } });

  test('a passkey signs in to its account, once for each challenge', async () => {
    const traveller = await signUp(world.server);
    const assertion = await traveller.passkeys.get();
    const session = await login(assertion);
    assert.deepEqual([session.user, session.passkey], [traveller.user, traveller.passkey]);
    assert.equal(Buffer.from(session.passkey.publicKey, 'base64url').length, 65);
    await refused(login(assertion), 'passkey_rejected');
    assert.ok(!JSON.stringify(await dump(world.server.services.db)).includes(session.token));
  });

  test('a wrong signature, role or age of challenge is refused', async () => {
    const [one, two] = [await signUp(world.server), await signUp(world.server)];
    await refused(
      login({ ...(await two.passkeys.get()), id: one.passkey.id, rawId: one.passkey.id }),
      'passkey_rejected',
    );
    await refused(login({ id: 'x', response: { clientDataJSON: '%%' } }), 'passkey_rejected');
    const desk = await openDesk(world.server);
    await refused(login(await desk.passkeys.get('traveller')), 'passkey_wrong_role');
    await refused(desk.api(routes.me), 'forbidden');
    const late = await one.passkeys.get();
    world.now += DAY_MS;
    await refused(login(late), 'passkey_rejected');
  });

  test("the origin is the site's or the Android app's, and the user is verified", async () => {
    const from = (origin: string) => authenticator(world.server, 'traveller', origin).create();
    await register(
      await from(`android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`),
    );
    await refused(register(await from('https://elsewhere.example')), 'passkey_rejected');

    const passkey = await from(world.server.url);
    const attestation = Buffer.from(String(passkey.response.attestationObject), 'base64url');
    const flags = attestation.indexOf('authData') + 'authData'.length + 2 + 32;
    assert.equal(attestation[flags], 0x45);
    attestation[flags] = 0x41;
    passkey.response.attestationObject = attestation.toString('base64url');
    await refused(register(passkey), 'passkey_rejected');
  });

  test("a traveller's session lasts while it is used, and ends alone at sign-out", async () => {
    const traveller = await signUp(world.server);
    for (let year = 0; year < 3; year++) {
      world.now += 365 * DAY_MS;
      await traveller.api(routes.me);
    }
    const tablet = apiFor(world.server, (await login(await traveller.passkeys.get())).token);
    const socket = await listen(world.server, traveller.token);
    await traveller.api(routes.logout);
    assert.equal(await socket.closed, EVENTS_UNAUTHORIZED);
    assert.equal(await (await connect(world.server, traveller.token)).closed, EVENTS_UNAUTHORIZED);
    await tablet(routes.me);
    world.now += 401 * DAY_MS;
    await refused(tablet(routes.me), 'unauthorized');
  });
});

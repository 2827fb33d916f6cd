import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DAY_MS,
  EVENTS_UNAUTHORIZED,
  generateKeyPair,
  HOUR_MS,
  routes,
  toBase64,
} from '@identity-check/common';

import { setStanding } from '../src/directory/businesses';
import {
  apiFor,
  at,
  authenticator,
  openDesk,
  send,
  showCode,
  signUp,
  type Desk,
} from './support/actors';
import { onBothDatabases, refused, useWorld } from './support/harness';
import { listen } from './support/socket';

onBothDatabases('the desk', (kind) => {
  const world = useWorld(kind);
  const invite = (owner: Desk) => owner.api(routes.invite, { body: { label: 'Night shift' } });

  async function join(invitation: string) {
    const passkeys = authenticator(world.server, 'staff');
    const body = { passkey: await passkeys.create(), invitation };
    const session = await apiFor(world.server)(routes.join, { body });
    return { ...session, passkeys, api: apiFor(world.server, session.token) };
  }

  test('an unverified claim to a SIRET blocks nobody, and a verified one does', async () => {
    const squatter = await openDesk(world.server, { verified: false });
    const { siret } = squatter.form;
    await openDesk(world.server, { siret });
    await refused(openDesk(world.server, { siret }), 'siret_taken');
    await refused(
      setStanding(world.server.services.db, squatter.business.id, 'verified'),
      'siret_taken',
    );
  });

  test('a new name clears verification, and lifts no suspension', async () => {
    const desk = await openDesk(world.server);
    const change = async (changes: object) =>
      (await desk.api(routes.updateBusiness, { body: { ...desk.form, ...changes } })).business;
    assert.equal((await change({ category: 'campsite' })).verified, true);
    assert.equal((await change({ name: 'Ritz' })).verified, false);
    await setStanding(world.server.services.db, desk.business.id, 'suspended');
    assert.equal((await change({})).suspended, true);
    await refused(change({ postcode: '98000' }), 'invalid');
  });

  test('an invitation works once, and removal signs the member out everywhere', async () => {
    const owner = await openDesk(world.server);
    const { token } = await invite(owner);
    const clerk = await join(token);
    await refused(join(token), 'invitation_invalid');
    assert.equal(clerk.keyBackup, owner.keyBackup);
    await refused(clerk.api(routes.listStaff), 'forbidden');
    await refused(owner.api(routes.removeStaff, at(owner.member)), 'forbidden');
    const stranger = await openDesk(world.server);
    await refused(stranger.api(routes.removeStaff, at(clerk.member)), 'not_found');

    const socket = await listen(world.server, clerk.token);
    await owner.api(routes.removeStaff, at(clerk.member));
    assert.equal(await socket.closed, EVENTS_UNAUTHORIZED);
    await refused(clerk.api(routes.getDesk), 'unauthorized');
    const passkey = await clerk.passkeys.get();
    await refused(clerk.api(routes.deskLogin, { body: { passkey } }), 'passkey_unknown');
    assert.deepEqual(await owner.api(routes.listStaff), {
      members: [owner.member],
      invitations: [],
    });
  });

  test('a cancelled or old invitation is refused', async () => {
    const owner = await openDesk(world.server);
    const [cancelled, old] = [await invite(owner), await invite(owner)];
    await owner.api(routes.removeStaff, at(cancelled));
    await refused(join(cancelled.token), 'invitation_invalid');
    world.now += 7 * DAY_MS;
    await refused(join(old.token), 'invitation_invalid');
  });

  test('a shift lasts twelve hours, however busy', async () => {
    const desk = await openDesk(world.server);
    world.now += 11 * HOUR_MS;
    await desk.api(routes.getDesk);
    world.now += HOUR_MS;
    await refused(desk.api(routes.getDesk), 'unauthorized');
  });

  test('a new key withdraws the posters and keeps the records', async () => {
    const [desk, traveller] = [await openDesk(world.server), await signUp(world.server)];
    const poster = await showCode(desk, { kind: 'poster' });
    const share = await send(traveller, poster, world.now);
    const posters = async () => (await desk.api(routes.listPosters, { query: {} })).items.length;
    assert.equal(await posters(), 1);
    const replacement = async () => ({
      publicKey: toBase64((await generateKeyPair()).publicKey),
      backup: 'BBBB',
      replaces: desk.business.publicKey,
    });
    const body = await replacement();
    await desk.api(routes.replaceKey, { body });
    assert.equal((await desk.api(routes.replaceKey, { body })).keyBackup, 'BBBB');
    await refused(desk.api(routes.replaceKey, { body: await replacement() }), 'conflict');
    assert.equal(await posters(), 0);
    await refused(send(traveller, poster, world.now), 'request_withdrawn');
    assert.deepEqual(await desk.api(routes.getCiphertext, at(share)), share);
  });

  test("the directory tells a request's state, for its own business only", async () => {
    const [desk, other] = [await openDesk(world.server), await openDesk(world.server)];
    const { requestId } = await showCode(desk);
    const state = async ({ business } = desk) =>
      (await desk.api(routes.getBusiness, { ...at(business), query: { requestId } })).requestState;
    assert.deepEqual([await state(), await state(other)], ['open', 'unknown']);
    world.now += HOUR_MS;
    assert.equal(await state(), 'expired');
    await desk.api(routes.withdrawRequest, at({ id: requestId }));
    assert.equal(await state(), 'withdrawn');
    await refused(showCode(desk, { lifeMinutes: 367 * 24 * 60 }), 'invalid');
  });
});

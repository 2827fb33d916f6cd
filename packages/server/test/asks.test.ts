import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS, newSecret, routes, toInstant, verifyAsk } from '@identity-check/common';

import { apiFor, at, openDesk, send, showCode, signUp } from './support/actors';
import { addPass, deskAsk, guestAsk, showMyQr, targetOf } from './support/asks';
import { onBothDatabases, refused, useWorld } from './support/harness';
import { listen } from './support/socket';

onBothDatabases('My QR and the pass', (kind) => {
  const world = useWorld(kind);
  const ask = (body: Awaited<ReturnType<typeof guestAsk>>) =>
    apiFor(world.server)(routes.askAsGuest, { body });

  async function scanned() {
    const traveller = await signUp(world.server);
    const key = await showMyQr(traveller);
    const body = await guestAsk(key, world.now);
    const page = apiFor(world.server, body.credential);
    const state = async () => (await page(routes.getAsk, at(body.terms))).state;
    return { traveller, key, body, page, state };
  }

  test('staff with no account ask, wait, and read one share', async () => {
    const { traveller, key, body, page, state } = await scanned();
    const phone = await listen(world.server, traveller.token);
    assert.deepEqual(await ask(body), { state: 'waiting', share: null });
    await phone.hears({ type: 'ask', id: body.terms.id });
    const screen = await listen(world.server, body.credential);
    const [pending] = (await traveller.api(routes.listAsks)).items;
    assert.ok(await verifyAsk(key, pending!.terms, pending!.mac));
    assert.equal(await state(), 'seen');

    await refused(send(await signUp(world.server), targetOf(body), world.now), 'not_found');
    const share = await send(traveller, targetOf(body), world.now);
    await screen.hears({ type: 'share', id: share.id, status: 'delivered' });
    assert.equal((await traveller.api(routes.sendShare, { body: share })).status, 'delivered');
    await refused(send(traveller, targetOf(body), world.now), 'conflict');
    await traveller.api(routes.declineAsk, { ...at(body.terms), body: { reason: 'declined' } });
    assert.deepEqual(await ask(body), {
      state: 'answered',
      share: { id: share.id, status: 'delivered' },
    });
    assert.deepEqual(await page(routes.getCiphertext, at(share)), share);
    const [summary] = (await traveller.api(routes.listShares, { query: {} })).items;
    assert.deepEqual([summary?.businessName, summary?.city], ['Camping des Pins', null]);

    const other = await scanned();
    await ask(other.body);
    await refused(other.page(routes.getCiphertext, at(share)), 'not_found');
    await refused(other.page(routes.getAsk, at(body.terms)), 'not_found');
    await refused(apiFor(world.server, key.token)(routes.getAsk, at(body.terms)), 'unauthorized');
  });

  test('a token works once, and a refusal does not spend it', async () => {
    const { key, body } = await scanned();
    await refused(ask({ ...body, token: newSecret() }), 'not_found');
    await refused(
      ask({ ...body, codeExpiresAt: toInstant(world.now - MINUTE_MS) } as never),
      'code_expired',
    );
    await refused(ask(await guestAsk(key, world.now + 60 * MINUTE_MS)), 'clock_ahead');
    await refused(ask(await guestAsk(key, world.now, { retentionDays: 2 })), 'invalid');
    await refused(ask(await guestAsk(key, world.now, { via: 'pass' })), 'forbidden');
    const { business } = await openDesk(world.server);
    await refused(ask(await guestAsk(key, world.now, { businessId: business.id })), 'forbidden');
    await refused(ask(await guestAsk(key, world.now, { id: business.id })), 'conflict');
    await Promise.all([ask(body), ask(body)]);
    await refused(ask(await guestAsk(key, world.now)), 'code_used');
  });

  test('a declined ask and an unanswered one say so', async () => {
    const [declined, ignored] = [await scanned(), await scanned()];
    await Promise.all([ask(declined.body), ask(ignored.body)]);
    const decline = { ...at(declined.body.terms), body: { reason: 'declined' as const } };
    await refused(ignored.traveller.api(routes.declineAsk, decline), 'not_found');
    await declined.traveller.api(routes.declineAsk, decline);
    await refused(
      send(declined.traveller, targetOf(declined.body), world.now),
      'request_withdrawn',
    );
    world.now += 11 * MINUTE_MS;
    assert.deepEqual([await declined.state(), await ignored.state()], ['declined', 'expired']);
    assert.deepEqual((await ignored.traveller.api(routes.listAsks)).items, []);
  });

  test("only a verified desk turns a pass into an ask, under the directory's name", async () => {
    const [traveller, desk] = [await signUp(world.server), await openDesk(world.server)];
    const [old, pass] = [await addPass(traveller), await addPass(traveller)];
    const scan = async (by = desk, key = pass, changes = {}) =>
      by.api(routes.askAsDesk, { body: await deskAsk(by, key, world.now, changes) });
    await refused(scan(await openDesk(world.server, { verified: false })), 'not_verified');
    await refused(scan(desk, old), 'not_found');
    await refused(scan(desk, pass, { name: 'Ritz' }), 'request_mismatch');
    await scan();
    assert.equal(
      (await traveller.api(routes.listAsks)).items[0]?.business?.street,
      desk.form.street,
    );
  });

  test('an unfamiliar desk raises an alert, which consent clears for good', async () => {
    const [traveller, desk] = [await signUp(world.server), await openDesk(world.server)];
    const pass = await addPass(traveller);
    const alerts = async () => (await traveller.api(routes.listAlerts, { query: {} })).items;
    const body = await deskAsk(desk, pass, world.now);
    await desk.api(routes.askAsDesk, { body });
    await desk.api(routes.askAsDesk, { body });
    assert.deepEqual(
      (await alerts()).map(({ cause, businessName }) => [cause, businessName]),
      [['unfamiliar_desk', desk.business.name]],
    );
    const share = await send(traveller, targetOf(body), world.now);
    assert.equal((await desk.api(routes.getInboxItem, at(share))).id, share.id);
    await desk.api(routes.askAsDesk, { body: await deskAsk(desk, pass, world.now) });
    assert.deepEqual(await alerts(), []);
  });

  test('a fourth send in ten minutes raises one alert, and a queue flush none', async () => {
    const target = await showCode(await openDesk(world.server), { lifeMinutes: 120 });
    const opened = world.now;
    world.now += 60 * MINUTE_MS;
    const alertsAfter = async (minutes: number[]) => {
      const traveller = await signUp(world.server);
      for (const minute of minutes) {
        const body = await send(traveller, target, opened + minute * MINUTE_MS);
        await traveller.api(routes.sendShare, { body });
      }
      await world.server.settled();
      return { traveller, ...(await traveller.api(routes.listAlerts, { query: {} })) };
    };
    assert.deepEqual((await alertsAfter([0, 1, 2])).items, []);
    assert.deepEqual((await alertsAfter([0, 4, 11, 15, 8])).items, []);
    const { traveller, items } = await alertsAfter([9, 0, 3, 6, 7]);
    assert.deepEqual(
      items.map(({ cause, readAt }) => [cause, readAt]),
      [['many_sends', null]],
    );
    await refused((await signUp(world.server)).api(routes.readAlert, at(items[0]!)), 'not_found');
    await traveller.api(routes.readAlert, at(items[0]!));
    const [read] = (await traveller.api(routes.listAlerts, { query: {} })).items;
    assert.equal(read?.readAt, toInstant(world.now));
  });
});

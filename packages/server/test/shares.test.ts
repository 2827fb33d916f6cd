import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS, openShare, routes, toInstant } from '@identity-check/common';

import { setStanding } from '../src/directory/businesses';
import { apiFor, at, openDesk, RECORD, seal, send, showCode, signUp } from './support/actors';
import { dump, onBothDatabases, refused, useWorld } from './support/harness';
import { listen } from './support/socket';

onBothDatabases("a share's life", (kind) => {
  const world = useWorld(kind);

  async function scene(wanted = {}) {
    const [traveller, desk] = await Promise.all([signUp(world.server), openDesk(world.server)]);
    const target = await showCode(desk, wanted);
    const upload = async (sentAt: number, changes = {}, record = RECORD) =>
      traveller.api(routes.sendShare, { body: await seal(target, sentAt, changes, record) });
    const statuses = async () =>
      (await traveller.api(routes.listShares, { query: {} })).items.map(({ status }) => status);
    return { traveller, desk, target, upload, statuses };
  }

  test('delivered, read, then revoked, with both sides told', async () => {
    const { traveller, desk, target, statuses } = await scene();
    const phone = await listen(world.server, traveller.token);
    const screen = await listen(world.server, desk.token);
    const share = await send(traveller, target, world.now);
    const { id } = share;
    await screen.hears({ type: 'share', id, status: 'delivered' });
    const { items } = await desk.api(routes.listInbox, { query: {} });
    assert.deepEqual(items, [{ ...share, status: 'delivered', handled: false }]);
    assert.deepEqual(await openShare(items[0]!, desk.privateKey), RECORD);

    await desk.api(routes.markRead, at(share));
    await phone.hears({ type: 'share', id, status: 'read' });
    await desk.api(routes.setHandled, { ...at(share), body: { handled: true } });
    await screen.hears({ type: 'handled', id, handled: true });
    assert.equal((await desk.api(routes.getInboxItem, at(share))).handled, true);

    await traveller.api(routes.revokeShare, at(share));
    await screen.hears({ type: 'share', id, status: 'revoked' });
    await refused(desk.api(routes.getCiphertext, at(share)), 'not_found');
    assert.equal((await desk.api(routes.markRead, at(share))).status, 'revoked');
    world.now += 2 * DAY_MS;
    await world.server.sweep();
    assert.deepEqual(await statuses(), ['revoked']);
  });

  test('unreadable from deleteAt, purged by the sweep, and forgotten 30 days later', async () => {
    const { traveller, desk, target, statuses } = await scene();
    const share = await send(traveller, target, world.now);
    const stored = async () => JSON.stringify(await dump(world.server.services.db));
    world.now += DAY_MS - 1;
    assert.deepEqual(await traveller.api(routes.getCiphertext, at(share)), share);
    world.now += 1;
    await refused(traveller.api(routes.getCiphertext, at(share)), 'not_found');
    assert.deepEqual(await statuses(), ['expired']);
    assert.ok(
      !JSON.stringify(await traveller.api(routes.exportAccount)).includes(share.ciphertext),
    );
    await refused(desk.api(routes.listInbox, { query: {} }), 'unauthorized');

    assert.ok((await stored()).includes(share.ciphertext));
    const phone = await listen(world.server, traveller.token);
    await world.server.sweep();
    await phone.hears({ type: 'share', id: share.id, status: 'expired' });
    assert.ok(!(await stored()).includes(share.ciphertext));
    assert.ok(!(await stored()).includes(share.wrappedKey));
    assert.equal((await traveller.api(routes.revokeShare, at(share))).status, 'expired');
    world.now += 30 * DAY_MS;
    await world.server.sweep();
    assert.ok(!(await stored()).includes(share.id));
  });

  test('a share leaves the inbox at deleteAt, before any sweep', async () => {
    const { traveller, desk, target } = await scene({ lifeMinutes: 2000 });
    const sentAt = world.now;
    world.now += 11 * HOUR_MS;
    const share = await send(traveller, target, sentAt);
    world.now += 13 * HOUR_MS;
    const passkey = await desk.passkeys.get();
    const night = apiFor(
      world.server,
      (await desk.api(routes.deskLogin, { body: { passkey } })).token,
    );
    assert.deepEqual((await night(routes.listInbox, { query: {} })).items, []);
    await refused(night(routes.getInboxItem, at(share)), 'not_found');
    assert.equal((await night(routes.markRead, at(share))).status, 'expired');
  });

  test('a sweep works through more than one batch, and forgets a revoked share after 30 days', async () => {
    const { traveller, target } = await scene({ retentionDays: 90 });
    const { db } = world.server.services;
    const { id } = await send(traveller, target, world.now);
    const row = await db
      .selectFrom('shares')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const due = (_: unknown, index: number) => ({
      ...row,
      id: randomUUID(),
      delete_at: world.now + 1 + (index % 400),
    });
    await db
      .insertInto('shares')
      .values(Array.from({ length: 1200 }, due))
      .execute();
    const own = db.selectFrom('shares').select('id').where('user_id', '=', row.user_id);
    world.now += DAY_MS;
    await world.server.sweep();
    assert.deepEqual(await own.where('ciphertext', 'is not', null).execute(), [{ id }]);
    await traveller.api(routes.revokeShare, at({ id }));
    world.now += 30 * DAY_MS;
    await world.server.sweep();
    assert.deepEqual(await own.execute(), []);
  });

  test('a replay gives the present status, whatever became of the request', async () => {
    const { traveller, desk, target, statuses } = await scene();
    const body = await seal(target, world.now);
    const again = async () => (await traveller.api(routes.sendShare, { body })).status;
    assert.deepEqual(await Promise.all([again(), again(), again()]), Array(3).fill('delivered'));
    await desk.api(routes.withdrawRequest, at({ id: target.requestId }));
    await desk.api(routes.markRead, at(body));
    assert.equal(await again(), 'read');
    await traveller.api(routes.revokeShare, at(body));
    world.now += 10 * DAY_MS;
    await world.server.sweep();
    assert.equal(await again(), 'revoked');
    assert.deepEqual(await statuses(), ['revoked']);
    const other = await seal(target, world.now, { id: body.id });
    await refused(traveller.api(routes.sendShare, { body: other }), 'conflict');
  });

  test('a revoke that comes first refuses the upload, for its own account only', async () => {
    const { traveller, target, statuses } = await scene();
    const body = await seal(target, world.now);
    await traveller.api(routes.revokeShare, at(body));
    await refused(traveller.api(routes.sendShare, { body }), 'share_revoked');
    assert.deepEqual(await statuses(), []);
    const other = await signUp(world.server);
    assert.equal((await other.api(routes.sendShare, { body })).status, 'delivered');
  });

  test("one account can't read, list or revoke another's share, nor one desk another's", async () => {
    const { traveller, desk, target, statuses } = await scene();
    const share = await send(traveller, target, world.now);
    const other = await scene();
    await refused(other.traveller.api(routes.getCiphertext, at(share)), 'not_found');
    await refused(other.traveller.api(routes.sendShare, { body: share }), 'conflict');
    const unknown = await other.traveller.api(routes.revokeShare, at({ id: randomUUID() }));
    assert.equal((await other.traveller.api(routes.revokeShare, at(share))).status, unknown.status);
    assert.deepEqual(await other.statuses(), []);
    for (const route of [routes.getCiphertext, routes.getInboxItem, routes.markRead]) {
      await refused(other.desk.api(route, at(share)), 'not_found');
    }
    const handled = { ...at(share), body: { handled: true } };
    await refused(other.desk.api(routes.setHandled, handled), 'not_found');
    await refused(
      other.desk.api(routes.withdrawRequest, at({ id: target.requestId })),
      'not_found',
    );
    assert.deepEqual((await other.desk.api(routes.listInbox, { query: {} })).items, []);
    assert.deepEqual(await desk.api(routes.getCiphertext, at(share)), share);
    assert.deepEqual(await statuses(), ['delivered']);
  });

  test('an upload is checked against its request', async () => {
    const { desk, target, upload, statuses } = await scene({ retentionDays: 7 });
    const opened = world.now;
    await refused(upload(opened, {}, { ...RECORD, sex: 'F' }), 'request_mismatch');
    await refused(upload(opened, { deleteAt: toInstant(opened + DAY_MS) }), 'request_mismatch');
    await refused(upload(opened, { businessId: randomUUID() }), 'request_mismatch');
    await refused(upload(opened, { requestId: randomUUID() }), 'not_found');
    await refused(upload(opened - 6 * MINUTE_MS), 'request_mismatch');
    await refused(upload(opened + 6 * MINUTE_MS), 'clock_ahead');
    world.now += HOUR_MS;
    await refused(upload(opened + 36 * MINUTE_MS), 'request_expired');
    await setStanding(world.server.services.db, desk.business.id, 'suspended');
    await refused(upload(opened), 'not_verified');
    await setStanding(world.server.services.db, desk.business.id, 'verified');
    await desk.api(routes.withdrawRequest, at({ id: target.requestId }));
    await refused(upload(opened), 'request_withdrawn');
    assert.deepEqual(await statuses(), []);
  });

  test('a queued send is taken for 72 hours, and never past its deleteAt', async () => {
    const [week, day] = [await scene({ retentionDays: 7 }), await scene()];
    const sentAt = world.now;
    world.now += DAY_MS;
    await refused(day.upload(sentAt), 'too_late');
    world.now += 2 * DAY_MS;
    await world.server.sweep();
    assert.equal((await week.upload(sentAt)).status, 'delivered');
    world.now += 6 * MINUTE_MS;
    await refused(week.upload(sentAt), 'too_late');
  });

  test('a business outside France gets nothing', async () => {
    const { desk, upload } = await scene();
    await world.server.services.db
      .updateTable('businesses')
      .set({ country_code: 'BE' })
      .where('id', '=', desk.business.id)
      .execute();
    await refused(upload(world.now), 'not_in_france');
  });

  test('the document number is not a field, in a request or in a share', async () => {
    const { traveller, desk, target } = await scene();
    const forbidden = ['documentNumber'] as never;
    await refused(showCode(desk, { fields: forbidden }), 'forbidden_field');
    const body = { ...(await seal(target, world.now)), fieldsSent: forbidden };
    await refused(traveller.api(routes.sendShare, { body }), 'forbidden_field');
  });

  test('pages hold each share once, newest first, even with equal times', async () => {
    const { desk, upload } = await scene();
    await Promise.all([0, 0, 0, 0, 1, 2, 2].map((ms) => upload(world.now + ms)));
    const { items: all } = await desk.api(routes.listInbox, { query: {} });
    assert.deepEqual(
      all.map(({ sentAt }) => Date.parse(sentAt) - world.now),
      [2, 2, 1, 0, 0, 0, 0],
    );
    const paged = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = await desk.api(routes.listInbox, { query: { limit: 2, cursor } });
      paged.push(...page.items);
      cursor = page.next;
    }
    assert.deepEqual(paged, all);
    await refused(desk.api(routes.listInbox, { query: { cursor: '1_nonsense' } }), 'invalid');
    await refused(desk.api(routes.listInbox, { query: { limit: 501 } }), 'invalid');
  });
});

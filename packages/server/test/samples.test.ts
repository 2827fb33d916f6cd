import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { fromBase64, openShare, routes } from '@identity-check/common';
import { createSoftwarePasskeys } from '@identity-check/common/demo';
import { Migrator, sql } from 'kysely';

import { openDatabase } from '../src/database/database';
import { firstRelease } from '../src/database/migrations/0001-first-release';
import { openPostgres } from '../src/database/postgres';
import { openSqlite } from '../src/database/sqlite';
import sample from './samples/0001-first-release.json';
import { apiFor, RECORD, seal } from './support/actors';
import { emptyDatabase, onBothDatabases, refused, start } from './support/harness';

// A sample is what a release wrote, with the fictional secrets that open it. It is never changed.
const ROWS = readFileSync(new URL('samples/0001-first-release.sql', import.meta.url), 'utf8');

onBothDatabases('stored formats', (kind) => {
  test("the first release's database still opens, with its accounts and records", async (t) => {
    const database = await emptyDatabase(kind);
    const { DATABASE_URL, DATA_DIR } = database.env;
    const { db } = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(DATA_DIR);
    const getMigrations = () => Promise.resolve({ '0001-first-release': firstRelease(kind) });
    await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    for (const row of ROWS.trim().split('\n')) await sql.raw(row).execute(db);
    await db.destroy();

    const env = { ...database.env, PUBLIC_URL: sample.origin };
    const server = await start(env, { now: () => sample.now });
    t.after(() => server.close().then(() => database.drop()));
    const [phone, desk] = [apiFor(server, sample.travellerToken), apiFor(server, sample.deskToken)];

    const store = { load: () => JSON.stringify(sample.passkeys), save: () => undefined };
    const options = await phone(routes.passkeyOptions, {
      body: { purpose: 'login', role: 'traveller' },
    });
    const passkey = await createSoftwarePasskeys({ origin: sample.origin, store }).get(options);
    assert.deepEqual(
      (await phone(routes.login, { body: { passkey } })).user,
      await phone(routes.me),
    );

    const shares = await phone(routes.listShares, { query: {} });
    assert.deepEqual(
      shares.items.map(({ status }) => status),
      ['read', 'revoked', 'revoked'],
    );
    const [share] = (await desk(routes.listInbox, { query: {} })).items;
    assert.deepEqual(await openShare(share!, fromBase64(sample.deskPrivateKey)), RECORD);
    assert.equal((await phone(routes.sendShare, { body: share! })).status, 'read');
    const body = await seal(sample.poster, sample.now, { id: sample.tombstonedId });
    await refused(phone(routes.sendShare, { body }), 'share_revoked');
    assert.equal((await phone(routes.listAsks)).items.length, 2);
    assert.equal((await phone(routes.listAlerts, { query: {} })).items.length, 1);
    assert.equal((await desk(routes.listStaff)).invitations.length, 1);
  });

  test("a later release's database is refused", async (t) => {
    const database = await emptyDatabase(kind);
    t.after(() => database.drop());
    const { db } = await openDatabase(database.env);
    await sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(db);
    await db.destroy();
    await assert.rejects(start(database.env), /9999-later/);
  });
});

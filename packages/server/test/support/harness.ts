import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe } from 'node:test';

import type { ErrorCode } from '@identity-check/common';
import { sql } from 'kysely';

import { freshDatabase } from '../../../../test-support/postgres';
import type { DatabaseKind } from '../../src/database/database';
import type { Db } from '../../src/database/tables';
import { startServer, type Server, type ServerOptions } from '../../src/server';
import type { Environment } from '../../src/settings';

const CLUSTER = process.env.TEST_DATABASE_URL ?? '';
export const noCluster = !CLUSTER && 'TEST_DATABASE_URL is not set';

export const refused = (call: Promise<unknown>, code: ErrorCode) => assert.rejects(call, { code });

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'identity-check-'));

/** The settings of an empty database on disk, and the way to be rid of it. */
export async function emptyDatabase(kind: DatabaseKind): Promise<{
  env: Environment;
  drop(): unknown;
}> {
  if (kind === 'postgres') {
    const database = await freshDatabase(CLUSTER);
    return { env: { DATABASE_URL: database.url }, drop: () => database.drop() };
  }
  const folder = scratchFolder();
  return { env: { DATA_DIR: folder }, drop: () => rmSync(folder, { recursive: true }) };
}

export const start = (env: Environment = {}, options: Partial<ServerOptions> = {}) =>
  startServer({ env: { PORT: '0', LOG_LEVEL: 'error', ...env }, ...options });

/** A running server whose clock stands still until a test moves it. */
export interface World {
  server: Server;
  env: Environment;
  now: number;
}

/** Call it inside `describe`: the server runs for that suite. */
export function useWorld(kind: DatabaseKind, settings: () => Environment = () => ({})): World {
  const world = { now: Date.parse('2027-01-07T10:00:00.000Z') } as World;
  let database: Awaited<ReturnType<typeof emptyDatabase>>;
  before(async () => {
    database = await emptyDatabase(kind);
    world.env = { ...database.env, ...settings() };
    world.server = await start(world.env, { now: () => world.now });
  });
  after(async () => {
    await world.server.close();
    await database.drop();
  });
  return world;
}

/** Runs a suite on SQLite and, where there is a cluster, on PostgreSQL. */
export function onBothDatabases(title: string, suite: (kind: DatabaseKind) => void) {
  void describe(`${title}, on SQLite`, () => suite('sqlite'));
  void describe(`${title}, on PostgreSQL`, { skip: noCluster }, () => suite('postgres'));
}

/** Every row of every table, by table. */
export async function dump(db: Db) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const everything = sql<Record<string, unknown>>`select * from ${sql.table(name)}`;
    tables[name] = (await everything.execute(db)).rows;
  }
  return tables;
}

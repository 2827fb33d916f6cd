import { Migrator, sql } from 'kysely';

import type { DatabaseKind } from './database';
import { firstRelease } from './migrations/0001-first-release';
import type { Db } from './tables';

// Kysely creates its own tables outside its lock, and runs SQLite's migrations in no transaction.
const GUARD = {
  sqlite: { enter: sql`begin immediate`, leave: sql`commit` },
  postgres: {
    enter: sql`select pg_advisory_lock(4401)`,
    leave: sql`select pg_advisory_unlock(4401)`,
  },
};

/**
 * Brings the schema up to date, all or nothing, one process at a time. Throws on a database from a
 * later release. After a failure, close `db`: that is what releases the lock.
 */
export async function migrate(db: Db, kind: DatabaseKind): Promise<void> {
  const migrations = { '0001-first-release': firstRelease(kind) };
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  await db.connection().execute(async (connection) => {
    await GUARD[kind].enter.execute(connection);
    const { error } = await new Migrator({ db: connection, provider }).migrateToLatest();
    if (error instanceof Error) throw error;
    await GUARD[kind].leave.execute(connection);
  });
}

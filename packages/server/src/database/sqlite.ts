import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';

import { batched } from '../batched';
import type { Database } from './database';
import type { Tables } from './tables';

/** A commit is on disk before it returns, and deleted bytes are overwritten. */
export function openSqlite(folder?: string): Database {
  if (folder) mkdirSync(folder, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(folder ? join(folder, 'identity-check.sqlite') : ':memory:');
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('temp_store = MEMORY');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });

  // The log keeps the old pages until it is truncated.
  const truncateLog = batched<null, void>(async () => {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(TRUNCATE)`.execute(db);
    if (rows[0]?.busy) throw new Error('Another process is holding the write-ahead log.');
  });

  return {
    kind: 'sqlite',
    db,
    bulk: {
      lookUp: (query, column) => (keys) => query.where(sql.ref(column), 'in', keys).execute(),
      insertShares: (rows) =>
        db
          .insertInto('shares')
          .values(rows)
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .execute(),
    },
    channel: null,
    erase: () => truncateLog(null),
    close: () => db.destroy(),
  };
}

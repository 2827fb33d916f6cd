import type { SelectQueryBuilder } from 'kysely';

import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db, ShareRow } from './tables';

export type DatabaseKind = 'sqlite' | 'postgres';

export interface ChannelListener {
  onMessage(text: string): void;
  /** The connection is back after a loss, during which messages may have been missed. */
  onResume(): void;
}

/** Carries text to every instance on the same database, this one included. */
export interface Channel {
  /** `text` is under 8,000 bytes. */
  send(text: string): Promise<void>;
  listen(listener: ChannelListener): Promise<void>;
}

/** The statements that every send runs, in the form that each database is quickest with. */
export interface Bulk {
  /** Gives the function that runs `query`, which has no parameter, where `column` is among keys. */
  lookUp<Schema, Table extends keyof Schema, Row>(
    query: SelectQueryBuilder<Schema, Table, Row>,
    column: string,
  ): (keys: string[]) => Promise<Row[]>;
  /** Stores, in order, the rows whose id is neither taken nor tombstoned. Gives their ids. */
  insertShares(rows: ShareRow[]): Promise<{ id: string }[]>;
}

export interface Database {
  kind: DatabaseKind;
  db: Db;
  bulk: Bulk;
  /** Null where there is only one instance. */
  channel: Channel | null;
  /** Resolves once what has been purged so far is out of the files that we can reach. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseLocation {
  DATABASE_URL?: string;
  DATA_DIR?: string;
}

/** Opens and migrates PostgreSQL if there is a URL, else SQLite: in memory if there is no folder. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = location;
  let database: Database | undefined;
  try {
    database = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(DATA_DIR);
    await migrate(database.db, database.kind);
    return database;
  } catch (cause) {
    await database?.close();
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`${setting}: the database can't be opened (${String(cause)}).`, { cause });
  }
}

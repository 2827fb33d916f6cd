import { randomUUID } from 'node:crypto';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { ChannelListener, Database } from './database';
import type { Tables } from './tables';

const CHANNEL = 'identity_check';
const RECONNECT_MS = 500;

const ignore = () => undefined;

/** Listens on a connection of its own, and makes another whenever that one is lost. */
async function keepListening(config: pg.ClientConfig, listener: ChannelListener) {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client(config);
    client.on('error', ignore);
    client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    client.once('end', retry);
  }

  function retry() {
    if (stopped) return;
    timer = setTimeout(() => void connect().then(() => listener.onResume(), retry), RECONNECT_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await client.end();
  };
}

/** Outlives a restart of PostgreSQL: queries fail meanwhile, and work again afterwards. */
export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool(config);
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  let stopListening: (() => Promise<void>) | undefined;

  /** A statement of one parameter, which each connection plans once. */
  function prepare<Row>(text: string) {
    const name = randomUUID();
    return async (value: unknown) =>
      (await pool.query({ name, text, values: [value] })).rows as Row[];
  }
  const insertShares = prepare<{ id: string }>(`
    insert into shares select * from json_populate_recordset(null::shares, $1)
    on conflict do nothing returning id`);

  return {
    kind: 'postgres',
    db,
    bulk: {
      lookUp: (query, column) =>
        prepare(query.where(sql<boolean>`${sql.ref(column)} = any($1)`).compile().sql),
      insertShares: (rows) => insertShares(JSON.stringify(rows)),
    },
    channel: {
      async send(text) {
        await sql`select pg_notify(${CHANNEL}, ${text})`.execute(db);
      },
      async listen(listener) {
        stopListening = await keepListening(config, listener);
      },
    },
    erase: () => Promise.resolve(),
    async close() {
      await stopListening?.();
      await db.destroy();
    },
  };
}

import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

const DEBIAN = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

const binaries = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN) : []).map((version) => join(DEBIAN, version, 'bin')),
].find((folder) => existsSync(join(folder, 'pg_ctl')));

/** Why no cluster can be started here, or false. */
export const postgresMissing: string | false = !binaries && 'PostgreSQL is not installed';

export interface Postgres {
  /** Of the cluster's first database. */
  url: string;
  /** `immediate` is a crash: the cluster recovers from its log. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops the cluster and deletes its files. This also happens when the process exits. */
  stop(): void;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throw-away cluster on loopback, with default durability. Throws if `postgresMissing`. */
export async function startPostgres(): Promise<Postgres> {
  if (!binaries) throw new Error(String(postgresMissing));
  const cwd = mkdtempSync(join(tmpdir(), 'identity-check-postgres-'));
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(cwd, NOBODY.uid, NOBODY.gid);
  const options = {
    cwd,
    env: { ...process.env, PGDATA: join(cwd, 'data') },
    ...(isRoot && NOBODY),
  };
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(join(binaries, name), args, options);

  await run('initdb', '--username=postgres', '--auth=trust', '-E', 'UTF8', '--no-locale', '-N');
  const port = await freePort();
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${cwd}`);
  await start();

  const stop = () => {
    process.off('exit', stop);
    execFileSync(join(binaries, 'pg_ctl'), ['stop', '-w', '-m', 'immediate'], options);
    rmSync(cwd, { recursive: true });
  };
  process.on('exit', stop);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(mode = 'fast') {
      await run('pg_ctl', 'stop', '-w', '-m', mode);
      await start();
    },
    stop,
  };
}

/** Runs SQL on a connection of its own, and gives the rows. */
export async function runSql<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database in the cluster at `clusterUrl`. */
export async function freshDatabase(
  clusterUrl: string,
): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(clusterUrl, `drop database ${name} with (force)`) };
}

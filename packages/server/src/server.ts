import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { MINUTE_MS } from '@identity-check/common';
import type { FastifyInstance } from 'fastify';

import { createAuthenticator } from './auth/sessions';
import { createBackground } from './background';
import { claimDatabase } from './database/claim';
import { openDatabase, type Database } from './database/database';
import { createBus } from './events/bus';
import { serveEvents } from './events/endpoint';
import { createApp, type LogStream } from './http/app';
import { createRateLimits } from './http/rate-limits';
import { createRegister, type Register } from './http/register';
import { createMailer } from './mail/mailer';
import { registerRoutes } from './routes';
import type { Services } from './services';
import { readSettings, type Environment, type Settings } from './settings';
import { createSweep } from './sweep';
import { readWalletSettings } from './wallet';
import { serveAssociations } from './web/associations';
import { servePages } from './web/pages';

const SHUTDOWN_GRACE_MS = 10_000;

export interface Server {
  /** The public address. */
  url: string;
  port: number;
  services: Services;
  /** Purges and deletes what is due now, as the server does by itself every minute. */
  sweep(): Promise<void>;
  /** Resolves once alerts, receipts and other work that outlasts a reply are done. */
  settled(): Promise<void>;
  /** Finishes the calls in progress, then closes sockets and database. */
  close(): Promise<void>;
}

export interface ServerOptions {
  /** The settings. With neither `DATA_DIR` nor `DATABASE_URL`, the database is in memory. */
  env: Environment;
  /** The folder that holds `web/`. Without it, no page is served. */
  webRoot?: string;
  now?: () => number;
  logStream?: LogStream;
  /** Adds routes or data, and the pages of `demo/`, before the server listens. */
  demo?: (app: FastifyInstance, services: Services, on: Register) => Promise<void>;
}

async function listen(options: ServerOptions, settings: Settings, database: Database) {
  const { webRoot, demo, now = Date.now } = options;
  await claimDatabase(database.db, demo ? 'demo' : 'serve');
  const app = await createApp(settings, now, options.logStream);
  const background = createBackground(app.log);
  const wallets = readWalletSettings(settings);
  let port = settings.PORT;
  const services: Services = {
    settings,
    db: database.db,
    bulk: database.bulk,
    bus: createBus(database.channel),
    limits: createRateLimits(settings.RATE_LIMIT_PER_MINUTE, now),
    mailer: createMailer(settings),
    wallets: () => wallets,
    log: app.log,
    now,
    origin: () => settings.PUBLIC_URL ?? `http://localhost:${port}`,
    erase: () => database.erase(),
    inBackground: background.add,
  };

  const authenticate = createAuthenticator(services);
  await serveEvents(app, services, authenticate);
  const on = createRegister(app, services.limits, authenticate);
  registerRoutes(services, on);
  serveAssociations(app, settings);
  if (demo) await demo(app, services, on);
  else app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  if (webRoot) {
    const layers = (demo ? ['demo', 'web'] : ['web']).map((layer) => join(webRoot, layer));
    await servePages(app, { layers, origin: services.origin, framed: Boolean(demo) });
  }

  await app.listen({ port, host: settings.HOST }).catch((cause: Error) => {
    throw new Error(`PORT or HOST: ${cause.message}`, { cause });
  });
  port = (app.server.address() as AddressInfo).port;
  return { app, services, background, port };
}

/** Starts the whole service in this process. Rejects with an error that names a bad setting. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const settings = readSettings(options.env);
  const database = await openDatabase(settings);
  const { app, services, background, port } = await listen(options, settings, database).catch(
    async (error: Error) => {
      await database.close();
      throw error;
    },
  );

  const stopping = new AbortController();
  const sweep = createSweep(services, stopping.signal);
  const sweeps = setInterval(() => background.add(sweep()), MINUTE_MS);
  background.add(sweep());

  return {
    url: services.origin(),
    port,
    services,
    sweep,
    settled: background.settled,
    async close() {
      stopping.abort();
      clearInterval(sweeps);
      const idle = setInterval(() => app.server.closeIdleConnections(), 100);
      const stuck = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearInterval(idle);
      clearTimeout(stuck);
      await background.settled();
      await database.close();
    },
  };
}

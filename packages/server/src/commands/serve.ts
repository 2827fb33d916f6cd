import { Command } from 'commander';

import type { Server } from '../server';
import { DEFAULT_DATA_DIR } from '../settings';

const SETTINGS_HELP = `
Settings, from the environment:
  PUBLIC_URL             the https:// address that users open (default: http://localhost:PORT)
  PORT, HOST             where to listen (default: 3000, 127.0.0.1)
  DATA_DIR               SQLite's folder (default: ${DEFAULT_DATA_DIR})
  DATABASE_URL           use PostgreSQL instead
  TRUST_PROXY            the proxies whose X-Forwarded-For is believed
  RATE_LIMIT_PER_MINUTE  calls for each account, desk or unknown address (default: 1200)
  LOG_LEVEL              silent, error, warn or info (default: info)
  SMTP_URL, MAIL_FROM    for receipts
  APPLE_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_SHA256
                         for the installed apps' passkeys and links
  APPLE_PASS_CERT, APPLE_PASS_KEY, APPLE_WWDR_CERT, GOOGLE_WALLET_ISSUER_ID, GOOGLE_WALLET_KEY
                         for wallet passes`;

/** The first signal shuts down in good order, and a second one at once. */
function closeOnSignal(server: Server) {
  const close = () => {
    process.off('SIGINT', close).off('SIGTERM', close);
    void server.close();
  };
  process.on('SIGINT', close).on('SIGTERM', close);
}

export const serveCommand = (webRoot: string): Command =>
  new Command('serve')
    .description('run the service')
    .addHelpText('after', SETTINGS_HELP)
    .action(async () => {
      const { startServer } = await import('../server');
      const env = { ...process.env, DATA_DIR: process.env.DATA_DIR?.trim() || DEFAULT_DATA_DIR };
      const server = await startServer({ env, webRoot });
      closeOnSignal(server);
      server.services.log.info({ url: server.url }, 'ready');
    });

export const demoCommand = (webRoot: string): Command =>
  new Command('demo')
    .description('try it on this machine, with a phone and a desk side by side')
    .addHelpText(
      'after',
      '\nListens on loopback, on PORT (default: 3000). Nothing is kept without DATA_DIR or DATABASE_URL.',
    )
    .action(async () => {
      const { startDemo } = await import('../demo/start-demo');
      const server = await startDemo({ env: { LOG_LEVEL: 'warn', ...process.env }, webRoot });
      closeOnSignal(server);
      console.log(`Identity Check demo: ${server.url}/`);
    });

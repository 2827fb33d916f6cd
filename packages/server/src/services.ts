import type { FastifyBaseLogger } from 'fastify';

import type { Bulk } from './database/database';
import type { Db } from './database/tables';
import type { Bus } from './events/bus';
import type { RateLimits } from './http/rate-limits';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { WalletSettings } from './wallet';

/** What routes and jobs work with. */
export interface Services {
  settings: Settings;
  db: Db;
  bulk: Bulk;
  bus: Bus;
  limits: RateLimits;
  /** Null when no SMTP server is set. */
  mailer: Mailer | null;
  wallets: () => WalletSettings;
  log: FastifyBaseLogger;
  now: () => number;
  /** The public address, with no trailing slash. */
  origin: () => string;
  /** Await it between a purge and its reply. */
  erase: () => Promise<void>;
  /** Lets work go on after the reply. A failure is logged, and shutdown waits for it. */
  inBackground: (work: Promise<unknown>) => void;
}

// The send under faults, on loopback. FAULTS_SEED picks the faults; the scheduler orders them.
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE_MS } from '@identity-check/common';

import { scratchFolder, start } from '../packages/server/test/support/harness';
import { freshDatabase, startPostgres } from '../test-support/postgres';
import { alteredRows } from './altered-rows';
import { badNetwork } from './bad-network';
import { SEED } from './chance';
import { crashes } from './crashes';
import { twoInstances } from './two-instances';

/** Only ends a run that is stuck: a loaded machine stays far below it. */
const TIME_LIMIT_MS = 8 * MINUTE_MS;
const UNLIMITED = { RATE_LIMIT_PER_MINUTE: '1000000' };

setTimeout(() => {
  throw new Error(`Stuck, with seed ${SEED}.`);
}, TIME_LIMIT_MS).unref();

const folder = scratchFolder();
process.on('exit', () => rmSync(folder, { recursive: true }));
const postgres = await startPostgres();
const server = await start({ ...UNLIMITED, DATA_DIR: join(folder, 'network') });

const scenarios = {
  'Altered database': () => alteredRows(server),
  'Two instances': async () => twoInstances((await freshDatabase(postgres.url)).url),
  'Bad network': () => badNetwork(server),
  Crashes: async () => {
    const both = await Promise.all([
      crashes({ ...UNLIMITED, DATA_DIR: join(folder, 'crashes') }),
      crashes({ ...UNLIMITED, DATABASE_URL: postgres.url }, postgres),
    ]);
    return both.join('; ');
  },
};

const figures = [`seed ${SEED}`];
for (const [name, scenario] of Object.entries(scenarios)) {
  console.log(`${name} (at ${Math.round(process.uptime())} s)`);
  figures.push(await scenario());
}
await server.close();
postgres.stop();
console.log([...figures, `${Math.round(process.uptime())} s`].join('; '));

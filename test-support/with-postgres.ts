// Usage: tsx test-support/with-postgres.ts COMMAND [ARGUMENT...]
// Runs the command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster.
import { spawnSync } from 'node:child_process';

import { startPostgres } from './postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// Ctrl-C ends the command. This process stays, to stop the cluster.
process.on('SIGINT', () => undefined);
const { status, error } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
if (error) throw error;
process.exitCode = status ?? 1;

import { existsSync } from 'node:fs';

import { openDatabase, type Database } from '../database/database';
import { DEFAULT_DATA_DIR, readSettings } from '../settings';

/**
 * Runs `work` on the database that `serve` would use, then closes it. Without `create`, a missing
 * folder is an error, so that a command run from the wrong place does not show an empty database.
 */
export async function withDatabase<Result>(
  work: (database: Database) => Promise<Result>,
  { create = true } = {},
): Promise<Result> {
  const { DATABASE_URL, DATA_DIR = DEFAULT_DATA_DIR } = readSettings(process.env);
  if (!create && !DATABASE_URL && !existsSync(DATA_DIR)) {
    throw new Error(
      `DATA_DIR: there is no folder "${DATA_DIR}". Use the same settings as for serve.`,
    );
  }
  const database = await openDatabase({ DATABASE_URL, DATA_DIR });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

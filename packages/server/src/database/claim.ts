import type { Db } from './tables';

/**
 * Marks a new database as the demo's or the real service's, and throws if it is the other's: the
 * demo's verified businesses have keys that anyone can work out.
 */
export async function claimDatabase(db: Db, use: 'demo' | 'serve'): Promise<void> {
  const { value } = await db
    .insertInto('meta')
    .values({ name: 'use', value: use })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'use' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  if (value !== use) {
    throw new Error(`DATA_DIR or DATABASE_URL: this database is for "identity-check ${value}".`);
  }
}

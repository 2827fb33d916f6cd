import { idSchema } from '@identity-check/common';
import { Command, Option } from 'commander';

import type { BusinessRow, Db } from '../database/tables';
import { setStanding } from '../directory/businesses';
import { createBus } from '../events/bus';
import { printable } from './printable';
import { withDatabase } from './with-database';

const EXISTING = { create: false };

function print({ id, standing, siret, name, category, street, postcode, city }: BusinessRow) {
  const cells = [id, standing, siret, name, category, `${street}, ${postcode} ${city}`];
  console.log(cells.map(printable).join('\t'));
}

async function find(db: Db, typed: string) {
  const key = typed.replace(/\s/g, '').toLowerCase();
  const matches = await db
    .selectFrom('businesses')
    .select('id')
    .where(idSchema.safeParse(key).success ? 'id' : 'siret', '=', key)
    .execute();
  const [match] = matches;
  if (!match) throw new Error(`No business has the id or SIRET "${typed}". See "business list".`);
  if (matches.length > 1) throw new Error('Several businesses claim this SIRET. Give the id.');
  return match.id;
}

const decide = (standing: 'verified' | 'suspended') => (words: string[]) =>
  withDatabase(async ({ db, channel }) => {
    const business = await setStanding(db, await find(db, words.join(' ')), standing);
    await createBus(channel).publish([business.id], { type: 'business' });
    print(business);
  }, EXISTING);

const list = ({ status }: { status?: BusinessRow['standing'] }) =>
  withDatabase(async ({ db }) => {
    const all = db.selectFrom('businesses').selectAll().orderBy('created_at');
    const businesses = await (status ? all.where('standing', '=', status) : all).execute();
    if (businesses.length === 0) console.error('No businesses.');
    businesses.forEach(print);
  }, EXISTING);

export function businessCommand(): Command {
  const business = new Command('business').description('list, verify or suspend businesses');
  const statuses = ['unverified', 'verified', 'suspended'];
  business
    .command('list')
    .description('print id, status, SIRET, name, category and address, oldest first')
    .addOption(new Option('--status <status>', 'only those with this status').choices(statuses))
    .action(list);
  business
    .command('verify')
    .description('let a business receive records, once you have checked its SIRET and reached it')
    .argument('<business...>', 'its id or SIRET')
    .action(decide('verified'));
  business
    .command('suspend')
    .description('stop all sends to a business until it is verified again')
    .argument('<business...>', 'its id or SIRET')
    .action(decide('suspended'));
  return business;
}

import { readFile, stat } from 'node:fs/promises';

import { Command } from 'commander';

import { fromBase64 } from '@identity-check/common';
import {
  type Certificate,
  fingerprintOf,
  nameAttribute,
  OID,
  parseCertificate,
} from '@identity-check/common/trust';

import { printable } from '../commands/printable';
import { withDatabase } from '../commands/with-database';
import type { Database } from '../database/database';
import { readRootFile, type RootFile } from './root-file';
import { addRoots, listRoots, removeRoot } from './store';

const MAX_FILE_MB = 10;

function describe(root: Certificate): string {
  const until = root.notAfter.toISOString().slice(0, 10);
  const name = nameAttribute(root.subject, OID.commonName);
  return printable(`${fingerprintOf(root)}  ${root.country}  until ${until}  ${name}`);
}

async function load(path: string): Promise<RootFile> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) throw new Error('It is not a file.');
    if (stats.size > MAX_FILE_MB * 1024 * 1024) throw new Error(`It is over ${MAX_FILE_MB} MB.`);
    return await readRootFile(await readFile(path));
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'There is no such file.' : message;
    throw new Error(`Nothing was imported from ${path}. ${reason}`, { cause });
  }
}

async function importFile(path: string): Promise<void> {
  const { roots, anchors } = await load(path);
  await withDatabase(async ({ db }) => {
    const added = await addRoots(db, roots);
    const countries = new Set(roots.map((root) => root.country)).size;
    console.log(
      `Imported ${path}. Roots: ${roots.length}. New: ${added}. Countries: ${countries}.`,
    );
  });
  console.log('Compare each SHA-256 fingerprint below with the one that its state publishes:');
  for (const anchor of anchors) console.log(describe(anchor));
}

async function list({ db }: Database): Promise<void> {
  const rows = await listRoots(db);
  if (rows.length === 0) console.error('No roots are trusted, so no document can be Verified.');
  for (const { der } of rows) console.log(describe(parseCertificate(fromBase64(der))));
}

async function remove({ db }: Database, fingerprint: string): Promise<void> {
  if (!(await removeRoot(db, fingerprint.toLowerCase().replace(/[\s:]/g, '')))) {
    throw new Error('No trusted root has this fingerprint. See `identity-check trust list`.');
  }
  console.log('The root is no longer trusted.');
}

/** `identity-check trust`: the state roots against which phones check chips. */
export function trustCommand(): Command {
  const trust = new Command('trust').description('manage the state roots that vouch for chips');
  trust
    .command('import')
    .description(
      'trust the roots in a CSCA master list or certificate, after checking its signature',
    )
    .argument('<file>', 'in DER or PEM')
    .action(importFile);
  trust
    .command('list')
    .description('show the trusted roots')
    .action(() => withDatabase(list, { create: false }));
  trust
    .command('remove')
    .description('stop trusting a root')
    .argument('<fingerprint>', 'its SHA-256, as `list` shows it')
    .action((typed: string) =>
      withDatabase((database) => remove(database, typed), { create: false }),
    );
  return trust;
}

import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function checkout(folder = process.cwd()): string {
  if (existsSync(join(folder, 'tsconfig.base.json'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the checkout.');
  return checkout(dirname(folder));
}

const root = join(checkout(), '..', 'shared', 'testdata');

/** Why tests on outside data are skipped, or false where the data is present. */
export const testdataMissing: string | false = !existsSync(root) && `${root} is absent`;

export const testdataPath = (name: string): string => join(root, name);

export const readTestdata = (name: string): Buffer => readFileSync(testdataPath(name));

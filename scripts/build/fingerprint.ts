import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { filesUnder } from '../files';
import { ROOT } from '../run.js';

const FOLDERS = ['packages', 'patches', 'scripts'];
const FILES = ['package.json', 'tsconfig.base.json', 'package-lock.json'];
const NOT_SOURCES = /^(node_modules|dist(-.*)?|generated|ios|android|test|__tests__|\..*)$/;

/** A hash of everything that the build reads. */
export function sourceFingerprint(): string {
  const hash = createHash('sha256');
  for (const file of [
    ...FILES.map((name) => join(ROOT, name)),
    ...FOLDERS.flatMap((name) => filesUnder(join(ROOT, name), NOT_SOURCES)),
  ]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

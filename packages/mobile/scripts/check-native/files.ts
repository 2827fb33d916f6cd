import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP } from '../run-tool';

/** Reads a text file, by a path from the app's folder or an absolute one. */
export const read = (file: string): string => readFileSync(path.resolve(APP, file), 'utf8');

/** The files at any depth of `folder` whose path matches. */
export const filesIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(path.resolve(APP, folder), { recursive: true, encoding: 'utf8' })
    .map((file) => path.join(folder, file))
    .filter((file) => pattern.test(file));

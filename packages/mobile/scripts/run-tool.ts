import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The phone app's folder. */
export const APP = fileURLToPath(new URL('..', import.meta.url));

const require = createRequire(path.join(APP, 'package.json'));

/** The path of a file in an installed package, whether or not the package exports it. */
export const packageFile = (name: string, file: string): string =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

/** Runs a Node script in the app's folder and returns its output. Throws if it fails. */
export const runNode = (script: string, ...args: string[]): string =>
  execFileSync(process.execPath, [script, ...args], {
    cwd: APP,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });

import { fork } from 'node:child_process';
import path from 'node:path';

import type { Outside } from './outside-process';

/** Starts outside-process.ts. Make one call at a time; a call rejects if the process fails. */
export function startOutside() {
  const child = fork(path.join(__dirname, 'outside-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const call = <Name extends keyof Outside>(name: Name, ...input: Parameters<Outside[Name]>) =>
    new Promise((resolve, reject) => {
      child.once('message', resolve).once('exit', () => reject(new Error(`${name} failed`)));
      child.send([name, ...input]);
    }) as ReturnType<Outside[Name]>;
  return { call, stop: () => void child.kill() };
}

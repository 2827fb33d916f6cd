// Plain JavaScript, because a fresh clone runs it before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs Node with these arguments, in the checkout's root unless told otherwise.
 * Rejects when the program fails.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function runNode(args, options) {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`Failed: node ${args.join(' ')}`);
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../dist/cli.js', import.meta.url));

export interface ServerProcess {
  port: number;
  /** `kill -9`. This also happens when the run exits. */
  kill(): Promise<unknown>;
}

/** Runs the built `serve` command on a free loopback port. Rejects if it does not start. */
export async function startServerProcess(env: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: { ...env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => {
    process.off('exit', kill);
    child.kill('SIGKILL');
    return exited;
  };
  process.on('exit', kill);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [, found] = /"url":"http:\/\/localhost:(\d+)"/.exec(line) ?? [];
      if (found) resolve(Number(found));
    });
    void exited.then(() => reject(new Error('The server did not start. Has it been built?')));
  });
  return { port, kill };
}

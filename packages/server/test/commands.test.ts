import assert from 'node:assert/strict';
import { spawn, execFile } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { routes } from '@identity-check/common';

import { openDesk, signUp } from './support/actors';
import { useWorld } from './support/harness';

const CLI = ['--import', 'tsx', fileURLToPath(new URL('../src/cli.ts', import.meta.url))];

describe('the command line', () => {
  const world = useWorld('sqlite');
  const options = () => ({ env: { ...process.env, ...world.env, DATABASE_URL: '', PORT: '0' } });
  const run = async (...args: string[]) =>
    (await promisify(execFile)(process.execPath, [...CLI, ...args], options())).stdout;

  test('lists, verifies and suspends a business while the server runs', async () => {
    const desk = await openDesk(world.server, { verified: false });
    const { id, siret } = desk.business;
    assert.match(await run('business', 'list'), new RegExp(`^${id}\tunverified\t${siret}\tHôtel`));
    await run('business', 'verify', siret.slice(0, 9), siret.slice(9));
    assert.equal((await desk.api(routes.getDesk)).business.verified, true);
    await run('business', 'suspend', id);
    assert.equal((await desk.api(routes.getDesk)).business.suspended, true);
    await assert.rejects(run('business', 'verify', 'nobody'), /No business has/);
  });

  test('prints messages as text', async () => {
    const body = { email: 'guest@mail.example', message: 'Hello\n\u001b[2Jthere' };
    await (await signUp(world.server)).api(routes.contact, { body });
    assert.match(await run('messages'), /guest@mail\.example\n {2}Hello\n {3}\[2Jthere\n/);
  });

  test("keeps the demo off the real service's database", async () => {
    await assert.rejects(run('demo'), /this database is for "identity-check serve"/);
  });

  test('serves until it is told to stop, and then exits cleanly', async () => {
    const child = spawn(process.execPath, [...CLI, 'serve'], options());
    const exited = once(child, 'exit');
    for await (const line of createInterface(child.stdout)) {
      const { url } = JSON.parse(line) as { url?: string };
      if (!url) continue;
      const reply = await fetch(`${url}/health`).finally(() => child.kill('SIGTERM'));
      assert.equal(reply.status, 200);
    }
    assert.deepEqual(await exited, [0, null]);
  });
});

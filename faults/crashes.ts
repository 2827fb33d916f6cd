import assert from 'node:assert/strict';

import { ApiError, type Api } from '@identity-check/common';

import { apiFor, openDesk, signUp } from '../packages/server/test/support/actors';
import { start } from '../packages/server/test/support/harness';
import type { Postgres } from '../test-support/postgres';
import { audit, inboxOf } from './audit';
import { chance } from './chance';
import { createPhone, scanCode } from './phone';
import { startServerProcess, type ServerProcess } from './server-process';

const KILLS = 20;
const PHONES = 8;
const SENDS_A_ROUND = 2;

async function prepare(env: Record<string, string>) {
  const server = await start(env);
  const desk = await openDesk(server);
  const request = await scanCode(desk);
  const travellers = await Promise.all(Array.from({ length: PHONES }, () => signUp(server)));
  await server.close();
  return { desk, request, travellers };
}

/**
 * Kills the server's process the instant that it acknowledges a send, with others under way, and
 * crashes `postgres` once too. A phone never repeats an acknowledged send, so a loss shows.
 */
export async function crashes(env: Record<string, string>, postgres?: Postgres): Promise<string> {
  const { desk, request, travellers } = await prepare(env);
  const draw = chance('crashes');
  let child: ServerProcess | null = null;
  let onAcknowledged: (() => void) | undefined;

  const apiOf =
    (token: string): Api =>
    async (route, ...input) => {
      if (!child) throw new ApiError('unreachable');
      const reply = await apiFor(child, token)(route, ...input);
      if (route.method === 'POST') onAcknowledged?.();
      return reply;
    };
  const phones = travellers.map(({ token }) => createPhone(apiOf(token)));
  const load = () =>
    Promise.all(
      phones.flatMap((phone) => Array.from({ length: SENDS_A_ROUND }, () => phone.send(request))),
    );
  const drained = () => Promise.all(phones.map((phone) => phone.drained()));

  /** Starts the server on full queues, and strikes before half of the new sends are through. */
  async function underLoad(strike: (victim: ServerProcess) => Promise<unknown>) {
    await load();
    const victim = await startServerProcess(env);
    let left = 1 + draw((PHONES * SENDS_A_ROUND) / 2);
    await new Promise((resolve) => {
      onAcknowledged = () => --left === 0 && resolve(strike(victim));
      child = victim;
    });
  }

  for (let kills = 0; kills < KILLS; kills++) {
    await underLoad((victim) => {
      child = null;
      return victim.kill();
    });
  }

  let figures = '';
  await underLoad(async (survivor) => {
    await postgres?.restart('immediate');
    await load();
    await drained();
    const { sends, lost, doubled } = await audit(inboxOf(desk, apiOf(desk.token)), phones);
    figures =
      `${postgres ? 'PostgreSQL, 1 restart' : 'SQLite'}, ${KILLS} kills, ${sends} sends: ` +
      `${lost} lost, ${doubled} doubled`;
    assert.equal(lost + doubled, 0, figures);
    await survivor.kill();
  });
  return figures;
}

import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { routes, type ApiError } from '@identity-check/common';

import { verifiedBy } from '../packages/mobile/src/provider/send/consent';
import type { LocalShare } from '../packages/mobile/src/provider/send/local-share';
import type { Server } from '../packages/server/src/server';
import { apiFor, at, openDesk, signUp } from '../packages/server/test/support/actors';
import { audit, inboxOf } from './audit';
import { chance } from './chance';
import { createPhone, scanCode } from './phone';
import { startProxy } from './proxy';

const PHONES = 100;
const SENDS_EACH = 20;
/** Pauses vary, so that revokes meet shares in every state. */
const MAX_PAUSE_MS = 600;

/** Sends, revokes and restarts behind a faulty proxy. Rejects on a loss, a double or a leak. */
export async function badNetwork(server: Server): Promise<string> {
  const desk = await openDesk(server);
  const request = await scanCode(desk);
  const checked = { ...request, ...verifiedBy(desk.business) };
  const proxy = await startProxy(server.port);
  const revoked = new Set<string>();
  const leaked = new Set<string>();
  const probes = new Map<string, Promise<unknown>>();
  let restarts = 0;

  const probeConfirmedRevokes = (shares: LocalShare[]) => {
    for (const share of shares) {
      if (share.status !== 'revoked' || share.revokeQueued || probes.has(share.id)) continue;
      const probe = desk.api(routes.getCiphertext, at(share)).then(
        () => leaked.add(share.id),
        (error: ApiError) => assert.equal(error.code, 'not_found'),
      );
      probes.set(share.id, probe);
    }
  };

  async function travel(token: string, index: number) {
    const draw = chance(`phone ${index}`);
    const phone = createPhone(apiFor(proxy, token), probeConfirmedRevokes);
    const ids: string[] = [];
    while (ids.length < SENDS_EACH) {
      ids.push(await phone.send(draw(4) === 0 ? request : checked));
      await setTimeout(draw(MAX_PAUSE_MS));
      const regretted = draw(4) === 0 && ids.at(draw(2) === 0 ? -1 : draw(ids.length));
      if (regretted) {
        revoked.add(regretted);
        await phone.revoke(regretted);
      }
      if (draw(10) === 0) {
        restarts++;
        await phone.restart();
      }
    }
    await phone.drained();
    return phone;
  }

  const travellers = await Promise.all(Array.from({ length: PHONES }, () => signUp(server)));
  const phones = await Promise.all(travellers.map(({ token }, index) => travel(token, index)));
  await Promise.all([proxy.close(), ...probes.values()]);

  const { sends, lost, doubled, readable } = await audit(inboxOf(desk), phones, revoked);
  const leaks = new Set([...leaked, ...readable]).size;
  const figures =
    `${sends} sends, ${revoked.size} revokes, ${proxy.faults()} network faults, ${restarts} app restarts: ` +
    `${lost} lost, ${doubled} doubled, ${leaks} readable after a revoke`;
  assert.equal(lost + doubled + leaks, 0, figures);
  assert.equal(probes.size, revoked.size, 'A revoke was never confirmed.');
  return figures;
}

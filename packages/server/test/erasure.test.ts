import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { DAY_MS, routes, type SealedShare } from '@identity-check/common';

import { at, openDesk, seal, showCode, signUp } from './support/actors';
import { useWorld } from './support/harness';

describe("SQLite's files", () => {
  const world = useWorld('sqlite');

  /** Those of the shares of which any 32-character piece is on disk. */
  function onDisk(shares: SealedShare[]) {
    const folder = world.env.DATA_DIR ?? '';
    const files = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
    const pieces = ({ ciphertext, wrappedKey }: SealedShare) =>
      [wrappedKey, ciphertext].flatMap((text) => [text.slice(0, 32), text.slice(-32)]);
    return shares.filter((share) =>
      pieces(share).some((piece) => files.some((file) => file.includes(piece))),
    );
  }

  test('hold no purged byte once a revoke, a sweep or a deletion is answered', async () => {
    const [traveller, desk] = [await signUp(world.server), await openDesk(world.server)];
    const sendMany = async (retentionDays: number) => {
      const model = await seal(await showCode(desk, { retentionDays }), world.now);
      const shares = Array.from({ length: 40 }, (_, index) => ({
        ...model,
        id: randomUUID(),
        ciphertext: randomBytes(540 + 512 * (index % 12)).toString('base64'),
        wrappedKey: randomBytes(80).toString('base64'),
      }));
      await Promise.all(shares.map((body) => traveller.api(routes.sendShare, { body })));
      return shares;
    };
    const [revoked, expired, deleted] = await Promise.all([sendMany(7), sendMany(1), sendMany(7)]);
    const all = [...revoked, ...expired, ...deleted];
    await Promise.all(
      all.filter((_, index) => index % 2).map((share) => desk.api(routes.markRead, at(share))),
    );
    assert.equal(onDisk(all).length, all.length);

    for (const share of revoked) {
      await traveller.api(routes.revokeShare, at(share));
      assert.deepEqual(onDisk([share]), []);
    }
    world.now += DAY_MS;
    await world.server.sweep();
    assert.deepEqual(onDisk(all), deleted);
    await traveller.api(routes.deleteAccount);
    assert.deepEqual(onDisk(all), []);
  });
});

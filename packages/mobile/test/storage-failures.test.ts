import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toUtf8 } from '@identity-check/common';
import * as z from 'zod';

import { emptyDisk, memoryBackings } from '../../../test-support/memory-backings';
import { defineSlot } from '../src/provider/storage/cell';
import type { Backings } from '../src/provider/storage/types';
import { createVault } from '../src/provider/storage/vault';

const slot = defineSlot('names', z.array(z.string()), []);
const fail = () => Promise.reject(new Error('The device is locked.'));

async function usedDisk() {
  const disk = emptyDisk();
  await createVault(memoryBackings(disk))
    .cell(slot)
    .update(() => ['ANNA']);
  return disk;
}

const outages: Record<string, (backings: Backings) => unknown> = {
  'the key cannot be read': ({ deviceKey }) => (deviceKey.read = fail),
  'the key seems absent': ({ deviceKey }) => (deviceKey.read = async () => null),
  'the value cannot be read': ({ values }) => (values.get = fail),
  'the value comes back damaged': ({ values }) => (values.get = async () => new Uint8Array(64)),
  'the value cannot be written': ({ values }) => (values.set = fail),
};

for (const [name, begin] of Object.entries(outages)) {
  test(`when ${name}, nothing is replaced, and all is there afterwards`, async () => {
    const disk = await usedDisk();
    const before = structuredClone(disk);
    const backings = memoryBackings(disk);
    const cell = createVault(backings).cell(slot);
    begin(backings);
    await assert.rejects(
      cell.update(() => ['OTHER']),
      { code: 'storage' },
    );
    assert.deepEqual(disk, before);

    const healthy = memoryBackings(disk);
    Object.assign(backings.values, healthy.values);
    Object.assign(backings.deviceKey, healthy.deviceKey);
    assert.deepEqual(await cell.refresh(), ['ANNA']);
  });
}

test('a first write to another slot does not replace a key that seems absent', async () => {
  const disk = await usedDisk();
  const before = structuredClone(disk);
  const backings = memoryBackings(disk);
  backings.deviceKey.read = async () => null;
  await assert.rejects(
    createVault(backings)
      .cell(slot, 'other.')
      .update(() => ['OTHER']),
    { code: 'storage' },
  );
  assert.deepEqual(disk, before);
});

test('a value in a later format, or of another shape, is left as it is', async () => {
  for (const text of ['{"format":2,"value":[]}', '{"format":1,"value":7}']) {
    const disk = emptyDisk();
    const vault = createVault(memoryBackings(disk));
    await vault.values.set(slot.name, toUtf8(text));
    const before = structuredClone(disk);
    await assert.rejects(
      vault.cell(slot).update(() => ['OTHER']),
      { code: 'storage' },
    );
    assert.deepEqual(disk, before);
  }
});

import { importAesKey, randomBytes, type Bytes } from '@identity-check/common';

import { exclusive } from '../packages/mobile/src/provider/storage/exclusive';
import type { Backings, ByteStore } from '../packages/mobile/src/provider/storage/types';

/** All that a phone keeps across restarts. */
export interface Disk {
  key: Bytes | null;
  values: Map<string, Bytes>;
  files: Map<string, Bytes>;
}

export const emptyDisk = (): Disk => ({ key: null, values: new Map(), files: new Map() });

const byteStore = (entries: Map<string, Bytes>): ByteStore => ({
  get: async (key) => entries.get(key) ?? null,
  set: async (key, value) => void entries.set(key, value),
  remove: async (key) => void entries.delete(key),
  keys: async () => [...entries.keys()],
});

/** A phone's storage, on a disk held in memory. */
export const memoryBackings = (disk: Disk): Backings => ({
  values: byteStore(disk.values),
  files: byteStore(disk.files),
  deviceKey: {
    read: async () => disk.key && importAesKey(disk.key),
    create: async () => void (disk.key = randomBytes(32)),
    remove: async () => void (disk.key = null),
  },
  exclusive,
});

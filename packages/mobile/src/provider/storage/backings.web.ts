import { createStore, del, get, keys, set, type UseStore } from 'idb-keyval';

import type { Backings, ByteStore } from './types';

const STORE = 'entries';

function openStore(name: string): UseStore {
  const store = createStore(`identity-check.${name}`, STORE);
  // Chromium's default durability reports a write as done before it is on disk.
  return async (mode, use) => {
    const database = await store('readonly', (opened) => opened.transaction.db);
    return use(database.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE));
  };
}

function byteStore(name: string): ByteStore {
  const store = openStore(name);
  return {
    get: async (key) => (await get(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
  };
}

const keyStore = openStore('key');

export const backings: Backings = {
  values: byteStore('values'),
  files: byteStore('files'),
  deviceKey: {
    read: async () => (await get<CryptoKey>('device', keyStore)) ?? null,
    async create() {
      const algorithm = { name: 'AES-GCM', length: 256 };
      const key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
      await set('device', key, keyStore);
      void navigator.storage.persist();
    },
    remove: () => del('device', keyStore),
  },
  exclusive: async (name, task) => navigator.locks.request(`identity-check.${name}`, task),
};

import { decrypt, encrypt, toUtf8 } from '@identity-check/common';

import type { ByteStore } from './types';

const SEALED_PREFIX = 'sealed.';

/** A view of `backing` whose values are encrypted, each bound to its own name. */
export function sealedStore(backing: ByteStore, loadKey: () => Promise<CryptoKey>): ByteStore {
  return {
    async get(name) {
      const sealed = await backing.get(SEALED_PREFIX + name);
      return sealed && decrypt(await loadKey(), sealed, toUtf8(name));
    },
    set: async (name, value) =>
      backing.set(SEALED_PREFIX + name, await encrypt(await loadKey(), value, toUtf8(name))),
    remove: (name) => backing.remove(SEALED_PREFIX + name),
    keys: async () =>
      (await backing.keys())
        .filter((key) => key.startsWith(SEALED_PREFIX))
        .map((key) => key.slice(SEALED_PREFIX.length)),
  };
}

import { createCell, type Cell, type Slot } from './cell';
import { sealedStore } from './sealed-store';
import type { Backings, ByteStore } from './types';

/** The app's encrypted storage. */
export interface Vault {
  values: ByteStore;
  files: ByteStore;
  /** The one cell for a slot, within `scope` (such as an account). */
  cell<T>(slot: Slot<T>, scope?: string): Cell<T>;
  /** Removes everything stored within `scope`. */
  wipe(scope: string): Promise<void>;
  /** Removes everything, and the key. */
  erase(): Promise<void>;
}

export function createVault(backings: Backings): Vault {
  const cells = new Map<string, Cell<unknown>>();
  let key: CryptoKey | null = null;

  const readOrCreateKey = async () => {
    const found = await backings.deviceKey.read();
    if (found) return found;
    // A key that seems absent may only be out of reach. Data sealed under it must stay readable.
    if ((await values.keys()).length > 0) throw new Error('The key to the stored data is missing.');
    await backings.deviceKey.create();
    const made = await backings.deviceKey.read();
    if (!made) throw new Error('The device did not keep its key.');
    return made;
  };
  const loadKey = async () => (key ??= await backings.exclusive('device-key', readOrCreateKey));

  const values: ByteStore = sealedStore(backings.values, loadKey);
  const files = sealedStore(backings.files, loadKey);

  async function wipe(scope: string) {
    for (const store of [files, values]) {
      const names = (await store.keys()).filter((name) => name.startsWith(scope));
      await Promise.all(names.map((name) => backings.exclusive(name, () => store.remove(name))));
    }
  }

  return {
    values,
    files,
    cell<T>(slot: Slot<T>, scope = '') {
      const name = scope + slot.name;
      if (!cells.has(name)) {
        cells.set(name, createCell(values, backings.exclusive, { ...slot, name }) as Cell<unknown>);
      }
      return cells.get(name) as Cell<T>;
    },
    wipe,
    async erase() {
      await wipe('');
      await backings.deviceKey.remove();
      key = null;
      await Promise.all([...cells.values()].map((cell) => cell.refresh()));
    },
  };
}

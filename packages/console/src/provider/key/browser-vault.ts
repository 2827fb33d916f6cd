import { createStore, del, get, update } from 'idb-keyval';

import { createVault, type VaultEntry } from './vault';

const store = createStore('identity-check-desk', 'keys');

/** The keys that this browser holds, in IndexedDB. */
export const vault = createVault({
  read: (businessId) => get<VaultEntry[]>(businessId, store),
  async prepend(businessId, entry) {
    await update<VaultEntry[]>(businessId, (earlier = []) => [entry, ...earlier], store);
    // Firefox answers only once its prompt is dismissed, so this is not awaited.
    void navigator.storage.persist();
  },
});

/** Removes a business's keys from this browser. The recovery code brings them back. */
export const forgetKeys = (businessId: string): Promise<void> => del(businessId, store);

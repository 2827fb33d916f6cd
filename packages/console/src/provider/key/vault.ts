import { importAesKey, randomBytes } from '@identity-check/common';

import { openKeyring, sealKeyring, type Keyring } from './keyring';

/** A keyring under a non-extractable AES key. Safari may lose an X25519 key stored as such. */
export interface VaultEntry {
  version: 1;
  wrappingKey: CryptoKey;
  sealed: string;
}

/** Each business's entries, newest first. */
export interface Shelf {
  read(businessId: string): Promise<VaultEntry[] | undefined>;
  /** Adds an entry in one transaction, and keeps the earlier ones. */
  prepend(businessId: string, entry: VaultEntry): Promise<void>;
}

export interface Vault {
  /** Null only if nothing was ever stored. Rejects if storage fails or the entry won't open. */
  read(businessId: string): Promise<Keyring | null>;
  /** Overwrites nothing, and resolves once the keyring has been read back. */
  save(businessId: string, ring: Keyring): Promise<void>;
}

export function createVault(shelf: Shelf): Vault {
  const read: Vault['read'] = async (businessId) => {
    const [entry] = (await shelf.read(businessId)) ?? [];
    return entry ? openKeyring(entry.sealed, entry.wrappingKey) : null;
  };
  return {
    read,
    async save(businessId, ring) {
      const wrappingKey = await importAesKey(randomBytes(32));
      const sealed = await sealKeyring(ring, wrappingKey);
      await shelf.prepend(businessId, { version: 1, wrappingKey, sealed });
      const stored = await read(businessId);
      const held = stored ? [...stored.keys, ...stored.proposed] : [];
      if (![...ring.keys, ...ring.proposed].every((key) => held.includes(key))) {
        throw new Error('The key was not stored.');
      }
    },
  };
}

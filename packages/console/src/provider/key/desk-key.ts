import { deskRoutes, type Api, type Desk } from '@identity-check/common';

import { Problem } from '../language/error-text';
import {
  newPrivateKey,
  openKeyring,
  publicHalf,
  recoveryKey,
  sealKeyring,
  withKeys,
  type Keyring,
} from './keyring';
import { RECOVERY_CODE_LENGTH, readRecoveryCode } from './recovery-code';
import type { Vault } from './vault';

export interface DeskKey {
  /** The private key in use, then the ones that it replaced. */
  keys: Keyring['keys'];
  /** Worked out from the private key, never taken from the server. */
  publicKey: string;
}

const failing = (code: Problem['code']) => (cause: unknown) => {
  throw new Problem(code, { cause });
};

/** What the server keeps of `keys`: the public key, and a backup that only `code` opens. */
export const directoryKey = async (
  keys: Keyring['keys'],
  code: string,
): Promise<{ publicKey: string; backup: string }> => ({
  publicKey: await publicHalf(keys[0]),
  backup: await sealKeyring({ keys, proposed: [] }, await recoveryKey(code)),
});

/** Adds keys to this browser's. An entry that can't be read stays where it is, behind the new. */
export async function holdKeys(
  vault: Vault,
  businessId: string,
  keys: Keyring['keys'],
): Promise<void> {
  const held = await vault.read(businessId).catch(() => null);
  await vault.save(businessId, withKeys(held, keys)).catch(failing('key_not_stored'));
}

/**
 * This browser's key for a business, or null if it has none. A replacement made here takes over
 * once the directory lists it. Rejects with `key_unreadable` if storage fails.
 */
export async function loadDeskKey(
  vault: Vault,
  business: Pick<Desk['business'], 'id' | 'publicKey'>,
): Promise<DeskKey | null> {
  let ring = await vault.read(business.id).catch(failing('key_unreadable'));
  if (!ring) return null;
  for (const key of ring.proposed) {
    if ((await publicHalf(key)) !== business.publicKey) continue;
    ring = withKeys(ring, [key]);
    await vault.save(business.id, ring).catch(failing('key_not_stored'));
  }
  return { keys: ring.keys, publicKey: await publicHalf(ring.keys[0]) };
}

/** Opens the server's backup with a typed recovery code, and keeps its keys in this browser. */
export async function recoverKey(vault: Vault, desk: Desk, typed: string): Promise<void> {
  const code = readRecoveryCode(typed);
  if (code.length !== RECOVERY_CODE_LENGTH) throw new Problem('recovery_length');
  const backup = await openKeyring(desk.keyBackup, await recoveryKey(code)).catch(
    failing('recovery_wrong'),
  );
  await holdKeys(vault, desk.business.id, backup.keys);
}

/**
 * Gives the business a new key, backed up with the old ones under `code`. The key is stored here
 * before the server hears of it, so an interruption at any point loses nothing.
 */
export async function replaceKey(
  vault: Vault,
  api: Api,
  businessId: string,
  code: string,
): Promise<Desk> {
  const ring = await vault.read(businessId).catch(failing('key_unreadable'));
  if (!ring) throw new Problem('key_unreadable');
  const key = await newPrivateKey();
  await vault
    .save(businessId, { ...ring, proposed: [key, ...ring.proposed] })
    .catch(failing('key_not_stored'));
  const body = await directoryKey([key, ...ring.keys], code);
  return api(deskRoutes.replaceKey, {
    body: { ...body, replaces: await publicHalf(ring.keys[0]) },
  });
}

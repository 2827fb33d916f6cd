import { isTransient, routes, type Api } from '@identity-check/common';

import { problemOf } from '../errors/app-error';
import { notifications } from '../notifications/notifications';
import { changeSettings } from '../settings/settings';
import { shareSheet } from '../share-sheet/share-sheet';
import type { Account } from './account';

/** What an account leaves outside its own storage. A failure here must not keep anyone signed in. */
const clearTraces = () => Promise.allSettled([notifications.schedule([]), shareSheet.clear()]);

async function deleteOnServer(api: Api): Promise<void> {
  // With the session known to be good, a later refusal of it means that the deletion went through.
  await api(routes.me);
  await api(routes.deleteAccount).catch(async (error: unknown) => {
    if (!isTransient(error)) throw error;
    await api(routes.deleteAccount).catch((again: unknown) => {
      if (problemOf(again) !== 'unauthorized') throw again;
    });
  });
}

/** Signs out. The account's data stays on the device, and its reminders stop. */
export async function leaveAccount(account: Account): Promise<void> {
  await clearTraces();
  await account.signOut();
}

/** Deletes the account on the server, then here. If the server's part fails, nothing is erased. */
export async function deleteAccount(account: Pick<Account, 'api' | 'wipe'>): Promise<void> {
  await deleteOnServer(account.api);
  await account.wipe();
  await clearTraces();
  await changeSettings({ biometricLock: false });
}

import { routes, type Api, type TravellerSession } from '@identity-check/common';

import { sessionApi } from '../api/api';
import { clock } from '../clock/clock';
import { documentsSlot } from '../documents/documents';
import { createPictureStore, type PictureStore } from '../documents/pictures';
import { profileSlot } from '../profile/profile';
import { sharesSlot } from '../send/local-share';
import { createSendQueue, type SendQueue } from '../send/send-queue';
import type { Cell, Slot } from '../storage/cell';
import { vault } from '../storage/device-vault';
import { endSession } from './session';

/** A signed-in traveller, and all that this device keeps for them alone. */
export interface Account {
  id: string;
  session: TravellerSession;
  api: Api;
  cell<T>(slot: Slot<T>): Cell<T>;
  pictures: PictureStore;
  queue: SendQueue;
  /** Leaves the account's data on the device, for when it is back. */
  signOut(): Promise<void>;
  /** Removes the account's data from the device, and signs out. */
  wipe(): Promise<void>;
}

/** Reads what Home needs. Rejects with `storage`, having changed nothing, if that fails. */
export async function openAccount(session: TravellerSession): Promise<Account> {
  const scope = `account.${session.user.id}.`;
  const cell = <T>(slot: Slot<T>) => vault.cell(slot, scope);
  const end = () => endSession(session.token);
  const api = sessionApi(session.token, () => void end().catch(() => undefined));
  const queue = createSendQueue({ api, shares: cell(sharesSlot), now: clock.now });
  await Promise.all([
    cell(documentsSlot).load(),
    cell(profileSlot).load(),
    cell(sharesSlot).load(),
  ]);
  return {
    id: session.user.id,
    session,
    api,
    cell,
    pictures: createPictureStore(vault.files, scope),
    queue,
    async signOut() {
      // Offline, the server's copy of the session lapses by itself.
      api(routes.logout).catch(() => undefined);
      await end();
    },
    async wipe() {
      await queue.stop();
      await vault.wipe(scope);
      await end();
    },
  };
}

import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

import { HOUR_MS, toInstant, type Api, type ApiError } from '@identity-check/common';

import { sealConsent, type ConsentRequest } from '../packages/mobile/src/provider/send/consent';
import { sharesSlot, type LocalShare } from '../packages/mobile/src/provider/send/local-share';
import { createSendQueue } from '../packages/mobile/src/provider/send/send-queue';
import { createVault } from '../packages/mobile/src/provider/storage/vault';
import { RECORD, showCode, type Desk } from '../packages/server/test/support/actors';
import { emptyDisk, memoryBackings } from '../test-support/memory-backings';

const RETRY_MS = 100;

// Node loads the app as CommonJS, with a copy of the shared package that has its own error class.
const appCommon = createRequire(import.meta.url)('@identity-check/common') as {
  ApiError: typeof ApiError;
};
const forApp =
  (api: Api): Api =>
  (route, ...input) =>
    api(route, ...input).catch(({ code, message }: ApiError) => {
      throw new appCommon.ApiError(code, message);
    });

/** A desk's code as a phone takes it offline: the directory has still to confirm it. */
export async function scanCode(desk: Desk): Promise<ConsentRequest> {
  const { name, category, city } = desk.business;
  const expiresAt = toInstant(Date.now() + HOUR_MS / 2);
  const target = await showCode(desk);
  return { ...target, name, category, city, expiresAt, fields: ['birthDate'], trust: 'unchecked' };
}

/** Waits for `holds`. The run's time limit ends a wait that never does. */
export async function until(holds: () => boolean): Promise<void> {
  while (!holds()) await setTimeout(10);
}

export interface Phone {
  /** The surname that was sealed in each share, by id. No two are alike. */
  consented: Map<string, string>;
  /** Consents, and resolves to the share's id once it is queued. */
  send(request: ConsentRequest): Promise<string>;
  revoke(id: string): Promise<void>;
  shares(): LocalShare[];
  /** Forgets all but the disk. Calls under way go on, with nobody to hear their replies. */
  restart(): Promise<void>;
  /** Resolves once nothing waits to go out. */
  drained(): Promise<void>;
}

/** The app's own queue and encrypted storage. `onChange` hears of each change that is on disk. */
export function createPhone(api: Api, onChange?: (shares: LocalShare[]) => void): Phone {
  const disk = emptyDisk();
  const scope = `account.${randomUUID()}.`;
  const consented = new Map<string, string>();
  const launch = () => {
    const cell = createVault(memoryBackings(disk)).cell(sharesSlot, scope);
    cell.subscribe(() => onChange?.(cell.peek() ?? []));
    const queue = createSendQueue({
      api: forApp(api),
      shares: cell,
      now: Date.now,
      retryDelayMs: () => RETRY_MS,
    });
    return { cell, queue };
  };
  let app = launch();
  const shares = () => app.cell.peek() ?? [];

  return {
    consented,
    async send(request) {
      const surname = randomUUID();
      const share = await sealConsent(request, { ...RECORD, surname }, [], Date.now());
      await app.queue.add(share);
      consented.set(share.id, surname);
      return share.id;
    },
    revoke: (id) => app.queue.revoke(id),
    shares,
    async restart() {
      await app.queue.stop();
      app = launch();
      await app.cell.load();
      void app.queue.flush();
    },
    drained: () => until(() => shares().every((share) => !share.upload && !share.revokeQueued)),
  };
}

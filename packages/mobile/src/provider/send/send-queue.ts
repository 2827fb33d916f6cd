import {
  backoffMs,
  isFinal,
  isTransient,
  routes,
  shareMetaSchema,
  type Api,
  type StoredStatus,
} from '@identity-check/common';

import { problemOf } from '../errors/app-error';
import type { Cell } from '../storage/cell';
import { checkWithDirectory } from './directory-check';
import { asOf, refused, withNews, type LocalShare } from './local-share';

export interface SendQueue {
  /** Resolves once the share is on disk. The upload follows by itself. */
  add(share: LocalShare): Promise<void>;
  /** Resolves once the revoke is on disk, and shows. The server is told as soon as it can be. */
  revoke(id: string): Promise<void>;
  /** Applies a status that the server pushed. */
  hear(id: string, status: StoredStatus): Promise<void>;
  /** Tries all that waits, now. Never rejects: what fails is tried again with backoff. */
  flush(): Promise<void>;
  /** Ends the queue for good, and resolves once it will write nothing more. */
  stop(): Promise<void>;
}

interface QueueParts {
  api: Api;
  shares: Cell<LocalShare[]>;
  now: () => number;
  retryDelayMs?: (attempt: number) => number;
}

export function createSendQueue(parts: QueueParts): SendQueue {
  const { api, shares, now, retryDelayMs = backoffMs } = parts;
  let running: Promise<void> | null = null;
  let wantedAgain = false;
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function edit(id: string, change: (share: LocalShare) => LocalShare) {
    await shares.update((all) =>
      stopped ? all : all.map((share) => (share.id === id ? change(share) : share)),
    );
  }

  const hear = (id: string, status: StoredStatus) => edit(id, (share) => withNews(share, status));

  /** Takes one share one step on. The next step starts from the disk, and so sees a new revoke. */
  async function step(share: LocalShare) {
    const { id, upload } = share;
    if (share.revokeQueued) {
      return hear(id, (await api(routes.revokeShare, { params: { id } })).status);
    }
    if (!upload || asOf(share, now()).status !== 'pending') {
      return edit(id, (stored) => asOf(stored, now()));
    }
    const { unchecked, ...envelope } = upload;
    try {
      if (unchecked) {
        await checkWithDirectory(api, share, unchecked);
        await edit(id, (stored) => ({
          ...stored,
          upload: stored.upload && { ...stored.upload, unchecked: null },
        }));
      } else {
        const body = { ...shareMetaSchema.parse(share), ...envelope };
        await hear(id, (await api(routes.sendShare, { body })).status);
      }
    } catch (error) {
      const problem = problemOf(error);
      if (isTransient(error) || problem === 'unauthorized' || problem === 'storage') throw error;
      await edit(id, (stored) => refused(stored, problem));
    }
  }

  /** Resolves to whether all went out. One share that fails on the server holds up no other. */
  async function drain() {
    const failed = new Set<string>();
    while (!stopped) {
      const waiting = (await shares.refresh()).filter(({ id }) => !failed.has(id)).reverse();
      const next =
        waiting.find((share) => share.revokeQueued) ?? waiting.find((share) => share.upload);
      if (!next) break;
      await step(next).catch((error: unknown) => {
        if (problemOf(error) !== 'unexpected') throw error;
        failed.add(next.id);
      });
    }
    return failed.size === 0;
  }

  async function run() {
    let done: boolean;
    do {
      wantedAgain = false;
      clearTimeout(timer);
      // A 401 pauses the queue: the account's next session makes a new one.
      done = await drain().catch((error: unknown) => problemOf(error) === 'unauthorized');
    } while (wantedAgain && !stopped);
    running = null;
    failures = done ? 0 : failures + 1;
    if (!done && !stopped) timer = setTimeout(flush, retryDelayMs(failures - 1));
  }

  function flush() {
    wantedAgain = true;
    return (running ??= run());
  }

  return {
    async add(share) {
      await shares.update((all) => (all.some(({ id }) => id === share.id) ? all : [share, ...all]));
      void flush();
    },
    async revoke(id) {
      await edit(id, (share) =>
        isFinal(share.status)
          ? share
          : { ...share, status: 'revoked', problem: null, upload: null, revokeQueued: true },
      );
      void flush();
    },
    hear,
    flush,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      // Waits out a write that is under way.
      await shares.refresh();
    },
  };
}

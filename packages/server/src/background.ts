import type { FastifyBaseLogger } from 'fastify';

import { describeError } from './http/errors';

export interface Background {
  add: (work: Promise<unknown>) => void;
  settled: () => Promise<void>;
}

/** Keeps track of work that nobody awaits, and logs its failures. */
export function createBackground(log: FastifyBaseLogger): Background {
  const pending = new Set<Promise<unknown>>();
  return {
    add(work) {
      if (pending.has(work)) return;
      pending.add(work);
      void work
        .catch((error: unknown) => log.error({ error: describeError(error) }, 'job failed'))
        .finally(() => pending.delete(work));
    },
    async settled() {
      while (pending.size > 0) await Promise.allSettled(pending);
    },
  };
}

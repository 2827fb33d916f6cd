import * as z from 'zod';

import { HOUR_MS } from '@identity-check/common';

import { defineSlot, type Cell } from '../storage/cell';
import { PASS_SCORE } from './embedding';
import type { Uptime } from './types';

const MAX_ATTEMPTS = 3;

const attemptsSchema = z.object({
  used: z.number(),
  /** Once all are used: how much of the lock was left when the uptime read `uptimeMs`. */
  lockMs: z.number(),
  uptimeMs: z.number(),
});
type Attempts = z.infer<typeof attemptsSchema>;

const FRESH: Attempts = { used: 0, lockMs: 0, uptimeMs: 0 };

/** Kept for the device, so that another account or document brings no new attempts. */
export const faceAttemptsSlot = defineSlot('face-attempts', attemptsSchema, FRESH);

export type FaceVerdict =
  | { stage: 'passed'; score: number }
  | { stage: 'mismatch'; attemptsLeft: number }
  | { stage: 'locked'; lockMs: number };

/** Three attempts, then an hour's lock. Both calls reject if storage fails. */
export interface FaceAttempts {
  /** How much of the lock is left, or 0. */
  lockLeftMs(): Promise<number>;
  /** Spends an attempt on `compare`, which gives a score. While locked, it is not called. */
  attempt(compare: () => Promise<number>): Promise<FaceVerdict>;
}

/** Takes off the lock only the time that has certainly passed. The calendar clock plays no part. */
function countDown(attempts: Attempts, uptimeMs: number): Attempts {
  if (attempts.used < MAX_ATTEMPTS) return attempts;
  const hasRestarted = uptimeMs < attempts.uptimeMs;
  const lockMs = attempts.lockMs - (hasRestarted ? uptimeMs : uptimeMs - attempts.uptimeMs);
  return lockMs > 0 ? { ...attempts, lockMs, uptimeMs } : FRESH;
}

export function createFaceAttempts(cell: Cell<Attempts>, uptime: Uptime): FaceAttempts {
  const lockLeftMs = async (): Promise<number> =>
    (await cell.update((attempts) => countDown(attempts, uptime()))).lockMs;

  return {
    lockLeftMs,
    async attempt(compare) {
      const waitMs = await lockLeftMs();
      if (waitMs > 0) return { stage: 'locked', lockMs: waitMs };

      // Counted first, so that closing the app during a comparison wins nothing.
      const { used, lockMs } = await cell.update((attempts) => ({
        used: attempts.used + 1,
        lockMs: attempts.used + 1 >= MAX_ATTEMPTS ? HOUR_MS : 0,
        uptimeMs: uptime(),
      }));
      const score = await compare();
      if (score >= PASS_SCORE) {
        await cell.update(() => FRESH);
        return { stage: 'passed', score };
      }
      return lockMs > 0
        ? { stage: 'locked', lockMs }
        : { stage: 'mismatch', attemptsLeft: MAX_ATTEMPTS - used };
    },
  };
}

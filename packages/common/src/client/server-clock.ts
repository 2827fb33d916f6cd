export interface ServerClock {
  /** This device's time, corrected by the last known offset from the server's. */
  now(): number;
  /** For `onServerTime`. */
  observe(serverMs: number, roundTripMs: number): void;
  /** Takes up an offset that `onOffset` reported in an earlier run. */
  restore(offsetMs: number): void;
}

const NOISE_MS = 2000;

/** `onOffset` is told when the offset has moved by more than the noise of a slow link. */
export function createServerClock(onOffset?: (offsetMs: number) => void): ServerClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    observe(serverMs, roundTripMs) {
      const measured = Math.round(serverMs + Math.min(roundTripMs / 2, NOISE_MS) - Date.now());
      if (Math.abs(measured - offset) <= NOISE_MS) return;
      offset = measured;
      onOffset?.(offset);
    },
    restore(offsetMs) {
      offset = offsetMs;
    },
  };
}

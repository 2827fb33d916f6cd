import { useSyncExternalStore } from 'react';

import { clock, clockOffset } from '../../provider/api/connection';

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  const stop = clockOffset.subscribe(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The server's time, rounded down to `stepMs`. It renders again only when that changes. */
export const useNow = (stepMs: number): number =>
  useSyncExternalStore(subscribe, () => Math.floor(clock.now() / stepMs) * stepMs);

/** Whether `instant` has come, by the server's clock. */
export const useHasPassed = (instant: string | undefined): boolean =>
  useSyncExternalStore(
    subscribe,
    () => instant !== undefined && Date.parse(instant) <= clock.now(),
  );

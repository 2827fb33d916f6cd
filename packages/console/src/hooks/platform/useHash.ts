import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** The address's fragment, with its `#`. It names the page, and no server sees it. */
export const useHash = (): string => useSyncExternalStore(subscribe, () => location.hash);

/** Goes to `hash`, and leaves the present fragment, which may hold a secret, out of Back. */
export const replaceHash = (hash: string): void => location.replace(hash);

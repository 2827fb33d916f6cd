import { use, useSyncExternalStore } from 'react';

import type { Cell } from '../../provider/storage/cell';

/** A stored value, kept current. Suspends until first read; a failed read goes to the boundary. */
export function useCell<T>(cell: Cell<T>): T {
  useSyncExternalStore(cell.subscribe, cell.peek);
  return use(cell.load());
}

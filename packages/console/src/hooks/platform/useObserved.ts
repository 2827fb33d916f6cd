import { useSyncExternalStore } from 'react';

import type { Observable } from '../../provider/storage/observable';

/** The present value, and a new render whenever it changes. */
export const useObserved = <T>(observable: Observable<T>): T =>
  useSyncExternalStore(observable.subscribe, observable.get);

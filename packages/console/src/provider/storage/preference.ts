import type * as z from 'zod';

import { createCell, type Cell } from './observable';

/** JSON from web storage, or undefined if there is none of this shape. */
export function readStored<T>(storage: Storage, key: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(storage.getItem(key) ?? ''));
  } catch {
    return undefined;
  }
}

/** A value kept in localStorage, and in step between this browser's tabs. */
export function createPreference<T>(name: string, schema: z.ZodType<T>, initial: T): Cell<T> {
  const key = `identity-check/desk/${name}`;
  const read = () => readStored(localStorage, key, schema) ?? initial;
  const cell = createCell(read());
  addEventListener('storage', (event) => {
    if (event.key === key || event.key === null) cell.set(read());
  });
  return {
    ...cell,
    set(value) {
      cell.set(value);
      localStorage.setItem(key, JSON.stringify(value));
    },
  };
}

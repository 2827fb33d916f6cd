import type * as z from 'zod';

import { fromUtf8, toUtf8 } from '@identity-check/common';

import { AppError } from '../errors/app-error';
import type { Backings, ByteStore } from './types';

/** Something that the app stores: its name, its shape, and its value until first written. */
export interface Slot<T> {
  name: string;
  schema: z.ZodType<T>;
  empty: T;
}

export const defineSlot = <T>(name: string, schema: z.ZodType<T>, empty: NoInfer<T>): Slot<T> => ({
  name,
  schema,
  empty,
});

/** One stored value. Whatever can't be read or written rejects with `storage`, and is left as is. */
export interface Cell<T> {
  /** The value as last read or written, or undefined before the first read. */
  peek(): T | undefined;
  /** Reads on first use. Gives the same promise until the value changes. */
  load(): Promise<T>;
  /** Reads again, for what another tab may have written. */
  refresh(): Promise<T>;
  /** Applies `change` to the value on disk. Subscribers hear of it once it is on disk too. */
  update(change: (value: T) => T): Promise<T>;
  subscribe(listener: () => void): () => void;
}

const FORMAT = 1;
const RETRY_AFTER_MS = 500;

const failed = (cause: unknown): never => {
  throw new AppError('storage', cause);
};

export function createCell<T>(
  store: ByteStore,
  exclusive: Backings['exclusive'],
  { name, schema, empty }: Slot<T>,
): Cell<T> {
  const listeners = new Set<() => void>();
  let known: { text: string | null; value: T } | undefined;
  let loading: Promise<T> | undefined;

  const publish = (text: string | null, value: T) => {
    // React reads `status` and `value`, and so never suspends on a value that is known.
    // A first read keeps its promise, which a suspended screen is waiting on.
    const promise = (!known && loading) || Promise.resolve(value);
    loading = Object.assign(promise, { status: 'fulfilled', value });
    known = { text, value };
    listeners.forEach((listener) => listener());
    return value;
  };

  const read = async () => {
    const bytes = await store.get(name);
    const text = bytes && fromUtf8(bytes);
    if (known?.text === text) return known.value;
    if (text === null) return publish(null, empty);
    const stored = JSON.parse(text) as { format: number; value: unknown };
    if (stored.format !== FORMAT) throw new Error(`${name} is in format ${stored.format}.`);
    return publish(text, schema.parse(stored.value));
  };

  const write = async (changed: T) => {
    // Checked first, so that nothing is written that could not be read back.
    const value = schema.parse(changed);
    const text = JSON.stringify({ format: FORMAT, value });
    if (text === known?.text) return known.value;
    await store.set(name, toUtf8(text));
    return publish(text, value);
  };

  const refresh = () => exclusive(name, () => read().catch(failed));

  return {
    peek: () => known?.value,
    load: () =>
      (loading ??= refresh().catch((error: unknown) => {
        // Kept for a moment, so that a suspended screen sees the failure instead of asking again.
        setTimeout(() => (loading = known && loading), RETRY_AFTER_MS);
        throw error;
      })),
    refresh,
    update: (change) =>
      exclusive(name, async () => {
        const before = await read().catch(failed);
        const after = change(before);
        return after === before ? before : write(after).catch(failed);
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { Bytes } from '@identity-check/common';

/** A write is on disk when it resolves. `get` gives null only for an absent key: a failure rejects. */
export interface ByteStore {
  get(key: string): Promise<Bytes | null>;
  set(key: string, value: Bytes): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** What a platform gives the app to store with. None of it goes to a backup. */
export interface Backings {
  /** For small values. Writes are atomic. */
  values: ByteStore;
  /** For pictures, each written once. */
  files: ByteStore;
  /** The AES-256-GCM key that never leaves this device. */
  deviceKey: {
    /** Null only if there is certainly none: a failure rejects. */
    read(): Promise<CryptoKey | null>;
    create(): Promise<void>;
    remove(): Promise<void>;
  };
  /** Runs tasks of one name one at a time, across a browser's tabs too. */
  exclusive<T>(name: string, task: () => Promise<T>): Promise<T>;
}

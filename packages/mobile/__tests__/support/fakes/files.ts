import { Buffer } from 'node:buffer';

import { nativeError } from './native-error';

/** The phone's files, by absolute path. */
export const files = new Map<string, Buffer>();

const folders = new Set(['/documents', '/caches']);
const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const within = (folder: string) => (path: string) => `${path}/`.startsWith(`${folder}/`);

/** The native half of react-native-blob-util, in memory. */
export const ReactNativeBlobUtil = {
  getConstants: () => ({ DocumentDir: '/documents', CacheDir: '/caches' }),
  // The library checks at import that these two exist.
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  addListener() {},
  removeListeners() {},
  exists(path: string, answer: (exists: boolean, isDirectory: boolean) => void) {
    answer(files.has(path) || folders.has(path), folders.has(path));
  },
  async mkdir(path: string) {
    if (folders.has(path)) throw nativeError('EEXIST');
    folders.add(path);
  },
  async ls(path: string) {
    if (!folders.has(path)) throw nativeError('ENOENT');
    return [...files.keys(), ...folders]
      .filter((entry) => parentOf(entry) === path)
      .map((entry) => entry.slice(path.length + 1));
  },
  async readFile(path: string, encoding: BufferEncoding) {
    const bytes = files.get(path);
    if (!bytes) throw nativeError('ENOENT');
    return bytes.toString(encoding);
  },
  async writeFile(path: string, encoding: BufferEncoding, data: string) {
    folders.add(parentOf(path));
    files.set(path, Buffer.from(data, encoding));
  },
  unlink(path: string, done: (error: null) => void) {
    [...files.keys()].filter(within(path)).forEach((entry) => files.delete(entry));
    [...folders].filter(within(path)).forEach((entry) => folders.delete(entry));
    done(null);
  },
};

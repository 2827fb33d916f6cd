import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { importAesKey, randomBytes, type Bytes } from '@identity-check/common';

import { exclusive } from './exclusive';
import type { Backings, ByteStore } from './types';

// Native base64: in JavaScript without a JIT, a picture would hold up the screen.
const decode = (base64: string) => toByteArray(base64) as Bytes;

const database = createAsyncStorage('vault');

const values: ByteStore = {
  async get(key) {
    const text = await database.getItem(key);
    return text === null ? null : decode(text);
  },
  set: (key, value) => database.setItem(key, fromByteArray(value)),
  remove: (key) => database.removeItem(key),
  keys: () => database.getAllKeys(),
};

const { fs } = BlobUtil;
const folder = `${fs.dirs.DocumentDir}/vault`;
const pathOf = (key: string) => `${folder}/${key}`;

const files: ByteStore = {
  async get(key) {
    const path = pathOf(key);
    return (await fs.exists(path)) ? decode(await fs.readFile(path, 'base64')) : null;
  },
  set: (key, value) => fs.writeFile(pathOf(key), fromByteArray(value), 'base64'),
  async remove(key) {
    // Android rejects for a file that isn't there.
    if (await fs.exists(pathOf(key))) await fs.unlink(pathOf(key));
  },
  keys: async () => ((await fs.exists(folder)) ? fs.ls(folder) : []),
};

const service = 'identity-check.device-key';

/** The native projects keep both stores out of backups: see AppDelegate.swift and the manifest. */
export const backings: Backings = {
  values,
  files,
  deviceKey: {
    async read() {
      // False means "no such item". A locked or failing keychain rejects.
      const item = await Keychain.getGenericPassword({ service });
      return item ? importAesKey(decode(item.password)) : null;
    },
    async create() {
      await Keychain.setGenericPassword('device', fromByteArray(randomBytes(32)), {
        service,
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async remove() {
      await Keychain.resetGenericPassword({ service });
    },
  },
  exclusive,
};

import { v4 as uuid } from 'uuid';

import { fromUtf8, toUtf8 } from '@identity-check/common';

import type { ByteStore } from '../storage/types';
import { pictureSchema, type Picture } from './types';

export interface PictureStore {
  /** Resolves to the picture's reference. */
  save(picture: Picture): Promise<string>;
  load(ref: string): Promise<Picture | null>;
  remove(ref: string): Promise<void>;
}

export const createPictureStore = (files: ByteStore, scope: string): PictureStore => ({
  async save(picture) {
    const ref = `picture.${uuid()}`;
    await files.set(scope + ref, toUtf8(JSON.stringify(picture)));
    return ref;
  },
  async load(ref) {
    const bytes = await files.get(scope + ref);
    return bytes && pictureSchema.parse(JSON.parse(fromUtf8(bytes)));
  },
  remove: (ref) => files.remove(scope + ref),
});

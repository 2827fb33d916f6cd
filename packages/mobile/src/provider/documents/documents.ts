import { v4 as uuid } from 'uuid';
import * as z from 'zod';

import { isExpired } from '@identity-check/common';

import type { Problem } from '../errors/app-error';
import { defineSlot, type Cell } from '../storage/cell';
import type { PictureStore } from './pictures';
import { documentSchema, type DocumentDraft, type IdentityDocument } from './types';

export const documentsSlot = defineSlot('documents', z.array(documentSchema), []);

export const primaryOf = (documents: IdentityDocument[]): IdentityDocument | undefined =>
  documents.find((document) => document.isPrimary);

/** Why a document can't send or prove anything on the day `today`, or null if it can. */
export function documentProblem(
  document: IdentityDocument | undefined,
  today: string,
): Problem | null {
  if (!document) return 'no_document';
  if (document.chipAuthResult === 'invalid') return 'document_invalid';
  return isExpired(document.expiry, today) ? 'document_expired' : null;
}

const withPrimary = (documents: IdentityDocument[], id: string | undefined) =>
  documents.map((document) => ({ ...document, isPrimary: document.id === id }));

export interface DocumentShelf {
  /**
   * Stores a document. It replaces an earlier reading of the same one, and with `replacePrimary`
   * the primary one too. It becomes primary unless another that can send already is.
   */
  add(draft: DocumentDraft, options: { replacePrimary: boolean; today: string }): Promise<void>;
  /** Removes a document with its pictures. */
  remove(id: string): Promise<void>;
  makePrimary(id: string): Promise<void>;
}

export function createDocumentShelf(
  cell: Cell<IdentityDocument[]>,
  pictures: PictureStore,
): DocumentShelf {
  async function change(edit: (documents: IdentityDocument[]) => IdentityDocument[]) {
    let before: IdentityDocument[] = [];
    const after = await cell.update((documents) => edit((before = documents)));
    const gone = before.filter(({ id }) => !after.some((kept) => kept.id === id));
    const refs = gone.flatMap(({ photoRef, selfieRef }) => [photoRef, selfieRef]);
    await Promise.all(refs.map((ref) => ref && pictures.remove(ref)));
  }

  return {
    async add({ photo, selfie, ...values }, { replacePrimary, today }) {
      const added: IdentityDocument = {
        ...values,
        id: uuid(),
        photoRef: photo && (await pictures.save(photo)),
        selfieRef: selfie && (await pictures.save(selfie)),
        isPrimary: false,
      };
      const isReplaced = (old: IdentityDocument) =>
        (replacePrimary && old.isPrimary) ||
        (old.number === added.number && old.issuingCountry === added.issuingCountry);
      await change((documents) => {
        const kept = documents.filter((old) => !isReplaced(old));
        const primary = primaryOf(kept);
        return withPrimary(
          [...kept, added],
          (documentProblem(primary, today) ? added : primary)?.id,
        );
      });
    },
    remove: (id) =>
      change((documents) => {
        const kept = documents.filter((document) => document.id !== id);
        return withPrimary(kept, (primaryOf(kept) ?? kept[0])?.id);
      }),
    makePrimary: (id) => change((documents) => withPrimary(documents, id)),
  };
}

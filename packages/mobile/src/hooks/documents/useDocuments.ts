import {
  createDocumentShelf,
  documentsSlot,
  primaryOf,
  type DocumentShelf,
} from '../../provider/documents/documents';
import type { IdentityDocument } from '../../provider/documents/types';
import { useAccount, useSlot } from '../account/useAccount';

interface Documents extends DocumentShelf {
  documents: IdentityDocument[];
  /** The one that sends and proves. */
  primary: IdentityDocument | undefined;
}

export function useDocuments(): Documents {
  const account = useAccount();
  const documents = useSlot(documentsSlot);
  const shelf = createDocumentShelf(account.cell(documentsSlot), account.pictures);
  return { ...shelf, documents, primary: primaryOf(documents) };
}

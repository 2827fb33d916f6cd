import { useState } from 'react';

import { defaultMasks, type Mask } from '../../provider/copy/masks';
import type { IdentityDocument } from '../../provider/documents/types';

export interface Masks {
  masks: Mask[];
  selected: Mask | undefined;
  select: (id: string | null) => void;
  /** Adds a mask, or changes the one with its id. */
  put: (mask: Mask) => void;
  remove: (id: string) => void;
}

/** The masks being edited, which start over the photo, the number and the MRZ. */
export function useMasks(kind: IdentityDocument['kind']): Masks {
  const [masks, setMasks] = useState(() => defaultMasks(kind));
  const [selectedId, select] = useState<string | null>(null);
  return {
    masks,
    selected: masks.find((mask) => mask.id === selectedId),
    select,
    put: (mask) => setMasks((all) => [...all.filter(({ id }) => id !== mask.id), mask]),
    remove: (id) => setMasks((all) => all.filter((mask) => mask.id !== id)),
  };
}

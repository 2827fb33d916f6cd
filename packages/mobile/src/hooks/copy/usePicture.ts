import { useEffect, useState } from 'react';

import type { Picture } from '../../provider/documents/types';
import { AppError } from '../../provider/errors/app-error';
import { useAccount } from '../account/useAccount';

type Loaded = { picture: Picture | null } | { error: AppError };

/**
 * A stored picture: undefined while it is read, null if there is none. A failed read goes to the
 * boundary. It is not a query, so that no cache keeps it.
 */
export function usePicture(ref: string | null): Picture | null | undefined {
  const { pictures } = useAccount();
  const [loaded, setLoaded] = useState<Loaded>();
  useEffect(() => {
    if (ref === null) return;
    pictures.load(ref).then(
      (picture) => setLoaded({ picture }),
      (cause: unknown) => setLoaded({ error: new AppError('storage', cause) }),
    );
  }, [pictures, ref]);
  if (loaded && 'error' in loaded) throw loaded.error;
  return ref === null ? null : loaded?.picture;
}

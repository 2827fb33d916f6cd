import * as z from 'zod';

import { PRESETS, termsSchema, type Terms } from '../../provider/request/terms';
import { createPreference } from '../../provider/storage/preference';
import { useObserved } from '../platform/useObserved';
import { useDesk } from '../session/useDesk';

const chosen = createPreference('terms', z.record(z.string(), termsSchema), {});

/** What this desk asks for: its trade's preset, until staff choose otherwise. */
export function useTerms(): [Terms, (terms: Terms) => void] {
  const { business } = useDesk();
  const all = useObserved(chosen);
  return [
    all[business.id] ?? PRESETS[business.category],
    (terms) => chosen.set({ ...all, [business.id]: terms }),
  ];
}

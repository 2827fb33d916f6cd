import { ApiError, askRoutes, idSchema, type AskState } from '@identity-check/common';

import { Problem } from '../language/error-text';
import { deskApi } from '../session/session';
import { createPreference } from '../storage/preference';
import type { SignedAsk } from './signed-ask';

/** Tells this browser from the business's other desks, for the traveller's alerts. */
const deskId = createPreference('id', idSchema, crypto.randomUUID());

/** Opens a pending request on the traveller's phone, under the business's verified name. */
export function askAsDesk(ask: SignedAsk): Promise<AskState> {
  deskId.set(deskId.get());
  return deskApi(askRoutes.askAsDesk, { body: { ...ask, deskId: deskId.get() } }).catch(
    (error: unknown) => {
      const unknown = error instanceof ApiError && error.code === 'not_found';
      throw unknown ? new Problem('code_unknown') : error;
    },
  );
}

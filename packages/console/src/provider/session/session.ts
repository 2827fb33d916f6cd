import * as z from 'zod';

import { connect } from '../api/connection';
import { createPreference } from '../storage/preference';

const sessionSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('in'), token: z.string(), businessName: z.string() }),
  /** `ended` is the server's doing: the shift is over, or the member was removed. */
  z.object({ state: z.enum(['out', 'ended']) }),
]);

/** Who is at this desk. It outlasts a reload, and all tabs share it. */
export const session = createPreference('session', sessionSchema, { state: 'out' });

function currentToken(): string | null {
  const current = session.get();
  return current.state === 'in' ? current.token : null;
}

/** Signs out because the server refused `token`, unless someone else has signed in since. */
export function endSession(token: string): void {
  if (token === currentToken()) session.set({ state: 'ended' });
}

/** Calls as the signed-in member. */
export const deskApi = connect({ token: currentToken, onUnauthorized: endSession });

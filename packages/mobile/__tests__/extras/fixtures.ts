import type { Api, Route } from '@identity-check/common';
import { SPECIMEN_HOLDER } from '@identity-check/common/mrz';

import { openAccount, type Account } from '../../src/provider/account/account';
import type { IdentityDocument } from '../../src/provider/documents/types';

export const PASSPORT: IdentityDocument = {
  ...SPECIMEN_HOLDER,
  id: 'passport',
  expiry: '2027-06-30',
  level: 'quick',
  chipAuthResult: 'none',
  faceScore: null,
  photoRef: null,
  selfieRef: null,
  isPrimary: true,
};

/** A new account on the test phone's real storage, whose calls go to `server`. */
export async function accountWith(
  server: (route: Route, input: { body: Record<string, string> }) => unknown,
): Promise<Account> {
  const user = {
    id: crypto.randomUUID(),
    locale: 'en',
    email: null,
    emailConfirmed: false,
    createdAt: '',
  };
  const account = await openAccount({
    token: 'token',
    user,
    passkey: { id: '', rpId: '', publicKey: '' },
  });
  return { ...account, api: (async (route: Route, input: never) => server(route, input)) as Api };
}

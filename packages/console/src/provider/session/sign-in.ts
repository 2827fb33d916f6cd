import {
  accountRoutes,
  deskRoutes,
  type BusinessForm,
  type DeskSession,
  type PasskeyResponse,
} from '@identity-check/common';

import { vault } from '../key/browser-vault';
import { directoryKey, holdKeys } from '../key/desk-key';
import { newPrivateKey } from '../key/keyring';
import { Problem } from '../language/error-text';
import { passkeys } from '../passkeys/passkeys';
import { deskApi, session } from './session';

async function promptForPasskey(purpose: 'register' | 'login'): Promise<PasskeyResponse> {
  const options = await deskApi(accountRoutes.passkeyOptions, { body: { purpose, role: 'staff' } });
  return (purpose === 'register' ? passkeys.create(options) : passkeys.get(options)).catch(
    (cause: unknown) => {
      throw new Problem('passkey_cancelled', { cause });
    },
  );
}

export const startSession = ({ token, business }: DeskSession): void =>
  session.set({ state: 'in', token, businessName: business.name });

export async function signIn(): Promise<void> {
  const passkey = await promptForPasskey('login');
  startSession(await deskApi(deskRoutes.deskLogin, { body: { passkey } }));
}

export async function joinTeam(invitation: string): Promise<void> {
  const passkey = await promptForPasskey('register');
  startSession(await deskApi(deskRoutes.join, { body: { passkey, invitation } }));
}

/**
 * Makes the business's key here and enrols it, with its backup under `recoveryCode`. If this
 * browser then fails to store the key, the desk opens on the page that asks for the code.
 */
export async function enrol(business: BusinessForm, recoveryCode: string): Promise<void> {
  const privateKey = await newPrivateKey();
  const key = await directoryKey([privateKey], recoveryCode);
  const passkey = await promptForPasskey('register');
  const enrolled = await deskApi(deskRoutes.enrol, { body: { passkey, business, key } });
  await holdKeys(vault, enrolled.business.id, [privateKey]).finally(() => startSession(enrolled));
}

/** Signs out at once. A server that can't be told lets the session lapse at the end of the shift. */
export function signOut(): void {
  deskApi(accountRoutes.logout).catch(() => undefined);
  session.set({ state: 'out' });
}

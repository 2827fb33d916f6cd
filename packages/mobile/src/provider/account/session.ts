import { routes, travellerSessionSchema, type TravellerSession } from '@identity-check/common';

import { publicApi } from '../api/api';
import { currentLanguage } from '../language/i18n';
import { passkeys } from '../passkey/passkeys';
import { defineSlot } from '../storage/cell';
import { vault } from '../storage/device-vault';

export const sessionCell = vault.cell(
  defineSlot('session', travellerSessionSchema.nullable(), null),
);

const optionsFor = (purpose: 'register' | 'login') =>
  publicApi(routes.passkeyOptions, { body: { purpose, role: 'traveller' } });

const keep = async (session: TravellerSession) => void (await sessionCell.update(() => session));

export async function signUp(): Promise<void> {
  const passkey = await passkeys.create(await optionsFor('register'));
  await keep(await publicApi(routes.register, { body: { passkey, locale: currentLanguage() } }));
}

export async function signIn(): Promise<void> {
  const passkey = await passkeys.get(await optionsFor('login'));
  await keep(await publicApi(routes.login, { body: { passkey } }));
}

/** Returns to sign-in, unless a newer session has replaced this one. The account's data stays. */
export async function endSession(token: string): Promise<void> {
  await sessionCell.update((session) => (session?.token === token ? null : session));
}

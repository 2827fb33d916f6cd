import { ApiError, newSecret, passAskKey, routes, secretSchema } from '@identity-check/common';

import type { Account } from '../account/account';
import { passSecretSlot } from '../asks/pass-secret';
import { defineSlot } from '../storage/cell';
import type { WalletKind } from './types';

type PassAccount = Pick<Account, 'api' | 'cell'>;

/** A new secret that the server may or may not have registered. It is shown to nobody until then. */
export const nextPassSecretSlot = defineSlot('next-pass-secret', secretSchema.nullable(), null);

/**
 * Registers a new pass, which stops the old one, and resolves to its secret. The secret is on disk
 * before the server hears of it, so an attempt that rejects is finished by the next.
 */
export async function replacePass({ api, cell }: PassAccount): Promise<string> {
  const fresh = newSecret();
  const secret = (await cell(nextPassSecretSlot).update((next) => next ?? fresh)) ?? fresh;
  await api(routes.setPass, { body: { lookupToken: (await passAskKey(secret)).token } });
  await cell(passSecretSlot).update(() => secret);
  await cell(nextPassSecretSlot).update(() => null);
  return secret;
}

/** The account's pass, signed for a wallet. Makes one if this device holds none that works. */
export async function signedPass(account: PassAccount, wallet: WalletKind): Promise<string> {
  const sign = async (secret: string) =>
    (await account.api(routes.signPass, { body: { secret, wallet } })).pass;
  const held = await account.cell(passSecretSlot).load();
  const next = await account.cell(nextPassSecretSlot).load();
  if (held === null || next !== null) return sign(await replacePass(account));
  return sign(held).catch(async (error: unknown) => {
    const wasReplacedElsewhere = error instanceof ApiError && error.code === 'not_found';
    if (!wasReplacedElsewhere) throw error;
    return sign(await replacePass(account));
  });
}

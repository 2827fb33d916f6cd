import { randomUUID } from 'node:crypto';

import {
  ASK_LIFE_MS,
  generateKeyPair,
  myQrAskKey,
  newSecret,
  passAskKey,
  routes,
  signAsk,
  toBase64,
  toInstant,
  type AskKey,
  type AskTerms,
} from '@identity-check/common';

import type { Desk, Target, Traveller } from './actors';

export async function showMyQr(traveller: Traveller) {
  const { tokens } = await traveller.api(routes.getTokens);
  return myQrAskKey({ token: tokens[0]?.token ?? '', secret: newSecret() });
}

export async function addPass(traveller: Traveller, secret = newSecret()) {
  const key = await passAskKey(secret);
  await traveller.api(routes.setPass, { body: { lookupToken: key.token } });
  return key;
}

async function signed(key: AskKey, now: number, own: Partial<AskTerms> & { publicKey: string }) {
  const terms: AskTerms = {
    id: randomUUID(),
    via: 'my_qr',
    businessId: null,
    name: 'Camping des Pins',
    fields: ['birthDate'],
    retentionDays: 1,
    expiresAt: toInstant(now + ASK_LIFE_MS),
    ...own,
  };
  return { terms, token: key.token, mac: await signAsk(key, terms) };
}

/** The body of `askAsGuest`. */
export async function guestAsk(key: AskKey, now: number, changes: Partial<AskTerms> = {}) {
  const publicKey = toBase64((await generateKeyPair()).publicKey);
  const ask = await signed(key, now, { publicKey, ...changes });
  return { ...ask, inFrance: true as const, credential: newSecret() };
}

/** The body of `askAsDesk`, from a pass. */
export async function deskAsk(
  desk: Desk,
  key: AskKey,
  now: number,
  changes: Partial<AskTerms> = {},
) {
  const { id: businessId, name, publicKey } = desk.business;
  const ask = await signed(key, now, { via: 'pass', businessId, name, publicKey, ...changes });
  return { ...ask, deskId: desk.member.id };
}

export const targetOf = ({ terms }: { terms: AskTerms }): Target => ({
  ...terms,
  businessId: terms.businessId ?? terms.id,
  requestId: terms.id,
});

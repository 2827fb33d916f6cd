import {
  askRoutes,
  askTermsSchema,
  newSecret,
  UNLISTED_RETENTION_DAYS,
  type AskState,
  type MyQrCode,
  type OptionalField,
} from '@identity-check/common';
import * as z from 'zod';

import { connect } from '../api/connection';
import { newPrivateKey, publicHalf } from '../key/keyring';
import { readStored } from '../storage/preference';
import { signedAsk } from './signed-ask';

const guestAskSchema = z.object({
  terms: askTermsSchema,
  mac: z.string(),
  token: z.string(),
  codeExpiresAt: z.string().optional(),
  credential: z.string(),
  privateKey: z.string(),
  /** Whether the server is known to have it. */
  posted: z.boolean(),
});

/** An ask by staff with no account. It is kept for this tab only, so that it survives a reload. */
export type GuestAsk = z.infer<typeof guestAskSchema>;

/** The fragment of an ask's page, before its id. */
export const ASK_HASH = '#ask=';

const keyOf = (id: string) => `identity-check/guest-ask/${id}`;

const save = (ask: GuestAsk) => sessionStorage.setItem(keyOf(ask.terms.id), JSON.stringify(ask));

export const loadGuestAsk = (id: string): GuestAsk | undefined =>
  readStored(sessionStorage, keyOf(id), guestAskSchema);

/** Erases the ask's key, once there is nothing left for it to open. */
export const forgetGuestAsk = (id: string): void => sessionStorage.removeItem(keyOf(id));

/** Makes and stores an ask with a key pair of its own, and gives its id. Nothing is sent yet. */
export async function prepareGuestAsk(
  code: MyQrCode,
  wanted: { name: string; fields: OptionalField[] },
): Promise<string> {
  const privateKey = await newPrivateKey();
  const signed = await signedAsk(
    { via: 'my_qr', ...code },
    {
      ...wanted,
      businessId: null,
      publicKey: await publicHalf(privateKey),
      retentionDays: UNLISTED_RETENTION_DAYS,
    },
  );
  save({ ...signed, credential: newSecret(), privateKey, posted: false });
  return signed.terms.id;
}

/** The ask's state. Until the server has acknowledged the ask, this sends it, always unchanged. */
export async function followGuestAsk(ask: GuestAsk): Promise<AskState> {
  const { terms, mac, token, codeExpiresAt, credential } = ask;
  const api = connect({ token: () => credential });
  if (loadGuestAsk(terms.id)?.posted !== false) {
    return api(askRoutes.getAsk, { params: { id: terms.id } });
  }
  const state = await api(askRoutes.askAsGuest, {
    body: { terms, mac, token, codeExpiresAt, credential, inFrance: true },
  });
  save({ ...ask, posted: true });
  return state;
}

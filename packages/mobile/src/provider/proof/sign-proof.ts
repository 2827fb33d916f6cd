import type { TravellerSession } from '@identity-check/common';
import { createProof, type Claims, type Proof } from '@identity-check/common/proof';

import { serverOrigin } from '../api/server-origin';
import { clock } from '../clock/clock';
import { signChallenge } from '../passkey/sign-challenge';

export interface SignedProof {
  proof: Proof;
  link: string;
}

/** Signs after biometrics or the passcode, with no call to the server. Rejects as the passkey does. */
export const signProof = (
  claims: Claims,
  passkey: TravellerSession['passkey'],
): Promise<SignedProof> =>
  createProof(claims, clock.now(), {
    origin: serverOrigin,
    publicKey: passkey.publicKey,
    sign: (challenge) => signChallenge(passkey, challenge),
  });

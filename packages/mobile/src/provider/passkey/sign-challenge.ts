import { toBase64Url, type PasskeyResponse, type TravellerSession } from '@identity-check/common';

import { passkeys } from './passkeys';

/** Has the account's own passkey sign `challenge`, after biometrics or the passcode. Works offline. */
export const signChallenge = (
  passkey: TravellerSession['passkey'],
  challenge: Uint8Array,
): Promise<PasskeyResponse> =>
  passkeys.get({
    challenge: toBase64Url(challenge),
    rpId: passkey.rpId,
    allowCredentials: [{ type: 'public-key', id: passkey.id }],
    userVerification: 'required',
  });

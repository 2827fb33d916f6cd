import { fromBase64Url, randomBytes } from '@identity-check/common';

import { AppError, problemOf } from '../errors/app-error';
import { signChallenge } from '../passkey/sign-challenge';
import type { Presence } from './types';

const FLAGS_AT = 32;
const USER_VERIFIED = 0x04;

/** A browser's only way to biometrics is a passkey. It words the prompt itself. */
export const presence: Presence = {
  async confirm(_prompt, passkey) {
    const { response } = await signChallenge(passkey, randomBytes(32)).catch(async (error) => {
      // Browsers report a missing screen lock and a cancelled prompt alike.
      const hasLock =
        problemOf(error) === 'cancelled' &&
        (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable());
      throw new AppError(hasLock ? 'cancelled' : 'no_lock', error);
    });
    const flags = fromBase64Url(String(response.authenticatorData))[FLAGS_AT] ?? 0;
    if (!(flags & USER_VERIFIED)) throw new AppError('no_lock');
  },
};

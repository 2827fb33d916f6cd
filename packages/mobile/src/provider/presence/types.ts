import type { TravellerSession } from '@identity-check/common';

export interface Presence {
  /**
   * Resolves once the owner has passed biometrics or, failing those, the passcode. Rejects with an
   * `AppError`: `cancelled`, or `no_lock` where the device has neither. Works offline.
   */
  confirm(
    prompt: { title: string; cancel: string },
    passkey: TravellerSession['passkey'],
  ): Promise<void>;
}

import type { PasskeyOptions, PasskeyResponse } from '@identity-check/common';

/** WebAuthn in its JSON form. Rejects with an `AppError`: `cancelled` or `passkey_unavailable`. */
export interface Passkeys {
  create(options: PasskeyOptions): Promise<PasskeyResponse>;
  get(options: PasskeyOptions): Promise<PasskeyResponse>;
}

import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';

import type { PasskeyOptions, PasskeyResponse } from '@identity-check/common';

/** WebAuthn in its JSON form. A cancelled prompt rejects with an error named `NotAllowedError`. */
export interface BrowserPasskeys {
  create(options: PasskeyOptions): Promise<PasskeyResponse>;
  get(options: PasskeyOptions): Promise<PasskeyResponse>;
}

export const browserPasskeys: BrowserPasskeys = {
  async create(options) {
    const optionsJSON = options as unknown as PublicKeyCredentialCreationOptionsJSON;
    const made = await startRegistration({ optionsJSON });
    return { ...made, response: { ...made.response } };
  },
  async get(optionsJSON) {
    const signed = await startAuthentication({ optionsJSON });
    return { ...signed, response: { ...signed.response } };
  },
};

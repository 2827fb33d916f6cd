import type { BrowserPasskeys } from '@identity-check/browser';

import { AppError } from '../errors/app-error';
import type { Passkeys } from './types';

function named(error: unknown): never {
  const cancelled =
    error instanceof Error && ['NotAllowedError', 'AbortError'].includes(error.name);
  throw new AppError(cancelled ? 'cancelled' : 'passkey_unavailable', error);
}

export const fromBrowser = (browser: BrowserPasskeys): Passkeys => ({
  create: (options) => browser.create(options).catch(named),
  get: (options) => browser.get(options).catch(named),
});

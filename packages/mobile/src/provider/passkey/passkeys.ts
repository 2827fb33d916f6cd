import type { PasskeyResponse } from '@identity-check/common';

import NativePasskeys from '../../specs/NativePasskeys';
import { AppError, type Problem } from '../errors/app-error';
import type { Passkeys } from './types';

const PROBLEM_BY_CODE: Record<string, Problem> = {
  cancelled: 'cancelled',
  no_passkey: 'passkey_unknown',
};

const settle = (sheet: Promise<string>) =>
  sheet.then(
    (json) => JSON.parse(json) as PasskeyResponse,
    (error: { code: string }) => {
      throw new AppError(PROBLEM_BY_CODE[error.code] ?? 'passkey_unavailable', error);
    },
  );

/** Android shows no sheet when it holds no passkey for the server: that is `passkey_unknown`. */
export const passkeys: Passkeys = {
  create: (options) => settle(NativePasskeys.create(JSON.stringify(options))),
  get: (options) => settle(NativePasskeys.sign(JSON.stringify(options))),
};

import { ApiError, LinkError } from '@identity-check/common';

/** Why something could not be done. Each has a message under `errors.` in the catalogues. */
export const PROBLEMS = [
  'unexpected',
  'unreachable',
  'rate_limited',
  'unauthorized',
  'not_configured',
  'confirmation_invalid',
  'cancelled',
  'passkey_rejected',
  'passkey_unknown',
  'passkey_unavailable',
  'no_lock',
  'storage',
  'not_our_code',
  'forbidden_field',
  'request_expired',
  'request_withdrawn',
  'request_mismatch',
  'not_in_france',
  'not_verified',
  'key_differs',
  'no_document',
  'document_expired',
  'document_invalid',
  'clock_ahead',
  'too_late',
  'unconfirmed',
] as const;
export type Problem = (typeof PROBLEMS)[number];

export class AppError extends Error {
  override name = 'AppError';
  constructor(
    readonly code: Problem,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}

/** Names any error by the problem that the traveller should be told of. */
export function problemOf(error: unknown): Problem {
  if (!(error instanceof AppError || error instanceof ApiError || error instanceof LinkError)) {
    return 'unexpected';
  }
  if (error.code === 'passkey_wrong_role') return 'passkey_unknown';
  return PROBLEMS.find((problem) => problem === error.code) ?? 'unexpected';
}

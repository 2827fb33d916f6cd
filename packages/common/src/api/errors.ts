import * as z from 'zod';

/** Every refusal, with its HTTP status. The server sends the code, and each client words it. */
export const ERROR_STATUS = {
  unauthorized: 401,
  passkey_rejected: 403,
  passkey_unknown: 403,
  passkey_wrong_role: 403,
  forbidden: 403,
  not_in_france: 403,
  not_verified: 403,
  not_found: 404,
  conflict: 409,
  share_revoked: 409,
  code_used: 409,
  siret_taken: 409,
  too_large: 413,
  invalid: 422,
  forbidden_field: 422,
  request_expired: 422,
  request_withdrawn: 422,
  request_mismatch: 422,
  too_late: 422,
  clock_ahead: 422,
  code_expired: 422,
  invitation_invalid: 422,
  confirmation_invalid: 422,
  rate_limited: 429,
  server_error: 500,
  not_configured: 501,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  /** In English, for developers. */
  message: z.string(),
});

/** A refusal. `unreachable` is the client's own: no reply, or one that was not the server's. */
export class ApiError extends Error {
  override name = 'ApiError';
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string = code,
  ) {
    super(message);
  }
}

/** Whether the same call may succeed later with nothing changed. */
export const isTransient = (error: unknown): boolean =>
  error instanceof ApiError && ['unreachable', 'rate_limited', 'server_error'].includes(error.code);

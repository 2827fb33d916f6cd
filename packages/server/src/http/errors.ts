import { ApiError, ERROR_STATUS } from '@identity-check/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RateLimited } from './rate-limits';

const FIELD_NAME_PATH = /\/(fields|fieldsSent)\/\d+$/;
/** PostgreSQL's refusal of a NUL character. */
const UNSTORABLE_TEXT = '22021';

/** For the log: without the properties in which a driver may quote a row. */
export const describeError = (error: unknown): string =>
  error instanceof Error ? (error.stack ?? error.message) : String(error);

function refusalOf(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error.validation?.some(({ instancePath }) => FIELD_NAME_PATH.test(instancePath))) {
    return new ApiError('forbidden_field', 'This lists a field that is never sent.');
  }
  if (error.statusCode === 413) return new ApiError('too_large', 'The body is too large.');
  if (error.code === UNSTORABLE_TEXT) return new ApiError('invalid', 'Text may not hold NUL.');
  const isCallersFault = error.statusCode !== undefined && error.statusCode < 500;
  return isCallersFault ? new ApiError('invalid', error.message.slice(0, 500)) : null;
}

/** Answers any failure as `{ code, message }`. Only the unexpected ones are logged. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error);
  if (!refusal) request.log.error({ error: describeError(error) }, 'failed');
  if (refusal instanceof RateLimited) reply.header('retry-after', refusal.retryAfterSeconds);
  const code = !refusal || refusal.code === 'unreachable' ? 'server_error' : refusal.code;
  reply
    .code(ERROR_STATUS[code])
    .header('cache-control', 'no-store')
    .send({ code, message: refusal?.message ?? 'The server failed. Try again.' });
}

/** Also for what belongs to someone else, so that a refusal does not tell that it exists. */
export function notFound(): never {
  throw new ApiError('not_found', 'There is no such thing.');
}

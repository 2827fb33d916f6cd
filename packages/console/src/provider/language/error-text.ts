import { ApiError, LinkError } from '@identity-check/common';
import i18next from 'i18next';

import en from '../../locales/shared/en.json';

type ProblemCode = keyof typeof en.errors;

/** A failure that the page itself finds, named by its entry in the catalogue's `errors`. */
export class Problem extends Error {
  override name = 'Problem';
  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

function codeOf(error: unknown): string | undefined {
  if (error instanceof ApiError || error instanceof LinkError || error instanceof Problem) {
    return error.code;
  }
  if (typeof error === 'string') return error;
  return error instanceof Error && error.name === 'NotSupportedError' ? 'old_browser' : undefined;
}

const isWorded = (code = ''): code is ProblemCode => Object.hasOwn(en.errors, code);

/** What to tell staff about an error, or about a form rule's code. */
export function errorText(error: unknown): string {
  const code = codeOf(error);
  return i18next.t(`errors.${isWorded(code) ? code : 'unexpected'}`);
}

import type * as z from 'zod';

const MAX_LINK_LENGTH = 4096;

export type LinkErrorCode = 'not_our_code' | 'forbidden_field';

/** The only error that a link parser throws. */
export class LinkError extends Error {
  override name = 'LinkError';
  constructor(readonly code: LinkErrorCode) {
    super(
      code === 'forbidden_field'
        ? 'The request lists a field that is never sent.'
        : 'This is not an Identity Check code of the expected kind.',
    );
  }
}

/** A link whose values ride in the fragment, which no server sees. `kind=1` is its version. */
export const writeLink = (page: string, kind: string, values: Record<string, string>): string =>
  `${page}#${new URLSearchParams({ [kind]: '1', ...values }).toString()}`;

/** Reads what `writeLink` wrote, ignoring the host. Throws `not_our_code` on anything else. */
export function readLink<T>(text: string, kind: string, schema: z.ZodType<T>): T {
  const start = text.indexOf('#');
  if (start < 0 || text.length > MAX_LINK_LENGTH) throw new LinkError('not_our_code');
  const entries = [...new URLSearchParams(text.slice(start + 1).trim())];
  const values = Object.fromEntries(entries);
  const parsed = schema.safeParse(values);
  const repeated = entries.length !== Object.keys(values).length;
  if (values[kind] !== '1' || repeated || !parsed.success) throw new LinkError('not_our_code');
  return parsed.data;
}

import * as z from 'zod';

import { cleanText } from '../typing';

/** Cleaned text of 1 to `max` characters. Like every form rule here, its messages are codes. */
export const typedText = (max: number): z.ZodString =>
  z.string().overwrite(cleanText).min(1, 'required').max(max, 'too_long');

export const emailSchema = z
  .string()
  .overwrite((text) => cleanText(text.normalize('NFKC')).toLowerCase())
  .max(254, 'too_long')
  .regex(/^[^\s@<>(),;:"\\]+@[^\s@<>(),;:"\\.]+(\.[^\s@<>(),;:"\\.]+)+$/, 'email_invalid');

/** The first message of each field that failed, by the field's dotted path. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    [...error.issues].reverse().map((issue) => [issue.path.join('.'), issue.message]),
  );
}

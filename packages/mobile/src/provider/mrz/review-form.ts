import * as z from 'zod';

import { fieldErrors, MAX_NAME_LENGTH, type MrzReading } from '@identity-check/common';
import { cleanText, readTypedDate } from '@identity-check/common/typing';

/** What the holder may correct or must add. No check digit covers a name. */
export interface ReviewValues {
  surname: string;
  givenNames: string;
  expiry: string;
}

/** A reading that the holder has confirmed. */
export type ReviewedReading = MrzReading & { expiry: string };

export type ReviewFault = 'required' | 'too_long' | 'date_invalid' | 'date_ambiguous';

const name = z.string().overwrite(cleanText).max(MAX_NAME_LENGTH, 'too_long');

const reviewSchema = (language: string) =>
  z
    .object({
      surname: name,
      givenNames: name,
      expiry: z
        .string()
        .trim()
        .min(1, 'required')
        .transform((text, context) => {
          const typed = readTypedDate(text, language);
          if ('date' in typed) return typed.date;
          context.addIssue(typed.error);
          return z.NEVER;
        }),
    })
    // Some people have only one name.
    .refine(({ surname, givenNames }) => surname + givenNames !== '', {
      path: ['surname'],
      error: 'required',
    });

/** The reading with the holder's corrections, or a `forms.*` code for each field at fault. */
export function applyReview(
  reading: MrzReading,
  values: ReviewValues,
  language: string,
): { reviewed: ReviewedReading } | { errors: Partial<Record<keyof ReviewValues, ReviewFault>> } {
  const { data, error } = reviewSchema(language).safeParse(values);
  return error ? { errors: fieldErrors(error) } : { reviewed: { ...reading, ...data } };
}

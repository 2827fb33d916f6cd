import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';

import { asciiDigits, cleanText } from '@identity-check/common/typing';

const MAX_LENGTH = 16;

/** A typed postcode in its country's form, with separators mended, or null if it is not one. */
export function readPostcode(text: string, country: string): string | null {
  const typed = asciiDigits(cleanText(text.normalize('NFKC')))
    .toUpperCase()
    .replace(/[‐-―ー−]/g, '-');
  if (typed.length > MAX_LENGTH) return null;
  if (!postcodeValidatorExistsForCountry(country)) return typed;
  const bare = typed.replace(/[\s.-]/g, '');
  const split = [...bare].flatMap((_, at) =>
    ['-', ' '].map((gap) => bare.slice(0, at) + gap + bare.slice(at)),
  );
  return [typed, bare, ...split].find((form) => postcodeValidator(form, country)) ?? null;
}

import * as z from 'zod';

/** Sent every time. */
export const NAME_FIELDS = ['givenNames', 'surname'] as const;

/** Sent only when asked for and left on. The document's number, photo and selfie are not fields. */
export const OPTIONAL_FIELDS = [
  'birthDate',
  'nationality',
  'sex',
  'address',
  'children',
  'documentValid',
] as const;
export type OptionalField = (typeof OPTIONAL_FIELDS)[number];

export const FIELDS = [...NAME_FIELDS, ...OPTIONAL_FIELDS] as const;
export type Field = (typeof FIELDS)[number];

export const LEVELS = ['quick', 'verified'] as const;
export type Level = (typeof LEVELS)[number];

export const SEXES = ['F', 'M', 'X'] as const;

/** Every name that a request may list. Listing one that always goes changes nothing. */
export const requestableSchema = z.enum([...FIELDS, 'level']);

/** The optional fields among `names`, once each and in their usual order. */
export const optionalFieldsOf = (names: readonly string[]): OptionalField[] =>
  OPTIONAL_FIELDS.filter((field) => names.includes(field));

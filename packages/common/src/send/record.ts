import * as z from 'zod';

import { MAX_CHILDREN, MAX_NAME_LENGTH } from '../limits';
import { FIELDS, LEVELS, SEXES, type Field, type Level, type OptionalField } from './fields';

const name = z.string().max(MAX_NAME_LENGTH);
const nationality = z.string().regex(/^[A-Z]{3}$/);

/** `1974-08-12`, or `1965-03` or `1965` where the document knows no more. */
const calendarDate = z.union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)]);

export const addressSchema = z.strictObject({
  addressLine: z.string().max(160),
  postcode: z.string().max(16),
  city: name,
  country: z.string().regex(/^[A-Z]{2}$/),
});
export type Address = z.infer<typeof addressSchema>;

const childSchema = z.strictObject({
  givenNames: name,
  surname: name,
  birthDate: calendarDate,
  nationality: nationality.optional(),
});

/** All that a business can ever receive. Any other key makes a record invalid. */
export const recordSchema = z.strictObject({
  givenNames: name,
  surname: name,
  level: z.enum(LEVELS),
  birthDate: calendarDate.optional(),
  nationality: nationality.optional(),
  sex: z.enum(SEXES).optional(),
  address: addressSchema.optional(),
  children: z.array(childSchema).max(MAX_CHILDREN).optional(),
  documentValid: z.boolean().optional(),
});
export type IdentityRecord = z.infer<typeof recordSchema>;

export interface Child {
  id: string;
  givenNames: string;
  surname: string;
  birthDate: string;
  nationality: string;
}

/** What a record is built from. It has no place for a document number, photo or selfie. */
export interface Holder {
  givenNames: string;
  surname: string;
  level: Level;
  birthDate: string | null;
  nationality: string;
  sex: (typeof SEXES)[number];
  address: Address | null;
  children: readonly Child[];
  documentValid: boolean;
}

/** The toggles that the traveller left on. */
export interface Choice {
  fields: readonly OptionalField[];
  childIds: readonly string[];
}

/** The names, the level, and whatever was requested, left on, and has a value. */
export function buildRecord(
  holder: Holder,
  requested: readonly OptionalField[],
  choice: Choice,
): IdentityRecord {
  const goes = (field: OptionalField) => requested.includes(field) && choice.fields.includes(field);
  const { givenNames, surname, level, birthDate, address } = holder;
  const record: IdentityRecord = { givenNames, surname, level };
  if (goes('birthDate') && birthDate) record.birthDate = birthDate;
  if (goes('nationality')) record.nationality = holder.nationality;
  if (goes('sex')) record.sex = holder.sex;
  if (goes('address') && address) {
    const { addressLine, postcode, city, country } = address;
    record.address = { addressLine, postcode, city, country };
  }
  const children = holder.children.filter((child) => choice.childIds.includes(child.id));
  if (goes('children') && children.length > 0) {
    record.children = children.map((child) => ({
      givenNames: child.givenNames,
      surname: child.surname,
      birthDate: child.birthDate,
      ...(goes('nationality') && { nationality: child.nationality }),
    }));
  }
  if (goes('documentValid')) record.documentValid = holder.documentValid;
  return record;
}

/** The record's keys, less `level`. */
export const fieldsOf = (record: IdentityRecord): Field[] =>
  FIELDS.filter((field) => record[field] !== undefined);

import * as z from 'zod';

import {
  emailSchema,
  fieldErrors,
  MAX_CHILDREN,
  MAX_NAME_LENGTH,
  typedText,
  type Address,
  type Child,
} from '@identity-check/common';
import { readTypedDate } from '@identity-check/common/typing';

import { readPostcode } from './postcode';
import type { Profile } from './profile';

/** The profile as it is being typed. */
export interface ProfileDraft {
  address: Address;
  email: string;
  children: Child[];
}

export type FormError =
  | 'required'
  | 'too_long'
  | 'email_invalid'
  | 'postcode_invalid'
  | 'date_invalid'
  | 'date_ambiguous'
  | 'date_future';

/** By dotted path, such as `children.0.birthDate`. */
export type FormErrors = Partial<Record<string, FormError>>;

const name = typedText(MAX_NAME_LENGTH);

const addressSchema = z
  .object({ addressLine: typedText(160), postcode: z.string(), city: name, country: typedText(2) })
  .transform((address, context) => {
    const postcode = readPostcode(address.postcode, address.country);
    if (postcode === null)
      context.addIssue({ code: 'custom', path: ['postcode'], message: 'postcode_invalid' });
    return { ...address, postcode: postcode ?? '' };
  });

const birthDateSchema = (today: string, language: string) =>
  z.string().transform((text, context) => {
    const read = readTypedDate(text, language);
    if ('date' in read && read.date < today) return read.date;
    context.addIssue({ code: 'custom', message: 'error' in read ? read.error : 'date_future' });
    return z.NEVER;
  });

const isBlank = (...texts: string[]) => texts.join('').trim() === '';

/** Cleans a draft. A blank address, email or child is none, and not an error. */
export function readProfile(
  draft: ProfileDraft,
  today: string,
  language: string,
): { profile: Profile } | { errors: FormErrors } {
  const child = z.object({
    id: z.string(),
    givenNames: name,
    surname: name,
    birthDate: birthDateSchema(today, language),
    nationality: typedText(3),
  });
  const { addressLine, postcode, city } = draft.address;
  const read = z
    .object({
      address: addressSchema.nullable(),
      email: emailSchema.nullable(),
      children: z.array(child.nullable()).max(MAX_CHILDREN),
    })
    .safeParse({
      address: isBlank(addressLine, postcode, city) ? null : draft.address,
      email: isBlank(draft.email) ? null : draft.email,
      children: draft.children.map((one) =>
        isBlank(one.givenNames, one.surname, one.birthDate) ? null : one,
      ),
    });
  if (!read.success) return { errors: fieldErrors(read.error) as FormErrors };
  return { profile: { ...read.data, children: read.data.children.filter((one) => one !== null) } };
}

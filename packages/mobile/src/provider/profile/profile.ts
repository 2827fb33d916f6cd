import * as z from 'zod';

import { addressSchema } from '@identity-check/common';

import { defineSlot } from '../storage/cell';

const profileSchema = z.object({
  address: addressSchema.nullable(),
  /** Stays on the device unless the traveller turns receipts on. */
  email: z.string().nullable(),
  children: z.array(
    z.object({
      id: z.string(),
      givenNames: z.string(),
      surname: z.string(),
      birthDate: z.string(),
      nationality: z.string(),
    }),
  ),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileSlot = defineSlot('profile', profileSchema, {
  address: null,
  email: null,
  children: [],
});

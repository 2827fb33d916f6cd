import * as z from 'zod';

import { addressSchema, recordSchema, type Holder } from '../send/record';
import { hasReachedAge } from '../time';

export const CLAIMS = ['name', 'adult', 'address', 'nationality'] as const;
export type ClaimName = (typeof CLAIMS)[number];

const ADULT_AGE = 18;

/** All that a proof can say. Any other key makes it invalid. */
export const claimsSchema = z
  .strictObject({
    name: recordSchema.pick({ givenNames: true, surname: true }).optional(),
    /** Whether the holder was certainly 18 or over on the day of signing. */
    adult: z.boolean().optional(),
    address: addressSchema.optional(),
    nationality: recordSchema.shape.nationality,
  })
  .refine((claims) => Object.keys(claims).length > 0);
export type Claims = z.infer<typeof claimsSchema>;

type Prover = Pick<Holder, 'givenNames' | 'surname' | 'birthDate' | 'nationality' | 'address'>;

/** The chosen claims that have a value, on the day `today`. The birth date is never among them. */
export function buildClaims(holder: Prover, chosen: readonly ClaimName[], today: string): Claims {
  const { givenNames, surname, birthDate, address, nationality } = holder;
  return {
    ...(chosen.includes('name') && { name: { givenNames, surname } }),
    ...(chosen.includes('adult') && { adult: hasReachedAge(birthDate, ADULT_AGE, today) }),
    ...(chosen.includes('address') && address && { address }),
    ...(chosen.includes('nationality') && { nationality }),
  };
}

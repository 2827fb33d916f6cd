import * as z from 'zod';

import { LEVELS, SEXES } from '@identity-check/common';

/** A JPEG, upright and with no camera metadata. */
export const pictureSchema = z.object({
  base64: z.string(),
  width: z.number(),
  height: z.number(),
});
export type Picture = z.infer<typeof pictureSchema>;

/** Stays on the device. Its pictures are stored apart, under `photoRef` and `selfieRef`. */
export const documentSchema = z.object({
  id: z.string(),
  kind: z.enum(['passport', 'id_card']),
  issuingCountry: z.string(),
  number: z.string(),
  surname: z.string(),
  givenNames: z.string(),
  birthDate: z.string().nullable(),
  nationality: z.string(),
  sex: z.enum(SEXES),
  expiry: z.string(),
  level: z.enum(LEVELS),
  chipAuthResult: z.enum(['none', 'valid', 'invalid']),
  faceScore: z.number().nullable(),
  photoRef: z.string().nullable(),
  selfieRef: z.string().nullable(),
  isPrimary: z.boolean(),
});
export type IdentityDocument = z.infer<typeof documentSchema>;

/** What Document Setup gathers. A picture is null where the camera could not be used. */
export type DocumentDraft = Omit<
  IdentityDocument,
  'id' | 'photoRef' | 'selfieRef' | 'isPrimary'
> & { photo: Picture | null; selfie: Picture | null };

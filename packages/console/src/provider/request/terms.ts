import {
  OPTIONAL_FIELDS,
  retentionSchema,
  type Category,
  type OptionalField,
} from '@identity-check/common';
import * as z from 'zod';

export const termsSchema = z.object({
  fields: z.array(z.enum(OPTIONAL_FIELDS)),
  retentionDays: retentionSchema,
});

/** What a desk asks for, beside the name and the level, and for how long. */
export type Terms = z.infer<typeof termsSchema>;

/** What a record can fill in on the police form. */
export const POLICE_FORM_FIELDS: OptionalField[] = [
  'birthDate',
  'nationality',
  'address',
  'children',
];

/** The least that each trade needs. Hosts keep the signed paper form, so the record can go soon. */
export const PRESETS: Record<Category, Terms> = {
  hotel: { fields: POLICE_FORM_FIELDS, retentionDays: 2 },
  campsite: { fields: POLICE_FORM_FIELDS, retentionDays: 3 },
  holiday_rental: { fields: POLICE_FORM_FIELDS, retentionDays: 7 },
  vehicle_rental: { fields: ['birthDate', 'address', 'documentValid'], retentionDays: 30 },
  estate_agency: { fields: ['documentValid'], retentionDays: 7 },
};

/** Whether this trade lodges people, and so has foreign guests sign the police form. */
export const lodgesGuests = (category: Category): boolean =>
  category !== 'vehicle_rental' && category !== 'estate_agency';

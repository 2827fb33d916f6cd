import * as z from 'zod';

import { asciiDigits } from '../typing';
import { categorySchema } from '../values';
import { typedText } from './text';

const LA_POSTE = '356000000';
const LA_POSTE_HEAD_OFFICE = '35600000000048';

const digitsOnly = (text: string) => asciiDigits(text).replace(/[\s.-]/g, '');

function isSiret(siret: string): boolean {
  if (!/^\d{14}$/.test(siret) || Number(siret) === 0) return false;
  const digits = Array.from(siret, Number);
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  if (siret.startsWith(LA_POSTE) && siret !== LA_POSTE_HEAD_OFFICE) return sum(digits) % 5 === 0;
  const luhn = digits.map((digit, at) => (at % 2 ? digit : 2 * digit - (digit > 4 ? 9 : 0)));
  return sum(luhn) % 10 === 0;
}

/** Departments 01 to 95, then the overseas 971 to 978 and 984 to 988. Monaco's 980 is not France. */
const FRENCH_POSTCODE = /^((0[1-9]|[1-8]\d|9[0-5])\d|97[1-8]|98[4678])\d\d$/;

/** A business as its owner types it, for the console's form and the server alike. */
export const businessFormSchema = z.object({
  name: typedText(120),
  category: categorySchema,
  street: typedText(160),
  postcode: z.string().overwrite(digitsOnly).regex(FRENCH_POSTCODE, 'postcode_not_french'),
  city: typedText(80),
  siret: z.string().overwrite(digitsOnly).refine(isSiret, 'siret_invalid'),
});
export type BusinessForm = z.infer<typeof businessFormSchema>;

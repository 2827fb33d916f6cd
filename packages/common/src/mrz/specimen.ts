import type { MrzReading } from './read';
import { writeMrz } from './write';

/** A fictional adult, for the demo and for tests. */
export const SPECIMEN_HOLDER = {
  kind: 'passport',
  issuingCountry: 'SWE',
  number: 'XA0472913',
  surname: 'SPECIMEN',
  givenNames: 'INGRID MAJA',
  birthDate: '1988-04-23',
  nationality: 'SWE',
  sex: 'F',
  expiry: '2036-09-14',
} as const satisfies MrzReading;

/** The two lines of the fictional holder's passport. */
export const SPECIMEN_MRZ: string = /* @__PURE__ */ writeMrz(SPECIMEN_HOLDER);

import { hasReachedAge, type Address, type IdentityRecord } from '@identity-check/common';

/** From this age a child signs a form of their own. */
const OWN_FORM_AGE = 15;

export type Person = Pick<IdentityRecord, 'givenNames' | 'surname' | 'birthDate' | 'nationality'>;

/** What is known for one form. The rest is left blank, for the guest to write. */
export interface PoliceForm extends Partial<Person> {
  address?: Address;
  children: Person[];
}

export const BLANK_FORM: PoliceForm = { children: [] };

/** The adult's form with the children under 15 on the day `today`, then one per older child. */
export function policeFormsOf(record: IdentityRecord, today: string): PoliceForm[] {
  const { givenNames, surname, birthDate, nationality, address, children = [] } = record;
  const older = children.filter((child) => hasReachedAge(child.birthDate, OWN_FORM_AGE, today));
  const younger = children.filter((child) => !older.includes(child));
  return [
    { givenNames, surname, birthDate, nationality, address, children: younger },
    ...older.map((child) => ({ ...child, children: [] })),
  ];
}

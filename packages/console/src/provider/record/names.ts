import type { IdentityRecord } from '@identity-check/common';
import { cleanText } from '@identity-check/common/typing';

/** Given names then surname, on one line, with nothing invisible. */
export const fullName = (person: Pick<IdentityRecord, 'givenNames' | 'surname'>): string =>
  cleanText(`${person.givenNames} ${person.surname}`);

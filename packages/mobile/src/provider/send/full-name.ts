/** Either name can be empty on a document. */
export const fullName = (person: { givenNames: string; surname: string }): string =>
  `${person.givenNames} ${person.surname}`.trim();

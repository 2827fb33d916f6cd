import { cleanText } from '@identity-check/common/typing';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';

import { formatsFor, numericDate, type Formats } from '../../provider/language/formats';
import type { Person, PoliceForm } from '../../provider/record/police-form';
import { Bilingual } from '../ui/Bilingual';

/** So that children can be added by hand. */
const MIN_CHILD_ROWS = 3;
const CHILD_COLUMNS = ['surname', 'givenNames', 'birthDate', 'birthPlace', 'nationality'] as const;

/** Who takes the form: a name, and an address if it is known. */
export interface Host {
  name: string;
  address?: string;
}

const inBothLanguages = (word: (formats: Formats) => string) =>
  [...new Set([word(formatsFor('fr')), word(formatsFor('en'))])].join(' / ');

const written = ({ surname, givenNames, birthDate, nationality }: Partial<Person>) => ({
  surname,
  givenNames,
  birthDate: birthDate && numericDate(birthDate),
  birthPlace: undefined,
  nationality: nationality && inBothLanguages((formats) => formats.nationality(nationality)),
});

const homeOf = ({ address }: PoliceForm) =>
  address &&
  `${address.addressLine}, ${address.postcode} ${address.city}, ` +
    inBothLanguages((formats) => formats.country(address.country));

function Box({
  label,
  value = '',
  span,
}: {
  label: ParseKeys;
  value?: string;
  span?: 'wide' | 'tall';
}) {
  return (
    <div className={span}>
      <dt>
        <Bilingual text={label} />
      </dt>
      <dd>
        <bdi>{cleanText(value)}</bdi>
      </dd>
    </div>
  );
}

function ChildTable({ list }: { list: Person[] }) {
  const rows = Array.from({ length: Math.max(list.length, MIN_CHILD_ROWS) }, (_, at) =>
    written(list[at] ?? {}),
  );
  return (
    <table>
      <caption>
        <Bilingual text="police.children" />
      </caption>
      <thead>
        <tr>
          {CHILD_COLUMNS.map((column) => (
            <th key={column} scope="col">
              <Bilingual text={`police.${column}`} />
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, at) => (
          <tr key={at}>
            {CHILD_COLUMNS.map((column) => (
              <td key={column}>
                <bdi>{cleanText(row[column] ?? '')}</bdi>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** One page: the fiche individuelle de police, in French and English. */
export function PoliceSheet({ form, host }: { form: PoliceForm; host: Host }): ReactNode {
  const person = written(form);
  return (
    <div className="sheet police">
      <div className="police-head">
        <h3>
          <Bilingual text="police.title" />
        </h3>
        <p>
          <strong>{host.name}</strong>
          {host.address}
        </p>
      </div>
      <dl>
        <Box label="police.surname" value={person.surname} />
        <Box label="police.givenNames" value={person.givenNames} />
        <Box label="police.birthDate" value={person.birthDate} />
        <Box label="police.birthPlace" />
        <Box label="police.nationality" value={person.nationality} span="wide" />
        <Box label="police.home" value={homeOf(form)} span="wide" />
        <Box label="police.mobile" />
        <Box label="police.email" />
        <Box label="police.arrival" />
        <Box label="police.departure" />
      </dl>
      <ChildTable list={form.children} />
      <dl>
        <Box label="police.date" span="tall" />
        <Box label="police.signature" span="tall" />
      </dl>
      <p className="small-print">
        <Bilingual text="police.notice" />
      </p>
    </div>
  );
}

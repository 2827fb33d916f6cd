import dayjs from 'dayjs';

import { checkDigit } from './check-digit';
import { checkedField, checkedNumber, checkRemainder } from './checks';
import { readBirthDate, readExpiry, withCentury } from './dates';
import { MrzError } from './error';
import { kindOf, type MrzKind } from './kind';
import { cut, ISSUING_COUNTRY, type Layout } from './layouts';
import { findZone } from './text';

/** What an MRZ says. Countries are ICAO's three-letter codes, and dates are ISO strings. */
export interface MrzReading {
  kind: MrzKind;
  issuingCountry: string;
  number: string;
  /** One of the two names may be empty. Long names are cut short on the document itself. */
  surname: string;
  givenNames: string;
  /** `1965-03` or `1965` where the document knows no more, and null where it knows nothing. */
  birthDate: string | null;
  nationality: string;
  /** `X` where the document does not say. */
  sex: 'F' | 'M' | 'X';
  /** Null on the old French card. */
  expiry: string | null;
}

const words = (field: string): string => field.replace(/<+/g, ' ').trim();

function readCountry(code: string, field: 'issuingCountry' | 'nationality'): string {
  if (code === 'D<<') return 'DEU';
  if (!/^[A-Z]{3}$/.test(code)) throw new MrzError('format', field, 'expected three letters');
  return code;
}

function readNames(zone: string, layout: Layout): Pick<MrzReading, 'surname' | 'givenNames'> {
  const name = cut(zone, layout.name);
  const [first = '', ...others] = layout.givenNames
    ? [name, cut(zone, layout.givenNames)]
    : name.split('<<');
  const names = { surname: words(first), givenNames: words(others.join('<')) };
  if (!/^[A-Z ]+$/.test(names.surname + names.givenNames)) {
    throw new MrzError('format', 'name', 'expected a name, in letters only');
  }
  return names;
}

function readSex(letter: string): MrzReading['sex'] {
  if (letter === 'F' || letter === 'M') return letter;
  if (letter === 'X' || letter === '<') return 'X';
  throw new MrzError('format', 'sex', 'expected F, M, X or <');
}

function readDates(
  zone: string,
  layout: Layout,
  today: string,
): Pick<MrzReading, 'birthDate' | 'expiry'> {
  const printedBirth = checkedField(zone, layout.birthDate, 'birthDate');
  if (!layout.expiry) {
    // The old French card's number starts with its year of issue.
    const issueYear = /^\d\d/.exec(cut(zone, layout.number))?.[0];
    const issued = issueYear ? `${withCentury(issueYear, today)}-12-31` : today;
    return { birthDate: readBirthDate(printedBirth, earlier(issued, today)), expiry: null };
  }
  const printedExpiry = checkedField(zone, layout.expiry, 'expiry');
  const isPermanent = /^IDESP/.test(zone) && printedExpiry === '990101';
  const expiry = isPermanent ? '2099-01-01' : readExpiry(printedExpiry, today);
  return { birthDate: readBirthDate(printedBirth, earlier(expiry, today)), expiry };
}

const earlier = (one: string, other: string): string => (one < other ? one : other);

/**
 * Reads the machine-readable zone of a passport or an identity card (TD1, TD2, TD3 or the old
 * French card), as people type or paste it. `today` settles the centuries: nobody is born after
 * today or after their document expired. An expired document is read like any other.
 * @throws MrzError, with the cause and the field, for any other document and for any fault.
 */
export function readMrz(text: string, today: Date | string = new Date()): MrzReading {
  const { zone, layout } = findZone(text);
  const kind = kindOf(zone, layout);
  const issuingCountry = readCountry(cut(zone, ISSUING_COUNTRY), 'issuingCountry');
  const number = words(checkedNumber(zone, layout));
  const { birthDate, expiry } = readDates(zone, layout, dayjs(today).format('YYYY-MM-DD'));
  const { surname, givenNames } = readNames(zone, layout);
  const nationality = readCountry(cut(zone, layout.nationality ?? ISSUING_COUNTRY), 'nationality');
  const sex = readSex(cut(zone, layout.sex));
  checkRemainder(zone, layout);
  return { kind, issuingCountry, number, surname, givenNames, birthDate, nationality, sex, expiry };
}

/**
 * The "MRZ information" from which BAC and PACE derive the chip's access key (ICAO Doc 9303 part
 * 11): number, birth date and expiry as printed, each with its check digit.
 * @throws MrzError if one of them is faulty, and for the old French card, which has no chip.
 */
export function mrzAccessKey(text: string): string {
  const { zone, layout } = findZone(text);
  if (!layout.expiry) throw new MrzError('format', 'expiry', 'the old French card has no chip');
  return [
    checkedNumber(zone, layout),
    checkedField(zone, layout.birthDate, 'birthDate'),
    checkedField(zone, layout.expiry, 'expiry'),
  ]
    .map((field) => field + checkDigit(field))
    .join('');
}

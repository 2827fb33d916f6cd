import { checkDigit } from './check-digit';
import {
  compositeDigitAt,
  compositeOf,
  DOCUMENT_CODE,
  ISSUING_COUNTRY,
  LAYOUTS,
  linesOf,
  type MrzFormat,
  type Span,
} from './layouts';
import type { MrzReading } from './read';

const filled = (text: string): string => text.toUpperCase().replace(/[^A-Z0-9]/g, '<');
const country = (code: string): string => (code === 'DEU' ? 'D' : code);
const shortDate = (date: string | null): string => (date ?? '').replace(/-/g, '').slice(2);

function usualFormat({ kind, expiry }: MrzReading): MrzFormat {
  if (kind === 'passport') return 'td3';
  return expiry === null ? 'french' : 'td1';
}

/**
 * Prints the MRZ of a fictional document, one line of text for each of its lines. Names are in
 * A to Z, and are cut where the format ends. `optionalData` is, for example, a personal number.
 */
export function writeMrz(
  holder: MrzReading,
  {
    format = usualFormat(holder),
    optionalData = '',
  }: { format?: MrzFormat; optionalData?: string } = {},
): string {
  const layout = LAYOUTS[format];
  let zone = '<'.repeat(layout.lineCount * layout.lineLength);
  const put = ([start, end]: Span, text: string): string => {
    const field = filled(text)
      .padEnd(end - start, '<')
      .slice(0, end - start);
    zone = zone.slice(0, start) + field + zone.slice(end);
    return field;
  };
  const putDigit = (at: number, covered: string): string => put([at, at + 1], checkDigit(covered));
  const putChecked = (span: Span, text: string): string => putDigit(span[1], put(span, text));

  put(DOCUMENT_CODE, { td1: 'I', td2: 'I', td3: 'P', french: 'ID' }[format]);
  put(ISSUING_COUNTRY, country(holder.issuingCountry));
  if (layout.givenNames) {
    put(layout.name, holder.surname);
    put(layout.givenNames, holder.givenNames.replace(/ /g, '<<'));
  } else {
    put(layout.name, `${holder.surname}<<${holder.givenNames}`);
  }
  putChecked(layout.birthDate, shortDate(holder.birthDate));
  put(layout.sex, holder.sex === 'X' ? '<' : holder.sex);
  if (layout.expiry) putChecked(layout.expiry, shortDate(holder.expiry));
  if (layout.nationality) put(layout.nationality, country(holder.nationality));

  const number = filled(holder.number);
  const overflow = number.slice(layout.number[1] - layout.number[0]);
  if (overflow && format !== 'td3' && format !== 'french') {
    put(layout.number, number);
    put(layout.optionalData, `${overflow}${checkDigit(number)}<${optionalData}`);
  } else {
    putChecked(layout.number, number);
    (format === 'td3' ? putChecked : put)(layout.optionalData, optionalData);
  }
  putDigit(compositeDigitAt(layout), compositeOf(zone, layout));
  return linesOf(zone, layout).join('\n');
}

import { checkDigit } from './check-digit';
import { MrzError, type MrzField } from './error';
import { compositeDigitAt, compositeOf, cut, type Layout, type Span } from './layouts';

function mismatch(field: MrzField): MrzError {
  return new MrzError('check_digit', field, 'the check digit does not match');
}

/**
 * The characters of a field whose check digit follows it.
 * @throws MrzError if that digit does not match.
 */
export function checkedField(zone: string, span: Span, field: MrzField): string {
  const value = cut(zone, span);
  const printed = zone.charAt(span[1]);
  const fillerIsZero = field === 'optionalData' || /^<+$/.test(value);
  if (checkDigit(value) !== (fillerIsZero && printed === '<' ? '0' : printed))
    throw mismatch(field);
  return value;
}

/**
 * The document number with its fillers. On a card, a filler in place of the check digit says that
 * the number goes on in the optional data.
 * @throws MrzError if it is empty or its check digit does not match.
 */
export function checkedNumber(zone: string, layout: Layout): string {
  const start = cut(zone, layout.number);
  if (/^<+$/.test(start)) throw new MrzError('format', 'number', 'the document number is missing');
  const mayGoOn = layout.format === 'td1' || layout.format === 'td2';
  if (!mayGoOn || zone.charAt(layout.number[1]) !== '<') {
    return checkedField(zone, layout.number, 'number');
  }
  const [, rest, printed] = /^([^<]+)(\d)(<|$)/.exec(cut(zone, layout.optionalData)) ?? [];
  // Older Belgian cards count the filler between the two parts.
  const sums = [`${start}${rest}`, `${start}<${rest}`].map(checkDigit);
  if (!printed || !sums.includes(printed)) throw mismatch('number');
  return `${start}${rest}`;
}

/** @throws MrzError if a passport's optional data or the final check digit does not match. */
export function checkRemainder(zone: string, layout: Layout): void {
  if (layout.format === 'td3') checkedField(zone, layout.optionalData, 'optionalData');
  if (checkDigit(compositeOf(zone, layout)) !== zone.charAt(compositeDigitAt(layout))) {
    throw mismatch('composite');
  }
}

import type { Sighting } from './align';
import { checkedNumber, checkRemainder } from './checks';
import { MrzError } from './error';
import { cut, type Span } from './layouts';

/** Pairs that look alike, and that a check digit tells apart. It is blind to 6 and G. A 0 is only ever taken for an O. */
const PAIRS = ['0O', '0D', '0Q', '1I', '2Z', '5S', '8B'];

const isLetter = (character = ''): boolean => /[A-Z]/.test(character);
const isDigit = (character = ''): boolean => /\d/.test(character);

/**
 * Every zone that differs by one look-alike in a span. Each guess weakens the check digit, so a
 * character may only turn into the kind of one of its neighbours.
 */
function swapsIn(zone: string, span: Span): string[] {
  const field = [...cut(zone, span)];
  return field.flatMap((seen, index) => {
    const other = PAIRS.find((pair) => pair.includes(seen))?.replace(seen, '');
    const isSameKind = isLetter(other) ? isLetter : isDigit;
    if (!other || ![field[index - 1], field[index + 1]].some(isSameKind)) return [];
    return zone.slice(0, span[0] + index) + other + zone.slice(span[0] + index + 1);
  });
}

function passes(check: () => unknown): boolean {
  try {
    check();
    return true;
  } catch (error) {
    if (error instanceof MrzError) return false;
    throw error;
  }
}

/** The zone with every O of a span read as 0, or only those that have no letter beside them. */
function withZeros(zone: string, span: Span, which: 'all' | 'lone'): string {
  const field = cut(zone, span).replace(/O/g, (seen, at: number, whole: string) =>
    which === 'lone' && [whole[at - 1], whole[at + 1]].some(isLetter) ? seen : '0',
  );
  return zone.slice(0, span[0]) + field + zone.slice(span[1]);
}

/** The readings of a span that fit: as seen or with zeros for O's, or else with one swap. */
function readingsOf(zone: string, span: Span, fits: (guess: string) => boolean): string[] {
  const zeroed = withZeros(zone, span, 'all');
  const plain = [...new Set([withZeros(zone, span, 'lone'), zeroed])].filter(fits);
  return plain.length > 0 ? plain : swapsIn(zeroed, span).filter(fits);
}

/**
 * Settles look-alikes in the fields that mix letters and digits. Gives null unless exactly one
 * reading of the document number fits the check digits.
 */
export function repairByCheckDigits({ zone, layout }: Sighting): string | null {
  const hasNumber = (guess: string): boolean => passes(() => checkedNumber(guess, layout));
  const hasRemainder = (guess: string): boolean => passes(() => checkRemainder(guess, layout));
  // The end of a long number is in the optional data, where nothing more is guessed.
  const isLong = zone.charAt(layout.number[1]) === '<';
  const start = isLong ? withZeros(zone, layout.optionalData, 'all') : zone;
  const [settled, rival] = readingsOf(start, layout.number, hasNumber);
  if (!settled || rival) return null;
  if (isLong) return hasRemainder(settled) ? settled : null;
  // Other optional data is neither shown nor kept, so any reading that fits will do.
  return readingsOf(settled, layout.optionalData, hasRemainder)[0] ?? null;
}

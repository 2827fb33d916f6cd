import { asciiDigits } from '../typing';
import { MrzError } from './error';
import { cut, LAYOUTS, type Layout } from './layouts';

/** Longer text is refused unread. An MRZ has 90 characters at most. */
export const MAX_MRZ_TEXT = 2000;

const LINE_BREAK = /[\n\r\u0085\u2028\u2029]/;
const UNSEEN = /[\s\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** The non-blank lines of typed, pasted or recognised text, in capitals and without spaces. */
export function mrzLines(text: string): string[] {
  return asciiDigits(text)
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toUpperCase()
    .replace(/[«≪《]/g, '<<')
    .replace(/[‹〈⟨]/g, '<')
    .split(LINE_BREAK)
    .map((line) => line.replace(UNSEEN, ''))
    .filter((line) => line !== '');
}

/**
 * Typed lines with their trailing fillers recounted, since few people count twenty of them right.
 * The second line ends in a check digit, so it gives the length.
 */
export function recountFillers(text: string): string {
  const lines = mrzLines(text);
  const length = lines[1]?.length;
  if (length === undefined || lines[1]?.endsWith('<')) return text;
  return lines
    .map((line) => line.replace(/<+$/, '').padEnd(line.endsWith('<') ? length : 0, '<'))
    .join('\n');
}

function layoutOf(zone: string): Layout | undefined {
  // The old French card is as large as a TD2, but has digits where a TD2 has the nationality.
  const isFrench = zone.startsWith('IDFRA') && /\d/.test(cut(zone, [46, 49]));
  return [LAYOUTS.td1, isFrench ? LAYOUTS.french : LAYOUTS.td2, LAYOUTS.td3].find(
    ({ lineCount, lineLength }) => lineCount * lineLength === zone.length,
  );
}

/** The one line of ISO 18013, or the three uneven lines of a Swiss or Liechtenstein licence. */
const DRIVING_LICENCE = /^(D[A-Z0-9<][A-Z<]{3}.{25}|.{9}FA(CHE|LIE).{55})$/;

/**
 * Finds the format of a text, and gives its lines end to end.
 * @throws MrzError if it has other characters or lengths than an MRZ, or is a driving licence.
 */
export function findZone(text: string): { zone: string; layout: Layout } {
  if (text.length > MAX_MRZ_TEXT) throw new MrzError('format', 'lines', 'the text is too long');
  const lines = mrzLines(text);
  const zone = lines.join('');
  const strayLine = lines.findIndex((line) => /[^A-Z0-9<]/.test(line));
  if (strayLine >= 0) {
    const explanation = `line ${strayLine + 1} has a character other than A-Z, 0-9 and <`;
    throw new MrzError('format', 'lines', explanation);
  }
  if (DRIVING_LICENCE.test(zone)) {
    throw new MrzError('driving_licence', 'kind', 'this is a driving licence');
  }
  const layout = layoutOf(zone);
  if (!layout || lines.some((line) => line.length % layout.lineLength !== 0)) {
    const found = lines.map((line) => line.length).join(' + ') || 'none';
    const explanation = `expected line lengths of 2 x 44, 3 x 30 or 2 x 36 characters, found ${found}`;
    throw new MrzError('format', 'lines', explanation);
  }
  return { zone, layout };
}

import { cut, DOCUMENT_CODE, ISSUING_COUNTRY, LAYOUTS, type Layout, type Span } from './layouts';
import { mrzLines } from './text';

/** Stands for a character that could not be made out. */
export const UNREAD = '?';

/** One frame's view of an MRZ: the right length, but perhaps wrong or unread in places. */
export interface Sighting {
  zone: string;
  layout: Layout;
}

/** Text recognisers miscount a row of fillers by about this many. */
const MISCOUNT = 3;

const AS_DIGIT: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  T: '7',
  B: '8',
};
const AS_LETTER: Record<string, string> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  5: 'S',
  6: 'G',
  7: 'T',
  8: 'B',
};

const asDigits = (text: string): string => text.replace(/[A-Z]/g, (seen) => AS_DIGIT[seen] ?? seen);
const asLetters = (text: string): string =>
  text.replace(/\d/g, (seen) => AS_LETTER[seen] ?? UNREAD);
const asCountry = (text: string): string => asLetters(text).replace(/^[DO]([<K]<|<K)$/, 'D<<');
/** Letters only, but for the US green card's C1 and C2. */
const asDocumentCode = (text: string): string => asLetters(text).replace(/^L/, 'I');
const asSex = (text: string): string => text.replace(/[^FMX<]/, UNREAD);

/** In a row of fillers at the end of a number, a K is a misread filler. */
const asCode = (text: string): string => text.replace(/<<[K?<]+$/, (run) => '<'.repeat(run.length));

/** Whatever is seen after the end of a name is a misread filler. */
const asName =
  (end: RegExp) =>
  (text: string): string =>
    (end.exec(asLetters(text))?.[0] ?? asLetters(text)).padEnd(text.length, '<');

function fitLength(line: string, length: number): string | null {
  if (line.length === length) return line;
  if (line.endsWith('<<')) return line.padEnd(length, '<').slice(0, length);
  const [run] = (line.match(/<{2,}/g) ?? []).sort((one, other) => other.length - one.length);
  const missing = length - line.length;
  if (!run || Math.abs(missing) > MISCOUNT || run.length + missing < 1) return null;
  return line.replace(run, '<'.repeat(run.length + missing));
}

function repairByPosition(seen: string, layout: Layout): string {
  const digitAfter = ([, end]: Span): Span => [end, end + 1];
  const withDigit = (span?: Span): Span | undefined => span && [span[0], span[1] + 1];
  const lastCovered = layout.composite[layout.composite.length - 1];
  const rules: [Span | undefined, (text: string) => string][] = [
    [/^C[12]USA/.test(seen) ? undefined : DOCUMENT_CODE, asDocumentCode],
    [ISSUING_COUNTRY, asCountry],
    [layout.nationality, asCountry],
    [layout.name, asName(layout.givenNames ? /^.*?<</ : /^.*?<<(<|.*?<<)/)],
    [layout.givenNames, asName(/^.*?<<</)],
    [layout.number, asCode],
    [digitAfter(layout.number), asDigits],
    [layout.optionalData, asCode],
    [layout.format === 'td3' ? digitAfter(layout.optionalData) : undefined, asDigits],
    [withDigit(layout.birthDate), asDigits],
    [withDigit(layout.expiry), asDigits],
    [layout.sex, asSex],
    [lastCovered && digitAfter(lastCovered), asDigits],
  ];
  return rules.reduce(
    (zone, [span, repair]) =>
      span ? zone.slice(0, span[0]) + repair(cut(zone, span)) + zone.slice(span[1]) : zone,
    seen,
  );
}

function looksRight({ zone, layout }: Sighting): boolean {
  const start = { td1: /^[^PV<]/, td2: /^[^P<]/, td3: /^[PV?]/, french: /^[I?][D?][F?][R?][A?]/ };
  const dates = cut(zone, layout.birthDate) + (layout.expiry ? cut(zone, layout.expiry) : '');
  const isDated = /\d/.test(dates) && dates.replace(/[\d<X?]/g, '').length <= 1;
  const hasCountry = /^[A-Z?]/.test(cut(zone, layout.nationality ?? ISSUING_COUNTRY));
  const isBlankExpiry = layout.expiry !== undefined && cut(zone, layout.expiry).includes('<');
  return start[layout.format].test(zone) && isDated && hasCountry && !isBlankExpiry;
}

/**
 * Finds an MRZ among the lines recognised on a page, sets the length of its rows of fillers, and
 * swaps look-alike characters where a position takes only letters or only digits.
 */
export function alignMrz(recognised: string): Sighting | null {
  const lines = mrzLines(recognised).map((line) => line.replace(/[^A-Z0-9<]/g, UNREAD));
  for (let end = lines.length; end >= 2; end--) {
    for (const layout of [LAYOUTS.td3, LAYOUTS.td1, LAYOUTS.french, LAYOUTS.td2]) {
      const fitted = lines
        .slice(Math.max(0, end - layout.lineCount), end)
        .map((line) => fitLength(line, layout.lineLength));
      if (fitted.length < layout.lineCount || fitted.includes(null)) continue;
      const sighting = { zone: repairByPosition(fitted.join(''), layout), layout };
      if (looksRight(sighting)) return sighting;
    }
  }
  return null;
}

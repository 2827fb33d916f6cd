/** Start and end of a field, counted along the lines put end to end. */
export type Span = readonly [start: number, end: number];

export type MrzFormat = 'td1' | 'td2' | 'td3' | 'french';

/** Where one format keeps its fields. A number or a date is followed by its check digit. */
export interface Layout {
  format: MrzFormat;
  lineCount: number;
  lineLength: number;
  /** The whole name, or the surname alone where `givenNames` is apart. */
  name: Span;
  givenNames?: Span;
  number: Span;
  birthDate: Span;
  sex: Span;
  expiry?: Span;
  nationality?: Span;
  /** Has its own check digit on a passport; on a card it may hold the rest of a long number. */
  optionalData: Span;
  /** What the final check digit covers. That digit comes right after the last span. */
  composite: readonly Span[];
}

export const DOCUMENT_CODE: Span = [0, 2];
export const ISSUING_COUNTRY: Span = [2, 5];

/** ICAO Doc 9303 parts 4 to 6, and the French identity card issued from 1988 to 2021. */
export const LAYOUTS: Record<MrzFormat, Layout> = {
  td1: {
    format: 'td1',
    lineCount: 3,
    lineLength: 30,
    number: [5, 14],
    optionalData: [15, 30],
    birthDate: [30, 36],
    sex: [37, 38],
    expiry: [38, 44],
    nationality: [45, 48],
    name: [60, 90],
    composite: [
      [5, 37],
      [38, 45],
      [48, 59],
    ],
  },
  td2: {
    format: 'td2',
    lineCount: 2,
    lineLength: 36,
    name: [5, 36],
    number: [36, 45],
    nationality: [46, 49],
    birthDate: [49, 55],
    sex: [56, 57],
    expiry: [57, 63],
    optionalData: [64, 71],
    composite: [
      [36, 46],
      [49, 56],
      [57, 71],
    ],
  },
  td3: {
    format: 'td3',
    lineCount: 2,
    lineLength: 44,
    name: [5, 44],
    number: [44, 53],
    nationality: [54, 57],
    birthDate: [57, 63],
    sex: [64, 65],
    expiry: [65, 71],
    optionalData: [72, 86],
    composite: [
      [44, 54],
      [57, 64],
      [65, 87],
    ],
  },
  french: {
    format: 'french',
    lineCount: 2,
    lineLength: 36,
    name: [5, 30],
    optionalData: [30, 36],
    number: [36, 48],
    givenNames: [49, 63],
    birthDate: [63, 69],
    sex: [70, 71],
    composite: [[0, 71]],
  },
};

/** The characters of a span. */
export const cut = (zone: string, [start, end]: Span): string => zone.slice(start, end);

/** The position of the final check digit. */
export const compositeDigitAt = (layout: Layout): number =>
  Math.max(...layout.composite.map(([, end]) => end));

/** The characters that the final check digit covers. */
export const compositeOf = (zone: string, layout: Layout): string =>
  layout.composite.map((span) => cut(zone, span)).join('');

/** Cuts a zone back into its lines. */
export const linesOf = (zone: string, { lineCount, lineLength }: Layout): string[] =>
  Array.from({ length: lineCount }, (_, line) =>
    zone.slice(line * lineLength, (line + 1) * lineLength),
  );

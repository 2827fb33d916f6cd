import { CODE_PAIRS } from './code-pairs';

const pairs = CODE_PAIRS.trim()
  .split(/\s/)
  .map((pair) => [pair.slice(0, 2), pair.slice(3)] as const);

const alpha3ByAlpha2 = new Map<string, string>(pairs);
const alpha2ByAlpha3 = new Map<string, string>([
  ...pairs.map(([alpha2, alpha3]) => [alpha3, alpha2] as const),
  // German documents carry "D"; the European Union and the United Nations have CLDR regions.
  ['D', 'DE'],
  ['EUE', 'EU'],
  ['UNO', 'UN'],
]);

/** Every country that an address can be in, as ISO 3166-1 alpha-2, plus Kosovo (XK). */
export const COUNTRY_CODES: readonly string[] = pairs.map(([alpha2]) => alpha2);

/** The codes of ICAO Doc 9303 part 3 that CLDR has no region for, so an app must word them. */
export const SPECIAL_CODES = [
  'GBD', // British Overseas Territories citizen
  'GBN', // British National (Overseas)
  'GBO', // British Overseas citizen
  'GBP', // British protected person
  'GBS', // British subject
  'UNA', // specialised agency of the United Nations
  'UNK', // resident of Kosovo with a United Nations document
  'UTO', // Utopia, the state of ICAO's specimens
  'XOM', // Sovereign Military Order of Malta
  'XPO', // Interpol
  'XXA', // stateless person
  'XXB', // refugee under the 1951 Convention
  'XXC', // other refugee
  'XXX', // unspecified nationality
] as const;
export type SpecialCode = (typeof SPECIAL_CODES)[number];

/** ICAO's codes for other issuing organisations, which are shown as the code itself. */
export const ORGANISATION_CODES: readonly string[] = [
  'XBA',
  'XCC',
  'XCE',
  'XCO',
  'XDC',
  'XEC',
  'XES',
  'XIM',
  'XMP',
];

/** Whether a document's code is one of `SPECIAL_CODES`. */
export function isSpecialCode(icao3: string): icao3 is SpecialCode {
  return (SPECIAL_CODES as readonly string[]).includes(icao3);
}

/** Whether a document can carry this code as its issuer or as its holder's nationality. */
export function isIcaoCode(icao3: string): boolean {
  return alpha2ByAlpha3.has(icao3) || isSpecialCode(icao3) || ORGANISATION_CODES.includes(icao3);
}

/** The CLDR region that names a document's code (FRA gives FR, EUE gives EU), if there is one. */
export function alpha2Of(icao3: string): string | undefined {
  return alpha2ByAlpha3.get(icao3);
}

/** The document code of one of `COUNTRY_CODES`, and undefined for anything else. */
export function alpha3Of(iso2: string): string | undefined {
  return alpha3ByAlpha2.get(iso2);
}

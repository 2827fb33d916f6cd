import { MrzError } from './error';
import { cut, DOCUMENT_CODE, ISSUING_COUNTRY, type Layout } from './layouts';

export type MrzKind = 'passport' | 'id_card';

/** `R` for residence in most states; Germany's AS and AF; France's TS; the US green card. */
const RESIDENCE_CODE = /^([IAC]R|A[SF]|TS|R.|C[12])$/;

/** Codes of identity cards that some states also give to foreign residents. */
const IDENTITY_CODE = /^(I[<DP]|C[<I]|A<)$/;

/** ICAO leaves the second letter to each state, but for `V` and the crew certificate's `AC`. */
const CARD_CODE = /^(?!AC)[IAC][A-UW-Z<]$/;

/**
 * Tells a passport from an identity card.
 * @throws MrzError for a visa, a licence, a residence permit or any other document.
 */
export function kindOf(zone: string, layout: Layout): MrzKind {
  const code = cut(zone, DOCUMENT_CODE);
  if (code.startsWith('V')) throw new MrzError('visa', 'kind', 'this is a visa');
  if (code.startsWith('D') && layout.format === 'td1') {
    throw new MrzError('driving_licence', 'kind', 'this is a driving licence');
  }
  if (layout.format === 'td3') {
    if (/^P[A-Z<]$/.test(code)) return 'passport';
  } else {
    // One state's code for a permit is another's for a card: IO is Polish and Croatian.
    const isForeign =
      layout.nationality && cut(zone, layout.nationality) !== cut(zone, ISSUING_COUNTRY);
    const isOwnCode = CARD_CODE.test(code) && !IDENTITY_CODE.test(code);
    if (RESIDENCE_CODE.test(code) || (isOwnCode && isForeign)) {
      throw new MrzError('residence_permit', 'kind', 'this is a residence permit');
    }
    if (CARD_CODE.test(code)) return 'id_card';
  }
  throw new MrzError('format', 'kind', 'the document code is not a passport’s or an ID card’s');
}

import {
  weierstrass,
  type WeierstrassOpts,
  type WeierstrassPointCons,
} from '@noble/curves/abstract/weierstrass.js';
import { brainpoolP256r1, brainpoolP384r1, brainpoolP512r1 } from '@noble/curves/misc.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bitLen, bytesToNumberBE } from '@noble/curves/utils.js';

import { type Ber, TAG, UnsupportedError } from './ber';
import { OID } from './oids';

export type Curve = WeierstrassPointCons<bigint>;
type Parameters = WeierstrassOpts<bigint>;

const MAX_BITS = 521;

/** RFC 5639, section 3.5. The curve library lacks it, and Dutch passports use it. */
const BRAINPOOL_P320R1: Parameters = {
  p: 0xd35e472036bc4fb7e13c785ed201e065f98fcfa6f6f40def4f92b9ec7893ec28fcd412b1f1b32e27n,
  a: 0x3ee30b568fbab0f883ccebd46d3f3bb8a2a73513f5eb79da66190eb085ffa9f492f375a97d860eb4n,
  b: 0x520883949dfdbc42d3ad198640688a6fe13f41349554b49acc31dccd884539816f5eb4ac8fb1f1a6n,
  Gx: 0x43bd7e9afb53d8b85289bcc48ee5bfe6f20137d10a087eb6e7871e2a10a599c710af8d0d39e20611n,
  Gy: 0x14fdd05545ec1cc8ab4093247f77275e0743ffed117182eaa9c77877aaac6ac7d35245d1692e8ee1n,
  n: 0xd35e472036bc4fb7e13c785ed201e065f98fcfa5b68f12a32d482ec7ee8658e98691555b44c59311n,
  h: 1n,
};

/** Each curve with its number in ICAO 9303 part 11 and its name in certificates. */
const STANDARD_CURVES = [
  { id: 12, oid: OID.p256, parameters: p256.Point.CURVE() },
  { id: 13, oid: '1.3.36.3.3.2.8.1.1.7', parameters: brainpoolP256r1.Point.CURVE() },
  { id: 14, oid: '1.3.36.3.3.2.8.1.1.9', parameters: BRAINPOOL_P320R1 },
  { id: 15, oid: '1.3.132.0.34', parameters: p384.Point.CURVE() },
  { id: 16, oid: '1.3.36.3.3.2.8.1.1.11', parameters: brainpoolP384r1.Point.CURVE() },
  { id: 17, oid: '1.3.36.3.3.2.8.1.1.13', parameters: brainpoolP512r1.Point.CURVE() },
  { id: 18, oid: '1.3.132.0.35', parameters: p521.Point.CURVE() },
];

function build(parameters: Parameters): Curve {
  const curve = weierstrass(parameters);
  // A table of multiples costs more than the one multiplication that a read makes with it.
  curve.BASE.precompute(1);
  return curve;
}

/** The curve that PACE knows by `id`, or undefined for one that we don't implement. */
export function curveById(id: number): Curve | undefined {
  const known = STANDARD_CURVES.find((curve) => curve.id === id);
  return known && build(known.parameters);
}

/**
 * The curve of a certificate's key: named or, as ICAO requires, spelled out.
 * @throws UnsupportedError for an unknown name, a binary field or an oversized one.
 */
export function curveOf(element: Ber): Curve {
  if (element.tag === TAG.oid) {
    const known = STANDARD_CURVES.find((curve) => curve.oid === element.oid);
    if (!known) throw new UnsupportedError(`The curve ${element.oid} is not supported.`);
    return build(known.parameters);
  }
  const p = element.at(1).find(TAG.integer)?.unsigned;
  const n = element.at(4).unsigned;
  const generator = element.at(3).bytes;
  if (!p || bitLen(p) > MAX_BITS || bitLen(n) > MAX_BITS || generator[0] !== 0x04) {
    throw new UnsupportedError('The curve is not supported.');
  }
  const middle = (generator.length + 1) / 2;
  return build({
    p,
    n,
    a: element.at(2).at(0).unsigned,
    b: element.at(2).at(1).unsigned,
    Gx: bytesToNumberBE(generator.subarray(1, middle)),
    Gy: bytesToNumberBE(generator.subarray(middle)),
    h: element.children[5]?.unsigned ?? 1n,
  });
}

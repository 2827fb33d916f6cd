import type { WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';
import { bitMask, bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';

import { Ber, MalformedError, objectId, TAG, tlv } from '../trust/ber';
import { type Curve, curveById } from '../trust/curves';
import type { Random } from './apdu';
import {
  aesSuite,
  deriveKey,
  deriveKeys,
  type Keys,
  passwordOf,
  type Suite,
  TRIPLE_DES,
} from './ciphers';

const ECDH_GENERIC_MAPPING = '0.4.0.127.0.7.2.2.4.2';

/** The suites of PACE with ECDH generic mapping, by identifier. */
export const PACE_PROTOCOLS = {
  tripleDes: `${ECDH_GENERIC_MAPPING}.1`,
  aes128: `${ECDH_GENERIC_MAPPING}.2`,
  aes192: `${ECDH_GENERIC_MAPPING}.3`,
  aes256: `${ECDH_GENERIC_MAPPING}.4`,
};

const SUITES = new Map([
  [PACE_PROTOCOLS.tripleDes, TRIPLE_DES],
  [PACE_PROTOCOLS.aes128, aesSuite(16)],
  [PACE_PROTOCOLS.aes192, aesSuite(24)],
  [PACE_PROTOCOLS.aes256, aesSuite(32)],
]);

export interface PaceOffer {
  oid: string;
  suite: Suite;
  curve: Curve;
  /** The curve's number, where the chip offers several and must be told which. */
  selector: number | undefined;
}

/**
 * The first variant of PACE in EF.CardAccess that we implement, if there is one.
 * @throws MalformedError
 */
export function choosePace(cardAccess: Uint8Array): PaceOffer | undefined {
  const offers = Ber.parse(cardAccess).children.flatMap((info) => {
    const parameter = info.children[2];
    return parameter?.tag === TAG.integer
      ? [{ oid: info.at(0).oid, id: Number(parameter.unsigned) }]
      : [];
  });
  for (const { oid, id } of offers) {
    const suite = SUITES.get(oid);
    const curve = suite && curveById(id);
    const ambiguous = offers.some((other) => other.id !== id);
    if (suite && curve) return { oid, suite, curve, selector: ambiguous ? id : undefined };
  }
  return undefined;
}

/** The key under which the chip sends its nonce. */
export const nonceKey = ({ suite }: PaceOffer, accessKey: string): Uint8Array =>
  deriveKey(suite, passwordOf(accessKey), 'password');

type Point = WeierstrassPoint<bigint>;

/** One side's key pair for one of PACE's two exchanges. */
export class Exchange {
  readonly publicKey: Uint8Array;
  private readonly secret: bigint;

  constructor(
    private readonly offer: PaceOffer,
    random: Random,
    generator: Point = offer.curve.BASE,
  ) {
    const { Fn } = offer.curve;
    do this.secret = bytesToNumberBE(random(Fn.BYTES)) & bitMask(Fn.BITS);
    while (!Fn.isValidNot0(this.secret));
    this.publicKey = generator.multiply(this.secret).toBytes(false);
  }

  /** Ends the first exchange with the generator for the second: the generic mapping. */
  mapGenerator(theirKey: Uint8Array, nonce: Uint8Array): Point {
    const { BASE, Fn } = this.offer.curve;
    return BASE.multiply(Fn.create(bytesToNumberBE(nonce))).add(this.share(theirKey));
  }

  /** Ends the second exchange with the session's keys and the token that each side must send. */
  agree(theirKey: Uint8Array): { keys: Keys; ourToken: Uint8Array; theirToken: Uint8Array } {
    const { oid, suite, curve } = this.offer;
    const keys = deriveKeys(suite, curve.Fp.toBytes(this.share(theirKey).x));
    const tokenOver = (key: Uint8Array): Uint8Array =>
      suite.tokenMac(keys.mac, tlv(0x7f49, objectId(oid), tlv(0x86, key)));
    return { keys, ourToken: tokenOver(theirKey), theirToken: tokenOver(this.publicKey) };
  }

  /** Throws for a point that is off the curve, or is our own sent back. */
  private share(theirKey: Uint8Array): Point {
    if (equalBytes(theirKey, this.publicKey)) throw new MalformedError('Our key was echoed.');
    return this.offer.curve.fromBytes(theirKey).multiply(this.secret);
  }
}

import {
  bytesToHex,
  bytesToNumberBE,
  concatBytes,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';
import * as asn1 from 'asn1js';

/** Data that is not what its format says it must be. */
export class MalformedError extends Error {}

/** Well-formed data that uses an algorithm which we don't implement. */
export class UnsupportedError extends Error {}

export const TAG = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  printableString: 0x13,
  utcTime: 0x17,
  sequence: 0x30,
  set: 0x31,
} as const;

/** One BER element. Each accessor throws `MalformedError` where the element isn't of that kind. */
export class Ber {
  private constructor(private readonly block: asn1.BaseBlock) {}

  /** Decodes the first element of `bytes`, of definite or indefinite length. */
  static parse(bytes: Uint8Array, maxNodes?: number): Ber {
    let decoded: asn1.FromBerResult;
    try {
      decoded = asn1.fromBER(bytes, { maxNodes, parseEmbedded: false });
    } catch (cause) {
      throw new MalformedError('The data is not ASN.1.', { cause });
    }
    if (decoded.offset === -1) throw new MalformedError(decoded.result.error);
    return new Ber(decoded.result);
  }

  /** The identifier octets as one number, as ICAO 9303 writes them: `0x5f2e`. */
  get tag(): number {
    return this.raw
      .subarray(0, this.block.idBlock.blockLength)
      .reduce((tag, byte) => tag * 256 + byte, 0);
  }

  /** The element as it was encoded, header included. */
  get raw(): Uint8Array {
    return this.block.valueBeforeDecodeView;
  }

  get children(): Ber[] {
    const { value } = this.block.valueBlock as { value?: unknown };
    if (!this.block.idBlock.isConstructed || !Array.isArray(value)) return [];
    return value.map((child: asn1.BaseBlock) => new Ber(child));
  }

  /** The content octets. A string that was cut into chunks is joined. */
  get bytes(): Uint8Array {
    const { idBlock, lenBlock } = this.block;
    return idBlock.isConstructed
      ? concatBytes(...this.children.map((chunk) => chunk.bytes))
      : this.raw.subarray(idBlock.blockLength + lenBlock.blockLength);
  }

  /** Read without a sign, since some states leave out the leading zero of a modulus. */
  get unsigned(): bigint {
    return bytesToNumberBE(this.bytes);
  }

  get oid(): string {
    if (this.block instanceof asn1.ObjectIdentifier) return this.block.getValue();
    throw new MalformedError('An object identifier is missing.');
  }

  /** A string of any of ASN.1's kinds. Anything else comes as hex, as names may hold it. */
  get text(): string {
    return this.block instanceof asn1.BaseStringBlock
      ? this.block.getValue()
      : bytesToHex(this.raw);
  }

  get date(): Date {
    if (this.block instanceof asn1.UTCTime) return this.block.toDate();
    throw new MalformedError('A time is missing.');
  }

  /** The child at `index`, counted from the end where that is negative. */
  at(index: number): Ber {
    return present(this.children.at(index));
  }

  find(tag: number): Ber | undefined {
    return this.children.find((child) => child.tag === tag);
  }

  /** Follows the first child with each tag in turn. */
  get(...tags: number[]): Ber {
    return tags.reduce<Ber>((element, tag) => present(element.find(tag)), this);
  }
}

function present(element: Ber | undefined): Ber {
  if (!element) throw new MalformedError('A required element is missing.');
  return element;
}

/** Encodes one element in DER, from its identifier octets and the parts of its content. */
export function tlv(tag: number, ...parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const content = concatBytes(...parts);
  const length = numberToVarBytesBE(content.length);
  const longForm = content.length < 0x80 ? [] : [0x80 | length.length];
  return concatBytes(numberToVarBytesBE(tag), Uint8Array.from(longForm), length, content);
}

export const sequence = (...parts: Uint8Array[]): Uint8Array<ArrayBuffer> =>
  tlv(TAG.sequence, ...parts);

export const integer = (value: bigint | number): Uint8Array =>
  new Uint8Array(asn1.Integer.fromBigInt(BigInt(value)).toBER());

export const objectId = (value: string): Uint8Array =>
  new Uint8Array(new asn1.ObjectIdentifier({ value }).toBER());

export const bitString = (bytes: Uint8Array): Uint8Array =>
  tlv(TAG.bitString, Uint8Array.of(0), bytes);

import { concatBytes, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { Ber, MalformedError, sequence, tlv } from '../trust/ber';
import { ANY_LENGTH, type Channel, STATUS } from './apdu';
import { type Keys, pad, unpad } from './ciphers';
import { ChipError } from './errors';

export const SECURE_CLASS = 0x0c;
export const OBJECT = { tlvData: 0x85, data: 0x87, le: 0x97, status: 0x99, mac: 0x8e } as const;
const PADDED = Uint8Array.of(0x01);

interface Message {
  /** A command's four header bytes. Answers have none. */
  header?: Uint8Array;
  data?: Uint8Array;
  /** True for an odd instruction, whose data is itself made of data objects. */
  odd: boolean;
  /** The data object that travels in clear: a command's length, or an answer's status. */
  clear?: Uint8Array;
}

/** Either end of secure messaging (ICAO 9303 part 11, section 9.8). It counts each message. */
export class Session {
  constructor(
    private readonly keys: Keys,
    private counter = 0n,
  ) {}

  /** The data objects that carry `message`. */
  seal({ header, data, odd, clear }: Message): Uint8Array {
    const counter = this.advance();
    const { suite, encryption } = this.keys;
    const objects = clear ? [clear] : [];
    if (data?.length) {
      const iv = suite.iv(encryption, counter);
      const cryptogram = suite.encrypt(encryption, pad(data, suite.blockSize), iv);
      objects.unshift(odd ? tlv(OBJECT.tlvData, cryptogram) : tlv(OBJECT.data, PADDED, cryptogram));
    }
    return concatBytes(...objects, tlv(OBJECT.mac, this.mac(counter, header, objects)));
  }

  /**
   * The decrypted data of a message, and all its data objects.
   * @throws MalformedError where the message was altered, replayed or cut short.
   */
  open(bytes: Uint8Array, header?: Uint8Array): { data: Uint8Array; objects: Ber } {
    const counter = this.advance();
    const { suite, encryption } = this.keys;
    const objects = Ber.parse(sequence(bytes));
    const covered = objects.children.filter(({ tag }) => tag !== OBJECT.mac).map(({ raw }) => raw);
    if (!equalBytes(objects.get(OBJECT.mac).bytes, this.mac(counter, header, covered))) {
      throw new MalformedError("The message's code does not match.");
    }
    const cryptogram =
      objects.find(OBJECT.data)?.bytes.subarray(PADDED.length) ??
      objects.find(OBJECT.tlvData)?.bytes;
    if (!cryptogram) return { data: new Uint8Array(), objects };
    const padded = suite.decrypt(encryption, cryptogram, suite.iv(encryption, counter));
    return { data: unpad(padded), objects };
  }

  private advance(): Uint8Array {
    this.counter += 1n;
    return numberToBytesBE(this.counter, this.keys.suite.blockSize);
  }

  private mac(
    counter: Uint8Array,
    header: Uint8Array | undefined,
    parts: Uint8Array[],
  ): Uint8Array {
    const { suite, mac } = this.keys;
    const head = header ? [pad(header, suite.blockSize)] : [];
    return suite.mac(mac, concatBytes(counter, ...head, ...parts));
  }
}

/** Wraps `channel` so that commands are encrypted, and only authentic answers succeed. */
export function secureChannel(channel: Channel, session: Session): Channel {
  return async ({ ins, p1, p2, data, le }) => {
    const sealed = session.seal({
      header: Uint8Array.of(SECURE_CLASS, ins, p1, p2),
      data,
      odd: ins % 2 === 1,
      clear: le ? tlv(OBJECT.le, Uint8Array.of(le % ANY_LENGTH)) : undefined,
    });
    const answer = await channel({ cla: SECURE_CLASS, ins, p1, p2, data: sealed, le: ANY_LENGTH });
    if (answer.data.length === 0 && answer.status !== STATUS.ok) {
      // A chip that lost power for a moment has forgotten its keys, and answers in clear.
      throw new ChipError('lost', `The chip left the session with ${answer.status.toString(16)}.`);
    }
    try {
      const opened = session.open(answer.data);
      return { data: opened.data, status: Number(opened.objects.get(OBJECT.status).unsigned) };
    } catch (cause) {
      throw new ChipError('lost', 'An answer was damaged.', { cause });
    }
  };
}

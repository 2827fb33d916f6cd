import { concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { ChipError } from './errors';

/** Sends a command's bytes over the radio, and resolves to the answer with its status word. */
export type Transceive = (command: Uint8Array) => Promise<Uint8Array>;

export type Random = (length: number) => Uint8Array;

/** An ISO 7816-4 command, in the short form that every chip and phone supports. */
export interface Command {
  cla?: number;
  ins: number;
  p1: number;
  p2: number;
  data?: Uint8Array;
  /** How many bytes to answer with at most, from 1 to 256. */
  le?: number;
}

export interface Answer {
  data: Uint8Array;
  status: number;
}

export type Channel = (command: Command) => Promise<Answer>;

export const INS = {
  setSecurityEnvironment: 0x22,
  mutualAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  select: 0xa4,
  readBinary: 0xb0,
  readBinaryFar: 0xb1,
} as const;

export const STATUS = { ok: 0x9000, endOfFile: 0x6282, authenticationFailed: 0x6300 } as const;

export const ANY_LENGTH = 256;

export function encodeCommand({ cla = 0, ins, p1, p2, data, le }: Command): Uint8Array {
  const body = data?.length ? [data.length, ...data] : [];
  return Uint8Array.of(cla, ins, p1, p2, ...body, ...(le ? [le % ANY_LENGTH] : []));
}

export const encodeAnswer = ({ data, status }: Answer): Uint8Array =>
  concatBytes(data, numberToBytesBE(status, 2));

/** A channel without encryption. It rejects with a `lost` ChipError when the radio fails. */
export function plainChannel(transceive: Transceive): Channel {
  return async (command) => {
    const bytes = await transceive(encodeCommand(command)).catch((cause: unknown) => {
      throw new ChipError('lost', 'The chip stopped answering.', { cause });
    });
    const [high, low] = bytes.subarray(-2);
    if (high === undefined || low === undefined) throw new ChipError('lost', 'An answer is empty.');
    return { data: bytes.subarray(0, -2), status: high * 256 + low };
  };
}

/**
 * Sends a command and resolves to the answer's data.
 * @throws ChipError `unreadable` where the chip refuses.
 */
export async function ask(channel: Channel, command: Command): Promise<Uint8Array> {
  const { data, status } = await channel(command);
  if (status === STATUS.ok || status === STATUS.endOfFile) return data;
  const [instruction, reason] = [command.ins, status].map((code) => code.toString(16));
  throw new ChipError('unreadable', `The chip refused command ${instruction} with ${reason}.`);
}

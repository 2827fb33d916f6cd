import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { Ber, tlv } from '../trust/ber';
import { ask, type Channel, type Command, INS } from './apdu';
import { ChipError } from './errors';

export const FILE = {
  master: 0x3f00,
  cardAccess: 0x011c,
  sod: 0x011d,
  dg1: 0x0101,
  dg2: 0x0102,
} as const;

export const TRAVEL_APPLICATION = Uint8Array.of(0xa0, 0x00, 0x00, 0x02, 0x47, 0x10, 0x01);

export const FAR_READ = { offset: 0x54, data: 0x53, headerLength: 3 } as const;

/** The most that still fits a short answer once AES has padded it. */
const CHUNK_LENGTH = 223;
/** Enough for the tag and the length of any file. */
const HEAD_LENGTH = 5;
const MAX_NEAR_OFFSET = 0x7fff;
const MAX_FILE_LENGTH = 128 * 1024;

const select = (p1: number, data: Uint8Array): Command => ({ ins: INS.select, p1, p2: 0x0c, data });

export const SELECT_MASTER = select(0x00, numberToBytesBE(FILE.master, 2));
export const SELECT_APPLICATION = select(0x04, TRAVEL_APPLICATION);

async function readAt(channel: Channel, offset: number, le: number): Promise<Uint8Array> {
  if (offset <= MAX_NEAR_OFFSET) {
    return ask(channel, { ins: INS.readBinary, p1: offset >> 8, p2: offset & 0xff, le });
  }
  const answer = await ask(channel, {
    ins: INS.readBinaryFar,
    p1: 0,
    p2: 0,
    data: tlv(FAR_READ.offset, numberToBytesBE(offset, offset > 0xffff ? 3 : 2)),
    le: Math.min(le + FAR_READ.headerLength, CHUNK_LENGTH),
  });
  return Ber.parse(answer).bytes;
}

/** Each file is one element with a one-byte tag, so that its first bytes give its length. */
function lengthOf(head: Uint8Array): number {
  const form = head[1] ?? 0;
  if (form < 0x80) return 2 + form;
  const digits = form - 0x80;
  const length = 2 + digits + Number(bytesToNumberBE(head.subarray(2, 2 + digits)));
  if (digits === 0 || 2 + digits > head.length || length > MAX_FILE_LENGTH) {
    throw new ChipError('unreadable', 'A file has no usable length.');
  }
  return length;
}

/**
 * Reads a whole file in short chunks, reporting the fraction read after each.
 * @throws ChipError
 */
export async function readFile(
  channel: Channel,
  file: number,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  await ask(channel, select(0x02, numberToBytesBE(file, 2)));
  const head = await readAt(channel, 0, HEAD_LENGTH);
  const length = lengthOf(head);
  const chunks = [head];
  for (let offset = head.length; offset < length;) {
    const chunk = await readAt(channel, offset, Math.min(CHUNK_LENGTH, length - offset));
    if (chunk.length === 0) throw new ChipError('unreadable', 'A file ends early.');
    chunks.push(chunk);
    offset += chunk.length;
    onProgress?.(Math.min(offset / length, 1));
  }
  return concatBytes(...chunks).subarray(0, length);
}

import { bytesToNumberBE } from '@noble/curves/utils.js';

import { Ber, MalformedError, TAG, UnsupportedError } from '../trust/ber';

export interface ChipPhoto {
  format: 'jpeg' | 'jpeg2000';
  bytes: Uint8Array;
}

export const LDS = {
  dg1: 0x61,
  dg2: 0x75,
  sod: 0x77,
  mrz: 0x5f1f,
  biometricGroup: 0x7f61,
  biometric: 0x7f60,
  iso19794: 0x5f2e,
  iso39794: 0x7f2e,
} as const;

/** The parts of an ISO 19794-5 record that come before its image, in bytes. */
export const FACE_RECORD = { header: 14, faceInfo: 20, featurePoint: 8, imageInfo: 12 } as const;

/** From the biometric data block down to `representationData2D`, in ICAO's ISO 39794-5 profile. */
const ISO_39794_IMAGE = [0xa1, 0x65, 0xa1, TAG.sequence, 0xa1, 0xa0, 0xa0, 0x80];

const MAGIC: [ChipPhoto['format'], number[]][] = [
  ['jpeg', [0xff, 0xd8, 0xff]],
  ['jpeg2000', [0x00, 0x00, 0x00, 0x0c, 0x6a, 0x50]],
  ['jpeg2000', [0xff, 0x4f, 0xff, 0x51]],
];

/** The length of a line, by the length of the whole strip: TD1, TD2 and TD3. */
const LINE_LENGTHS: Record<number, number> = { 90: 30, 72: 36, 88: 44 };

/**
 * The machine-readable strip in DG1, with the line breaks of the printed one.
 * @throws MalformedError
 */
export function stripOf(dg1: Uint8Array): string {
  const { bytes } = Ber.parse(dg1).get(LDS.mrz);
  const width = LINE_LENGTHS[bytes.length];
  if (!width) throw new MalformedError('The strip has the wrong length.');
  return Array.from({ length: bytes.length / width }, (_, line) =>
    String.fromCharCode(...bytes.subarray(line * width, (line + 1) * width)),
  ).join('\n');
}

function firstImage(record: Uint8Array): Uint8Array {
  const face = record.subarray(FACE_RECORD.header);
  const length = Number(bytesToNumberBE(face.subarray(0, 4)));
  const points = Number(bytesToNumberBE(face.subarray(4, 6)));
  const start = FACE_RECORD.faceInfo + points * FACE_RECORD.featurePoint + FACE_RECORD.imageInfo;
  return face.subarray(start, length);
}

/**
 * The first portrait in DG2, in either ISO 19794-5 or ISO 39794-5. Its format is told from its own
 * first bytes, whatever the record says.
 * @throws MalformedError or UnsupportedError
 */
export function photoOf(dg2: Uint8Array): ChipPhoto {
  const biometric = Ber.parse(dg2).get(LDS.biometricGroup, LDS.biometric);
  const record = biometric.find(LDS.iso19794);
  const bytes = record
    ? firstImage(record.bytes)
    : biometric.get(LDS.iso39794, ...ISO_39794_IMAGE).bytes;
  const match = MAGIC.find(([, magic]) => magic.every((byte, index) => bytes[index] === byte));
  if (!match) throw new UnsupportedError('The photo is neither JPEG nor JPEG 2000.');
  return { format: match[0], bytes };
}

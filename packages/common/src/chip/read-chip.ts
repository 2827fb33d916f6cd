import { randomBytes } from '@noble/curves/utils.js';

import { ask, type Channel, plainChannel, type Random, type Transceive } from './apdu';
import { runBac } from './bac';
import { ChipError } from './errors';
import { FILE, readFile, SELECT_APPLICATION, SELECT_MASTER } from './files';
import { runPace } from './pace';
import { choosePace } from './pace-agreement';
import { secureChannel } from './secure-messaging';

/** The files as the chip gave them. Nothing in them is to be believed before `authenticateChip`. */
export interface ChipFiles {
  dg1: Uint8Array;
  dg2: Uint8Array;
  sod: Uint8Array;
}

export interface ReadOptions {
  /** Called with a fraction that rises to 1. */
  onProgress?: (fraction: number) => void;
  random?: Random;
}

/** Roughly how far along a read is when each part ends. The photo is most of it. */
const PROGRESS = { unlocked: 0.1, sod: 0.2 };

function asChipError(cause: unknown): ChipError {
  if (cause instanceof ChipError) return cause;
  return new ChipError('unreadable', "The chip's answers make no sense.", { cause });
}

/** Resolves to undefined where BAC is worth a try: most chips with PACE accept both. */
async function unlockWithPace(
  plain: Channel,
  accessKey: string,
  random: Random,
): Promise<Channel | undefined> {
  try {
    // iOS has already selected the application. Older chips refuse this, to no harm.
    await plain(SELECT_MASTER);
    const offer = choosePace(await readFile(plain, FILE.cardAccess));
    return offer && secureChannel(plain, await runPace(plain, offer, accessKey, random));
  } catch (error) {
    if (asChipError(error).failure === 'unreadable') return undefined;
    throw error;
  }
}

async function unlock(plain: Channel, accessKey: string, random: Random): Promise<Channel> {
  const secure = await unlockWithPace(plain, accessKey, random);
  await ask(secure ?? plain, SELECT_APPLICATION);
  return secure ?? secureChannel(plain, await runBac(plain, accessKey, random));
}

/**
 * Unlocks a passport's or ID card's chip, with PACE where it offers that and BAC otherwise, and
 * reads its strip, its photo and the state's signature over them.
 * @param accessKey The document's number, birth date and expiry, as `mrzAccessKey` gives them.
 * @throws ChipError, and nothing else.
 */
export async function readChip(
  transceive: Transceive,
  accessKey: string,
  { onProgress, random = randomBytes }: ReadOptions = {},
): Promise<ChipFiles> {
  const between = (start: number, end: number) => (fraction: number) =>
    onProgress?.(start + (end - start) * fraction);
  try {
    const channel = await unlock(plainChannel(transceive), accessKey, random);
    const dg1 = await readFile(channel, FILE.dg1, between(0, PROGRESS.unlocked));
    const sod = await readFile(channel, FILE.sod, between(PROGRESS.unlocked, PROGRESS.sod));
    const dg2 = await readFile(channel, FILE.dg2, between(PROGRESS.sod, 1));
    return { dg1, dg2, sod };
  } catch (error) {
    throw asChipError(error);
  }
}

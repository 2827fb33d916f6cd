import { bytesToNumberBE, concatBytes, equalBytes } from '@noble/curves/utils.js';

import { ask, type Channel, INS, type Random, STATUS } from './apdu';
import { deriveKeys, type Keys, passwordOf, TRIPLE_DES } from './ciphers';
import { ChipError } from './errors';
import { Session } from './secure-messaging';

export const CHALLENGE_LENGTH = 8;
export const SHARE_LENGTH = 16;
const CRYPTOGRAM_LENGTH = 2 * CHALLENGE_LENGTH + SHARE_LENGTH;

/** What one side brings to BAC. */
export interface Contribution {
  challenge: Uint8Array;
  share: Uint8Array;
}

export const bacKeys = (accessKey: string): Keys =>
  deriveKeys(TRIPLE_DES, passwordOf(accessKey).subarray(0, 16));

/** Encrypts our contribution, bound to the other side's challenge. */
export function sealContribution(keys: Keys, ours: Contribution, echo: Uint8Array): Uint8Array {
  const plain = concatBytes(ours.challenge, echo, ours.share);
  const cryptogram = TRIPLE_DES.encrypt(keys.encryption, plain);
  return concatBytes(cryptogram, TRIPLE_DES.mac(keys.mac, cryptogram));
}

/** The other side's contribution, or undefined unless it is authentic and answers `challenge`. */
export function openContribution(
  keys: Keys,
  sealed: Uint8Array,
  challenge: Uint8Array,
): Contribution | undefined {
  const cryptogram = sealed.subarray(0, CRYPTOGRAM_LENGTH);
  const code = sealed.subarray(CRYPTOGRAM_LENGTH);
  if (!equalBytes(code, TRIPLE_DES.mac(keys.mac, cryptogram))) return undefined;
  const plain = TRIPLE_DES.decrypt(keys.encryption, cryptogram);
  if (!equalBytes(plain.subarray(CHALLENGE_LENGTH, -SHARE_LENGTH), challenge)) return undefined;
  return { challenge: plain.subarray(0, CHALLENGE_LENGTH), share: plain.subarray(-SHARE_LENGTH) };
}

export function bacSession(chip: Contribution, reader: Contribution): Session {
  const seed = chip.share.map((byte, index) => byte ^ (reader.share[index] ?? 0));
  const counter = concatBytes(chip.challenge.subarray(4), reader.challenge.subarray(4));
  return new Session(deriveKeys(TRIPLE_DES, seed), bytesToNumberBE(counter));
}

/**
 * Runs Basic Access Control (ICAO 9303 part 11, section 4.3) on the selected application.
 * @throws ChipError
 */
export async function runBac(
  channel: Channel,
  accessKey: string,
  random: Random,
): Promise<Session> {
  const keys = bacKeys(accessKey);
  const echo = await ask(channel, { ins: INS.getChallenge, p1: 0, p2: 0, le: CHALLENGE_LENGTH });
  if (echo.length !== CHALLENGE_LENGTH) throw new ChipError('unreadable', 'Bad challenge length.');

  const ours = { challenge: random(CHALLENGE_LENGTH), share: random(SHARE_LENGTH) };
  const data = sealContribution(keys, ours, echo);
  const answer = await channel({
    ins: INS.mutualAuthenticate,
    p1: 0,
    p2: 0,
    data,
    le: data.length,
  });
  // Chips differ in the status that they give for a wrong key.
  if (answer.status !== STATUS.ok) throw new ChipError('wrong_key', 'The chip refused the key.');

  const theirs = openContribution(keys, answer.data, ours.challenge);
  if (!theirs) throw new ChipError('unreadable', 'The chip did not prove that it has the key.');
  return bacSession({ challenge: echo, share: theirs.share }, ours);
}

import { concatBytes, equalBytes } from '@noble/curves/utils.js';

import { Ber, objectId, tlv } from '../trust/ber';
import { ANY_LENGTH, ask, type Channel, type Command, INS, type Random, STATUS } from './apdu';
import { ChipError } from './errors';
import { Exchange, nonceKey, type PaceOffer } from './pace-agreement';
import { Session } from './secure-messaging';

/** The data objects of GENERAL AUTHENTICATE, in the order in which they travel. */
export const STEP = {
  envelope: 0x7c,
  nonce: 0x80,
  readerMapping: 0x81,
  chipMapping: 0x82,
  readerKey: 0x83,
  chipKey: 0x84,
  readerToken: 0x85,
  chipToken: 0x86,
} as const;

const MORE_TO_COME = 0x10;
const MRZ_PASSWORD = Uint8Array.of(1);

function selectProtocol({ oid, selector }: PaceOffer): Command {
  const data = concatBytes(
    tlv(0x80, Ber.parse(objectId(oid)).bytes),
    tlv(0x83, MRZ_PASSWORD),
    ...(selector === undefined ? [] : [tlv(0x84, Uint8Array.of(selector))]),
  );
  return { ins: INS.setSecurityEnvironment, p1: 0xc1, p2: 0xa4, data };
}

const step = (cla: number, ...objects: Uint8Array[]): Command => ({
  cla,
  ins: INS.generalAuthenticate,
  p1: 0,
  p2: 0,
  data: tlv(STEP.envelope, ...objects),
  le: ANY_LENGTH,
});

/**
 * Runs PACE with ECDH generic mapping (ICAO 9303 part 11, section 4.4).
 * @throws ChipError where the chip refuses, and other errors where its answers make no sense.
 */
export async function runPace(
  channel: Channel,
  offer: PaceOffer,
  accessKey: string,
  random: Random,
): Promise<Session> {
  const fetchObject = async (tag: number, ...objects: Uint8Array[]): Promise<Uint8Array> =>
    Ber.parse(await ask(channel, step(MORE_TO_COME, ...objects))).get(tag).bytes;

  await ask(channel, selectProtocol(offer));
  const nonce = offer.suite.decrypt(nonceKey(offer, accessKey), await fetchObject(STEP.nonce));

  const mapping = new Exchange(offer, random);
  const mapped = await fetchObject(STEP.chipMapping, tlv(STEP.readerMapping, mapping.publicKey));
  const agreement = new Exchange(offer, random, mapping.mapGenerator(mapped, nonce));
  const chipKey = await fetchObject(STEP.chipKey, tlv(STEP.readerKey, agreement.publicKey));
  const { keys, ourToken, theirToken } = agreement.agree(chipKey);

  const answer = await channel(step(0, tlv(STEP.readerToken, ourToken)));
  if (answer.status !== STATUS.ok) throw new ChipError('wrong_key', 'The chip refused the key.');
  if (!equalBytes(Ber.parse(answer.data).get(STEP.chipToken).bytes, theirToken)) {
    throw new ChipError('unreadable', 'The chip did not prove that it has the key.');
  }
  return new Session(keys);
}

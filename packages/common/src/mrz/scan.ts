import { isIcaoCode } from '../countries';
import { alignMrz, UNREAD, type Sighting } from './align';
import { MrzError } from './error';
import { kindOf } from './kind';
import { linesOf } from './layouts';
import { readMrz } from './read';
import { repairByCheckDigits } from './repair';

/** Nothing like an MRZ is in view; one is, but is not settled; it is read; or it is not taken. */
export type MrzScanState =
  | { status: 'searching' | 'reading' }
  | { status: 'read'; text: string }
  | { status: 'refused'; error: MrzError };

/** Takes the text recognised in each camera frame, top line first. */
export type MrzScan = (recognised: string) => MrzScanState;

const FRAMES_KEPT = 10;

/** A character is settled when it has been seen this many times more than any other. */
const LEAD = 2;

/** A swap spends some of the check digit's proof, so more frames have to agree on the rest. */
const LEAD_FOR_A_SWAP = 3;

/** Frames that differ in more places show another document, or are out of step. */
const MOST_DIFFERENCES = 8;

/** Recognisers waver between O and 0, so frames that differ only there agree. */
const shapeOf = (text: string): string => text.replace(/O/g, '0');

function isSameDocument(one: Sighting, other: Sighting): boolean {
  const theirs = shapeOf(other.zone);
  const differences = [...shapeOf(one.zone)].filter(
    (seen, at) => seen !== theirs[at] && seen !== UNREAD && theirs[at] !== UNREAD,
  );
  return one.layout === other.layout && differences.length <= MOST_DIFFERENCES;
}

function ranked(seen: string[]): [character: string, count: number][] {
  const counts = new Map<string, number>();
  for (const character of seen) counts.set(character, (counts.get(character) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1]);
}

function vote(zones: string[], at: number): { winner: string; lead: number } {
  const seen = zones.map((zone) => zone.charAt(at)).filter((character) => character !== UNREAD);
  const [first, second] = ranked(seen.map(shapeOf));
  const [spelling] = ranked(seen.filter((character) => shapeOf(character) === first?.[0]));
  return { winner: spelling?.[0] ?? UNREAD, lead: (first?.[1] ?? 0) - (second?.[1] ?? 0) };
}

function judge(agreed: Sighting, lead: number): MrzScanState {
  try {
    kindOf(agreed.zone, agreed.layout);
    const zone = repairByCheckDigits(agreed);
    if (!zone || (zone !== agreed.zone && lead < LEAD_FOR_A_SWAP)) return { status: 'reading' };
    const text = linesOf(zone, agreed.layout).join('\n');
    // No check digit covers the countries, so an unknown one is taken for a misreading.
    const { issuingCountry, nationality } = readMrz(text);
    const isKnown = [issuingCountry, nationality].every(isIcaoCode);
    return isKnown ? { status: 'read', text } : { status: 'reading' };
  } catch (error) {
    if (!(error instanceof MrzError)) throw error;
    const isOtherDocument = error.field === 'kind' && error.code !== 'format';
    return isOtherDocument ? { status: 'refused', error } : { status: 'reading' };
  }
}

/**
 * Starts reading an MRZ from a camera. Frames vote on each character, so glare may hide another
 * part of each. A text is given only once frames agree on all of it, and `readMrz` accepts it.
 */
export function startMrzScan(): MrzScan {
  let sightings: Sighting[] = [];
  return (recognised) => {
    const latest = alignMrz(recognised);
    if (!latest) return { status: 'searching' };
    sightings = [latest, ...sightings].slice(0, FRAMES_KEPT);
    const zones = sightings.filter((past) => isSameDocument(past, latest)).map(({ zone }) => zone);
    const votes = [...latest.zone].map((_, at) => vote(zones, at));
    const lead = Math.min(...votes.map((result) => result.lead));
    if (lead < LEAD) return { status: 'reading' };
    return judge({ zone: votes.map(({ winner }) => winner).join(''), layout: latest.layout }, lead);
  };
}

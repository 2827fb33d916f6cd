import type { Mark } from './ink-marks';

/** A straight row of evenly spaced characters. */
export interface Row {
  count: number;
  /** The height of a capital, in pixels. */
  height: number;
  /** The centre of a character, counted from 0. Also gives the points in between. */
  centreOf(index: number): { x: number; y: number };
}

const FEWEST_MARKS = 14;

/** So few marks beyond a gap are the page's edge or its pattern. */
const MOST_STRAYS = 3;

/** Glare may wipe out this many characters in the middle of a row. */
const WIDEST_GAP = 10;

const quantile = (values: number[], share: number): number =>
  [...values].sort((one, other) => one - other)[Math.floor(values.length * share)] ?? 0;

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The least-squares line through points. */
function fitLine(xs: number[], ys: number[]): (x: number) => number {
  const [meanX, meanY] = [mean(xs), mean(ys)];
  const spread = mean(xs.map((x) => (x - meanX) ** 2));
  const slope = spread && mean(xs.map((x, at) => (x - meanX) * ((ys[at] ?? 0) - meanY))) / spread;
  return (x) => meanY + slope * (x - meanX);
}

const baselineOf = (marks: Mark[]): ((x: number) => number) =>
  fitLine(
    marks.map(({ x }) => x),
    marks.map(({ y }) => y),
  );

/** Chains marks that follow one another at the same size and level, longest chain first served. */
function chain(marks: Mark[]): Mark[][] {
  const chains: { marks: Mark[]; height: number; end: number; levelAt: (x: number) => number }[] =
    [];
  for (const mark of marks) {
    const [home] = chains
      .filter(({ marks: members, height, end, levelAt }) => {
        const reach = members.length >= 4 ? WIDEST_GAP : 1.2;
        const isAlike = mark.height > 0.6 * height && mark.height < 1.6 * height;
        const isNear = mark.x - mark.width / 2 - end < reach * height;
        return isAlike && isNear && Math.abs(mark.y - levelAt(mark.x)) < 0.45 * height;
      })
      .sort((one, other) => other.marks.length - one.marks.length);
    const members = [...(home?.marks ?? []), mark];
    const grown = {
      marks: members,
      height: quantile(
        members.slice(-8).map(({ height }) => height),
        0.5,
      ),
      end: mark.x + mark.width / 2,
      levelAt: members.length >= 4 ? baselineOf(members) : (): number => mark.y,
    };
    if (home) Object.assign(home, grown);
    else chains.push(grown);
  }
  return chains.map((found) => found.marks).filter((found) => found.length >= FEWEST_MARKS);
}

const stepsOf = (marks: Mark[]): number[] =>
  marks.slice(1).map((mark, at) => mark.x - (marks[at]?.x ?? 0));

function withoutStrays(marks: Mark[], pitch: number): Mark[] {
  const isGap = marks.map((mark, at) => {
    const before = marks[at - 1] ?? mark;
    return (
      mark.x - before.x > 1.35 * pitch &&
      mark.x - before.x - (mark.width + before.width) / 2 > 0.7 * pitch
    );
  });
  const start = Math.max(0, isGap.lastIndexOf(true, MOST_STRAYS));
  const end = isGap.indexOf(true, -MOST_STRAYS);
  return marks.slice(start, end < 0 ? undefined : end);
}

/** Counts the places in a chain, where characters may have run together or be missing. */
function toRow(chained: Mark[]): Row {
  const usualPitch = quantile(stepsOf(chained), 0.45);
  const marks = withoutStrays(chained, usualPitch);
  const centres = marks.flatMap(({ x, width }) => {
    const joined = Math.max(1, Math.round(width / usualPitch + 0.25));
    return Array.from({ length: joined }, (_, at) => x + (at - (joined - 1) / 2) * usualPitch);
  });
  const places: number[] = [];
  centres.forEach((x, at) => {
    // Perspective changes the pitch along the row, so it is taken from the last few characters.
    const recent = Math.max(0, at - 8);
    const placeAt = fitLine(centres.slice(recent, at), places.slice(recent));
    const previous = places[at - 1] ?? 0;
    const guess = at < 6 ? previous + (x - (centres[at - 1] ?? x)) / usualPitch : placeAt(x);
    places.push(Math.round(guess));
  });
  const levelAt = baselineOf(marks);
  return {
    count: (places[places.length - 1] ?? 0) + 1,
    height: quantile(
      marks.map(({ height }) => height),
      0.85,
    ),
    centreOf(index) {
      const following = places.findIndex((place) => place >= index);
      const middle = following < 0 ? places.length : following;
      const near = [Math.max(0, middle - 7), middle + 7];
      const x = fitLine(places.slice(...near), centres.slice(...near))(index);
      return { x, y: levelAt(x) };
    },
  };
}

/** The rows of evenly spaced characters among marks. */
export const findRows = (marks: Mark[]): Row[] => chain(marks).map(toRow);

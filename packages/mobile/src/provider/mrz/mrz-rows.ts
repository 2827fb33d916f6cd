import type { Row } from './character-rows';

/** Characters in a line, and lines. The longest comes first, since glare can only shorten a row. */
const SHAPES = [
  [44, 2],
  [36, 2],
  [30, 3],
] as const;

/** The lines of one MRZ are within this many character pitches of each other. */
const FARTHEST_LINE = 3.9;

/** Where a row starts and ends, in the places of `whole`, and how many pitches below it it lies. */
function measure(row: Row, whole: Row): { start: number; end: number; below: number } {
  const [origin, last] = [whole.centreOf(0), whole.centreOf(whole.count - 1)];
  const [runX, runY] = [last.x - origin.x, last.y - origin.y];
  const along = ({ x, y }: typeof origin): number => (x - origin.x) * runX + (y - origin.y) * runY;
  const places = Array.from({ length: whole.count + 4 }, (_, at) => along(whole.centreOf(at - 2)));
  const placeOf = (index: number): number => {
    const position = along(row.centreOf(index));
    const distances = places.map((place) => Math.abs(place - position));
    return distances.indexOf(Math.min(...distances)) - 2;
  };
  const { x, y } = row.centreOf(row.count / 2);
  const below =
    (((y - origin.y) * runX - (x - origin.x) * runY) * whole.count) / (runX ** 2 + runY ** 2);
  return { start: placeOf(0), end: placeOf(row.count - 1), below };
}

/** A row that starts at the place `start` of a whole one, and follows it where its own ends are hidden. */
function extend(row: Row, start: number, whole: Row): Row {
  return {
    ...row,
    count: whole.count,
    centreOf(index) {
      const seen = Math.min(start + row.count - 1, Math.max(start, index));
      const [own, from, to] = [
        row.centreOf(seen - start),
        whole.centreOf(seen),
        whole.centreOf(index),
      ];
      return { x: own.x + to.x - from.x, y: own.y + to.y - from.y };
    },
  };
}

/** The rows in step with a whole one, from the top, all given its length. */
function rowsInStep(rows: Row[], whole: Row): Row[] {
  return rows
    .map((row) => ({ row, ...measure(row, whole) }))
    .filter(({ row, start, end, below }) => {
      const hasSamePitch = Math.abs(end - start + 1 - row.count) <= 1;
      return hasSamePitch && row.count <= whole.count + 1 && Math.abs(below) < FARTHEST_LINE;
    })
    .sort((one, other) => one.below - other.below)
    .map(({ row, start }) => (row.count === whole.count ? row : extend(row, start, whole)));
}

/** The rows that make up an MRZ, from the top, or none. One of them must be in full view. */
export function pickMrzRows(rows: Row[]): Row[] {
  for (const [length, lineCount] of SHAPES) {
    for (const whole of rows.filter(({ count }) => count === length)) {
      const found = rowsInStep(rows, whole).slice(-lineCount);
      if (found.length === lineCount) return found;
    }
  }
  return [];
}

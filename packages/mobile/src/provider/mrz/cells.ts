import type { Row } from './character-rows';
import { brightnessAt, type GreyImage } from './grey-image';

const CELL_WIDTH = 16;
const CELL_HEIGHT = 22;
export const CELL_SIZE = CELL_WIDTH * CELL_HEIGHT;

/** A cell's size, in character pitches across and in capital heights down. */
const PITCHES = 1.15;
const CAPITALS = 1.45;

/** Each value is the mean of two points, which keeps noise from aliasing. */
const OFFSETS = [0.25, 0.75];

/** One character of a row, set straight, with a mean of 0 and a length of about 1. */
export function cellOf(image: GreyImage, row: Row, place: number): Float32Array {
  const [start, end] = [row.centreOf(place - PITCHES / 2), row.centreOf(place + PITCHES / 2)];
  const [runX, runY] = [end.x - start.x, end.y - start.y];
  const tallness = (row.height * CAPITALS) / Math.hypot(runX, runY);
  const cell = new Float32Array(CELL_SIZE).map((_, at) =>
    OFFSETS.reduce((sum, offset) => {
      const across = ((at % CELL_WIDTH) + offset) / CELL_WIDTH;
      const down = ((Math.floor(at / CELL_WIDTH) + offset) / CELL_HEIGHT - 0.5) * tallness;
      const [x, y] = [start.x + across * runX - down * runY, start.y + across * runY + down * runX];
      return sum + brightnessAt(image, x, y);
    }, 0),
  );
  const mean = cell.reduce((sum, value) => sum + value) / CELL_SIZE;
  const length = Math.sqrt(cell.reduce((sum, value) => sum + (value - mean) ** 2, CELL_SIZE));
  return cell.map((value) => (mean - value) / length);
}

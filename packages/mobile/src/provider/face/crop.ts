import type { Tensor } from '../inference/types';
import type { Point, Raster } from './types';

/** A square in a picture: its centre, and its top edge as a vector, so it may be turned. */
export interface Square {
  centre: Point;
  edge: Point;
}

/** How a model wants its pixels: `side` by `side`, each channel as `(byte - mean) / range`. */
export interface ModelInput {
  side: number;
  mean: readonly [number, number, number];
  range: number;
}

/** The picture's point at (u, v) of the square, where both run from 0 to 1. */
export function pointIn({ centre, edge }: Square, u: number, v: number): Point {
  return {
    x: centre.x + (u - 0.5) * edge.x - (v - 0.5) * edge.y,
    y: centre.y + (u - 0.5) * edge.y + (v - 0.5) * edge.x,
  };
}

/** Adds the colour at a point, blended from its four neighbours, to `sums` from `at` on. */
function addColour(raster: Raster, { x, y }: Point, sums: Float32Array, at: number): void {
  const { data, width, height } = raster;
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  for (let row = Math.max(top, 0); row <= top + 1 && row < height; row++) {
    for (let column = Math.max(left, 0); column <= left + 1 && column < width; column++) {
      const share = (1 - Math.abs(x - 0.5 - column)) * (1 - Math.abs(y - 0.5 - row));
      const pixel = (row * width + column) * 4;
      for (let channel = 0; channel < 3; channel++) {
        sums[at + channel] = (sums[at + channel] ?? 0) + (data[pixel + channel] ?? 0) * share;
      }
    }
  }
}

/** Cuts a square out of a picture as a model's input (NHWC). Beyond the picture it is black. */
export function cropTensor(raster: Raster, square: Square, input: ModelInput): Tensor {
  const { side, mean, range } = input;
  // Shrinking by more than half takes several samples a pixel, or fine detail turns into noise.
  const taps = Math.max(1, Math.ceil(Math.hypot(square.edge.x, square.edge.y) / side / 2));
  const steps = side * taps;
  const sums = new Float32Array(side * side * 3);
  for (let row = 0; row < steps; row++) {
    for (let column = 0; column < steps; column++) {
      const at = (Math.floor(row / taps) * side + Math.floor(column / taps)) * 3;
      addColour(raster, pointIn(square, (column + 0.5) / steps, (row + 0.5) / steps), sums, at);
    }
  }
  const data = sums.map((sum, index) => (sum / (taps * taps) - (mean[index % 3] ?? 0)) / range);
  return { data, dims: [1, side, side, 3] };
}

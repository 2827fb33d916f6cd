import type { Picture } from '../documents/types';
import type { Model } from '../inference/types';

/** In pixels, from the picture's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** Five landmarks. In each pair, the point nearer the picture's left edge comes first. */
export interface Face {
  eyes: [Point, Point];
  nose: Point;
  mouth: [Point, Point];
}

/** Decoded pixels: four bytes each (RGBA), row by row. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

/** The portrait in a chip's second data group. */
export interface ChipPhoto {
  format: 'jpeg' | 'jpeg2000';
  bytes: Uint8Array;
}

/** What face checks need from the device. Both calls reject if a model can't be loaded. */
export interface FaceEngine {
  /** The faces in an upright picture, in no order. */
  findFaces(picture: Picture): Promise<Face[]>;
  /** The network that turns an aligned face into 128 numbers. */
  loadEmbedder(): Promise<Model>;
}

/** Milliseconds on a clock that the user can't set. It starts again from zero at a restart. */
export type Uptime = () => number;

import type { Face, Point } from './types';

export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const vector = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;

/** The middle of the eyes and the mouth. */
export const faceCentre = ({ eyes, mouth }: Face): Point =>
  midpoint(midpoint(...eyes), midpoint(...mouth));

/** From the eyes down to the mouth, a length that turning the head doesn't change. */
export const faceSize = ({ eyes, mouth }: Face): number =>
  distance(midpoint(...eyes), midpoint(...mouth));

/** The same faces, the one nearest the camera first. */
export const largestFirst = (faces: Face[]): Face[] =>
  [...faces].sort((a, b) => faceSize(b) - faceSize(a));

/**
 * How far the head is turned: the nose's offset from the line between the eyes and the mouth, as
 * a share of the gap between the eyes. Positive is to the person's own left, unmirrored.
 *
 * It is measured along the face's own axes, so moving, zooming, rolling or slanting a flat picture
 * leaves it unchanged. Only a nose that stands out from the face moves it.
 */
export function headTurn({ eyes, nose, mouth }: Face): number {
  const origin = midpoint(...eyes);
  const down = vector(origin, midpoint(...mouth));
  return cross(vector(origin, nose), down) / cross(vector(...eyes), down);
}

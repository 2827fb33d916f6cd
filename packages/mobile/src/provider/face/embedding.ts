import type { Model } from '../inference/types';
import { cropTensor, type ModelInput, type Square } from './crop';
import { cross, dot, faceCentre, vector } from './geometry';
import { outputOf } from './model-output';
import type { Face, Raster } from './types';

/** The score that a selfie must reach. */
export const PASS_SCORE = 0.8;
/** The distance under which dlib takes two faces for one person. */
const SAME_PERSON_DISTANCE = 0.6;

const EMBEDDER: ModelInput = { side: 150, mean: [122.782, 117.001, 104.298], range: 256 };

/** Where the eyes and the mouth's corners lie in the pictures that the network was trained on. */
const TEMPLATE = [
  { x: 0.318, y: 0.314 },
  { x: 0.669, y: 0.314 },
  { x: 0.336, y: 0.687 },
  { x: 0.651, y: 0.687 },
] as const;
const TEMPLATE_CENTRE = { x: 0.4935, y: 0.5005 };

/** The square that best puts the landmarks on the template (least squares). */
function alignedSquare(face: Face): Square {
  const centre = faceCentre(face);
  const edge = { x: 0, y: 0 };
  let spread = 0;
  for (const [expected, found] of [
    [TEMPLATE[0], face.eyes[0]],
    [TEMPLATE[1], face.eyes[1]],
    [TEMPLATE[2], face.mouth[0]],
    [TEMPLATE[3], face.mouth[1]],
  ] as const) {
    const from = vector(TEMPLATE_CENTRE, expected);
    edge.x += dot(from, vector(centre, found));
    edge.y += cross(from, vector(centre, found));
    spread += dot(from, from);
  }
  return { centre, edge: { x: edge.x / spread, y: edge.y / spread } };
}

/** 128 numbers that lie close together for pictures of one person. */
export async function embedFace(model: Model, raster: Raster, face: Face): Promise<Float32Array> {
  return outputOf(await model.run(cropTensor(raster, alignedSquare(face), EMBEDDER)), 'embedding');
}

/**
 * From 1 for the same picture down towards 0, and `PASS_SCORE` exactly at the model's own
 * threshold. It ranks likeness; it is not a probability.
 */
export function likeness(a: Float32Array, b: Float32Array): number {
  const squared = a.reduce((sum, value, index) => sum + (value - (b[index] ?? 0)) ** 2, 0);
  return PASS_SCORE ** (squared / SAME_PERSON_DISTANCE ** 2);
}

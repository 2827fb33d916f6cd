import { Asset } from 'expo-asset';

import embedderAsset from '../../../assets/generated/face-embedding.onnx';
import NativeFaceLandmarks, { type NativeFace } from '../../specs/NativeFaceLandmarks';
import { modelRunner } from '../inference/model-runner';
import { dot, vector } from './geometry';
import { loadOnce } from './load-once';
import type { Face, FaceEngine, Point } from './types';

/** The first and last of some points along a direction. */
function ends(points: Point[], direction: Point): [Point, Point] | null {
  const sorted = [...points].sort((a, b) => dot(a, direction) - dot(b, direction));
  const [first, last] = [sorted[0], sorted[sorted.length - 1]];
  return first && last && first !== last ? [first, last] : null;
}

function toFaces(found: NativeFace): Face[] {
  const eyes = ends(found.eyes, { x: 1, y: 0 });
  const mouth = eyes && ends(found.mouth, vector(...eyes));
  return eyes && mouth ? [{ eyes, nose: found.nose, mouth }] : [];
}

/** Landmarks from the platform, and the embedding model from the app's own bundle. */
export const faceEngine: FaceEngine = {
  findFaces: async ({ base64 }) => (await NativeFaceLandmarks.detect(base64)).flatMap(toFaces),
  loadEmbedder: loadOnce(async () => {
    // On Android this copies the model out of the app's resources, which have no path.
    const { localUri, uri } = await Asset.fromModule(embedderAsset).downloadAsync();
    return modelRunner.load(decodeURI(localUri ?? uri));
  }),
};

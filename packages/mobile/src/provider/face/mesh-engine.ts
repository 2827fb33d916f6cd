import type { Model } from '../inference/types';
import { loadOnce } from './load-once';
import { findMeshFaces } from './mesh-landmarks';
import { decodePicture } from './raster';
import type { FaceEngine } from './types';

export type FaceModelName = 'detector' | 'mesh' | 'embedding';

/** An engine made of our three models alone. Each is loaded when it is first needed. */
export function createMeshEngine(load: (name: FaceModelName) => Promise<Model>): FaceEngine {
  const loadMeshModels = loadOnce(async () => {
    const [detector, mesh] = await Promise.all([load('detector'), load('mesh')]);
    return { detector, mesh };
  });
  return {
    findFaces: async (picture) => findMeshFaces(await loadMeshModels(), decodePicture(picture)),
    loadEmbedder: loadOnce(() => load('embedding')),
  };
}

import type { Picture } from '../documents/types';
import { embedFace } from './embedding';
import { largestFirst } from './geometry';
import { decodeChipPhoto, decodePicture, encodePicture } from './raster';
import type { ChipPhoto, FaceEngine, Raster } from './types';

async function describe(
  engine: FaceEngine,
  picture: Picture,
  raster: Raster,
): Promise<Float32Array | null> {
  const [face] = largestFirst(await engine.findFaces(picture));
  return face ? embedFace(await engine.loadEmbedder(), raster, face) : null;
}

/** The embedding of the largest face, or null with no face. Rejects if the JPEG or a model fails. */
export async function describePicture(
  engine: FaceEngine,
  picture: Picture,
): Promise<Float32Array | null> {
  return describe(engine, picture, decodePicture(picture));
}

/** The same for a chip's photo, but one that can't be decoded also gives null. */
export async function describeChipPhoto(
  engine: FaceEngine,
  photo: ChipPhoto,
): Promise<Float32Array | null> {
  let raster: Raster;
  try {
    raster = decodeChipPhoto(photo);
  } catch {
    return null;
  }
  return describe(engine, encodePicture(raster), raster);
}

import detector from '../../../assets/generated/face-detector.onnx?url';
import embedding from '../../../assets/generated/face-embedding.onnx?url';
import mesh from '../../../assets/generated/face-mesh.onnx?url';
import { modelRunner } from '../inference/model-runner';
import { createMeshEngine } from './mesh-engine';
import type { FaceEngine } from './types';

const MODEL_URLS = { detector, mesh, embedding };

/** Browsers have no face landmarks of their own, so every model comes from our origin. */
export const faceEngine: FaceEngine = createMeshEngine((name) =>
  modelRunner.load(MODEL_URLS[name]),
);

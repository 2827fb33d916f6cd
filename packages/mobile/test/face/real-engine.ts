import { readFileSync } from 'node:fs';

import { createMeshEngine } from '../../src/provider/face/mesh-engine';
import { loadWasmModel } from '../../src/provider/inference/wasm-model';

export const realEngine = createMeshEngine((name) =>
  loadWasmModel(readFileSync(new URL(`../../assets/generated/face-${name}.onnx`, import.meta.url))),
);

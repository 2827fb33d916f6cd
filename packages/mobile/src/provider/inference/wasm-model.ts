import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { sessionModel } from './session-model';
import type { Model } from './types';

/** Loads a model into ONNX Runtime's WebAssembly build, on the calling thread. */
export async function loadWasmModel(bytes: Uint8Array): Promise<Model> {
  // More threads would need a cross-origin isolated page.
  env.wasm.numThreads = 1;
  return sessionModel(await InferenceSession.create(bytes, { logSeverityLevel: 3 }), Tensor);
}

import { env, InferenceSession, Tensor as OrtTensor } from 'onnxruntime-web/wasm';

import type { Model } from './types';

/** Loads a model into ONNX Runtime's WebAssembly build, on the calling thread. */
export async function loadWasmModel(source: string | Uint8Array): Promise<Model> {
  // More threads would need a cross-origin isolated page.
  env.wasm.numThreads = 1;
  const options = { logSeverityLevel: 3 } as const;
  const session = await (typeof source === 'string'
    ? InferenceSession.create(source, options)
    : InferenceSession.create(source, options));
  const [inputName = ''] = session.inputNames;
  return {
    async run({ data, dims }) {
      const outputs = await session.run({ [inputName]: new OrtTensor('float32', data, dims) });
      return Object.fromEntries(
        Object.entries(outputs).map(([name, output]) => [
          name,
          { data: output.data as Float32Array, dims: output.dims },
        ]),
      );
    },
  };
}

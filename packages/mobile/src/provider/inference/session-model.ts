import type { InferenceSession, Tensor as OrtTensor } from 'onnxruntime-web';

import type { Model } from './types';

/** An ONNX Runtime session, native or WebAssembly, as a `Model` of float tensors. */
export function sessionModel(session: InferenceSession, Tensor: typeof OrtTensor): Model {
  const [inputName = ''] = session.inputNames;
  return {
    async run({ data, dims }) {
      const outputs = await session.run({ [inputName]: new Tensor('float32', data, dims) });
      return Object.fromEntries(
        Object.entries(outputs).map(([name, output]) => [
          name,
          { data: output.data as Float32Array, dims: output.dims },
        ]),
      );
    },
  };
}

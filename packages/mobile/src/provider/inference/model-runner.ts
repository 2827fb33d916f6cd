import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { sessionModel } from './session-model';
import type { ModelRunner } from './types';

/** Runs models on ONNX Runtime's native build, off the JavaScript thread. */
export const modelRunner: ModelRunner = {
  async load(source) {
    // The same call twice, because its types have one overload for each kind of source.
    const session = await (typeof source === 'string'
      ? InferenceSession.create(source)
      : InferenceSession.create(source));
    return sessionModel(session, Tensor);
  },
};

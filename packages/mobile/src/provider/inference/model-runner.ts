import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { sessionModel } from './session-model';
import type { ModelRunner } from './types';

/** Runs models on ONNX Runtime's native build, off the JavaScript thread. */
export const modelRunner: ModelRunner = {
  load: async (location) => sessionModel(await InferenceSession.create(location), Tensor),
};

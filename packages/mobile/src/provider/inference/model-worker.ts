import type { Model, Tensor } from './types';
import { loadWasmModel } from './wasm-model';

/** Load a model under a number, or run the model of that number. Answered on the message's port. */
export type WorkerRequest = { model: number } & (
  { source: string | Uint8Array } | { input: Tensor }
);

export type WorkerAnswer = { outputs: Record<string, Tensor> } | { failure: string };

const models = new Map<number, Model>();

async function answer(request: WorkerRequest): Promise<WorkerAnswer> {
  try {
    if ('source' in request) {
      models.set(request.model, await loadWasmModel(request.source));
      return { outputs: {} };
    }
    const model = models.get(request.model);
    return model ? { outputs: await model.run(request.input) } : { failure: 'No such model' };
  } catch (error) {
    return { failure: String(error) };
  }
}

// The runtime takes one call at a time.
let queue = Promise.resolve();

self.addEventListener('message', ({ data, ports }: MessageEvent<WorkerRequest>) => {
  queue = queue.then(async () => ports[0]?.postMessage(await answer(data)));
});

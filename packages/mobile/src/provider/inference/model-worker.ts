import type { Model, Tensor } from './types';
import { loadWasmModel } from './wasm-model';

/** Loads the model at `url` if need be, and runs it on any `input`. Answered on the message's port. */
export interface WorkerRequest {
  url: string;
  input?: Tensor;
}

export type WorkerAnswer = { outputs: Record<string, Tensor> } | { failure: string };

const models = new Map<string, Model>();

async function download(url: string): Promise<Model> {
  const response = await fetch(url);
  return loadWasmModel(new Uint8Array(await response.arrayBuffer()));
}

async function answer({ url, input }: WorkerRequest): Promise<WorkerAnswer> {
  try {
    const model = models.get(url) ?? (await download(url));
    models.set(url, model);
    return { outputs: input ? await model.run(input) : {} };
  } catch (error) {
    return { failure: String(error) };
  }
}

// The runtime takes one call at a time.
let queue = Promise.resolve();

self.addEventListener('message', ({ data, ports }: MessageEvent<WorkerRequest>) => {
  queue = queue.then(async () => ports[0]?.postMessage(await answer(data)));
});

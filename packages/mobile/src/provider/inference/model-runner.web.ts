import type { WorkerAnswer, WorkerRequest } from './model-worker';
import type { ModelRunner, Tensor } from './types';

let shared: Worker | undefined;

function ask(worker: Worker, request: WorkerRequest): Promise<Record<string, Tensor>> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    const onWorkerLost = (): void => reject(new Error('The model worker could not start'));
    worker.addEventListener('error', onWorkerLost);
    port1.onmessage = ({ data }: MessageEvent<WorkerAnswer>) => {
      worker.removeEventListener('error', onWorkerLost);
      port1.close();
      if ('failure' in data) reject(new Error(data.failure));
      else resolve(data.outputs);
    };
    worker.postMessage(request, [port2]);
  });
}

/** Runs models in a worker, fetched on first use, so that the screen keeps answering. */
export const modelRunner: ModelRunner = {
  async load(location) {
    shared ??= new Worker(new URL('./model-worker.ts', import.meta.url), { type: 'module' });
    const worker = shared;
    const url = new URL(location, document.baseURI).href;
    try {
      await ask(worker, { url });
    } catch (error) {
      // A runtime whose download failed never tries again, so the next load gets a new worker.
      shared = undefined;
      throw error;
    }
    return { run: (input) => ask(worker, { url, input }) };
  },
};

import type { WorkerAnswer, WorkerRequest } from './model-worker';
import type { ModelRunner, Tensor } from './types';

let worker: Worker | undefined;
let modelCount = 0;

function ask(request: WorkerRequest): Promise<Record<string, Tensor>> {
  worker ??= new Worker(new URL('./model-worker.ts', import.meta.url), { type: 'module' });
  const asked = worker;
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    const onWorkerLost = (): void => {
      worker = undefined;
      reject(new Error('The model worker could not start'));
    };
    asked.addEventListener('error', onWorkerLost);
    port1.onmessage = ({ data }: MessageEvent<WorkerAnswer>) => {
      asked.removeEventListener('error', onWorkerLost);
      port1.close();
      if ('failure' in data) reject(new Error(data.failure));
      else resolve(data.outputs);
    };
    asked.postMessage(request, [port2]);
  });
}

/** Runs models in one worker, fetched on first use, so that the screen keeps answering. */
export const modelRunner: ModelRunner = {
  async load(source) {
    const model = modelCount++;
    await ask({
      model,
      source: typeof source === 'string' ? new URL(source, location.href).href : source,
    });
    return { run: (input) => ask({ model, input }) };
  },
};

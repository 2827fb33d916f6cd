import type { Tensor } from '../inference/types';

/** The numbers of one named output. Throws if the model has no such output. */
export function outputOf(outputs: Record<string, Tensor>, name: string): Float32Array {
  const output = outputs[name];
  if (!output) throw new Error(`The face model gave no output named ${name}`);
  return output.data;
}

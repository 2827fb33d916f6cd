import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

type NumberType = 'float32' | 'int32' | 'float16' | 'uint8';

interface WeightEntry {
  name: string;
  shape: number[];
  dtype: NumberType;
  quantization?: { dtype: NumberType; scale?: number; min?: number };
}

/** A tensor as TensorFlow.js stores it. A `uint8` one stands for `byte * scale + min`. */
export interface Weight {
  name: string;
  shape: number[];
  type: NumberType;
  bytes: Buffer;
  scale?: number;
  min?: number;
}

export type WeightsManifest = { paths: string[]; weights: WeightEntry[] }[];

const BYTES_PER_NUMBER = { float32: 4, int32: 4, float16: 2, uint8: 1 };

/** Reads the files that a manifest lists. The lookup it returns throws on an unknown name. */
export function readWeights(
  manifestPath: string,
  manifest: WeightsManifest,
): (name: string) => Weight {
  const weights = new Map<string, Weight>();
  for (const group of manifest) {
    const data = Buffer.concat(
      group.paths.map((path) => readFileSync(join(dirname(manifestPath), path))),
    );
    let offset = 0;
    for (const { name, shape, dtype, quantization } of group.weights) {
      const type = quantization?.dtype ?? dtype;
      const end = offset + shape.reduce((count, size) => count * size, BYTES_PER_NUMBER[type]);
      weights.set(name, { ...quantization, name, shape, type, bytes: data.subarray(offset, end) });
      offset = end;
    }
  }
  return (name) => {
    const weight = weights.get(name);
    if (!weight) throw new Error(`${manifestPath} has no tensor named ${name}`);
    return weight;
  };
}

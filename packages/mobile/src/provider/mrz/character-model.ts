/** What the model tells apart. `?` is a place with nothing legible in it. */
export const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ<?';

/** A fully connected layer: for each unit, a weight for each input and then its bias. */
export type Layer = Float32Array[];

/** A small neural network from the cell of one character to a score for each of the alphabet. */
export type CharacterModel = Layer[];

/** A model as it is stored: each layer's weights as signed bytes in base64, and their scale. */
export type StoredModel = { scale: number; units: string[] }[];

export function unpackModel(stored: StoredModel): CharacterModel {
  const signed = (byte: string): number => (byte.charCodeAt(0) << 24) >> 24;
  return stored.map(({ scale, units }) =>
    units.map((unit) => Float32Array.from(atob(unit), (byte) => signed(byte) * scale)),
  );
}

function weigh(weights: Float32Array, inputs: Float32Array): number {
  let sum = weights[inputs.length] ?? 0;
  for (let at = 0; at < inputs.length; at++) sum += (weights[at] ?? 0) * (inputs[at] ?? 0);
  return sum;
}

function softmax(scores: Float32Array): Float32Array {
  const highest = Math.max(...scores);
  const powers = scores.map((score) => Math.exp(score - highest));
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power) => power / total);
}

/** What each layer puts out for a cell. The last is a probability for each of the alphabet. */
export function activations(model: CharacterModel, cell: Float32Array): Float32Array[] {
  let values = cell;
  return model.map((layer, depth) => {
    const sums = Float32Array.from(layer, (weights) => weigh(weights, values));
    values = depth === model.length - 1 ? softmax(sums) : sums.map((sum) => Math.max(0, sum));
    return values;
  });
}

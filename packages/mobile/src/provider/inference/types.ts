export interface Tensor {
  data: Float32Array;
  dims: readonly number[];
}

/** A neural network with one input. */
export interface Model {
  /** Resolves to every output, by name. */
  run(input: Tensor): Promise<Record<string, Tensor>>;
}

/** Runs ONNX models on the device. */
export interface ModelRunner {
  /** Loads a model from our own origin or from its bytes. Rejects if it can't be had or read. */
  load(source: string | Uint8Array): Promise<Model>;
}

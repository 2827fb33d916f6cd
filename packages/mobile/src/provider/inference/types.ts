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
  /** Loads a model from a file, or in a browser from a URL. Rejects if it can't be had or read. */
  load(location: string): Promise<Model>;
}

import { onnx } from 'onnx-proto';

import type { Weight } from './tfjs-model';

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

const STORED_TYPES = {
  float32: DataType.FLOAT,
  float16: DataType.FLOAT16,
  int32: DataType.INT32,
  uint8: DataType.UINT8,
};

/** TensorFlow keeps pictures as NHWC and filters as HWIO; ONNX wants NCHW and OIHW. */
export const AXES = {
  channelsFirst: [0, 3, 1, 2],
  channelsLast: [0, 2, 3, 1],
  filter: [3, 2, 0, 1],
  depthwiseFilter: [2, 3, 0, 1],
};

type Attributes = Record<string, number | number[] | string>;

function toAttribute([name, value]: [string, Attributes[string]]): onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  return { name, type: AttributeType.INTS, ints: value };
}

/**
 * Builds an ONNX model whose one input, `pixels`, is a square RGB picture (NHWC).
 * Each method adds to the graph and returns the name of the value it made.
 */
export class OnnxGraph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];
  /** The input, channels first. */
  readonly input: string;

  constructor(private readonly side: number) {
    this.input = this.transpose('pixels', AXES.channelsFirst);
  }

  op(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `v${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(toAttribute);
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  transpose(value: string, perm: number[]): string {
    return this.op('Transpose', [value], { perm });
  }

  integers(values: number[]): string {
    return this.constant({ dataType: DataType.INT64, dims: [values.length], int64Data: values });
  }

  /** Keeps the weight as small as it came; the runtime widens it to floats when it loads. */
  weight({ type, shape, bytes, scale, min }: Weight): string {
    const stored = this.constant({ dataType: STORED_TYPES[type], dims: shape, rawData: bytes });
    const floats = this.op('Cast', [stored], { to: DataType.FLOAT });
    if (scale === undefined || min === undefined) return floats;
    return this.op('Add', [this.op('Mul', [floats, this.scalar(scale)]), this.scalar(min)]);
  }

  /** A weight with one number per channel, shaped to apply to a whole picture. */
  perChannel(weight: Weight): string {
    return this.op('Reshape', [this.weight(weight), this.integers([-1, 1, 1])]);
  }

  /** The model file, with `outputs` mapping each public name to a value of the graph. */
  encode(outputs: Record<string, string>): Uint8Array {
    const elemType = DataType.FLOAT;
    const dim = [1, this.side, this.side, 3].map((dimValue) => ({ dimValue }));
    const renames = Object.entries(outputs).map(([name, value]) => ({
      opType: 'Identity',
      input: [value],
      output: [name],
    }));
    return onnx.ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 13 }],
      graph: {
        name: 'face',
        node: [...this.nodes, ...renames],
        initializer: this.constants,
        input: [{ name: 'pixels', type: { tensorType: { elemType, shape: { dim } } } }],
        output: Object.keys(outputs).map((name) => ({ name, type: { tensorType: { elemType } } })),
      },
    }).finish();
  }

  private scalar(value: number): string {
    return this.constant({ dataType: DataType.FLOAT, floatData: [value] });
  }

  private constant(tensor: onnx.ITensorProto): string {
    const name = `c${this.constants.length}`;
    this.constants.push({ ...tensor, name });
    return name;
  }
}

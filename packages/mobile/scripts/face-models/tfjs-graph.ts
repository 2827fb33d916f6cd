import { readFileSync } from 'node:fs';

import { AXES, OnnxGraph } from './onnx-graph';
import { readWeights, type WeightsManifest } from './tfjs-model';

interface TfjsNode {
  name: string;
  op: string;
  input?: string[];
  attr?: Record<string, { s?: string; list?: { i?: string[]; s?: string[] } }>;
}

interface TfjsModel {
  modelTopology: { node: TfjsNode[] };
  weightsManifest: WeightsManifest;
}

const heightAndWidth = (node: TfjsNode, attribute: string): number[] =>
  (node.attr?.[attribute]?.list?.i ?? []).slice(1, 3).map(Number);

const windowOf = (node: TfjsNode): { strides: number[]; auto_pad: string } => ({
  strides: heightAndWidth(node, 'strides'),
  auto_pad: atob(node.attr?.padding?.s ?? '') === 'SAME' ? 'SAME_UPPER' : 'VALID',
});

/**
 * Converts a TensorFlow.js graph of the few operations that MediaPipe's face models use.
 * `outputs` maps each public name to the nodes that it is made of, joined along the second axis.
 * Throws on any other operation.
 */
export function convertTfjsGraph(
  modelPath: string,
  side: number,
  outputs: Record<string, string[]>,
): Uint8Array {
  const model = JSON.parse(readFileSync(modelPath, 'utf8')) as TfjsModel;
  const weight = readWeights(modelPath, model.weightsManifest);
  const graph = new OnnxGraph(side);
  const converted = new Map<string, string>();

  function integersOf(name: string): number[] {
    return [...new Int32Array(Uint8Array.from(weight(name).bytes).buffer)];
  }

  function valueOf(name: string): string {
    const node = model.modelTopology.node.find((candidate) => candidate.name === name);
    if (!node) throw new Error(`${modelPath} has no node named ${name}`);
    const value = converted.get(name) ?? convert(node);
    converted.set(name, value);
    return value;
  }

  function convert(node: TfjsNode): string {
    const [first = '', second = '', bias = '', slopes = ''] = node.input ?? [];
    switch (node.op) {
      case 'Placeholder':
        return graph.input;
      case 'Identity':
      case 'Relu':
      case 'Sigmoid':
        return graph.op(node.op, [valueOf(first)]);
      case 'AddV2':
        return graph.op('Add', [valueOf(first), valueOf(second)]);
      case 'Prelu':
        return graph.op('PRelu', [valueOf(first), graph.perChannel(weight(second))]);
      case 'MaxPool':
        return graph.op('MaxPool', [valueOf(first)], {
          ...windowOf(node),
          kernel_shape: heightAndWidth(node, 'ksize'),
        });
      case 'Pad': {
        const pairs = integersOf(second);
        const pads = [0, 1].flatMap((end) =>
          AXES.channelsFirst.map((axis) => pairs[axis * 2 + end] ?? 0),
        );
        return graph.op('Pad', [valueOf(first), graph.integers(pads)]);
      }
      case 'Reshape':
        return graph.op('Reshape', [
          graph.transpose(valueOf(first), AXES.channelsLast),
          graph.integers(integersOf(second)),
        ]);
      case 'DepthwiseConv2dNative': {
        const filters = graph.transpose(graph.weight(weight(second)), AXES.depthwiseFilter);
        const group = weight(second).shape[2] ?? 1;
        return graph.op('Conv', [valueOf(first), filters], { ...windowOf(node), group });
      }
      case '_FusedConv2D': {
        const filters = graph.transpose(graph.weight(weight(second)), AXES.filter);
        const inputs = [valueOf(first), filters, graph.weight(weight(bias))];
        const sum = graph.op('Conv', inputs, windowOf(node));
        const fused = (node.attr?.fused_ops?.list?.s ?? []).map((name) => atob(name));
        if (fused.includes('Relu')) return graph.op('Relu', [sum]);
        if (fused.includes('Prelu')) {
          return graph.op('PRelu', [sum, graph.perChannel(weight(slopes))]);
        }
        return sum;
      }
      default:
        throw new Error(`${modelPath} uses ${node.op}, which has no conversion`);
    }
  }

  const joined = Object.entries(outputs).map(([name, nodes]): [string, string] => [
    name,
    graph.op('Concat', nodes.map(valueOf), { axis: 1 }),
  ]);
  return graph.encode(Object.fromEntries(joined));
}

import { readFileSync } from 'node:fs';

import { AXES, OnnxGraph } from './onnx-graph';
import { readWeights, type WeightsManifest } from './tfjs-model';

/** dlib's face ResNet after its first layer: each stage's name and number of plain blocks. */
const STAGES = [
  { name: 'conv64', blocks: 3 },
  { name: 'conv128', blocks: 2 },
  { name: 'conv256', blocks: 2 },
];

/** Builds dlib's face network around its weights: 150 px of aligned face in, 128 numbers out. */
export function convertDlibResnet(manifestPath: string): Uint8Array {
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as WeightsManifest;
  const weight = readWeights(manifestPath, manifest);
  const graph = new OnnxGraph(150);
  const relu = (value: string): string => graph.op('Relu', [value]);

  function convolve(value: string, layer: string, stride: 1 | 2): string {
    const filters = graph.transpose(graph.weight(weight(`${layer}/conv/filters`)), AXES.filter);
    const raw = graph.op('Conv', [value, filters, graph.weight(weight(`${layer}/conv/bias`))], {
      strides: [stride, stride],
      auto_pad: stride === 1 ? 'SAME_UPPER' : 'VALID',
    });
    const scaled = graph.op('Mul', [raw, graph.perChannel(weight(`${layer}/scale/weights`))]);
    return graph.op('Add', [scaled, graph.perChannel(weight(`${layer}/scale/biases`))]);
  }

  const branch = (value: string, block: string, stride: 1 | 2): string =>
    convolve(relu(convolve(value, `${block}/conv1`, stride)), `${block}/conv2`, 1);

  const padEnd = (value: string, channels: number, pixels: number): string =>
    graph.op('Pad', [value, graph.integers([0, 0, 0, 0, 0, channels, pixels, pixels])]);

  let side = 35;
  let flow = graph.op('MaxPool', [relu(convolve(graph.input, 'conv32_down', 2))], {
    kernel_shape: [3, 3],
    strides: [2, 2],
  });

  function addPlainBlocks(stage: string, count: number): void {
    for (let block = 1; block <= count; block++) {
      flow = relu(graph.op('Add', [flow, branch(flow, `${stage}_${block}`, 1)]));
    }
  }

  // dlib adds tensors of unequal size by filling the smaller one with zeros.
  function addHalvingBlock(block: string): void {
    const [, , before = 0, after = 0] = weight(`${block}/conv1/conv/filters`).shape;
    const pooled = graph.op('AveragePool', [flow], { kernel_shape: [2, 2], strides: [2, 2] });
    const main = padEnd(branch(flow, block, 2), 0, side % 2 === 0 ? 1 : 0);
    flow = relu(graph.op('Add', [padEnd(pooled, after - before, 0), main]));
    side = Math.floor(side / 2);
  }

  addPlainBlocks('conv32', 3);
  for (const { name, blocks } of STAGES) {
    addHalvingBlock(`${name}_down`);
    addPlainBlocks(name, blocks);
  }
  addHalvingBlock('conv256_down_out');

  const features = graph.op('Flatten', [graph.op('GlobalAveragePool', [flow])]);
  return graph.encode({ embedding: graph.op('MatMul', [features, graph.weight(weight('fc'))]) });
}

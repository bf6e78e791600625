import {
  ATTRIBUTE_TYPES,
  rewriteModel,
  type OnnxGraph,
  type OnnxNode,
} from './onnxGraph';

/** Consecutive nodes that together compute `scale * x + shift`. */
interface AffineChain {
  nodes: OnnxNode[];
  scale: number;
  shift: number;
}

function getScalar(
  graph: OnnxGraph,
  name: string | undefined,
): number | undefined {
  const values = graph.getConstant(name)?.values;
  return values?.length === 1 ? values[0] : undefined;
}

function getOnlyConsumer(
  graph: OnnxGraph,
  node: OnnxNode | undefined,
): OnnxNode | undefined {
  const consumers = node ? graph.getConsumers(node) : [];
  return consumers.length === 1 ? consumers[0] : undefined;
}

function findAffineChain(graph: OnnxGraph, source: OnnxNode): AffineChain {
  const chain: AffineChain = {nodes: [], scale: 1, shift: 0};
  for (
    let node = getOnlyConsumer(graph, source);
    node;
    node = getOnlyConsumer(graph, node)
  ) {
    const operand =
      getScalar(graph, node.inputs[1]) ??
      (node.operator === 'Div' ? undefined : getScalar(graph, node.inputs[0]));
    if (
      operand === undefined ||
      !['Add', 'Mul', 'Div'].includes(node.operator)
    ) {
      break;
    }
    const factor = {Mul: operand, Div: 1 / operand}[node.operator] ?? 1;
    chain.scale *= factor;
    chain.shift =
      chain.shift * factor + (node.operator === 'Add' ? operand : 0);
    chain.nodes.push(node);
  }
  return chain;
}

/** Removes `chainNodes`, and makes `source` produce their output. */
function removeChain(
  graph: OnnxGraph,
  source: OnnxNode,
  chainNodes: OnnxNode[],
): void {
  source.outputs = chainNodes.at(-1)?.outputs ?? source.outputs;
  graph.nodes = graph.nodes.filter(node => !chainNodes.includes(node));
}

/** Folds `chain` into the convolution before or after it. Returns false if the weights are not constants. */
function foldIntoConvolution(
  graph: OnnxGraph,
  convolution: OnnxNode,
  {scale, shift}: AffineChain,
  side: 'input' | 'output',
): boolean {
  const weights = graph.getConstant(convolution.inputs[1]);
  const biases = graph.getConstant(convolution.inputs[2]);
  if (!weights || !biases) {
    return false;
  }
  const filterSize = weights.values.length / biases.values.length;
  const sumFilter = (index: number): number =>
    weights.values
      .subarray(index * filterSize, (index + 1) * filterSize)
      .reduce((sum, weight) => sum + weight, 0);
  convolution.inputs[1] = graph.addConstant({
    ...weights,
    values: weights.values.map(weight => weight * scale),
  });
  convolution.inputs[2] = graph.addConstant({
    ...biases,
    values: biases.values.map((bias, index) =>
      side === 'output'
        ? bias * scale + shift
        : bias + shift * sumFilter(index),
    ),
  });
  return true;
}

/** Replaces `x * clip(x + 3, 0, 6) / 6` after `source` with `x * HardSigmoid(x)`, and returns the product's node. */
function rewriteHardSwish(graph: OnnxGraph, source: OnnxNode): OnnxNode | null {
  const [addition, product] = graph.getConsumers(source);
  const clip = getOnlyConsumer(graph, addition);
  const division = getOnlyConsumer(graph, product);
  if (
    addition?.operator !== 'Add' ||
    clip?.operator !== 'Clip' ||
    product?.operator !== 'Mul' ||
    division?.operator !== 'Div' ||
    getOnlyConsumer(graph, clip) !== product
  ) {
    return null;
  }
  const [minimum, maximum] = ['min', 'max'].map(
    (name, index) =>
      getScalar(graph, clip.inputs[index + 1]) ??
      clip.attributes.find(attribute => attribute.name === name)?.number,
  );
  if (
    getScalar(graph, addition.inputs[1]) !== 3 ||
    minimum !== 0 ||
    maximum !== 6 ||
    getScalar(graph, division.inputs[1]) !== 6
  ) {
    return null;
  }
  addition.operator = 'HardSigmoid';
  addition.inputs = [source.outputs[0]];
  addition.attributes = [
    {name: 'alpha', type: ATTRIBUTE_TYPES.number, number: 1 / 6},
    {name: 'beta', type: ATTRIBUTE_TYPES.number, number: 0.5},
  ];
  removeChain(graph, addition, [clip]);
  removeChain(graph, product, [division]);
  return product;
}

function rewriteAffineChain(
  graph: OnnxGraph,
  source: OnnxNode,
  channelCount: number,
): void {
  const chain = findAffineChain(graph, source);
  const [firstNode, ...otherNodes] = chain.nodes;
  if (!firstNode) {
    return;
  }
  const consumer = getOnlyConsumer(graph, chain.nodes.at(-1));
  const isUnpadded =
    consumer?.operator === 'Conv' &&
    consumer.attributes
      .find(({name}) => name === 'pads')
      ?.integers?.every(size => Number(size) === 0);
  if (isUnpadded && foldIntoConvolution(graph, consumer, chain, 'input')) {
    removeChain(graph, source, chain.nodes);
    return;
  }
  // Folding a shift across zero padding would change the borders. A 1x1
  // depthwise convolution is exact, and keeps the runtime's blocked layout.
  firstNode.operator = 'Conv';
  firstNode.attributes = [
    {name: 'group', type: ATTRIBUTE_TYPES.integer, integer: channelCount},
  ];
  firstNode.inputs = [
    source.outputs[0],
    graph.addConstant({
      dimensions: [channelCount, 1, 1, 1],
      values: new Float32Array(channelCount).fill(chain.scale),
    }),
    graph.addConstant({
      dimensions: [channelCount],
      values: new Float32Array(channelCount).fill(chain.shift),
    }),
  ];
  removeChain(graph, firstNode, otherNodes);
}

/**
 * Returns a model that computes the same function with fewer nodes. Each
 * convolution of an exported PP-OCR backbone is followed by eight element-wise
 * nodes, which ONNX Runtime does not fuse and which cost more than the
 * convolution. A graph without that pattern is unchanged.
 */
export function optimizeModel(modelBytes: Uint8Array): Uint8Array {
  return rewriteModel(modelBytes, graph => {
    for (const convolution of graph.nodes.filter(
      node => node.operator === 'Conv',
    )) {
      const chain = findAffineChain(graph, convolution);
      if (
        chain.nodes.length > 0 &&
        foldIntoConvolution(graph, convolution, chain, 'output')
      ) {
        removeChain(graph, convolution, chain.nodes);
      }
      const activation = rewriteHardSwish(graph, convolution);
      const channelCount = graph.getConstant(convolution.inputs[2])?.values
        .length;
      if (activation && channelCount) {
        rewriteAffineChain(graph, activation, channelCount);
      }
    }
  });
}

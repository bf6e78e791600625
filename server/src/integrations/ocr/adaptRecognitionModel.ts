import {ATTRIBUTE_TYPES, rewriteModel, type OnnxGraph} from './onnxGraph';

const ROW_AXIS = 2;

/**
 * The model is trained on several input heights, with a pooling over all rows
 * of its last feature map. The export fixes that pooling at three rows, and so
 * the input at 48. Restores the pooling over all rows.
 */
function poolAllRows(graph: OnnxGraph): void {
  const index = graph.nodes.findLastIndex(
    node => node.operator === 'AveragePool',
  );
  const pooling = graph.nodes[index];
  if (!pooling) {
    throw new Error('recognition model must have an AveragePool node');
  }
  const rowMeanName = `${pooling.inputs[0]}_row_mean`;
  graph.nodes.splice(index, 0, {
    operator: 'ReduceMean',
    inputs: pooling.inputs,
    outputs: [rowMeanName],
    attributes: [
      {name: 'axes', type: ATTRIBUTE_TYPES.integers, integers: [ROW_AXIS]},
    ],
  });
  pooling.inputs = [rowMeanName];
  for (const {name, integers} of pooling.attributes) {
    if (name === 'kernel_shape' || name === 'strides') {
      integers![0] = 1;
    }
  }
  graph.inputDimensions[ROW_AXIS] = {};
}

/** Removes all but `classIndexes` from the final linear layer, whose weights and biases have one column per class. */
function selectClasses(graph: OnnxGraph, classIndexes: number[]): void {
  for (const operator of ['MatMul', 'Add']) {
    const node = graph.nodes.findLast(other => other.operator === operator);
    const constant = graph.getConstant(node?.inputs[1]);
    if (!node || !constant) {
      throw new Error(
        `recognition model must end in a linear layer, found no constant ${operator} operand`,
      );
    }
    const {dimensions, values} = constant;
    const classCount = dimensions.at(-1)!;
    node.inputs[1] = graph.addConstant({
      dimensions: dimensions.with(-1, classIndexes.length),
      values: Float32Array.from(
        Array.from({length: values.length / classCount}, (_, row) =>
          classIndexes.map(index => values[row * classCount + index]!),
        ).flat(),
      ),
    });
  }
  graph.outputDimensions.splice(-1, 1, {size: classIndexes.length});
}

/** Returns a recognition model that takes any input height, and whose classes are `classIndexes` of the original. */
export function adaptRecognitionModel(
  modelBytes: Uint8Array,
  classIndexes: number[],
): Uint8Array {
  return rewriteModel(modelBytes, graph => {
    poolAllRows(graph);
    selectClasses(graph, classIndexes);
  });
}

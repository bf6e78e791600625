import {randomUUID} from 'node:crypto';
import protobuf from 'protobufjs';

/** The fields of onnx.proto that graph rewriting uses. Other fields pass through as unknown fields. */
const ONNX_SCHEMA = `
  syntax = "proto2";
  message Model { optional Graph graph = 7; }
  message Graph { repeated Node nodes = 1; repeated Tensor initializers = 5; repeated Value inputs = 11; repeated Value outputs = 12; }
  message Value { optional ValueType type = 2; }
  message ValueType { optional TensorType tensor = 1; }
  message TensorType { optional Shape shape = 2; }
  message Shape { repeated Dimension dimensions = 1; }
  message Dimension { optional int32 size = 1; }
  message Node { repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4; repeated Attribute attributes = 5; }
  message Attribute { optional string name = 1; optional float number = 2; optional int64 integer = 3; optional Tensor tensor = 5; repeated int64 integers = 8; optional int32 type = 20; }
  message Tensor { repeated int32 dimensions = 1; optional int32 dataType = 2; optional string name = 8; optional bytes rawData = 9; }
`;

const FLOAT_DATA_TYPE = 1;
export const ATTRIBUTE_TYPES = {number: 1, integer: 2, integers: 7};

interface OnnxTensor {
  name: string;
  dimensions: number[];
  dataType: number;
  rawData: Uint8Array;
}

/** A dimension without a size is variable. */
type DeclaredDimensions = {size?: number}[];

interface OnnxValue {
  type: {tensor: {shape: {dimensions: DeclaredDimensions}}};
}

export interface OnnxNode {
  operator: string;
  inputs: string[];
  outputs: [string, ...string[]];
  attributes: {
    name: string;
    type: number;
    number?: number;
    integer?: unknown;
    integers?: unknown[];
    tensor?: OnnxTensor;
  }[];
}

export interface Constant {
  dimensions: number[];
  values: Float32Array;
}

export interface OnnxGraph {
  /** In topological order. */
  nodes: OnnxNode[];
  inputDimensions: DeclaredDimensions;
  outputDimensions: DeclaredDimensions;
  getConsumers(node: OnnxNode): OnnxNode[];
  /** Returns null unless `name` is a float constant. */
  getConstant(name: string | undefined): Constant | null;
  /** Returns the new constant's name. */
  addConstant(constant: Constant): string;
}

/** Decodes an ONNX model, lets `rewrite` change its graph, and encodes it again. */
export function rewriteModel(
  modelBytes: Uint8Array,
  rewrite: (graph: OnnxGraph) => void,
): Uint8Array {
  const modelType = protobuf.parse(ONNX_SCHEMA).root.lookupType('Model');
  const reader = protobuf.Reader.create(modelBytes);
  reader.discardUnknown = false;
  const model = modelType.decode(reader) as unknown as {
    graph: {
      nodes: OnnxNode[];
      initializers: OnnxTensor[];
      inputs: [OnnxValue];
      outputs: [OnnxValue];
    };
  };
  const {nodes, initializers} = model.graph;
  const tensors = new Map(initializers.map(tensor => [tensor.name, tensor]));
  for (const {operator, outputs, attributes} of nodes) {
    if (operator === 'Constant' && attributes[0]?.tensor) {
      tensors.set(outputs[0], attributes[0].tensor);
    }
  }

  const graph: OnnxGraph = {
    nodes,
    inputDimensions: model.graph.inputs[0].type.tensor.shape.dimensions,
    outputDimensions: model.graph.outputs[0].type.tensor.shape.dimensions,
    getConsumers: node =>
      graph.nodes.filter(({inputs}) => inputs.includes(node.outputs[0])),
    getConstant(name = '') {
      const tensor = tensors.get(name);
      return tensor?.dataType === FLOAT_DATA_TYPE && tensor.rawData.length > 0
        ? {
            dimensions: tensor.dimensions,
            values: new Float32Array(new Uint8Array(tensor.rawData).buffer),
          }
        : null;
    },
    addConstant({dimensions, values}) {
      const tensor = {
        name: `constant_${randomUUID()}`,
        dimensions,
        dataType: FLOAT_DATA_TYPE,
        rawData: new Uint8Array(values.buffer),
      };
      tensors.set(tensor.name, tensor);
      initializers.push(tensor);
      return tensor.name;
    },
  };
  rewrite(graph);

  const usedNames = new Set(graph.nodes.flatMap(node => node.inputs));
  model.graph.nodes = graph.nodes.filter(
    node => node.operator !== 'Constant' || usedNames.has(node.outputs[0]),
  );
  model.graph.initializers = initializers.filter(tensor =>
    usedNames.has(tensor.name),
  );
  return modelType.encode(model).finish();
}

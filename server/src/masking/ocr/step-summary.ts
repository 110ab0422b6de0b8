import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  ValueInfoProtoSchema,
  type GraphProto,
} from 'onnx-buf';
import type { NodeInit } from './graph-rewrites.js';

/** What CTC decoding needs from the recognition model's probabilities for one time step. */
export interface StepSummary {
  bestClassIndex: number;
  bestProbability: number;
  dashProbability: number;
}

const VALUES_PER_STEP = 3;

function buildSummaryNodes(probabilities: string, dashIndex: number): NodeInit[] {
  const classAxis = { name: 'axis', type: AttributeType.INT, i: 2n };
  const bestClassCount = { name: 'k', type: AttributeType.INT, i: 1n };
  const floatType = { name: 'to', type: AttributeType.INT, i: BigInt(DataType.FLOAT) };
  const dashIndexes = { dataType: DataType.INT64, dims: [1n], int64Data: [BigInt(dashIndex)] };
  return [
    { opType: 'TopK', input: [probabilities], output: ['best', 'bestIndex'], attribute: [classAxis, bestClassCount] },
    { opType: 'Cast', input: ['bestIndex'], output: ['bestIndexAsFloat'], attribute: [floatType] },
    {
      opType: 'Constant',
      output: ['dashIndex'],
      attribute: [{ name: 'value', type: AttributeType.TENSOR, t: dashIndexes }],
    },
    { opType: 'Gather', input: [probabilities, 'dashIndex'], output: ['dash'], attribute: [classAxis] },
    { opType: 'Concat', input: ['bestIndexAsFloat', 'best', 'dash'], output: ['summary'], attribute: [classAxis] },
  ];
}

/**
 * Makes the recognition model output three values for each time step instead of 6,625 probabilities. Those come to
 * 30 MB for an A4 form, and allocating them triggers a full garbage collection.
 */
export function appendStepSummary(graph: GraphProto, dashIndex: number): void {
  const nodes = buildSummaryNodes(graph.output[0]?.name ?? '', dashIndex);
  graph.node.push(...nodes.map((init) => create(NodeProtoSchema, init)));
  const type = { value: { case: 'tensorType', value: { elemType: DataType.FLOAT } } } as const;
  graph.output = [create(ValueInfoProtoSchema, { name: 'summary', type })];
}

export function parseStepSummaries(output: Float32Array): StepSummary[] {
  return Array.from({ length: output.length / VALUES_PER_STEP }, (_, stepIndex) => {
    const [bestClassIndex = 0, bestProbability = 0, dashProbability = 0] = output.subarray(stepIndex * VALUES_PER_STEP);
    return { bestClassIndex, bestProbability, dashProbability };
  });
}

import { create } from '@bufbuild/protobuf';
import { NodeProtoSchema, type GraphProto, type NodeProto } from 'onnx-buf';
import { GRAPH_REWRITES, type GraphContext, type NodeInit } from './graph-rewrites.js';

const HEIGHT_AXIS = 2;

/** Takes the first node, or the nodes that a rewrite matches, out of `pendingNodes` and returns their replacement. */
function takeRewrittenNodes(pendingNodes: NodeProto[], context: GraphContext): NodeInit[] {
  for (const rewrite of GRAPH_REWRITES) {
    const hasOpTypes = rewrite.opTypes.every((opType, index) => pendingNodes[index]?.opType === opType);
    const replacement = hasOpTypes && rewrite.buildNodes(pendingNodes, context);
    if (!replacement) continue;
    pendingNodes.splice(0, rewrite.opTypes.length);
    return replacement;
  }
  return pendingNodes.splice(0, 1);
}

function rewriteNodes(nodes: NodeProto[]): NodeProto[] {
  const constantNodes = nodes.filter(({ opType }) => opType === 'Constant');
  const pendingNodes = nodes.filter(({ opType }) => opType !== 'Constant');
  const constants = new Map(constantNodes.map(({ output, attribute }) => [output[0], attribute[0]?.t]));
  const context = { constants, channelCount: 0 };

  const operations: NodeProto[] = [];
  for (let node = pendingNodes[0]; node; node = pendingNodes[0]) {
    if (node.opType === 'Conv') context.channelCount = Number(constants.get(node.input[1])?.dims[0]);
    operations.push(...takeRewrittenNodes(pendingNodes, context).map((init) => create(NodeProtoSchema, init)));
  }
  // ONNX Runtime warns about each unused constant.
  const usedNames = new Set(operations.flatMap(({ input }) => input));
  return [...constantNodes.filter(({ output }) => output.some((name) => usedNames.has(name))), ...operations];
}

function allowAnyInputHeight(graph: GraphProto): void {
  const inputType = graph.input[0]?.type?.value;
  const height = inputType?.case === 'tensorType' && inputType.value.shape?.dim[HEIGHT_AXIS];
  if (height) height.value = { case: 'dimParam', value: 'height' };
}

/**
 * Makes a PP-OCRv4 graph compute the same outputs in a third less CPU time, and take lower crops. The exported models
 * follow each convolution with eight element-wise operations that ONNX Runtime does not fuse.
 */
export function simplifyGraph(graph: GraphProto): void {
  graph.node = rewriteNodes(graph.node);
  allowAnyInputHeight(graph);
}

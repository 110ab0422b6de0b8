import { fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, type GraphProto } from 'onnx-buf';

export type GraphEdit = (graph: GraphProto) => void;

/** Returns the ONNX file `content` with `edits` applied to its graph in order. */
export function editModel(content: Uint8Array, edits: GraphEdit[]): Uint8Array {
  const model = fromBinary(ModelProtoSchema, content);
  if (!model.graph) throw new Error('The ONNX model has no graph.');
  for (const edit of edits) edit(model.graph);
  return toBinary(ModelProtoSchema, model);
}

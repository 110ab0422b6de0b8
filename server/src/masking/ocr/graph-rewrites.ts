import type { MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  type NodeProto,
  type NodeProtoSchema,
  type TensorProto,
} from 'onnx-buf';

export type NodeInit = MessageInitShape<typeof NodeProtoSchema>;

export interface GraphContext {
  constants: Map<string | undefined, TensorProto | undefined>;
  /** The number of channels that the preceding convolution writes. */
  channelCount: number;
}

/** An equivalent for consecutive ONNX nodes with the types `opTypes`. */
export interface GraphRewrite {
  opTypes: string[];
  /** Returns null when the nodes have these types but compute something else. */
  buildNodes(nodes: NodeProto[], context: GraphContext): NodeInit[] | null;
}

function readScalar({ constants }: GraphContext, name: string | undefined): number | null {
  const bytes = constants.get(name)?.rawData;
  return bytes?.length === Float32Array.BYTES_PER_ELEMENT ? Buffer.from(bytes).readFloatLE() : null;
}

function buildVector(name: string, length: number, value: number): NodeInit {
  const tensor = { dataType: DataType.FLOAT, dims: [BigInt(length)], floatData: Array<number>(length).fill(value) };
  return { opType: 'Constant', output: [name], attribute: [{ name: 'value', type: AttributeType.TENSOR, t: tensor }] };
}

/** `x * clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`, which ONNX Runtime fuses with a convolution. */
const HARD_SWISH: GraphRewrite = {
  opTypes: ['Add', 'Clip', 'Mul', 'Div'],
  buildNodes([add, , , divide]) {
    const [input = ''] = add?.input ?? [];
    const gate = `${input}.gate`;
    const attribute = [{ name: 'alpha', type: AttributeType.FLOAT, f: 1 / 6 }];
    return [
      { opType: 'HardSigmoid', input: [input], output: [gate], attribute },
      { opType: 'Mul', input: [input, gate], output: divide?.output },
    ];
  },
};

/** `scale * x + bias` as a batch normalisation, which ONNX Runtime folds into a convolution. */
const SCALAR_AFFINE: GraphRewrite = {
  opTypes: ['Mul', 'Add'],
  buildNodes([multiply, add], context) {
    const [scaleName, input = ''] = multiply?.input ?? [];
    const scale = readScalar(context, scaleName);
    const bias = readScalar(context, add?.input[1]);
    if (scale === null || bias === null) return null;
    const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 });
    return [
      ...parameters.map(([name, value]) => buildVector(`${input}.${name}`, context.channelCount, value)),
      {
        opType: 'BatchNormalization',
        input: [input, ...parameters.map(([name]) => `${input}.${name}`)],
        output: add?.output,
        attribute: [{ name: 'epsilon', type: AttributeType.FLOAT, f: 0 }],
      },
    ];
  },
};

/** The recognition model's 3 × 2 pooling covers all rows of a 48-pixel crop. This does so at any crop height. */
const ROW_POOLING: GraphRewrite = {
  opTypes: ['AveragePool'],
  buildNodes([pool]) {
    const rowMean = `${pool?.input[0]}.rowMean`;
    const heightAxis = { name: 'axes', type: AttributeType.INTS, ints: [2n] };
    const columnPairs = ['kernel_shape', 'strides'].map((name) => ({ name, type: AttributeType.INTS, ints: [1n, 2n] }));
    return [
      { opType: 'ReduceMean', input: pool?.input, output: [rowMean], attribute: [heightAxis] },
      { opType: 'AveragePool', input: [rowMean], output: pool?.output, attribute: columnPairs },
    ];
  },
};

export const GRAPH_REWRITES = [HARD_SWISH, SCALAR_AFFINE, ROW_POOLING];

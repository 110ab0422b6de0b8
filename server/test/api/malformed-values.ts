import { listVariants, type JsonSchema, type Operation } from './contract.js';
import type { OperationInput } from './operation-table.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const TEXT_VALUES = ['', 'a\u0000b', 'a\ud800b', `'"%_\\<😀`];
const NUMBER_VALUES = [-1, 0.001, 2 ** 31, 1e308];
const DATE_VALUES = ['0000-01-01', '1950-01-01', '2027-02-30', '2199-12-31', '9999-12-31'];
const MONTH_VALUES = ['0000-00', '2000-01', '2199-12'];
const CURSOR_VALUES = [
  {},
  [UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['9999-12-31T23:59:59.999Z', UNKNOWN_ID],
  ['2199-12', UNKNOWN_ID, UNKNOWN_ID],
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

interface Mutation {
  /** The path of the replaced value, and that value. */
  description: string;
  value: unknown;
}

/** Values outside the schema, and values at its edges, which pass validation and reach the handler. */
function listScalarValues(schema: JsonSchema, name: string, validValue: unknown): unknown[] {
  const types = [schema.type].flat();
  if (schema.enum) return schema.enum;
  if (name === 'cursor') return CURSOR_VALUES;
  if (name === 'month') return MONTH_VALUES;
  if (schema.format === 'date') return DATE_VALUES;
  if (schema.format === 'uuid') return [UNKNOWN_ID, String(validValue).toUpperCase()];
  if (types.includes('boolean')) return [true, false];
  if (types.includes('string')) return [...TEXT_VALUES, '가'.repeat(schema.maxLength ?? 1000)];
  if (types.includes('array')) return [[], [validValue, validValue].flat()];
  if (!types.includes('number') && !types.includes('integer')) return [];
  return [...NUMBER_VALUES, schema.minimum ?? 0, schema.maximum ?? 100_000_000];
}

/** Lists copies of `validValue` that each have one value replaced, at any depth. Optional properties are included. */
function listMutations(schema: JsonSchema, name: string, validValue: unknown): Mutation[] {
  const variants = listVariants(schema);
  const values = new Set([null, [{}], ...variants.flatMap((variant) => listScalarValues(variant, name, validValue))]);
  const mutations = [...values].map((value) => ({
    description: `${name}=${JSON.stringify(value).slice(0, 60)}`,
    value,
  }));

  for (const { properties = {}, items } of variants) {
    const validObject: Record<string, unknown> = Object(validValue);
    for (const [key, propertySchema] of Object.entries(properties)) {
      for (const { description, value } of listMutations(propertySchema, key, validObject[key])) {
        mutations.push({ description: `${name}.${description}`, value: { ...validObject, [key]: value } });
      }
    }
    for (const { description, value } of items ? listMutations(items, '0', validObject[0]) : []) {
      mutations.push({ description: `${name}.${description}`, value: [value] });
    }
  }
  return mutations;
}

export function listMalformedInputs(operation: Operation, validInput: OperationInput) {
  const inputs = new Map<string, OperationInput>();
  for (const { name, in: location, schema } of operation.parameters) {
    if (location === 'header') continue;
    const part = location === 'path' ? 'params' : 'query';
    const validPart = validInput[part];
    for (const { description, value } of listMutations(schema, name, validPart?.[name])) {
      // In a URL, a wrong type is a repeated parameter.
      const urlValue = typeof value === 'object' ? ['\u0000', '\ud800'] : value;
      if (value !== null) inputs.set(description, { ...validInput, [part]: { ...validPart, [name]: urlValue } });
    }
  }
  const bodyMutations = operation.bodySchema ? listMutations(operation.bodySchema, 'body', validInput.body) : [];
  for (const { description, value } of bodyMutations) inputs.set(description, { ...validInput, body: value });
  return inputs;
}

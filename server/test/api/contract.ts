import { readFileSync } from 'node:fs';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

interface OperationObject {
  operationId: string;
  security: object[];
  parameters?: { name: string; in: 'path' | 'query' | 'header'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: Record<string, unknown>;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { parameters = [], requestBody, ...operation }]) => ({
    operationId: operation.operationId,
    path,
    method: method as 'get' | 'post' | 'put' | 'patch' | 'delete',
    parameters,
    bodySchema: Object.values(requestBody?.content ?? {})[0]?.schema,
    isMultipart: requestBody?.content['multipart/form-data'] !== undefined,
    isPublic: operation.security.length === 0,
    isCreating: '201' in operation.responses,
    isIdempotent: parameters.some(({ name }) => name === 'idempotency-key'),
  })),
);

export type Operation = (typeof operations)[number];

/** Follows references, and lists each alternative of a union. */
export function listVariants(schema: JsonSchema): JsonSchema[] {
  if (schema.$ref) return listVariants(document.components.schemas[schema.$ref.split('/').at(-1)!]!);
  return (schema.allOf ?? schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
}

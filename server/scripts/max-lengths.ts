import { z } from 'zod';

// The parts of an OpenAPI document that lead to the `maxLength` of a request body's field.

const jsonSchemaSchema = z.object({
  $ref: z.string().optional(),
  maxLength: z.number().optional(),
  get properties() {
    return z.record(z.string(), jsonSchemaSchema).optional();
  },
});
type JsonSchema = z.infer<typeof jsonSchemaSchema>;

const operationSchema = z.object({
  operationId: z.string(),
  requestBody: z.object({ content: z.record(z.string(), z.object({ schema: jsonSchemaSchema })) }).optional(),
});

const documentSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
  components: z.object({ schemas: z.record(z.string(), jsonSchemaSchema) }),
});

interface MaxLengths {
  [name: string]: number | MaxLengths;
}

/** Returns each `maxLength` in the JSON request bodies, nested by operation id and then by property name. */
export function extractMaxLengths(openApiDocument: object): MaxLengths {
  const { paths, components } = documentSchema.parse(openApiDocument);

  function collectMaxLengths(schemas: Record<string, JsonSchema | undefined>): MaxLengths {
    const maxLengths: MaxLengths = {};
    for (const [name, schema] of Object.entries(schemas)) {
      const resolvedSchema = schema?.$ref
        ? components.schemas[schema.$ref.replace('#/components/schemas/', '')]
        : schema;
      const nestedMaxLengths = collectMaxLengths(resolvedSchema?.properties ?? {});
      if (resolvedSchema?.maxLength !== undefined) maxLengths[name] = resolvedSchema.maxLength;
      else if (Object.keys(nestedMaxLengths).length > 0) maxLengths[name] = nestedMaxLengths;
    }
    return maxLengths;
  }

  const bodySchemas = Object.values(paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .map(({ operationId, requestBody }) => [operationId, requestBody?.content['application/json']?.schema] as const);
  return collectMaxLengths(Object.fromEntries(bodySchemas));
}

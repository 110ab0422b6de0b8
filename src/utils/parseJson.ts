import type { ZodType, ZodTypeDef } from 'zod/v3';

/** Returns null when `text` is null, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null, schema: ZodType<Value, ZodTypeDef, unknown>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

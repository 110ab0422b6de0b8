import { z } from 'zod';
import { createFieldError } from './api-error.js';

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(400).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key of a list that is ordered by a timestamp, then by id. */
export const timestampCursorSchema = z.tuple([z.iso.datetime().transform((text) => new Date(text)), z.uuid()]);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` must come from a query with `limit + 1`: the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

/** Returns the sort key of the previous page's last row. */
export function decodeCursor<SortKey>(sortKeySchema: z.ZodType<SortKey>, cursor: string): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'invalid', 'cursor is not a nextCursor value of this list.');
  }
}

import { sql, type SelectQueryBuilder } from 'kysely';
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

/** The order of a list: by one timestamp column of `table`, then by its `id`. */
interface TimestampOrder<Table, Column extends string> {
  table: Table & string;
  timestampColumn: Column;
  direction: 'asc' | 'desc';
}

const timestampCursorSchema = z.tuple([z.iso.datetime().transform((text) => new Date(text)), z.uuid()]);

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

/** Orders `query`, and narrows it to the `limit + 1` rows after `cursor` that `createPage` expects. */
export function selectPageRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  { table, timestampColumn, direction }: TimestampOrder<Table, string>,
): SelectQueryBuilder<Schema, Table, Row> {
  const timestamp = sql.ref(`${table}.${timestampColumn}`);
  const id = sql.ref(`${table}.id`);
  const orderedQuery = query
    .orderBy(timestamp, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (!cursor) return orderedQuery;
  const lastSortKey = sql.join(decodeCursor(timestampCursorSchema, cursor));
  return orderedQuery.where(sql`(${timestamp}, ${id})`, direction === 'asc' ? '>' : '<', sql`(${lastSortKey})`);
}

export async function readPage<
  Schema,
  Table extends keyof Schema,
  Column extends string,
  Row extends Record<Column | 'id', unknown>,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageQuery: PageQuery,
  order: TimestampOrder<Table, Column>,
): Promise<Page<Row>> {
  const rows = await selectPageRows(query, pageQuery, order).execute();
  return createPage(rows, pageQuery.limit, (row) => [row[order.timestampColumn], row.id]);
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
  return { items: items.map(convertRow), nextCursor };
}

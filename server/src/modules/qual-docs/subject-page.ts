import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/generated/schema.js';
import { createPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.js';

/** Reads one page of a query on a single table. */
export async function readNewestFirst<Table extends keyof DB, Row extends { id: string; createdAt: Date }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const sortKey = cursor && decodeCursor(timestampCursorSchema, cursor);
  const remainingRows = sortKey ? query.where(sql<boolean>`(created_at, id) < (${sql.join(sortKey)})`) : query;
  const rows = await remainingRows
    .orderBy(sql`created_at`, 'desc')
    .orderBy(sql`id`, 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

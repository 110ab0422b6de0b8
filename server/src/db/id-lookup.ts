import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * True for the rows whose `id` the one-column `subquery` returns. As an array, the ids are looked up in the primary key.
 * With `in`, the planner overestimates their number and reads the whole table.
 */
export function hasIdIn(subquery: Expression<unknown>): RawBuilder<boolean> {
  return sql`id = any(array${subquery})`;
}

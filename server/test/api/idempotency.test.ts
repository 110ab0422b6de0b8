import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { setUpApiHarness } from './api-harness.js';
import { operations } from './contract.js';

const api = setUpApiHarness();

async function countInsertedRows(transaction: Database) {
  const { rows } = await sql<{ rowCount: number }>`
    select sum(n_tup_ins) as row_count from pg_stat_xact_user_tables
  `.execute(transaction);
  return rows[0]!.rowCount;
}

test('every creating operation takes an Idempotency-Key', () => {
  expect(operations.filter(({ isCreating, isIdempotent }) => isCreating && !isIdempotent)).toEqual([]);
});

// A repeated sign-up has new tokens: see `test/accounts/sign-up.test.ts`.
test.each(operations.filter(({ isIdempotent, isPublic }) => isIdempotent && !isPublic))(
  'repeating $operationId with its key returns the first result and inserts nothing',
  (operation) =>
    api.runAndRollBack(async (transaction) => {
      const firstResponse = await api.sendRequest(operation);
      const rowCount = await countInsertedRows(transaction);

      const secondResponse = await api.sendRequest(operation);

      expect(secondResponse).toMatchObject({ ok: true, status: firstResponse.status });
      expect(secondResponse.body).toEqual(firstResponse.body);
      expect(await countInsertedRows(transaction)).toBe(rowCount);
    }),
);

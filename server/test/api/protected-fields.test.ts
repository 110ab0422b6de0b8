import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import type { Database } from '../../src/db/database.js';
import { setUpApiHarness } from './api-harness.js';
import { operations } from './contract.js';
import { RESIDENT_NUMBER } from './operation-table.js';

const api = setUpApiHarness();
const operationsWithBody = operations.filter(({ bodySchema }) => bodySchema);
let unrelatedAccount: Account;

beforeAll(async () => {
  unrelatedAccount = await createAccount(api.server.context, { roles: ['requester', 'supplier'] });
});

/** Counts the rows of every table that have `text` in any column. */
async function countRowsContaining(db: Database, text: string) {
  const tables = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  const tableRows = tables.rows.map(
    ({ name }) => sql`select stored::text as content from ${sql.table(name)} as stored`,
  );
  const { rows } = await sql`
    select from (${sql.join(tableRows, sql` union all `)}) as all_rows where strpos(content, ${text}) > 0
  `.execute(db);
  return rows.length;
}

/** Makes the operation's valid call with `fields` added to its body, and counts the rows that then contain `text`. */
function countRowsAfterCall(operation: (typeof operations)[number], fields: object, text: string) {
  const entry = api.getEntry(operation);
  return api.runAndRollBack(async (transaction) => {
    const body = { ...Object(entry.body), ...fields };
    const response = await api.sendRequest(operation, api.getCaller(operation), { ...entry, body });
    expect(response.ok, response.text).toBe(true);
    return countRowsContaining(transaction, text);
  });
}

test.each(operationsWithBody)('$operationId ignores an owner in its body', async (operation) => {
  const { id } = unrelatedAccount;
  const fields = { ownerUserId: id, userId: id, createdBy: id, requesterId: id, supplierId: id, senderId: id };

  expect(await countRowsAfterCall(operation, fields, id)).toBe(await countRowsContaining(api.server.context.db, id));
});

test.each(operationsWithBody)('$operationId ignores a company in its body', async (operation) => {
  const { companyId } = unrelatedAccount;
  const expectedCount = await countRowsContaining(api.server.context.db, companyId);

  expect(await countRowsAfterCall(operation, { companyId }, companyId)).toBe(expectedCount);
});

test.each(operationsWithBody)('$operationId ignores a verification in its body', async (operation) => {
  // No unit or operator of the scenario is `expired`.
  expect(await countRowsAfterCall(operation, { verification: 'expired' }, ',expired,')).toBe(0);
});

test.each(operationsWithBody)('$operationId stores no resident number from its body', async (operation) => {
  expect(await countRowsAfterCall(operation, {}, RESIDENT_NUMBER)).toBe(0);
});

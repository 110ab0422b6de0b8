import { beforeAll, describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { setUpApiHarness } from './api-harness.js';
import { operations } from './contract.js';
import { ALL_ROLES } from './operation-table.js';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const api = setUpApiHarness();
let unrelatedAccount: Account;

beforeAll(async () => {
  unrelatedAccount = await createAccount(api.server.context, { roles: ALL_ROLES });
});

function listIds(value: unknown): string[] {
  return JSON.stringify(value).match(UUID) ?? [];
}

test('the table has exactly the operations of openapi.json', () => {
  expect(Object.keys(api.table).sort()).toEqual(operations.map(({ operationId }) => operationId).sort());
});

describe.each(operations)('$operationId', (operation) => {
  test('succeeds for its caller', async () => {
    const response = await api.runAndRollBack(() => api.sendRequest(operation));

    expect(response.ok, response.text).toBe(true);
  });

  test('refuses an anonymous caller unless the table lists it as public', async () => {
    const { status } = await api.runAndRollBack(() => api.sendRequest(operation, null));

    expect(status !== 401).toBe(api.getEntry(operation).roles === 'public');
  });

  if (operation.isPublic) return;

  test('refuses its caller with any role that the table does not list, and with no other', async () => {
    const caller = api.getCaller(operation)!;
    const { roles } = api.getEntry(operation);
    const otherRoles = ALL_ROLES.filter((role) => !roles.includes(role));

    const { status } = await api.runAndRollBack(async (transaction) => {
      if (otherRoles.length > 0) {
        await transaction.updateTable('users').set({ roles: otherRoles }).where('id', '=', caller.id).execute();
      }
      return api.sendRequest(operation);
    });

    expect(status === 403).toBe(otherRoles.length > 0);
  });

  test("gives an unrelated company none of the scenario's rows, unless the table allows it", async () => {
    const { params, query, body, isOpenToAnyCompany } = api.getEntry(operation);
    const namesRow = listIds([params, query, body]).length > 0;

    const response = await api.runAndRollBack(() => api.sendRequest(operation, unrelatedAccount));

    if (isOpenToAnyCompany) expect(response.status).toBe(200);
    else if (namesRow)
      expect(response.body.code).toBeOneOf(['notFound', 'siteNotFound', 'forbidden', 'uploadUnavailable']);
    else {
      const scenarioIds = listIds(api.scenario);
      expect(listIds(response.body).filter((id) => scenarioIds.includes(id))).toEqual([]);
    }
  });
});

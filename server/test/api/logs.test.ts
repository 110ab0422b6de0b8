import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { setUpApiHarness } from './api-harness.js';
import { operations } from './contract.js';
import { NEW_PASSWORD, RESIDENT_NUMBER } from './operation-table.js';

const api = setUpApiHarness();
const { server } = api;

function findOperation(operationId: string) {
  return operations.find((operation) => operation.operationId === operationId)!;
}

function listLoggedSecrets() {
  const { requester, supplier, approver, refreshToken, resetCode, invitation, linkToken, dispatch } = api.scenario;
  const secrets = [
    ...[requester, supplier, approver].flatMap(({ accessToken, email, phone }) => [accessToken, email, phone]),
    ...[requester.password, NEW_PASSWORD, RESIDENT_NUMBER],
    ...[refreshToken, resetCode, invitation.code, linkToken, dispatch.cardToken],
  ];
  return secrets.filter((secret) => server.logLines.some((line) => line.includes(secret)));
}

test('no operation logs a password, token, code, contact detail or resident number', async () => {
  for (const operation of operations) await api.runAndRollBack(() => api.sendRequest(operation));

  expect(server.logLines.length).toBeGreaterThanOrEqual(operations.length);
  expect(listLoggedSecrets()).toEqual([]);
});

/** PostgreSQL's error then quotes the whole row in its `detail`. */
function changePasswordIntoDatabaseError() {
  return api.runAndRollBack(async (transaction) => {
    await sql`alter table users add constraint always_violated check (false) not valid`.execute(transaction);
    return api.sendRequest(findOperation('changePassword'));
  });
}

test('a database error is logged without the values of its row', async () => {
  await changePasswordIntoDatabaseError();

  expect(server.logLines.join('')).toContain('always_violated');
  expect(listLoggedSecrets()).toEqual([]);
});

test('a 500 reveals no internals', async () => {
  const { body } = await changePasswordIntoDatabaseError();

  expect(body).toEqual({
    title: 'Internal Server Error',
    status: 500,
    code: 'internalError',
    detail: 'The server could not complete the request.',
  });
});

test("each log line of a request, its handler's included, has the id that the response gives", async () => {
  vi.spyOn(server.context.pdfPool, 'renderDocument').mockRejectedValue(new Error('Renderer is down'));

  const { headers } = await api.runAndRollBack(() => api.sendRequest(findOperation('acceptOffer')));

  const reqId = headers['x-request-id'];
  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { reqId, error: { cause: { message: 'Renderer is down' } } },
    { reqId, operationId: 'acceptOffer', status: 200, responseTime: expect.any(Number) },
  ]);
});

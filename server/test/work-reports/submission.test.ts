import { expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createFile } from '../../dev/factories/files.js';
import { setUpTestServer } from '../support/test-server.js';
import { createConfirmedReport, createRunningHire, FULL_DAY, listReports, submitReport } from './report-requests.js';

const server = setUpTestServer();

test('a submitted report waits for the requester', async () => {
  const hire = await createRunningHire(server);

  await submitReport(server, hire, { overtime: 1.5 }).expect(201);

  expect(await listReports(server, hire)).toMatchObject([
    { date: '2027-05-27', overtime: 1.5, confirmedByRequester: false, allowedActions: ['confirm', 'return'] },
  ]);
});

test('the first report starts a scheduled dispatch', async () => {
  const hire = await createRunningHire(server);

  await submitReport(server, hire, {});

  const { body } = await server.requestAs(hire.supplier).get(`/dispatches/${hire.dispatch.id}`);
  expect(body.status).toBe('inProgress');
});

test('a report is accepted after the dispatch has completed', async () => {
  const hire = await createRunningHire(server);
  await server.advanceClock(48);

  expect((await submitReport(server, hire, {})).status).toBe(201);
});

test.each([
  ['before the hire', { date: '2027-05-26' }, { field: 'date', code: 'dateOutsideHire' }],
  ['for tomorrow', { date: '2027-05-29' }, { field: 'date', code: 'dateInFuture' }],
  ['of a worked day without hours', { hours: 0 }, { field: 'hours', code: 'required' }],
  ['of an unworked day with hours', { dayType: 'notWorked' }, { field: 'hours', code: 'hoursOnUnworkedDay' }],
])('a report %s is refused', async (_title, report, expectedError) => {
  const hire = await createRunningHire(server);
  server.setSeoulTime('2027-05-28');

  const { body } = await submitReport(server, hire, report).expect(422);

  expect(body.errors).toEqual([expectedError]);
});

test('a second report for the same day is refused', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, {});

  const { body } = await submitReport(server, hire, { hours: 9 }).expect(409);

  expect(body.code).toBe('reportExists');
});

test('a correction replaces the report with its next version', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, {});

  await submitReport(server, hire, { hours: 9, replacesVersion: 1 }).expect(201);

  expect(await listReports(server, hire)).toMatchObject([{ hours: 9, version: 2 }]);
});

test('a confirmed report cannot be corrected', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, {});

  const { body } = await submitReport(server, hire, { hours: 9, replacesVersion: 1 }).expect(409);

  expect(body.code).toBe('invalidTransition');
});

test('a replay after a year returns the first result and stores one report', async () => {
  const hire = await createRunningHire(server);
  const firstResponse = await submitReport(server, hire, {}).set('Idempotency-Key', 'queued-report-1');
  await server.advanceClock(24 * 365);

  const replayResponse = await submitReport(server, hire, {}).set('Idempotency-Key', 'queued-report-1').expect(201);

  expect(replayResponse.body).toEqual(firstResponse.body);
  expect(await listReports(server, hire)).toHaveLength(1);
});

test('concurrent replays of one key all return the same report', async () => {
  const hire = await createRunningHire(server);
  const replayReport = () => submitReport(server, hire, {}).set('Idempotency-Key', 'queued-report-1').expect(201);

  const responses = await Promise.all(Array.from({ length: 20 }, replayReport));

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

test('a key cannot be reused for different content', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, {}).set('Idempotency-Key', 'queued-report-1');

  const { body } = await submitReport(server, hire, { hours: 9 }).set('Idempotency-Key', 'queued-report-1');

  expect(body.code).toBe('idempotencyKeyReused');
});

test("another user's photo cannot be attached", async () => {
  const hire = await createRunningHire(server);
  const photoKey = await createFile(server.context, hire.requester, { purpose: 'workPhoto' });

  const { body } = await submitReport(server, hire, { photoKey }).expect(422);

  expect(body.code).toBe('photoUnavailable');
});

test("a supplier in the requester's company cannot report on the dispatch", async () => {
  const { dispatch, requester } = await createRunningHire(server);
  const colleague = await createAccount(server.context, { roles: ['supplier'], companyId: requester.companyId });

  const response = await server
    .requestAs(colleague)
    .post(`/dispatches/${dispatch.id}/work-reports`)
    .send({ ...FULL_DAY, date: dispatch.startDate });

  expect(response.status).toBe(403);
});

test('the clean-up deletes a photo that a correction removed, however long it was attached', async () => {
  const hire = await createRunningHire(server);
  const photoKey = await createFile(server.context, hire.supplier, { purpose: 'workPhoto' });
  await submitReport(server, hire, { photoKey });
  await server.advanceClock(8 * 24);

  await submitReport(server, hire, { replacesVersion: 1 });
  await server.advanceClock(24);

  await server.requestAs(hire.supplier).get(`/files/${photoKey}/metadata`).expect(404);
});

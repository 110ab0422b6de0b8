import { expect, test } from 'vitest';
import { readPdfText } from '../pdf/read-pdf.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  confirmReports,
  createConfirmedReport,
  createRunningHire,
  listReports,
  submitReport,
} from './report-requests.js';

const server = setUpTestServer();

test("confirmation generates the report's PDF", async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { description: '배수로 굴착' });
  await server.runQueuedJobs();

  const [{ documentId }] = await listReports(server, hire);
  const { body: document } = await server.requestAs(hire.requester).get(`/documents/${documentId}`);
  const { body: pdf } = await server.requestAs(hire.requester).get(`/files/${document.fileKey}`);

  expect(await readPdfText(pdf)).toContain('배수로 굴착');
});

test('several reports are confirmed at once', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, { date: '2027-05-27' });
  await submitReport(server, hire, { date: '2027-05-28' });

  await confirmReports(server, hire, await listReports(server, hire)).expect(204);

  expect(await listReports(server, hire)).toMatchObject([{ status: 'confirmed' }, { status: 'confirmed' }]);
});

test('nothing is confirmed when one report changed after the requester saw it', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, { date: '2027-05-27' });
  await submitReport(server, hire, { date: '2027-05-28' });
  const seenReports = await listReports(server, hire);
  await submitReport(server, hire, { date: '2027-05-28', overtime: 4, replacesVersion: 1 });

  const { body } = await confirmReports(server, hire, seenReports).expect(409);

  expect(body.code).toBe('staleVersion');
  expect(await listReports(server, hire)).toMatchObject([{ status: 'submitted' }, { status: 'submitted' }]);
});

test("another dispatch's report cannot be confirmed", async () => {
  const hire = await createRunningHire(server);
  const { body: otherReport } = await submitReport(server, await createRunningHire(server), {});

  expect((await confirmReports(server, hire, [otherReport])).status).toBe(404);
});

test('a returned report shows its reason', async () => {
  const hire = await createRunningHire(server);
  const { body: report } = await submitReport(server, hire, {});

  await server
    .requestAs(hire.requester)
    .post(`/work-reports/${report.id}/return`)
    .send({ version: 1, reason: '연장 시간이 빠졌습니다' })
    .expect(200);

  expect(await listReports(server, hire)).toMatchObject([
    { status: 'returned', returnReason: '연장 시간이 빠졌습니다' },
  ]);
});

test('a confirmed report cannot be returned', async () => {
  const hire = await createRunningHire(server);
  const report = await createConfirmedReport(server, hire, {});

  const response = await server
    .requestAs(hire.requester)
    .post(`/work-reports/${report.id}/return`)
    .send({ version: 1, reason: '다시 확인' });

  expect(response.status).toBe(409);
});

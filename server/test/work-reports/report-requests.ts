import { createScheduledDispatch, type DispatchFixture, type DispatchOptions } from '../../dev/factories/dispatches.js';
import type { TestServer } from '../support/test-server.js';

export const FULL_DAY = { dayType: 'full', hours: 8, overtime: 0, description: '터파기' };

/** Creates a hire from 27 May to 5 June, and moves the clock to its last day. */
export async function createRunningHire(server: TestServer, options: DispatchOptions = {}) {
  const request = { startDate: '2027-05-27', endDate: '2027-06-05', ...options.request };
  const hire = await createScheduledDispatch(server.context, { ...options, request });
  server.setSeoulTime(request.endDate);
  return hire;
}

export function submitReport(server: TestServer, { supplier, dispatch }: DispatchFixture, report: object) {
  return server
    .requestAs(supplier)
    .post(`/dispatches/${dispatch.id}/work-reports`)
    .send({ date: dispatch.startDate, ...FULL_DAY, ...report });
}

export function confirmReports(server: TestServer, { requester, dispatch }: DispatchFixture, reports: object[]) {
  return server.requestAs(requester).post(`/dispatches/${dispatch.id}/work-reports/confirm`).send({ reports });
}

export async function createConfirmedReport(server: TestServer, hire: DispatchFixture, report: object) {
  const { body } = await submitReport(server, hire, report).expect(201);
  await confirmReports(server, hire, [body]).expect(204);
  return body;
}

export async function listReports(server: TestServer, { requester, dispatch }: DispatchFixture) {
  const { body } = await server.requestAs(requester).get(`/dispatches/${dispatch.id}/work-reports`).expect(200);
  return body.items;
}

import { expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { createSite } from '../../dev/factories/sites.js';
import { listOpenFilingDeadlines } from '../../src/modules/guarantees/filing-deadline.js';
import { createFleetClient } from '../fleet/support.js';
import { readPdfText } from '../pdf/read-pdf.js';
import { setUpTestServer, TODAY } from '../support/test-server.js';
import { createConfirmedReport, createRunningHire, submitReport } from '../work-reports/report-requests.js';

const server = setUpTestServer();

async function getGuarantee({ supplier, dispatch }: DispatchFixture) {
  return (await server.requestAs(supplier).get(`/dispatches/${dispatch.id}/guarantee`).expect(200)).body;
}

function markFiled({ supplier, dispatch }: DispatchFixture) {
  return server.requestAs(supplier).put(`/dispatches/${dispatch.id}/guarantee/filing`).expect(204);
}

async function readEvidenceText({ supplier, dispatch }: DispatchFixture) {
  const { body } = await server.requestAs(supplier).get(`/dispatches/${dispatch.id}/evidence-bundle`).expect(200);
  return readPdfText(body);
}

test('the filing deadline is 15 days after the contract date', async () => {
  const hire = await createScheduledDispatch(server.context);
  server.setSeoulTime('2027-05-30');

  expect((await getGuarantee(hire)).filing).toEqual({ deadline: '2027-06-04', daysLeft: 5, filedOn: null });
});

test('marking the contract as filed records the date', async () => {
  const hire = await createScheduledDispatch(server.context);

  await markFiled(hire);

  expect(await getGuarantee(hire)).toMatchObject({ filing: { filedOn: TODAY } });
});

test('a filed contract is no longer an open deadline', async () => {
  const hire = await createScheduledDispatch(server.context);
  await markFiled(hire);

  expect(await listOpenFilingDeadlines(server.context.db, hire.supplier.id, TODAY)).toEqual([]);
});

test.each([
  ['2027-06-04', 1],
  ['2027-06-05', 0],
])('on %s a contract of 20 May counts as %i open deadlines', async (today, expectedCount) => {
  const { supplier } = await createScheduledDispatch(server.context);

  expect(await listOpenFilingDeadlines(server.context.db, supplier.id, today)).toHaveLength(expectedCount);
});

test('an aerial lift has no guarantee to file', async () => {
  const supplier = await createAccount(server.context, { roles: ['supplier'] });
  const equipment = await createEquipment(server.context, supplier, { kind: 'aerial' });
  const hire = await createScheduledDispatch(server.context, { supplier, equipment });

  expect(await getGuarantee(hire)).toMatchObject({ isEligible: false, filing: null });
});

test('a site with direct payment has no guarantor to file with', async () => {
  const requester = await createAccount(server.context, { roles: ['requester'] });
  const site = await createSite(server.context, requester, { guaranteeType: 'directPayment' });
  const hire = await createScheduledDispatch(server.context, { requester, site });

  expect(await getGuarantee(hire)).toMatchObject({ isEligible: true, filing: null });
});

test("the evidence bundle holds the contract, the confirmed reports and each month's statement", async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { date: '2027-05-31', description: '오월 터파기' });
  await createConfirmedReport(server, hire, { date: '2027-06-01', description: '유월 되메우기' });

  expect(await readEvidenceText(hire)).toMatch(/임대차계약서.*오월 터파기.*유월 되메우기.*2027-05-.*2027-06-/s);
});

test('the evidence bundle leaves out an unconfirmed report', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, { description: '미확인 터파기' });

  expect(await readEvidenceText(hire)).not.toContain('미확인 터파기');
});

test('the evidence bundle is exported once an unreadable registration has been replaced', async () => {
  const hire = await createRunningHire(server);
  const fleet = createFleetClient(server, hire.supplier);
  await fleet.attachDocument(hire.equipment.id, 'registration', { maskStatus: 'needsReview' });
  await fleet.attachDocument(hire.equipment.id, 'registration');

  expect(await readEvidenceText(hire)).toContain('임대차계약서');
});

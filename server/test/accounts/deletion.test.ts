import { describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createOpenOffer } from '../../dev/factories/requests.js';
import { setUpTestServer } from '../support/test-server.js';
import { markDispatchCompleted } from '../fleet/support.js';
import {
  confirmReports,
  createConfirmedReport,
  createRunningHire,
  submitReport,
} from '../work-reports/report-requests.js';
import { createRequester, getAccount, signIn, signUp } from './account-requests.js';

const server = setUpTestServer();

function deleteAccount(account: Account, password = account.password) {
  return server.requestAs(account).delete('/account').send({ password });
}

async function previewDeletion(account: Account) {
  return (await server.requestAs(account).get('/account/deletion').expect(200)).body;
}

async function getStatus(table: 'offers' | 'dispatchRequests', id: string) {
  return (await server.context.db.selectFrom(table).select('status').where('id', '=', id).executeTakeFirstOrThrow())
    .status;
}

test('deletion needs the password', async () => {
  const account = await createRequester(server);

  await deleteAccount(account, 'wrong').expect(422);

  await server.requestAs(account).get('/account').expect(200);
});

test('deletion ends access at once', async () => {
  const account = await createRequester(server);

  await deleteAccount(account).expect(204);

  await server.requestAs(account).get('/account').expect(401);
  await signIn(server, account.email, account.password).expect(401);
});

test('deletion leaves no name, phone number or e-mail address in the profile', async () => {
  const account = await createRequester(server);

  await deleteAccount(account).expect(204);

  const user = await server.context.db.selectFrom('users').selectAll().where('id', '=', account.id).execute();
  for (const value of [account.displayName, account.phone, account.email])
    expect(JSON.stringify(user)).not.toContain(value);
});

test("deletion erases the contacts of the last member's sites", async () => {
  const { requester, request } = await createOpenOffer(server.context);

  await deleteAccount(requester).expect(204);

  const sites = await server.context.db.selectFrom('sites').selectAll().where('id', '=', request.siteId).execute();
  expect(sites).toMatchObject([{ managerName: '', managerPhone: '' }]);
});

test("deletion erases the names of the supplier's operators", async () => {
  const { supplier, offer } = await createOpenOffer(server.context);

  await deleteAccount(supplier).expect(204);

  const operators = await server.context.db
    .selectFrom('operators')
    .selectAll()
    .where('id', '=', offer.operatorId)
    .execute();
  expect(operators).toMatchObject([{ name: '', phone: null }]);
});

test('the phone number can sign up again', async () => {
  const account = await createRequester(server);
  await deleteAccount(account).expect(204);

  await signUp(server, { identifier: account.phone }).expect(201);
});

test.each(['requester', 'supplier'] as const)('an active dispatch blocks its %s', async (side) => {
  const account = (await createScheduledDispatch(server.context))[side];

  const { body } = await deleteAccount(account).expect(409);

  expect(body.code).toBe('accountHasActiveDispatch');
  expect(await previewDeletion(account)).toMatchObject({ activeDispatchCount: 1 });
});

test("a company's last member is blocked by a former colleague's dispatch", async () => {
  const owner = await createRequester(server);
  const requester = await createAccount(server.context, { roles: ['requester'], companyId: owner.companyId });
  await createScheduledDispatch(server.context, { requester });
  await server.requestAs(requester).post('/company/leave').expect(200);

  await deleteAccount(owner).expect(409);
});

describe('with a report that awaits confirmation', () => {
  async function createUnconfirmedReport() {
    const hire = await createRunningHire(server);
    const { body: report } = await submitReport(server, hire, {}).expect(201);
    await markDispatchCompleted(server, hire.dispatch.id);
    return { hire, report, requester: hire.requester };
  }

  test("the company's last member is blocked", async () => {
    const { requester } = await createUnconfirmedReport();

    const { body } = await deleteAccount(requester).expect(409);

    expect(body.code).toBe('accountHasReportsToConfirm');
    expect(await previewDeletion(requester)).toMatchObject({ unconfirmedReportCount: 1 });
  });

  test('confirming it allows the deletion', async () => {
    const { hire, report, requester } = await createUnconfirmedReport();

    await confirmReports(server, hire, [report]).expect(204);

    await deleteAccount(requester).expect(204);
  });

  test('a member with a colleague is not blocked', async () => {
    const { requester } = await createUnconfirmedReport();
    await createAccount(server.context, { roles: ['requester'], companyId: requester.companyId });

    await deleteAccount(requester).expect(204);
  });
});

test("a requester's open request is cancelled and its offer withdrawn", async () => {
  const { requester, request, offer } = await createOpenOffer(server.context);

  await deleteAccount(requester).expect(204);

  expect(await getStatus('dispatchRequests', request.id)).toBe('cancelled');
  expect(await getStatus('offers', offer.id)).toBe('withdrawn');
});

test("a supplier's open offer is withdrawn and its request reopened", async () => {
  const { supplier, request, offer } = await createOpenOffer(server.context);

  await deleteAccount(supplier).expect(204);

  expect(await getStatus('offers', offer.id)).toBe('withdrawn');
  expect(await getStatus('dispatchRequests', request.id)).toBe('open');
});

test("a supplier's units are no longer listed", async () => {
  const { requester, supplier, equipment } = await createOpenOffer(server.context);

  await deleteAccount(supplier).expect(204);

  await server.requestAs(requester).get(`/equipment/${equipment.id}`).expect(404);
});

test('the other party keeps the signed contract', async () => {
  const { requester, supplier, dispatch } = await createScheduledDispatch(server.context);
  await server.runQueuedJobs();
  await markDispatchCompleted(server, dispatch.id);

  await deleteAccount(supplier).expect(204);

  const { body } = await server.requestAs(requester).get(`/dispatches/${dispatch.id}`).expect(200);
  const contract = await server.requestAs(requester).get(`/documents/${body.contractDocId}`).expect(200);
  await server.requestAs(requester).get(`/files/${contract.body.fileKey}`).expect('Content-Type', 'application/pdf');
});

test('a colleague becomes the owner', async () => {
  const owner = await createRequester(server);
  const colleague = await createAccount(server.context, { roles: ['requester'], companyId: owner.companyId });

  await deleteAccount(owner).expect(204);

  expect((await getAccount(server, colleague)).company.ownerUserId).toBe(colleague.id);
});

test.each(['requester', 'supplier'] as const)("the preview names the %s's unpaid statement", async (side) => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, {});

  const { unpaidStatements } = await previewDeletion(hire[side]);

  expect(unpaidStatements).toMatchObject([{ siteId: hire.site.id, month: '2027-05', outstandingAmount: 825_000 }]);
});

test('the mail log loses the address within two days', async () => {
  const account = await createRequester(server);
  await server.requestAnonymously().post('/auth/reset-code').send({ email: account.email }).expect(204);
  await server.runQueuedJobs();
  await deleteAccount(account).expect(204);

  await server.advanceClock(48);

  const messages = await server.context.db.selectFrom('mailMessages').select('recipient').execute();
  expect(messages).not.toContainEqual({ recipient: account.email });
});

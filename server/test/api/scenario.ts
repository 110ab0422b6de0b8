import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createFile } from '../../dev/factories/files.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { createOffer, createRequest } from '../../dev/factories/requests.js';
import { createSite } from '../../dev/factories/sites.js';
import { readMailedCode, signIn } from '../accounts/account-requests.js';
import { createInvitation } from '../companies/company-requests.js';
import { createDispatchHelpers } from '../dispatches/dispatch-helpers.js';
import { createSharedDispatch } from '../sharing/shared-dispatch.js';
import { TODAY, type TestServer } from '../support/test-server.js';
import { createConfirmedReport, submitReport } from '../work-reports/report-requests.js';

interface Parties {
  requester: Account;
  supplier: Account;
  approver: Account;
}

/** A dispatch that is in progress, with a confirmed report, a submitted one and a document in each approval status. */
async function createRunningJob(server: TestServer, { requester, supplier, approver }: Parties) {
  const { findDocument, rejectDocument } = createDispatchHelpers(server);
  server.setSeoulTime('2027-05-10');
  const request = { startDate: '2027-05-17', endDate: '2027-05-25' };
  const job = await createSharedDispatch(server, { requester, supplier, request });
  server.setSeoulTime(TODAY);
  await createConfirmedReport(server, job, { date: '2027-05-17' });
  const { body: report } = await submitReport(server, job, { date: '2027-05-18' }).expect(201);
  const link = await job.sendLink();

  const pendingDocument = await findDocument(job, 'rentalContract');
  const rejectedDocument = await findDocument(job, 'realNameCard');
  for (const { id } of [pendingDocument, rejectedDocument]) {
    await server.requestAs(requester).post(`/documents/${id}/request-approval`).expect(204);
  }
  await rejectDocument(approver, rejectedDocument).expect(204);
  const { body: reports } = await server.requestAs(requester).get(`${job.path}/work-reports`).expect(200);

  return {
    dispatch: job.dispatch,
    dispatchedEquipment: job.equipment,
    qualDocIds: job.qualDocIds,
    pinnedFileKey: job.idCard.fileKey,
    report,
    shareLogId: link.shareLogId,
    linkToken: link.linkPath.replace('/links/', ''),
    pendingDocument,
    rejectedDocument,
    draftDocumentId: reports.items.at(-1).documentId,
    statementKey: { siteId: job.site.id, supplierId: supplier.id, month: '2027-05' },
  };
}

/** A site, a unit and an operator that no dispatch uses, with an open request and an open offer. */
async function createOpenWork(server: TestServer, { requester, supplier }: Parties) {
  const { context } = server;
  const site = await createSite(context, requester);
  const equipment = await createEquipment(context, supplier);
  const operator = await createOperator(context, supplier);
  const { body: unavailableDates } = await server
    .requestAs(supplier)
    .post('/unavailable-dates')
    .send({ subjectType: 'equipment', subjectId: equipment.id, startDate: '2027-08-01', endDate: '2027-08-02' })
    .expect(201);
  return {
    site,
    equipment,
    operator,
    unavailableDates,
    qualDoc: await context.db
      .selectFrom('qualDocs')
      .select('id')
      .where('subjectId', '=', equipment.id)
      .executeTakeFirstOrThrow(),
    request: await createRequest(context, site),
    offer: await createOffer(context, await createRequest(context, site), equipment, operator),
    uploadKey: await createFile(context, supplier, { maskStatus: 'needsReview', canConfirmNoNumber: true }),
    photoKey: await createFile(context, supplier, { purpose: 'workPhoto' }),
  };
}

async function createCredentials(server: TestServer, { requester }: Parties) {
  const { email, password } = requester;
  await server.requestAnonymously().post('/auth/reset-code').send({ email }).expect(204);
  return {
    resetCode: await readMailedCode(server, email),
    refreshToken: (await signIn(server, email, password).expect(200)).body.refreshToken,
    invitation: await createInvitation(server, requester),
  };
}

/** Rows in every state that an operation needs, so that each operation has one call that succeeds. */
export async function createScenario(server: TestServer) {
  const { context } = server;
  const requester = await createAccount(context, { roles: ['requester'] });
  const supplier = await createAccount(context, { roles: ['supplier'] });
  const approver = await createAccount(context, { roles: ['approver'], companyId: requester.companyId });
  const parties = { requester, supplier, approver };
  const scheduledJob = await createScheduledDispatch(context, { requester, supplier });

  return {
    ...parties,
    ...(await createRunningJob(server, parties)),
    ...(await createOpenWork(server, parties)),
    ...(await createCredentials(server, parties)),
    scheduledDispatch: scheduledJob.dispatch,
    revision: await createDispatchHelpers(server).proposeRevision(scheduledJob, { dailyRate: 800_000 }, supplier),
    emptyAccount: await createAccount(context, { roles: ['requester'] }),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

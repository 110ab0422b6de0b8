import { beforeEach, vi } from 'vitest';
import { createScheduledDispatch, type DispatchFixture, type DispatchOptions } from '../../dev/factories/dispatches.js';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { renderPendingDocuments } from '../../src/modules/documents/render-documents.js';
import type { TestServer } from '../support/test-server.js';

export const WORK_DETAILS = {
  workDescription: '기초 터파기',
  groundCondition: '평탄한 토사 지반',
  travelRoute: '정문에서 B동까지',
  workMethod: '2단 굴착 후 상차',
};

export const SIGNALMAN_DETAILS = { signalmanName: '최신호', signalMethods: ['radio'] };

/** HTTP shortcuts around a dispatch that, by default, runs from 2027-05-21 to 2027-05-25 at 750,000 won. */
export function createDispatchHelpers(server: TestServer) {
  async function getDispatch({ dispatch, requester }: DispatchFixture, account: Account = requester) {
    return (await server.requestAs(account).get(`/dispatches/${dispatch.id}`).expect(200)).body;
  }

  async function getDocument(account: Account, documentId: string) {
    return (await server.requestAs(account).get(`/documents/${documentId}`).expect(200)).body;
  }

  /** Returns the newest version that is current or proposed. */
  async function findDocument(fixture: DispatchFixture, docType: string) {
    const { documents } = await getDispatch(fixture);
    const summary = documents.find((document: { docType: string }) => document.docType === docType);
    return getDocument(fixture.requester, summary.id);
  }

  async function getVersions(fixture: DispatchFixture) {
    const { documents } = await getDispatch(fixture);
    return documents.map(({ docType, version }: { docType: string; version: number }) => `${docType} ${version}`);
  }

  function postRevision({ dispatch }: DispatchFixture, account: Account, changes: object) {
    return server.requestAs(account).post(`/dispatches/${dispatch.id}/revisions`).send(changes);
  }

  async function proposeRevision(fixture: DispatchFixture, changes: object, account = fixture.requester) {
    return (await postRevision(fixture, account, changes).expect(201)).body.latestProposal;
  }

  async function applyRevision(fixture: DispatchFixture, changes: object) {
    const revision = await proposeRevision(fixture, changes, fixture.supplier);
    await server.requestAs(fixture.requester).post(`/revisions/${revision.id}/agree`).expect(204);
  }

  function putWorkDetails({ dispatch, requester }: DispatchFixture, details: object) {
    return server.requestAs(requester).put(`/dispatches/${dispatch.id}/work-details`).send(details);
  }

  function renderDocuments({ dispatch }: DispatchFixture) {
    return renderPendingDocuments(server.context, dispatch.id);
  }

  /** Returns a rendered dispatch whose company has an approver. */
  async function createDispatchWithApprover(options?: DispatchOptions) {
    const fixture = await createScheduledDispatch(server.context, options);
    const { companyId } = fixture.requester;
    const approver = await createAccount(server.context, { roles: ['approver'], displayName: '정하은', companyId });
    await renderDocuments(fixture);
    return { ...fixture, approver, contract: await findDocument(fixture, 'rentalContract') };
  }

  async function createPendingContract(options?: DispatchOptions) {
    const fixture = await createDispatchWithApprover(options);
    await server.requestAs(fixture.requester).post(`/documents/${fixture.contract.id}/request-approval`).expect(204);
    return fixture;
  }

  function approveDocument(account: Account, { id, version, sha256 }: { id: string; version: number; sha256: string }) {
    return server.requestAs(account).post(`/documents/${id}/approve`).send({ version, sha256 });
  }

  function rejectDocument(account: Account, { id, version }: { id: string; version: number }, reason = '종료일 확인') {
    return server.requestAs(account).post(`/documents/${id}/reject`).send({ version, reason });
  }

  async function downloadFile(account: Account, fileKey: string): Promise<Buffer> {
    return (await server.requestAs(account).get(`/files/${fileKey}`).responseType('blob').expect(200)).body;
  }

  function insertReport({ dispatch, supplier }: DispatchFixture, date: string) {
    const work = { dayType: 'full', hours: 8, overtime: 0, description: '터파기' } as const;
    return server.context.db
      .insertInto('workReports')
      .values({
        ...work,
        dispatchId: dispatch.id,
        requesterCompanyId: dispatch.requesterCompanyId,
        date,
        submittedBy: supplier.id,
        submittedAt: server.clock.getNow(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  function listBookings(filter: { equipmentId: string } | { operatorId: string }) {
    return server.context.db
      .selectFrom('bookings')
      .select(['startDate', 'endDate'])
      .where((builder) => builder.and(filter))
      .orderBy('startDate')
      .execute();
  }

  async function listMail({ email }: Account) {
    await server.runQueuedJobs();
    return server.inbox.messages.filter(({ to }) => to === email);
  }

  return {
    getDispatch,
    getDocument,
    findDocument,
    getVersions,
    postRevision,
    proposeRevision,
    applyRevision,
    putWorkDetails,
    renderDocuments,
    createDispatchWithApprover,
    createPendingContract,
    approveDocument,
    rejectDocument,
    downloadFile,
    insertReport,
    listBookings,
    listMail,
  };
}

/** For test files that never read a PDF: skips the rendering, but keeps each file's bytes distinct. */
export function stubPdfRendering(server: TestServer) {
  beforeEach(() => {
    vi.spyOn(server.context.pdfPool, 'renderDocument').mockImplementation(async (input) =>
      Buffer.from(JSON.stringify(input)),
    );
  });
}

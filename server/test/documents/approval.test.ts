import { describe, expect, test, vi } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import {
  createDispatchHelpers,
  SIGNALMAN_DETAILS,
  stubPdfRendering,
  WORK_DETAILS,
} from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const helpers = createDispatchHelpers(server);
const { createDispatchWithApprover, createPendingContract, approveDocument, rejectDocument, listMail } = helpers;
const { getDocument, findDocument, getVersions, putWorkDetails, renderDocuments, proposeRevision, applyRevision } =
  helpers;
stubPdfRendering(server);

function requestApproval(account: Account, document: { id: string }) {
  return server.requestAs(account).post(`/documents/${document.id}/request-approval`);
}

async function listInbox(approver: Account, query = '') {
  return (await server.requestAs(approver).get(`/approvals${query}`).expect(200)).body.items;
}

describe('requesting approval', () => {
  test("puts the document in the approver's inbox", async () => {
    const { approver, contract } = await createPendingContract();

    expect(await listInbox(approver)).toMatchObject([
      { id: contract.id, approval: 'pending', requestedByName: '김민준' },
    ]);
  });

  test('mails the approver a link to the document', async () => {
    const { approver, contract } = await createPendingContract();

    expect(await listMail(approver)).toMatchObject([
      { subject: '승인 요청: 임대차계약서', text: expect.stringContaining(`/app/documents/${contract.id}`) },
    ]);
  });

  test('is refused when the company has no approver', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await renderDocuments(fixture);

    const response = await requestApproval(fixture.requester, await findDocument(fixture, 'rentalContract'));

    expect(response.body.code).toBe('noApprover');
  });

  test('is refused while the PDF is pending', async () => {
    const fixture = await createScheduledDispatch(server.context);

    const response = await requestApproval(fixture.requester, await findDocument(fixture, 'rentalContract'));

    expect(response.body.code).toBe('documentNotReady');
  });

  test('is refused for a contract that lacks a signature', async () => {
    const fixture = await createDispatchWithApprover();
    await proposeRevision(fixture, { dailyRate: 700_000 });
    await renderDocuments(fixture);

    const response = await requestApproval(fixture.requester, await findDocument(fixture, 'rentalContract'));

    expect(response.body.code).toBe('revisionPending');
  });

  test('is refused for a work plan without work details', async () => {
    const fixture = await createDispatchWithApprover();

    const response = await requestApproval(fixture.requester, await findDocument(fixture, 'workPlan'));

    expect(response.body.code).toBe('workDetailsRequired');
  });

  test('succeeds for a work plan once its details are given', async () => {
    const fixture = await createDispatchWithApprover();
    await putWorkDetails(fixture, WORK_DETAILS).expect(200);
    await renderDocuments(fixture);

    await requestApproval(fixture.requester, await findDocument(fixture, 'workPlan')).expect(204);
  });
});

describe('work details', () => {
  test("a crane's work plan also needs a supervisor", async () => {
    const supplier = await createAccount(server.context, { roles: ['supplier'] });
    const equipment = await createEquipment(server.context, supplier, { kind: 'crane' });
    const fixture = await createScheduledDispatch(server.context, { supplier, equipment });
    await putWorkDetails(fixture, WORK_DETAILS).expect(200);

    expect((await findDocument(fixture, 'workPlan')).missingDetails).toEqual(['supervisorName']);
  });

  test.each([
    ['the work', WORK_DETAILS, ['rentalContract 1', 'workPlan 2', 'realNameCard 1', 'signalmanForm 1']],
    ['the signalman', SIGNALMAN_DETAILS, ['rentalContract 1', 'workPlan 2', 'realNameCard 2', 'signalmanForm 2']],
    ['nothing', {}, ['rentalContract 1', 'workPlan 1', 'realNameCard 1', 'signalmanForm 1']],
  ])('changing %s reissues only the documents that print it', async (_subject, details, expectedVersions) => {
    const fixture = await createScheduledDispatch(server.context, { request: { signalman: true } });
    await putWorkDetails(fixture, details).expect(200);

    expect(await getVersions(fixture)).toEqual(expectedVersions);
  });
});

describe('approving', () => {
  test('records the approver and the time, and ends editing', async () => {
    const { requester, approver, contract } = await createPendingContract();
    await approveDocument(approver, contract).expect(204);

    expect(await getDocument(requester, contract.id)).toMatchObject({
      approval: 'approved',
      approverId: approver.id,
      approvedAt: expect.stringMatching(/^2027-05-20T00:00/),
      isSelfApproval: false,
      allowedActions: ['share'],
    });
  });

  test('moves the document from the pending list to the approved list', async () => {
    const { approver, contract } = await createPendingContract();
    await approveDocument(approver, contract).expect(204);

    expect(await listInbox(approver)).toEqual([]);
    expect(await listInbox(approver, '?approval=approved')).toMatchObject([{ id: contract.id }]);
  });

  test("one's own request is recorded as self-approval", async () => {
    const requester = await createAccount(server.context, { roles: ['requester', 'approver'] });
    const { contract } = await createPendingContract({ requester });
    await approveDocument(requester, contract).expect(204);

    expect((await getDocument(requester, contract.id)).isSelfApproval).toBe(true);
  });

  test("is refused to the supplier, even with the approver role in the supplier's company", async () => {
    const supplier = await createAccount(server.context, { roles: ['supplier', 'approver'] });
    const { contract } = await createPendingContract({ supplier });

    await approveDocument(supplier, contract).expect(403);
  });

  test('is refused for a draft', async () => {
    const { approver, contract } = await createDispatchWithApprover();

    expect((await approveDocument(approver, contract).expect(409)).body.code).toBe('invalidTransition');
  });

  test.each([{ version: 2 }, { sha256: '0'.repeat(64) }])('is refused when the approver saw %j', async (seenValues) => {
    const { approver, contract } = await createPendingContract();

    expect((await approveDocument(approver, { ...contract, ...seenValues }).expect(409)).body.code).toBe(
      'staleVersion',
    );
  });

  test('is refused for a version that a revision superseded', async () => {
    const fixture = await createPendingContract();
    await applyRevision(fixture, { dailyRate: 800_000 });

    expect((await approveDocument(fixture.approver, fixture.contract).expect(409)).body.code).toBe('staleVersion');
    expect(await listInbox(fixture.approver)).toEqual([]);
  });

  test('at the same time as a rejection lets one of them win', async () => {
    const { approver, contract } = await createPendingContract();
    const responses = await Promise.all([approveDocument(approver, contract), rejectDocument(approver, contract)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('leaves the document pending when the stamped PDF cannot be rendered', async () => {
    const { approver, contract } = await createPendingContract();
    vi.spyOn(server.context.pdfPool, 'renderDocument').mockRejectedValue(new Error('Renderer is down'));
    await approveDocument(approver, contract).expect(500);

    expect((await getDocument(approver, contract.id)).approval).toBe('pending');
  });
});

describe('rejecting', () => {
  test('gives the requester the reason and a way to edit', async () => {
    const { requester, approver, contract } = await createPendingContract();
    await rejectDocument(approver, contract, '종료일 오류').expect(204);

    expect(await getDocument(requester, contract.id)).toMatchObject({
      approval: 'rejected',
      rejectReason: '종료일 오류',
      allowedActions: ['share', 'edit', 'reissue'],
    });
  });

  test('mails the reason to the requester', async () => {
    const { requester, approver, contract } = await createPendingContract();
    await rejectDocument(approver, contract, '종료일 오류').expect(204);

    expect(await listMail(requester)).toMatchObject([{ text: expect.stringContaining('종료일 오류') }]);
  });

  test('needs a reason', async () => {
    const { approver, contract } = await createPendingContract();

    await rejectDocument(approver, contract, '').expect(422);
  });

  test('and then editing the terms gives version 2, which can go to approval after the agreement', async () => {
    const fixture = await createPendingContract();
    await rejectDocument(fixture.approver, fixture.contract).expect(204);
    await applyRevision(fixture, { endDate: '2027-05-26' });
    await renderDocuments(fixture);

    const contract = await findDocument(fixture, 'rentalContract');

    expect(contract).toMatchObject({
      version: 2,
      approval: 'draft',
      allowedActions: expect.arrayContaining(['requestApproval']),
    });
  });

  test('and then reissuing gives version 2 without a new agreement', async () => {
    const { requester, approver, contract } = await createPendingContract();
    await rejectDocument(approver, contract).expect(204);

    const response = await server.requestAs(requester).post(`/documents/${contract.id}/reissue`).expect(201);

    expect(response.body).toMatchObject({ version: 2, approval: 'draft', standing: 'current' });
  });

  test('is the only way to a reissue', async () => {
    const { requester, approver, contract } = await createPendingContract();
    await approveDocument(approver, contract).expect(204);

    await server.requestAs(requester).post(`/documents/${contract.id}/reissue`).expect(409);
  });
});

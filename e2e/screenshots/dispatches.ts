import type { DispatchTab, RevisionKind } from '@/navigation/types';
import type { Schema } from '@/services/apiTypes';
import { callApi, createFixture, getItemId, getServerDate, type Role, type TestAccount } from '../support/api';
import { openScreen } from '../support/app';
import {
  createApprover,
  createDispatch,
  getDispatch,
  requestContractApproval,
  type TestDispatch,
} from '../support/dispatches';
import { EMPTY_PAGE, stubResponse } from '../support/requestStates';
import { addButtonPress, captureScene, captureScreenStates, type Scene } from '../support/scenes';

type Fixture = TestDispatch & { approver: TestAccount };

const LONG_COMPANY_NAME = '대한종합건설기계임대산업 주식회사 경기남부지점';

/** Returns a login for the `role` in a new dispatch that `prepare` has brought to the scene's state. */
function createLogin(
  role: Role,
  prepare?: (fixture: Fixture) => Promise<unknown>,
  unit?: { companyName: string },
): () => Promise<TestAccount> {
  return async () => {
    const dispatch = await createDispatch({ request: { signalman: true, transportFee: 150_000 }, unit });
    const fixture = { ...dispatch, approver: await createApprover(dispatch.requester) };
    await prepare?.(fixture);
    return fixture[role];
  };
}

async function findDispatch(account: TestAccount): Promise<Schema<'Dispatch'>> {
  return getDispatch(account, await getItemId(account, '/dispatches'));
}

async function proposeRevision({ requester, dispatchId }: Fixture): Promise<void> {
  const changes = { endDate: await getServerDate(13), dailyRate: 720_000, reason: '우천으로 공정이 이틀 밀렸습니다.' };
  await callApi(requester, 'POST', `/dispatches/${dispatchId}/revisions`, changes);
}

async function rejectContract(fixture: Fixture): Promise<void> {
  const reason = '종료일이 하루 모자랍니다. 토요일까지 넣어 다시 올려 주세요.';
  await callApi(fixture.approver, 'POST', `/documents/${await requestContractApproval(fixture)}/reject`, {
    version: 1,
    reason,
  });
}

async function approveContract(fixture: Fixture): Promise<void> {
  const path = `/documents/${await requestContractApproval(fixture)}`;
  await callApi(fixture.approver, 'POST', `${path}/approve`, await callApi(fixture.approver, 'GET', path));
}

async function fillInbox(fixture: Fixture): Promise<void> {
  const machine = { kind: 'crane', tonnage: 50 } as const;
  await requestContractApproval(fixture);
  const request = { kind: machine.kind, capacity: machine.tonnage };
  await requestContractApproval(await createDispatch({ requester: fixture.requester, unit: machine, request }));
  await proposeRevision(fixture);
}

function createDetailOpener(tab: DispatchTab): NonNullable<Scene['open']> {
  return async ({ page, account }) =>
    openScreen(page, 'DispatchDetail', { dispatchId: (await findDispatch(account)).id, tab });
}

function createViewerOpener(docType: Schema<'GeneratedDocType'>): NonNullable<Scene['open']> {
  return async ({ page, account }) => {
    const { documents } = await findDispatch(account);
    await openScreen(page, 'DocumentViewer', {
      documentId: documents.find((document) => document.docType === docType)!.id,
    });
  };
}

function createRevisionOpener(kind: RevisionKind): NonNullable<Scene['open']> {
  return async ({ page, account }) =>
    openScreen(page, 'RevisionForm', { dispatchId: (await findDispatch(account)).id, kind });
}

const openOverview = createDetailOpener('overview');
const openContract = createViewerOpener('rentalContract');

captureScreenStates('list', {
  login: createLogin('requester', fillInbox),
  request: '/dispatches',
  emptyResponse: EMPTY_PAGE,
  open: ({ page }) => openScreen(page, 'Main', { screen: 'Jobs', params: { segment: 'dispatches' } }),
});

captureScreenStates('overview', { login: createLogin('requester'), request: '/dispatches/*', open: openOverview });
captureScene('overview-long-names', {
  login: createLogin('requester', undefined, { companyName: LONG_COMPANY_NAME }),
  open: openOverview,
});
captureScene('overview-actions', {
  login: createLogin('supplier'),
  async open(context) {
    await openOverview(context);
    await context.page.getByText(context.t('billing.guarantee.evidence')).waitFor();
    await context.page.getByText(context.t('dispatches.cancel.action')).scrollIntoViewIfNeeded();
  },
});
captureScene('overview-revision-received', { login: createLogin('supplier', proposeRevision), open: openOverview });
captureScene('overview-revision-sent', { login: createLogin('requester', proposeRevision), open: openOverview });
captureScene('overview-cancelled', {
  login: createLogin('requester', ({ supplier, dispatchId }) =>
    callApi(supplier, 'POST', `/dispatches/${dispatchId}/cancel`, { reason: '유압 펌프 고장으로 수리에 들어갑니다.' }),
  ),
  open: openOverview,
});
captureScene('agree-sheet', {
  login: createLogin('supplier', proposeRevision),
  open: addButtonPress(openOverview, (t) => t('dispatches.revision.agree')),
});
captureScene('decline-revision-sheet', {
  login: createLogin('supplier', proposeRevision),
  open: addButtonPress(openOverview, (t) => t('dispatches.revision.decline')),
});
captureScene('finish-sheet', {
  login: 'requester',
  open: addButtonPress(
    async ({ page, account }) => {
      const dispatchId = await getItemId(account, '/dispatches?status=inProgress');
      await openScreen(page, 'DispatchDetail', { dispatchId });
    },
    (t) => t('dispatches.finish.action'),
  ),
});
captureScene('cancel-sheet', {
  login: createLogin('requester'),
  open: addButtonPress(openOverview, (t) => t('dispatches.cancel.action')),
});

captureScene('documents', { login: createLogin('requester', approveContract), open: createDetailOpener('documents') });
captureScene('documents-pending', {
  // A supplier's Home would prefetch the dispatch before the stub is in place.
  login: createLogin('requester'),
  async open({ page, account }) {
    const dispatch = await findDispatch(account);
    const documents = dispatch.documents.map((document) => ({ ...document, fileKey: null }));
    await stubResponse(page, '/dispatches/*', { ...dispatch, documents, documentsPending: true });
    await openScreen(page, 'DispatchDetail', { dispatchId: dispatch.id, tab: 'documents' });
  },
});

captureScreenStates('viewer', {
  login: createLogin('approver', requestContractApproval),
  request: '/documents/*',
  open: openContract,
});
captureScene('viewer-draft', { login: createLogin('requester'), open: openContract });
captureScene('viewer-needs-details', { login: createLogin('requester'), open: createViewerOpener('workPlan') });
captureScene('viewer-approved', { login: createLogin('requester', approveContract), open: openContract });
captureScene('viewer-rejected', { login: createLogin('requester', rejectContract), open: openContract });
captureScene('viewer-unsigned', { login: createLogin('requester', proposeRevision), open: openContract });
captureScene('reject-sheet', {
  login: createLogin('approver', requestContractApproval),
  open: addButtonPress(openContract, (t) => t('dispatches.viewer.reject')),
});
captureScene('no-approver-sheet', {
  login: async () => (await createDispatch()).requester,
  open: addButtonPress(openContract, (t) => t('dispatches.viewer.requestApproval')),
});
captureScene('version-history', {
  login: createLogin('requester', (fixture) => rejectContract(fixture).then(() => proposeRevision(fixture))),
  open: addButtonPress(openContract, (t) => t('dispatches.viewer.history')),
});

captureScene('form-work-details', {
  login: createLogin('requester'),
  open: async ({ page, account }) =>
    openScreen(page, 'WorkDetailsForm', { dispatchId: (await findDispatch(account)).id }),
});
captureScene('form-terms', { login: createLogin('requester'), open: createRevisionOpener('terms') });
captureScene('form-extension', { login: createLogin('requester'), open: createRevisionOpener('extension') });
captureScene('form-operator', {
  login: createLogin('supplier', ({ supplier }) => createFixture(supplier, 'operators', { name: '오태식' })),
  open: createRevisionOpener('operator'),
});
captureScene('form-operator-empty', { login: createLogin('supplier'), open: createRevisionOpener('operator') });

captureScreenStates('approvals', {
  login: createLogin('approver', fillInbox),
  request: '/approvals',
  emptyResponse: EMPTY_PAGE,
  open: ({ page }) => openScreen(page, 'Main', { screen: 'Approvals' }),
});

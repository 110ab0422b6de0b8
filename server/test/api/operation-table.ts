import type { Account } from '../../dev/factories/accounts.js';
import type { Role } from '../../src/domain/roles.js';
import type { Scenario } from './scenario.js';

export interface OperationInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Who may call an operation, and one call of it that succeeds. */
export interface OperationEntry extends OperationInput {
  roles: Role[] | 'public';
  /** By default, the scenario's account that has the first of `roles`. */
  caller?: Account;
  /** Any company may make this call: it reads listed units, or presents an invitation's code. */
  isOpenToAnyCompany?: true;
}

export const ALL_ROLES: Role[] = ['requester', 'supplier', 'approver'];

const PUBLIC = { roles: 'public' } as const;
const SIGNED_IN = { roles: ALL_ROLES };
const REQUESTER = { roles: ['requester'] satisfies Role[] };
const SUPPLIER = { roles: ['supplier'] satisfies Role[] };
const APPROVER = { roles: ['approver'] satisfies Role[] };
const EITHER_SIDE = { roles: ['requester', 'supplier'] satisfies Role[] };
const SITE_STAFF = { roles: ['requester', 'approver'] satisfies Role[] };

export const NEW_PASSWORD = 'crawler-crane-50';
export const RESIDENT_NUMBER = '900101-1234567';
const TEXT = `기사 ${RESIDENT_NUMBER}`;
const DATES = { startDate: '2027-06-01', endDate: '2027-06-05' };
const COMPANY = { name: '세진건설', bizRegNo: '123-45-67891' };

function selectId({ id }: { id: string }) {
  return { params: { id } };
}

function listAccountEntries(scenario: Scenario): Record<string, OperationEntry> {
  const { requester, approver, emptyAccount, invitation, refreshToken, resetCode } = scenario;
  const { email, password } = requester;
  const newAccount = { identifier: 'new@sejin.example', password: NEW_PASSWORD, displayName: '최신호' };
  return {
    checkHealth: PUBLIC,
    checkReadiness: PUBLIC,
    signUp: { ...PUBLIC, body: { ...newAccount, roles: ['requester'], company: COMPANY } },
    signIn: { ...PUBLIC, body: { identifier: email, password } },
    refreshSession: { ...PUBLIC, body: { refreshToken } },
    requestPasswordReset: { ...PUBLIC, body: { email } },
    resetPassword: { ...PUBLIC, body: { email, code: resetCode, newPassword: NEW_PASSWORD } },
    previewInvitation: { ...PUBLIC, body: { invitationCode: invitation.code } },
    getInvitationPage: { ...PUBLIC, params: { code: invitation.code } },
    signOut: SIGNED_IN,
    getAccount: SIGNED_IN,
    updateProfile: { ...SIGNED_IN, body: { displayName: '김민준' } },
    updateContact: { ...SIGNED_IN, body: { email: 'other@sejin.example', password } },
    changePassword: { ...SIGNED_IN, body: { password, newPassword: NEW_PASSWORD } },
    addRole: { ...SIGNED_IN, body: { role: 'supplier' } },
    previewAccountDeletion: SIGNED_IN,
    deleteAccount: { ...SIGNED_IN, caller: emptyAccount, body: { password } },
    getCompanyOverview: SIGNED_IN,
    updateCompany: { ...SIGNED_IN, body: COMPANY },
    removeMember: { ...SIGNED_IN, ...selectId(approver) },
    leaveCompany: { ...SIGNED_IN, caller: approver },
    createInvitation: { ...REQUESTER, body: { email: 'invited@sejin.example', role: 'approver' } },
    revokeInvitation: { ...SIGNED_IN, ...selectId(invitation) },
    redeemInvitation: {
      ...SIGNED_IN,
      isOpenToAnyCompany: true,
      caller: emptyAccount,
      body: { invitationCode: invitation.code },
    },
    listTasks: SIGNED_IN,
  };
}

function listFleetEntries(scenario: Scenario): Record<string, OperationEntry> {
  const { supplier: caller, equipment, operator, uploadKey: key } = scenario;
  const subject = { subjectType: 'equipment', subjectId: equipment.id };
  const base = { district: '41590', baseLat: 37.2, baseLng: 127.1 };
  const unit = { ...base, kind: 'crane', model: 'SL-250', capacity: 25, plateNo: '경기07가6817', dailyRate: 900_000 };
  const person = { name: '박상철', licenseKinds: ['crane'] };
  const box = { pageIndex: 0, x: 0.1, y: 0.1, width: 0.5, height: 0.1 };
  const qualDoc = { ...subject, docType: 'insurance', fileKey: key, expiresOn: '2028-01-01' };
  return {
    listEquipment: { ...SIGNED_IN, isOpenToAnyCompany: true, query: DATES },
    countEquipment: { ...SIGNED_IN, isOpenToAnyCompany: true, query: DATES },
    getEquipment: { ...SIGNED_IN, isOpenToAnyCompany: true, ...selectId(equipment) },
    getFleetSummary: SUPPLIER,
    listOwnEquipment: SUPPLIER,
    createEquipment: { ...SUPPLIER, body: unit },
    getOwnEquipment: { ...SUPPLIER, ...selectId(equipment) },
    updateEquipment: { ...SUPPLIER, ...selectId(equipment), body: unit },
    setEquipmentActive: { ...SUPPLIER, ...selectId(equipment), body: { active: false } },
    deleteEquipment: { ...SUPPLIER, ...selectId(equipment) },
    listOwnOperators: SUPPLIER,
    createOperator: { ...SUPPLIER, body: { ...person, hasConsent: true } },
    getOwnOperator: { ...SUPPLIER, ...selectId(operator) },
    updateOperator: { ...SUPPLIER, ...selectId(operator), body: person },
    deleteOperator: { ...SUPPLIER, ...selectId(operator) },
    attachQualDoc: { ...SUPPLIER, body: qualDoc },
    deleteQualDoc: { ...SUPPLIER, ...selectId(scenario.qualDoc) },
    listCalendarEntries: { ...SUPPLIER, query: { ...subject, month: '2027-08' } },
    addUnavailableDates: { ...SUPPLIER, body: { ...subject, ...DATES } },
    deleteUnavailableDates: { ...SUPPLIER, ...selectId(scenario.unavailableDates) },
    uploadFile: { ...EITHER_SIDE, body: { purpose: 'workPhoto', name: `${RESIDENT_NUMBER}.jpg` } },
    getFileMetadata: { ...SIGNED_IN, caller, params: { key } },
    getFilePage: { ...SIGNED_IN, caller, params: { key, pageIndex: 0 } },
    addFileMasks: { ...SIGNED_IN, caller, params: { key }, body: { boxes: [box] } },
    confirmFileShowsNoNumber: { ...SIGNED_IN, caller, params: { key } },
  };
}

function listRequestEntries({ site, equipment, operator, request, offer }: Scenario): Record<string, OperationEntry> {
  const location = { address: '화성시 동탄물류로 48', district: '41590', lat: 37.2, lng: 127.1 };
  const siteBody = { ...location, name: '동탄 2공구', managerName: '김민준', managerPhone: '010-5550-0142' };
  const hire = { ...DATES, kind: 'excavator', capacity: 14, hours: '08:00-17:00', offeredRate: 750_000, notes: TEXT };
  return {
    listSites: SITE_STAFF,
    createSite: { ...REQUESTER, body: siteBody },
    getSite: { ...SITE_STAFF, ...selectId(site) },
    updateSite: { ...REQUESTER, ...selectId(site), body: siteBody },
    deleteSite: { ...REQUESTER, ...selectId(site) },
    getRequestDraft: { ...REQUESTER, query: { sourceRequestId: request.id } },
    getUnitMatch: { ...REQUESTER, ...selectId(equipment), query: { siteId: site.id, ...DATES } },
    createRequest: { ...REQUESTER, body: { siteId: site.id, ...hire } },
    listRequests: SITE_STAFF,
    getRequest: { ...SITE_STAFF, ...selectId(request) },
    listCandidates: { ...REQUESTER, ...selectId(request) },
    widenRequestRadius: { ...REQUESTER, ...selectId(request), body: { radiusKm: 50 } },
    cancelRequest: { ...REQUESTER, ...selectId(request) },
    sendOffer: { ...REQUESTER, ...selectId(request), body: { equipmentId: equipment.id } },
    getAppLinkPage: { ...PUBLIC, params: { resource: 'offers', id: offer.id } },
    withdrawOffer: { ...REQUESTER, ...selectId(offer) },
    listOffers: SUPPLIER,
    getOffer: { ...SUPPLIER, ...selectId(offer) },
    declineOffer: { ...SUPPLIER, ...selectId(offer) },
    acceptOffer: { ...SUPPLIER, ...selectId(offer), body: { operatorId: operator.id } },
  };
}

function listDispatchEntries(scenario: Scenario): Record<string, OperationEntry> {
  const { supplier, pendingDocument, qualDocIds, linkToken: token } = scenario;
  const { version, sha256 } = pendingDocument;
  const dispatch = selectId(scenario.dispatch);
  const revision = selectId(scenario.revision);
  const share = { channel: 'email', docIds: qualDocIds, recipient: 'safety@sejin.example' };
  return {
    listDispatches: SIGNED_IN,
    getDispatch: { ...SIGNED_IN, ...dispatch },
    retryDispatchDocuments: { ...SIGNED_IN, ...dispatch },
    cancelDispatch: { ...EITHER_SIDE, ...selectId(scenario.scheduledDispatch), body: { reason: TEXT } },
    finishDispatchEarly: { ...EITHER_SIDE, ...dispatch, body: {} },
    updateWorkDetails: { ...REQUESTER, ...dispatch, body: { workDescription: TEXT } },
    listReplacementOperators: { ...SUPPLIER, ...dispatch },
    proposeRevision: { ...EITHER_SIDE, ...dispatch, caller: supplier, body: { dailyRate: 800_000 } },
    agreeToRevision: { ...EITHER_SIDE, ...revision },
    declineRevision: { ...EITHER_SIDE, ...revision, body: {} },
    withdrawRevision: { ...EITHER_SIDE, ...revision, caller: supplier },
    getDocument: { ...SIGNED_IN, ...selectId(pendingDocument) },
    requestApproval: { ...REQUESTER, params: { id: scenario.draftDocumentId } },
    approveDocument: { ...APPROVER, ...selectId(pendingDocument), body: { version, sha256 } },
    rejectDocument: { ...APPROVER, ...selectId(pendingDocument), body: { version, reason: TEXT } },
    reissueDocument: { ...REQUESTER, ...selectId(scenario.rejectedDocument) },
    listApprovals: APPROVER,
    downloadFile: { ...SIGNED_IN, params: { key: scenario.pinnedFileKey } },
    getDispatchFiles: { ...SIGNED_IN, ...dispatch },
    downloadBundle: { ...SIGNED_IN, ...dispatch, query: { docIds: qualDocIds.join(',') } },
    listQualDocDownloads: { ...SUPPLIER, ...dispatch },
    shareDocuments: { ...SIGNED_IN, ...dispatch, body: share },
    listShareLogs: { ...SIGNED_IN, ...dispatch },
    revokeLink: { ...SIGNED_IN, params: { id: scenario.shareLogId } },
    openLink: { ...PUBLIC, params: { token } },
    downloadLinkBundle: { ...PUBLIC, params: { token } },
    openCard: { ...PUBLIC, params: { token: scenario.dispatch.cardToken } },
  };
}

function listBillingEntries(scenario: Scenario): Record<string, OperationEntry> {
  const { report, photoKey, statementKey: params } = scenario;
  const dispatch = selectId(scenario.dispatch);
  const work = { date: '2027-05-19', dayType: 'full', hours: 8, overtime: 0, description: TEXT, photoKey };
  return {
    listWorkReports: { ...SIGNED_IN, ...dispatch },
    submitWorkReport: { ...SUPPLIER, ...dispatch, body: work },
    confirmWorkReports: { ...REQUESTER, ...dispatch, body: { reports: [{ id: report.id, version: 1 }] } },
    returnWorkReport: { ...REQUESTER, ...selectId(report), body: { version: 1, reason: TEXT } },
    listMonthlyStatements: { ...SIGNED_IN, query: { side: 'requester', month: '2027-05' } },
    listUnpaidStatements: { ...SIGNED_IN, query: { side: 'requester' } },
    getStatement: { ...SIGNED_IN, params },
    downloadStatementPdf: { ...SIGNED_IN, params },
    downloadStatementSpreadsheet: { ...SIGNED_IN, params },
    markStatementPaid: { ...SUPPLIER, params, body: { total: 825_000 } },
    markStatementUnpaid: { ...SUPPLIER, params },
    getGuarantee: { ...SIGNED_IN, ...dispatch },
    markGuaranteeFiled: { ...SUPPLIER, ...dispatch },
    markGuaranteeUnfiled: { ...SUPPLIER, ...dispatch },
    downloadEvidenceBundle: { ...SUPPLIER, ...dispatch },
  };
}

/** Has one entry for each operation in openapi.json, by operation id. */
export function createOperationTable(scenario: Scenario): Record<string, OperationEntry> {
  return {
    ...listAccountEntries(scenario),
    ...listFleetEntries(scenario),
    ...listRequestEntries(scenario),
    ...listDispatchEntries(scenario),
    ...listBillingEntries(scenario),
  };
}

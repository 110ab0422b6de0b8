import type { Dispatch, DispatchSummary, Revision } from '@/services/dispatchService';
import type { GeneratedDoc, GeneratedDocSummary } from '@/services/documentService';

const CREATED_AT = '2027-06-08T00:38:00.000Z';
const PARTY = { bizRegNo: '1234567891', representativeName: null, address: null };

export const TERMS: Dispatch['terms'] = {
  lessor: { ...PARTY, companyName: 'Hanul Heavy', contactName: 'Lee Do-hyun', phone: '01055500301' },
  lessee: { ...PARTY, companyName: 'Sejin Construction', contactName: 'Kim Min-jun', phone: '01055500142' },
  site: {
    name: 'Dongtan Logistics Center',
    address: '48 Dongtan Mullyu-ro',
    clientName: null,
    managerName: 'Kim Min-jun',
    managerPhone: '01055500142',
    guaranteeType: 'unknown',
    guarantor: null,
    guaranteeNo: null,
  },
  equipment: {
    kind: 'excavator',
    model: 'DX140LC-7',
    tonnage: 14,
    plateNo: '경기02가4817',
    inspectionExpiresOn: '2028-03-01',
    insuranceExpiresOn: '2028-03-01',
  },
  operator: { id: 'operator-1', name: 'Park Sang-chul', phone: '01055500217' },
  hire: {
    startDate: '2027-06-14',
    endDate: '2027-06-18',
    hours: '08:00-17:00',
    dailyRate: 750_000,
    overtimeRate: 93_750,
    paymentDays: 30,
    transportFee: 0,
    transportPayer: 'lessee',
    fuelPayer: 'lessee',
    signalman: false,
    notes: '',
  },
};

const DISPATCH_BASE = {
  id: 'dispatch-1',
  status: 'scheduled',
  startDate: TERMS.hire.startDate,
  endDate: TERMS.hire.endDate,
  documentsPending: false,
  createdAt: CREATED_AT,
} as const;

export function createDocumentSummary(overrides: Partial<GeneratedDocSummary> = {}): GeneratedDocSummary {
  return {
    id: 'document-1',
    dispatchId: DISPATCH_BASE.id,
    docType: 'rentalContract',
    version: 1,
    standing: 'current',
    fileKey: 'file-1',
    approval: 'draft',
    reportDate: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createDocument(overrides: Partial<GeneratedDoc> = {}): GeneratedDoc {
  return {
    ...createDocumentSummary(),
    siteName: TERMS.site.name,
    sha256: 'a'.repeat(64),
    requestedByName: null,
    requestedAt: null,
    approverId: null,
    approverName: null,
    approvedAt: null,
    rejectedAt: null,
    rejectReason: null,
    isSelfApproval: false,
    isDispatchCancelled: false,
    hasApprover: true,
    awaitedSide: null,
    missingDetails: [],
    versions: [createDocumentSummary()],
    allowedActions: [],
    ...overrides,
  };
}

/** The supplier's proposal to raise the daily rate to 800,000 won. */
export function createRevision(overrides: Partial<Revision> = {}): Revision {
  return {
    id: 'revision-2',
    status: 'proposed',
    proposedBy: 'supplier',
    proposalReason: null,
    declineReason: null,
    effectiveFrom: TERMS.hire.startDate,
    terms: { ...TERMS, hire: { ...TERMS.hire, dailyRate: 800_000 } },
    changedFields: ['dailyRate'],
    createdAt: CREATED_AT,
    allowedActions: ['agree', 'decline'],
    ...overrides,
  };
}

export function createDispatch(overrides: Partial<Dispatch> = {}): Dispatch {
  return {
    ...DISPATCH_BASE,
    sides: ['requester'],
    requestId: 'request-1',
    siteId: 'site-1',
    equipmentId: 'equipment-1',
    operatorId: TERMS.operator.id,
    supplierId: 'supplier-1',
    requesterId: 'user-1',
    contractDocId: 'document-1',
    terms: TERMS,
    hasDefaultOvertimeRate: true,
    revision: 1,
    effectiveFrom: TERMS.hire.startDate,
    latestProposal: null,
    workDetails: {
      workDescription: null,
      groundCondition: null,
      travelRoute: null,
      workMethod: null,
      supervisorName: null,
      signalmanName: null,
      signalmanCompany: null,
      signalmanPhone: null,
      signalMethods: [],
    },
    requiredDetails: ['workDescription', 'groundCondition', 'travelRoute', 'workMethod'],
    documents: [createDocumentSummary()],
    expiringQualDocs: [],
    endedBy: null,
    endedAt: null,
    endReason: null,
    allowedActions: [],
    ...overrides,
  };
}

export function createDispatchSummary(overrides: Partial<DispatchSummary> = {}): DispatchSummary {
  return {
    ...DISPATCH_BASE,
    sides: ['requester'],
    kind: 'excavator',
    capacity: '14 t',
    tonnage: 14,
    siteName: TERMS.site.name,
    supplierCompanyName: TERMS.lessor.companyName,
    requesterCompanyName: TERMS.lessee.companyName,
    proposedBy: null,
    ...overrides,
  };
}

import type { Offer, SentOffer } from '@/services/offerService';
import type { Candidate, DispatchRequest, RequestDraft } from '@/services/requestService';

/** 09:00 in Seoul. */
export const SERVER_TIME = '2027-05-20T00:00:00.000Z';

const EXCAVATOR = { kind: 'excavator', capacity: '14 t', tonnage: 14, model: 'DX140LC-7' } as const;
const DATES = { startDate: '2027-06-14', endDate: '2027-06-18' };
const TERMS = {
  hours: '08:00-17:00',
  signalman: false,
  notes: '',
  overtimeRate: null,
  paymentDays: 30,
  transportFee: 0,
  transportPayer: 'lessee',
  fuelPayer: 'lessee',
} as const;

export function createDraft(overrides: Partial<RequestDraft> = {}): RequestDraft {
  return {
    ...TERMS,
    siteId: 'site-1',
    startDate: '2027-05-21',
    kind: 'excavator',
    tonnage: 14,
    offeredRate: 750_000,
    preferredUnit: null,
    isPreferredUnitUnlisted: false,
    ...overrides,
  };
}

export function createRequest(overrides: Partial<DispatchRequest> = {}): DispatchRequest {
  return {
    ...EXCAVATOR,
    ...DATES,
    ...TERMS,
    id: 'request-1',
    siteId: 'site-1',
    siteName: 'Dongtan Logistics Center',
    requesterId: 'user-1',
    offeredRate: 750_000,
    status: 'open',
    createdAt: SERVER_TIME,
    radiusKm: 30,
    widerRadiiKm: [50, 70, 100],
    preferredUnit: null,
    offers: [],
    timeline: [{ type: 'requested', occurredAt: SERVER_TIME }],
    allowedActions: ['sendOffer', 'widenRadius', 'cancel'],
    ...overrides,
  };
}

export function createCandidate(overrides: Partial<Candidate> = {}): Candidate {
  return {
    ...EXCAVATOR,
    equipmentId: 'unit-1',
    region: '41',
    district: '41590',
    dailyRate: 750_000,
    verification: 'verified',
    distanceKm: 8.7,
    supplierName: 'Hanul Heavy',
    operatorSurname: 'Park',
    labels: [],
    allowedActions: ['sendOffer'],
    ...overrides,
  };
}

export function createSentOffer(overrides: Partial<SentOffer> = {}): SentOffer {
  return {
    ...EXCAVATOR,
    id: 'offer-1',
    requestId: 'request-1',
    equipmentId: 'unit-1',
    operatorId: 'operator-1',
    supplierName: 'Hanul Heavy',
    status: 'sent',
    withdrawalReason: null,
    dailyRate: 750_000,
    sentAt: '2027-05-19T13:24:00.000Z',
    lapsesAt: '2027-05-20T01:24:00.000Z',
    respondedAt: null,
    dispatchId: null,
    ...overrides,
  };
}

export function createOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    ...createSentOffer(),
    site: { name: 'Dongtan Logistics Center', region: '41', district: '41590' },
    siteAddress: '48 Dongtanmullyu-ro',
    equipment: { ...EXCAVATOR, plateNo: '경기02가6817' },
    distanceKm: 8.7,
    terms: { ...DATES, ...TERMS, dailyRate: 750_000, overtimeRate: 93_750 },
    dayCount: 5,
    estimatedTotal: 3_750_000,
    guaranteeType: 'unknown',
    requestedTonnage: 14,
    requester: { companyName: 'Sejin Construction', bizRegNo: '1234567891', completedDispatchCount: 12 },
    eligibleOperators: [
      { id: 'operator-1', name: 'Park Sang-cheol', documentsValidUntil: null },
      { id: 'operator-2', name: 'Choi Byung-ho', documentsValidUntil: null },
    ],
    allowedActions: ['accept', 'decline'],
    ...overrides,
  };
}

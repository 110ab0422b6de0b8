import type { Schema } from '@/services/apiTypes';
import type { OwnEquipment, OwnOperator } from '@/services/fleetService';
import type { QualDocType, UploadResult } from '@/services/qualDocService';

export function createRequiredDocument(
  docType: QualDocType,
  overrides: Partial<Schema<'QualDoc'>> | 'missing' = {},
): Schema<'RequiredDocument'> {
  const isExpiryDateRequired = docType === 'inspection' || docType === 'insurance';
  if (overrides === 'missing') return { docType, isExpiryDateRequired, checkStatus: 'missing', document: null };
  const document: Schema<'QualDoc'> = {
    id: `${docType}-1`,
    subjectType: 'equipment',
    subjectId: 'equipment-1',
    docType,
    fileKey: `${docType}-file`,
    expiresOn: isExpiryDateRequired ? '2028-03-21' : null,
    maskStatus: 'masked',
    reviewDeadline: null,
    checkStatus: 'ok',
    uploadedAt: '2027-05-01T00:00:00Z',
    ...overrides,
  };
  return { docType, isExpiryDateRequired, checkStatus: document.checkStatus, document };
}

export function createOwnEquipment(overrides: Partial<OwnEquipment> = {}): OwnEquipment {
  return {
    id: 'equipment-1',
    ownerUserId: 'user-1',
    kind: 'excavator',
    model: 'DX140LC-7',
    capacity: '14 t',
    tonnage: 14,
    plateNo: '경기02가4817',
    region: '11',
    district: '11110',
    baseLat: 37.59,
    baseLng: 126.98,
    dailyRate: 750_000,
    active: true,
    hasOperator: true,
    verification: 'verified',
    rejectReason: null,
    reasons: [],
    documentsValidUntil: '2028-03-21',
    requiredDocuments: (['registration', 'inspection', 'insurance'] as const).map((type) =>
      createRequiredDocument(type),
    ),
    allowedActions: ['delete', 'deleteDocuments', 'changePlateOrKind'],
    ...overrides,
  };
}

export function createOwnOperator(overrides: Partial<OwnOperator> = {}): OwnOperator {
  return {
    id: 'operator-1',
    ownerUserId: 'user-1',
    name: '박상철',
    phone: null,
    licenseKinds: ['excavator'],
    consentConfirmedAt: '2027-05-01T00:00:00Z',
    verification: 'verified',
    rejectReason: null,
    reasons: [],
    documentsValidUntil: null,
    requiredDocuments: (['license', 'safetyTraining', 'idCard'] as const).map((type) => createRequiredDocument(type)),
    allowedActions: ['delete', 'deleteDocuments', 'changeName'],
    ...overrides,
  };
}

export function createUploadResult(overrides: Partial<UploadResult> = {}): UploadResult {
  return {
    fileKey: 'upload-1',
    name: 'photo.jpg',
    contentType: 'image/jpeg',
    maskStatus: 'masked',
    pages: [{ width: 1000, height: 500, path: '/files/upload-1/pages/0', needsReview: false }],
    reviewDeadline: null,
    allowedActions: ['addMasks'],
    suggestedExpiresOn: null,
    ...overrides,
  };
}

import type { DispatchFiles, ShareLog } from '@/services/sharingService';

export const DISPATCH_PATH = '/dispatches/dispatch-1';
export const QUAL_DOC_IDS = ['registration', 'insurance', 'idCard'] as const;

/** Each qualification document's id is its type. */
export function createDispatchFiles(overrides: Partial<DispatchFiles> = {}): DispatchFiles {
  return {
    qualDocAccess: 'open',
    qualDocs: QUAL_DOC_IDS.map((docType) => ({
      id: docType,
      docType,
      subjectType: docType === 'idCard' ? 'operator' : 'equipment',
      fileKey: `file-${docType}`,
      expiresOn: null,
      needsReview: false,
      isFormerOperator: false,
    })),
    jobDocIds: ['contract'],
    allowedActions: ['share'],
    ...overrides,
  };
}

export function createShareLog(overrides: Partial<ShareLog> = {}): ShareLog {
  return {
    id: 'share-1',
    docIds: [...QUAL_DOC_IDS],
    channel: 'email',
    recipient: 'safety@sejin.example',
    senderName: 'Kim Min-jun',
    sentAt: '2027-06-08T00:38:00Z',
    deliveryStatus: 'sent',
    link: { status: 'active', expiresAt: '2027-06-15T00:38:00Z' },
    allowedActions: ['revoke'],
    ...overrides,
  };
}

import { suggestExpiryDate } from './rules/dates.js';
import type { PageScan } from './scan-page.js';

export const MASK_STATUSES = ['masked', 'needsReview', 'notApplicable'] as const;
export type MaskStatus = (typeof MASK_STATUSES)[number];

export const UPLOAD_PURPOSES = [
  'registration',
  'inspection',
  'insurance',
  'license',
  'safetyTraining',
  'idCard',
  'workPhoto',
] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export interface Assessment {
  maskStatus: MaskStatus;
  /** Whether the uploader may end the review by stating that the file shows no number. */
  canConfirmNoNumber: boolean;
  suggestedExpiresOn: string | null;
}

const PURPOSES_WITH_NUMBER: UploadPurpose[] = ['idCard', 'license'];
const PURPOSES_WITH_EXPIRY: UploadPurpose[] = ['registration', 'inspection', 'insurance', 'license'];
/** A site photo's few lines are signs and logos at any angle, not a document that failed to read. */
const MAX_INCIDENTAL_LINE_COUNT = 4;

function isReadable(scans: PageScan[], purpose: UploadPurpose): boolean {
  if (purpose === 'workPhoto')
    return scans.every((scan) => scan.isLegible || scan.lineCount <= MAX_INCIDENTAL_LINE_COUNT);
  const pagesWithText = scans.filter((scan) => scan.lineCount > 0);
  return pagesWithText.length > 0 && pagesWithText.every((scan) => scan.isLegible);
}

/** Decides for the whole upload. A null entry is a page whose scan failed or timed out. */
export function assessScans(pageScans: (PageScan | null)[], purpose: UploadPurpose, today: string): Assessment {
  const scans = pageScans.filter((scan) => scan !== null);
  const hasNumber = scans.some((scan) => scan.numbers.length > 0);
  const hasUnresolved = scans.some((scan) => scan.unresolvedCount > 0);
  const lacksExpectedNumber = PURPOSES_WITH_NUMBER.includes(purpose) && !hasNumber;
  const needsReview =
    scans.length < pageScans.length || hasUnresolved || lacksExpectedNumber || !isReadable(scans, purpose);
  const releasedStatus = hasNumber ? 'masked' : 'notApplicable';
  const dates = PURPOSES_WITH_EXPIRY.includes(purpose) ? scans.flatMap((scan) => scan.dates) : [];
  return {
    maskStatus: needsReview ? 'needsReview' : releasedStatus,
    canConfirmNoNumber: needsReview && purpose !== 'idCard' && !hasNumber && !hasUnresolved,
    suggestedExpiresOn: suggestExpiryDate(dates, today),
  };
}

import { qualDocTypeSchema } from '../domain/equipment.js';
import { suggestExpiryDate } from './rules/dates.js';
import { MAX_INCIDENTAL_LINE_COUNT } from './rules/legibility.js';
import type { PageScan } from './scan/scan-page.js';

export const MASK_STATUSES = ['masked', 'needsReview', 'notApplicable'] as const;
export type MaskStatus = (typeof MASK_STATUSES)[number];

export const UPLOAD_PURPOSES = [...qualDocTypeSchema.options, 'workPhoto'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export interface Assessment {
  maskStatus: MaskStatus;
  reviewPageIndexes: number[];
  /** Whether the uploader may end the review by stating that the file shows no number. */
  canConfirmNoNumber: boolean;
  suggestedExpiresOn: string | null;
}

const PURPOSES_WITH_NUMBER: UploadPurpose[] = ['idCard', 'license'];
const PURPOSES_WITH_EXPIRY: UploadPurpose[] = ['registration', 'inspection', 'insurance', 'license'];
/** Every qualification document has at least a date. */
const MIN_DOCUMENT_DIGIT_COUNT = 6;

function isPageInDoubt(scan: PageScan | null, purpose: UploadPurpose): boolean {
  if (!scan || scan.unresolvedCount > 0) return true;
  return !scan.isLegible && scan.lineCount > (purpose === 'workPhoto' ? MAX_INCIDENTAL_LINE_COUNT : 0);
}

/** Decides for the whole upload. A null entry is a page whose scan failed or timed out. */
export function assessScans(pageScans: (PageScan | null)[], purpose: UploadPurpose, today: string): Assessment {
  const scans = pageScans.filter((scan) => scan !== null);
  const reviewPageIndexes = pageScans.flatMap((scan, index) => (isPageInDoubt(scan, purpose) ? [index] : []));
  const hasNumber = scans.some((scan) => scan.numbers.length > 0);
  const hasUnresolved = scans.some((scan) => scan.unresolvedCount > 0);
  const lacksExpectedNumber = PURPOSES_WITH_NUMBER.includes(purpose) && !hasNumber;
  const lacksExpectedText =
    purpose !== 'workPhoto' && scans.every((scan) => scan.confidentDigitCount < MIN_DOCUMENT_DIGIT_COUNT);
  const needsReview = reviewPageIndexes.length > 0 || lacksExpectedNumber || lacksExpectedText;
  // A scan that did not finish found nothing because it did not look.
  const mayShowNumber = hasNumber || hasUnresolved || (purpose !== 'workPhoto' && scans.length < pageScans.length);
  const releasedStatus = hasNumber ? 'masked' : 'notApplicable';
  const dates = PURPOSES_WITH_EXPIRY.includes(purpose) ? scans.flatMap((scan) => scan.dates) : [];
  return {
    maskStatus: needsReview ? 'needsReview' : releasedStatus,
    reviewPageIndexes,
    canConfirmNoNumber: needsReview && purpose !== 'idCard' && !mayShowNumber,
    suggestedExpiresOn: suggestExpiryDate(dates, today),
  };
}

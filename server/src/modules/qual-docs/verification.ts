import { z } from 'zod';
import type { MaskStatus, SubjectType } from '../../db/generated/schema.js';
import { countDaysBetween } from '../../domain/calendar.js';
import { qualDocTypeSchema, type QualDocType, type Verification } from '../../domain/equipment.js';

export const EXPIRY_WARNING_DAYS = 30;

export const REQUIRED_DOC_TYPES: Record<SubjectType, QualDocType[]> = {
  equipment: ['registration', 'inspection', 'insurance'],
  operator: ['license', 'safetyTraining', 'idCard'],
};

export const checkStatusSchema = z.enum(['ok', 'missing', 'expired', 'expiringSoon']).meta({ id: 'CheckStatus' });
type CheckStatus = z.infer<typeof checkStatusSchema>;

/** In order of urgency. */
const REASON_CODES = ['expired', 'missing', 'needsReview', 'expiringSoon'] as const;

export const verificationReasonSchema = z
  .object({ code: z.enum(REASON_CODES), docType: qualDocTypeSchema })
  .meta({ id: 'VerificationReason' });
type VerificationReason = z.infer<typeof verificationReasonSchema>;

interface CheckedDocument {
  docType: QualDocType;
  expiresOn: string | null;
  maskStatus: MaskStatus;
}

interface VerificationInput {
  subjectType: SubjectType;
  rejectReason: string | null;
  documents: CheckedDocument[];
}

interface VerificationResult {
  verification: Verification;
  reasons: VerificationReason[];
  documentsValidUntil: string | null;
}

export function isExpiryDateRequired(docType: QualDocType): boolean {
  return docType === 'inspection' || docType === 'insurance';
}

/** A document is valid through `expiresOn`. */
export function getCheckStatus(expiresOn: string | null, today: string): Exclude<CheckStatus, 'missing'> {
  if (expiresOn === null) return 'ok';
  if (expiresOn < today) return 'expired';
  return countDaysBetween(today, expiresOn) <= EXPIRY_WARNING_DAYS ? 'expiringSoon' : 'ok';
}

/** An ID card always shows a resident number, so `notApplicable` is not enough for it. */
function isMaskingOutstanding({ docType, maskStatus }: CheckedDocument): boolean {
  return docType === 'idCard' ? maskStatus !== 'masked' : maskStatus === 'needsReview';
}

function listReasons(docType: QualDocType, document: CheckedDocument | undefined, today: string): VerificationReason[] {
  if (!document) return [{ code: 'missing', docType }];
  const reasons: VerificationReason[] = [];
  const checkStatus = getCheckStatus(document.expiresOn, today);
  if (checkStatus !== 'ok') reasons.push({ code: checkStatus, docType });
  if (isMaskingOutstanding(document)) reasons.push({ code: 'needsReview', docType });
  return reasons;
}

function decideVerification(rejectReason: string | null, reasons: VerificationReason[]): Verification {
  if (rejectReason !== null) return 'rejected';
  if (reasons.some(({ code }) => code === 'expired')) return 'expired';
  const isIncomplete = reasons.some(
    ({ code, docType }) => code === 'missing' || (code === 'needsReview' && docType === 'idCard'),
  );
  return isIncomplete ? 'pending' : 'verified';
}

/** Decides the verification of a unit or an operator from its current documents, and lists every reason. */
export function evaluateVerification(input: VerificationInput, today: string): VerificationResult {
  const documentsByType = new Map(input.documents.map((document) => [document.docType, document]));
  const reasons = REQUIRED_DOC_TYPES[input.subjectType]
    .flatMap((docType) => listReasons(docType, documentsByType.get(docType), today))
    .sort((first, second) => REASON_CODES.indexOf(first.code) - REASON_CODES.indexOf(second.code));
  const expiryDates = input.documents.flatMap((document) => document.expiresOn ?? []).sort();
  return {
    verification: decideVerification(input.rejectReason, reasons),
    reasons,
    documentsValidUntil: expiryDates[0] ?? null,
  };
}

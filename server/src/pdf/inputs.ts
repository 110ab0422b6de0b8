import type { DayType } from '../db/generated/schema.js';
import type { EquipmentKind } from '../domain/equipment.js';
import type { ContractParty, TermsSnapshot, WorkDetails } from '../domain/terms.js';

// These values cross a thread boundary by structured clone, so they hold data only.

export interface Signature {
  signerName: string;
  signedAt: Date;
}

export interface Approval {
  approverName: string;
  approverCompanyName: string;
  approvedAt: Date;
  /** Hex SHA-256 of the PDF that the approver saw, which is this document without the stamp and the record page. */
  reviewedSha256: string;
  isSelfApproval: boolean;
  /** Set when the reviewed file was deleted because more of its photo was masked afterwards. */
  photoMaskedAt?: Date;
}

interface DispatchDocumentInput {
  documentNo: string;
  version: number;
  authorName: string;
  createdAt: Date;
  terms: TermsSnapshot;
  /** `null` prints the signature as outstanding. */
  signatures: { lessor: Signature | null; lessee: Signature | null };
  /** The first date that a revision's terms apply to; `null` for the original terms. */
  effectiveFrom: string | null;
  /** Adds the stamp and the record page. */
  approval: Approval | null;
}

export interface RentalContractInput extends DispatchDocumentInput {
  docType: 'rentalContract';
}

export interface WorkPlanInput extends DispatchDocumentInput {
  docType: 'workPlan';
  workDetails: WorkDetails;
}

export interface RealNameCardInput extends DispatchDocumentInput {
  docType: 'realNameCard';
  workDetails: WorkDetails;
  /** The address that the QR code holds. */
  cardUrl: string;
}

export interface SignalmanFormInput extends DispatchDocumentInput {
  docType: 'signalmanForm';
  workDetails: WorkDetails;
}

export interface WorkReportInput extends DispatchDocumentInput {
  docType: 'workReport';
  report: {
    date: string;
    dayType: DayType;
    hours: number;
    overtime: number;
    description: string;
    photoJpeg: Uint8Array | null;
    submission: Signature;
    confirmation: Signature;
  };
}

export type GeneratedDocumentInput =
  RentalContractInput | WorkPlanInput | RealNameCardInput | SignalmanFormInput | WorkReportInput;

/** Amounts are integer won. */
export interface StatementRow {
  date: string;
  kind: EquipmentKind;
  plateNo: string;
  item: DayType | 'overtime' | 'transport';
  /** `null` for transport. */
  hours: number | null;
  unitPrice: number;
  amount: number;
  vat: number;
}

export interface UnconfirmedReport {
  date: string;
  kind: EquipmentKind;
  plateNo: string;
  dayType: DayType;
  hours: number;
  overtime: number;
}

export interface StatementInput {
  docType: 'statement';
  documentNo: string;
  createdAt: Date;
  /** `YYYY-MM`. */
  month: string;
  siteName: string;
  supplier: ContractParty;
  customer: ContractParty;
  rows: StatementRow[];
  totals: { amount: number; vat: number; total: number };
  /** `null` when nothing is billed. */
  dueDate: string | null;
  unconfirmedReports: UnconfirmedReport[];
}

export type DocumentInput = GeneratedDocumentInput | StatementInput;

export interface MergePart {
  contentType: 'application/pdf' | 'image/jpeg';
  content: Uint8Array;
}

export interface Watermark {
  companyName: string;
  siteName: string;
  date: string;
}

export interface MergeInput {
  title: string;
  parts: MergePart[];
  watermark: Watermark | null;
}

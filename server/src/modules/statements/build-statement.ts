import type { DayType, WorkReportStatus } from '../../db/generated/schema.js';
import type { ContractParty, TermsSnapshot } from '../../domain/terms.js';
import { getDueDate, priceReport, sumRows, type BillableReport } from './pricing.js';
import type { Statement, StatementKey } from './schemas.js';

export interface StatementReport extends BillableReport {
  dispatchId: string;
  status: WorkReportStatus;
  hireEndDate: string;
  /** The terms that govern the report's date. */
  terms: TermsSnapshot;
}

export interface StatementSource extends StatementKey {
  siteName: string;
  paidAmount: number;
  /** In date order. */
  reports: [StatementReport, ...StatementReport[]];
}

/** The one calculation behind the screen, the PDF and the spreadsheet. */
export interface StatementContent extends Omit<Statement, 'allowedActions'> {
  supplier: ContractParty;
  customer: ContractParty;
}

function getStatus(total: number, paidAmount: number, dueDate: string | null, today: string): Statement['status'] {
  if (dueDate === null || total === 0) return 'nothingBilled';
  if (paidAmount >= total) return 'paid';
  return today > dueDate ? 'overdue' : 'unpaid';
}

/** A statement that covers several dispatches is due on the earliest of their dates. */
function getEarliestDueDate(month: string, confirmedReports: StatementReport[]): string | null {
  // The reports under one revision of a dispatch share their `terms`, and so their due date.
  const hireEndDateByTerms = new Map(confirmedReports.map(({ terms, hireEndDate }) => [terms, hireEndDate]));
  const dueDates = [...hireEndDateByTerms].map(([terms, hireEndDate]) =>
    getDueDate(month, hireEndDate, terms.hire.paymentDays),
  );
  return dueDates.sort()[0] ?? null;
}

export function buildStatement(source: StatementSource, today: string): StatementContent {
  const { siteId, supplierId, month, siteName, paidAmount, reports } = source;
  const confirmedReports = reports.filter((report) => report.status === 'confirmed');
  const unconfirmedReports = reports.filter((report) => report.status !== 'confirmed');
  const rows = confirmedReports.flatMap((report) => priceReport(report, report.terms));
  const totals = sumRows(rows);
  const countRowsOfType = (dayType: DayType): number => rows.filter((row) => row.item === dayType).length;

  const dueDate = getEarliestDueDate(month, confirmedReports);
  // The latest terms, because a revision is how a company's details are corrected.
  const { lessor, lessee } = (reports.at(-1) ?? reports[0]).terms;

  return {
    siteId,
    supplierId,
    month,
    siteName,
    paidAmount,
    supplier: lessor,
    customer: lessee,
    supplierName: lessor.companyName,
    customerName: lessee.companyName,
    rows,
    totals,
    dayCounts: {
      full: countRowsOfType('full'),
      half: countRowsOfType('half'),
      notWorked: countRowsOfType('notWorked'),
    },
    overtimeHours: confirmedReports.reduce((sum, report) => sum + report.overtime, 0),
    unconfirmedCount: unconfirmedReports.length,
    unconfirmedReports: unconfirmedReports.map(({ terms, ...report }) => ({
      ...report,
      kind: terms.equipment.kind,
      plateNo: terms.equipment.plateNo,
    })),
    outstandingAmount: totals.total - paidAmount,
    dueDate,
    status: getStatus(totals.total, paidAmount, dueDate, today),
  };
}

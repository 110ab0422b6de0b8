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

export function buildStatement({ reports, ...source }: StatementSource, today: string): StatementContent {
  const confirmedReports = reports.filter((report) => report.status === 'confirmed');
  const unconfirmedReports = reports.filter((report) => report.status !== 'confirmed');
  const rows = confirmedReports.flatMap((report) => priceReport(report, report.terms));
  const totals = sumRows(rows);
  const countRowsOfType = (dayType: DayType): number => rows.filter((row) => row.item === dayType).length;

  // A statement that covers several dispatches is due on the earliest of their dates.
  const dueDates = confirmedReports.map(({ hireEndDate, terms }) =>
    getDueDate(source.month, hireEndDate, terms.hire.paymentDays),
  );
  const dueDate = dueDates.sort()[0] ?? null;
  // The latest terms, because a revision is how a company's details are corrected.
  const { lessor, lessee } = (reports.at(-1) ?? reports[0]).terms;

  return {
    ...source,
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
    outstandingAmount: totals.total - source.paidAmount,
    dueDate,
    status: getStatus(totals.total, source.paidAmount, dueDate, today),
  };
}

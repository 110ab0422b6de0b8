import type { DayType } from '../../db/generated/schema.js';
import { addCalendarDays, getEarlierDate, getMonthRange } from '../../domain/calendar.js';
import type { TermsSnapshot } from '../../domain/terms.js';
import type { StatementRow } from '../../pdf/inputs.js';

const VAT_PERCENT = 10;
const RATE_PERCENT_BY_DAY_TYPE: Record<DayType, number> = { full: 100, half: 50, notWorked: 0 };

export interface BillableReport {
  date: string;
  dayType: DayType;
  hours: number;
  overtime: number;
  billsTransport: boolean;
}

interface Totals {
  amount: number;
  vat: number;
  total: number;
}

/** Returns the statement rows of one confirmed report. Each row's amount and VAT are rounded down to the won. */
export function priceReport(report: BillableReport, { hire, equipment }: TermsSnapshot): StatementRow[] {
  function createRow(item: StatementRow['item'], hours: number | null, unitPrice: number, price: number): StatementRow {
    const amount = Math.floor(price);
    const vat = Math.floor((amount * VAT_PERCENT) / 100);
    return { date: report.date, kind: equipment.kind, plateNo: equipment.plateNo, item, hours, unitPrice, amount, vat };
  }

  const dayPrice = (hire.dailyRate * RATE_PERCENT_BY_DAY_TYPE[report.dayType]) / 100;
  const rows = [createRow(report.dayType, report.hours, hire.dailyRate, dayPrice)];
  if (report.overtime > 0) {
    rows.push(createRow('overtime', report.overtime, hire.overtimeRate, report.overtime * hire.overtimeRate));
  }
  if (report.billsTransport && hire.transportPayer === 'lessee' && hire.transportFee > 0) {
    rows.push(createRow('transport', null, hire.transportFee, hire.transportFee));
  }
  return rows;
}

export function sumRows(rows: { amount: number; vat: number }[]): Totals {
  const amount = rows.reduce((sum, row) => sum + row.amount, 0);
  const vat = rows.reduce((sum, row) => sum + row.vat, 0);
  return { amount, vat, total: amount + vat };
}

/** Payment days count from the earlier of the hire's end and the month's end. */
export function getDueDate(month: string, hireEndDate: string, paymentDays: number): string {
  return addCalendarDays(getEarlierDate(hireEndDate, getMonthRange(month).endDate), paymentDays);
}

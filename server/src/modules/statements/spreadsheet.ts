import writeExcelFile, { type Cell, type Row } from 'write-excel-file/node';
import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatBizRegNo } from '../../domain/korean-format.js';
import { STATEMENT_COLUMN_TITLES, STATEMENT_ITEM_NAMES, UNCONFIRMED_COLUMN_TITLES } from '../../pdf/forms/statement.js';
import type { StatementContent } from './build-statement.js';

const COLUMN_WIDTHS = [13, 14, 16, 9, 7, 13, 14, 13];
const BORDER = { borderStyle: 'thin', borderColor: '#8A93A3' } as const;

// The explicit `String` type keeps text that starts with `=` from being a formula.
function createTextCell(value: string, columnSpan?: number): Cell {
  return { type: String, value, columnSpan, ...BORDER };
}

function createLabelCell(value: string, columnSpan?: number): Cell {
  return { type: String, value, columnSpan, fontWeight: 'bold', backgroundColor: '#F2F3F7', ...BORDER };
}

function createWonCell(value: number): Cell {
  return { type: Number, value, format: '#,##0', ...BORDER };
}

function createHoursCell(value: number | null): Cell {
  return { type: Number, value: value ?? undefined, ...BORDER };
}

function createWorkCells({ date, kind, plateNo }: StatementContent['unconfirmedReports' | 'rows'][number]): Row {
  const dateCell = { type: Date, value: new Date(date), format: 'yyyy-mm-dd', ...BORDER };
  return [dateCell, createTextCell(KOREAN_KIND_NAMES[kind]), createTextCell(plateNo)];
}

function createHeaderRows({ month, supplier, customer, siteName, dueDate }: StatementContent): Row[] {
  const fields = {
    공급자: `${supplier.companyName} (${formatBizRegNo(supplier.bizRegNo)})`,
    '공급받는 자': `${customer.companyName} (${formatBizRegNo(customer.bizRegNo)})`,
    현장명: siteName,
    '지급 기한': dueDate ?? '해당 없음',
  };
  return [
    [{ type: String, value: `거래명세서 ${month}`, fontSize: 16, fontWeight: 'bold', height: 28 }],
    ...Object.entries(fields).map(([label, value]) => [
      createLabelCell(label),
      createTextCell(value, COLUMN_WIDTHS.length - 1),
    ]),
  ];
}

function createAmountRows({ rows, totals }: StatementContent): Row[] {
  const createTotalLabel = (label: string): Row => [createLabelCell(label, 6), null, null, null, null, null];
  return [
    STATEMENT_COLUMN_TITLES.map((title) => createLabelCell(title)),
    ...rows.map((row) => [
      ...createWorkCells(row),
      createTextCell(STATEMENT_ITEM_NAMES[row.item]),
      createHoursCell(row.hours),
      ...[row.unitPrice, row.amount, row.vat].map(createWonCell),
    ]),
    [...createTotalLabel('소계'), createWonCell(totals.amount), createWonCell(totals.vat)],
    [...createTotalLabel('합계 (부가세 10% 포함)'), createWonCell(totals.total)],
  ];
}

function createUnconfirmedRows({ unconfirmedReports }: StatementContent): Row[] {
  if (unconfirmedReports.length === 0) return [];
  return [
    [],
    [{ type: String, value: '미확인 작업일보 (합계에서 제외)', fontWeight: 'bold' }],
    UNCONFIRMED_COLUMN_TITLES.map((title) => createLabelCell(title)),
    ...unconfirmedReports.map((report) => [
      ...createWorkCells(report),
      createTextCell(STATEMENT_ITEM_NAMES[report.dayType]),
      ...[report.hours, report.overtime].map(createHoursCell),
    ]),
  ];
}

export function renderSpreadsheet(statement: StatementContent): Promise<Buffer> {
  const rows = [
    ...createHeaderRows(statement),
    [],
    ...createAmountRows(statement),
    ['이 문서는 세금계산서가 아닙니다.'],
    ...createUnconfirmedRows(statement),
  ];
  return writeExcelFile(rows, { sheet: '거래명세서', columns: COLUMN_WIDTHS.map((width) => ({ width })) }).toBuffer();
}

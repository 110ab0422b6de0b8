import { getMonthRange } from '../../domain/calendar.js';
import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatDate, formatDateRange, formatNumber, formatSeoulDate } from '../../domain/korean-format.js';
import type { StatementInput, StatementRow, UnconfirmedReport } from '../inputs.js';
import type { Block, Cell, Form, Table } from '../layout/form.js';
import {
  createFieldTable,
  createHeading,
  createLabel,
  createLabels,
  createNote,
  createPlaceholder,
  createStrongValue,
  createValue,
} from './cells.js';
import { createPartyTable } from './party-table.js';
import { DAY_TYPE_NAMES, describeAmount } from './phrases.js';

export const STATEMENT_ITEM_NAMES: Record<StatementRow['item'], string> = {
  ...DAY_TYPE_NAMES,
  overtime: '연장',
  transport: '운반비',
};
export const STATEMENT_COLUMN_TITLES = ['작업일', '기종', '등록번호', '구분', '시간', '단가', '공급가액', '세액'];
export const UNCONFIRMED_COLUMN_TITLES = ['작업일', '기종', '등록번호', '구분', '작업시간', '연장시간'];

const ROW_STYLE = { fontSize: 8.5, minRowHeight: 19 };

function createWorkCells({ date, kind, plateNo }: StatementRow | UnconfirmedReport, ...details: string[]): Cell[] {
  return [formatDate(date), KOREAN_KIND_NAMES[kind], plateNo, ...details].map((text) => createValue(text, 'center'));
}

function createAmountTable({ rows, totals }: StatementInput): Table {
  const itemRows = rows.map((row) => [
    ...createWorkCells(row, STATEMENT_ITEM_NAMES[row.item], row.hours === null ? '' : formatNumber(row.hours)),
    ...[row.unitPrice, row.amount, row.vat].map((amount) => createValue(formatNumber(amount), 'right')),
  ]);
  const emptyRow = [
    { ...createPlaceholder('확인된 작업일보가 없습니다.', 'center'), columnSpan: STATEMENT_COLUMN_TITLES.length },
  ];
  const sums = [totals.amount, totals.vat].map((amount) => createStrongValue(formatNumber(amount), 'right'));
  return {
    type: 'table',
    columnWeights: [13, 13, 16, 8, 7, 13, 16, 14],
    headerRow: createLabels(...STATEMENT_COLUMN_TITLES),
    rows: [
      ...(itemRows.length > 0 ? itemRows : [emptyRow]),
      [createLabel('소계', 6), ...sums],
      [
        createLabel('합계 (부가세 10% 포함)', 6),
        { ...createStrongValue(formatNumber(totals.total), 'right'), columnSpan: 2 },
      ],
    ],
    // The two totals stay with the last item.
    closingRowCount: 3,
    ...ROW_STYLE,
  };
}

function buildUnconfirmedBlocks(reports: UnconfirmedReport[]): Block[] {
  if (reports.length === 0) return [];
  return [
    createHeading('미확인 작업일보 (합계에서 제외)'),
    {
      type: 'table',
      columnWeights: [1, 1, 1, 1, 1, 1],
      headerRow: createLabels(...UNCONFIRMED_COLUMN_TITLES),
      rows: reports.map((report) =>
        createWorkCells(report, DAY_TYPE_NAMES[report.dayType], `${report.hours}`, `${report.overtime}`),
      ),
      ...ROW_STYLE,
    },
  ];
}

export function buildStatementForm(input: StatementInput): Form {
  return {
    title: '거래명세서',
    subtitle: null,
    reference: `문서번호 ${input.documentNo}`,
    createdAt: input.createdAt,
    approvalBox: null,
    blocks: [
      createPartyTable({ title: '공급자', party: input.supplier }, { title: '공급받는 자', party: input.customer }),
      createFieldTable([
        [
          ['현장명', input.siteName],
          ['거래 기간', formatDateRange(getMonthRange(input.month))],
        ],
        [
          ['작성일', formatSeoulDate(input.createdAt)],
          ['지급 기한', input.dueDate ? formatDate(input.dueDate) : '해당 없음'],
        ],
        [['합계 금액', createStrongValue(`${describeAmount(input.totals.total)}, 부가세 포함`)]],
      ]),
      createHeading('거래 내역 (단위: 원)'),
      createAmountTable(input),
      createNote('임차인이 확인한 작업일보만 집계하고, 행마다 원 미만을 버렸습니다. 이 문서는 세금계산서가 아닙니다.'),
      ...buildUnconfirmedBlocks(input.unconfirmedReports),
    ],
  };
}

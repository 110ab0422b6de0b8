import type { Table } from './form.js';
import { CONTENT, type PageCursor } from './page.js';
import { drawRow, measureRow, splitRow, sumLengths, wrapRow, type Grid, type WrappedRow } from './row.js';

const DEFAULT_FONT_SIZE = 9;
const MIN_FONT_SIZE = 8;
const DEFAULT_MIN_ROW_HEIGHT = 21;
/** A row up to this height moves to the next page whole. A taller one is split between its lines. */
const MAX_UNSPLIT_ROW_HEIGHT = 90;

interface TableLayout {
  grid: Grid;
  headerRow: WrappedRow | null;
  rows: WrappedRow[];
  closingRowCount: number;
  /** The height that must be free on a page for the table to start there. */
  leadingHeight: number;
}

export function layOutTable(table: Table, fontSize = table.fontSize ?? DEFAULT_FONT_SIZE): TableLayout {
  const totalWeight = sumLengths(table.columnWeights);
  const grid = {
    left: CONTENT.left,
    columnWidths: table.columnWeights.map((weight) => (CONTENT.width * weight) / totalWeight),
    fontSize,
    minRowHeight: table.minRowHeight ?? DEFAULT_MIN_ROW_HEIGHT,
  };
  const headerRow = table.headerRow ? wrapRow(table.headerRow, grid) : null;
  const rows = table.rows.map((cells) => wrapRow(cells, grid));
  const headerHeight = headerRow ? measureRow(headerRow, grid) : 0;
  const rowHeights = rows.map((row) => measureRow(row, grid));
  const height = headerHeight + sumLengths(rowHeights);
  if (height > (table.maxHeight ?? Infinity) && fontSize > MIN_FONT_SIZE) return layOutTable(table, fontSize - 1);

  const firstRowHeight = Math.min(rowHeights[0] ?? 0, MAX_UNSPLIT_ROW_HEIGHT);
  const leadingHeight = table.keepTogether ? height : headerHeight + firstRowHeight;
  return { grid, headerRow, rows, closingRowCount: table.closingRowCount ?? 0, leadingHeight };
}

export function drawTable(cursor: PageCursor, { grid, headerRow, rows, closingRowCount }: TableLayout): void {
  function appendRow(row: WrappedRow): void {
    cursor.y = drawRow(cursor.pdf, row, grid, cursor.y);
  }

  function continueOnNextPage(): void {
    cursor.addPage();
    if (headerRow) appendRow(headerRow);
  }

  const closingIndex = rows.length - closingRowCount;
  const closingHeight = sumLengths(rows.slice(closingIndex).map((row) => measureRow(row, grid)));

  if (headerRow) appendRow(headerRow);
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex === closingIndex && closingHeight > cursor.remainingHeight) continueOnNextPage();
    let remainder = row;
    while (measureRow(remainder, grid) > cursor.remainingHeight) {
      if (cursor.remainingHeight >= MAX_UNSPLIT_ROW_HEIGHT) {
        const [fittingPart, overflow] = splitRow(remainder, grid, cursor.remainingHeight);
        appendRow(fittingPart);
        remainder = overflow;
      }
      continueOnNextPage();
    }
    appendRow(remainder);
  }
}

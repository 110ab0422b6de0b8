import type { Cell, CellStyle } from './form.js';
import { COLORS, type Pdf } from './page.js';
import { drawLines, getLineHeight, wrapText, type TextStyle } from './text.js';

export interface Grid {
  left: number;
  columnWidths: number[];
  fontSize: number;
  minRowHeight: number;
}

interface WrappedCell {
  cell: Cell;
  x: number;
  width: number;
  textStyle: TextStyle;
  lines: string[];
}

export type WrappedRow = WrappedCell[];

const MIN_HORIZONTAL_PADDING = 5;
const VERTICAL_PADDING = 3.5;
const RULE_WIDTH = 0.5;
const MAX_FILL_LINE_WIDTH = 150;

const CELL_TEXT_STYLES: Record<CellStyle, Omit<TextStyle, 'size'>> = {
  label: { weight: 'bold', color: COLORS.text },
  value: { weight: 'regular', color: COLORS.text },
  strong: { weight: 'bold', color: COLORS.text },
  placeholder: { weight: 'regular', color: COLORS.secondaryText },
};

export function sumLengths(lengths: number[]): number {
  return lengths.reduce((total, length) => total + length, 0);
}

function getHorizontalPadding({ size }: TextStyle): number {
  return Math.max(MIN_HORIZONTAL_PADDING, size / 2);
}

export function wrapRow(cells: Cell[], grid: Grid): WrappedRow {
  let columnIndex = 0;
  return cells.map((cell) => {
    const endIndex = columnIndex + (cell.columnSpan ?? 1);
    const x = grid.left + sumLengths(grid.columnWidths.slice(0, columnIndex));
    const width = sumLengths(grid.columnWidths.slice(columnIndex, endIndex));
    const textStyle = { ...CELL_TEXT_STYLES[cell.style], size: grid.fontSize };
    columnIndex = endIndex;
    const lines = wrapText(cell.text, textStyle, width - 2 * getHorizontalPadding(textStyle));
    return { cell, x, width, textStyle, lines };
  });
}

export function measureRow(row: WrappedRow, grid: Grid): number {
  const lineCount = Math.max(...row.map(({ lines }) => lines.length));
  return Math.max(grid.minRowHeight, lineCount * getLineHeight({ size: grid.fontSize }) + 2 * VERTICAL_PADDING);
}

/** Splits `row` into the lines that fit in `height` and the remainder. */
export function splitRow(row: WrappedRow, grid: Grid, height: number): [WrappedRow, WrappedRow] {
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / getLineHeight({ size: grid.fontSize }));
  return [
    row.map((wrappedCell) => ({ ...wrappedCell, lines: wrappedCell.lines.slice(0, lineCount) })),
    row.map((wrappedCell) => ({ ...wrappedCell, lines: wrappedCell.lines.slice(lineCount) })),
  ];
}

function drawCell(pdf: Pdf, { cell, x, width, textStyle, lines }: WrappedCell, y: number, height: number): void {
  const isLabel = cell.style === 'label';
  pdf.rect(x, y, width, height);
  if (isLabel) pdf.fillColor(COLORS.labelFill).fillAndStroke();
  else pdf.stroke();

  const box = {
    x: x + getHorizontalPadding(textStyle),
    y: y + (height - lines.length * getLineHeight(textStyle)) / 2,
    width: width - 2 * getHorizontalPadding(textStyle),
    alignment: cell.alignment ?? (isLabel ? 'center' : 'left'),
  };
  const textBottom = drawLines(pdf, lines, textStyle, box);
  if (cell.isFillable && cell.text === '') {
    const lineEndX = box.x + Math.min(box.width, MAX_FILL_LINE_WIDTH);
    pdf.moveTo(box.x, textBottom).lineTo(lineEndX, textBottom).stroke();
  }
}

/** Returns the y coordinate below the row. */
export function drawRow(pdf: Pdf, row: WrappedRow, grid: Grid, y: number): number {
  const height = measureRow(row, grid);
  pdf.lineWidth(RULE_WIDTH).strokeColor(COLORS.rule);
  for (const wrappedCell of row) drawCell(pdf, wrappedCell, y, height);
  return y + height;
}

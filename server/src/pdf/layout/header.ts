import type { ApprovalBox, Cell, Form } from './form.js';
import { COLORS, CONTENT, type PageCursor, type Pdf } from './page.js';
import { drawRow, wrapRow, type Grid } from './row.js';
import { drawText, getLineHeight, type TextStyle } from './text.js';

const TITLE_STYLE: TextStyle = { weight: 'bold', size: 22, color: COLORS.text };
const SUBTITLE_STYLE: TextStyle = { weight: 'bold', size: 11, color: COLORS.text };
const REFERENCE_STYLE: TextStyle = { weight: 'regular', size: 9, color: COLORS.secondaryText };
const STAMP_STYLE: TextStyle = { weight: 'bold', size: 11, color: COLORS.stamp };

const APPROVAL_COLUMN_WIDTH = 72;
const APPROVAL_BOX_LEFT = CONTENT.left + CONTENT.width - 2 * APPROVAL_COLUMN_WIDTH;
const SIGNATURE_ROW_HEIGHT = 46;
const STAMP_RADIUS = 19;
const HEADER_GAP = 12;

function drawStamp(pdf: Pdf, centerX: number, centerY: number): void {
  pdf.save().rotate(-8, { origin: [centerX, centerY] });
  pdf.lineWidth(1.6).circle(centerX, centerY, STAMP_RADIUS).stroke(COLORS.stamp);
  pdf
    .lineWidth(0.5)
    .circle(centerX, centerY, STAMP_RADIUS - 2.6)
    .stroke(COLORS.stamp);
  drawText(pdf, '승인', STAMP_STYLE, {
    x: centerX - STAMP_RADIUS,
    y: centerY - getLineHeight(STAMP_STYLE) / 2,
    width: 2 * STAMP_RADIUS,
    alignment: 'center',
  });
  pdf.restore();
}

/** Returns the y coordinate below the box. */
function drawApprovalBox(pdf: Pdf, { authorName, authoredOn, approval }: ApprovalBox): number {
  function drawBoxRow(
    texts: string[],
    style: Cell['style'],
    y: number,
    minRowHeight: number,
    fontSize: number,
  ): number {
    const columnWidths = [APPROVAL_COLUMN_WIDTH, APPROVAL_COLUMN_WIDTH];
    const grid: Grid = { left: APPROVAL_BOX_LEFT, columnWidths, fontSize, minRowHeight };
    const cells = texts.map((text): Cell => ({ text, style, alignment: 'center' }));
    return drawRow(pdf, wrapRow(cells, grid), grid, y);
  }

  const signatureTop = drawBoxRow(['작성', '승인'], 'label', CONTENT.top, 0, 8);
  const signatureBottom = drawBoxRow([authorName, ''], 'value', signatureTop, SIGNATURE_ROW_HEIGHT, 9);
  if (approval) drawStamp(pdf, APPROVAL_BOX_LEFT + 1.5 * APPROVAL_COLUMN_WIDTH, (signatureTop + signatureBottom) / 2);
  const approvalCaption = approval ? `${approval.approverName}\n${approval.approvedOn}` : '';
  return drawBoxRow([authoredOn, approvalCaption], 'placeholder', signatureBottom, 0, 7);
}

export function drawHeader(
  cursor: PageCursor,
  { title, subtitle, reference, approvalBox }: Pick<Form, 'title' | 'subtitle' | 'reference' | 'approvalBox'>,
): void {
  const { pdf } = cursor;
  const column = approvalBox
    ? ({ x: CONTENT.left, width: APPROVAL_BOX_LEFT - CONTENT.left - HEADER_GAP, alignment: 'left' } as const)
    : ({ x: CONTENT.left, width: CONTENT.width, alignment: 'center' } as const);

  let y = drawText(pdf, title, TITLE_STYLE, { ...column, y: CONTENT.top + (approvalBox ? 8 : 0) });
  if (subtitle) y = drawText(pdf, subtitle, SUBTITLE_STYLE, { ...column, y });
  y = drawText(pdf, reference, REFERENCE_STYLE, { ...column, y: y + 4 });
  cursor.y = Math.max(y, approvalBox ? drawApprovalBox(pdf, approvalBox) : 0);
}

import { drawPhoto, drawQrCode, PHOTO_HEIGHT, QR_CODE_SIZE } from './figures.js';
import type { Block, Form } from './form.js';
import { drawHeader } from './header.js';
import { COLORS, CONTENT, createPdf, finishPdf, PageCursor, type Pdf } from './page.js';
import { drawTable, layOutTable } from './table.js';
import { drawLines, drawText, getLineHeight, wrapText, type TextStyle } from './text.js';

const TEXT_STYLES = {
  heading: { weight: 'bold', size: 10.5, color: COLORS.text },
  body: { weight: 'regular', size: 9, color: COLORS.text },
  note: { weight: 'regular', size: 8, color: COLORS.secondaryText },
  declaration: { weight: 'bold', size: 11, color: COLORS.text },
  footer: { weight: 'regular', size: 7.5, color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

const BLOCK_GAP = 12;
const TIGHT_GAP = 4;
const FOOTER_TOP = CONTENT.bottom + 18;

interface BlockLayout {
  /** The height that must be free on a page for the block to start there. */
  leadingHeight: number;
  draw: (cursor: PageCursor) => void;
}

function layOutText(text: string, styleName: keyof typeof TEXT_STYLES): BlockLayout {
  const style = TEXT_STYLES[styleName];
  const alignment = styleName === 'declaration' ? 'center' : 'left';
  return {
    leadingHeight: getLineHeight(style),
    draw(cursor) {
      for (const line of wrapText(text, style, CONTENT.width)) {
        cursor.reserveHeight(getLineHeight(style));
        const box = { x: CONTENT.left, y: cursor.y, width: CONTENT.width, alignment } as const;
        cursor.y = drawLines(cursor.pdf, [line], style, box);
      }
    },
  };
}

function layOutBlock(block: Block, { reference }: Form): BlockLayout {
  switch (block.type) {
    case 'heading':
      return layOutText(block.text, 'heading');
    case 'paragraph':
      return layOutText(block.text, block.style);
    case 'table': {
      const layout = layOutTable(block);
      return { leadingHeight: layout.leadingHeight, draw: (cursor) => drawTable(cursor, layout) };
    }
    case 'photo':
      return { leadingHeight: PHOTO_HEIGHT, draw: (cursor) => drawPhoto(cursor, block.jpeg) };
    case 'qrCode':
      return { leadingHeight: QR_CODE_SIZE, draw: (cursor) => drawQrCode(cursor, block) };
    case 'newPage':
      return {
        leadingHeight: Infinity,
        draw: (cursor) => drawHeader(cursor, { title: block.title, subtitle: null, reference, approvalBox: null }),
      };
  }
}

function getGapBefore(block: Block, previousBlock: Block | undefined): number {
  const isNote = block.type === 'paragraph' && block.style === 'note';
  return isNote || previousBlock?.type === 'heading' ? TIGHT_GAP : BLOCK_GAP;
}

function drawFooters(pdf: Pdf, { title, reference }: Form): void {
  const pageCount = pdf.bufferedPageRange().count;
  const box = { x: CONTENT.left, y: FOOTER_TOP, width: CONTENT.width };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawText(pdf, `${title} · ${reference}`, TEXT_STYLES.footer, { ...box, alignment: 'left' });
    drawText(pdf, `${pageIndex + 1} / ${pageCount}`, TEXT_STYLES.footer, { ...box, alignment: 'right' });
  }
}

export function drawForm(form: Form): Promise<Buffer> {
  const pdf = createPdf(form.title, form.createdAt);
  const cursor = new PageCursor(pdf);
  drawHeader(cursor, form);

  const layouts = form.blocks.map((block) => ({ block, ...layOutBlock(block, form) }));
  layouts.forEach(({ block, leadingHeight, draw }, blockIndex) => {
    cursor.y += getGapBefore(block, layouts[blockIndex - 1]?.block);
    // A heading stays on the page where its content starts.
    const contentHeight = block.type === 'heading' ? TIGHT_GAP + (layouts[blockIndex + 1]?.leadingHeight ?? 0) : 0;
    cursor.reserveHeight(leadingHeight + contentHeight);
    draw(cursor);
  });

  drawFooters(pdf, form);
  return finishPdf(pdf);
}

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

// All lengths are in points.

export const A4 = { width: 595.28, height: 841.89 };
export const CONTENT = { left: 46, top: 48, width: A4.width - 2 * 46, bottom: A4.height - 56 };

export const COLORS = {
  text: '#1A1A2E',
  secondaryText: '#4B5565',
  rule: '#8A93A3',
  labelFill: '#EEF1F5',
  stamp: '#C8102E',
};

export type Pdf = PDFKit.PDFDocument;

/** A fixed `createdAt` makes the output a function of the input, byte for byte. */
export function createPdf(title: string, createdAt: Date): Pdf {
  return new PDFDocument({
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    lang: 'ko-KR',
    info: { Title: title, Creator: 'Jangbiro', CreationDate: createdAt },
  });
}

export function finishPdf(pdf: Pdf): Promise<Buffer> {
  pdf.end();
  return buffer(pdf);
}

/** Tracks the vertical position of the next block, and adds pages. */
export class PageCursor {
  y = CONTENT.top;

  constructor(readonly pdf: Pdf) {
    this.addPage();
  }

  get remainingHeight(): number {
    return CONTENT.bottom - this.y;
  }

  addPage(): void {
    this.pdf.addPage({ size: [A4.width, A4.height], margin: 0 });
    this.y = CONTENT.top;
  }

  /** Adds a page unless `height` fits on the current one, or the current one is still empty. */
  reserveHeight(height: number): void {
    if (height > this.remainingHeight && this.y > CONTENT.top) this.addPage();
  }
}

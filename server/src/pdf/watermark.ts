import { formatDate } from '../domain/korean-format.js';
import type { Watermark } from './inputs.js';
import { A4, COLORS, createPdf, finishPdf, type Pdf } from './layout/page.js';
import { drawLines, getLineHeight, wrapText, type TextStyle } from './layout/text.js';

interface PageSize {
  width: number;
  height: number;
}

/** Light enough to read the document through, and repeated so that cropping does not remove it. */
const OPACITY = 0.22;
const ANGLE_DEGREES = -24;
const FONT_SIZE_ON_A4 = 19;
const CENTER_HEIGHT_RATIOS = [0.22, 0.5, 0.78];

function drawWatermarkPage(pdf: Pdf, text: string, { width, height }: PageSize): void {
  const shortSide = Math.min(width, height);
  const style: TextStyle = { weight: 'bold', size: (FONT_SIZE_ON_A4 * shortSide) / A4.width, color: COLORS.stamp };
  const textWidth = shortSide * 0.8;
  const lines = wrapText(text, style, textWidth);
  pdf.addPage({ size: [width, height], margin: 0 }).fillOpacity(OPACITY);
  for (const heightRatio of CENTER_HEIGHT_RATIOS) {
    pdf
      .save()
      .translate(width / 2, height * heightRatio)
      .rotate(ANGLE_DEGREES);
    const y = (-lines.length * getLineHeight(style)) / 2;
    drawLines(pdf, lines, style, { x: -textWidth / 2, y, width: textWidth, alignment: 'center' });
    pdf.restore();
  }
}

/** Returns a PDF with one transparent page per size. It is drawn with pdfkit because pdf-lib's subsetting drops Hangul. */
export function renderWatermarkPages({ companyName, siteName, date }: Watermark, sizes: PageSize[]): Promise<Buffer> {
  const pdf = createPdf('Watermark', new Date(date));
  const text = `${companyName} 제출용\n${siteName} · ${formatDate(date)}`;
  for (const size of sizes) drawWatermarkPage(pdf, text, size);
  return finishPdf(pdf);
}

import QRCode from 'qrcode';
import { COLORS, CONTENT, type PageCursor } from './page.js';
import { drawText, type TextStyle } from './text.js';

export const PHOTO_HEIGHT = 290;
export const QR_CODE_SIZE = 104;

const PHOTO_PADDING = 6;
const QR_CODE_GAP = 20;
const CAPTION_TITLE_STYLE: TextStyle = { weight: 'bold', size: 16, color: COLORS.text };
const CAPTION_STYLE: TextStyle = { weight: 'regular', size: 11, color: COLORS.secondaryText };

export function drawPhoto(cursor: PageCursor, jpeg: Uint8Array): void {
  cursor.pdf.lineWidth(0.5).rect(CONTENT.left, cursor.y, CONTENT.width, PHOTO_HEIGHT).stroke(COLORS.rule);
  cursor.pdf.image(Buffer.from(jpeg), CONTENT.left + PHOTO_PADDING, cursor.y + PHOTO_PADDING, {
    fit: [CONTENT.width - 2 * PHOTO_PADDING, PHOTO_HEIGHT - 2 * PHOTO_PADDING],
    align: 'center',
    valign: 'center',
  });
  cursor.y += PHOTO_HEIGHT;
}

/** Draws the code as vector squares, which stay sharp at any print size. */
export function drawQrCode(
  cursor: PageCursor,
  { url, title, description }: { url: string; title: string; description: string },
): void {
  const { pdf } = cursor;
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'M' });
  pdf
    .save()
    .translate(CONTENT.left, cursor.y)
    .scale(QR_CODE_SIZE / modules.size);
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex += 1) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex += 1) {
      if (modules.get(rowIndex, columnIndex)) pdf.rect(columnIndex, rowIndex, 1, 1);
    }
  }
  pdf.fill('black').restore();

  const captionOffset = QR_CODE_SIZE + QR_CODE_GAP;
  const column = { x: CONTENT.left + captionOffset, width: CONTENT.width - captionOffset, alignment: 'left' } as const;
  const titleBottom = drawText(pdf, title, CAPTION_TITLE_STYLE, { ...column, y: cursor.y + 20 });
  drawText(pdf, description, CAPTION_STYLE, { ...column, y: titleBottom + 4 });
  cursor.y += QR_CODE_SIZE;
}

import { PDFDocument } from '@cantoo/pdf-lib';
import type { MergeInput, Watermark } from './inputs.js';
import { A4 } from './layout/page.js';
import { renderWatermarkPages } from './watermark.js';

const IMAGE_MARGIN = 28;

async function appendPdf(merged: PDFDocument, content: Uint8Array): Promise<void> {
  const source = await PDFDocument.load(content);
  for (const page of await merged.copyPages(source, source.getPageIndices())) merged.addPage(page);
}

async function appendJpeg(merged: PDFDocument, content: Uint8Array): Promise<void> {
  const image = await merged.embedJpg(content);
  const { width, height } = image.scaleToFit(A4.width - 2 * IMAGE_MARGIN, A4.height - 2 * IMAGE_MARGIN);
  const page = merged.addPage([A4.width, A4.height]);
  page.drawImage(image, { x: (A4.width - width) / 2, y: (A4.height - height) / 2, width, height });
}

async function applyWatermark(merged: PDFDocument, watermark: Watermark): Promise<void> {
  const sizes = merged.getPages().map((page) => page.getSize());
  const overlays = await merged.embedPdf(await renderWatermarkPages(watermark, sizes), merged.getPageIndices());
  overlays.forEach((overlay, pageIndex) => merged.getPage(pageIndex).drawPage(overlay));
}

export async function mergeParts({ title, parts, watermark }: MergeInput): Promise<Uint8Array> {
  if (parts.length === 0) throw new Error('Expected at least one item in parts');
  const merged = await PDFDocument.create();
  merged.setTitle(title, { showInWindowTitleBar: true });
  merged.setCreator('Jangbiro');
  for (const { contentType, content } of parts) {
    if (contentType === 'application/pdf') await appendPdf(merged, content);
    else await appendJpeg(merged, content);
  }
  if (watermark) await applyWatermark(merged, watermark);
  return merged.save();
}

import { PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import type { PageImage } from './paint-masks.js';

/** What the file store holds: one JPEG, or a PDF with nothing but one JPEG on each page. */
export interface StoredDocument {
  content: Uint8Array;
  contentType: string;
}

const A4_LONGER_SIDE_IN_POINTS = 842;

async function buildPdf(pages: PageImage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { jpeg, width, height } of pages) {
    const scale = A4_LONGER_SIDE_IN_POINTS / Math.max(width, height);
    const size = { width: width * scale, height: height * scale };
    // pdf-lib reads the array's whole underlying buffer, so it gets a copy that starts at offset 0.
    pdf.addPage([size.width, size.height]).drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), size);
  }
  return pdf.save();
}

export async function buildStoredDocument(pages: PageImage[], prefersPdf: boolean): Promise<StoredDocument> {
  const [firstPage] = pages;
  if (firstPage && pages.length === 1 && !prefersPdf) return { content: firstPage.jpeg, contentType: 'image/jpeg' };
  return { content: await buildPdf(pages), contentType: 'application/pdf' };
}

async function extractJpegs({ content, contentType }: StoredDocument): Promise<Uint8Array[]> {
  if (contentType === 'image/jpeg') return [content];
  const pdf = await PDFDocument.load(content, { updateMetadata: false });
  return pdf.getPages().flatMap((page) => {
    const images = page.node.normalizedEntries().XObject.values();
    return images
      .map((reference) => pdf.context.lookup(reference))
      .filter((image) => image instanceof PDFRawStream)
      .map((image) => image.contents);
  });
}

/** The inverse of `buildStoredDocument`, so that no second copy of the pages is stored. */
export async function extractPages(document: StoredDocument): Promise<PageImage[]> {
  const jpegs = await extractJpegs(document);
  return Promise.all(
    jpegs.map(async (jpeg) => {
      const { width, height } = await sharp(jpeg).metadata();
      return { jpeg, width, height };
    }),
  );
}

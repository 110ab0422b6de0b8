import sharp from 'sharp';
import { paintMasks, type PageImage } from './paint-masks.js';
import { buildStoredDocument, extractPageJpegs, type StoredDocument } from './stored-document.js';

/** A rectangle in fractions of the stored page's width and height. */
export interface ManualBox {
  pageIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

async function burnPage(jpeg: Uint8Array, boxes: ManualBox[]): Promise<PageImage> {
  const { width, height } = await sharp(jpeg).metadata();
  if (boxes.length === 0) return { jpeg, width, height };
  const masks = boxes.map((box) => ({
    center: { x: (box.x + box.width / 2) * width, y: (box.y + box.height / 2) * height },
    // The extra pixel on each side keeps the anti-aliased edge outside the drawn box.
    width: box.width * width + 2,
    height: box.height * height + 2,
    angle: 0,
  }));
  return paintMasks(sharp(jpeg), { width, height }, masks);
}

export async function burnBoxes(document: StoredDocument, boxes: ManualBox[]): Promise<StoredDocument> {
  const pages: PageImage[] = [];
  for (const [pageIndex, jpeg] of (await extractPageJpegs(document)).entries()) {
    pages.push(
      await burnPage(
        jpeg,
        boxes.filter((box) => box.pageIndex === pageIndex),
      ),
    );
  }
  return buildStoredDocument(pages, document.contentType === 'application/pdf');
}

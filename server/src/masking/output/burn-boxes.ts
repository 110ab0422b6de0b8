import sharp from 'sharp';
import { paintMasks, type PageImage } from './paint-masks.js';

/** A rectangle in fractions of the stored page's width and height. */
export interface ManualBox {
  pageIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

async function burnPage(page: PageImage, boxes: ManualBox[]): Promise<PageImage> {
  if (boxes.length === 0) return page;
  const { jpeg, width, height } = page;
  const masks = boxes.map((box) => ({
    center: { x: (box.x + box.width / 2) * width, y: (box.y + box.height / 2) * height },
    // The extra pixel on each side keeps the anti-aliased edge outside the drawn box.
    width: box.width * width + 2,
    height: box.height * height + 2,
    angle: 0,
  }));
  return paintMasks(sharp(jpeg), page, masks);
}

export function burnBoxes(pages: PageImage[], boxes: ManualBox[]): Promise<PageImage[]> {
  return Promise.all(
    pages.map((page, index) =>
      burnPage(
        page,
        boxes.filter((box) => box.pageIndex === index),
      ),
    ),
  );
}

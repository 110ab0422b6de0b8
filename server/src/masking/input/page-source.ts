import type { ColorImage } from '../image.js';

/** One uploaded file, opened without decoding its pixels. */
export interface PageSource {
  isPdf: boolean;
  pageCount: number;
  /** Returns the page as it is displayed, at most `MAX_PAGE_SIDE` pixels long. */
  decodePage(pageIndex: number): Promise<ColorImage>;
  close?(): Promise<void>;
}

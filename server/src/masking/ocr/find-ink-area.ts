import type { Region } from 'sharp';
import type { GreyImage } from '../image.js';
import { BLOCK_SIDE, type BlockStatistics } from './measure-blocks.js';

/** A share of the page's brightest value, which the grain of a darker table under the document stays below. */
const MIN_INK_CONTRAST = 0.1;

/** The smallest region of `page` that holds all its ink and a block's margin, or null for a blank page. */
export function findInkArea(page: GreyImage, { brightest, range }: BlockStatistics): Region | null {
  const minDifference = MIN_INK_CONTRAST * brightest.pixels.reduce((a, b) => Math.max(a, b));
  const inkIndexes = [...range.pixels.keys()].filter((index) => (range.pixels[index] ?? 0) > minDifference);
  if (inkIndexes.length === 0) return null;
  const columns = inkIndexes.map((index) => index % brightest.width);
  const rows = inkIndexes.map((index) => Math.floor(index / brightest.width));
  const left = Math.max(0, (Math.min(...columns) - 1) * BLOCK_SIDE);
  const top = Math.max(0, (Math.min(...rows) - 1) * BLOCK_SIDE);
  const right = Math.min(page.width, (Math.max(...columns) + 2) * BLOCK_SIDE);
  const bottom = Math.min(page.height, (Math.max(...rows) + 2) * BLOCK_SIDE);
  return { left, top, width: right - left, height: bottom - top };
}

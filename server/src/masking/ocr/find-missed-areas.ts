import { containsPoint, scaleBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { extractRegionBoxes } from './region-boxes.js';

const BLOCK_SIDE = 8;
/** About four digits of small print. A table's corner fills up to four blocks. */
const MIN_BLOCK_COUNT = 8;
const MIN_STROKE_ENERGY = 1200;

/**
 * The block's mean squared gradient in its weakest direction: the smaller eigenvalue of its structure tensor. It is high
 * across glyphs, and near zero along a rule or an edge at any angle.
 */
function measureStrokeEnergy({ pixels, width }: GreyImage, left: number, top: number): number {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let y = top; y < top + BLOCK_SIDE; y++) {
    for (let index = y * width + left; index < y * width + left + BLOCK_SIDE; index++) {
      const gradientX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const gradientY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      xx += gradientX * gradientX;
      xy += gradientX * gradientY;
      yy += gradientY * gradientY;
    }
  }
  return (xx + yy - Math.hypot(xx - yy, 2 * xy)) / 2 / BLOCK_SIDE ** 2;
}

/** The detection model often ignores a seal and the text around it. Finds glyph-like ink outside `lineBoxes`. */
export function findMissedAreas(enhancedPage: GreyImage, lineBoxes: OrientedBox[]): OrientedBox[] {
  const columnCount = Math.floor(enhancedPage.width / BLOCK_SIDE);
  const rowCount = Math.floor(enhancedPage.height / BLOCK_SIDE);
  const missedBlocks = new Float32Array(columnCount * rowCount);
  // A block on the border lacks the neighbouring pixels for its gradients.
  for (let row = 1; row < rowCount - 1; row++) {
    for (let column = 1; column < columnCount - 1; column++) {
      if (measureStrokeEnergy(enhancedPage, column * BLOCK_SIDE, row * BLOCK_SIDE) < MIN_STROKE_ENERGY) continue;
      const center = { x: (column + 0.5) * BLOCK_SIDE, y: (row + 0.5) * BLOCK_SIDE };
      if (!lineBoxes.some((box) => containsPoint(box, center))) missedBlocks[row * columnCount + column] = 1;
    }
  }
  const areas = extractRegionBoxes(missedBlocks, columnCount, MIN_BLOCK_COUNT);
  return areas.map((area) => scaleBox(area, { x: BLOCK_SIDE, y: BLOCK_SIDE }));
}

import { containsPoint, scaleBox, type OrientedBox, type Point } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { extractRegionBoxes } from './region-boxes.js';

interface InkBlock {
  /** In the page's grid of blocks, row by row. */
  index: number;
  center: Point;
  energy: number;
}

const BLOCK_SIDE = 8;
/** About four digits of small print. A table's corner fills up to four blocks. */
const MIN_BLOCK_COUNT = 8;
const MIN_STROKE_ENERGY = 1200;
/** A larger area is a security pattern or a picture. Print on it stands out by its darker strokes. */
const MIN_PATTERN_SIZE = 380 * BLOCK_SIDE ** 2;
const MIN_ENERGY_ON_PATTERN = 3000;
/** A narrower box can be two digits in the middle of a number that runs across the page's text. */
const MIN_WORD_ASPECT_RATIO = 1.5;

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

function listInkBlocks(enhancedPage: GreyImage): InkBlock[] {
  const columnCount = Math.floor(enhancedPage.width / BLOCK_SIDE);
  const rowCount = Math.floor(enhancedPage.height / BLOCK_SIDE);
  const blocks: InkBlock[] = [];
  // A block on the border lacks the neighbouring pixels for its gradients.
  for (let row = 1; row < rowCount - 1; row++) {
    for (let column = 1; column < columnCount - 1; column++) {
      const energy = measureStrokeEnergy(enhancedPage, column * BLOCK_SIDE, row * BLOCK_SIDE);
      if (energy < MIN_STROKE_ENERGY) continue;
      const center = { x: (column + 0.5) * BLOCK_SIDE, y: (row + 0.5) * BLOCK_SIDE };
      blocks.push({ index: row * columnCount + column, center, energy });
    }
  }
  return blocks;
}

/** Fits a box, in the page's pixels, to each group of adjacent blocks. */
function groupBlocks({ width, height }: GreyImage, blocks: InkBlock[]): OrientedBox[] {
  const columnCount = Math.floor(width / BLOCK_SIDE);
  const grid = new Float32Array(columnCount * Math.floor(height / BLOCK_SIDE));
  for (const { index } of blocks) grid[index] = 1;
  const areas = extractRegionBoxes(grid, columnCount, MIN_BLOCK_COUNT);
  return areas.map((area) => scaleBox(area, { x: BLOCK_SIDE, y: BLOCK_SIDE }));
}

function isInsideAny(boxes: OrientedBox[], { center }: { center: Point }): boolean {
  return boxes.some((box) => containsPoint(box, center));
}

/** The detection model often ignores a seal and the text around it. Finds glyph-like ink outside `lineBoxes`. */
export function findMissedAreas(enhancedPage: GreyImage, lineBoxes: OrientedBox[]): OrientedBox[] {
  const wordBoxes = lineBoxes.filter(({ width, height }) => width >= MIN_WORD_ASPECT_RATIO * height);
  const blocks = listInkBlocks(enhancedPage).filter((block) => !isInsideAny(wordBoxes, block));
  // Blocks in a narrower box join an area's parts, but do not count towards its size.
  const missedBlocks = blocks.filter((block) => !isInsideAny(lineBoxes, block));
  const areas = groupBlocks(enhancedPage, blocks).filter(
    (area) => missedBlocks.filter(({ center }) => containsPoint(area, center)).length >= MIN_BLOCK_COUNT,
  );

  const patterns = areas.filter(({ width, height }) => width * height >= MIN_PATTERN_SIZE);
  const darkBlocks = missedBlocks.filter(
    (block) => block.energy >= MIN_ENERGY_ON_PATTERN && isInsideAny(patterns, block),
  );
  return [...areas, ...groupBlocks(enhancedPage, darkBlocks)];
}

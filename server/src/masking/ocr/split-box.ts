import { sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { computeSum } from '../statistics.js';
import { cropLine, measureColumnContrasts } from './crop-line.js';

// These are measured in line heights.
const MAX_PIECE_WIDTH = 9;
const MIN_PIECE_WIDTH = 2.5;

const COLUMNS_PER_HEIGHT = 16;
/** About the width of a space. */
const GAP_COLUMN_COUNT = 4;

/** The offset from the centre of `box` to the middle of its space-wide window with the least contrast. */
function findGapOffset(page: GreyImage, box: OrientedBox): number {
  const crop = cropLine(page, box, Math.ceil((COLUMNS_PER_HEIGHT * box.width) / box.height));
  const columns = measureColumnContrasts(crop);
  const contrasts = columns
    .slice(GAP_COLUMN_COUNT - 1)
    .map((_, index) => computeSum(columns.slice(index, index + GAP_COLUMN_COUNT)));
  const gapIndex = contrasts.indexOf(Math.min(...contrasts));
  return ((gapIndex + GAP_COLUMN_COUNT / 2) / crop.width - 0.5) * box.width;
}

/** Cuts a long line between its words, into pieces in reading order. */
export function splitBox(page: GreyImage, box: OrientedBox): OrientedBox[] {
  if (box.width <= MAX_PIECE_WIDTH * box.height) return [box];
  const end = box.width / 2;
  const margin = MIN_PIECE_WIDTH * box.height;
  const gap = findGapOffset(page, sliceBox(box, margin - end, end - margin));
  return [sliceBox(box, -end, gap), sliceBox(box, gap, end)].flatMap((piece) => splitBox(page, piece));
}

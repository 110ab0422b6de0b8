import { sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine, measureColumnBrightness } from '../ocr/crop-line.js';

const MASK_WIDTH_IN_PITCHES = 6.4;
const SEARCH_RADIUS_IN_PITCHES = 0.3;
const SEARCH_COLUMN_COUNT = 16;
/** Breaks ties between equally blank columns in favour of the estimate. */
const PENALTY_PER_COLUMN = 5;

/** Moves the start of `mask` into the gap after the seventh digit, which the model's positions only approximate. */
export function snapMask(page: GreyImage, mask: OrientedBox): OrientedBox {
  const start = -mask.width / 2;
  const radius = (SEARCH_RADIUS_IN_PITCHES * mask.width) / MASK_WIDTH_IN_PITCHES;
  const crop = cropLine(page, sliceBox(mask, start - radius, start + radius), SEARCH_COLUMN_COUNT);
  const costs = measureColumnBrightness(crop).map(
    (brightness, column) => PENALTY_PER_COLUMN * Math.abs(column - SEARCH_COLUMN_COUNT / 2) - brightness,
  );
  const gapColumn = costs.indexOf(Math.min(...costs));
  return sliceBox(mask, start - radius + (2 * radius * (gapColumn + 0.5)) / SEARCH_COLUMN_COUNT, mask.width / 2);
}

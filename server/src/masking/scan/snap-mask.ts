import { sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine, measureColumnContrasts } from '../ocr/crop-line.js';

// These are measured in digit pitches.
const MASK_WIDTH = 6.4;
/** The estimate leans towards the seventh digit, for masks that are not snapped. */
const EXPECTED_SHIFT = 0.04;

const COLUMNS_PER_PITCH = 26;
/** In grey levels per pitch. It keeps a seal's stroke or a box's rule in the gap from pushing the mask onto a digit. */
const SHIFT_PENALTY = 700;
/** In pixels. The mask's anti-aliased edge matters where a digit is only a few pixels wide. */
const EDGE_BLUR = 0.4;

/** Moves the start of `mask` into the gap after the seventh digit, which the model's positions only approximate. */
export function snapMask(page: GreyImage, mask: OrientedBox): OrientedBox {
  const start = -mask.width / 2;
  const pitch = mask.width / MASK_WIDTH;
  // The crop includes both digits, which set the scale of its contrast.
  const crop = cropLine(page, sliceBox(mask, start - pitch, start + pitch), 2 * COLUMNS_PER_PITCH);
  const getShift = (column: number): number => (column + 0.5) / COLUMNS_PER_PITCH - 1;
  const costs = measureColumnContrasts(crop).map(
    (contrast, column) => contrast + SHIFT_PENALTY * Math.abs(getShift(column) - EXPECTED_SHIFT),
  );
  const gap = start + getShift(costs.indexOf(Math.min(...costs))) * pitch;
  return sliceBox(mask, gap - EDGE_BLUR, mask.width / 2);
}

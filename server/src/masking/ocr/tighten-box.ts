import { toPagePoint, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { computeMean, computeMedian } from '../statistics.js';
import { CROP_HEIGHT, cropLine, getNaturalCropWidth } from './crop-line.js';

const SEARCH_HEIGHT_RATIO = 1.2;
const INK_ROW_THRESHOLD = 0.3;
const MIN_INK_ROW_COUNT = CROP_HEIGHT / 5;
const MIN_PAPER_BRIGHTNESS = 100;
const BOX_TO_INK_HEIGHT_RATIO = 1.5;

/** Sums each row's horizontal gradient, which is high across glyphs and zero along a table's rule. */
function measureRowActivity({ pixels, width, height }: GreyImage): number[] {
  return Array.from({ length: height }, (_, row) => {
    let activity = 0;
    for (let index = row * width + 1; index < (row + 1) * width; index++) {
      activity += Math.abs((pixels[index] ?? 0) - (pixels[index - 1] ?? 0));
    }
    return activity;
  });
}

/** A line that strikes the text out has no activity either, but is dark. */
function isLightRow({ pixels, width }: GreyImage, row: number): boolean {
  return computeMean([...pixels.subarray(row * width, (row + 1) * width)]) >= MIN_PAPER_BRIGHTNESS;
}

/** The detector's margin varies with text size. This gives every line the same margin above and below its ink. */
export function tightenBox(page: GreyImage, box: OrientedBox): OrientedBox {
  const searchBox = { ...box, height: SEARCH_HEIGHT_RATIO * box.height };
  const crop = cropLine(page, searchBox, Math.ceil(getNaturalCropWidth(searchBox) / 2));
  const activities = measureRowActivity(crop);
  const middleRow = CROP_HEIGHT / 2;
  const noise = Math.min(...activities);
  const threshold = noise + INK_ROW_THRESHOLD * (computeMedian(activities.slice(middleRow - 6, middleRow + 6)) - noise);

  const isBlank = (activity: number, row: number): boolean => activity < threshold && isLightRow(crop, row);
  const topRow = activities.findLastIndex((activity, row) => row < middleRow && isBlank(activity, row)) + 1;
  const bottomRow = activities.findIndex((activity, row) => row >= middleRow && isBlank(activity, row));
  const rowHeight = searchBox.height / CROP_HEIGHT;
  if (topRow === 0 || bottomRow - topRow < MIN_INK_ROW_COUNT) return box;
  return {
    ...box,
    center: toPagePoint(box, { x: 0, y: ((topRow + bottomRow) / 2 - middleRow) * rowHeight }),
    height: BOX_TO_INK_HEIGHT_RATIO * (bottomRow - topRow) * rowHeight,
  };
}

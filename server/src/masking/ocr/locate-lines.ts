import { reverseBox, type OrientedBox } from '../geometry.js';
import { openRawImage, toGreyImage, type GreyImage } from '../image.js';
import { computeMedian, computeSum } from '../statistics.js';
import { detectLines, MIN_ASPECT_RATIO, type Detection } from './detect-lines.js';
import type { OcrModels } from './models.js';
import { tightenBox } from './tighten-box.js';

const COARSE_SIDE = 896;
const FINE_SIDE = 1536;
/** In the detector's pixels. It starts to miss lines below this height. */
const MIN_RELIABLE_LINE_HEIGHT = 11;
const MIN_RELIABLE_LINE_COUNT = 4;
const MIN_LINE_ASPECT_RATIO = 2.2;

/** A short box holds a word of two syllables, or the few digits of a number that stick out from under a seal. */
export function isShortBox(box: OrientedBox): boolean {
  return box.width < MIN_LINE_ASPECT_RATIO * box.height;
}

/** The angle along which most text runs. Averaging doubled angles makes opposite directions count as the same. */
function computeTextAxis(boxes: OrientedBox[]): number {
  const x = computeSum(boxes.map((box) => (box.width - box.height) * Math.cos(2 * box.angle)));
  const y = computeSum(boxes.map((box) => (box.width - box.height) * Math.sin(2 * box.angle)));
  return Math.atan2(y, x) / 2;
}

/** The detector misses vertical lines far more often than horizontal ones. */
async function detectVerticalLines(models: OcrModels, page: GreyImage, longerSide: number): Promise<Detection> {
  const { boxes, missedAreas } = await detectLines(
    models,
    await toGreyImage(openRawImage(page).rotate(90)),
    longerSide,
  );
  const rotateBack = (box: OrientedBox): OrientedBox => ({
    ...box,
    center: { x: box.center.y, y: page.height - box.center.x },
    angle: box.angle - Math.PI / 2,
  });
  return { boxes: boxes.map(rotateBack), missedAreas: missedAreas.map(rotateBack) };
}

function refineBoxes(page: GreyImage, { boxes, missedAreas }: Detection): Detection {
  const axis = computeTextAxis(boxes);
  const refinedBoxes = boxes
    .map((box) => tightenBox(page, Math.cos(box.angle - axis) < 0 ? reverseBox(box) : box))
    .filter((box) => box.width >= MIN_ASPECT_RATIO * box.height);
  return { boxes: refinedBoxes, missedAreas };
}

/**
 * Detects at a low resolution, and again only if the text turns out to be small, scarce or sideways. All boxes point
 * the same way, which may be backwards.
 */
export async function locateLines(models: OcrModels, page: GreyImage): Promise<Detection> {
  const detection = refineBoxes(page, await detectLines(models, page, COARSE_SIDE));
  const { boxes, missedAreas } = detection;
  const lineHeights = boxes.filter((box) => !isShortBox(box)).map(({ height }) => height);
  const lineHeight = (computeMedian(lineHeights) * COARSE_SIDE) / Math.max(page.width, page.height);
  // Small text that the detector missed leaves missed areas. A blurred page leaves none, and has no more to show.
  const mayHaveMissedLines = lineHeights.length < MIN_RELIABLE_LINE_COUNT && missedAreas.length > 0;
  const isReliable = !mayHaveMissedLines && lineHeight >= MIN_RELIABLE_LINE_HEIGHT;
  const isSideways = Math.abs(computeTextAxis(boxes)) > Math.PI / 4;
  if (isReliable && !isSideways) return detection;

  const detectAgain = isSideways ? detectVerticalLines : detectLines;
  return refineBoxes(page, await detectAgain(models, page, isReliable ? COARSE_SIDE : FINE_SIDE));
}

import { toBoxOffset, toPagePoint, type OrientedBox, type Point } from '../geometry.js';
import { openRawImage, toGreyImage, type GreyImage } from '../image.js';
import { computeMean } from '../statistics.js';
import { enhancePage } from './enhance-page.js';
import { findInkArea } from './find-ink-area.js';
import { measureBlocks } from './measure-blocks.js';
import { runModel, type OcrModels } from './models.js';

const MODEL_STRIDE = 32;
const TEXT_PROBABILITY_THRESHOLD = 0.2;
const MIN_REGION_PIXEL_COUNT = 16;
/** The model marks a shrunken core of each line; this is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.6;

/** Returns the 4-connected regions above the threshold, and clears them from `probabilities`. */
function extractRegions(probabilities: Float32Array, width: number): Point[][] {
  const regions: Point[][] = [];
  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    if ((probabilities[seedIndex] ?? 0) < TEXT_PROBABILITY_THRESHOLD) continue;
    const region: Point[] = [];
    const stack = [seedIndex];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if ((probabilities[index] ?? 0) < TEXT_PROBABILITY_THRESHOLD) continue;
      probabilities[index] = 0;
      const x = index % width;
      region.push({ x, y: Math.floor(index / width) });
      stack.push(index - width, index + width);
      if (x > 0) stack.push(index - 1);
      if (x < width - 1) stack.push(index + 1);
    }
    if (region.length >= MIN_REGION_PIXEL_COUNT) regions.push(region);
  }
  return regions;
}

function computeRange(values: number[]): { middle: number; length: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, length: max - min };
}

/** Fits a box along the principal axis of `points`. */
function fitBox(points: Point[], pixelSize: number): OrientedBox {
  const center = { x: computeMean(points.map(({ x }) => x)), y: computeMean(points.map(({ y }) => y)) };
  const covariance = computeMean(points.map(({ x, y }) => (x - center.x) * (y - center.y)));
  const varianceGap = computeMean(points.map(({ x, y }) => (x - center.x) ** 2 - (y - center.y) ** 2));
  const axes = { center, width: 0, height: 0, angle: Math.atan2(2 * covariance, varianceGap) / 2 };

  const offsets = points.map((point) => toBoxOffset(axes, point));
  const along = computeRange(offsets.map(({ x }) => x));
  const across = computeRange(offsets.map(({ y }) => y));
  const width = along.length + pixelSize;
  const height = across.length + pixelSize;
  const growth = (UNCLIP_RATIO * width * height) / (width + height);
  return {
    center: toPagePoint(axes, { x: along.middle, y: across.middle }),
    width: width + growth,
    height: height + growth,
    angle: axes.angle,
  };
}

function getPadding(length: number): number {
  return Math.ceil(length / MODEL_STRIDE) * MODEL_STRIDE - length;
}

/** Finds text lines with the page scaled to `longerSide`. A box's angle may be wrong by 180°. */
export async function detectLines(models: OcrModels, page: GreyImage, longerSide: number): Promise<OrientedBox[]> {
  const scaled = await toGreyImage(openRawImage(page).resize(longerSide, longerSide, { fit: 'inside' }));
  const blocks = measureBlocks(scaled);
  const area = findInkArea(scaled, blocks);
  if (!area) return [];
  const enhanced = await enhancePage(scaled, blocks.brightest);
  const padding = { right: getPadding(area.width), bottom: getPadding(area.height), background: 'white' };
  const input = await toGreyImage(openRawImage(enhanced).extract(area).extend(padding));

  const toPagePixel = ({ x, y }: Point): Point => ({
    x: ((area.left + x + 0.5) * page.width) / scaled.width,
    y: ((area.top + y + 0.5) * page.height) / scaled.height,
  });
  const regions = extractRegions(await runModel(models, 'detection', input), input.width);
  return regions.map((region) => fitBox(region.map(toPagePixel), page.width / scaled.width));
}

import { toBoxOffset, toPagePoint, type OrientedBox, type Point } from '../geometry.js';
import { openRawImage, toGreyImage, type GreyImage } from '../image.js';
import { computeMean } from '../statistics.js';
import { runModel, type OcrModels } from './models.js';

const MODEL_STRIDE = 32;
const TEXT_PROBABILITY_THRESHOLD = 0.3;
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

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / MODEL_STRIDE)) * MODEL_STRIDE;
}

/** Finds text lines with the page scaled to `longerSide`. A box's angle may be wrong by 180°. */
export async function detectLines(models: OcrModels, page: GreyImage, longerSide: number): Promise<OrientedBox[]> {
  const scale = longerSide / Math.max(page.width, page.height);
  const width = roundToStride(page.width * scale);
  const height = roundToStride(page.height * scale);
  const input = await toGreyImage(openRawImage(page).resize(width, height, { fit: 'fill' }));
  return extractRegions(await runModel(models, 'detection', input), width).map((region) => {
    const points = region.map(({ x, y }) => ({
      x: ((x + 0.5) * page.width) / width,
      y: ((y + 0.5) * page.height) / height,
    }));
    return fitBox(points, 1 / scale);
  });
}

import { toBoxOffset, toPagePoint, type OrientedBox } from '../geometry.js';
import { computeSum } from '../statistics.js';

/** Adjacent pixels of one row. A page has some 100,000 text pixels but only a few thousand runs. */
interface PixelRun {
  /** The centre of the run. */
  x: number;
  y: number;
  length: number;
}

const TEXT_PROBABILITY_THRESHOLD = 0.2;

function isText(probabilities: Float32Array, index: number): boolean {
  return (probabilities[index] ?? 0) >= TEXT_PROBABILITY_THRESHOLD;
}

/** Returns the 4-connected text pixels around `seedIndex`, and clears them from `probabilities`. */
function extractRegion(probabilities: Float32Array, width: number, seedIndex: number): PixelRun[] {
  const runs: PixelRun[] = [];
  const stack = [seedIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (!isText(probabilities, index)) continue;
    const rowStart = index - (index % width);
    let start = index;
    let end = index + 1;
    while (start > rowStart && isText(probabilities, start - 1)) start--;
    while (end < rowStart + width && isText(probabilities, end)) end++;
    probabilities.fill(0, start, end);
    runs.push({ x: (start + end) / 2 - rowStart, y: rowStart / width + 0.5, length: end - start });

    for (const rowOffset of [-width, width]) {
      for (let neighbor = start + rowOffset; neighbor < end + rowOffset; neighbor++) {
        const endsRun = neighbor === end + rowOffset - 1 || !isText(probabilities, neighbor + 1);
        if (endsRun && isText(probabilities, neighbor)) stack.push(neighbor);
      }
    }
  }
  return runs;
}

function countPixels(runs: PixelRun[]): number {
  return computeSum(runs.map(({ length }) => length));
}

/** An empty box at the pixels' centroid, along their principal axis. */
function computeAxes(runs: PixelRun[]): OrientedBox {
  const average = (getValue: (run: PixelRun) => number): number =>
    computeSum(runs.map((run) => run.length * getValue(run))) / countPixels(runs);
  const center = { x: average(({ x }) => x), y: average(({ y }) => y) };
  const covariance = average(({ x, y }) => (x - center.x) * (y - center.y));
  // The second term is the variance within a run.
  const varianceX = average(({ x, length }) => (x - center.x) ** 2 + (length ** 2 - 1) / 12);
  const varianceY = average(({ y }) => (y - center.y) ** 2);
  return { center, width: 0, height: 0, angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2 };
}

function computeRange(values: number[]): { middle: number; length: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, length: max - min + 1 };
}

function fitBox(runs: PixelRun[]): OrientedBox {
  const axes = computeAxes(runs);
  const endOffsets = runs.flatMap(({ x, y, length }) =>
    [-1, 1].map((side) => toBoxOffset(axes, { x: x + (side * (length - 1)) / 2, y })),
  );
  const along = computeRange(endOffsets.map(({ x }) => x));
  const across = computeRange(endOffsets.map(({ y }) => y));
  return {
    center: toPagePoint(axes, { x: along.middle, y: across.middle }),
    width: along.length,
    height: across.length,
    angle: axes.angle,
  };
}

/** Fits a box, in the map's pixels, to each region of a map of text probabilities. Clears `probabilities`. */
export function extractRegionBoxes(probabilities: Float32Array, width: number, minPixelCount: number): OrientedBox[] {
  const boxes: OrientedBox[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (!isText(probabilities, index)) continue;
    const runs = extractRegion(probabilities, width, index);
    if (countPixels(runs) >= minPixelCount) boxes.push(fitBox(runs));
  }
  return boxes;
}

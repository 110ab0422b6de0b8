import { expect, it } from 'vitest';
import { extractRegionBoxes } from '../../src/masking/ocr/region-boxes.js';

const SIDE = 100;

function extractFromMap(isText: (x: number, y: number) => boolean) {
  const map = Float32Array.from({ length: SIDE * SIDE }, (_, index) => +isText(index % SIDE, Math.floor(index / SIDE)));
  return extractRegionBoxes(map, SIDE, 16);
}

it('fits the box to a line of text', () => {
  const boxes = extractFromMap((x, y) => x >= 10 && x < 70 && y >= 20 && y < 26);
  expect(boxes).toMatchObject([{ center: { x: 40, y: 23 }, width: 60, height: 6, angle: 0 }]);
});

it('follows the slope of a skewed line', () => {
  const [box] = extractFromMap((x, y) => Math.abs(y - 20 - 0.3 * x) < 3);
  expect(box.angle).toBeCloseTo(Math.atan(0.3), 2);
});

it('joins strokes that meet only at their lower ends', () => {
  expect(extractFromMap((x, y) => (y < 30 && x % 20 < 4) || y === 30)).toHaveLength(1);
});

it('keeps text at the right edge apart from text at the left edge of the next row', () => {
  expect(extractFromMap((x, y) => (x < 20 || x >= 80) && y < 6)).toHaveLength(2);
});

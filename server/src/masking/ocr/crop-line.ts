import { toPagePoint, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';

/** The usual input height of the recognition model. */
export const CROP_HEIGHT = 48;
/** Bounds the time of one model call, which cannot be interrupted. */
const MAX_CROP_WIDTH = 3600;
const GLYPH_MARGIN = CROP_HEIGHT / 8;
const MIN_CONTRAST = 8;

/** Keeps a coordinate before the last pixel's centre, so that it has a pixel on both sides. */
function clampCoordinate(coordinate: number, length: number): number {
  if (coordinate < 0) return 0;
  return coordinate < length - 1 ? coordinate : length - 1.001;
}

function sampleBilinear({ pixels, width, height }: GreyImage, pageX: number, pageY: number): number {
  const x = clampCoordinate(pageX - 0.5, width);
  const y = clampCoordinate(pageY - 0.5, height);
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const rightWeight = x - column;
  const bottomWeight = y - row;
  const top = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const bottom = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return top * (1 - bottomWeight) + bottom * bottomWeight;
}

function findPercentile(histogram: Uint32Array, pixelCount: number, share: number): number {
  let cumulativeCount = 0;
  let value = -1;
  while (cumulativeCount < share * pixelCount) cumulativeCount += histogram[++value] ?? 0;
  return value;
}

/** Makes faded, shaded and light-on-dark text read like black print on white, in place. */
function normalizeContrast(pixels: Uint8Array): void {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) {
    const value = pixels[index] ?? 0;
    histogram[value] = (histogram[value] ?? 0) + 1;
  }
  const getPercentile = (share: number): number => findPercentile(histogram, pixels.length, share);
  const isLightOnDark = getPercentile(0.98) - getPercentile(0.5) > 3 * (getPercentile(0.5) - getPercentile(0.02));
  const ink = getPercentile(isLightOnDark ? 0.98 : 0.02);
  const paper = getPercentile(isLightOnDark ? 0.1 : 0.9);
  const gain = (isLightOnDark ? -255 : 255) / Math.max(Math.abs(paper - ink), MIN_CONTRAST);
  const levels = new Uint8ClampedArray(256);
  for (let value = 0; value < 256; value++) levels[value] = (value - ink) * gain;
  for (let index = 0; index < pixels.length; index++) pixels[index] = levels[pixels[index] ?? 0] ?? 0;
}

/** Resamples `box` to an upright image of `width` by `height` pixels. */
export function cropLine(page: GreyImage, box: OrientedBox, width: number, height = CROP_HEIGHT): GreyImage {
  const columnStep = box.width / width;
  const stepX = columnStep * Math.cos(box.angle);
  const stepY = columnStep * Math.sin(box.angle);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = toPagePoint(box, {
      x: (columnStep - box.width) / 2,
      y: ((row + 0.5) / height - 0.5) * box.height,
    });
    for (let column = 0; column < width; column++) {
      pixels[row * width + column] = sampleBilinear(page, start.x + column * stepX, start.y + column * stepY);
    }
  }
  normalizeContrast(pixels);
  return { pixels, width, height, channels: 1 };
}

/** The crop width that keeps the box's proportions, up to `MAX_CROP_WIDTH`. */
export function getNaturalCropWidth(box: OrientedBox): number {
  return Math.min(Math.round((CROP_HEIGHT * box.width) / box.height), MAX_CROP_WIDTH);
}

/** The least result of `measureColumnContrasts` for a column that crosses a glyph. */
export const MIN_INK_CONTRAST = 110;

/** For each column, the difference between its lightest and darkest pixel within the height of the glyphs. */
export function measureColumnContrasts({ pixels, width }: GreyImage): number[] {
  return Array.from({ length: width }, (_, column) => {
    let lightest = 0;
    let darkest = 255;
    for (let row = GLYPH_MARGIN; row < CROP_HEIGHT - GLYPH_MARGIN; row++) {
      lightest = Math.max(lightest, pixels[row * width + column] ?? 0);
      darkest = Math.min(darkest, pixels[row * width + column] ?? 0);
    }
    return lightest - darkest;
  });
}

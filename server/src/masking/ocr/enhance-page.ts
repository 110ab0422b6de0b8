import { openRawImage, toGreyImage, type GreyImage } from '../image.js';
import { computeMedian } from '../statistics.js';
import type { BlockStatistics } from './measure-blocks.js';

/** Contrasts, as shares of the paper's brightness, that become white and black. */
const NOISE_CONTRAST = 0.035;
const FULL_CONTRAST = 0.6;
const MIN_PAPER_BRIGHTNESS = 40;
/** In grey levels. It keeps faint ink, such as a card's security pattern, lighter than print. */
const MAX_FAINT_INK_DARKNESS = 130;
const DARKNESS_PER_NOISE_LEVEL = 35;

function clampToRange(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

function enhanceValue(value: number, paperValue: number): number {
  const contrast = (paperValue - value) / Math.max(paperValue, MIN_PAPER_BRIGHTNESS);
  const ink = clampToRange((contrast - NOISE_CONTRAST) / FULL_CONTRAST, 1);
  // The square root lifts faint ink; averaging it with the linear value keeps blurred edges thin.
  return 255 * (1 - (ink + Math.sqrt(ink)) / 2);
}

/** `enhanceValue`, indexed by `256 * paperValue + value`. */
const ENHANCED_VALUES = Uint8Array.from({ length: 256 * 256 }, (_, index) => enhanceValue(index % 256, index >> 8));

/**
 * Ink below `NOISE_CONTRAST` is readable on a clean page. Indexed by how much darker a pixel is than its surroundings,
 * this table darkens it in proportion to how far that exceeds the page's own noise.
 */
function buildFaintInkValues(blockRanges: GreyImage): Uint8Array {
  const noise = Math.max(computeMedian([...blockRanges.pixels]) / 2, 1);
  const getDarkness = (depth: number): number => DARKNESS_PER_NOISE_LEVEL * (depth / noise - 1);
  return Uint8Array.from({ length: 256 }, (_, depth) => 255 - clampToRange(getDarkness(depth), MAX_FAINT_INK_DARKNESS));
}

function upscaleBlocks(blocks: GreyImage, { width, height }: GreyImage): Promise<GreyImage> {
  return toGreyImage(openRawImage(blocks).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/** Makes the paper white whatever the lighting, and darkens faint ink. */
export async function enhancePage(image: GreyImage, blocks: BlockStatistics): Promise<GreyImage> {
  const faintInkValues = buildFaintInkValues(blocks.range);
  const paper = await upscaleBlocks(blocks.brightest, image);
  // At a shadow's edge, a block's brightest value is off by more than faint ink's depth. Its mean is not.
  const surroundings = await upscaleBlocks(blocks.mean, image);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const value = image.pixels[index] ?? 0;
    const inkValue = ENHANCED_VALUES[256 * (paper.pixels[index] ?? 0) + value] ?? 0;
    const faintInkValue = faintInkValues[Math.max((surroundings.pixels[index] ?? 0) - value, 0)] ?? 0;
    pixels[index] = Math.min(inkValue, faintInkValue);
  }
  return { ...image, pixels };
}

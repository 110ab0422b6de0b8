import { openRawImage, toGreyImage, type GreyImage } from '../image.js';

/** Contrasts, as shares of the paper's brightness, that become white and black. */
const NOISE_CONTRAST = 0.035;
const FULL_CONTRAST = 0.6;
const MIN_PAPER_BRIGHTNESS = 40;

function enhanceValue(value: number, paperValue: number): number {
  const contrast = (paperValue - value) / Math.max(paperValue, MIN_PAPER_BRIGHTNESS);
  const ink = Math.min(Math.max(contrast - NOISE_CONTRAST, 0) / FULL_CONTRAST, 1);
  // The square root lifts faint ink; averaging it with the linear value keeps blurred edges thin.
  return 255 * (1 - (ink + Math.sqrt(ink)) / 2);
}

/** `enhanceValue`, indexed by `256 * paperValue + value`. */
const ENHANCED_VALUES = Uint8Array.from({ length: 256 * 256 }, (_, index) => enhanceValue(index % 256, index >> 8));

/** Makes the paper white whatever the lighting, and darkens faint ink. `paperBlocks` is the paper's brightness in each block. */
export async function enhancePage(image: GreyImage, paperBlocks: GreyImage): Promise<GreyImage> {
  const paper = await toGreyImage(
    openRawImage(paperBlocks).resize(image.width, image.height, { fit: 'fill', kernel: 'linear' }),
  );
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = ENHANCED_VALUES[256 * (paper.pixels[index] ?? 0) + (image.pixels[index] ?? 0)] ?? 0;
  }
  return { ...image, pixels };
}

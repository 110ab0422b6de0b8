import { openRawImage, toGreyImage, type GreyImage } from '../image.js';

/** Wider than a stroke, so that every block shows some paper. */
const BLOCK_SIDE = 12;
/** Contrasts, as shares of the paper's brightness, that become white and black. */
const NOISE_CONTRAST = 0.035;
const FULL_CONTRAST = 0.6;
const MIN_PAPER_BRIGHTNESS = 40;

/** Takes the brightest pixel of each block as the paper's brightness there. */
function estimatePaper(image: GreyImage): Promise<GreyImage> {
  const width = Math.ceil(image.width / BLOCK_SIDE);
  const height = Math.ceil(image.height / BLOCK_SIDE);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const blockIndex = Math.floor(y / BLOCK_SIDE) * width + Math.floor(x / BLOCK_SIDE);
      pixels[blockIndex] = Math.max(pixels[blockIndex] ?? 0, image.pixels[y * image.width + x] ?? 0);
    }
  }
  const blocks = openRawImage({ pixels, width, height, channels: 1 });
  return toGreyImage(blocks.resize(image.width, image.height, { fit: 'fill', kernel: 'linear' }));
}

/** Makes the paper white whatever the lighting, and darkens faint ink. */
export async function enhancePage(image: GreyImage): Promise<GreyImage> {
  const paper = await estimatePaper(image);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const paperValue = paper.pixels[index] ?? 0;
    const contrast = (paperValue - (image.pixels[index] ?? 0)) / Math.max(paperValue, MIN_PAPER_BRIGHTNESS);
    const ink = Math.min(Math.max(contrast - NOISE_CONTRAST, 0) / FULL_CONTRAST, 1);
    // The square root lifts faint ink; averaging it with the linear value keeps blurred edges thin.
    pixels[index] = 255 * (1 - (ink + Math.sqrt(ink)) / 2);
  }
  return { ...image, pixels };
}

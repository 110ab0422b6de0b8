import type { GreyImage } from '../image.js';

/** Wider than a stroke, so that every block shows some paper. */
export const BLOCK_SIDE = 12;

/** Two images with one pixel for each block of a page. */
export interface BlockExtremes {
  brightest: GreyImage;
  darkest: GreyImage;
}

export function measureBlocks(page: GreyImage): BlockExtremes {
  const width = Math.ceil(page.width / BLOCK_SIDE);
  const height = Math.ceil(page.height / BLOCK_SIDE);
  const brightest = new Uint8Array(width * height);
  const darkest = new Uint8Array(width * height).fill(255);
  for (let y = 0; y < page.height; y++) {
    for (let x = 0; x < page.width; x++) {
      const blockIndex = Math.floor(y / BLOCK_SIDE) * width + Math.floor(x / BLOCK_SIDE);
      const value = page.pixels[y * page.width + x] ?? 0;
      brightest[blockIndex] = Math.max(brightest[blockIndex] ?? 0, value);
      darkest[blockIndex] = Math.min(darkest[blockIndex] ?? 0, value);
    }
  }
  return {
    brightest: { pixels: brightest, width, height, channels: 1 },
    darkest: { pixels: darkest, width, height, channels: 1 },
  };
}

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
    for (let column = 0; column < width; column++) {
      const blockIndex = Math.floor(y / BLOCK_SIDE) * width + column;
      const endIndex = y * page.width + Math.min((column + 1) * BLOCK_SIDE, page.width);
      for (let index = y * page.width + column * BLOCK_SIDE; index < endIndex; index++) {
        const value = page.pixels[index] ?? 0;
        if (value > (brightest[blockIndex] ?? 0)) brightest[blockIndex] = value;
        if (value < (darkest[blockIndex] ?? 0)) darkest[blockIndex] = value;
      }
    }
  }
  return {
    brightest: { pixels: brightest, width, height, channels: 1 },
    darkest: { pixels: darkest, width, height, channels: 1 },
  };
}

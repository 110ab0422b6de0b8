import type { GreyImage } from '../image.js';

/** Wider than a stroke, so that every block shows some paper. */
export const BLOCK_SIDE = 12;

/** Images with one pixel for each block of a page. */
export interface BlockStatistics {
  brightest: GreyImage;
  mean: GreyImage;
  /** The brightest value minus the darkest. */
  range: GreyImage;
}

function measureBlock(page: GreyImage, left: number, top: number): Record<keyof BlockStatistics, number> {
  const width = Math.min(BLOCK_SIDE, page.width - left);
  const height = Math.min(BLOCK_SIDE, page.height - top);
  let brightest = 0;
  let darkest = 255;
  let sum = 0;
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      const value = page.pixels[y * page.width + x] ?? 0;
      brightest = Math.max(brightest, value);
      darkest = Math.min(darkest, value);
      sum += value;
    }
  }
  return { brightest, mean: Math.round(sum / (width * height)), range: brightest - darkest };
}

export function measureBlocks(page: GreyImage): BlockStatistics {
  const width = Math.ceil(page.width / BLOCK_SIDE);
  const height = Math.ceil(page.height / BLOCK_SIDE);
  const blocks = Array.from({ length: width * height }, (_, index) =>
    measureBlock(page, (index % width) * BLOCK_SIDE, Math.floor(index / width) * BLOCK_SIDE),
  );
  const toImage = (name: keyof BlockStatistics): GreyImage => {
    return { pixels: new Uint8Array(blocks.map((block) => block[name])), width, height, channels: 1 };
  };
  return { brightest: toImage('brightest'), mean: toImage('mean'), range: toImage('range') };
}

import { toPagePoint, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';

/** The input height of the direction and recognition models. */
export const CROP_HEIGHT = 48;

function sampleBilinear({ pixels, width, height }: GreyImage, pageX: number, pageY: number): number {
  const x = Math.min(Math.max(pageX - 0.5, 0), width - 1);
  const y = Math.min(Math.max(pageY - 0.5, 0), height - 1);
  const index = Math.floor(y) * width + Math.floor(x);
  const rightWeight = x - Math.floor(x);
  const bottomWeight = y - Math.floor(y);
  const top = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const bottom = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return top * (1 - bottomWeight) + bottom * bottomWeight;
}

/** Maps the darkest 2% to black and the lightest 10% to white, so that faded and shaded text reads like print. */
function stretchContrast(pixels: Uint8Array): Uint8Array {
  const sorted = pixels.toSorted();
  const black = sorted[Math.floor(sorted.length * 0.02)] ?? 0;
  const white = sorted[Math.floor(sorted.length * 0.9)] ?? 255;
  const gain = 255 / Math.max(white - black, 8);
  return pixels.map((value) => Math.min(Math.max((value - black) * gain, 0), 255));
}

/** Resamples `box` to an upright image of `CROP_HEIGHT` by `width` pixels. */
export function cropLine(page: GreyImage, box: OrientedBox, width: number): GreyImage {
  const columnStep = box.width / width;
  const stepX = columnStep * Math.cos(box.angle);
  const stepY = columnStep * Math.sin(box.angle);
  const pixels = new Uint8Array(width * CROP_HEIGHT);
  for (let row = 0; row < CROP_HEIGHT; row++) {
    const start = toPagePoint(box, {
      x: (columnStep - box.width) / 2,
      y: ((row + 0.5) / CROP_HEIGHT - 0.5) * box.height,
    });
    for (let column = 0; column < width; column++) {
      pixels[row * width + column] = sampleBilinear(page, start.x + column * stepX, start.y + column * stepY);
    }
  }
  return { pixels: stretchContrast(pixels), width, height: CROP_HEIGHT, channels: 1 };
}

/** The crop width that keeps the box's proportions. */
export function getNaturalCropWidth(box: OrientedBox): number {
  return Math.round((CROP_HEIGHT * box.width) / box.height);
}

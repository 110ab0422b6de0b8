import type { SKRSContext2D } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';

/** Uncompressed pixels: interleaved RGB, or one channel. */
export interface RawImage<ChannelCount extends 1 | 3> {
  pixels: Uint8Array;
  width: number;
  height: number;
  channels: ChannelCount;
}

export type ColorImage = RawImage<3>;
export type GreyImage = RawImage<1>;

export function openRawImage({ pixels, width, height, channels }: ColorImage | GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels } });
}

/**
 * Copies the pixels of an opaque canvas. `canvas.data()` would be a view of native memory that is freed with the
 * canvas, and sharp reading it after that crashes the process.
 */
export function openCanvas(context: SKRSContext2D): Sharp {
  const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/** `pipeline` must have no alpha channel. */
export async function toColorImage(pipeline: Sharp): Promise<ColorImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: 3 };
}

export async function toGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: 1 };
}

/** Several times faster than sharp's colour conversion, which works in linear light. */
export function computeLuminance({ pixels, width, height }: ColorImage): GreyImage {
  const greyPixels = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < width * height; index++, offset += 3) {
    greyPixels[index] =
      (77 * (pixels[offset] ?? 0) + 151 * (pixels[offset + 1] ?? 0) + 28 * (pixels[offset + 2] ?? 0)) >> 8;
  }
  return { pixels: greyPixels, width, height, channels: 1 };
}

/** Takes each pixel's brightest channel, in which black print stays dark and a red or blue seal fades. */
export function fadeColoredInk({ pixels, width, height }: ColorImage): GreyImage {
  const greyPixels = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < width * height; index++, offset += 3) {
    greyPixels[index] = Math.max(pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0);
  }
  return { pixels: greyPixels, width, height, channels: 1 };
}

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

export async function toColorImage(pipeline: Sharp): Promise<ColorImage> {
  const { data, info } = await pipeline.flatten({ background: 'white' }).raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: 3 };
}

export async function toGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: 1 };
}

import { MAX_MEGAPIXELS } from '../limits.js';
import { UploadRefusal } from '../upload-refusal.js';

export interface ImageSize {
  width: number;
  height: number;
}

export const MAX_PIXEL_COUNT = MAX_MEGAPIXELS * 1e6;

export function assertWithinPixelLimit({ width, height }: ImageSize): void {
  if (width * height > MAX_PIXEL_COUNT) throw new UploadRefusal('tooManyPixels');
}

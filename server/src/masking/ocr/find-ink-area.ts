import type { Region } from 'sharp';
import type { GreyImage } from '../image.js';

const MAX_INK_VALUE = 200;
const MARGIN = 16;

/** The smallest region of an enhanced page that holds all its ink, or null for a blank page. */
export function findInkArea({ pixels, width, height }: GreyImage): Region | null {
  const firstIndex = pixels.findIndex((value) => value <= MAX_INK_VALUE);
  if (firstIndex < 0) return null;
  let minX = width;
  let maxX = 0;
  let lastIndex = firstIndex;
  for (let index = firstIndex; index < pixels.length; index++) {
    if ((pixels[index] ?? 0) > MAX_INK_VALUE) continue;
    minX = Math.min(minX, index % width);
    maxX = Math.max(maxX, index % width);
    lastIndex = index;
  }
  const left = Math.max(0, minX - MARGIN);
  const top = Math.max(0, Math.floor(firstIndex / width) - MARGIN);
  const bottom = Math.min(height, Math.floor(lastIndex / width) + MARGIN);
  return { left, top, width: Math.min(width, maxX + MARGIN) - left, height: bottom - top };
}

import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { OverlayOptions, Sharp } from 'sharp';
import { getCorners, type OrientedBox } from '../geometry.js';
import { MASK_TEXT } from '../number-pattern.js';

export interface PageImage {
  /** Upright and without metadata. */
  jpeg: Uint8Array;
  width: number;
  height: number;
}

type PageSize = Pick<PageImage, 'width' | 'height'>;

const MASK_COLOR = '#111111';
const JPEG_QUALITY = 88;

/** Strokes need no font, so the result is the same on every host. */
function drawAsterisks(context: SKRSContext2D, mask: OrientedBox): void {
  const pitch = Math.min(mask.width / MASK_TEXT.length, mask.height);
  const radius = 0.3 * Math.min(pitch, 0.7 * mask.height);
  context.strokeStyle = 'white';
  context.lineWidth = 0.4 * radius;
  context.lineCap = 'round';
  context.beginPath();
  for (let index = 0; index < MASK_TEXT.length; index++) {
    const x = (index + 0.5 - MASK_TEXT.length / 2) * pitch;
    for (const angle of [0, Math.PI / 3, -Math.PI / 3]) {
      context.moveTo(x - radius * Math.sin(angle), -radius * Math.cos(angle));
      context.lineTo(x + radius * Math.sin(angle), radius * Math.cos(angle));
    }
  }
  context.stroke();
}

function createOverlay(mask: OrientedBox, page: PageSize): OverlayOptions {
  const corners = getCorners(mask);
  const left = Math.max(0, Math.floor(Math.min(...corners.map(({ x }) => x))));
  const top = Math.max(0, Math.floor(Math.min(...corners.map(({ y }) => y))));
  const width = Math.max(1, Math.min(page.width, Math.ceil(Math.max(...corners.map(({ x }) => x)))) - left);
  const height = Math.max(1, Math.min(page.height, Math.ceil(Math.max(...corners.map(({ y }) => y)))) - top);

  const context = createCanvas(width, height).getContext('2d');
  context.translate(mask.center.x - left, mask.center.y - top);
  context.rotate(mask.angle);
  context.fillStyle = MASK_COLOR;
  context.fillRect(-mask.width / 2, -mask.height / 2, mask.width, mask.height);
  drawAsterisks(context, mask);
  const { data } = context.getImageData(0, 0, width, height);
  return { input: Buffer.from(data), raw: { width, height, channels: 4 }, left, top };
}

/** Replaces the pixels under `masks` and encodes the page. */
export async function paintMasks(page: Sharp, { width, height }: PageSize, masks: OrientedBox[]): Promise<PageImage> {
  const overlays = masks.map((mask) => createOverlay(mask, { width, height }));
  return { jpeg: await page.composite(overlays).jpeg({ quality: JPEG_QUALITY }).toBuffer(), width, height };
}

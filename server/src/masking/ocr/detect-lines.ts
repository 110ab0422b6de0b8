import type { OrientedBox } from '../geometry.js';
import { openRawImage, toGreyImage, type GreyImage } from '../image.js';
import { enhancePage } from './enhance-page.js';
import { findInkArea } from './find-ink-area.js';
import { measureBlocks } from './measure-blocks.js';
import { runModel, type OcrModels } from './models.js';
import { extractTextBoxes } from './text-regions.js';

const MODEL_STRIDE = 32;

function getPadding(length: number): number {
  return Math.ceil(length / MODEL_STRIDE) * MODEL_STRIDE - length;
}

/** Finds text lines with the page scaled to `longerSide`. A box's angle may be wrong by 180°. */
export async function detectLines(models: OcrModels, page: GreyImage, longerSide: number): Promise<OrientedBox[]> {
  const scaled = await toGreyImage(openRawImage(page).resize(longerSide, longerSide, { fit: 'inside' }));
  const blocks = measureBlocks(scaled);
  const area = findInkArea(scaled, blocks);
  if (!area) return [];
  const enhanced = await enhancePage(scaled, blocks.brightest);
  const padding = { right: getPadding(area.width), bottom: getPadding(area.height), background: 'white' };
  const input = await toGreyImage(openRawImage(enhanced).extract(area).extend(padding));

  const scaleX = page.width / scaled.width;
  const scaleY = page.height / scaled.height;
  const boxes = extractTextBoxes(await runModel(models, 'detection', input), input.width);
  return boxes.map(({ center, width, height, angle }) => ({
    center: { x: (area.left + center.x) * scaleX, y: (area.top + center.y) * scaleY },
    width: width * scaleX,
    height: height * scaleX,
    angle,
  }));
}

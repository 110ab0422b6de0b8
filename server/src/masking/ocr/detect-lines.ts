import { scaleBox, type OrientedBox } from '../geometry.js';
import { openRawImage, toGreyImage, type GreyImage } from '../image.js';
import { enhancePage } from './enhance-page.js';
import { findInkArea } from './find-ink-area.js';
import { findMissedAreas } from './find-missed-areas.js';
import { measureBlocks } from './measure-blocks.js';
import { runModel, type OcrModels } from './models.js';
import { extractRegionBoxes } from './region-boxes.js';

export interface Detection {
  boxes: OrientedBox[];
  /** Glyph-like ink in which the model found no line. */
  missedAreas: OrientedBox[];
}

/** A narrower box holds at most two digits. */
export const MIN_ASPECT_RATIO = 1.2;

const MODEL_STRIDE = 32;
const MIN_REGION_PIXEL_COUNT = 16;
/** The model marks a shrunken core of each line; this is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.6;

function unclipBox(box: OrientedBox): OrientedBox {
  const growth = (UNCLIP_RATIO * box.width * box.height) / (box.width + box.height);
  return { ...box, width: box.width + growth, height: box.height + growth };
}

function getPadding(length: number): number {
  return Math.ceil(length / MODEL_STRIDE) * MODEL_STRIDE - length;
}

/** Finds text lines with the page scaled to `longerSide`. A box's angle may be wrong by 180°. */
export async function detectLines(models: OcrModels, page: GreyImage, longerSide: number): Promise<Detection> {
  const scaled = await toGreyImage(openRawImage(page).resize(longerSide, longerSide, { fit: 'inside' }));
  const blocks = measureBlocks(scaled);
  const area = findInkArea(scaled, blocks);
  if (!area) return { boxes: [], missedAreas: [] };
  const enhanced = await enhancePage(scaled, blocks);
  const padding = { right: getPadding(area.width), bottom: getPadding(area.height), background: 'white' };
  const input = await toGreyImage(openRawImage(enhanced).extract(area).extend(padding));

  const probabilities = await runModel(models, 'detection', input);
  const boxes = extractRegionBoxes(probabilities, input.width, MIN_REGION_PIXEL_COUNT).map(unclipBox);
  const lineBoxes = boxes.filter((box) => box.width >= MIN_ASPECT_RATIO * box.height);
  const scale = { x: page.width / scaled.width, y: page.height / scaled.height };
  const toPageBox = (box: OrientedBox): OrientedBox => scaleBox(box, scale, { x: area.left, y: area.top });
  return { boxes: boxes.map(toPageBox), missedAreas: findMissedAreas(input, lineBoxes).map(toPageBox) };
}

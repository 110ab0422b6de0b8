import { reverseBox, sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine } from './crop-line.js';
import { runModel, type OcrModels } from './models.js';

/** The input width of the direction model. */
const CROP_WIDTH = 192;
/** In line heights: about the width of a resident number, and the most that the model's input holds legibly. */
const SAMPLE_WIDTH = 6;
/** The model errs on about one line in ten, so a direction must lead by this many lines. */
const DECISIVE_LEAD = 3.5;

function getDistanceFromSampleShape(box: OrientedBox): number {
  return Math.abs(box.width / box.height - SAMPLE_WIDTH);
}

/** Returns a value from 1, for text that reads along `box.angle`, to -1 for text that is upside down. */
async function classifyDirection(models: OcrModels, page: GreyImage, box: OrientedBox): Promise<number> {
  const halfWidth = Math.min(box.width, SAMPLE_WIDTH * box.height) / 2;
  const crop = cropLine(page, sliceBox(box, -halfWidth, halfWidth), CROP_WIDTH);
  const [uprightProbability = 0, upsideDownProbability = 0] = await runModel(models, 'direction', crop);
  return uprightProbability - upsideDownProbability;
}

/** Turns `boxes`, which all point the same way, to the direction in which most of the page reads. */
export async function orientLines(models: OcrModels, page: GreyImage, boxes: OrientedBox[]): Promise<OrientedBox[]> {
  let uprightLead = 0;
  for (const box of boxes.toSorted((a, b) => getDistanceFromSampleShape(a) - getDistanceFromSampleShape(b))) {
    uprightLead += await classifyDirection(models, page, box);
    if (Math.abs(uprightLead) >= DECISIVE_LEAD) break;
  }
  return uprightLead >= 0 ? boxes : boxes.map(reverseBox);
}

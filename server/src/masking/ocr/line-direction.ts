import { reverseBox, sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { computeSum } from '../statistics.js';
import { cropLine } from './crop-line.js';
import { runModel, type OcrModels } from './models.js';

const CROP_WIDTH = 192;
const CROP_ASPECT_RATIO = 4;

/** Turns boxes by 180° where needed, so that all point the same way along the page's text axis. */
export function alignBoxes(boxes: OrientedBox[]): OrientedBox[] {
  // Averaging doubled angles makes opposite directions count as the same axis.
  const x = computeSum(boxes.map((box) => (box.width - box.height) * Math.cos(2 * box.angle)));
  const y = computeSum(boxes.map((box) => (box.width - box.height) * Math.sin(2 * box.angle)));
  const axis = Math.atan2(y, x) / 2;
  return boxes.map((box) => (Math.cos(box.angle - axis) < 0 ? reverseBox(box) : box));
}

/** The direction model is reliable on digits and close to random on Hangul. */
export async function isLikelyReversed(models: OcrModels, page: GreyImage, box: OrientedBox): Promise<boolean> {
  const sampleWidth = Math.min(box.width, CROP_ASPECT_RATIO * box.height);
  const sample = sliceBox(box, -sampleWidth / 2, sampleWidth / 2);
  const [, reversedProbability = 0] = await runModel(models, 'direction', cropLine(page, sample, CROP_WIDTH));
  return reversedProbability > 0.5;
}

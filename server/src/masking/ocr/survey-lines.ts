import { reverseBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import type { OcrModels } from './models.js';
import { recognizeLine } from './recognize-line.js';
import { countConfidentDigits, type TextLine } from './text-line.js';

/** The survey only has to notice a number; each one is read again at full width. */
const WIDTH_SCALE = 0.66;
/** One direction must lead by this many confident digits before the other is no longer tried. */
const DECISIVE_DIGIT_COUNT = 6;
const TYPICAL_NUMBER_ASPECT_RATIO = 7;

function getDistanceFromNumberShape(box: OrientedBox): number {
  return Math.abs(box.width / box.height - TYPICAL_NUMBER_ASPECT_RATIO);
}

/** Reads every box with the digit model: both ways until the page's direction is clear, then in that direction. */
export async function surveyLines(models: OcrModels, page: GreyImage, boxes: OrientedBox[]): Promise<TextLine[]> {
  const forwardLines: TextLine[] = [];
  const reversedLines: TextLine[] = [];
  let forwardLead = 0;
  for (const box of boxes.toSorted((a, b) => getDistanceFromNumberShape(a) - getDistanceFromNumberShape(b))) {
    const forward = forwardLead > -DECISIVE_DIGIT_COUNT && (await recognizeLine(models, page, box, WIDTH_SCALE));
    const reversed =
      forwardLead < DECISIVE_DIGIT_COUNT && (await recognizeLine(models, page, reverseBox(box), WIDTH_SCALE));
    if (forward) forwardLines.push(forward);
    if (reversed) reversedLines.push(reversed);
    if (forward && reversed) forwardLead += countConfidentDigits(forward) - countConfidentDigits(reversed);
  }
  return forwardLead >= 0 ? forwardLines : reversedLines;
}

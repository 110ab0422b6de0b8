import { containsPoint, sliceBox, type OrientedBox } from '../geometry.js';
import { mixChannels, RED_ONLY, type ColorImage, type GreyImage } from '../image.js';
import type { OcrModels } from '../ocr/models.js';
import { recognizeKorean } from '../ocr/recognize-korean.js';
import { recognizeLine, REDUCED_SCALE } from '../ocr/recognize-line.js';
import type { TextLine } from '../ocr/text-line.js';
import type { Fragment } from '../rules/fragments.js';
import { explainsDigits } from '../rules/known-formats.js';
import { findNumbers, type ResidentNumber } from '../rules/numbers.js';

export interface Page {
  color: ColorImage;
  grey: GreyImage;
}

// These are measured in line heights.
const NARROW_MARGIN = 0.8;
const WIDE_MARGIN = 6;

function widenBox(box: OrientedBox, marginInHeights: number): OrientedBox {
  const halfWidth = box.width / 2 + marginInHeights * box.height;
  return sliceBox(box, -halfWidth, halfWidth);
}

function findOverlappingNumbers(line: TextLine, box: OrientedBox): ResidentNumber[] {
  return findNumbers(line).filter(
    (number) => containsPoint(number.box, box.center) || containsPoint(box, number.box.center),
  );
}

/**
 * Reads a fragment again in increasingly costly ways. Returns the numbers that it belongs to, an empty list if it is
 * something else, or null if it stays in doubt.
 */
export async function resolveFragment(
  models: OcrModels,
  page: Page,
  { box, digitCount }: Fragment,
): Promise<ResidentNumber[] | null> {
  const narrowBox = widenBox(box, NARROW_MARGIN);
  const line = await recognizeLine(models, page.grey, narrowBox);
  const numbers = findOverlappingNumbers(line, box);
  if (numbers.length > 0) return numbers;
  if (explainsDigits(line.text, digitCount)) return [];
  if (explainsDigits((await recognizeKorean(models, page.grey, narrowBox)).text, digitCount)) return [];

  // These readings can only find a number: a wide crop reaches neighbouring values, whose formats prove nothing.
  const wideBox = widenBox(box, WIDE_MARGIN);
  const attempts = [
    // A smaller crop makes soft edges sharper.
    () => recognizeLine(models, page.grey, narrowBox, REDUCED_SCALE),
    () => recognizeLine(models, page.grey, wideBox),
    // A red seal is invisible in the red channel.
    () => recognizeLine(models, mixChannels(page.color, RED_ONLY), wideBox),
  ];
  for (const readLine of attempts) {
    const foundNumbers = findOverlappingNumbers(await readLine(), box);
    if (foundNumbers.length > 0) return foundNumbers;
  }
  return null;
}

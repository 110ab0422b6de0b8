import { containsPoint, sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import type { OcrModels } from '../ocr/models.js';
import { recognizeKorean } from '../ocr/recognize-korean.js';
import { recognizeLine, REDUCED_SCALE } from '../ocr/recognize-line.js';
import type { TextLine } from '../ocr/text-line.js';
import type { Fragment } from '../rules/fragments.js';
import { explainsDigits } from '../rules/known-formats.js';
import { findNumbers, type ResidentNumber } from '../rules/numbers.js';
import type { Page } from './page.js';
import { snapMask } from './snap-mask.js';

// These are measured in line heights.
const NARROW_MARGIN = 0.8;
const WIDE_MARGIN = 6;
const WIDE_MASK_HEIGHT = 1.4;

function widenBox(box: OrientedBox, marginInHeights: number): OrientedBox {
  const halfWidth = box.width / 2 + marginInHeights * box.height;
  return sliceBox(box, -halfWidth, halfWidth);
}

function findOverlappingNumbers(line: TextLine, box: OrientedBox): ResidentNumber[] {
  return findNumbers(line).filter(
    (number) => containsPoint(number.box, box.center) || containsPoint(box, number.box.center),
  );
}

function snapMasks(page: GreyImage, numbers: ResidentNumber[]): ResidentNumber[] {
  return numbers.map(({ box, mask }) => ({ box, mask: mask && snapMask(page, mask) }));
}

/** Looks for the rest of a number on both sides of `box`. Its mask is not snapped, because a seal fills the gaps. */
async function findNumbersAround(models: OcrModels, image: GreyImage, box: OrientedBox): Promise<ResidentNumber[]> {
  const numbers = findOverlappingNumbers(await recognizeLine(models, image, widenBox(box, WIDE_MARGIN)), box);
  // The angle of a short box is a few degrees off, which displaces a mask that lies outside it.
  return numbers.map(({ box, mask }) => ({ box, mask: mask && { ...mask, height: WIDE_MASK_HEIGHT * mask.height } }));
}

/**
 * Reads a fragment again in increasingly costly ways. Returns the numbers that it belongs to, an empty list if it is
 * something else, or null if it stays in doubt.
 */
export async function resolveFragment(
  models: OcrModels,
  { grey, getFadedImage, textAngle }: Page,
  { box, digitCount }: Fragment,
): Promise<ResidentNumber[] | null> {
  const narrowBox = widenBox(box, NARROW_MARGIN);
  const line = await recognizeLine(models, grey, narrowBox);
  const numbers = findOverlappingNumbers(line, box);
  if (numbers.length > 0) return snapMasks(grey, numbers);
  if (explainsDigits(line, digitCount)) return [];
  if (explainsDigits(await recognizeKorean(models, grey, narrowBox), digitCount)) return [];

  // These readings can only find a number: a wide crop reaches neighbouring values, whose formats prove nothing.
  const attempts = [
    // A smaller crop makes soft edges sharper.
    async () =>
      snapMasks(grey, findOverlappingNumbers(await recognizeLine(models, grey, narrowBox, REDUCED_SCALE), box)),
    () => findNumbersAround(models, getFadedImage(), box),
    // The number itself may be printed in colour.
    () => findNumbersAround(models, grey, box),
    // The digits beside a seal make a short line, along whose own angle a wide crop can miss the rest.
    () => findNumbersAround(models, getFadedImage(), { ...box, angle: textAngle }),
  ];
  for (const attempt of attempts) {
    const foundNumbers = await attempt();
    if (foundNumbers.length > 0) return foundNumbers;
  }
  return null;
}

import { containsPoint, sliceBox, type OrientedBox } from '../geometry.js';
import { mixChannels, RED_ONLY, type ColorImage, type GreyImage } from '../image.js';
import type { OcrModels } from '../ocr/models.js';
import { recognizeKorean } from '../ocr/recognize-korean.js';
import { recognizeLine } from '../ocr/recognize-line.js';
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
  for (const margin of [NARROW_MARGIN, WIDE_MARGIN]) {
    const line = await recognizeLine(models, page.grey, widenBox(box, margin));
    const numbers = findOverlappingNumbers(line, box);
    if (numbers.length > 0) return numbers;
    // A wide crop can reach a neighbouring value, whose format says nothing about this fragment.
    if (margin === WIDE_MARGIN) break;
    if (explainsDigits(line.text, digitCount)) return [];
    const korean = await recognizeKorean(models, page.grey, line.box);
    if (explainsDigits(korean.text, digitCount)) return [];
  }
  // A red seal is invisible in the red channel.
  const red = mixChannels(page.color, RED_ONLY);
  const numbers = findOverlappingNumbers(await recognizeLine(models, red, widenBox(box, WIDE_MARGIN)), box);
  return numbers.length > 0 ? numbers : null;
}

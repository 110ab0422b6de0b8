import { reverseBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import {
  isFullyRead,
  isRead,
  MIN_KOREAN_CONFIDENCE,
  MIN_SUSPECT_DIGIT_COUNT,
  type LineReading,
} from '../ocr/line-reading.js';
import type { OcrModels } from '../ocr/models.js';
import { recognizeKorean } from '../ocr/recognize-korean.js';
import { recognizeLongLine } from '../ocr/recognize-line.js';
import { countConfidentDigits, type TextLine } from '../ocr/text-line.js';
import { countDigits, countUnknownDigits } from '../rules/known-formats.js';
import { hasLineToRight, isCaptionOfReadValue } from '../rules/labels.js';
import { hasTooManyUnreadLines, MAX_INCIDENTAL_LINE_COUNT } from '../rules/legibility.js';
import { isAdjacentCell } from '../rules/number-column.js';
import { findNumbers, type ResidentNumber } from '../rules/numbers.js';
import { isSingleCardWithNumber } from '../rules/single-card.js';
import { getKoreanCrop } from './korean-crop.js';

/** In line heights. */
const MIN_LABEL_WIDTH = 2.9;

/** A line of about three syllables matters only in these two positions. */
function isNarrowLineRelevant(line: TextLine, lines: TextLine[], numbers: ResidentNumber[]): boolean {
  // Unread, a heading or a name next to a number would count as a hidden cell of the number's column.
  const isBesideNumber = numbers.some(({ box }) => isAdjacentCell(box, line.box));
  // A condensed font makes a label this narrow.
  const mayBeLabelWithoutValue = countDigits(line.text) < 2 && !hasLineToRight(line, lines);
  return isBesideNumber || mayBeLabelWithoutValue;
}

function needsKoreanReading(line: TextLine, lines: TextLine[], numbers: ResidentNumber[]): boolean {
  const isNarrow = line.box.width < MIN_LABEL_WIDTH * line.box.height;
  if (isNarrow && !isNarrowLineRelevant(line, lines, numbers)) return false;
  const holdsOnlyKnownFormats = countConfidentDigits(line) >= 6 && countUnknownDigits(line) <= 1;
  return (
    !isFullyRead(line) && !holdsOnlyKnownFormats && findNumbers(line).length === 0 && !isCaptionOfReadValue(line, lines)
  );
}

/**
 * The digit model returns nothing for text that it cannot read, so an empty reading proves nothing. A line counts as
 * read only when one of the models is confident; until then it is tried at full size, and then upside down.
 */
async function readLine(
  models: OcrModels,
  page: GreyImage,
  surveyedLine: TextLine,
  shouldRetry: boolean,
): Promise<LineReading> {
  const korean = await recognizeKorean(models, page, getKoreanCrop(surveyedLine));
  const isSettled = korean.confidence >= MIN_KOREAN_CONFIDENCE && countUnknownDigits(korean) < MIN_SUSPECT_DIGIT_COUNT;
  if (isSettled || !shouldRetry) return { line: surveyedLine, korean };

  const fullSizeLine = await recognizeLongLine(models, page, surveyedLine.box);
  // Amid Hangul, the digit model can skip at one size the digits that it reads at another.
  const line = countConfidentDigits(fullSizeLine) < countConfidentDigits(surveyedLine) ? surveyedLine : fullSizeLine;
  if (isRead({ line, korean })) return { line, korean };

  const reversedLine = await recognizeLongLine(models, page, reverseBox(line.box));
  const reversed = { line: reversedLine, korean: await recognizeKorean(models, page, getKoreanCrop(reversedLine)) };
  return isRead(reversed) ? reversed : { line, korean };
}

/** Adds a Korean reading to each line that the survey leaves open. */
export async function completeReadings(models: OcrModels, page: GreyImage, lines: TextLine[]): Promise<LineReading[]> {
  const isSingleCard = isSingleCardWithNumber(lines);
  const numbers = lines.flatMap(findNumbers);
  const readings: LineReading[] = [];
  for (const line of lines) {
    const isRelevant = !isSingleCard || countUnknownDigits(line) >= MIN_SUSPECT_DIGIT_COUNT;
    const isOpen = isRelevant && needsKoreanReading(line, lines, numbers);
    // A page with too many unread lines goes to review whatever the retries find.
    const shouldRetry = lines.length <= MAX_INCIDENTAL_LINE_COUNT || !hasTooManyUnreadLines(readings, lines.length);
    readings.push(isOpen ? await readLine(models, page, line, shouldRetry) : { line, korean: null });
  }
  return readings;
}

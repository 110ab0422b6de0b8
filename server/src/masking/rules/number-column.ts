import { toBoxOffset, type OrientedBox } from '../geometry.js';
import { MIN_KOREAN_CONFIDENCE, MIN_SUSPECT_DIGIT_COUNT, type LineReading } from '../ocr/line-reading.js';
import { countConfidentDigits } from '../ocr/text-line.js';
import type { ResidentNumber } from './numbers.js';

/** A form can have two numbers in one column, such as a policyholder's and the insured's. */
const MIN_LIST_LENGTH = 3;

// These are measured in heights of the number.
const ROW_TOLERANCE = 1;
const MAX_ROW_PITCH = 3;

function getRowOffset(number: OrientedBox, box: OrientedBox): number {
  return toBoxOffset(number, box.center).y / number.height;
}

function isInColumn(number: OrientedBox, box: OrientedBox): boolean {
  return Math.abs(toBoxOffset(number, box.center).x) < Math.max(number.width, box.width) / 2;
}

/** Stricter than `isRead`, which accepts every line that was not given to Tesseract. */
function isConfidentlyRead({ line, korean }: LineReading): boolean {
  return (korean?.confidence ?? 0) >= MIN_KOREAN_CONFIDENCE || countConfidentDigits(line) >= MIN_SUSPECT_DIGIT_COUNT;
}

/** A column heading shows that `number` is in a table. A seal can hide that too, so neighbouring digits also do. */
function isInTable(
  number: OrientedBox,
  numbers: ResidentNumber[],
  labels: OrientedBox[],
  readings: LineReading[],
): boolean {
  const hasHeading = labels.some((box) => isInColumn(number, box) && getRowOffset(number, box) < -ROW_TOLERANCE);
  const isInList = numbers.filter(({ box }) => isInColumn(number, box)).length >= MIN_LIST_LENGTH;
  const hasOtherDigitsInRow = readings.some(
    ({ line }) =>
      countConfidentDigits(line) >= MIN_SUSPECT_DIGIT_COUNT &&
      !isInColumn(number, line.box) &&
      Math.abs(getRowOffset(number, line.box)) < ROW_TOLERANCE,
  );
  return hasHeading || isInList || hasOtherDigitsInRow;
}

/**
 * A seal can hide a whole table cell from both models. Returns the numbers in a table that have an adjacent row
 * in which nothing was read in their column.
 */
export function findNumbersBesideUnreadCell(
  numbers: ResidentNumber[],
  labels: OrientedBox[],
  readings: LineReading[],
): ResidentNumber[] {
  const readLines = readings.filter(isConfidentlyRead).map(({ line }) => line.box);
  const readBoxes = [...numbers.map(({ box }) => box), ...labels, ...readLines];
  return numbers.filter(({ box: number }) => {
    const cellOffsets = readBoxes.filter((box) => isInColumn(number, box)).map((box) => getRowOffset(number, box));
    const hasUnreadCell = readings
      .map(({ line }) => getRowOffset(number, line.box))
      .filter((rowOffset) => Math.abs(rowOffset) < MAX_ROW_PITCH)
      .some((rowOffset) => cellOffsets.every((cellOffset) => Math.abs(cellOffset - rowOffset) > ROW_TOLERANCE));
    return hasUnreadCell && isInTable(number, numbers, labels, readings);
  });
}

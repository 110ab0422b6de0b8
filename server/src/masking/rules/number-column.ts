import { toBoxOffset, type OrientedBox } from '../geometry.js';
import { isConfidentlyRead, MIN_SUSPECT_DIGIT_COUNT, type LineReading } from '../ocr/line-reading.js';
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

/** A heading can be centred above cells that are not, so any overlap counts. */
function isLabelInColumn(number: OrientedBox, label: OrientedBox): boolean {
  return Math.abs(toBoxOffset(number, label.center).x) < (number.width + label.width) / 2;
}

/** Whether `box` is a cell in the row above or below `number`. */
export function isAdjacentCell(number: OrientedBox, box: OrientedBox): boolean {
  const rowDistance = Math.abs(getRowOffset(number, box));
  return isInColumn(number, box) && rowDistance > ROW_TOLERANCE && rowDistance < MAX_ROW_PITCH + ROW_TOLERANCE;
}

/** Whether `number` has a column heading, or is one of a list. */
function isInNumberColumn(number: OrientedBox, numbers: ResidentNumber[], labels: OrientedBox[]): boolean {
  const hasHeading = labels.some((box) => isLabelInColumn(number, box) && getRowOffset(number, box) < -ROW_TOLERANCE);
  return hasHeading || numbers.filter(({ box }) => isInColumn(number, box)).length >= MIN_LIST_LENGTH;
}

function hasDigitsInOtherColumn(number: OrientedBox, rowOffset: number, readings: LineReading[]): boolean {
  return readings.some(
    ({ line }) =>
      countConfidentDigits(line) >= MIN_SUSPECT_DIGIT_COUNT &&
      !isInColumn(number, line.box) &&
      Math.abs(getRowOffset(number, line.box) - rowOffset) < ROW_TOLERANCE,
  );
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
  const readBoxes = [...numbers.map(({ box }) => box), ...readLines];
  return numbers.filter(({ box: number }) => {
    const cellOffsets = [
      ...readBoxes.filter((box) => isInColumn(number, box)),
      ...labels.filter((label) => isLabelInColumn(number, label)),
    ].map((box) => getRowOffset(number, box));
    const unreadRowOffsets = readings
      .map(({ line }) => getRowOffset(number, line.box))
      .filter((rowOffset) => Math.abs(rowOffset) < MAX_ROW_PITCH)
      .filter((rowOffset) => cellOffsets.every((cellOffset) => Math.abs(cellOffset - rowOffset) > ROW_TOLERANCE));
    // A seal can hide the heading too. Two rows that both have other digits also show a table.
    return unreadRowOffsets.some(
      (rowOffset) =>
        isInNumberColumn(number, numbers, labels) ||
        [0, rowOffset].every((offset) => hasDigitsInOtherColumn(number, offset, readings)),
    );
  });
}

import { toBoxOffset, type OrientedBox } from '../geometry.js';
import { countConfidentDigits, type TextLine } from '../ocr/text-line.js';
import { countUnknownDigits } from './known-formats.js';
import { findNumbers, type ResidentNumber } from './numbers.js';

/** 주민등록번호, 주민(법인)등록번호, 주민번호, 외국인등록번호 and 법인등록번호, allowing for a misread or hidden syllable. */
const LABEL = /주민.{0,5}[등록번]|[주수추].등록|주..록번|민등.번|민.록|민번호|(?:국인|법인).{0,2}(?:[등록]번|번호)/;
const CARD_TITLE = /등록증/;
const MIN_VALUE_DIGIT_COUNT = 4;

// These are measured in line heights.
const MAX_CAPTION_WIDTH = 6;
const MAX_CAPTION_GAP = 5;
const MAX_VALUE_DISTANCE = 24;
const MAX_VALUE_DISTANCE_BELOW = 2.8;

function isRightOf(label: OrientedBox, value: OrientedBox): boolean {
  const { x, y } = toBoxOffset(label, value.center);
  // The tolerance grows with distance, because a short label's angle is a few degrees off.
  return (
    x > -label.width / 2 &&
    x < MAX_VALUE_DISTANCE * label.height &&
    Math.abs(y) < 0.6 * label.height + 0.03 * Math.abs(x)
  );
}

function isBelow(label: OrientedBox, value: OrientedBox): boolean {
  const { x, y } = toBoxOffset(label, value.center);
  return Math.abs(x) < (label.width + value.width) / 2 && y > 0 && y < MAX_VALUE_DISTANCE_BELOW * label.height;
}

function isReadValue(line: TextLine): boolean {
  // Without its glyphs no serial counts as known, so that a label still catches a number that was misread as one.
  const isKnownFormat = [line, { text: line.text }].every((reading) => countUnknownDigits(reading) <= 1);
  return findNumbers(line).length > 0 || (isKnownFormat && countConfidentDigits(line) >= MIN_VALUE_DIGIT_COUNT);
}

/** Whether `line` is a short caption with a number or a known format right after it, whatever the caption says. */
export function isCaptionOfReadValue({ box, text }: TextLine, lines: TextLine[]): boolean {
  if (box.width > MAX_CAPTION_WIDTH * box.height || /\d\d/.test(text)) return false;
  return lines.some((value) => {
    const gap = toBoxOffset(box, value.box.center).x - (box.width + value.box.width) / 2;
    return value.box !== box && isRightOf(box, value.box) && gap < MAX_CAPTION_GAP * box.height && isReadValue(value);
  });
}

export function hasLineToRight(line: TextLine, lines: TextLine[]): boolean {
  return lines.some(({ box }) => box !== line.box && isRightOf(line.box, box));
}

export function isNumberLabel(text: string): boolean {
  return LABEL.test(text) && !CARD_TITLE.test(text);
}

/** Whether a label in a later column of the form has `number` below it. */
function belongsToLaterColumn(label: OrientedBox, number: OrientedBox, labels: OrientedBox[]): boolean {
  return labels.some((other) => toBoxOffset(label, other.center).x > label.width && isBelow(other, number));
}

/** Returns the labels with no number beside or below them. A number beside one label cannot serve the label above. */
export function findLabelsWithoutNumber(
  labels: OrientedBox[],
  numbers: ResidentNumber[],
  lines: TextLine[],
): OrientedBox[] {
  return labels.filter((label) => {
    const lineBelow = lines.find(({ box, text }) => isBelow(label, box) && !/\d{3}/.test(text));
    const hasNumberBeside = numbers.some(
      ({ box }) => isRightOf(label, box) && !belongsToLaterColumn(label, box, labels),
    );
    const hasNumberBelow = !lineBelow && numbers.some(({ box }) => isBelow(label, box));
    return !hasNumberBeside && !hasNumberBelow;
  });
}

import { sliceBox, toBoxOffset, type OrientedBox } from '../geometry.js';
import type { TextLine } from '../ocr/text-line.js';
import type { ResidentNumber } from './numbers.js';

/** 주민등록번호, 주민(법인)등록번호, 주민번호, 외국인등록번호 and 법인등록번호, allowing for a misread or hidden syllable. */
const LABEL = /주민.{0,5}[등록번]|[주수추].등록|민등록|민번호|(?:국인|법인).{0,2}(?:[등록]번|번호)/;
const CARD_TITLE = /등록증/;

/** These are measured in line heights. */
const LABEL_SEARCH_WIDTH = 8;
const MAX_PROSE_FREE_WIDTH = 16;
const MAX_VALUE_DISTANCE = 24;
const MAX_VALUE_DISTANCE_BELOW = 2.5;

/** Returns the start of `line` if it can hold a label: the digit model leaves Hangul unread. */
export function getLabelCandidate({ box, glyphs, digitPitch }: TextLine): OrientedBox | null {
  const readGlyphs = glyphs.filter(({ character, confidence }) => /[!-~]/.test(character) && confidence >= 0.8);
  const unreadWidth = box.width - readGlyphs.length * digitPitch;
  const isProse = box.width > MAX_PROSE_FREE_WIDTH * box.height && readGlyphs.length < 3;
  if (unreadWidth < 2.4 * box.height || isProse) return null;
  return sliceBox(box, -box.width / 2, Math.min(box.width, LABEL_SEARCH_WIDTH * box.height) - box.width / 2);
}

export function isNumberLabel(text: string): boolean {
  return LABEL.test(text) && !CARD_TITLE.test(text);
}

function isValueOf(label: OrientedBox, number: ResidentNumber): boolean {
  const { x, y } = toBoxOffset(label, number.box.center);
  // The tolerance grows with distance, because a short label's angle is a few degrees off.
  const isInSameRow = x > 0 && x < MAX_VALUE_DISTANCE * label.height && Math.abs(y) < 0.6 * label.height + 0.03 * x;
  return isInSameRow;
}

function isBelow(label: OrientedBox, number: ResidentNumber): boolean {
  const { x, y } = toBoxOffset(label, number.box.center);
  return Math.abs(x) < number.box.width / 2 && y > 0 && y < MAX_VALUE_DISTANCE_BELOW * label.height;
}

/** Returns the labels that have no number beside them, and none below that belongs to no other label. */
export function findLabelsWithoutNumber(labels: OrientedBox[], numbers: ResidentNumber[]): OrientedBox[] {
  const unlabelledNumbers = numbers.filter((number) => !labels.some((label) => isValueOf(label, number)));
  return labels.filter(
    (label) =>
      !numbers.some((number) => isValueOf(label, number)) &&
      !unlabelledNumbers.some((number) => isBelow(label, number)),
  );
}

import { getCorners } from '../geometry.js';
import type { TextLine } from '../ocr/text-line.js';
import { findNumbers } from './numbers.js';

const MAX_CARD_LINE_COUNT = 16;
/** One card's lines span two to four widths of its number; two cards' lines span about six. */
const MAX_SPAN_IN_NUMBER_WIDTHS = 4.3;

/** Whether the page shows one card whose number was read. A card has one number, so no label needs checking. */
export function isSingleCardWithNumber(lines: TextLine[]): boolean {
  const [number, ...otherNumbers] = lines.flatMap(findNumbers);
  if (!number || otherNumbers.length > 0 || lines.length > MAX_CARD_LINE_COUNT) return false;
  const corners = lines.flatMap(({ box }) => getCorners(box));
  const span = Math.max(...corners.flatMap((a) => corners.map((b) => Math.hypot(a.x - b.x, a.y - b.y))));
  return span <= MAX_SPAN_IN_NUMBER_WIDTHS * number.box.width;
}

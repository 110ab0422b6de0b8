import { sliceBox, type OrientedBox } from '../geometry.js';
import type { LineMatch, TextLine } from '../ocr/text-line.js';
import { countDigits, matchUnknownText } from '../rules/known-formats.js';

// These are measured in line heights.
const LABEL_SEARCH_WIDTH = 6;
const MAX_WIDTH_WITH_DIGITS = 12;
const DIGIT_SEARCH_MARGIN = 4;

/** In pixels. The digit model can read smaller digits as Chinese characters. */
const MIN_RELIABLE_LINE_HEIGHT = 18;
const MIN_DIGIT_CONFIDENCE = 0.7;

/** The digit model reads a syllable as two doubtful digits, such as 이 as 01. */
function isLikelyDigits({ text, glyphs }: LineMatch): boolean {
  return countDigits(text) > 2 || glyphs.every(({ confidence }) => confidence >= MIN_DIGIT_CONFIDENCE);
}

/** The start of a line is enough to show a label, or that the line is upside down. */
function cropStart(box: OrientedBox): OrientedBox {
  const width = LABEL_SEARCH_WIDTH * box.height;
  return box.width < 1.2 * width ? box : sliceBox(box, -box.width / 2, width - box.width / 2);
}

function cropAround(box: OrientedBox, offsets: number[]): OrientedBox {
  const margin = DIGIT_SEARCH_MARGIN * box.height;
  const firstOffset = Math.min(...offsets);
  // The digits may be the value of a label at the line's start.
  const isNearStart = firstOffset + box.width / 2 < 2 * margin;
  const start = isNearStart ? -box.width / 2 : firstOffset - margin;
  return sliceBox(box, start, Math.min(Math.max(...offsets) + margin, box.width / 2));
}

/** The part of a line that Tesseract reads, which costs three times as much as the digit model's reading. */
export function getKoreanCrop(line: TextLine): OrientedBox {
  const { box } = line;
  if (box.height < MIN_RELIABLE_LINE_HEIGHT) return box;
  if (countDigits(line.text) >= 2 && box.width <= MAX_WIDTH_WITH_DIGITS * box.height) return box;
  const digitOffsets = matchUnknownText(line, /\d(?: ?\d)+/g)
    .filter(isLikelyDigits)
    .flatMap(({ glyphs }) => glyphs.map(({ offset }) => offset));
  return digitOffsets.length > 0 ? cropAround(box, digitOffsets) : cropStart(box);
}

import { containsPoint, sliceBox, toPagePoint, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine, measureColumnContrasts, MIN_INK_CONTRAST } from '../ocr/crop-line.js';
import { MIN_KOREAN_CONFIDENCE, type LineReading } from '../ocr/line-reading.js';
import { getMatchBox, type TextLine } from '../ocr/text-line.js';
import type { Fragment } from './fragments.js';
import { blankKnownFormats, matchUnknownText } from './known-formats.js';

/** In line heights. */
const PROBE_WIDTH = 1.5;
const MAX_EDGE_DISTANCE = 1;
const PROBE_COLUMN_COUNT = 48;
/** A table's rule or a paper's edge fills far fewer columns. */
const MIN_INK_COLUMN_SHARE = 0.5;

function hasInkAfterEnd(page: GreyImage, box: OrientedBox, direction: number): boolean {
  // The crop includes the line's own last digits, which set the scale of its contrast.
  const end = (direction * box.width) / 2;
  const crop = cropLine(
    page,
    sliceBox(box, end - PROBE_WIDTH * box.height, end + PROBE_WIDTH * box.height),
    2 * PROBE_COLUMN_COUNT,
  );
  const contrasts = measureColumnContrasts(crop);
  const outside = direction > 0 ? contrasts.slice(PROBE_COLUMN_COUNT) : contrasts.slice(0, PROBE_COLUMN_COUNT);
  return outside.filter((contrast) => contrast >= MIN_INK_CONTRAST).length >= MIN_INK_COLUMN_SHARE * PROBE_COLUMN_COUNT;
}

function findEdgeDigits(line: TextLine, direction: number): Fragment[] {
  const { box } = line;
  return matchUnknownText(line, /\d{3,}/g)
    .filter(({ glyphs }) =>
      glyphs.some(({ offset }) => box.width / 2 - direction * offset <= MAX_EDGE_DISTANCE * box.height),
    )
    .map((match) => ({ box: getMatchBox(match), digitCount: match.text.length }));
}

/** Amid Hangul, the digit model can skip a few digits that Tesseract reads. */
function findKoreanEdgeDigits({ line: { box }, korean }: LineReading, direction: number): Fragment[] {
  if (!korean || korean.confidence < MIN_KOREAN_CONFIDENCE) return [];
  const digits = blankKnownFormats(korean).match(direction < 0 ? /^\d{3,}/ : /\d{3,}$/)?.[0] ?? '';
  const width = PROBE_WIDTH * box.height;
  const edgeBox = { ...box, center: toPagePoint(box, { x: (direction * (box.width - width)) / 2, y: 0 }), width };
  return digits && containsPoint(korean.box, edgeBox.center) ? [{ box: edgeBox, digitCount: digits.length }] : [];
}

/** The detector ends a line at a seal. Finds digits at a line's end after which the ink goes on. */
export function findObscuredDigits(page: GreyImage, reading: LineReading): Fragment[] {
  return [-1, 1].flatMap((direction) => {
    const fragments = [...findEdgeDigits(reading.line, direction), ...findKoreanEdgeDigits(reading, direction)];
    return fragments.length > 0 && hasInkAfterEnd(page, reading.line.box, direction) ? fragments : [];
  });
}

import { sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine, measureColumnContrasts, MIN_INK_CONTRAST } from '../ocr/crop-line.js';
import { getMatchBox, type TextLine } from '../ocr/text-line.js';
import type { Fragment } from './fragments.js';
import { matchUnknownText } from './known-formats.js';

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

/** The detector ends a line at a seal. Finds digits at a line's end after which the ink goes on. */
export function findObscuredDigits(page: GreyImage, line: TextLine): Fragment[] {
  const { box } = line;
  return matchUnknownText(line, /\d{3,}/g)
    .filter(({ glyphs }) =>
      [-1, 1].some(
        (direction) =>
          glyphs.some(({ offset }) => box.width / 2 - direction * offset <= MAX_EDGE_DISTANCE * box.height) &&
          hasInkAfterEnd(page, box, direction),
      ),
    )
    .map((match) => ({ box: getMatchBox(match), digitCount: match.text.length }));
}

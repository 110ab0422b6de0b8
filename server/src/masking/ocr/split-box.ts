import { sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { computeSum } from '../statistics.js';
import { cropLine, measureColumnContrasts, MIN_INK_CONTRAST } from './crop-line.js';

/** A range of a line's columns. `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

const COLUMNS_PER_LINE_HEIGHT = 16;

// These are measured in columns.
const MAX_PIECE_WIDTH = 9 * COLUMNS_PER_LINE_HEIGHT;
const MIN_PIECE_WIDTH = 2.5 * COLUMNS_PER_LINE_HEIGHT;
const SPACE_WIDTH = COLUMNS_PER_LINE_HEIGHT / 4;

/** Faded digits are invisible beside dark text, because a crop's contrast follows its darkest ink. */
function splitAroundFaintInk(contrasts: number[]): Span[] {
  const edges = [0];
  let faintStart = 0;
  for (const [column, contrast] of [...contrasts, MIN_INK_CONTRAST].entries()) {
    if (contrast < MIN_INK_CONTRAST) continue;
    // Half a space keeps the edges of the dark glyphs out of the faint piece.
    if (column - faintStart >= MIN_PIECE_WIDTH) edges.push(faintStart + SPACE_WIDTH / 2, column - SPACE_WIDTH / 2);
    faintStart = column + 1;
  }
  return edges
    .map((start, index) => ({ start, end: edges[index + 1] ?? contrasts.length }))
    .filter(({ start, end }) => end - start > SPACE_WIDTH / 2);
}

function splitAtSpaces(contrasts: number[], { start, end }: Span): Span[] {
  if (end - start <= MAX_PIECE_WIDTH) return [{ start, end }];
  const firstCut = start + MIN_PIECE_WIDTH;
  const inkAtCuts = Array.from({ length: end - MIN_PIECE_WIDTH - firstCut }, (_, index) =>
    computeSum(contrasts.slice(firstCut + index - SPACE_WIDTH / 2, firstCut + index + SPACE_WIDTH / 2)),
  );
  const cut = firstCut + inkAtCuts.indexOf(Math.min(...inkAtCuts));
  return [...splitAtSpaces(contrasts, { start, end: cut }), ...splitAtSpaces(contrasts, { start: cut, end })];
}

/** Cuts a line around its faint parts and between its words, into pieces in reading order. */
export function splitBox(page: GreyImage, box: OrientedBox): OrientedBox[] {
  const columnCount = Math.ceil((COLUMNS_PER_LINE_HEIGHT * box.width) / box.height);
  if (columnCount < 2 * MIN_PIECE_WIDTH) return [box];
  const contrasts = measureColumnContrasts(cropLine(page, box, columnCount));
  const toOffset = (column: number): number => (column / columnCount - 0.5) * box.width;
  return splitAroundFaintInk(contrasts)
    .flatMap((span) => splitAtSpaces(contrasts, span))
    .map(({ start, end }) => sliceBox(box, toOffset(start), toOffset(end)));
}

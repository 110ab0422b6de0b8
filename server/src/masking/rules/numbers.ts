import { sliceBox, type OrientedBox } from '../geometry.js';
import { DASH, READABLE_PREFIX } from '../number-pattern.js';
import { getMatchBox, isDigit, matchLine, type LineMatch, type TextLine } from '../ocr/text-line.js';
import { computeMean } from '../statistics.js';

export interface ResidentNumber {
  box: OrientedBox;
  /** The box over the last six digits, or null when the number arrived masked. */
  mask: OrientedBox | null;
}

const EXPOSED_NUMBER = new RegExp(String.raw`(?<![\dA-Z])${READABLE_PREFIX}\d{6}(?!\d)`, 'g');
const PRE_MASKED_NUMBER = new RegExp(String.raw`(?<!\d)\d{6} ?(?:${DASH} ?)?\d? ?[*xX×●•#]{4,}(?![*xX×●•#]* ?\d)`, 'g');

const MIN_MEAN_CONFIDENCE = 0.9;
const MIN_GLYPH_CONFIDENCE = 0.6;
const MASK_START_IN_PITCHES = 0.48;
const MASK_END_IN_PITCHES = 6.9;
/** The detector's box for faint digits can be shorter than they are. */
const MIN_MASK_HEIGHT_IN_PITCHES = 2;
/** Digits in boxes have a wide pitch, for which the mask would reach the neighbouring lines. */
const MAX_MASK_GROWTH = 1.3;

/** Fits a line through the last seven digits' positions, which averages out their rounding to time steps. */
function computeMask({ line, glyphs }: LineMatch): OrientedBox {
  const offsets = glyphs.slice(-7).map(({ offset }) => offset);
  const pitch = computeMean(offsets.map((offset, index) => offset * (index - 3))) / 4;
  const seventhDigitOffset = computeMean(offsets) - 3 * pitch;
  const height = Math.max(
    line.box.height,
    Math.min(MIN_MASK_HEIGHT_IN_PITCHES * pitch, MAX_MASK_GROWTH * line.box.height),
  );
  return sliceBox(
    { ...line.box, height },
    seventhDigitOffset + MASK_START_IN_PITCHES * pitch,
    seventhDigitOffset + MASK_END_IN_PITCHES * pitch,
  );
}

function isConfident({ glyphs }: LineMatch): boolean {
  return computeMean(glyphs.filter(isDigit).map(({ confidence }) => confidence)) >= MIN_MEAN_CONFIDENCE;
}

/**
 * A seal's stroke can read as a digit while the true last digit reads as something else, which would shift the mask.
 * Both glyphs are then doubtful.
 */
function mayBeShifted({ line, glyphs }: LineMatch): boolean {
  const endOffset = glyphs.at(-1)?.offset ?? 0;
  const nextGlyphs = line.glyphs.filter(({ offset }) => offset > endOffset).slice(0, 1);
  return [glyphs, nextGlyphs].every((group) => group.some(({ confidence }) => confidence < MIN_GLYPH_CONFIDENCE));
}

export function findNumbers(line: TextLine): ResidentNumber[] {
  const exposed = matchLine(line, EXPOSED_NUMBER).filter((match) => isConfident(match) && !mayBeShifted(match));
  return [
    ...exposed.map((match) => ({ box: getMatchBox(match), mask: computeMask(match) })),
    ...matchLine(line, PRE_MASKED_NUMBER).map((match) => ({ box: getMatchBox(match), mask: null })),
  ];
}

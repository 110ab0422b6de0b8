import type { OrientedBox } from '../geometry.js';
import { BIRTH_DATE, DASH } from '../number-pattern.js';
import { getMatchBox, matchLine, type LineMatch, type TextLine } from '../ocr/text-line.js';

const FRAGMENT_PATTERNS = [
  // The second half after its dash.
  String.raw`${DASH} ?\d{7}(?!\d)`,
  // The first half and its dash, unless an account number's two-digit group follows.
  String.raw`(?<!\d|\d ?${DASH} ?)\d{6} ?${DASH}(?! ?\d{2} ?${DASH})`,
  // Both halves, with a digit lost or gained.
  String.raw`(?<!\d|\d ?${DASH} ?)\d{5,7} ?${DASH} ?\d{5,8}`,
  // Six digits alone: either half, with the other hidden or on another line.
  String.raw`^\D{0,2}\d{6}\D{0,2}$`,
].map((source) => new RegExp(source, 'g'));

/** Digits that are not the tail of a chassis number or of a dashed identifier. */
const DIGIT_RUN = new RegExp(String.raw`(?<!\d|[A-Z]{2}|\d{4}${DASH})\d{7,15}(?!\d)`, 'g');
const CALENDAR_DATE = new RegExp(`^(?:19|20)${BIRTH_DATE}$`);
const MOBILE_NUMBER = /^010\d{8}$/;
const NUMBER_START = new RegExp(`^\\d?${BIRTH_DATE}[1-8]`);
const NUMBER_END = /(?:^\d?|0[1-9]|[12]\d|3[01])[1-8]\d{6}$/;

function isPossibleNumberPart({ text, glyphs }: LineMatch): boolean {
  if (CALENDAR_DATE.test(text) || MOBILE_NUMBER.test(text)) return false;
  const isDoubtful = glyphs.some(({ confidence }) => confidence < 0.9);
  return NUMBER_START.test(text) || NUMBER_END.test(text) || (isDoubtful && text.length >= 11);
}

/** Finds text that could be part of a resident number. A whole number matches too. */
export function findFragments(line: TextLine): OrientedBox[] {
  return [
    ...FRAGMENT_PATTERNS.flatMap((pattern) => matchLine(line, pattern)),
    ...matchLine(line, DIGIT_RUN).filter(isPossibleNumberPart),
  ].map(getMatchBox);
}

import { DASH, hasEmbeddedNumber, INVERTED_DIGITS } from '../number-pattern.js';
import { countConfidentLetters, matchLine, type Glyph, type LineMatch, type TextLine } from '../ocr/text-line.js';
import { blankSerials } from './serials.js';

/** The text of either model. Only the digit model gives glyphs. */
interface Reading {
  text: string;
  glyphs?: Glyph[];
}

const MAX_STRAY_DIGIT_COUNT = 3;
/** Two readings of the same text rarely have the same number of digits. */
export const MIN_EXPLAINED_SHARE = 0.6;

const TIME_AFTER_DATE = String.raw`(?:\D{0,2}(?:24:?00|[0-2]\d(?::\d\d){1,2}))`;

/** Digits that documents hold besides resident numbers, each in a spelling that a misread number is unlikely to have. */
const KNOWN_FORMATS = [
  // Dates, with separators or Hangul units.
  String.raw`(?:19|20)\d\d[년.,/\s-]{1,2}[01]?\d[월.,/\s-]{1,2}[0-3]?\d${TIME_AFTER_DATE}?`,
  String.raw`\d{4}[년넌][^일]{2,6}일`,
  // Dates whose Hangul units the digit model skipped.
  String.raw`(?:19|20)\d\d\D{0,3}(?:0[1-9]|1[0-2])\D{0,3}(?:0[1-9]|[12]\d|3[01])${TIME_AFTER_DATE}?`,
  // Phone, business, licence and account numbers, but not a resident number in which a scratch reads as a second dash.
  String.raw`(?!\d{6}${DASH}(?:\d${DASH}?){7}(?!${DASH}?\d))\d{1,6}(?:${DASH}\d{2,6}){2,3}`,
  // Mobile numbers that lost a dash, but not a resident number of early January whose year is covered.
  String.raw`(?!010[1-9][1-8]\d{6})010${DASH}?\d{4}${DASH}?\d{4}`,
  // Call centres' numbers and opening hours.
  String.raw`1[5-8]\d\d${DASH}\d{4}`,
  String.raw`[0-2]\d[:;][0-5]\d`,
  // Document and policy numbers that start with a year.
  String.raw`20\d\d${DASH}(?:\d{8}|\d{3,6})`,
  // A registration's number starts with its year and month, which from 2013 on cannot be read as a birth date.
  String.raw`20(?:1[3-9]|[23]\d)(?:0[1-9]|1[0-2])${DASH}\d{6}`,
  // Plates, and plates whose syllable the digit model misread.
  String.raw`\d{2,3}[가-힣]\d{4}`,
  String.raw`^0\d{1,2}[^\d\s-][^\s-]?\d{4}$`,
  // Amounts and measurements.
  String.raw`\d{1,2}(?:일|개월|시간)`,
  String.raw`\d{1,6} ?(?:kg|mm|cc|rpm|원)`,
  String.raw`\d{1,3}(?:[,.]\d{3})+`,
  // The paper's size and weight, at the foot of every statutory form.
  String.raw`(?:210|297)(?= ?[mx×])|(?<=[x×] ?)297|\d{2,3} ?g(?= ?/)`,
  // Parts of an address, form numbers and a statute's articles. Without spaces, a street number joins a block's.
  String.raw`\d{1,4}[동호층조항]`,
  String.raw`(?<=[로길])(?:\d{5,7}동|\d{1,4})`,
  // Chassis and model numbers.
  String.raw`(?<![A-Z])(?![A-Z]*\d{13}|NO\d{7}|${INVERTED_DIGITS})[A-Z]{2}[A-Z\d]{3,17}`,
].map((source) => new RegExp(String.raw`(?<!\d)(?:${source})(?!(?<=\d)\d)`, 'g'));

export function countDigits(text: string): number {
  return text.replaceAll(/\D/g, '').length;
}

/** A seal's strokes read as doubtful letters, which would make the digits after them a chassis number. */
function isFalseChassisNumber(match: string, glyphs: Glyph[]): boolean {
  return /^[A-Z]{2}/.test(match) && countConfidentLetters(glyphs) < 2;
}

/** Replaces each known format with as many underscores, so that indexes into `text` stay valid. */
export function blankKnownFormats({ text, glyphs }: Reading): string {
  const blankMatch = (match: string, index: number): string =>
    glyphs && isFalseChassisNumber(match, glyphs.slice(index, index + match.length)) ? match : '_'.repeat(match.length);
  return KNOWN_FORMATS.reduce(
    (remainder, format) => remainder.replace(format, blankMatch),
    glyphs ? blankSerials(text, glyphs) : text,
  );
}

/** Matches `pattern`, which needs the global flag, against the text outside the line's known formats. */
export function matchUnknownText(line: TextLine, pattern: RegExp): LineMatch[] {
  return matchLine({ ...line, text: blankKnownFormats(line) }, pattern);
}

export function countUnknownDigits(reading: Reading): number {
  return countDigits(blankKnownFormats(reading));
}

export function countKnownDigits(reading: Reading): number {
  return countDigits(reading.text) - countUnknownDigits(reading);
}

/** Whether a second reading of a fragment with `digitCount` digits shows that they belong to known formats. */
export function explainsDigits(reading: Reading, digitCount: number): boolean {
  return (
    !hasEmbeddedNumber(reading.text) &&
    countUnknownDigits(reading) <= MAX_STRAY_DIGIT_COUNT &&
    countKnownDigits(reading) >= MIN_EXPLAINED_SHARE * digitCount
  );
}

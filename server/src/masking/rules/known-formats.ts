import { DASH, INVERTED_DIGITS } from '../number-pattern.js';

/** Digits that documents hold besides resident numbers, in spellings that no part of a resident number has. */
const KNOWN_FORMATS = [
  // Dates, with separators or Hangul units.
  String.raw`(?:19|20)\d\d[년./\s-]{1,2}[01]?\d[월./\s-]{1,2}[0-3]?\d(?:\D{0,2}24:?00)?`,
  String.raw`\d{4}년[^일]{2,6}일`,
  // Dates whose Hangul units the digit model skipped.
  String.raw`(?:19|20)\d\d\D{0,3}(?:0[1-9]|1[0-2])\D{0,3}(?:0[1-9]|[12]\d|3[01])(?:\D{0,2}24:?00)?`,
  // Phone, business, licence and account numbers, but not a resident number in which a scratch reads as a second dash.
  String.raw`(?!\d{6}${DASH}(?:\d${DASH}?){7}(?!${DASH}?\d))\d{1,6}(?:${DASH}\d{2,6}){2,3}`,
  // Mobile numbers that lost a dash, but not a resident number of early January whose year is covered.
  String.raw`(?!010[1-9][1-8]\d{6})010${DASH}?\d{4}${DASH}?\d{4}`,
  // Document and policy numbers that start with a year.
  String.raw`20\d\d${DASH}(?:\d{8}|\d{3,6})`,
  // Plates, and plates whose syllable the digit model misread.
  String.raw`\d{2,3}[가-힣]\d{4}`,
  String.raw`^0\d{1,2}[^\d\s-][^\s-]?\d{4}$`,
  // Amounts and measurements.
  String.raw`\d{1,6}(?:kg|mm|cc|rpm|원)`,
  String.raw`\d{1,3}(?:[,.]\d{3})+`,
  // Parts of an address, and form numbers.
  String.raw`\d{1,4}[동호층]`,
  String.raw`(?<=[로길])\d{1,4}`,
  // Chassis and model numbers.
  String.raw`(?<![A-Z])(?![A-Z]*\d{13}|${INVERTED_DIGITS})[A-Z]{2}[A-Z\d]{3,17}`,
].map((source) => new RegExp(String.raw`(?<!\d)${source}(?!(?<=\d)\d)`, 'g'));

export function countDigits(text: string): number {
  return text.replaceAll(/\D/g, '').length;
}

/** Replaces each known format with as many underscores, so that indexes into `text` stay valid. */
export function blankKnownFormats(text: string): string {
  return KNOWN_FORMATS.reduce(
    (remainder, format) => remainder.replace(format, (match) => '_'.repeat(match.length)),
    text,
  );
}

export function countUnknownDigits(text: string): number {
  return countDigits(blankKnownFormats(text));
}

/** Whether a second reading of a fragment with `digitCount` digits shows that they belong to known formats. */
export function explainsDigits(text: string, digitCount: number): boolean {
  const unknownDigitCount = countUnknownDigits(text);
  return unknownDigitCount <= 3 && countDigits(text) - unknownDigitCount >= 0.6 * digitCount;
}

import { BIRTH_DATE, DASH, MONTH_AND_DAY } from '../number-pattern.js';
import type { Glyph } from '../ocr/text-line.js';

const JOINED_GROUPS = new RegExp(String.raw`[A-Z\d]+(?:${DASH} ?[A-Z\d]+)+`, 'g');
/** No resident number has a letter, or digits before its dash that are too many or no month and day. */
const SERIAL_TRAIT = new RegExp(String.raw`[A-Z]|^(?:(?!${MONTH_AND_DAY})\d{4}|\d{8,})${DASH}\d`);
const HALF_OF_NUMBER = new RegExp(
  String.raw`(?:^\d{5,7}|${BIRTH_DATE}) ?${DASH}|${DASH} ?\d{7}(?!\d)|${BIRTH_DATE}[1-8]\d\d`,
);
/** Under a pen's stroke, the model can confidently read a 7 as Z or an 8 as B. */
const MISREAD_NUMBER = new RegExp(
  String.raw`^\w{5,7}${DASH} ?\w{6,8}$|^(?=\w{6}${DASH})\d*[A-Z]\d*${DASH}|${DASH} ?\w{7}$`,
);
const MIN_SERIAL_CONFIDENCE = 0.8;

function isSerial(text: string, glyphs: Glyph[]): boolean {
  // The trait can be a misreading, such as a seal's stroke for a letter.
  const isConfident = glyphs.every(
    ({ character, confidence }) => /\W/.test(character) || confidence >= MIN_SERIAL_CONFIDENCE,
  );
  return isConfident && SERIAL_TRAIT.test(text) && !HALF_OF_NUMBER.test(text) && !MISREAD_NUMBER.test(text);
}

/**
 * Each issuer has its own format for certificate, policy and chassis numbers, such as `26-KR05-V7-42849`. Returns
 * `text` with each of them replaced by as many underscores.
 */
export function blankSerials(text: string, glyphs: Glyph[]): string {
  return text.replace(JOINED_GROUPS, (match, index: number) =>
    isSerial(match, glyphs.slice(index, index + match.length)) ? '_'.repeat(match.length) : match,
  );
}

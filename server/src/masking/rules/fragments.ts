import { containsPoint, type OrientedBox } from '../geometry.js';
import { BIRTH_DATE, DASH, EMBEDDED_NUMBER, INVERTED_DIGITS } from '../number-pattern.js';
import {
  countConfidentDigits,
  countConfidentLetters,
  getMatchBox,
  matchLine,
  sliceLine,
  type LineMatch,
  type TextLine,
} from '../ocr/text-line.js';
import { isFullyRead, isRead, MIN_SUSPECT_DIGIT_COUNT, type LineReading } from '../ocr/line-reading.js';
import {
  blankKnownFormats,
  countDigits,
  countUnknownDigits,
  explainsDigits,
  matchUnknownText,
} from './known-formats.js';

/** Text that could be a resident number or part of one. */
export interface Fragment {
  box: OrientedBox;
  digitCount: number;
}

const FRAGMENT_PATTERNS = [
  // The second half after its dash.
  String.raw`${DASH} ?\d{7}(?!\d)`,
  // The first half before its dash or asterisks, which a second reading may need in full.
  String.raw`(?<!\d)\d{6,7} ?(?:${DASH}|\*)[\d *]{0,8}`,
  // Both halves, with digits lost or gained.
  String.raw`\d{1,7} ?${DASH} ?\d{5,8}`,
  // A run that starts or ends as a number does.
  String.raw`(?<!\d)\d?${BIRTH_DATE} ?[1-8]\d*`,
  String.raw`(?<!\d)(?:\d?|\d{0,5}(?:0[1-9]|[12]\d|3[01]))[1-8]\d{6}(?!\d)`,
  // Most of either half, with the rest hidden or on another line.
  String.raw`(?<!\d)\d{5,7}(?!\d)`,
  // The second half, split where a narrow digit leaves a wide gap.
  String.raw`(?<!\d)(?:\d{3} \d{4}|\d{4} \d{3})(?!\d)`,
  INVERTED_DIGITS,
].map((source) => new RegExp(source, 'g'));

/** Seven digits or more, with a spaced dash or at most two other characters between neighbours. */
const DIGIT_CLUSTER = new RegExp(String.raw`\d(?:(?: ${DASH} |[^\d_]{0,2})\d){6,}`, 'g');
const MIN_UNREAD_DIGIT_COUNT = 4;
const MIN_LATIN_LETTER_COUNT = 4;
const MIN_DIGIT_RUN_CONFIDENCE = 0.7;
const MIN_CLEAR_KOREAN_CONFIDENCE = 0.85;
const MIN_GLYPH_CONFIDENCE = 0.9;

/** A gap between two digits can be a digit that the model skipped, however confident it is of the others. */
function isDoubtful({ text, glyphs }: LineMatch): boolean {
  return /\d \d/.test(text) || glyphs.some(({ confidence }) => confidence < MIN_GLYPH_CONFIDENCE);
}

function matchFragments(line: TextLine): Fragment[] {
  return [
    // A known format can claim the first or last digits of this one.
    ...matchLine(line, new RegExp(EMBEDDED_NUMBER, 'g')),
    ...matchUnknownText(line, DIGIT_CLUSTER).filter(isDoubtful),
    ...FRAGMENT_PATTERNS.flatMap((pattern) => matchUnknownText(line, pattern)),
  ].map((match) => ({ box: getMatchBox(match), digitCount: countDigits(match.text) }));
}

export function findFragments(reading: LineReading): Fragment[] {
  const { line, korean } = reading;
  const fragments = matchFragments(line);
  if (!korean) return fragments;
  if (fragments.length > 0) {
    // The digit model reads some syllables as doubtful digits, such as 기 as 71.
    const isKoreanClear = korean.confidence >= MIN_CLEAR_KOREAN_CONFIDENCE;
    const readPart = sliceLine(line, korean.box);
    const digitCount = isKoreanClear ? countConfidentDigits(readPart) : countDigits(readPart.text);
    const isExplained = explainsDigits(korean, digitCount);
    return fragments.filter(({ box }) => !(isExplained && containsPoint(korean.box, box.center)));
  }

  const unreadDigitCount = isRead(reading) ? 0 : countUnknownDigits(line);
  if (unreadDigitCount >= MIN_UNREAD_DIGIT_COUNT) return [{ box: line.box, digitCount: unreadDigitCount }];

  // Only Tesseract saw these digits. It also reads Latin letters as digits, and drops dashes.
  const digitCount = countUnknownDigits(korean);
  const isExplained =
    isFullyRead(line) ||
    countConfidentLetters(line.glyphs) >= MIN_LATIN_LETTER_COUNT ||
    explainsDigits(line, digitCount);
  // Alone, Tesseract also finds digits in noise, so it needs one more unless something else is amiss.
  const hasDigitRun = korean.confidence >= MIN_DIGIT_RUN_CONFIDENCE && /\d{5}/.test(blankKnownFormats(korean));
  const isCorroborated = hasDigitRun || !isRead(reading) || countUnknownDigits(line) >= 2;
  const minDigitCount = MIN_SUSPECT_DIGIT_COUNT + (isCorroborated ? 0 : 1);
  return digitCount >= minDigitCount && !isExplained ? [{ box: line.box, digitCount }] : [];
}

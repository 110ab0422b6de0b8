import { containsPoint, type OrientedBox } from '../geometry.js';
import { BIRTH_DATE, DASH, EMBEDDED_NUMBER, hasEmbeddedNumber, INVERTED_DIGITS } from '../number-pattern.js';
import {
  countConfidentLetters,
  getMatchBox,
  isConfidentDigit,
  matchLine,
  sliceLine,
  type LineMatch,
  type TextLine,
} from '../ocr/text-line.js';
import type { KoreanReading } from '../ocr/recognize-korean.js';
import { isFullyRead, isRead, MIN_SUSPECT_DIGIT_COUNT, type LineReading } from '../ocr/line-reading.js';
import {
  blankKnownFormats,
  countDigits,
  countKnownDigits,
  countUnknownDigits,
  explainsDigits,
  matchUnknownText,
  MIN_EXPLAINED_SHARE,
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
const MIN_MODEL_LETTER_COUNT = 3;
const MIN_DIGIT_RUN_CONFIDENCE = 0.7;
const MIN_OVERRULING_CONFIDENCE = 0.85;
const MIN_CLUSTER_CONFIDENCE = 0.9;

/** A gap between two digits can be a digit that the model skipped, however confident it is of the others. */
function isDoubtful({ text, glyphs }: LineMatch): boolean {
  return /\d \d/.test(text) || glyphs.some(({ confidence }) => confidence < MIN_CLUSTER_CONFIDENCE);
}

function matchFragments(line: TextLine): Fragment[] {
  return [
    // A known format can claim the first or last digits of an embedded number.
    ...matchLine(line, new RegExp(EMBEDDED_NUMBER, 'g')),
    ...matchUnknownText(line, DIGIT_CLUSTER).filter(isDoubtful),
    ...FRAGMENT_PATTERNS.flatMap((pattern) => matchUnknownText(line, pattern)),
  ].map((match) => ({ box: getMatchBox(match), digitCount: countDigits(match.text) }));
}

/** The digit model reads some syllables as doubtful digits, such as 기 as 71, and skips the units of dates and addresses. */
function isExplainedByKorean(line: TextLine, korean: KoreanReading): boolean {
  const readPart = sliceLine(line, korean.box);
  if (hasEmbeddedNumber(readPart.text) || !explainsDigits(korean, 0)) return false;
  const unknownDigits = matchUnknownText(readPart, /\d/g).flatMap(({ glyphs }) => glyphs);
  const isKoreanClear = korean.confidence >= MIN_OVERRULING_CONFIDENCE;
  const openDigitCount = isKoreanClear ? unknownDigits.filter(isConfidentDigit).length : unknownDigits.length;
  // The formats that both models read say nothing about the other digits.
  const newlyKnownCount = Math.max(countKnownDigits(korean) - countKnownDigits(readPart), 0);
  return newlyKnownCount >= MIN_EXPLAINED_SHARE * openDigitCount;
}

/** Tesseract reads Latin letters as digits, such as the model name BB-072P as 88-0720. */
function hasLettersFor(line: TextLine, koreanDigitCount: number): boolean {
  const letterCount = countConfidentLetters(line.glyphs);
  const isModelName = letterCount >= MIN_MODEL_LETTER_COUNT && letterCount + countDigits(line.text) >= koreanDigitCount;
  return isModelName || letterCount >= MIN_LATIN_LETTER_COUNT;
}

/** Whether Tesseract read suspect digits where the digit model found no fragment. */
function hasDigitsOnlyInKorean(line: TextLine, korean: KoreanReading): boolean {
  if (hasEmbeddedNumber(korean.text)) return true;
  const digitCount = countUnknownDigits(korean);
  if (isFullyRead(line) || hasLettersFor(line, digitCount) || explainsDigits(line, digitCount)) return false;
  // It also finds scattered digits in noise, so it needs one more unless there is a second sign of a number.
  const hasDigitRun = korean.confidence >= MIN_DIGIT_RUN_CONFIDENCE && /\d{5}/.test(blankKnownFormats(korean));
  const isCorroborated = hasDigitRun || !isRead({ line, korean }) || countUnknownDigits(line) >= 2;
  return digitCount >= MIN_SUSPECT_DIGIT_COUNT + (isCorroborated ? 0 : 1);
}

export function findFragments(reading: LineReading): Fragment[] {
  const { line, korean } = reading;
  const fragments = matchFragments(line);
  if (!korean) return fragments;
  if (fragments.length > 0) {
    const isExplained = isExplainedByKorean(line, korean);
    return fragments.filter(({ box }) => !(isExplained && containsPoint(korean.box, box.center)));
  }

  const unreadDigitCount = isRead(reading) ? 0 : countUnknownDigits(line);
  if (unreadDigitCount >= MIN_UNREAD_DIGIT_COUNT) return [{ box: line.box, digitCount: unreadDigitCount }];
  return hasDigitsOnlyInKorean(line, korean) ? [{ box: line.box, digitCount: countUnknownDigits(korean) }] : [];
}

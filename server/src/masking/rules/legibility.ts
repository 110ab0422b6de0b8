import { matchLine } from '../ocr/text-line.js';
import { isRead, type LineReading } from '../ocr/line-reading.js';
import { computeMedian } from '../statistics.js';
import { findNumbers } from './numbers.js';

/** A site photo's few lines are signs and logos at any angle, not a document that failed to read. */
export const MAX_INCIDENTAL_LINE_COUNT = 3;

const MAX_UNREAD_LINE_SHARE = 0.35;
const MIN_MEDIAN_DIGIT_CONFIDENCE = 0.9;
const MIN_DIGIT_PITCH = 5;
const MIN_CLEAR_KOREAN_CONFIDENCE = 0.75;

/** `readings` may be only the first of the page's `lineCount` lines. */
export function hasTooManyUnreadLines(readings: LineReading[], lineCount: number): boolean {
  return readings.filter((reading) => !isRead(reading)).length > MAX_UNREAD_LINE_SHARE * lineCount;
}

/** Whether the page reads well enough that finding nothing more on it is evidence. */
export function isLegible(readings: LineReading[]): boolean {
  // Hangul lowers the digit model's confidence in the digits beside it, however sharp the page is.
  const digitRuns = readings
    .filter(
      ({ line, korean }) => (korean?.confidence ?? 0) < MIN_CLEAR_KOREAN_CONFIDENCE && findNumbers(line).length === 0,
    )
    .flatMap(({ line }) => matchLine(line, /\d{3,}/g));
  const confidences = digitRuns.flatMap(({ glyphs }) => glyphs.map(({ confidence }) => confidence));
  const isBlurred = computeMedian(confidences) < MIN_MEDIAN_DIGIT_CONFIDENCE;
  const isTooSmall = computeMedian(digitRuns.map(({ line }) => line.digitPitch)) < MIN_DIGIT_PITCH;
  return !isBlurred && !isTooSmall && !hasTooManyUnreadLines(readings, readings.length);
}

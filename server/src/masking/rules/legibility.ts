import type { KoreanReading } from '../ocr/recognize-korean.js';
import { matchLine, type TextLine } from '../ocr/text-line.js';
import { computeMedian } from '../statistics.js';

const MIN_MEDIAN_DIGIT_CONFIDENCE = 0.93;
const MIN_MEDIAN_KOREAN_CONFIDENCE = 0.7;
const MIN_DIGIT_PITCH = 5;

/** Whether the page reads well enough that finding nothing more on it is evidence. */
export function isLegible(lines: TextLine[], koreanReadings: KoreanReading[]): boolean {
  const digitRuns = lines.flatMap((line) => matchLine(line, /\d{4,}/g));
  if (digitRuns.length === 0) {
    return computeMedian(koreanReadings.map(({ confidence }) => confidence)) >= MIN_MEDIAN_KOREAN_CONFIDENCE;
  }
  const confidences = digitRuns.flatMap(({ glyphs }) => glyphs.map(({ confidence }) => confidence));
  return (
    computeMedian(confidences) >= MIN_MEDIAN_DIGIT_CONFIDENCE &&
    computeMedian(digitRuns.map(({ line }) => line.digitPitch)) >= MIN_DIGIT_PITCH
  );
}

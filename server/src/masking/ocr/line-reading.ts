import type { KoreanReading } from './recognize-korean.js';
import { countConfidentDigits, type TextLine } from './text-line.js';

/** One line as both models see it. `korean` is null where the digit model's reading is enough. */
export interface LineReading {
  line: TextLine;
  korean: KoreanReading | null;
}

export const MIN_KOREAN_CONFIDENCE = 0.6;
export const MIN_SUSPECT_DIGIT_COUNT = 5;

/** In line heights: about three syllables. */
const MAX_UNREAD_WIDTH = 2.6;

/** Whether confident digits and Latin letters account for the line's whole width. */
export function isFullyRead({ box, glyphs, digitPitch }: TextLine): boolean {
  const readGlyphs = glyphs.filter(({ character, confidence }) => /[!-~]/.test(character) && confidence >= 0.7);
  return readGlyphs.length >= 3 && box.width - readGlyphs.length * digitPitch < MAX_UNREAD_WIDTH * box.height;
}

/** Whether either model is confident about the line. */
export function isRead({ line, korean }: LineReading): boolean {
  return (
    !korean ||
    korean.confidence >= MIN_KOREAN_CONFIDENCE ||
    isFullyRead(line) ||
    countConfidentDigits(line) >= MIN_SUSPECT_DIGIT_COUNT
  );
}

/** Stricter than `isRead`, which accepts every line that was not given to Tesseract. */
export function isConfidentlyRead({ line, korean }: LineReading): boolean {
  return (korean?.confidence ?? 0) >= MIN_KOREAN_CONFIDENCE || countConfidentDigits(line) >= MIN_SUSPECT_DIGIT_COUNT;
}

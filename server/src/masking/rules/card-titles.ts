import type { LineReading } from '../ocr/line-reading.js';

/** The start of a card's title, which is all that Tesseract reads of a line without digits. */
const CARD_TITLE_START = /^.?(?:주민등록증|외국인등록증|자동차운전|건설기계조종)/;

/** Each card has one number, usually unlabelled, so on a page of several cards the titles count the numbers. */
export function countCardsWithoutNumber(readings: LineReading[], numberCount: number): number {
  const cardCount = readings.filter(({ korean }) => korean && CARD_TITLE_START.test(korean.text)).length;
  return cardCount > 1 ? Math.max(0, cardCount - numberCount) : 0;
}

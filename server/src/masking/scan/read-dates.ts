import type { GreyImage } from '../image.js';
import type { OcrModels } from '../ocr/models.js';
import { recognizeKorean } from '../ocr/recognize-korean.js';
import { isDigit } from '../ocr/text-line.js';
import type { LineReading } from '../ocr/line-reading.js';
import { findDates, type DocumentDate } from '../rules/dates.js';

/** The last digit is often lost with the 년 after it. */
const YEAR = /(?<!\d{3})20[2-4](?:\d|(?= ))/g;
const MIN_DIGIT_CONFIDENCE = 0.8;

function listYears(text: string): number[] {
  return (text.match(YEAR) ?? []).map((year) => Number(year.padEnd(4, '9')));
}

/** Prefers the digit model's reading when it is confident and complete; Tesseract reads 년, 월 and 일 better. */
async function readLineDates(
  models: OcrModels,
  page: GreyImage,
  { line, korean }: LineReading,
): Promise<DocumentDate[]> {
  const dates = findDates(line.text);
  // Digits before the year are misread syllables of a caption.
  const dateGlyphs = line.glyphs.slice(Math.max(0, line.text.search(YEAR)));
  const isConfident = dateGlyphs.filter(isDigit).every(({ confidence }) => confidence >= MIN_DIGIT_CONFIDENCE);
  if (isConfident && dates.length >= Math.max(1, listYears(line.text).length)) return dates;
  const { text } = korean?.box === line.box ? korean : await recognizeKorean(models, page, line.box);
  const koreanDates = findDates(text);
  return koreanDates.length >= dates.length ? koreanDates : dates;
}

/** Returns the dates on the lines that mention the page's latest year, which are the candidates for its expiry. */
export async function readLatestDates(
  models: OcrModels,
  page: GreyImage,
  readings: LineReading[],
): Promise<DocumentDate[]> {
  const candidates = readings
    .map((reading) => ({ reading, year: Math.max(0, ...listYears(`${reading.line.text} ${reading.korean?.text}`)) }))
    .filter(({ year }) => year > 0)
    .sort((a, b) => b.year - a.year);
  const dates: DocumentDate[] = [];
  for (const { reading, year } of candidates) {
    if (dates.some(({ date }) => date >= String(year + 1))) break;
    dates.push(...(await readLineDates(models, page, reading)));
  }
  return dates;
}

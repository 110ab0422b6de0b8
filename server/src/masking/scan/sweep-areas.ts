import { containsPoint, toPagePoint, type OrientedBox } from '../geometry.js';
import { isConfidentlyRead, isFullyRead, MIN_KOREAN_CONFIDENCE, type LineReading } from '../ocr/line-reading.js';
import type { OcrModels } from '../ocr/models.js';
import { recognizeLongLine, REDUCED_SCALE } from '../ocr/recognize-line.js';
import { isDigit, type TextLine } from '../ocr/text-line.js';
import { countDigits, explainsDigits } from '../rules/known-formats.js';
import type { ResidentNumber } from '../rules/numbers.js';
import { computeQuantile } from '../statistics.js';
import { crossesText, listStrips } from './area-strips.js';
import type { Page } from './page.js';

/** What the scan knows of a page before the sweep. */
interface Findings {
  missedAreas: OrientedBox[];
  readings: LineReading[];
  numbers: ResidentNumber[];
}

// These are measured in line heights.
const MIN_MERGED_HEIGHT = 1.7;
const MIN_PARAGRAPH_WIDTH = 12;
const MIN_PARAGRAPH_HEIGHT = 3;

/** In squared line heights. A larger area is a picture, a pattern or the background. */
const MAX_AREA_SIZE = 144;

/** The largest areas are swept. The limit bounds the time that a patterned page takes. */
const MAX_AREA_COUNT = 3;
/** Two syllables of a seal can read as four digits. */
const MIN_DIGIT_COUNT = 5;
const MIN_DIGIT_CONFIDENCE = 0.4;

/** Less than the median, because half of a card's lines can be titles. */
function estimateBodyLineHeight(readings: LineReading[]): number {
  const heights = readings.filter(isConfidentlyRead).map(({ line }) => line.box.height);
  return computeQuantile(heights, 1 / 3);
}

/** The number of the strip's digits that lie in none of `readBoxes`. */
function countNewDigits({ box, glyphs }: TextLine, readBoxes: OrientedBox[]): number {
  // The model also reads a line of which the strip shows only the upper or lower half.
  const tallerBoxes = readBoxes.map((readBox) => ({ ...readBox, height: readBox.height + box.height / 2 }));
  return glyphs
    .filter((glyph) => isDigit(glyph) && glyph.confidence >= MIN_DIGIT_CONFIDENCE)
    .map(({ offset }) => toPagePoint(box, { x: offset, y: 0 }))
    .filter((position) => !tallerBoxes.some((tallerBox) => containsPoint(tallerBox, position))).length;
}

/** Judges by the strip with the most new digits, which is the best centred. A date under a seal is in no doubt. */
function showsUnexplainedDigits(strips: TextLine[], readBoxes: OrientedBox[]): boolean {
  const [best] = strips
    .map((strip) => ({ strip, digitCount: countNewDigits(strip, readBoxes) }))
    .sort((a, b) => b.digitCount - a.digitCount);
  return best !== undefined && best.digitCount >= MIN_DIGIT_COUNT && !explainsDigits(best.strip, best.digitCount);
}

/** The part of the line, if any, whose digits are known to be no part of a number that goes on outside it. */
function listAccountedBoxes({ line, korean }: LineReading): OrientedBox[] {
  if (explainsDigits(line, Math.max(1, countDigits(line.text)))) return [line.box];
  return korean && korean.confidence >= MIN_KOREAN_CONFIDENCE ? [korean.box] : [];
}

/** The detector can also merge a seal and the text under it into one box, which is too tall to read. */
function isMergedBox(reading: LineReading, lineHeight: number): boolean {
  const { line } = reading;
  return line.box.height > MIN_MERGED_HEIGHT * lineHeight && !isConfidentlyRead(reading) && !isFullyRead(line);
}

/** Several lines that a seal joined. Strips of these read too poorly to show that they hold no number. */
function isParagraph(box: OrientedBox, textAngle: number, lineHeight: number): boolean {
  const isLarge = box.width >= MIN_PARAGRAPH_WIDTH * lineHeight && box.height >= MIN_PARAGRAPH_HEIGHT * lineHeight;
  return isLarge && !crossesText(box, textAngle);
}

/**
 * Counts the areas of ink that no line accounts for and that may hold digits. Nothing shows at which height their text
 * runs, so they are read strip by strip, which is too inexact to place a mask.
 */
export async function countAreasWithDigits(
  models: OcrModels,
  { getFadedImage, textAngle }: Page,
  { missedAreas, readings, numbers }: Findings,
): Promise<number> {
  const lineHeight = estimateBodyLineHeight(readings);
  const mergedBoxes = readings.filter((reading) => isMergedBox(reading, lineHeight)).map(({ line }) => line.box);
  const paragraphs = mergedBoxes.filter((box) => isParagraph(box, textAngle, lineHeight));
  if (paragraphs.length > 0) return paragraphs.length;

  const readBoxes = [...readings.flatMap(listAccountedBoxes), ...numbers.map(({ box }) => box)];
  const areas = [...missedAreas, ...mergedBoxes]
    .filter(({ width, height }) => width * height <= MAX_AREA_SIZE * lineHeight ** 2)
    .sort((a, b) => b.width * b.height - a.width * a.height);

  let areaCount = 0;
  for (const area of areas.slice(0, MAX_AREA_COUNT)) {
    const strips: TextLine[] = [];
    for (const box of listStrips(area, textAngle, lineHeight)) {
      strips.push(await recognizeLongLine(models, getFadedImage(), box, REDUCED_SCALE));
    }
    if (showsUnexplainedDigits(strips, readBoxes)) areaCount++;
  }
  return areaCount;
}

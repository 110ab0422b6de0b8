import { containsPoint, type OrientedBox } from '../geometry.js';
import { computeLuminance, type ColorImage } from '../image.js';
import { isShortBox, locateLines } from '../ocr/locate-lines.js';
import type { OcrModels } from '../ocr/models.js';
import { surveyLines } from '../ocr/survey-lines.js';
import { countConfidentDigits } from '../ocr/text-line.js';
import { readLatestDates } from './read-dates.js';
import { completeReadings } from './complete-readings.js';
import { createPage, type Page } from './page.js';
import { resolveFragment } from './resolve-fragment.js';
import { countAreasWithDigits } from './sweep-areas.js';
import { countCardsWithoutNumber } from '../rules/card-titles.js';
import type { DocumentDate } from '../rules/dates.js';
import { findFragments, type Fragment } from '../rules/fragments.js';
import { findLabelsWithoutNumber, isNumberLabel } from '../rules/labels.js';
import { isLegible } from '../rules/legibility.js';
import { findNumbersBesideUnreadCell } from '../rules/number-column.js';
import type { ResidentNumber } from '../rules/numbers.js';
import { findObscuredDigits } from '../rules/obscured-digits.js';
import { isSingleCardWithNumber } from '../rules/single-card.js';
import { computeSum } from '../statistics.js';

export interface PageScan {
  numbers: ResidentNumber[];
  /** Fragments, labels, table cells, cards and inked areas that no entry of `numbers` accounts for. */
  unresolvedCount: number;
  lineCount: number;
  confidentDigitCount: number;
  isLegible: boolean;
  dates: DocumentDate[];
}

async function resolveFragments(
  models: OcrModels,
  page: Page,
  fragments: Fragment[],
): Promise<{ numbers: ResidentNumber[]; openFragments: OrientedBox[] }> {
  const numbers: ResidentNumber[] = [];
  const openFragments: OrientedBox[] = [];
  // Several patterns match the same digits, so the widest match goes first and settles those inside it.
  const settledBoxes: OrientedBox[] = [];
  for (const fragment of fragments.toSorted((a, b) => b.box.width - a.box.width)) {
    if (settledBoxes.some((box) => containsPoint(box, fragment.box.center))) continue;
    const foundNumbers = await resolveFragment(models, page, fragment);
    if (foundNumbers) numbers.push(...foundNumbers);
    else openFragments.push(fragment.box);
    settledBoxes.push(...(foundNumbers?.length ? foundNumbers : [fragment]).map(({ box }) => box));
  }
  return { numbers, openFragments };
}

export async function scanPage(models: OcrModels, color: ColorImage): Promise<PageScan> {
  const grey = computeLuminance(color);
  const { boxes, missedAreas } = await locateLines(models, grey);
  const surveyedLines = await surveyLines(models, grey, boxes);
  // Short lines are searched for digits only. They say nothing about labels or the page's legibility.
  const shortLines = surveyedLines.filter(({ box }) => isShortBox(box));
  const longLines = surveyedLines.filter(({ box }) => !isShortBox(box));
  const readings = await completeReadings(models, grey, longLines);

  const lines = readings.map(({ line }) => line);
  const page = createPage(color, grey, lines);
  const allReadings = [...readings, ...shortLines.map((line) => ({ line, korean: null }))];
  const fragments = [
    ...allReadings.flatMap(findFragments),
    ...allReadings.flatMap((reading) => findObscuredDigits(grey, reading)),
  ];
  const { numbers, openFragments } = await resolveFragments(models, page, fragments);
  const labels = readings.flatMap(({ korean }) => (korean && isNumberLabel(korean.text) ? korean.box : []));
  const openLabels = findLabelsWithoutNumber(labels, numbers, lines);
  const openCellCount = findNumbersBesideUnreadCell(numbers, labels, readings).length;
  const openCardCount = countCardsWithoutNumber(readings, numbers.length);
  const openCount = openFragments.length + openLabels.length + openCellCount + openCardCount;
  const isPageLegible = isLegible(readings);
  // The sweep is slow, and can only add a reason for review.
  const needsSweep = openCount === 0 && isPageLegible && !isSingleCardWithNumber(longLines);
  const findings = { missedAreas, readings: allReadings, numbers };
  return {
    numbers,
    unresolvedCount: needsSweep ? await countAreasWithDigits(models, page, findings) : openCount,
    lineCount: lines.length,
    confidentDigitCount: computeSum(lines.map(countConfidentDigits)),
    isLegible: isPageLegible,
    dates: await readLatestDates(models, grey, readings),
  };
}

import { containsPoint, sliceBox, type OrientedBox } from './geometry.js';
import { openRawImage, toGreyImage, type ColorImage, type GreyImage } from './image.js';
import { detectLines } from './ocr/detect-lines.js';
import type { OcrModels } from './ocr/models.js';
import { readLines } from './ocr/read-lines.js';
import { recognizeKorean, type KoreanReading } from './ocr/recognize-korean.js';
import { recognizeLine } from './ocr/recognize-line.js';
import type { TextLine } from './ocr/text-line.js';
import { findDates, type DocumentDate } from './rules/dates.js';
import { findFragments } from './rules/fragments.js';
import { findLabelsWithoutNumber, getLabelCandidate, isNumberLabel } from './rules/labels.js';
import { isLegible } from './rules/legibility.js';
import { findNumbers, type ResidentNumber } from './rules/numbers.js';

export interface PageScan {
  numbers: ResidentNumber[];
  /** Fragments and labels that no entry of `numbers` accounts for. */
  unresolvedCount: number;
  lineCount: number;
  isLegible: boolean;
  dates: DocumentDate[];
}

const DETECTION_SIDE = Number(process.env.DS ?? 1152);
const RETRY_MARGIN_IN_HEIGHTS = 5;

function isCovered(fragment: OrientedBox, numbers: ResidentNumber[]): boolean {
  return numbers.some((number) => containsPoint(number.box, fragment.center));
}

async function readLabelCandidates(models: OcrModels, page: GreyImage, lines: TextLine[]): Promise<KoreanReading[]> {
  const readings: KoreanReading[] = [];
  for (const line of lines) {
    const candidate = getLabelCandidate(line);
    if (candidate) readings.push(await recognizeKorean(models, page, candidate));
  }
  return readings;
}

async function retryFragment(models: OcrModels, planes: GreyImage[], fragment: OrientedBox): Promise<ResidentNumber[]> {
  const halfWidth = fragment.width / 2 + RETRY_MARGIN_IN_HEIGHTS * fragment.height;
  for (const plane of planes) {
    const numbers = findNumbers(await recognizeLine(models, plane, sliceBox(fragment, -halfWidth, halfWidth)));
    if (isCovered(fragment, numbers)) return numbers;
  }
  return [];
}

export async function scanPage(models: OcrModels, page: ColorImage): Promise<PageScan> {
  const grey = await toGreyImage(openRawImage(page));
  const lines = await readLines(models, grey, await detectLines(models, grey, DETECTION_SIDE));
  const numbers = lines.flatMap(findNumbers);
  const koreanReadings = await readLabelCandidates(
    models,
    grey,
    lines.filter((line) => findNumbers(line).length === 0),
  );
  const labels = koreanReadings.filter(({ text }) => isNumberLabel(text)).map(({ box }) => box);
  const fragments = lines.flatMap(findFragments);
  for (const fragment of fragments) {
    if (isCovered(fragment, numbers)) continue;
    const red = await toGreyImage(openRawImage(page).extractChannel('red'));
    numbers.push(...(await retryFragment(models, [grey, red], fragment)));
  }
  const openFragments = fragments.filter((fragment) => !isCovered(fragment, numbers));
  const openLabels = findLabelsWithoutNumber(labels, numbers);
  return {
    numbers,
    unresolvedCount: openFragments.length + openLabels.length,
    lineCount: lines.length,
    isLegible: isLegible(lines, koreanReadings),
    dates: lines.flatMap(({ text }) => findDates(text)),
    ...(process.env.DBG && { debug: { lines, koreanReadings, openFragments, openLabels } }),
  };
}

import { reverseBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { alignBoxes, isLikelyReversed } from './line-direction.js';
import type { OcrModels } from './models.js';
import { recognizeLine } from './recognize-line.js';
import { countConfidentDigits, type TextLine } from './text-line.js';

/** A narrower line cannot hold six digits or a label. */
const MIN_ASPECT_RATIO = 2.4;
/** One direction must lead by this many confident digits before the other is no longer tried. */
const DECISIVE_DIGIT_COUNT = 12;
const TYPICAL_NUMBER_ASPECT_RATIO = 6;

function getDistanceFromNumberShape(box: OrientedBox): number {
  return Math.abs(box.width / box.height - TYPICAL_NUMBER_ASPECT_RATIO);
}

/** Reads boxes both ways until one direction wins. Returns those lines, and the other boxes turned that way. */
async function readUntilDirectionIsKnown(
  models: OcrModels,
  page: GreyImage,
  boxes: OrientedBox[],
): Promise<{ lines: TextLine[]; unreadBoxes: OrientedBox[] }> {
  const pairs: { forward: TextLine; reversed: TextLine; lead: number }[] = [];
  let forwardLead = 0;
  for (const box of boxes) {
    if (Math.abs(forwardLead) >= DECISIVE_DIGIT_COUNT) break;
    const forward = await recognizeLine(models, page, box);
    const reversed = await recognizeLine(models, page, reverseBox(box));
    const lead = countConfidentDigits(forward) - countConfidentDigits(reversed);
    pairs.push({ forward, reversed, lead });
    forwardLead += lead;
  }
  const isPageForward = forwardLead >= 0;
  return {
    lines: pairs.map((pair) =>
      (Math.abs(pair.lead) >= 4 ? pair.lead > 0 : isPageForward) ? pair.forward : pair.reversed,
    ),
    unreadBoxes: boxes.slice(pairs.length).map((box) => (isPageForward ? box : reverseBox(box))),
  };
}

/** A photocopy can hold one card upright and another upside down, so a doubtful line is also read in reverse. */
async function readLine(models: OcrModels, page: GreyImage, box: OrientedBox): Promise<TextLine> {
  const line = await recognizeLine(models, page, box);
  const isDoubtful = line.glyphs.length >= 5 && line.glyphs.some((glyph) => glyph.confidence < 0.9);
  if (!isDoubtful || !(await isLikelyReversed(models, page, box))) return line;
  const reversed = await recognizeLine(models, page, reverseBox(box));
  return countConfidentDigits(reversed) > countConfidentDigits(line) ? reversed : line;
}

export async function readLines(models: OcrModels, page: GreyImage, detectedBoxes: OrientedBox[]): Promise<TextLine[]> {
  const boxes = alignBoxes(detectedBoxes.filter((box) => box.width >= MIN_ASPECT_RATIO * box.height));
  boxes.sort((a, b) => getDistanceFromNumberShape(a) - getDistanceFromNumberShape(b));
  const { lines, unreadBoxes } = await readUntilDirectionIsKnown(models, page, boxes);
  for (const box of unreadBoxes) lines.push(await readLine(models, page, box));
  return lines;
}

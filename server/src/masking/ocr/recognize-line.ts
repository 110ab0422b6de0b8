import { toBoxOffset, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { createTextLine, type Glyph, type TextLine } from './text-line.js';
import { CROP_HEIGHT, cropLine, getNaturalCropWidth } from './crop-line.js';
import { runModel, type OcrModels } from './models.js';
import { splitBox } from './split-box.js';
import { parseStepSummaries, type StepSummary } from './step-summary.js';

/** A crop 32 pixels high, which takes less than half the time. The model was also trained at that height. */
export const REDUCED_SCALE = 0.66;

const BLANK_INDEX = 0;
const PIXELS_PER_TIME_STEP = 8;
/** A thin dash often loses narrowly to the blank class, which would join the groups of a phone number. */
const MIN_DASH_PROBABILITY = 0.2;

/** Greedy CTC decoding that keeps each glyph's position. */
function decodeGlyphs(steps: StepSummary[], alphabet: string[], lineWidth: number): Glyph[] {
  const stepWidth = lineWidth / steps.length;
  const glyphs: Glyph[] = [];
  let previousClassIndex = BLANK_INDEX;
  for (const [stepIndex, { bestClassIndex, bestProbability, dashProbability }] of steps.entries()) {
    const isThinDash = bestClassIndex === BLANK_INDEX && dashProbability >= MIN_DASH_PROBABILITY;
    const classIndex = isThinDash ? alphabet.indexOf('-') : bestClassIndex;
    const confidence = isThinDash ? dashProbability : bestProbability;
    const lastGlyph = glyphs.at(-1);
    if (classIndex !== BLANK_INDEX && classIndex === previousClassIndex && lastGlyph) {
      // CTC repeats a class for each time step that one glyph spans.
      lastGlyph.confidence = Math.max(lastGlyph.confidence, confidence);
      lastGlyph.offset += stepWidth / 2;
    } else if (classIndex !== BLANK_INDEX) {
      const character = (alphabet[classIndex] ?? '').normalize('NFKC').charAt(0);
      glyphs.push({ character, confidence, offset: (stepIndex + 0.5) * stepWidth - lineWidth / 2 });
    }
    previousClassIndex = classIndex;
  }
  return glyphs;
}

async function recognizeGlyphs(models: OcrModels, page: GreyImage, box: OrientedBox, scale: number): Promise<Glyph[]> {
  const stepCount = Math.ceil((scale * getNaturalCropWidth(box)) / PIXELS_PER_TIME_STEP);
  const crop = cropLine(page, box, stepCount * PIXELS_PER_TIME_STEP, Math.round(scale * CROP_HEIGHT));
  return decodeGlyphs(parseStepSummaries(await runModel(models, 'recognition', crop)), models.alphabet, box.width);
}

/**
 * Reads digits and Latin text with their positions. The model has no Hangul: it skips or misreads it. CPU time and
 * accuracy both fall with `scale`, the crop's size relative to the model's usual input.
 */
export async function recognizeLine(
  models: OcrModels,
  page: GreyImage,
  box: OrientedBox,
  scale = 1,
): Promise<TextLine> {
  return createTextLine(box, await recognizeGlyphs(models, page, box, scale));
}

/** Like `recognizeLine`, piece by piece. Given a whole sentence of Hangul, the model often skips its digits too. */
export async function recognizeLongLine(
  models: OcrModels,
  page: GreyImage,
  box: OrientedBox,
  scale = 1,
): Promise<TextLine> {
  const glyphs: Glyph[] = [];
  for (const piece of splitBox(page, box)) {
    const pieceOffset = toBoxOffset(box, piece.center).x;
    const pieceGlyphs = await recognizeGlyphs(models, page, piece, scale);
    glyphs.push(...pieceGlyphs.map((glyph) => ({ ...glyph, offset: pieceOffset + glyph.offset })));
  }
  return createTextLine(box, glyphs);
}

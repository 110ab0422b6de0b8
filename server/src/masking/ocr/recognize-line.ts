import type { OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { createTextLine, type Glyph, type TextLine } from './text-line.js';
import { CROP_HEIGHT, cropLine, getNaturalCropWidth } from './crop-line.js';
import { runModel, type OcrModels } from './models.js';

/** A crop 32 pixels high, which takes less than half the time. The model was also trained at that height. */
export const REDUCED_SCALE = 0.66;

const BLANK_INDEX = 0;
const PIXELS_PER_TIME_STEP = 8;
const MAX_CROP_WIDTH = 2400;
/** A thin dash often loses narrowly to the blank class, which would join the groups of a phone number. */
const MIN_DASH_PROBABILITY = 0.2;

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  let maxValue = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value > maxValue) {
      maxIndex = index;
      maxValue = value;
    }
  }
  return maxIndex;
}

/** Greedy CTC decoding that keeps each glyph's position. */
function decodeGlyphs(probabilities: Float32Array, alphabet: string[], lineWidth: number): Glyph[] {
  const stepCount = probabilities.length / alphabet.length;
  const stepWidth = lineWidth / stepCount;
  const dashIndex = alphabet.indexOf('-');
  const glyphs: Glyph[] = [];
  let previousClassIndex = BLANK_INDEX;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const step = probabilities.subarray(stepIndex * alphabet.length, (stepIndex + 1) * alphabet.length);
    const maxIndex = findMaxIndex(step);
    const classIndex =
      maxIndex === BLANK_INDEX && (step[dashIndex] ?? 0) >= MIN_DASH_PROBABILITY ? dashIndex : maxIndex;
    const confidence = step[classIndex] ?? 0;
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
  const stepCount = Math.ceil(Math.min(scale * getNaturalCropWidth(box), MAX_CROP_WIDTH) / PIXELS_PER_TIME_STEP);
  const crop = cropLine(page, box, stepCount * PIXELS_PER_TIME_STEP, Math.round(scale * CROP_HEIGHT));
  const probabilities = await runModel(models, 'recognition', crop);
  return createTextLine(box, decodeGlyphs(probabilities, models.alphabet, box.width));
}

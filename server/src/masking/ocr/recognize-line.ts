import type { OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { createTextLine, type Glyph, type TextLine } from './text-line.js';
import { cropLine, getNaturalCropWidth } from './crop-line.js';
import { runModel, type OcrModels } from './models.js';

const PIXELS_PER_TIME_STEP = 8;
const MAX_CROP_WIDTH = 2400;

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  let maxValue = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value > maxValue) [maxIndex, maxValue] = [index, value];
  }
  return maxIndex;
}

/** Reads digits and Latin text with their positions. The model has no Hangul: it skips or misreads it. */
export async function recognizeLine(models: OcrModels, page: GreyImage, box: OrientedBox): Promise<TextLine> {
  const stepCount = Math.ceil(
    Math.min(getNaturalCropWidth(box) * Number(process.env.SQ ?? 1), MAX_CROP_WIDTH) / PIXELS_PER_TIME_STEP,
  );
  const probabilities = await runModel(models, 'recognition', cropLine(page, box, stepCount * PIXELS_PER_TIME_STEP));
  const classCount = models.alphabet.length;
  const stepWidth = box.width / stepCount;

  const glyphs: Glyph[] = [];
  let previousClassIndex = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const step = probabilities.subarray(stepIndex * classCount, (stepIndex + 1) * classCount);
    const classIndex = findMaxIndex(step);
    const confidence = step[classIndex] ?? 0;
    const lastGlyph = glyphs.at(-1);
    if (classIndex !== 0 && classIndex === previousClassIndex && lastGlyph) {
      // CTC repeats a class for each time step that one glyph spans.
      lastGlyph.confidence = Math.max(lastGlyph.confidence, confidence);
      lastGlyph.offset += stepWidth / 2;
    } else if (classIndex !== 0) {
      const character = (models.alphabet[classIndex] ?? '').normalize('NFKC').charAt(0);
      glyphs.push({ character, confidence, offset: (stepIndex + 0.5) * stepWidth - box.width / 2 });
    }
    previousClassIndex = classIndex;
  }
  return createTextLine(box, glyphs);
}

import type { OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import type { OcrModels } from './models.js';
import { orientLines } from './orient-lines.js';
import { recognizeLongLine, REDUCED_SCALE } from './recognize-line.js';
import type { TextLine } from './text-line.js';

/** Reads every box with the digit model. This only has to notice a number; each one is read again at full size. */
export async function surveyLines(models: OcrModels, page: GreyImage, boxes: OrientedBox[]): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const box of await orientLines(models, page, boxes)) {
    lines.push(await recognizeLongLine(models, page, box, REDUCED_SCALE));
  }
  return lines;
}

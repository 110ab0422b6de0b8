import { sliceBox, type OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine, getNaturalCropWidth, measureColumnContrasts, MIN_INK_CONTRAST } from './crop-line.js';
import { assertBeforeDeadline, type OcrModels } from './models.js';

export interface KoreanReading {
  box: OrientedBox;
  /** Without spaces. */
  text: string;
  confidence: number;
}

const WIDTH_SCALE = 0.8;
// These are measured in line heights.
const MAX_TRIMMED_WIDTH = 0.3;
const KEPT_MARGIN = 0.06;

/** Tesseract reads a blank margin or a table's rule as punctuation, which lowers its confidence in the whole line. */
function trimMargins(page: GreyImage, box: OrientedBox): OrientedBox {
  const contrasts = measureColumnContrasts(cropLine(page, box, Math.ceil(getNaturalCropWidth(box) / 2)));
  const measureMargin = (columnContrasts: number[]): number => {
    const blankColumnCount = columnContrasts.findIndex((contrast) => contrast >= MIN_INK_CONTRAST);
    const blankWidth = (blankColumnCount * box.width) / contrasts.length - KEPT_MARGIN * box.height;
    return Math.min(Math.max(blankWidth, 0), MAX_TRIMMED_WIDTH * box.height);
  };
  return sliceBox(box, measureMargin(contrasts) - box.width / 2, box.width / 2 - measureMargin(contrasts.toReversed()));
}

/** Reads one line with Tesseract, which knows Hangul but is less accurate on digits. */
export async function recognizeKorean(models: OcrModels, page: GreyImage, box: OrientedBox): Promise<KoreanReading> {
  assertBeforeDeadline(models);
  const textBox = trimMargins(page, box);
  const { pixels, width, height } = cropLine(page, textBox, Math.ceil(WIDTH_SCALE * getNaturalCropWidth(textBox)));
  const portableGreyMap = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const { data } = await models.korean.recognize(portableGreyMap);
  return { box, text: data.text.replace(/\s/g, ''), confidence: data.confidence / 100 };
}

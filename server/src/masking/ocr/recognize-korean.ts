import type { OrientedBox } from '../geometry.js';
import type { GreyImage } from '../image.js';
import { cropLine, getNaturalCropWidth } from './crop-line.js';
import { assertBeforeDeadline, type OcrModels } from './models.js';

export interface KoreanReading {
  box: OrientedBox;
  /** Without spaces. */
  text: string;
  confidence: number;
}

const WIDTH_SCALE = 0.8;

/** Reads one line with Tesseract, which knows Hangul but is less accurate on digits. */
export async function recognizeKorean(models: OcrModels, page: GreyImage, box: OrientedBox): Promise<KoreanReading> {
  assertBeforeDeadline(models);
  const { pixels, width, height } = cropLine(page, box, Math.ceil(WIDTH_SCALE * getNaturalCropWidth(box)));
  const portableGreyMap = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const { data } = await models.korean.recognize(portableGreyMap);
  return { box, text: data.text.replace(/\s/g, ''), confidence: data.confidence / 100 };
}

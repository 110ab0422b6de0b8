import { fadeColoredInk, type ColorImage, type GreyImage } from '../image.js';
import type { TextLine } from '../ocr/text-line.js';

/** What the steps after the survey need to read a part of the page again. */
export interface Page {
  grey: GreyImage;
  /** The page with its coloured ink faded, computed on first use. */
  getFadedImage: () => GreyImage;
  /** The angle of the page's widest line, in radians. */
  textAngle: number;
}

export function createPage(color: ColorImage, grey: GreyImage, lines: TextLine[]): Page {
  let fadedImage: GreyImage | undefined;
  return {
    grey,
    getFadedImage: () => (fadedImage ??= fadeColoredInk(color)),
    textAngle: lines.toSorted((a, b) => b.box.width - a.box.width)[0]?.box.angle ?? 0,
  };
}

// Renders each SVG in src/assets/artwork to src/assets/images at the three densities that Metro selects from.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = 'src/assets/artwork';
const OUTPUT_DIRECTORY = 'src/assets/images';
const DENSITY_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };
/** Widths in points. Other artwork uses the width of its viewBox. */
const POINT_WIDTHS: Record<string, number> = { app_icon: 72 };
const SVG_DPI = 72;

for (const fileName of await readdir(SOURCE_DIRECTORY)) {
  const { name } = path.parse(fileName);
  const sourcePath = path.join(SOURCE_DIRECTORY, fileName);
  const pointWidth = POINT_WIDTHS[name] ?? (await sharp(sourcePath).metadata()).width;
  for (const [scale, suffix] of Object.entries(DENSITY_SUFFIXES)) {
    await sharp(sourcePath, { density: SVG_DPI * Number(scale) })
      .resize(pointWidth * Number(scale))
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`));
  }
}

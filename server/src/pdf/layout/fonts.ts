import { readFileSync } from 'node:fs';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { FONT_FILES } from '../font-files.js';

const MAX_CACHED_WORD_COUNT = 5000;
/** Text is already composed (NFC), so the font's costly composition lookups could change nothing. */
const SHAPING_FEATURES = { ccmp: false };

/**
 * Shaping is two thirds of a document's rendering time, and most words are the form's own, so shaped words are
 * cached across documents. pdfkit scales a run in place by 1000 / unitsPerEm, which leaves it unchanged at 1000.
 */
function loadFont(fontFile: string): Font {
  const font = create(readFileSync(fontFile));
  if ('fonts' in font || font.unitsPerEm !== 1000) {
    throw new Error(`Expected ${fontFile} to be a single font with unitsPerEm 1000`);
  }
  const shapeWord = font.layout.bind(font);
  const glyphRuns = new LRUCache<string, GlyphRun>({
    max: MAX_CACHED_WORD_COUNT,
    memoMethod: (word) => shapeWord(word, SHAPING_FEATURES),
  });
  return Object.assign(font, { layout: (word: string) => glyphRuns.memo(word) });
}

/** Parsed once per thread. Given a path, pdfkit would parse the 6 MB file again for every document. */
export const FONTS: Record<keyof typeof FONT_FILES, Font> = {
  regular: loadFont(FONT_FILES.regular),
  bold: loadFont(FONT_FILES.bold),
};

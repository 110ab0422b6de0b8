import { readFileSync } from 'node:fs';
import { create, type Font, type GlyphRun, type Subset } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { FONT_FILES } from '../font-files.js';
import { createFontSubset, readFontTables } from './font-subset.js';

const MAX_CACHED_WORD_COUNT = 5000;
/** Text is already composed (NFC), so the font's costly composition lookups could change nothing. */
const SHAPING_FEATURES = { ccmp: false };
const HANGUL_WORD = /^[가-힣]+ ?$/;

/** The part of a run that pdfkit reads. */
type ShapedWord = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;

export interface PdfFont extends Omit<Font, 'layout'> {
  layout(word: string): ShapedWord;
}

/** The font has no kerning or ligatures between Hangul syllables, so each is its own glyph at its own width. */
function shapeHangulWord(font: Font, word: string): ShapedWord {
  const glyphs = font.glyphsForString(word);
  return {
    glyphs,
    positions: glyphs.map((glyph) => ({ xAdvance: glyph.advanceWidth, yAdvance: 0, xOffset: 0, yOffset: 0 })),
    advanceWidth: glyphs.reduce((width, glyph) => width + glyph.advanceWidth, 0),
  };
}

/**
 * Shaping is two thirds of a document's rendering time, and most words are the form's own, so shaped words are
 * cached across documents. pdfkit scales a run in place by 1000 / unitsPerEm, which leaves it unchanged at 1000.
 */
function loadFont(fontFile: string): PdfFont {
  const fontData = readFileSync(fontFile);
  const font = create(fontData);
  if ('fonts' in font || font.unitsPerEm !== 1000) {
    throw new Error(`Expected ${fontFile} to be a single font with unitsPerEm 1000`);
  }
  const tables = readFontTables(fontData);
  const shapeWord = font.layout.bind(font);
  const shapedWords = new LRUCache<string, ShapedWord>({
    max: MAX_CACHED_WORD_COUNT,
    memoMethod: (word) => (HANGUL_WORD.test(word) ? shapeHangulWord(font, word) : shapeWord(word, SHAPING_FEATURES)),
  });
  return Object.assign(font, {
    layout: (word: string): ShapedWord => shapedWords.memo(word),
    createSubset: (): Subset => createFontSubset(tables),
  });
}

/** Parsed once per thread. Given a path, pdfkit would parse the 6 MB file again for every document. */
export const FONTS: Record<keyof typeof FONT_FILES, PdfFont> = {
  regular: loadFont(FONT_FILES.regular),
  bold: loadFont(FONT_FILES.bold),
};

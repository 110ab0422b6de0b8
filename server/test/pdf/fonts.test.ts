import { readFileSync } from 'node:fs';
import { create, type Font, type Subset } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { FONT_FILES } from '../../src/pdf/font-files.js';
import { FONTS } from '../../src/pdf/layout/fonts.js';

const SYLLABLES = Array.from({ length: 11_172 }, (_, index) => String.fromCodePoint(0xac00 + index));

function readSubsetGlyphs(subset: Subset, glyphIds: number[]) {
  const subsetIds = glyphIds.map((glyphId) => subset.includeGlyph(glyphId));
  const font = create(subset.encode()) as Font;
  return subsetIds.map((id) => font.getGlyph(id)).map(({ path, advanceWidth }) => [path.toSVG(), advanceWidth]);
}

describe.each(['regular', 'bold'] as const)('the %s font', (weight) => {
  const referenceFont = create(readFileSync(FONT_FILES[weight])) as Font;

  test('shapes every Hangul syllable as fontkit does', () => {
    const word = `${SYLLABLES.join('')} `;
    const { glyphs, positions, advanceWidth } = referenceFont.layout(word);

    const run = FONTS[weight].layout(word);

    expect(run.glyphs.map(({ id }) => id)).toEqual(glyphs.map(({ id }) => id));
    expect(run).toMatchObject({ positions, advanceWidth });
  });

  test("has the outlines and widths of fontkit's subset in its own", () => {
    const glyphIds = referenceFont.glyphsForString('임대차 계약 계약 南宮 Nguyễn ₩1,000').map(({ id }) => id);

    expect(readSubsetGlyphs(FONTS[weight].createSubset(), glyphIds)).toEqual(
      readSubsetGlyphs(referenceFont.createSubset(), glyphIds),
    );
  });

  test('can have any of its glyphs in a subset', () => {
    const subset = FONTS[weight].createSubset();
    for (let glyphId = 0; glyphId < referenceFont.numGlyphs; glyphId++) subset.includeGlyph(glyphId);

    expect((create(subset.encode()) as Font).numGlyphs).toBe(referenceFont.numGlyphs);
  });
});

import type { Glyph, Subset } from 'fontkit';

// Sizes and byte offsets from the OpenType specification.
const HEADER_SIZE = 12;
const HEADER_TABLE_COUNT = 4;
const RECORD_SIZE = 16;
const RECORD_OFFSET = 8;
const RECORD_LENGTH = 12;
const HEAD_LOCA_FORMAT = 50;
const HHEA_METRIC_COUNT = 34;
const MAXP_GLYPH_COUNT = 4;
/** The size of a glyph's entry in `hmtx`, and in a long `loca`. */
const ENTRY_SIZE = 4;

/** The tables that a PDF needs from a font without hinted glyphs, in the alphabetical order of the file's directory. */
const TABLE_TAGS = ['glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp', 'prep'] as const;
/** TrueType 1.0 with seven tables, then searchRange, entrySelector and rangeShift for that count. */
const SUBSET_HEADER = Buffer.from([0, 1, 0, 0, 0, 7, 0, 64, 0, 2, 0, 48]);

type FontTables = Record<(typeof TABLE_TAGS)[number], Buffer>;

function readTable(fontData: Buffer, tag: string): Buffer {
  for (let tableIndex = 0; tableIndex < fontData.readUInt16BE(HEADER_TABLE_COUNT); tableIndex++) {
    const record = fontData.subarray(HEADER_SIZE + tableIndex * RECORD_SIZE);
    if (record.toString('ascii', 0, tag.length) !== tag) continue;
    return fontData.subarray(record.readUInt32BE(RECORD_OFFSET)).subarray(0, record.readUInt32BE(RECORD_LENGTH));
  }
  throw new Error(`The font has no ${tag} table`);
}

export function readFontTables(fontData: Buffer): FontTables {
  const tables = {
    glyf: readTable(fontData, 'glyf'),
    head: readTable(fontData, 'head'),
    hhea: readTable(fontData, 'hhea'),
    hmtx: readTable(fontData, 'hmtx'),
    loca: readTable(fontData, 'loca'),
    maxp: readTable(fontData, 'maxp'),
    prep: readTable(fontData, 'prep'),
  };
  const hasAllMetrics = tables.hhea.readUInt16BE(HHEA_METRIC_COUNT) === tables.maxp.readUInt16BE(MAXP_GLYPH_COUNT);
  if (!hasAllMetrics || tables.head.readUInt16BE(HEAD_LOCA_FORMAT) !== 1) {
    throw new Error('Expected a font with a long loca table and an hmtx entry for every glyph');
  }
  return tables;
}

/** Leaves the checksums at 0, as fontkit does: PDF readers do not verify them. */
function writeFontTables(tables: FontTables): Buffer {
  const directory = Buffer.alloc(TABLE_TAGS.length * RECORD_SIZE);
  let offset = HEADER_SIZE + directory.length;
  const paddedTables = TABLE_TAGS.map((tag, tableIndex) => {
    const record = directory.subarray(tableIndex * RECORD_SIZE);
    record.write(tag, 'ascii');
    record.writeUInt32BE(offset, RECORD_OFFSET);
    record.writeUInt32BE(tables[tag].length, RECORD_LENGTH);
    const paddedTable = Buffer.concat([tables[tag]], Math.ceil(tables[tag].length / 4) * 4);
    offset += paddedTable.length;
    return paddedTable;
  });
  return Buffer.concat([SUBSET_HEADER, directory, ...paddedTables]);
}

function readOutline({ glyf, loca }: FontTables, glyphId: number): Buffer {
  const outline = glyf.subarray(loca.readUInt32BE(glyphId * ENTRY_SIZE), loca.readUInt32BE((glyphId + 1) * ENTRY_SIZE));
  // A negative contour count marks a glyph that refers to others by id, which a subset renumbers.
  if (outline.length > 0 && outline.readInt16BE() < 0) throw new Error(`Glyph ${glyphId} is composite`);
  return outline;
}

function copyWithField(table: Buffer, fieldOffset: number, value: number): Buffer {
  const copy = Buffer.from(table);
  copy.writeUInt16BE(value, fieldOffset);
  return copy;
}

function encodeSubset(tables: FontTables, glyphIds: number[]): Buffer {
  const outlines = glyphIds.map((glyphId) => readOutline(tables, glyphId));
  const loca = Buffer.alloc((glyphIds.length + 1) * ENTRY_SIZE);
  let endOffset = 0;
  for (const [index, outline] of outlines.entries()) {
    endOffset += outline.length;
    loca.writeUInt32BE(endOffset, (index + 1) * ENTRY_SIZE);
  }
  return writeFontTables({
    ...tables,
    glyf: Buffer.concat(outlines),
    loca,
    hmtx: Buffer.concat(glyphIds.map((id) => tables.hmtx.subarray(id * ENTRY_SIZE, (id + 1) * ENTRY_SIZE))),
    hhea: copyWithField(tables.hhea, HHEA_METRIC_COUNT, glyphIds.length),
    maxp: copyWithField(tables.maxp, MAXP_GLYPH_COUNT, glyphIds.length),
  });
}

/** Copies each glyph's bytes. fontkit's own subset first decodes every outline, in a quarter of a document's time. */
export function createFontSubset(tables: FontTables): Subset {
  // Glyph 0, the missing character, is first in every font.
  const subsetIdByGlyphId = new Map([[0, 0]]);
  return {
    includeGlyph(glyph: Glyph | number) {
      const glyphId = typeof glyph === 'number' ? glyph : glyph.id;
      const subsetId = subsetIdByGlyphId.get(glyphId) ?? subsetIdByGlyphId.size;
      subsetIdByGlyphId.set(glyphId, subsetId);
      return subsetId;
    },
    encode: () => encodeSubset(tables, [...subsetIdByGlyphId.keys()]),
  };
}

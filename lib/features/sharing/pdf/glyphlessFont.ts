// Font metrics, in thousandths of the font size. A line is exactly one font size thick.
export const UNITS_PER_EM = 1000;
export const ASCENT = 800;
export const DESCENT = -200;
export const GLYPH_WIDTH = 500;

/** The glyph that every character maps to. Glyph 0 is the required `.notdef`. */
export const GLYPH_INDEX = 1;

const VERSION_1 = [1, 0];
const GLYPH_BOX = [0, DESCENT, GLYPH_WIDTH, ASCENT];
const FILE_CHECKSUM = 0xb1b0afba;

// One contour along the diagonal of GLYPH_BOX. It has no area, but gives viewers a box to select.
const GLYPH = [
  ...[1, ...GLYPH_BOX], // numberOfContours, bounds
  ...[1, 0, 0x0101], // endPtsOfContours, instructionLength, two on-curve flags
  ...[0, GLYPH_WIDTH, DESCENT, ASCENT - DESCENT], // x deltas, y deltas
];

function createZeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

// The tables that PDF requires of an embedded TrueType CIDFont, as 16-bit words, in tag order.
const TABLES = {
  glyf: GLYPH,
  head: [
    ...[...VERSION_1, ...VERSION_1, 0, 0], // version, fontRevision, checksumAdjustment
    ...[0x5f0f, 0x3cf5, 1, UNITS_PER_EM], // magicNumber, flags, unitsPerEm
    ...[...createZeros(8), ...GLYPH_BOX], // created, modified, bounds
    ...[0, 3, 2, 0, 0], // macStyle, lowestRecPPEM, fontDirectionHint, short offsets, glyphDataFormat
  ],
  hhea: [
    ...[...VERSION_1, ASCENT, DESCENT, 0], // version, ascender, descender, lineGap
    ...[GLYPH_WIDTH, 0, 0, GLYPH_WIDTH], // advanceWidthMax, minimum side bearings, xMaxExtent
    ...[1, ...createZeros(7), 2], // caretSlopeRise, unused fields, numberOfHMetrics
  ],
  hmtx: [GLYPH_WIDTH, 0, GLYPH_WIDTH, 0],
  loca: [0, 0, GLYPH.length],
  // version, numGlyphs, maxPoints, maxContours, composite limits, maxZones, instruction limits
  maxp: [...VERSION_1, 2, 2, 1, 0, 0, 1, ...createZeros(8)],
};

function splitUint32(value: number): number[] {
  return [value >>> 16, value & 0xffff];
}

function getChecksum(words: readonly number[]): number {
  return words.reduce(
    (sum, word, index) => (sum + (word & 0xffff) * (index % 2 === 0 ? 0x10000 : 1)) >>> 0,
    0,
  );
}

export function encodeWords(words: readonly number[]): Uint8Array {
  return Uint8Array.from(words.flatMap((word) => [(word >> 8) & 0xff, word & 0xff]));
}

/** Returns a TrueType font whose glyphs draw nothing. */
export function createGlyphlessFont(): Uint8Array {
  const tables = Object.entries(TABLES);
  // version, numTables, and the binary search hints for 4 to 7 tables
  const directory = [...VERSION_1, tables.length, 64, 2, tables.length * 16 - 64];
  const directoryWordCount = directory.length + tables.length * 8;
  const body: number[] = [];
  for (const [tag, table] of tables) {
    const tagWords = [0, 2].map((index) => tag.charCodeAt(index) * 256 + tag.charCodeAt(index + 1));
    const byteOffset = 2 * (directoryWordCount + body.length);
    directory.push(
      ...tagWords,
      ...[getChecksum(table), byteOffset, 2 * table.length].flatMap(splitUint32),
    );
    body.push(...table, ...createZeros(table.length % 2));
  }
  const words = [...directory, ...body];
  const adjustmentIndex = directoryWordCount + TABLES.glyf.length + 4;
  words.splice(adjustmentIndex, 2, ...splitUint32(FILE_CHECKSUM - getChecksum(words)));
  return encodeWords(words);
}

import {
  ASCENT,
  createGlyphlessFont,
  DESCENT,
  encodeWords,
  GLYPH_INDEX,
  GLYPH_WIDTH,
  UNITS_PER_EM,
} from './glyphlessFont';
import type { ObjectWriter, Reference } from './objectWriter';
import { encodeUint16, encodeUtf16 } from './pdfSyntax';

const MAX_CHARACTER_ID = 0xffff;
const MAX_CMAP_BLOCK_LENGTH = 100;

// Rough advance widths, so that a word in the middle of a line is selected where it is printed.
const WIDTH_CLASSES = [
  { pattern: /[ fijlrtI.,:;'!|()[\]/-]/, width: 300 },
  { pattern: /[mwMW%@]/, width: 820 },
  { pattern: /\p{Lu}/u, width: 660 },
  { pattern: /[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60\u{1f000}-\u{3ffff}]/u, width: 1000 },
];

interface FontCharacter {
  hexId: string;
  width: number;
}

export interface TextFont {
  reference: Reference;
  /** Returns the character ids of `text` as a PDF string, and its width at font size 1. */
  encodeText(text: string): { operand: string; width: number };
  /** Writes the font, with the characters that were passed to `encodeText`. */
  finish(): Promise<void>;
}

function createToUnicodeMap(characters: ReadonlyMap<string, FontCharacter>): string {
  const entries = [...characters].map(([text, { hexId }]) => `<${hexId}> <${encodeUtf16(text)}>`);
  const blocks: string[] = [];
  for (let index = 0; index < entries.length; index += MAX_CMAP_BLOCK_LENGTH) {
    const block = entries.slice(index, index + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * Creates one font for every script, which numbers code points from 1 in the order of first use.
 */
export function createTextFont(objectWriter: ObjectWriter): TextFont {
  const reference = objectWriter.reserveReference();
  const characters = new Map<string, FontCharacter>();

  /** Returns undefined for a new `codePoint` once `MAX_CHARACTER_ID` is reached. */
  function getCharacter(codePoint: string): FontCharacter | undefined {
    if (!characters.has(codePoint) && characters.size < MAX_CHARACTER_ID) {
      characters.set(codePoint, {
        hexId: encodeUint16(characters.size + 1),
        width: WIDTH_CLASSES.find(({ pattern }) => pattern.test(codePoint))?.width ?? GLYPH_WIDTH,
      });
    }
    return characters.get(codePoint);
  }

  return {
    reference,
    encodeText(text) {
      const textCharacters = Array.from(text).flatMap((codePoint) => getCharacter(codePoint) ?? []);
      return {
        operand: `<${textCharacters.map(({ hexId }) => hexId).join('')}>`,
        width: textCharacters.reduce((sum, { width }) => sum + width, 0) / UNITS_PER_EM,
      };
    },
    async finish() {
      const widths = [GLYPH_WIDTH, ...Array.from(characters.values(), ({ width }) => width)];
      const fontBytes = createGlyphlessFont();
      const fontFile = await objectWriter.writeStream(`/Length1 ${fontBytes.length}`, fontBytes);
      const glyphIndexes = widths.map(() => GLYPH_INDEX);
      const glyphMap = await objectWriter.writeCompressedStream('', encodeWords(glyphIndexes));
      const toUnicode = await objectWriter.writeCompressedStream(
        '',
        createToUnicodeMap(characters),
      );
      const descriptor = await objectWriter.writeDictionary(
        `/Type /FontDescriptor /FontName /Glyphless /Flags 4 /ItalicAngle 0 /StemV 80 ` +
          `/FontBBox [0 ${DESCENT} ${UNITS_PER_EM} ${ASCENT}] /Ascent ${ASCENT} ` +
          `/Descent ${DESCENT} /CapHeight ${ASCENT} /FontFile2 ${fontFile}`,
      );
      const descendant = await objectWriter.writeDictionary(
        `/Type /Font /Subtype /CIDFontType2 /BaseFont /Glyphless /FontDescriptor ${descriptor} ` +
          `/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ` +
          `/CIDToGIDMap ${glyphMap} /W [0 [${widths.join(' ')}]]`,
      );
      await objectWriter.writeDictionary(
        `/Type /Font /Subtype /Type0 /BaseFont /Glyphless /Encoding /Identity-H ` +
          `/DescendantFonts [${descendant}] /ToUnicode ${toUnicode}`,
        reference,
      );
    },
  };
}

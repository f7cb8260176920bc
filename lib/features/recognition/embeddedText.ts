import type { TextLayer } from '@/lib/features/pages/pageTextFields';
import { listEmbeddedLines, type EmbeddedLine } from '@/lib/features/pages/textLayer';

import { composeAccents } from './accents';
import { countAlphanumerics } from './words';

// A font with a missing or wrong Unicode map yields unreadable characters or mostly punctuation.
// One or two in a line are a bullet or a ligature.
const MIN_UNREADABLE_COUNT = 3;
const MIN_UNREADABLE_RATIO = 0.1;
const MIN_BYTE_SWAPPED_RATIO = 0.75;
const MIN_ALPHANUMERIC_RATIO = 0.5;

const UNREADABLE_PATTERN = /[\0-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]/g;
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;
// The leaders of a table of contents, and the rules of a form.
const REPEATED_PUNCTUATION_PATTERN = /([._·=…*-])\1+/g;

/** True if `text` is ASCII with swapped UTF-16 bytes: CJK code units with a zero low byte. */
function isByteSwapped(text: string): boolean {
  if (text.length < MIN_UNREADABLE_COUNT || !/[\u2100-\u7e00]/.test(text)) return false;
  const swappedCount = text.split('').filter((unit) => unit.charCodeAt(0) % 0x100 === 0).length;
  return swappedCount >= MIN_BYTE_SWAPPED_RATIO * text.length;
}

function isReadableLine({ text }: EmbeddedLine): boolean {
  const unreadableCount = text.match(UNREADABLE_PATTERN)?.length ?? 0;
  const unreadableLimit = Math.max(MIN_UNREADABLE_COUNT, MIN_UNREADABLE_RATIO * text.length);
  return unreadableCount < unreadableLimit && !isByteSwapped(text);
}

function cleanText(text: string): string {
  return composeAccents(text)
    .replace(UNREADABLE_PATTERN, '')
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC');
}

/** Lists the lines of `textLayer` that are not corrupt, or none if most of its text is. */
export function listReadableLines(textLayer: TextLayer): EmbeddedLine[] {
  const lines = listEmbeddedLines(textLayer).filter(isReadableLine);
  const text = cleanText(lines.map((line) => line.text).join('\n'));
  const characters = (textLayer.embeddedText ?? '')
    .replace(/\s+/g, '')
    .replace(REPEATED_PUNCTUATION_PATTERN, '$1');
  if (countAlphanumerics(text) < MIN_ALPHANUMERIC_RATIO * characters.length) return [];

  const texts = text.split('\n');
  return lines
    .map(({ bounds }, index) => ({ text: texts[index]?.trim() ?? '', bounds }))
    .filter((line) => line.text !== '');
}

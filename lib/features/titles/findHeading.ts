import { findLinks } from '@/lib/features/links/findLinks';

import { isAddress } from './addressLines';
import { hasLongWord, removeOcrNoise } from './ocrNoise';
import { convertToReadableCase } from './readableCase';
import { getWordKey, LEGAL_FORMS } from './titleLabels';
import { MIN_LARGE_SCALE, type TitleLine } from './titleLines';

const SEARCHED_LINE_COUNT = 6;
const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 8;
const MIN_LETTER_RATIO = 0.6;

const SENTENCE_PART_PATTERN = /^\p{Ll}{2,}(?:\s|$)|[,;:-]$/u;
const PAGE_NUMBER_PATTERN = /^(?:page|seite|página) \d/i;

function removeLegalForm(text: string): string {
  const words = text.split(' ');
  while (LEGAL_FORMS.has(getWordKey(words.at(-1) ?? ''))) words.pop();
  return words.join(' ');
}

function parseHeading({ text, scale }: TitleLine): TitleLine | null {
  if (text.length > MAX_HEADING_LENGTH || SENTENCE_PART_PATTERN.test(text)) return null;
  const heading = removeOcrNoise(removeLegalForm(text)) ?? '';
  const letterCount = heading.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  const isHeading =
    hasLongWord(heading) &&
    heading.split(' ').length <= MAX_HEADING_WORD_COUNT &&
    letterCount >= MIN_LETTER_RATIO * heading.replaceAll(' ', '').length &&
    !PAGE_NUMBER_PATTERN.test(heading) &&
    findLinks(text).length === 0;
  return isHeading ? { text: heading, scale } : null;
}

/**
 * Lists the first `SEARCHED_LINE_COUNT` of `lines`. From the first address on, only large lines
 * remain.
 */
function listSearchedLines(lines: readonly TitleLine[]): TitleLine[] {
  const topLines = lines.slice(0, SEARCHED_LINE_COUNT);
  const addressIndex = topLines.findIndex(({ text }) => /\d/.test(text) && isAddress(text));
  return topLines.filter(
    ({ scale }, index) => addressIndex < 0 || index < addressIndex || scale >= MIN_LARGE_SCALE,
  );
}

/**
 * Returns the first heading of `lines` whose scale is within a factor of `MIN_LARGE_SCALE` of the
 * largest.
 */
export function findHeading(lines: readonly TitleLine[]): string | null {
  const headings = listSearchedLines(lines).flatMap((line) => parseHeading(line) ?? []);
  const maxScale = Math.max(...headings.map(({ scale }) => scale));
  const heading = headings.find(({ scale }) => scale * MIN_LARGE_SCALE > maxScale);
  return heading ? convertToReadableCase(heading.text) : null;
}

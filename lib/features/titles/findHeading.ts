import { findLinks } from '@/lib/features/links/findLinks';

const SEARCHED_LINE_COUNT = 6;
const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 8;
const MIN_LETTER_RATIO = 0.6;

// Three letters in a row, or two ideographs. Specks are recognized as shorter fragments.
const WORD_PATTERN = /\p{L}{3}|[\u3040-\u9fff\uac00-\ud7af]{2}/u;
const SENTENCE_PART_PATTERN = /^\p{Ll}+\s|[,;:-]$/u;
const PAGE_NUMBER_PATTERN = /^page \d/i;
const DECORATION_PATTERN = /^[\s*=_~|#•-]+|[\s*=_~|#•]+$/g;

function isHeading(line: string): boolean {
  const letterCount = line.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  return (
    line.length <= MAX_HEADING_LENGTH &&
    line.split(' ').length <= MAX_HEADING_WORD_COUNT &&
    letterCount >= MIN_LETTER_RATIO * line.replaceAll(' ', '').length &&
    WORD_PATTERN.test(line) &&
    !SENTENCE_PART_PATTERN.test(line) &&
    !PAGE_NUMBER_PATTERN.test(line) &&
    findLinks(line).length === 0
  );
}

/** Returns the first short line of words near the top of `text`, or null. */
export function findHeading(text: string): string | null {
  const lines = text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(0, SEARCHED_LINE_COUNT)
    .map((line) => line.replace(DECORATION_PATTERN, '').replace(/\s+/g, ' '));
  return lines.find(isHeading) ?? null;
}

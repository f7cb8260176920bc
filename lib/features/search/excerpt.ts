import { findWordMatches } from './findMatches';
import type { QueryWord } from './parseQuery';
import { mergeRanges } from './phraseMatches';
import type { TextRange } from './tokens';

const LEADING_CONTEXT_LENGTH = 20;
const EXCERPT_LENGTH = 110;
const ELLIPSIS = '…';
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;

/** One line of text, and the ranges to highlight in it. */
export interface Excerpt {
  text: string;
  matches: TextRange[];
}

/** Moves `offset` back to the start of its code point, so that no slice splits a surrogate pair. */
function alignToCodePoint(text: string, offset: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(offset)) ? offset - 1 : offset;
}

/** Appends `text` with one space for each run of whitespace, and none at the start of `line`. */
function appendCollapsed(line: string, text: string): string {
  return (line + text.replace(WHITESPACE_PATTERN, ' ')).trimStart();
}

/**
 * Returns about `EXCERPT_LENGTH` characters of `text` around `match`, with the matches of `words`.
 * It is truncated at spaces if the script has them.
 */
export function createExcerpt(
  text: string,
  match: TextRange,
  words: readonly QueryWord[],
): Excerpt {
  const start = alignToCodePoint(text, Math.max(0, match.start - LEADING_CONTEXT_LENGTH));
  const end = alignToCodePoint(text, Math.max(match.end, start + EXCERPT_LENGTH));
  const leadingText = text.slice(start, match.start);
  const trailingText = text.slice(match.end, end);
  const head = start > 0 ? leadingText.replace(/^\S*\s+/, '') : leadingText;
  const body = head + text.slice(match.start, match.end);
  const tail = end < text.length ? trailingText.replace(/\s+\S*$/, '') : trailingText;

  // Matching precedes collapsing, because it depends on the line break of a hyphenated word and on
  // the two spaces between table cells.
  const source = body + tail;
  const ranges = mergeRanges([
    { start: head.length, end: body.length },
    ...findWordMatches(source, words),
  ]);
  let line = start > 0 ? ELLIPSIS : '';
  let sourceOffset = 0;
  const matches: TextRange[] = [];
  for (const range of ranges) {
    line = appendCollapsed(line, source.slice(sourceOffset, range.start));
    const matchStart = line.length;
    line = appendCollapsed(line, source.slice(range.start, range.end));
    matches.push({ start: matchStart, end: line.length });
    sourceOffset = range.end;
  }
  line = appendCollapsed(line, source.slice(sourceOffset));
  return { text: end < text.length ? line + ELLIPSIS : line.trimEnd(), matches };
}

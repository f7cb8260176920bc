import type { TextLink } from '@/lib/features/links/findLinks';
import type { TextRange } from '@/lib/features/search/tokens';

import { listOverlappingRanges } from './sortedRanges';

// Each mark is a component, and the platform lays out a page's text again whenever one changes.
export const MAX_MARK_COUNT = 500;

/** A run of text with one style. */
export interface TextSegment {
  start: number;
  text: string;
  link: TextLink | undefined;
  match: TextRange | undefined;
}

function findRangeAt<Range extends TextRange>(
  ranges: readonly Range[],
  offset: number,
): Range | undefined {
  return listOverlappingRanges(ranges, { start: offset, end: offset + 1 })[0];
}

/** Lists up to `MAX_MARK_COUNT` of the sorted `matches`, centered on `activeMatchStart` if any. */
export function listMarkedMatches(
  matches: readonly TextRange[],
  activeMatchStart: number | undefined,
): TextRange[] {
  const activeIndex = matches.findIndex(({ start }) => start === activeMatchStart);
  const centeredIndex = activeIndex - MAX_MARK_COUNT / 2;
  const firstIndex = Math.max(0, Math.min(centeredIndex, matches.length - MAX_MARK_COUNT));
  return matches.slice(firstIndex, firstIndex + MAX_MARK_COUNT);
}

/**
 * Splits `text` at each boundary of `links` and `matches`, each sorted and disjoint. A match can
 * overlap a link.
 */
export function splitIntoSegments(
  text: string,
  links: readonly TextLink[],
  matches: readonly TextRange[],
): TextSegment[] {
  const boundaries = [...links, ...matches].flatMap(({ start, end }) => [start, end]);
  const starts = [...new Set([0, ...boundaries])]
    .filter((offset) => offset < text.length)
    .sort((first, second) => first - second);
  return starts.map((start, index) => ({
    start,
    text: text.slice(start, starts[index + 1]),
    link: findRangeAt(links, start),
    match: findRangeAt(matches, start),
  }));
}

import type { TextLink } from '@/lib/features/links/findLinks';
import type { TextRange } from '@/lib/features/search/tokens';

import { listOverlappingRanges } from './sortedRanges';

/** A run of text that is styled alike. */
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

/** Splits `text` at each end of `links` and `matches`, both sorted and disjoint. A match can overlap a link. */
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

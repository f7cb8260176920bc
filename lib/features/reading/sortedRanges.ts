import type { TextRange } from '@/lib/features/search/tokens';

/** Returns the index of the first of `ranges` that ends after `offset`, by binary search. */
function findFirstIndexAfter(ranges: readonly TextRange[], offset: number): number {
  let lowIndex = 0;
  let highIndex = ranges.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((ranges[middleIndex]?.end ?? Infinity) > offset) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Lists the `ranges` that overlap `range`. They must be sorted and disjoint. */
export function listOverlappingRanges<Range extends TextRange>(
  ranges: readonly Range[],
  range: TextRange,
): Range[] {
  const startIndex = findFirstIndexAfter(ranges, range.start);
  let endIndex = startIndex;
  while ((ranges[endIndex]?.start ?? Infinity) < range.end) endIndex++;
  return ranges.slice(startIndex, endIndex);
}

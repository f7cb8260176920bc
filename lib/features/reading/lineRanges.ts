import type { PageLine } from '@/lib/features/pages/pageTextFields';
import type { TextRange } from '@/lib/features/search/tokens';
import type { Rectangle } from '@/lib/services/geometry';

import { listOverlappingRanges } from './sortedRanges';

export type LocatedLine = PageLine & TextRange;

/** Adds to each of `lines` its range in `pageText`. A line that `pageText` lacks is omitted. */
export function locateLines(pageText: string, lines: readonly PageLine[]): LocatedLine[] {
  let offset = 0;
  return lines.flatMap((line) => {
    const start = pageText.indexOf(line.text, offset);
    if (start < 0) return [];
    offset = start + line.text.length;
    return [{ ...line, start, end: offset }];
  });
}

/** Returns the bounds of each line that holds a part of `range` of `pageText`. */
export function listRangeBounds(
  pageText: string,
  lines: readonly PageLine[],
  range: TextRange,
): Rectangle[] {
  return listOverlappingRanges(locateLines(pageText, lines), range).map((line) => line.bounds);
}

/**
 * Runs `findRanges` on the alternate text of `lines`. Those offsets are invalid in the displayed
 * text, so each match is returned as the range of its entire lines there.
 */
export function findAlternateRanges(
  lines: readonly LocatedLine[],
  findRanges: (text: string) => TextRange[],
): TextRange[] {
  let alternateText = '';
  const alternateLines = lines.map((line) => {
    const start = alternateText.length;
    alternateText += `${line.alternateText ?? line.text}\n`;
    return { shownLine: line, start, end: alternateText.length - 1 };
  });

  return findRanges(alternateText).flatMap((range) => {
    const matchedLines = listOverlappingRanges(alternateLines, range);
    const firstLine = matchedLines[0]?.shownLine;
    const lastLine = matchedLines.at(-1)?.shownLine;
    return firstLine && lastLine ? [{ start: firstLine.start, end: lastLine.end }] : [];
  });
}

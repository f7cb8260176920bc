import {
  getCenterY,
  getMedianHeight,
  getQuantile,
  getRight,
  sortFromTop,
  type TextLine,
} from './lineGeometry';
import { countWords } from './words';

const MIN_PROSE_WORD_COUNT = 3;
const MIN_PROSE_LINE_COUNT = 3;
const MIN_PROSE_LINE_RATIO = 0.5;
// Wrapped lines are nearly as wide as their column. The cells of a table are not.
const MIN_FILL_RATIO = 0.75;

const MIN_LIST_LINE_COUNT = 5;
const MIN_LIST_TEXT_LINE_RATIO = 0.75;
const MIN_TABLE_ALIGNED_RATIO = 0.8;

// Both in line heights.
const MAX_CELL_OFFSET = 0.25;
const MAX_COLUMN_GAP = 2.5;

export interface ColumnSplit<Line> {
  above: Line[];
  left: Line[];
  right: Line[];
  below: Line[];
}

interface MeasuredLine extends TextLine {
  wordCount: number;
}

function isProse(lines: readonly MeasuredLine[]): boolean {
  const proseLines = lines.filter((line) => line.wordCount >= MIN_PROSE_WORD_COUNT);
  const widths = proseLines.map((line) => line.bounds.width);
  const minWidth = MIN_FILL_RATIO * getQuantile(widths, 0.75);
  const fullLineCount = widths.filter((width) => width >= minWidth).length;
  return fullLineCount >= Math.max(MIN_PROSE_LINE_COUNT, MIN_PROSE_LINE_RATIO * lines.length);
}

function isList(lines: readonly MeasuredLine[]): boolean {
  const textLineCount = lines.filter((line) => line.wordCount > 0).length;
  return textLineCount >= Math.max(MIN_LIST_LINE_COUNT, MIN_LIST_TEXT_LINE_RATIO * lines.length);
}

/**
 * Counts the `lines` that are vertically aligned with one of `otherLines`. Both are sorted by y.
 */
function countAlignedLines(lines: readonly TextLine[], otherLines: readonly TextLine[]): number {
  const centerYs = otherLines.map((line) => getCenterY(line.bounds));
  let belowIndex = 0;
  return lines.filter(({ bounds }) => {
    const y = getCenterY(bounds);
    while ((centerYs[belowIndex] ?? Infinity) < y) belowIndex++;
    const offsetAbove = y - (centerYs[belowIndex - 1] ?? -Infinity);
    const offsetBelow = (centerYs[belowIndex] ?? Infinity) - y;
    return Math.min(offsetAbove, offsetBelow) <= MAX_CELL_OFFSET * bounds.height;
  }).length;
}

/** True if `left` and `right` are both prose, or unaligned lists. Aligned lists are a table. */
function areSeparateColumns(left: MeasuredLine[], right: MeasuredLine[]): boolean {
  if (isProse(left) && isProse(right)) return true;
  if (!isList(left) || !isList(right)) return false;
  const rowCount = Math.min(left.length, right.length);
  return countAlignedLines(left, right) < MIN_TABLE_ALIGNED_RATIO * rowCount;
}

/**
 * Splits `lines`, sorted by y, at each one that crosses `gutterX` and at each gap over `maxGap`.
 */
function listRegions<Line extends TextLine>(
  lines: Line[],
  gutterX: number,
  maxGap: number,
): Line[][] {
  const regions: Line[][] = [];
  let regionBottom = -Infinity;
  for (const line of lines) {
    const { bounds } = line;
    if (bounds.x < gutterX && getRight(bounds) > gutterX) {
      regionBottom = -Infinity;
      continue;
    }
    if (bounds.y - regionBottom > maxGap) regions.push([]);
    regions.at(-1)?.push(line);
    regionBottom = Math.max(regionBottom, bounds.y + bounds.height);
  }
  return regions;
}

/** Finds the largest region of `unsortedLines` with a text column on each side of a gutter. */
export function findColumnSplit<Line extends TextLine>(
  unsortedLines: readonly Line[],
): ColumnSplit<Line> | null {
  const lines = sortFromTop(unsortedLines).map((line) => ({
    ...line,
    wordCount: countWords(line.text),
  }));
  const maxGap = MAX_COLUMN_GAP * getMedianHeight(lines);
  const gutterXs = new Set(lines.map(({ bounds }) => Math.floor(bounds.x)));

  let bestSplit: ColumnSplit<Line> | null = null;
  let bestLineCount = 0;
  for (const gutterX of gutterXs) {
    for (const region of listRegions(lines, gutterX, maxGap)) {
      if (region.length <= bestLineCount) continue;
      const left = region.filter(({ bounds }) => bounds.x < gutterX);
      const right = region.filter(({ bounds }) => bounds.x >= gutterX);
      if (!areSeparateColumns(left, right)) continue;

      const startIndex = lines.findIndex((line) => line === region[0]);
      const below = lines.slice(startIndex + region.length);
      bestSplit = { above: lines.slice(0, startIndex), left, right, below };
      bestLineCount = region.length;
    }
  }
  return bestSplit;
}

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
const MIN_COLUMN_LINE_COUNT = 3;
const MIN_PROSE_LINE_RATIO = 0.5;
// Wrapped lines are nearly as wide as their column. The cells of a table are not.
const MIN_FILL_RATIO = 0.75;
// In line heights: how far a column's heading or last line can be from its prose.
const COLUMN_MARGIN = 2.5;

export interface ColumnSplit {
  above: TextLine[];
  left: TextLine[];
  right: TextLine[];
  below: TextLine[];
}

function isProseColumn(lines: readonly TextLine[], proseLines: ReadonlySet<TextLine>): boolean {
  const widths = lines.filter((line) => proseLines.has(line)).map((line) => line.bounds.width);
  const minWidth = MIN_FILL_RATIO * getQuantile(widths, 0.75);
  const fullLineCount = widths.filter((width) => width >= minWidth).length;
  return fullLineCount >= Math.max(MIN_COLUMN_LINE_COUNT, MIN_PROSE_LINE_RATIO * lines.length);
}

/** Splits lines, sorted from the top, into the runs between those that cross `gutterX`. */
function listUncrossedRuns(lines: readonly TextLine[], gutterX: number): TextLine[][] {
  const runs: TextLine[][] = [[]];
  for (const line of lines) {
    if (line.bounds.x < gutterX && getRight(line.bounds) > gutterX) runs.push([]);
    else runs.at(-1)?.push(line);
  }
  return runs;
}

/** Finds the largest region with prose on both sides of a vertical gutter. */
export function findColumnSplit(unsortedLines: readonly TextLine[]): ColumnSplit | null {
  const lines = sortFromTop(unsortedLines);
  const lineHeight = Math.max(1, getMedianHeight(lines));
  const margin = COLUMN_MARGIN * lineHeight;
  const proseLines = new Set(lines.filter(({ text }) => countWords(text) >= MIN_PROSE_WORD_COUNT));
  const gutterXs = new Set([...proseLines].map(({ bounds }) => Math.floor(bounds.x) - 1));

  let bestSplit: ColumnSplit | null = null;
  let bestLineCount = 0;
  for (const gutterX of gutterXs) {
    for (const run of listUncrossedRuns(lines, gutterX)) {
      if (run.length <= bestLineCount) continue;
      const proseYs = run.flatMap((line) => (proseLines.has(line) ? getCenterY(line.bounds) : []));
      const top = Math.min(...proseYs) - margin;
      const bottom = Math.max(...proseYs) + margin;
      const region = run.filter(({ bounds }) => {
        return getCenterY(bounds) >= top && getCenterY(bounds) <= bottom;
      });
      const left = region.filter(({ bounds }) => bounds.x < gutterX);
      const right = region.filter(({ bounds }) => bounds.x >= gutterX);
      const [firstLine] = region;
      if (!firstLine || region.length <= bestLineCount) continue;
      if (!isProseColumn(left, proseLines) || !isProseColumn(right, proseLines)) continue;

      const startIndex = lines.indexOf(firstLine);
      const below = lines.slice(startIndex + region.length);
      bestSplit = { above: lines.slice(0, startIndex), left, right, below };
      bestLineCount = region.length;
    }
  }
  return bestSplit;
}

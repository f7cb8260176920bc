import { findColumnSplit } from './columns';
import {
  getCenterY,
  getEnclosingBounds,
  getMedianHeight,
  getRight,
  isUpright,
  sortFromTop,
  type TextLine,
} from './lineGeometry';
import { removeSkew, type DeskewedLine } from './skew';

// Both in line heights.
const MAX_ROW_OFFSET = 0.6;
const MIN_PARAGRAPH_GAP = 1.5;

const CELL_SEPARATOR = '  ';
const ROW_SEPARATOR = '\n';
const PARAGRAPH_SEPARATOR = '\n\n';
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff]/g;

export interface ArrangedLine<Line> {
  line: Line;
  /** The whitespace between the previous line and this one. Empty for the first line. */
  separator: string;
}

function isRightToLeft(lines: readonly TextLine[]): boolean {
  const text = lines.map((line) => line.text).join('');
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_LETTER_PATTERN)?.length ?? 0;
  return rightToLeftCount > (text.match(/\p{L}/gu)?.length ?? 0) / 2;
}

/**
 * True if `first` and `second` are vertically aligned, and overlap horizontally by at most half.
 */
export function isSameRow({ bounds: first }: TextLine, { bounds: second }: TextLine): boolean {
  const overlap = Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
  const offset = Math.abs(getCenterY(first) - getCenterY(second));
  return (
    overlap <= Math.min(first.width, second.width) / 2 &&
    offset <= (MAX_ROW_OFFSET * (first.height + second.height)) / 2
  );
}

function getRowSeparator(gap: number, lineHeight: number): string {
  return gap > MIN_PARAGRAPH_GAP * lineHeight ? PARAGRAPH_SEPARATOR : ROW_SEPARATOR;
}

export function getSeparator(previousLine: TextLine, line: TextLine, lineHeight: number): string {
  if (!isUpright(previousLine) || !isUpright(line)) return ROW_SEPARATOR;
  if (isSameRow(previousLine, line)) return CELL_SEPARATOR;
  const { y, height } = previousLine.bounds;
  return getRowSeparator(line.bounds.y - y - height, lineHeight);
}

function groupIntoRows<Line extends TextLine>(lines: readonly Line[]): Line[][] {
  const rows: Line[][] = [];
  for (const line of sortFromTop(lines)) {
    const row = rows.at(-1);
    if (row?.every((cell) => isSameRow(cell, line))) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

function arrangeRows<Line>(
  lines: readonly DeskewedLine<Line>[],
  direction: 1 | -1,
): ArrangedLine<Line>[] {
  const lineHeight = getMedianHeight(lines);
  let previousBottom = -Infinity;
  return groupIntoRows(lines).flatMap((row) => {
    const { y, height } = getEnclosingBounds(row);
    const rowSeparator = getRowSeparator(y - previousBottom, lineHeight);
    previousBottom = y + height;
    return row
      .sort((first, second) => direction * (first.bounds.x - second.bounds.x))
      .map(({ source }, index) => ({
        line: source,
        separator: index === 0 ? rowSeparator : CELL_SEPARATOR,
      }));
  });
}

function arrangeBlocks<Line>(
  lines: readonly DeskewedLine<Line>[],
  direction: 1 | -1,
): ArrangedLine<Line>[] {
  const split = findColumnSplit(lines);
  if (!split) return arrangeRows(lines, direction);
  const columns = direction === 1 ? [split.left, split.right] : [split.right, split.left];
  return [split.above, ...columns, split.below].flatMap((block) => arrangeBlocks(block, direction));
}

/**
 * Sorts `lines` into reading order by their bounds. Side-by-side lines share a row, as a receipt's
 * label and amount do, unless they belong to columns of prose. Sideways lines come last.
 */
export function arrangeLines<Line extends TextLine>(lines: readonly Line[]): ArrangedLine<Line>[] {
  const direction = isRightToLeft(lines) ? -1 : 1;
  const sidewaysLines = lines
    .filter((line) => !isUpright(line))
    .map((line, index) => ({ line, separator: index === 0 ? PARAGRAPH_SEPARATOR : ROW_SEPARATOR }));
  return [...arrangeBlocks(removeSkew(lines.filter(isUpright)), direction), ...sidewaysLines].map(
    (arrangedLine, index) => (index === 0 ? { ...arrangedLine, separator: '' } : arrangedLine),
  );
}

export function joinArrangedLines(arrangedLines: readonly ArrangedLine<TextLine>[]): string {
  return arrangedLines.map(({ line, separator }) => separator + line.text).join('');
}

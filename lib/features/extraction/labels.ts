import type { TextRange } from '@/lib/features/search/tokens';

import { listHighestScoring } from './candidates';
import { getMatchRange, type TextRow } from './textRows';

// Between the centers of a label and the value under it, in heights of the taller row.
const MAX_ROW_DISTANCE = 3;
// The rows of another column can lie between them.
const MAX_ROW_OFFSET = 2;

/** A range of a row's text. */
export interface Span extends TextRange {
  row: TextRow;
}

export function getFoldedText({ row, start, end }: Span): string {
  return row.foldedText.slice(start, end);
}

/** Estimates the x coordinate of the character at `offset`, assuming equal character widths. */
function estimateX({ lines }: TextRow, offset: number): number {
  const line = lines.find(({ end }) => offset <= end);
  if (!line) return Infinity;
  const ratio = Math.max(0, offset - line.start) / Math.max(1, line.end - line.start);
  return line.bounds.x + ratio * line.bounds.width;
}

/** Returns the cell of `row` that shares the most width with `span`, if any does. */
function findAlignedCell(row: TextRow, span: Span): TextRange | undefined {
  const left = estimateX(span.row, span.start);
  const right = estimateX(span.row, span.end);
  const getOverlap = ({ start, end }: TextRange): number =>
    Math.min(right, estimateX(row, end)) - Math.max(left, estimateX(row, start));
  return listHighestScoring(row.cells, getOverlap).find((cell) => getOverlap(cell) > 0);
}

/** Returns the nearest cell above `span`, which is in `rows[rowIndex]`. */
function findCellAbove(rows: readonly TextRow[], rowIndex: number, span: Span): Span | null {
  for (const row of rows.slice(Math.max(0, rowIndex - MAX_ROW_OFFSET), rowIndex).reverse()) {
    const maxDistance = MAX_ROW_DISTANCE * Math.max(row.height, span.row.height);
    const cell = span.row.centerY - row.centerY <= maxDistance && findAlignedCell(row, span);
    if (cell) return { row, ...cell };
  }
  return null;
}

/**
 * Returns the text above `values[valueIndex]`, where `values` are all those of `rows[rowIndex]`.
 * A cell that spans several values is divided between them.
 */
export function findLabelAbove(
  rows: readonly TextRow[],
  rowIndex: number,
  values: readonly TextRange[],
  valueIndex: number,
): Span | null {
  const row = rows[rowIndex];
  const value = values[valueIndex];
  const cell = row && value && findCellAbove(rows, rowIndex, { ...value, row });
  if (!cell) return null;

  const previousValue = values[valueIndex - 1];
  const nextValue = values[valueIndex + 1];
  const minX = previousValue
    ? (estimateX(row, previousValue.end) + estimateX(row, value.start)) / 2
    : -Infinity;
  const maxX = nextValue
    ? (estimateX(row, value.end) + estimateX(row, nextValue.start)) / 2
    : Infinity;
  const words = [...getFoldedText(cell).matchAll(/\S+/g)]
    .map(getMatchRange)
    .map(({ start, end }) => ({ start: cell.start + start, end: cell.start + end }))
    .filter(({ start, end }) => {
      const x = estimateX(cell.row, (start + end) / 2);
      return x >= minX && x < maxX;
    });
  const firstWord = words[0];
  const lastWord = words.at(-1);
  return firstWord && lastWord
    ? { row: cell.row, start: firstWord.start, end: lastWord.end }
    : null;
}

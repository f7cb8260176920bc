import type { TextRange } from '@/lib/features/search/tokens';

import { listBest } from './candidates';
import { getMatchRange, type TextRow } from './textRows';

// Between the centers of a label and of the value under it, in heights of the higher one.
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

/** Estimates the position of the character at `offset`, as if all were equally wide. */
function getX({ lines }: TextRow, offset: number): number {
  const line = lines.find(({ end }) => offset <= end);
  if (!line) return Infinity;
  const ratio = Math.max(0, offset - line.start) / Math.max(1, line.end - line.start);
  return line.bounds.x + ratio * line.bounds.width;
}

/** Returns the one of `ranges` in `row` that shares the most width with `span`, if any does. */
function findAligned<Range extends TextRange>(
  row: TextRow,
  ranges: readonly Range[],
  span: Span,
): Range | undefined {
  const [left, right] = [getX(span.row, span.start), getX(span.row, span.end)];
  const getOverlap = ({ start, end }: TextRange): number =>
    Math.min(right, getX(row, end)) - Math.max(left, getX(row, start));
  return listBest(ranges, getOverlap).find((range) => getOverlap(range) > 0);
}

/** Returns the nearest cell that is aligned with `span`, above (-1) or below (1) its row. */
function findAlignedCell(
  rows: readonly TextRow[],
  rowIndex: number,
  span: Span,
  direction: -1 | 1,
): Span | null {
  for (let offset = 1; offset <= MAX_ROW_OFFSET; offset++) {
    const row = rows[rowIndex + direction * offset];
    if (!row) break;
    const maxDistance = MAX_ROW_DISTANCE * Math.max(row.height, span.row.height);
    if (Math.abs(row.centerY - span.row.centerY) > maxDistance) break;
    const cell = findAligned(row, row.cells, span);
    if (cell) return { row, ...cell };
  }
  return null;
}

/**
 * Returns the text above `values[valueIndex]`, where `values` are all those of `rows[rowIndex]`.
 * A cell that lies over several values is divided between them.
 */
export function findLabelAbove(
  rows: readonly TextRow[],
  rowIndex: number,
  values: readonly TextRange[],
  valueIndex: number,
): Span | null {
  const [row, value] = [rows[rowIndex], values[valueIndex]];
  const cell = row && value && findAlignedCell(rows, rowIndex, { ...value, row }, -1);
  if (!cell) return null;

  const [previous, next] = [values[valueIndex - 1], values[valueIndex + 1]];
  const minX = previous ? (getX(row, previous.end) + getX(row, value.start)) / 2 : -Infinity;
  const maxX = next ? (getX(row, value.end) + getX(row, next.start)) / 2 : Infinity;
  const words = [...getFoldedText(cell).matchAll(/\S+/g)]
    .map(getMatchRange)
    .map(({ start, end }) => ({ start: cell.start + start, end: cell.start + end }))
    .filter(({ start, end }) => {
      const x = getX(cell.row, (start + end) / 2);
      return x >= minX && x < maxX;
    });
  const [firstWord, lastWord] = [words[0], words.at(-1)];
  return firstWord && lastWord
    ? { row: cell.row, start: firstWord.start, end: lastWord.end }
    : null;
}

/**
 * For each match of the global `labelPattern` in the folded text of `rows`, returns the one of
 * `findValues` that directly follows it, or else the one under it.
 */
export function findLabeledValues<Value extends TextRange>(
  rows: readonly TextRow[],
  labelPattern: RegExp,
  findValues: (row: TextRow) => Value[],
): Value[] {
  return rows.flatMap((row, rowIndex) =>
    [...row.foldedText.matchAll(labelPattern)].map(getMatchRange).flatMap((label) => {
      const nextValue = findValues(row).find(({ start }) => start >= label.end);
      if (nextValue && !/[a-z\d]/.test(row.foldedText.slice(label.end, nextValue.start))) {
        return [nextValue];
      }
      const span = { ...label, row };
      const cell = findAlignedCell(rows, rowIndex, span, 1);
      const valueBelow = cell && findAligned(cell.row, findValues(cell.row), span);
      return valueBelow ? [valueBelow] : [];
    }),
  );
}

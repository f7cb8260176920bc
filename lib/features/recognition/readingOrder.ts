import { findColumnSplit } from './columns';
import {
  getCenterY,
  getMedianHeight,
  getRight,
  isUpright,
  sortFromTop,
  type TextLine,
} from './lineGeometry';
import { removeSkew } from './skew';

// Both in line heights.
const MAX_ROW_OFFSET = 0.6;
const MIN_PARAGRAPH_GAP = 1.5;

const CELL_SEPARATOR = '  ';
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff]/g;

function isRightToLeft(lines: readonly TextLine[]): boolean {
  const text = lines.map((line) => line.text).join('');
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_LETTER_PATTERN)?.length ?? 0;
  return rightToLeftCount > (text.match(/\p{L}/gu)?.length ?? 0) / 2;
}

/** Returns the vertical distance in line heights, or Infinity if the lines lie over each other. */
function getRowOffset({ bounds: first }: TextLine, { bounds: second }: TextLine): number {
  const overlap = Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
  if (overlap > Math.min(first.width, second.width) / 2) return Infinity;
  return (2 * Math.abs(getCenterY(first) - getCenterY(second))) / (first.height + second.height);
}

function groupIntoRows(lines: readonly TextLine[]): TextLine[][] {
  const rows: TextLine[][] = [];
  for (const line of sortFromTop(lines)) {
    const row = rows.at(-1);
    if (row?.every((cell) => getRowOffset(cell, line) <= MAX_ROW_OFFSET)) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

function formatRows(lines: readonly TextLine[], direction: 1 | -1): string {
  const paragraphGap = MIN_PARAGRAPH_GAP * getMedianHeight(lines);
  let previousBottom = Infinity;
  return groupIntoRows(lines)
    .map((row) => {
      const top = Math.min(...row.map(({ bounds }) => bounds.y));
      const prefix = top - previousBottom > paragraphGap ? '\n' : '';
      previousBottom = Math.max(...row.map(({ bounds }) => bounds.y + bounds.height));
      const cells = row.sort((first, second) => direction * (first.bounds.x - second.bounds.x));
      return prefix + cells.map((cell) => cell.text).join(CELL_SEPARATOR);
    })
    .join('\n');
}

function listBlocks(lines: readonly TextLine[], direction: 1 | -1): string[] {
  const split = findColumnSplit(lines);
  if (!split) return [formatRows(lines, direction)];
  const columns = direction === 1 ? [split.left, split.right] : [split.right, split.left];
  return [split.above, ...columns, split.below].flatMap((block) => listBlocks(block, direction));
}

/**
 * Joins lines into text in reading order. Side-by-side lines share a row, as a receipt's label and
 * amount do, unless they belong to columns of prose. Sideways lines come last.
 */
export function arrangeText(recognizedLines: readonly TextLine[]): string {
  const lines = recognizedLines
    .map((line) => ({ ...line, text: line.text.replace(/\p{Cc}/gu, ' ').trim() }))
    .filter((line) => line.text !== '');
  const direction = isRightToLeft(lines) ? -1 : 1;
  const sidewaysTexts = lines.filter((line) => !isUpright(line)).map((line) => line.text);
  return [...listBlocks(removeSkew(lines.filter(isUpright)), direction), sidewaysTexts.join('\n')]
    .filter((block) => block !== '')
    .join('\n\n');
}

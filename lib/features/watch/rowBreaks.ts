import { getCenterY, getRight } from '@/lib/features/recognition/lineGeometry';

import { CJK_PATTERN, getTextWidth, type TextRow } from './textRows';

// Classifies each line end as a soft wrap or a hard break.

const LIST_MARKER_PATTERN =
  /^(?:[•◦▪■‣・①-⑳]|[·*–—-]\s|\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})[.)]\s|\d{1,2}[、．]|\d{1,2}(?:\.\d{1,2})+\.?\s+\p{Lu})/u;
const FORM_LABEL_PATTERN = /^\p{Lu}[^\s:]{0,15}(?: [^\s:]{1,15})?:(?:\s|$)/u;
const AMOUNT_END_PATTERN = /(?:\d[.,]\d\d(?: ?[^\s\d.,\p{Ll}]{1,3})?|[$€£¥] ?[\d,]+|\d円)$/u;
const SENTENCE_END_PATTERN = /[.!?:。！？：]["'”’»」)]?$/;
const HYPHEN_END_PATTERN = /\p{L}[-\u2010\u2011\u00ad¬]$/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;
// Three lowercase words, or a script without case.
const PROSE_PATTERN = /(?: \p{Ll}.*?){3}|\p{Lo}/u;
// Patterns that are anchored at the end are tested on this many characters only.
const END_LENGTH = 16;
// A bullet or an item's number can be a cell of its own.
const MAX_MARKER_LENGTH = 4;

// The least width of a wrapped row, in letters. The weaker the other evidence, the wider it must
// be.
const MIN_WIDTH_BEFORE_LOWERCASE = 16;
const MIN_PROSE_WIDTH = 26;
const MIN_LONG_WIDTH = 40;

const MAX_PITCH_IN_HEIGHTS = 3.2;
// Multiples of the neighboring rows' pitch, and of the next row's letter width.
const MAX_PITCH_RATIO = 1.3;
const MAX_LETTER_WIDTH_RATIO = 1.35;
const MIN_MEASURABLE_LENGTH = 12;
// A fraction of the block's width. Letter widths are estimates, and some typesetters balance their
// lines.
const FREE_WIDTH_TOLERANCE = 0.12;
const MAX_INDENT_IN_LETTERS = 1.5;

export function isHyphenated(text: string): boolean {
  return HYPHEN_END_PATTERN.test(text.slice(-END_LENGTH));
}

function endsSentence({ text }: TextRow): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(-END_LENGTH));
}

function endsWithAmount({ text }: TextRow): boolean {
  return AMOUNT_END_PATTERN.test(text.slice(-END_LENGTH));
}

function continuesSentence(row: TextRow, nextRow: TextRow): boolean {
  return /^\p{Ll}/u.test(nextRow.text) && !endsSentence(row);
}

function hasMarkerCell({ cells }: TextRow): boolean {
  return cells.length === 2 && (cells[0] ?? '').length <= MAX_MARKER_LENGTH;
}

function startsItem(row: TextRow): boolean {
  const { text } = row;
  return hasMarkerCell(row) || LIST_MARKER_PATTERN.test(text) || FORM_LABEL_PATTERN.test(text);
}

function isTableRow(row: TextRow): boolean {
  return (row.cells.length > 1 && !hasMarkerCell(row)) || row.text.includes('....');
}

/** True if `row` and `nextRow` are separate entries of a list, a form, a table or a receipt. */
function isBetweenEntries(row: TextRow, nextRow: TextRow): boolean {
  if (isTableRow(row) || isTableRow(nextRow) || startsItem(nextRow)) return true;
  const amountCount = [row, nextRow].filter(endsWithAmount).length;
  if (amountCount > (continuesSentence(row, nextRow) ? 1 : 0)) return true;
  return [row, nextRow].every(({ text }) => /\d/.test(text.slice(-1)));
}

function getLetterWidth({ text, bounds }: TextRow): number {
  return bounds.width / getTextWidth(text);
}

/** Returns the distance from `row` down to `nextRow`, or Infinity unless that is below it. */
function getPitch(row: TextRow | undefined, nextRow: TextRow | undefined): number {
  if (!row || !nextRow) return Infinity;
  const pitch = getCenterY(nextRow.bounds) - getCenterY(row.bounds);
  const hasOverlap =
    row.bounds.x < getRight(nextRow.bounds) && nextRow.bounds.x < getRight(row.bounds);
  return hasOverlap && pitch > 0 ? pitch : Infinity;
}

/** True if a gap, a smaller font or a new column comes before `rows[index]`. */
function startsBlock(rows: readonly TextRow[], index: number): boolean {
  const [row, nextRow] = [rows[index - 1], rows[index]];
  if (!row || !nextRow) return true;
  const pitch = getPitch(row, nextRow);
  const height = Math.max(row.bounds.height, nextRow.bounds.height);
  if (pitch > MAX_PITCH_IN_HEIGHTS * height) return true;
  if (continuesSentence(row, nextRow)) return false;

  const nearbyPitch = Math.min(getPitch(rows[index - 2], row), getPitch(nextRow, rows[index + 1]));
  const isFontSmaller =
    nextRow.text.length >= MIN_MEASURABLE_LENGTH &&
    getLetterWidth(row) > MAX_LETTER_WIDTH_RATIO * getLetterWidth(nextRow);
  return nextRow.followsBlankLine || pitch > MAX_PITCH_RATIO * nearbyPitch || isFontSmaller;
}

function splitIntoBlocks(rows: readonly TextRow[]): TextRow[][] {
  const blocks: TextRow[][] = [];
  rows.forEach((row, index) => {
    if (startsBlock(rows, index)) blocks.push([]);
    blocks.at(-1)?.push(row);
  });
  return blocks;
}

/** Mirrors the bounds of a right-to-left `block`, so that the rules handle only one direction. */
function mirrorRightToLeftBlock(block: TextRow[]): TextRow[] {
  const rightToLeftRows = block.filter((row) => RIGHT_TO_LEFT_PATTERN.test(row.text));
  const isLocated = block.some((row) => row.lines.length > 0);
  if (!isLocated || 2 * rightToLeftRows.length <= block.length) return block;
  return block.map((row) => ({ ...row, bounds: { ...row.bounds, x: -getRight(row.bounds) } }));
}

interface RowPair {
  row: TextRow;
  nextRow: TextRow;
  /** The first word of `nextRow` did not fit on `row`. */
  isFull: boolean;
  isBetweenEntries: boolean;
}

function listRowPairs(block: readonly TextRow[]): RowPair[] {
  const left = Math.min(...block.map((row) => row.bounds.x));
  const right = Math.max(...block.map((row) => getRight(row.bounds)));
  return block.flatMap((row, index) => {
    const nextRow = block[index + 1];
    if (!nextRow) return [];
    const [firstWord = ''] = nextRow.text.split(' ', 1);
    const wordWidth = CJK_PATTERN.test(firstWord) ? 2 : firstWord.length + 1;
    const freeWidth = right - getRight(row.bounds) - FREE_WIDTH_TOLERANCE * (right - left);
    const isFull = freeWidth < wordWidth * getLetterWidth(row);
    return { row, nextRow, isFull, isBetweenEntries: isBetweenEntries(row, nextRow) };
  });
}

/** True if most of `pairs` are `isFull`. In a list or an address only the widest row is. */
function isWrappedBlock(pairs: readonly RowPair[]): boolean {
  const midSentencePairs = pairs.filter(
    (pair) => !pair.isBetweenEntries && !endsSentence(pair.row),
  );
  const fullCount = midSentencePairs.filter((pair) => pair.isFull).length;
  return midSentencePairs.length === 0 || 2 * fullCount > midSentencePairs.length;
}

function isWrapped({ row, nextRow, isFull }: RowPair, isInWrappedBlock: boolean): boolean {
  const width = getTextWidth(row.text);
  const isAtMargin = isFull && isInWrappedBlock;
  if (continuesSentence(row, nextRow)) {
    const isLong = width >= (isAtMargin ? MIN_WIDTH_BEFORE_LOWERCASE : MIN_LONG_WIDTH);
    return isLong || isHyphenated(row.text);
  }
  const indent = (nextRow.bounds.x - row.bounds.x) / getLetterWidth(row);
  if (!isAtMargin || (indent > MAX_INDENT_IN_LETTERS && !startsItem(row))) return false;
  return width >= MIN_LONG_WIDTH || (width >= MIN_PROSE_WIDTH && PROSE_PATTERN.test(row.text));
}

/** Groups `rows` into paragraphs. A heading, a list item and a row of a table are one each. */
export function groupIntoParagraphs(rows: readonly TextRow[]): TextRow[][] {
  const paragraphs: TextRow[][] = [];
  for (const block of splitIntoBlocks(rows)) {
    const pairs = listRowPairs(mirrorRightToLeftBlock(block));
    const isInWrappedBlock = isWrappedBlock(pairs);
    block.forEach((row, index) => {
      const pair = pairs[index - 1];
      if (!pair || pair.isBetweenEntries || !isWrapped(pair, isInWrappedBlock)) paragraphs.push([]);
      paragraphs.at(-1)?.push(row);
    });
  }
  return paragraphs;
}

/** True if the sentence of `row` continues in `nextRow`, at the top of the next column. */
export function continuesInNextColumn(row: TextRow, nextRow: TextRow): boolean {
  return (
    nextRow.bounds.y < row.bounds.y &&
    getTextWidth(row.text) >= MIN_PROSE_WIDTH &&
    continuesSentence(row, nextRow) &&
    !isBetweenEntries(row, nextRow)
  );
}

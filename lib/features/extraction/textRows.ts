import type { PageLine, PageTextFields } from '@/lib/features/pages/pageTextFields';
import { locateLines, type LocatedLine } from '@/lib/features/reading/lineRanges';
import { foldText, isAscii } from '@/lib/features/search/foldText';
import type { TextRange } from '@/lib/features/search/tokens';

// A full printed page has about half this length. Of a longer text, only the start and the end are
// parsed, without bounds.
const MAX_PAGE_LENGTH = 12_000;
// Pairing the labels and values of a row takes quadratic time, so a longer row is not read.
const MAX_ROW_LENGTH = 300;
const CELL_SEPARATOR = '  ';
const CELL_PATTERN = /\S+(?: \S+)*/g;

/** Characters that OCR confuses. Each replacement has the length of its match. */
const OCR_REPAIRS = [
  [/t[o0a]ta[li1](?![a-z])/g, 'total'],
  [/oo(?<=\d[.,]?oo)(?![a-z])/g, '00'],
  [/o(?:(?<=\d[.,/:-]?o)(?![a-z])|(?<![a-z]o)(?=[.,/]?\d))/g, '0'],
  [/[li|](?<![a-z].)(?=\d|[.,/]\d\d)/g, '1'],
  // American cash registers print 0.99 as .99.
  [/ (?=\.\d\d(?!\d))(?<!\d )/g, '0'],
] as const;

/** The lines that are side by side on a page. */
export interface TextRow {
  text: string;
  /** `text` in lowercase, without accents and with `OCR_REPAIRS`. It has the same offsets. */
  foldedText: string;
  /** The parts of `text` that wide gaps separate. */
  cells: TextRange[];
  lines: LocatedLine[];
  centerY: number;
  height: number;
}

function foldCharacters(text: string): string {
  const foldedText = text.replace(/[^ -~]/g, (character) => {
    const foldedCharacter = foldText(character);
    return foldedCharacter.length === 1 ? foldedCharacter : character;
  });
  return OCR_REPAIRS.reduce(
    (repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement),
    foldedText.toLowerCase(),
  );
}

/** Expands ligatures and no-break spaces in `text`. NFKC alone would convert `1º` to `1o`. */
function normalizeText(text: string): string {
  return isAscii(text) ? text : text.replaceAll('º', '°').normalize('NFKC');
}

function getCenterY(lines: readonly PageLine[]): number {
  return lines.reduce((sum, { bounds }) => sum + bounds.y + bounds.height / 2, 0) / lines.length;
}

function getHeight(lines: readonly PageLine[]): number {
  return Math.min(...lines.map(({ bounds }) => bounds.height));
}

function createRow(pageLines: readonly PageLine[]): TextRow {
  const lines = pageLines.map(({ text, bounds }) => ({ text: normalizeText(text), bounds }));
  const text = lines.map((line) => line.text).join(CELL_SEPARATOR);
  return {
    text,
    foldedText: foldCharacters(text),
    cells: [...text.matchAll(CELL_PATTERN)].map(getMatchRange),
    lines: locateLines(text, lines),
    centerY: getCenterY(lines),
    height: getHeight(lines),
  };
}

/** For a page without bounds: the cells of each row of `text` share the page's width equally. */
function estimateLines(text: string): PageLine[][] {
  return text.split('\n').flatMap((rowText, y) => {
    const cells = normalizeText(rowText).match(CELL_PATTERN) ?? [];
    const width = 1 / cells.length;
    const lines = cells.map((cell, index) => ({
      text: cell,
      bounds: { x: index * width, y, width, height: 1 },
    }));
    return lines.length > 0 ? [lines] : [];
  });
}

function groupByTextRow(text: string, lines: readonly LocatedLine[]): PageLine[][] {
  const groups: PageLine[][] = [];
  for (const line of lines) {
    if (groups.length === 0 || text[line.start - 1] === '\n') groups.push([]);
    groups.at(-1)?.push(line);
  }
  return groups;
}

function isSideBySide(first: readonly PageLine[], second: readonly PageLine[]): boolean {
  const maxOffset = Math.min(getHeight(first), getHeight(second)) / 2;
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <= maxOffset &&
    first.every(({ bounds: box }) =>
      second.every(
        ({ bounds: otherBox }) =>
          box.x + box.width <= otherBox.x || otherBox.x + otherBox.width <= box.x,
      ),
    )
  );
}

/**
 * Sorts `groups` from top to bottom, and joins those that are side by side, since a PDF can store
 * all labels before all values. Consecutive groups are not joined: the reading order, which
 * corrects for skew, has already compared them.
 */
function joinColumns(groups: readonly PageLine[][]): PageLine[][] {
  const sortedGroups = groups
    .map((lines, index) => ({ lines, index, centerY: getCenterY(lines) }))
    .sort((first, second) => first.centerY - second.centerY);
  const rows: typeof sortedGroups = [];
  for (const group of sortedGroups) {
    const row = rows.at(-1);
    if (row && Math.abs(row.index - group.index) > 1 && isSideBySide(row.lines, group.lines)) {
      row.lines = [...row.lines, ...group.lines].sort(
        (first, second) => first.bounds.x - second.bounds.x,
      );
    } else {
      rows.push(group);
    }
  }
  return rows.map((row) => row.lines);
}

/** Removes entire rows from the middle of `text` until it is within `MAX_PAGE_LENGTH`. */
function shortenText(text: string): string {
  if (text.length <= MAX_PAGE_LENGTH) return text;
  const head = text.slice(0, MAX_PAGE_LENGTH / 2);
  const tail = text.slice(-MAX_PAGE_LENGTH / 2);
  return head.slice(0, head.lastIndexOf('\n') + 1) + tail.replace(/^.*/, '');
}

/** Lists the rows of a page from the top. `lines` may be empty, as on a version 1 page. */
export function listTextRows({
  ocrText,
  lines,
}: Pick<PageTextFields, 'ocrText' | 'lines'>): TextRow[] {
  const groups =
    lines.length === 0 || ocrText.length > MAX_PAGE_LENGTH
      ? estimateLines(shortenText(ocrText))
      : joinColumns(groupByTextRow(ocrText, locateLines(ocrText, lines)));
  return groups
    .filter((group) => group.reduce((sum, { text }) => sum + text.length, 0) <= MAX_ROW_LENGTH)
    .map(createRow);
}

export function getMatchRange({ 0: text, index }: RegExpExecArray): TextRange {
  return { start: index, end: index + text.length };
}

export function joinFoldedText(rows: readonly TextRow[]): string {
  return rows.map((row) => row.foldedText).join('\n');
}

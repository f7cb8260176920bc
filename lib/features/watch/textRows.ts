import type { Page, PageImage } from '@/lib/features/pages/page';
import { createBoundsMapping } from '@/lib/features/pages/pageBounds';
import type { PageLine } from '@/lib/features/pages/pageTextFields';
import { locateLines } from '@/lib/features/reading/lineRanges';
import { getEnclosingBounds } from '@/lib/features/recognition/lineGeometry';
import type { Rectangle } from '@/lib/services/geometry';

/**
 * Chinese, Japanese and their punctuation. These are twice as wide as a letter, and take no spaces.
 */
export const CJK_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

const CELL_SEPARATOR = '  ';
const CELL_SEPARATOR_PATTERN = /\t| {2,}/;
// A line of one cell can have two spaces after a full stop.
const WIDE_SEPARATOR_PATTERN = /\t| {3,}/;

/** The text between two printed line ends. */
export interface TextRow {
  text: string;
  /** The parts of `text` that a gap separates, such as a receipt's label and amount. */
  cells: string[];
  /** Empty if the page has no stored lines. */
  lines: PageLine[];
  /** On the upright page. Only ratios along one axis are meaningful. */
  bounds: Rectangle;
  followsBlankLine: boolean;
}

type PlainRow = Pick<TextRow, 'text' | 'lines' | 'followsBlankLine'>;

/** Returns the width of `text` in letters. */
export function getTextWidth(text: string): number {
  return text.length + text.split(CJK_PATTERN).length - 1;
}

function splitIntoRows(pageText: string, pageLines: readonly PageLine[]): PlainRow[] {
  const locatedLines = locateLines(pageText, pageLines);
  const rows: PlainRow[] = [];
  let lineIndex = 0;
  let rowEnd = -1;
  let followsBlankLine = false;
  for (const rowText of pageText.split('\n')) {
    rowEnd += rowText.length + 1;
    const firstLineIndex = lineIndex;
    while ((locatedLines[lineIndex]?.start ?? Infinity) < rowEnd) lineIndex++;
    const lines = locatedLines.slice(firstLineIndex, lineIndex);
    const text = rowText.trim();
    if (text !== '') rows.push({ text, lines, followsBlankLine });
    followsBlankLine = text === '';
  }
  return rows;
}

/** Lists the rows of a `text` without bounds, as if it were typed with one letter width. */
export function listPlainRows(text: string): TextRow[] {
  let y = 0;
  return splitIntoRows(text, []).map((row) => {
    y += row.followsBlankLine ? 2 : 1;
    const bounds = { x: 0, y, width: getTextWidth(row.text), height: 1 };
    return { ...row, cells: row.text.split(CELL_SEPARATOR_PATTERN), bounds };
  });
}

function hasHorizontalTextLayer({ embeddedBounds, sourceWidth, sourceHeight }: Page): boolean {
  const bounds = embeddedBounds ?? [];
  const wideBounds = bounds.filter(
    ({ width, height }) => width * sourceWidth > height * sourceHeight,
  );
  return 2 * wideBounds.length > bounds.length;
}

/**
 * Returns `page` at the rotation at which it is read. Before OCR, that comes from a PDF's text
 * layer.
 */
export function getUprightPage(page: Page): PageImage {
  const rotation = page.uprightRotation ?? (hasHorizontalTextLayer(page) ? 0 : page.rotation);
  return { ...page, rotation };
}

/** Lists the rows that the lines of `page` make. Only lines that pass `isIncluded` count. */
export function listLocatedRows(
  page: Page,
  isIncluded: (line: PageLine) => boolean = () => true,
): TextRow[] {
  const uprightPage = getUprightPage(page);
  const mapToUprightPage = createBoundsMapping(page, uprightPage);
  return splitIntoRows(page.ocrText, page.lines).flatMap((row) => {
    const lines = row.lines.filter(isIncluded);
    if (lines.length === 0) return [];
    const texts = lines.map((line) => line.text.trim());
    const bounds = getEnclosingBounds(lines);
    return {
      text: lines.length === row.lines.length ? row.text : texts.join(CELL_SEPARATOR),
      cells: texts.flatMap((text) => text.split(WIDE_SEPARATOR_PATTERN)),
      lines,
      bounds: uprightPage.rotation === page.rotation ? bounds : mapToUprightPage(bounds),
      followsBlankLine: row.followsBlankLine,
    };
  });
}

/** Lists the rows of all the text of `page`, with their bounds if every row has them. */
export function listPageRows(page: Page): TextRow[] {
  const locatedRows = listLocatedRows(page);
  const rowCount = page.ocrText.split('\n').filter((text) => text.trim() !== '').length;
  return locatedRows.length === rowCount ? locatedRows : listPlainRows(page.ocrText);
}

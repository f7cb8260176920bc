import { clipToPage } from '@/lib/features/pages/pageBounds';
import type { Rectangle, Size } from '@/lib/services/geometry';

// Finds the printed part of a page in a small copy of it. A mark has two opposite edges. Gray
// paper, uneven light, a scanner's shadow and the table around a sheet have none, or only one.

// In luma levels. Downscaled noise stays below this, and faint pencil above.
const MIN_EDGE_CONTRAST = 14;
// The sum over adjacent lines. A speck of dust stays below this, and a page number above.
const MIN_CONTENT_CONTRAST = 60;
// A fraction of the line's length. A wider light run is paper between two dark borders.
const MAX_LIGHT_MARK_RATIO = 0.25;
// A fraction of the content's width, in addition to one pixel of the copy.
const PADDING_RATIO = 0.025;
// A band at the image's side in which nearly every line has a mark holds the edge of the sheet.
const BORDER_BAND_RATIO = 0.05;
const MIN_BORDER_LINE_RATIO = 0.85;
// In pixels. A mark's edges need paper on both sides.
const EDGE_MARGIN = 3;

type Range = [start: number, end: number];

/** The rows or the columns of an image. The strides are in bytes. */
interface Lines {
  rgba: Uint8Array;
  count: number;
  length: number;
  lineStride: number;
  pixelStride: number;
}

/**
 * Returns the total contrast of the marks that line `lineIndex` crosses between `start` and `end`.
 */
function measureMarks(lines: Lines, lineIndex: number, [start, end]: Range): number {
  const { rgba, length, lineStride, pixelStride } = lines;
  let totalContrast = 0;
  let edgeDifference = 0;
  let edgeIndex = 0;
  // Pixels are compared two apart, because a blurred edge spreads over both steps.
  for (let index = start + 2; index < end; index++) {
    const offset = lineIndex * lineStride + index * pixelStride;
    const difference = (rgba[offset] ?? 0) - (rgba[offset - 2 * pixelStride] ?? 0);
    if (difference < MIN_EDGE_CONTRAST && difference > -MIN_EDGE_CONTRAST) continue;

    const isOpposite = difference * edgeDifference < 0;
    const isMark = difference > 0 || index - edgeIndex < MAX_LIGHT_MARK_RATIO * length;
    if (isOpposite && isMark) totalContrast += Math.abs(edgeDifference);
    if (isOpposite || Math.abs(difference) > Math.abs(edgeDifference)) edgeDifference = difference;
    edgeIndex = index;
  }
  return totalContrast;
}

function isBorder(lines: Lines, band: Range): boolean {
  let markedCount = 0;
  for (let index = 0; index < lines.count; index++) {
    if (measureMarks(lines, index, band) > 0) markedCount++;
  }
  return markedCount >= MIN_BORDER_LINE_RATIO * lines.count;
}

/** Returns the part of each of `lines` that is between the borders. */
function findInnerRange(lines: Lines, bandLength: number): Range {
  const lastBandStart = lines.length - bandLength;
  return [
    isBorder(lines, [0, bandLength]) ? bandLength : 0,
    isBorder(lines, [lastBandStart, lines.length]) ? lastBandStart : lines.length,
  ];
}

/** Counts the lines at the start of `lineIndexes` that have no content in `pixelRange`. */
function countBlankLines(lines: Lines, lineIndexes: number[], pixelRange: Range): number {
  let blankCount = 0;
  let runContrast = 0;
  for (const [count, lineIndex] of lineIndexes.entries()) {
    const contrast = measureMarks(lines, lineIndex, pixelRange);
    runContrast = contrast === 0 ? 0 : runContrast + contrast;
    if (contrast === 0) blankCount = count + 1;
    if (runContrast >= MIN_CONTENT_CONTRAST) break;
  }
  return blankCount;
}

/**
 * Returns the lines from `start` to `end` that have content in `pixelRange`. Content that reaches a
 * border may continue in it, so the result then includes that border. Without content it is every
 * line.
 */
function findContentRange(lines: Lines, [start, end]: Range, pixelRange: Range): Range {
  const lineIndexes = Array.from({ length: end - start }, (_, index) => start + index);
  const leadingCount = countBlankLines(lines, lineIndexes, pixelRange);
  if (leadingCount === lineIndexes.length) return [0, lines.count];
  const trailingCount = countBlankLines(lines, lineIndexes.reverse(), pixelRange);
  return [
    leadingCount < EDGE_MARGIN ? 0 : start + leadingCount,
    trailingCount < EDGE_MARGIN ? lines.count : end - trailingCount,
  ];
}

/**
 * Returns the area that holds every mark of a gray image, in fractions of it. `rgba` has 4 bytes
 * for each pixel of `size`, row by row. The area is at least `minWidth` wide, also a fraction.
 */
export function findContentArea(rgba: Uint8Array, size: Size, minWidth: number): Rectangle {
  const { width, height } = size;
  const rows = { rgba, count: height, length: width, lineStride: 4 * width, pixelStride: 4 };
  const columns = { rgba, count: width, length: height, lineStride: 4, pixelStride: 4 * width };
  const bandLength = Math.floor(BORDER_BAND_RATIO * Math.min(width, height));
  const innerColumns = findInnerRange(rows, bandLength);
  const innerRows = findInnerRange(columns, bandLength);
  const [left, right] = findContentRange(columns, innerColumns, innerRows);
  const [top, bottom] = findContentRange(rows, innerRows, [
    Math.max(innerColumns[0], left - EDGE_MARGIN),
    Math.min(innerColumns[1], right + EDGE_MARGIN),
  ]);

  const contentWidth = Math.max(right - left, minWidth * width);
  const padding = 1 + PADDING_RATIO * contentWidth;
  const areaWidth = Math.min(width, contentWidth + 2 * padding);
  const x = Math.min((left + right - areaWidth) / 2, width - areaWidth);
  return clipToPage({
    x: Math.max(0, x) / width,
    y: (top - padding) / height,
    width: areaWidth / width,
    height: (bottom - top + 2 * padding) / height,
  });
}

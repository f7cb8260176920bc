import { clipToPage } from '@/lib/features/pages/pageBounds';
import type { Rectangle, Size } from '@/lib/services/geometry';

// Finds the printed part of a page in a small copy of it. A mark has two opposite edges. Gray paper,
// uneven light, a scanner's shadow and the table around a sheet have none, or only one.

// In luma levels. Downscaled noise stays below this, and faint pencil above.
const MIN_EDGE_CONTRAST = 14;
// The sum over adjacent lines. A speck of dust stays below this, and a page number above.
const MIN_CONTENT_CONTRAST = 60;
// Of the line's length. A wider light run is paper between two dark borders.
const MAX_LIGHT_MARK_RATIO = 0.25;
// Of the content's width, on top of one pixel of the copy.
const PADDING_RATIO = 0.025;

/** The rows or the columns of an image. The strides are in bytes. */
interface Lines {
  count: number;
  length: number;
  lineStride: number;
  pixelStride: number;
}

/** Returns the total contrast of the marks that line `lineIndex` crosses. */
function measureMarks(rgba: Uint8Array, lines: Lines, lineIndex: number): number {
  const { length, lineStride, pixelStride } = lines;
  let totalContrast = 0;
  let edgeDifference = 0;
  let edgeIndex = 0;
  // Pixels are compared two apart, because a blurred edge spreads over both steps.
  for (let index = 2; index < length; index++) {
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

/** Counts the lines without content from the first line on, or from the last if `isReversed`. */
function countBlankLines(rgba: Uint8Array, lines: Lines, isReversed: boolean): number {
  let blankCount = 0;
  let runContrast = 0;
  for (let count = 0; count < lines.count && runContrast < MIN_CONTENT_CONTRAST; count++) {
    const contrast = measureMarks(rgba, lines, isReversed ? lines.count - 1 - count : count);
    runContrast = contrast === 0 ? 0 : runContrast + contrast;
    if (contrast === 0) blankCount = count + 1;
  }
  return blankCount;
}

/** Returns the first line with content and the line after the last. Without any, it is every line. */
function findContentRange(rgba: Uint8Array, lines: Lines): [start: number, end: number] {
  const start = countBlankLines(rgba, lines, false);
  if (start === lines.count) return [0, lines.count];
  return [start, lines.count - countBlankLines(rgba, lines, true)];
}

/**
 * Returns the area that holds every mark of a gray image, in fractions of it. `rgba` has 4 bytes for
 * each pixel of `size`, row by row. The area is at least `minWidth` wide, also a fraction.
 */
export function findContentArea(rgba: Uint8Array, size: Size, minWidth: number): Rectangle {
  const { width, height } = size;
  const rows = { count: height, length: width, lineStride: 4 * width, pixelStride: 4 };
  const columns = { count: width, length: height, lineStride: 4, pixelStride: 4 * width };
  const [top, bottom] = findContentRange(rgba, rows);
  const [left, right] = findContentRange(rgba, columns);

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

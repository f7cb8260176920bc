import {
  isLinearFormat,
  QUIET_ZONE_MODULE_COUNTS,
  type ModuleMatrix,
} from '@/lib/features/codes/moduleMatrix';
import type { CodeFormat } from '@/lib/services/codeDetector';
import type { Rectangle, Size } from '@/lib/services/geometry';

// The Swift counterpart of this file is targets/watch/Core/CodeLayout.swift. Both are tested
// against test/fixtures/watch/codeLayouts.json. Every length is in pixels, at 2 px per point.

export interface DrawableCode {
  format: CodeFormat;
  moduleMatrix: ModuleMatrix;
}

export const SMALLEST_WATCH_SCREEN: Size = { width: 324, height: 394 };
export const LARGEST_WATCH_SCREEN: Size = { width: 422, height: 514 };
export const WATCH_SCREENS: Size[] = [
  SMALLEST_WATCH_SCREEN,
  { width: 352, height: 430 },
  { width: 368, height: 448 },
  { width: 374, height: 446 },
  { width: 396, height: 484 },
  { width: 410, height: 502 },
  { width: 416, height: 496 },
  LARGEST_WATCH_SCREEN,
];

// In percent of the screen's width or height.
const CLOCK_BAND_PERCENT = 20;
const LABEL_BAND_PERCENT = 12;
const TWO_LINE_BAND_PERCENT = 18;
const SIDE_INSET_PERCENT = 3;
const STRIP_INSET_PERCENT = 36;
const BAR_HEIGHT_PERCENT = 40;

const MIN_INTEGER_MODULE_SIZE = 2;
/** A symbol moves or shrinks for a second line of text only if its modules keep this size. */
const MIN_RAISED_MODULE_SIZE = 4;

// Measured with zxing-cpp after a 0.8 px blur. PDF417 and the formats with two bar widths tolerate
// antialiased edges, a large Aztec symbol fails at times even at 2 px, and the other formats need
// an integer module size.
const MIN_SCANNABLE_MODULE_SIZES: Partial<Record<CodeFormat, number>> = {
  pdf417: 1.7,
  code39: 1.6,
  itf: 1.6,
  codabar: 1.6,
  aztec: 3,
};

export interface CodeLayout {
  /** An integer from 2 up. Below 2 it is fractional, and edges are antialiased. */
  moduleSize: number;
  /** True if the symbol is rotated 90 degrees clockwise. */
  isRotated: boolean;
  /** The symbol on the screen, without its quiet zone. */
  frame: Rectangle;
  /** `beside` if the symbol runs through the band at the bottom of the screen. */
  labelPosition: 'below' | 'twoLinesBelow' | 'beside';
}

function getPercentage(length: number, percent: number): number {
  return Math.ceil((length * percent) / 100);
}

/** Returns the area below the clock and the back button, and above the bottom `bandPercent`. */
function getMainArea({ width, height }: Size, bandPercent: number): Rectangle {
  const x = getPercentage(width, SIDE_INSET_PERCENT);
  const y = getPercentage(height, CLOCK_BAND_PERCENT);
  const labelHeight = getPercentage(height, bandPercent);
  return { x, y, width: width - 2 * x, height: height - y - labelHeight };
}

/** Returns the area of the full `height` between the back button and the clock. */
function getStripArea({ width, height }: Size): Rectangle {
  const x = getPercentage(width, STRIP_INSET_PERCENT);
  return { x, y: 0, width: width - 2 * x, height };
}

function fitSymbol(
  { format, moduleMatrix }: DrawableCode,
  area: Rectangle,
  isRotated: boolean,
  barHeight: number,
): Omit<CodeLayout, 'labelPosition'> {
  const { columnCount, rows } = moduleMatrix;
  const isLinear = isLinearFormat(format);
  const marginCount = 2 * QUIET_ZONE_MODULE_COUNTS[format];
  const maxLength = isRotated ? area.height : area.width;
  const maxThickness = isRotated ? area.width : area.height;

  const exactSize = Math.min(
    maxLength / (columnCount + marginCount),
    isLinear ? Infinity : maxThickness / (rows.length + marginCount),
  );
  const moduleSize = exactSize >= MIN_INTEGER_MODULE_SIZE ? Math.floor(exactSize) : exactSize;

  const length = columnCount * moduleSize;
  const thickness = isLinear ? Math.min(barHeight, maxThickness) : rows.length * moduleSize;
  const width = isRotated ? thickness : length;
  const height = isRotated ? length : thickness;
  const x = area.x + Math.round((area.width - width) / 2);
  const y = area.y + Math.round((area.height - height) / 2);
  return { moduleSize, isRotated, frame: { x, y, width, height } };
}

/** Lays `code` out upright on `screen`, or rotated if that makes its modules larger. */
function computeSymbolLayout(code: DrawableCode, screen: Size, bandPercent: number): CodeLayout {
  const isLinear = isLinearFormat(code.format);
  const barHeight = getPercentage(screen.height, BAR_HEIGHT_PERCENT);
  const mainArea = getMainArea(screen, bandPercent);
  const upright = fitSymbol(code, mainArea, false, barHeight);
  const rotated = fitSymbol(code, isLinear ? getStripArea(screen) : mainArea, true, barHeight);

  return rotated.moduleSize > upright.moduleSize
    ? { ...rotated, labelPosition: isLinear ? 'beside' : 'below' }
    : { ...upright, labelPosition: 'below' };
}

/**
 * With `hasSecondLine`, reserves two lines of text unless the symbol is too dense for that.
 */
export function computeCodeLayout(
  code: DrawableCode,
  screen: Size,
  hasSecondLine = false,
): CodeLayout {
  const layout = computeSymbolLayout(code, screen, LABEL_BAND_PERCENT);
  if (!hasSecondLine || layout.labelPosition === 'beside') return layout;

  const { frame, moduleSize } = layout;
  const quietZoneSize = isLinearFormat(code.format)
    ? 0
    : QUIET_ZONE_MODULE_COUNTS[code.format] * moduleSize;
  const bandTop = screen.height - getPercentage(screen.height, TWO_LINE_BAND_PERCENT);
  if (frame.y + frame.height + quietZoneSize <= bandTop) {
    return { ...layout, labelPosition: 'twoLinesBelow' };
  }

  const raised = computeSymbolLayout(code, screen, TWO_LINE_BAND_PERCENT);
  return raised.moduleSize >= MIN_RAISED_MODULE_SIZE
    ? { ...raised, labelPosition: 'twoLinesBelow' }
    : layout;
}

/** Returns a rectangle in `layout.frame` for each run of dark modules in a row of `code`. */
export function listDarkRectangles(code: DrawableCode, layout: CodeLayout): Rectangle[] {
  const { rows } = code.moduleMatrix;
  const { frame, moduleSize, isRotated } = layout;
  const rowSize = (isRotated ? frame.width : frame.height) / rows.length;

  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/1+/g)].map((run) => {
      const offset = run.index * moduleSize;
      const length = run[0].length * moduleSize;
      if (!isRotated) {
        const y = frame.y + rowIndex * rowSize;
        return { x: frame.x + offset, y, width: length, height: rowSize };
      }
      const x = frame.x + (rows.length - 1 - rowIndex) * rowSize;
      return { x, y: frame.y + offset, width: rowSize, height: length };
    }),
  );
}

/**
 * True if `code` does not scan from `SMALLEST_WATCH_SCREEN`. The phone cannot read the watch's
 * size.
 */
export function isTooDenseForWatch(code: DrawableCode): boolean {
  const { moduleSize } = computeCodeLayout(code, SMALLEST_WATCH_SCREEN);
  return moduleSize < (MIN_SCANNABLE_MODULE_SIZES[code.format] ?? MIN_INTEGER_MODULE_SIZE);
}

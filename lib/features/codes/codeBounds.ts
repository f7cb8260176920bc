import type { Rectangle, Size } from '@/lib/services/geometry';

// Relative to a read's length. A linear code's bounds cover only the scan lines that decoded.
const BAR_EXTENSION_RATIO = 0.15;

/** The bounds of a code that is not visible on its page. */
export const EMPTY_BOUNDS: Rectangle = { x: 0, y: 0, width: 0, height: 0 };

export function hasBounds({ bounds }: { bounds: Rectangle }): boolean {
  return bounds.width > 0 || bounds.height > 0;
}

/** Returns the short side of `bounds` divided by the long side, in pixels of `pageSize`. */
export function getThicknessRatio(bounds: Rectangle, pageSize: Size): number {
  const width = bounds.width * pageSize.width;
  const height = bounds.height * pageSize.height;
  return Math.min(width, height) / Math.max(width, height);
}

export function containsCenter(outer: Rectangle, inner: Rectangle): boolean {
  const x = inner.x + inner.width / 2 - outer.x;
  const y = inner.y + inner.height / 2 - outer.y;
  return x > 0 && x < outer.width && y > 0 && y < outer.height;
}

function extendAlongBars({ x, y, width, height }: Rectangle, pageSize: Size): Rectangle {
  const aspectRatio = pageSize.width / pageSize.height;
  const isHorizontal = width * aspectRatio >= height;
  const xMargin = isHorizontal ? 0 : (BAR_EXTENSION_RATIO * height) / aspectRatio;
  const yMargin = isHorizontal ? BAR_EXTENSION_RATIO * width * aspectRatio : 0;
  return {
    x: x - xMargin,
    y: y - yMargin,
    width: width + 2 * xMargin,
    height: height + 2 * yMargin,
  };
}

/**
 * True if `first` and `second`, in fractions of `pageSize`, overlap when extended along the bars.
 */
export function hasSamePosition(first: Rectangle, second: Rectangle, pageSize: Size): boolean {
  const area = extendAlongBars(first, pageSize);
  const otherArea = extendAlongBars(second, pageSize);
  return (
    area.x < otherArea.x + otherArea.width &&
    otherArea.x < area.x + area.width &&
    area.y < otherArea.y + otherArea.height &&
    otherArea.y < area.y + area.height
  );
}

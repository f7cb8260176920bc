import { clamp } from '@/lib/foundation/math/clamp';
import type { Point, Rectangle } from '@/lib/services/geometry';

import type { PageImage } from './page';
import { getRotatedSize } from './pageGeometry';

// A ten-thousandth is below two pixels of the longest page, and keeps the stored JSON short.
const FRACTION_PRECISION = 10_000;

/** Maps a point in fractions of the edited page to fractions of the source image. */
function mapPointToSource(page: PageImage, point: Point): Point {
  const size = getRotatedSize(page);
  const crop = page.crop ?? { x: 0, y: 0, ...size };
  const x = (crop.x + point.x * crop.width) / size.width;
  const y = (crop.y + point.y * crop.height) / size.height;
  switch (page.rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: y, y: 1 - x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: 1 - y, y: x };
  }
}

/** Returns the inverse of `mapPointToSource`, which is affine. */
function createMappingFromSource(page: PageImage): (point: Point) => Point {
  const origin = mapPointToSource(page, { x: 0, y: 0 });
  const getOffset = ({ x, y }: Point): Point => ({ x: x - origin.x, y: y - origin.y });
  const xAxis = getOffset(mapPointToSource(page, { x: 1, y: 0 }));
  const yAxis = getOffset(mapPointToSource(page, { x: 0, y: 1 }));
  const determinant = xAxis.x * yAxis.y - xAxis.y * yAxis.x;
  return (point) => {
    const { x, y } = getOffset(point);
    return {
      x: (x * yAxis.y - y * yAxis.x) / determinant,
      y: (y * xAxis.x - x * xAxis.y) / determinant,
    };
  };
}

export function getUneditedPage(page: PageImage): PageImage {
  return { ...page, rotation: 0, crop: null };
}

/**
 * Returns the mapping of bounds in fractions of `fromPage` to fractions of `toPage`, two edits of
 * one source image. A result exceeds 0..1 where `toPage` crops it.
 */
export function createBoundsMapping(
  fromPage: PageImage,
  toPage: PageImage,
): (bounds: Rectangle) => Rectangle {
  const mapFromSource = createMappingFromSource(toPage);
  return ({ x, y, width, height }) => {
    const first = mapFromSource(mapPointToSource(fromPage, { x, y }));
    const second = mapFromSource(mapPointToSource(fromPage, { x: x + width, y: y + height }));
    return {
      x: Math.min(first.x, second.x),
      y: Math.min(first.y, second.y),
      width: Math.abs(second.x - first.x),
      height: Math.abs(second.y - first.y),
    };
  };
}

function toStoredFraction(value: number): number {
  return Math.round(clamp(value, 0, 1) * FRACTION_PRECISION) / FRACTION_PRECISION;
}

/** Clips bounds in fractions to the page, and rounds them. */
export function clipToPage({ x, y, width, height }: Rectangle): Rectangle {
  const left = toStoredFraction(x);
  const top = toStoredFraction(y);
  return {
    x: left,
    y: top,
    width: toStoredFraction(Math.min(x + width, 1) - left),
    height: toStoredFraction(Math.min(y + height, 1) - top),
  };
}

export function scaleBounds(bounds: Rectangle, scaleX: number, scaleY: number): Rectangle {
  const { x, y, width, height } = bounds;
  return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}

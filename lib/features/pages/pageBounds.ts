import { clamp } from '@/lib/foundation/math/clamp';
import {
  applyHomography,
  createHomography,
  invertHomography,
  type Homography,
} from '@/lib/foundation/math/homography';
import {
  getBoundingBox,
  getImageCorners,
  getRectangleCorners,
  mapCorners,
  rotateCorners,
  shiftCorners,
} from '@/lib/foundation/math/quadrilateral';
import type { Point, Rectangle, Rotation } from '@/lib/services/geometry';

import { NO_EDITS, type PageImage } from './page';
import { normalizeCorners } from './pageCorners';
import { getEditedSize, getSourceSize } from './pageGeometry';

// A ten-thousandth is below two pixels of the longest page, and keeps the stored JSON short.
const FRACTION_PRECISION = 10_000;

/** Returns the mapping from fractions of the edited `page` to pixels of its source image. */
function createSourceHomography(page: PageImage): Homography {
  const corners = page.corners ?? getImageCorners(getSourceSize(page));
  return createHomography(rotateCorners(corners, page.rotation));
}

export function getUneditedPage(page: PageImage): PageImage {
  return { ...page, ...NO_EDITS };
}

/**
 * Returns the mapping of a point in fractions of `fromPage` to fractions of `toPage`, two edits of
 * one source image. A result exceeds 0..1 where `toPage` crops it.
 */
export function createPointMapping(
  fromPage: PageImage,
  toPage: PageImage,
): (point: Point) => Point {
  const sourceHomography = createSourceHomography(fromPage);
  const inverseHomography = invertHomography(createSourceHomography(toPage));
  return (point) => applyHomography(inverseHomography, applyHomography(sourceHomography, point));
}

/**
 * Returns the mapping of bounds from `fromPage` to `toPage`. A result is the bounding box of the
 * four mapped corners.
 */
export function createBoundsMapping(
  fromPage: PageImage,
  toPage: PageImage,
): (bounds: Rectangle) => Rectangle {
  const mapPoint = createPointMapping(fromPage, toPage);
  return (bounds) => getBoundingBox(getRectangleCorners(bounds).map(mapPoint));
}

/** Returns the part of `page` that `area`, in pixels of the edited page, covers. */
export function cropPage<Image extends PageImage>(page: Image, area: Rectangle): Image {
  const { width, height } = getEditedSize(page);
  return cropToFractions(page, scaleBounds(area, 1 / width, 1 / height));
}

/** `cropPage` for an `area` in fractions of the edited page. */
export function cropToFractions<Image extends PageImage>(page: Image, area: Rectangle): Image {
  const sourceHomography = createSourceHomography(page);
  const corners = mapCorners(getRectangleCorners(area), (point) =>
    applyHomography(sourceHomography, point),
  );
  const sourceCorners = shiftCorners(corners, page.rotation / 90);
  return { ...page, corners: normalizeCorners(sourceCorners, getSourceSize(page)) };
}

function roundFraction(value: number): number {
  return Math.round(clamp(value, 0, 1) * FRACTION_PRECISION) / FRACTION_PRECISION;
}

/** Clips `bounds`, in fractions of the page, to 0..1 and rounds them. */
export function clipToPage(bounds: Rectangle): Rectangle {
  const { x, y, width, height } = bounds;
  const left = roundFraction(x);
  const top = roundFraction(y);
  return {
    x: left,
    y: top,
    width: roundFraction(Math.min(x + width, 1) - left),
    height: roundFraction(Math.min(y + height, 1) - top),
  };
}

/** Maps the `bounds` of `items` from fractions of `page` to fractions of that page at `rotation`. */
export function rotateBounds<Item extends { bounds: Rectangle }>(
  items: readonly Item[],
  page: PageImage,
  rotation: Rotation,
): Item[] {
  const mapBounds = createBoundsMapping(page, { ...page, rotation });
  return items.map((item) => ({ ...item, bounds: clipToPage(mapBounds(item.bounds)) }));
}

export function scaleBounds(bounds: Rectangle, scaleX: number, scaleY: number): Rectangle {
  const { x, y, width, height } = bounds;
  return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}

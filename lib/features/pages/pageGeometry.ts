import { getBoundingBox, isUprightRectangle } from '@/lib/foundation/math/quadrilateral';
import { MAX_WARP_PIXEL_COUNT, needsWarp } from '@/lib/imaging/warpPlan';
import type { Rectangle, Rotation, Size } from '@/lib/services/geometry';

import type { PageImage } from './page';
import { getStraightenedSize } from './pageCorners';

function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function getSourceSize(page: PageImage): Size {
  return { width: page.sourceWidth, height: page.sourceHeight };
}

/** Returns the size of the uncropped source image after `page.rotation`. */
export function getRotatedSize(page: PageImage): Size {
  return rotateSize(getSourceSize(page), page.rotation);
}

/** Returns the maximum size at which `page` is rendered with its edits. */
export function getEditedSize(page: PageImage): Size {
  const sourceSize = getSourceSize(page);
  const size = page.corners ? getStraightenedSize(page.corners, sourceSize) : sourceSize;
  const maxPixelCount = Math.min(
    sourceSize.width * sourceSize.height,
    needsWarp(page) ? MAX_WARP_PIXEL_COUNT : Infinity,
  );
  return rotateSize(limitPixelCount(size, maxPixelCount), page.rotation);
}

/** Returns `page` rotated clockwise by `rotation`, with the same crop. */
export function rotatePageBy<Image extends PageImage>(page: Image, rotation: Rotation): Image {
  if (rotation === 0) return page;
  return { ...page, rotation: ((page.rotation + rotation) % 360) as Rotation };
}

export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Scales `size` down to `maxLongSide`. It never enlarges. */
export function limitLongSide(size: Size, maxLongSide: number): Size {
  return scaleSize(size, Math.min(1, maxLongSide / Math.max(size.width, size.height)));
}

/**
 * Scales `size` down to about `maxPixelCount`. Unlike `limitLongSide`, it keeps a long receipt
 * legible.
 */
export function limitPixelCount(size: Size, maxPixelCount: number): Size {
  return scaleSize(size, Math.min(1, Math.sqrt(maxPixelCount / (size.width * size.height))));
}

/** Maps `rectangle` from the source image to the source image after `page.rotation`. */
function rotateRectangle(page: PageImage, rectangle: Rectangle): Rectangle {
  const { x, y, width, height } = rectangle;
  const rightMargin = page.sourceWidth - x - width;
  const bottomMargin = page.sourceHeight - y - height;
  const origin = {
    0: { x, y },
    90: { x: bottomMargin, y: x },
    180: { x: rightMargin, y: bottomMargin },
    270: { x: y, y: rightMargin },
  }[page.rotation];
  return { ...origin, ...rotateSize(rectangle, page.rotation) };
}

function listCornerValues(page: PageImage): number[] {
  if (!page.corners) return [];
  if (!isUprightRectangle(page.corners)) return page.corners.flatMap(({ x, y }) => [x, y]);
  // File names, stored drafts and watch fingerprints hold the key of a rectangle in this form.
  const { x, y, width, height } = rotateRectangle(page, getBoundingBox(page.corners));
  return [x, y, width, height];
}

/** Returns a key that changes exactly when the rotation, corners or filter of `page` change. */
export function getEditKey(page: PageImage): string {
  const filterNames = page.filter === 'original' ? [] : [page.filter];
  return [`r${page.rotation}`, ...listCornerValues(page), ...filterNames].join('_');
}

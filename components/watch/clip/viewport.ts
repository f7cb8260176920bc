import { fitPage } from '@/components/detail/pages/PageGallery';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { clamp } from '@/lib/foundation/math/clamp';
import type { Point, Rectangle, Size } from '@/lib/services/geometry';

const PAGE_MARGIN = 6;
const MIN_ZOOM_STEP = 2;
// Multiplied by a long page's height-to-width ratio, it gives a scale that about fills the canvas's
// width.
const LONG_PAGE_ZOOM_RATIO = 0.8;

export interface Viewport {
  /** At 1 the entire page is visible. */
  scale: number;
  /** The point in the middle of the canvas, in fractions of the page. */
  center: Point;
}

/** `center.y` is 0, so that zooming in shows the top of the page. */
export const FULL_PAGE_VIEWPORT: Viewport = { scale: 1, center: { x: 0.5, y: 0 } };

/** Returns the two scales of the zoom button for `page`. */
export function getZoomScales(page: PageImage): [first: number, max: number] {
  const { width, height } = getEditedSize(page);
  const firstScale = Math.max(MIN_ZOOM_STEP, (LONG_PAGE_ZOOM_RATIO * height) / width);
  return [firstScale, 2 * firstScale];
}

/**
 * Returns the offset that puts the fraction `center` of `length` in the middle of `canvasLength`,
 * clamped so that at most `PAGE_MARGIN` is empty. A `length` that fits is centered.
 */
function getOffset(center: number, length: number, canvasLength: number): number {
  const freeLength = canvasLength - length;
  if (freeLength >= 0) return freeLength / 2;
  return clamp(canvasLength / 2 - center * length, freeLength - PAGE_MARGIN, PAGE_MARGIN);
}

/** Returns the bounds of `page` on a canvas of `canvasSize`, in points. */
export function getPageFrame(page: PageImage, viewport: Viewport, canvasSize: Size): Rectangle {
  const fittedSize = fitPage(page, {
    width: canvasSize.width - 2 * PAGE_MARGIN,
    height: canvasSize.height - 2 * PAGE_MARGIN,
  });
  const width = fittedSize.width * viewport.scale;
  const height = fittedSize.height * viewport.scale;
  return {
    x: getOffset(viewport.center.x, width, canvasSize.width),
    y: getOffset(viewport.center.y, height, canvasSize.height),
    width,
    height,
  };
}

/** Maps `point` on the canvas to fractions of the page at `frame`. */
export function mapToPage(point: Point, frame: Rectangle): Point {
  return { x: (point.x - frame.x) / frame.width, y: (point.y - frame.y) / frame.height };
}

/** Returns the viewport of `scale` that shows `pagePoint` at `canvasPoint`. */
export function anchorViewport(
  page: PageImage,
  canvasSize: Size,
  { scale, pagePoint, canvasPoint }: { scale: number; pagePoint: Point; canvasPoint: Point },
): Viewport {
  const { width, height } = getPageFrame(page, { scale, center: pagePoint }, canvasSize);
  const x = pagePoint.x + (canvasSize.width / 2 - canvasPoint.x) / width;
  const y = pagePoint.y + (canvasSize.height / 2 - canvasPoint.y) / height;
  return { scale, center: { x, y } };
}

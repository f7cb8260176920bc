import type { PageImage } from '@/lib/features/pages/page';
import { clipToPage, createBoundsMapping, scaleBounds } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';

import { EMPTY_BOUNDS } from './codeBounds';
import type { DetectedCode } from './detectedCode';
import { isLinearFormat } from './moduleMatrix';

// A detector's bounds can include part of the quiet zone.
const MIN_VISIBLE_RATIO = 0.95;

/** `bounds` are in fractions of `page`, unclipped. A linear code needs only one full scan line. */
function isCodeOnPage({ format, bounds }: DetectedCode, page: PageImage): boolean {
  const visibleBounds = clipToPage(bounds);
  const hasFullWidth = visibleBounds.width >= MIN_VISIBLE_RATIO * bounds.width;
  const hasFullHeight = visibleBounds.height >= MIN_VISIBLE_RATIO * bounds.height;
  if (!isLinearFormat(format)) return hasFullWidth && hasFullHeight;

  const size = getEditedSize(page);
  const { width, height } = scaleBounds(bounds, size.width, size.height);
  return width >= height
    ? hasFullWidth && bounds.y < 1 && bounds.y + bounds.height > 0
    : hasFullHeight && bounds.x < 1 && bounds.x + bounds.width > 0;
}

/**
 * Maps `code` from `fromPage` to `toPage`, two edits of one source image. Returns null for a
 * detected code that is clipped on `toPage`.
 */
export function cropCode(
  code: DetectedCode,
  fromPage: PageImage,
  toPage: PageImage,
): DetectedCode | null {
  const bounds = createBoundsMapping(fromPage, toPage)(code.bounds);
  if (isCodeOnPage({ ...code, bounds }, toPage)) return { ...code, bounds: clipToPage(bounds) };
  return code.origin === 'detected' ? null : { ...code, bounds: EMPTY_BOUNDS };
}

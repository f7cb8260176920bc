import type { PageImage } from '@/lib/features/pages/page';
import { cropPage } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { Rectangle } from '@/lib/services/geometry';

// Engines scale their input down to a fixed size, at which a long receipt's print is too small.
const MAX_ASPECT_RATIO = 4;
const STRIP_ASPECT_RATIO = 2;
const MAX_STRIP_COUNT = 16;
// Relative to the page's width. A line that one strip clips is complete in the next.
const STRIP_OVERLAP_RATIO = 0.15;

/** A horizontal part of a page. Its coordinates are in pixels of the edited page. */
export interface Strip<Image extends PageImage> {
  image: Image;
  /** What `image` shows. The strip of a tilted page has a resolution of its own. */
  area: Rectangle;
  /** The strip's share of the page, which excludes the overlap with its neighbors. */
  top: number;
  bottom: number;
}

/** Splits `page` into overlapping strips if its aspect ratio exceeds `MAX_ASPECT_RATIO`. */
export function splitIntoStrips<Image extends PageImage>(page: Image): Strip<Image>[] {
  const { width, height } = getEditedSize(page);
  if (height <= MAX_ASPECT_RATIO * width) {
    return [{ image: page, area: { x: 0, y: 0, width, height }, top: -Infinity, bottom: Infinity }];
  }

  const stripCount = Math.min(MAX_STRIP_COUNT, Math.ceil(height / width / STRIP_ASPECT_RATIO));
  const overlap = STRIP_OVERLAP_RATIO * width;
  return Array.from({ length: stripCount }, (_, index) => {
    /**
     * The y range whose lines belong to this strip, which excludes the overlap with its neighbors.
     */
    const top = (index * height) / stripCount;
    const bottom = ((index + 1) * height) / stripCount;
    const imageTop = Math.max(0, Math.floor(top - overlap));
    const imageHeight = Math.min(height, Math.ceil(bottom + overlap)) - imageTop;
    /** The area that `image` covers. The strip of a tilted page has its own resolution. */
    const area = { x: 0, y: imageTop, width, height: imageHeight };
    return { image: cropPage(page, area), area, top, bottom };
  });
}

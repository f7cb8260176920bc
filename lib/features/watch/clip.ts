import type { PageImage } from '@/lib/features/pages/page';
import {
  clipToPage,
  createPointMapping,
  cropToFractions,
  getUneditedPage,
} from '@/lib/features/pages/pageBounds';
import { normalizeCorners } from '@/lib/features/pages/pageCorners';
import { getSourceSize } from '@/lib/features/pages/pageGeometry';
import { clamp } from '@/lib/foundation/math/clamp';
import {
  getBoundingBox,
  getImageCorners,
  getRectangleCorners,
  mapCorners,
} from '@/lib/foundation/math/quadrilateral';
import type { Quadrilateral, Rectangle } from '@/lib/services/geometry';

export const FULL_PAGE_AREA: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

// A fraction of the clip's area.
const MIN_VISIBLE_RATIO = 0.5;

export type ClipKind = 'text' | 'picture';

/** A part of a page. It stores no content, which is read from the page each time. */
export interface Clip {
  pageId: string;
  /** In pixels of the page's source image, so that no edit of the page moves the clip. */
  corners: Quadrilateral;
  /** A text clip is sent as a picture while `getClipText` is empty. */
  kind: ClipKind;
}

export interface LocatedClip<Image extends PageImage = PageImage> {
  clip: Clip;
  page: Image;
  pageIndex: number;
  /** `page`, cropped to the part of the clip that it shows. */
  image: PageImage;
}

/** `area` is in fractions of the edited `page`. */
export function createClip(page: PageImage, area: Rectangle, kind: ClipKind): Clip {
  const corners = cropToFractions(page, area).corners ?? getImageCorners(getSourceSize(page));
  return { pageId: page.id, corners, kind };
}

/** Returns a key that is equal for clips with the same `pageId`, `corners` and `kind`. */
export function getClipKey({ pageId, corners, kind }: Clip): string {
  return [pageId, kind, ...corners.flatMap(({ x, y }) => [x, y])].join('_');
}

export function removeClip(clips: readonly Clip[], clip: Clip): Clip[] {
  return clips.filter((other) => getClipKey(other) !== getClipKey(clip));
}

/** Puts `clip` first in `clips`, so that the item opens on it, and removes its duplicate. */
export function addClip(clips: readonly Clip[], clip: Clip): Clip[] {
  return [clip, ...removeClip(clips, clip)];
}

/** Returns the corners of `clip` in fractions of the edited `page`, unclipped. */
function mapClipToPage({ corners }: Clip, page: PageImage): Quadrilateral {
  const mapPoint = createPointMapping({ ...page, corners, rotation: 0 }, page);
  return mapCorners(getRectangleCorners(FULL_PAGE_AREA), mapPoint);
}

/** Returns the bounds of `clip` in fractions of the edited `page`. */
export function getClipArea(clip: Clip, page: PageImage): Rectangle {
  return clipToPage(getBoundingBox(mapClipToPage(clip, page)));
}

/**
 * Crops `page` to its part of `clip`. Returns null if the page's own crop removed most of `clip`.
 */
function cropToClip(clip: Clip, page: PageImage): PageImage | null {
  const pageCorners = mapClipToPage(clip, page);
  const bounds = getBoundingBox(pageCorners);
  const visibleBounds = clipToPage(bounds);
  const visibleRatio =
    (visibleBounds.width * visibleBounds.height) / (bounds.width * bounds.height);
  if (visibleRatio < MIN_VISIBLE_RATIO) return null;

  const size = getSourceSize(page);
  const mapToSource = createPointMapping(page, getUneditedPage(page));
  const corners = mapCorners(pageCorners, (corner) => {
    const { x, y } = mapToSource({ x: clamp(corner.x, 0, 1), y: clamp(corner.y, 0, 1) });
    return { x: x * size.width, y: y * size.height };
  });
  return { ...page, corners: normalizeCorners(corners, size) };
}

/**
 * Leaves out each of `clips` whose part of a page is not in `pages`, the document's pages in order.
 */
export function locateClips<Image extends PageImage>(
  clips: readonly Clip[],
  pages: readonly Image[],
): LocatedClip<Image>[] {
  return clips.flatMap((clip) => {
    const pageIndex = pages.findIndex(({ id }) => id === clip.pageId);
    const page = pages[pageIndex];
    const image = page && cropToClip(clip, page);
    return image ? { clip, page, pageIndex, image } : [];
  });
}

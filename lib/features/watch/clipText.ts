import type { Page } from '@/lib/features/pages/page';
import { createBoundsMapping } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { getRight } from '@/lib/features/recognition/lineGeometry';

import { createClip, getClipArea, type Clip } from './clip';
import { reflowRows } from './reflow';
import { getUprightPage, listLocatedRows, type TextRow } from './textRows';

// A fraction of the line's or the clip's side, whichever is shorter.
const MIN_OVERLAP_RATIO = 0.5;
// A wider clip can reach the lines of another column, and then must contain those too.
const MAX_WIDENING_COUNT = 3;

function overlapsUnitInterval(start: number, length: number): boolean {
  const overlap = Math.min(start + length, 1) - Math.max(start, 0);
  return overlap >= MIN_OVERLAP_RATIO * Math.min(length, 1);
}

function listClipRows(clip: Clip, page: Page): TextRow[] {
  const mapToClip = createBoundsMapping(page, { ...page, corners: clip.corners });
  return listLocatedRows(page, ({ bounds }) => {
    const { x, y, width, height } = mapToClip(bounds);
    return overlapsUnitInterval(x, width) && overlapsUnitInterval(y, height);
  });
}

/** True if one of `rows` runs past a side of `clip` by more than its height, about two letters. */
function cutsRows(clip: Clip, page: Page, rows: readonly TextRow[]): boolean {
  const uprightPage = getUprightPage(page);
  const area = getClipArea(clip, uprightPage);
  const { width, height } = getEditedSize(uprightPage);
  return rows.some(({ bounds }) => {
    const overhang = Math.max(area.x - bounds.x, getRight(bounds) - getRight(area));
    return overhang * width > bounds.height * height;
  });
}

/**
 * Returns the reflowed lines of `page` that lie in `clip`. It is empty for a picture clip, and for
 * one that cuts through a line, since the rest of that line was not chosen.
 */
export function getClipText(clip: Clip, page: Page): string {
  if (clip.kind === 'picture') return '';
  const rows = listClipRows(clip, page);
  return cutsRows(clip, page, rows) ? '' : reflowRows(rows);
}

/** Widens `clip` to the ends of its lines. Returns `clip` itself if it cuts through none. */
export function widenClip(clip: Clip, page: Page, remainingCount = MAX_WIDENING_COUNT): Clip {
  const rows = listClipRows(clip, page);
  if (remainingCount === 0 || !cutsRows(clip, page, rows)) return clip;
  const uprightPage = getUprightPage(page);
  const area = getClipArea(clip, uprightPage);
  const x = Math.min(area.x, ...rows.map(({ bounds }) => bounds.x));
  const right = Math.max(getRight(area), ...rows.map(({ bounds }) => getRight(bounds)));
  const widerClip = createClip(uprightPage, { ...area, x, width: right - x }, clip.kind);
  return widenClip(widerClip, page, remainingCount - 1);
}

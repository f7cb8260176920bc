import { NO_EDITS, type PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import type { Quadrilateral } from '@/lib/services/geometry';

import type { Draft, DraftPage } from './draft';

/** Sets `corners` and the `clean` filter on `page`, and marks them as automatic. */
export function applyCorrection(page: DraftPage, corners: Quadrilateral): DraftPage {
  return { ...page, corners, filter: 'clean', automaticCorners: corners };
}

/**
 * True if `page` still has the corners and filter of `applyCorrection`. Its rotation is ignored.
 */
export function hasCorrection(page: DraftPage): boolean {
  if (!page.automaticCorners) return false;
  return getEditKey(page) === getEditKey(applyCorrection(page, page.automaticCorners));
}

export function undoCorrections(draft: Draft): Draft {
  const { corners, filter } = NO_EDITS;
  const pages = draft.pages.map((page) =>
    hasCorrection(page) ? { ...page, corners, filter, automaticCorners: undefined } : page,
  );
  return { ...draft, pages };
}

/**
 * Copies to `draft` the rotations that recognition stored on `savedPages`, except over manual ones.
 */
export function adoptAutomaticRotations(draft: Draft, savedPages: readonly PageImage[]): Draft {
  const rotations = new Map(savedPages.map(({ id, rotation }) => [id, rotation]));
  const pages = draft.pages.map((page) =>
    page.isRotationManual ? page : { ...page, rotation: rotations.get(page.id) ?? page.rotation },
  );
  return { ...draft, pages };
}

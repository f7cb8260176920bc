import { NO_EDITS, type PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import type { Quadrilateral } from '@/lib/services/geometry';

import type { Draft, DraftPage } from './draft';

/** Straightens and cleans `page`, and records that the import did so. */
export function applyCorrection(page: DraftPage, corners: Quadrilateral): DraftPage {
  return { ...page, corners, filter: 'clean', automaticCorners: corners };
}

/** False once the user has changed the page's corners or filter. A rotation is independent. */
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

/** Keeps the rotations that recognition gave to `savedPages` while `draft` was open. */
export function adoptAutomaticRotations(draft: Draft, savedPages: readonly PageImage[]): Draft {
  const rotations = new Map(savedPages.map(({ id, rotation }) => [id, rotation]));
  const pages = draft.pages.map((page) =>
    page.isRotationManual ? page : { ...page, rotation: rotations.get(page.id) ?? page.rotation },
  );
  return { ...draft, pages };
}

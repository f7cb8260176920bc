import type { PageMatch } from './findInPages';

/** Identifies a match in a form that stays valid when the text of a page changes. */
export interface MatchCursor {
  pageIndex: number;
  /** Counts from the page's first match. */
  indexOnPage: number;
}

export function createCursor(matches: readonly PageMatch[], matchIndex: number): MatchCursor {
  const pageIndex = matches[matchIndex]?.pageIndex ?? 0;
  const firstIndex = matches.findIndex((match) => match.pageIndex === pageIndex);
  return { pageIndex, indexOnPage: matchIndex - firstIndex };
}

/**
 * Returns the index in `matches` of `cursor`, or of the nearest match on or after its page, or 0.
 */
export function resolveCursor(matches: readonly PageMatch[], cursor: MatchCursor): number {
  const firstIndex = matches.findIndex((match) => match.pageIndex >= cursor.pageIndex);
  if (firstIndex < 0) return 0;
  const matchCountOnPage = matches.filter((match) => match.pageIndex === cursor.pageIndex).length;
  return firstIndex + Math.min(cursor.indexOnPage, Math.max(0, matchCountOnPage - 1));
}

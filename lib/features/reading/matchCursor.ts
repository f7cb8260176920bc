import type { PageMatch } from './findInPages';

/** Names a match in a way that survives a change to the text of its page or of any other. */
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

/** Returns the index of the cursor's match, or else of the nearest one on or after its page. Wraps. */
export function resolveCursor(matches: readonly PageMatch[], cursor: MatchCursor): number {
  const firstIndex = matches.findIndex((match) => match.pageIndex >= cursor.pageIndex);
  if (firstIndex < 0) return 0;
  const matchCountOnPage = matches.filter((match) => match.pageIndex === cursor.pageIndex).length;
  return firstIndex + Math.min(cursor.indexOnPage, Math.max(0, matchCountOnPage - 1));
}

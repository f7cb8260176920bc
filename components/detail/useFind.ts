import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import {
  findInPages,
  type FindQuery,
  type FindResult,
  type PageMatch,
} from '@/lib/features/reading/findInPages';
import { createCursor, resolveCursor, type MatchCursor } from '@/lib/features/reading/matchCursor';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { logError } from '@/lib/services/logger';
import { useListPageTextsQuery } from '@/lib/store/documentsApi';

import type { ReadingPosition } from './useReadingPosition';

interface FindState extends FindResult {
  query: FindQuery;
  /** Null until `query` has a match. */
  cursor: MatchCursor | null;
}

export interface Find extends FindResult {
  query: FindQuery;
  activeIndex: number;
  activeMatch: PageMatch | undefined;
  /** Moves by `step` matches, and wraps at both ends. */
  moveActiveMatch: (step: 1 | -1) => void;
}

/**
 * Returns the latest completed search for `query`, or null. It moves `position` to a new query's
 * first match from the current page, and on each `moveActiveMatch`. Text that is recognized later
 * updates the matches without moving `position`.
 */
export function useFind(
  documentId: string,
  query: FindQuery | null,
  position: ReadingPosition,
): Find | null {
  const runtime = useRuntime();
  const isActive = Boolean(query?.text.trim());
  const { currentData: pages } = useListPageTextsQuery(documentId, { skip: !isActive });
  const [state, setState] = useState<FindState | null>(null);
  if (state && !isActive) setState(null);

  function selectMatch(result: Omit<FindState, 'cursor'>, matchIndex: number): void {
    const match = result.matches[matchIndex];
    setState({ ...result, cursor: match ? createCursor(result.matches, matchIndex) : null });
    if (match) position.goToText(match.pageIndex, match.end);
  }

  const showResult = useEffectEvent((result: Omit<FindState, 'cursor'>) => {
    if (state?.query === result.query && state.cursor) return setState({ ...state, ...result });
    const startCursor = { pageIndex: position.pageIndex, indexOnPage: 0 };
    selectMatch(result, resolveCursor(result.matches, startCursor));
  });

  useEffect(() => {
    if (!isActive || !query || !pages) return;
    const abortController = new AbortController();
    findInPages(runtime, pages, query, abortController.signal).then(
      (result) => {
        if (!abortController.signal.aborted) showResult({ ...result, query });
      },
      (error: unknown) => {
        if (!(error instanceof CancellationError)) logError(runtime.logger, 'findInPages', error);
      },
    );
    return () => abortController.abort();
  }, [runtime, isActive, pages, query]);

  if (!state) return null;
  const { matches, cursor } = state;
  const activeIndex = cursor ? resolveCursor(matches, cursor) : 0;
  return {
    ...state,
    activeIndex,
    activeMatch: matches[activeIndex],
    moveActiveMatch: (step) =>
      selectMatch(state, (activeIndex + step + matches.length) % matches.length),
  };
}

import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { CancellationError } from '@/lib/features/errors/cancellation';
import { findInPages, type FindResult, type PageMatch } from '@/lib/features/reading/findInPages';
import type { PageText } from '@/lib/features/reading/pageText';

interface FindState extends FindResult {
  query: string;
  /** Null until the user moves between the matches of `query`. */
  chosenIndex: number | null;
}

export interface Find extends FindResult {
  query: string;
  activeIndex: number;
  activeMatch: PageMatch | undefined;
  /** Moves by `step` matches, and wraps at both ends. */
  moveActiveMatch: (step: 1 | -1) => void;
}

/**
 * Returns the latest finished search, or null if `query` is blank or none has finished. It starts
 * at the first match on or after `startPageIndex`.
 */
export function useFindInPages(
  pages: readonly PageText[],
  query: string,
  startPageIndex: number,
): Find | null {
  const runtime = useRuntime();
  const [state, setState] = useState<FindState | null>(null);
  const isBlank = query.trim() === '';

  useEffect(() => {
    if (isBlank) return;
    const abortController = new AbortController();
    findInPages(runtime, pages, query, abortController.signal).then(
      (result) =>
        setState((previous) => ({
          ...result,
          query,
          chosenIndex: previous?.query === query ? previous.chosenIndex : null,
        })),
      (error: unknown) => {
        if (!(error instanceof CancellationError)) throw error;
      },
    );
    return () => abortController.abort();
  }, [runtime, pages, query, isBlank]);

  if (isBlank || !state) return null;
  const { matches, chosenIndex } = state;
  const startIndex = matches.findIndex((match) => match.pageIndex >= startPageIndex);
  const activeIndex = Math.max(0, Math.min(chosenIndex ?? startIndex, matches.length - 1));
  return {
    ...state,
    activeIndex,
    activeMatch: matches[activeIndex],
    moveActiveMatch: (step) =>
      setState({ ...state, chosenIndex: (activeIndex + step + matches.length) % matches.length }),
  };
}

import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { clamp } from '@/lib/foundation/math/clamp';
import {
  findInPages,
  type FindQuery,
  type FindResult,
  type PageMatch,
} from '@/lib/features/reading/findInPages';
import type { PageText } from '@/lib/features/reading/pageText';

export interface FindRequest extends FindQuery {
  /** The first match is the one on or after this page. */
  startPageIndex: number;
}

interface FindState extends FindResult {
  request: FindRequest;
  /** Null until the user moves between the matches of `request`. */
  chosenIndex: number | null;
}

export interface Find extends FindResult {
  activeIndex: number;
  activeMatch: PageMatch | undefined;
  /** Moves by `step` matches, and wraps at both ends. */
  moveActiveMatch: (step: 1 | -1) => void;
}

/** Returns the latest finished search, or null if none has finished or there is nothing to find. */
export function useFindInPages(
  pages: readonly PageText[],
  request: FindRequest | null,
): Find | null {
  const runtime = useRuntime();
  const [state, setState] = useState<FindState | null>(null);

  useEffect(() => {
    if (!request) return;
    const abortController = new AbortController();
    findInPages(runtime, pages, request, abortController.signal).then(
      (result) =>
        setState((previous) => ({
          ...result,
          request,
          chosenIndex: previous?.request === request ? previous.chosenIndex : null,
        })),
      (error: unknown) => {
        if (!(error instanceof CancellationError)) throw error;
      },
    );
    return () => abortController.abort();
  }, [runtime, pages, request]);

  if (!request?.text.trim() || !state?.request.text.trim()) return null;
  const { matches, chosenIndex } = state;
  const startIndex = matches.findIndex((match) => match.pageIndex >= state.request.startPageIndex);
  const activeIndex = clamp(chosenIndex ?? startIndex, 0, matches.length - 1);
  return {
    ...state,
    activeIndex,
    activeMatch: matches[activeIndex],
    moveActiveMatch: (step) =>
      setState({ ...state, chosenIndex: (activeIndex + step + matches.length) % matches.length }),
  };
}

import { useCallback, useState } from 'react';

import type { PageImage } from '@/lib/features/pages/page';

interface PositionState {
  pages: readonly PageImage[];
  pageIndex: number;
  /** The target of the last jump, as an offset in the page's text. */
  textOffset: number;
  /** Incremented by `goToPage` and `goToText`, after which the text list must scroll. */
  jumpId: number;
}

/** The current page of Document Detail. `goToPage` and `goToText` are referentially stable. */
export interface ReadingPosition extends Omit<PositionState, 'pages'> {
  goToPage: (pageIndex: number) => void;
  goToText: (pageIndex: number, textOffset: number) => void;
  /** Called by the text list when the user has scrolled it to `pageIndex`. */
  setScrolledPage: (pageIndex: number) => void;
}

/**
 * Maps the current page of `state` to its index in the edited `pages`, or to the next remaining
 * page if it was removed. A `pageIndex` of 0 stays 0, so that a page moved to the front is shown.
 */
function applyPageEdit(state: PositionState, pages: readonly PageImage[]): PositionState {
  const indexesById = new Map(pages.map(({ id }, index) => [id, index]));
  const keptPage = state.pages.slice(state.pageIndex).find(({ id }) => indexesById.has(id));
  const keptIndex = (keptPage && indexesById.get(keptPage.id)) ?? Math.max(0, pages.length - 1);
  const pageIndex = state.pageIndex === 0 ? 0 : keptIndex;
  return { pages, pageIndex, textOffset: 0, jumpId: state.jumpId + 1 };
}

/**
 * Starts at `initialPageId`. While `isTextCovered`, only a layout change can scroll the text list, so
 * `setScrolledPage` has no effect.
 */
export function useReadingPosition(
  pages: readonly PageImage[],
  initialPageId: string | undefined,
  isTextCovered: boolean,
): ReadingPosition {
  const [state, setState] = useState<PositionState>(() => ({
    pages,
    pageIndex: Math.max(
      0,
      pages.findIndex(({ id }) => id === initialPageId),
    ),
    textOffset: 0,
    jumpId: 0,
  }));
  if (state.pages !== pages) setState(applyPageEdit(state, pages));

  const goToText = useCallback((pageIndex: number, textOffset: number) => {
    setState((previous) => ({ ...previous, pageIndex, textOffset, jumpId: previous.jumpId + 1 }));
  }, []);
  const goToPage = useCallback((pageIndex: number) => goToText(pageIndex, 0), [goToText]);
  const setScrolledPage = useCallback(
    (pageIndex: number) => {
      if (isTextCovered) return;
      setState((previous) =>
        previous.pageIndex === pageIndex ? previous : { ...previous, pageIndex, textOffset: 0 },
      );
    },
    [isTextCovered],
  );

  const { pageIndex, textOffset, jumpId } = state;
  return { pageIndex, textOffset, jumpId, goToPage, goToText, setScrolledPage };
}

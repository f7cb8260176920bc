import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { LibraryItem, LibraryItemPage } from '@/lib/features/library/libraryItems';
import type { SearchRequest } from '@/lib/features/search/searchDocuments';
import { useListSimilarItemsInfiniteQuery } from '@/lib/store/libraryListApi';

export interface SimilarMatches {
  items: LibraryItem[];
  /** Null until the search for the current request has ended. */
  totalCount: number | null;
  isError: boolean;
  loadNextPage: () => void;
  retry: () => void;
}

/** Searches only once `areResultsListed`, so that it does not delay the exact results. */
export function useSimilarMatches(
  { query, filter }: SearchRequest,
  areResultsListed: boolean,
): SimilarMatches {
  const { currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useListSimilarItemsInfiniteQuery(areResultsListed ? { query, filter } : skipToken);

  // The previous query's matches stay until the new ones arrive, which prevents flicker during
  // typing.
  const [lastResult, setLastResult] = useState<{ query: string; pages: LibraryItemPage[] } | null>(
    null,
  );
  if (currentData) {
    if (currentData.pages !== lastResult?.pages) setLastResult({ query, pages: currentData.pages });
  } else if (lastResult && (isError || !isOneKeystrokeApart(lastResult.query, query))) {
    setLastResult(null);
  }

  return {
    items: lastResult?.pages.flatMap((page) => page.items) ?? [],
    totalCount: currentData?.pages[0]?.totalCount ?? null,
    isError,
    loadNextPage() {
      if (currentData && hasNextPage) void fetchNextPage();
    },
    retry: refetch,
  };
}

function isOneKeystrokeApart(previousQuery: string, query: string): boolean {
  return query.slice(0, -1) === previousQuery || previousQuery.slice(0, -1) === query;
}

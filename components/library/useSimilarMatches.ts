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
  loadMore: () => void;
  retry: () => void;
}

/** Searches only once `areResultsListed`, so that the exact results never wait for it. */
export function useSimilarMatches(
  { query, filter }: SearchRequest,
  areResultsListed: boolean,
): SimilarMatches {
  const { currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useListSimilarItemsInfiniteQuery(areResultsListed ? { query, filter } : skipToken);

  // While the user types on, the previous matches stay until the new ones arrive, so nothing flashes.
  const [shown, setShown] = useState<{ query: string; pages: LibraryItemPage[] } | null>(null);
  if (currentData) {
    if (currentData.pages !== shown?.pages) setShown({ query, pages: currentData.pages });
  } else if (shown && (isError || !isOneKeystrokeApart(shown.query, query))) {
    setShown(null);
  }

  return {
    items: shown?.pages.flatMap((page) => page.items) ?? [],
    totalCount: currentData?.pages[0]?.totalCount ?? null,
    isError,
    loadMore: () => void (currentData && hasNextPage && fetchNextPage()),
    retry: refetch,
  };
}

function isOneKeystrokeApart(previousQuery: string, query: string): boolean {
  return query.slice(0, -1) === previousQuery || previousQuery.slice(0, -1) === query;
}

import { skipToken } from '@reduxjs/toolkit/query';

import type { LibraryItemPage } from '@/lib/features/library/libraryItems';
import type { SearchRequest } from '@/lib/features/search/searchDocuments';
import { useCountResultsQuery } from '@/lib/store/libraryListApi';

/**
 * Counts the results of `query` if `firstPage.totalCount` is null. Returns null until they are
 * counted.
 */
export function useResultCount(
  { query, filter }: SearchRequest,
  firstPage: LibraryItemPage | undefined,
): number | null {
  const isUncounted = firstPage?.totalCount === null;
  const { currentData } = useCountResultsQuery(isUncounted ? { query, filter } : skipToken);
  return currentData ?? null;
}

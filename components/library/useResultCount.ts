import { skipToken } from '@reduxjs/toolkit/query';

import type { LibraryItemPage } from '@/lib/features/library/libraryItems';
import type { SearchRequest } from '@/lib/features/search/searchDocuments';
import { useCountResultsQuery } from '@/lib/store/libraryListApi';

/** Counts the results once their `firstPage` has arrived without a count. Null until then. */
export function useResultCount(
  { query, filter }: SearchRequest,
  firstPage: LibraryItemPage | undefined,
): number | null {
  const isUncounted = firstPage?.totalCount === null;
  const { currentData } = useCountResultsQuery(isUncounted ? { query, filter } : skipToken);
  return currentData ?? null;
}

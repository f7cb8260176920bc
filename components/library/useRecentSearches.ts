import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { foldText } from '@/lib/features/search/foldText';
import { searchDocuments } from '@/lib/features/search/searchDocuments';
import { logError } from '@/lib/services/logger';

const MAX_QUERY_COUNT = 6;

export interface RecentSearches {
  queries: readonly string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
}

/**
 * Keeps the latest queries, in memory only. When documents or categories change, a query without
 * results is removed, so the list holds no word of a deleted document or category.
 */
export function useRecentSearches(): RecentSearches {
  const { database, events, logger } = useRuntime();
  const [queries, setQueries] = useState<readonly string[]>([]);

  useEffect(() => {
    async function removeQueryIfUnmatched(query: string): Promise<void> {
      const request = { query, filter: ALL_DOCUMENTS };
      const result = await searchDocuments(database, request, { offset: 0, limit: 1 }).catch(
        (error) => logError(logger, 'checkRecentSearch', error),
      );
      if (result?.documentIds.length) return;
      setQueries((previousQueries) => previousQueries.filter((entry) => entry !== query));
    }
    const checkQueries = (): void => queries.forEach(removeQueryIfUnmatched);

    events.on('documentsChanged', checkQueries);
    events.on('categoriesChanged', checkQueries);
    return () => {
      events.off('documentsChanged', checkQueries);
      events.off('categoriesChanged', checkQueries);
    };
  }, [database, events, logger, queries]);

  return {
    queries,
    addQuery(query) {
      const otherQueries = queries.filter((entry) => foldText(entry) !== foldText(query));
      setQueries([query, ...otherQueries].slice(0, MAX_QUERY_COUNT));
    },
    clearQueries: () => setQueries([]),
  };
}

import { getDocumentCount } from '@/lib/database/libraryFilter';
import { areAllFavorites } from '@/lib/features/library/areAllFavorites';
import { createCancellableReader } from '@/lib/features/library/cancellableReader';
import { createExpiringFilter } from '@/lib/features/library/expiry';
import {
  listLibraryItems,
  listSimilarItems,
  type LibraryItemPage,
} from '@/lib/features/library/libraryItems';
import {
  isSearchView,
  listViewIds,
  type LibraryView,
  type ViewIds,
} from '@/lib/features/library/libraryView';
import { listTotals } from '@/lib/features/library/totals';
import { countResults, type SearchRequest } from '@/lib/features/search/searchDocuments';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import type { Money } from '@/lib/foundation/values/money';

import { createQueryFn, libraryApi } from './libraryApi';

const ITEM_PAGE_OPTIONS = {
  initialPageParam: 0,
  getNextPageParam: (page: LibraryItemPage) => page.nextOffset,
};

export const libraryListApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getDocumentCount: build.query<number, void>({
      queryFn: createQueryFn(({ database }) => getDocumentCount(database)),
      providesTags: ['DocumentList'],
    }),
    getExpiringCount: build.query<number, CalendarDate>({
      queryFn: createQueryFn(({ database }, today) =>
        getDocumentCount(database, createExpiringFilter(today)),
      ),
      providesTags: ['DocumentList'],
    }),
    listLibraryItems: build.infiniteQuery<LibraryItemPage, LibraryView, number>({
      infiniteQueryOptions: ITEM_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { queryArg: view, pageParam: offset }) =>
        listLibraryItems(database, view, offset),
      ),
      providesTags(_result, _error, view) {
        if (isSearchView(view)) return ['DocumentList', 'SearchIndex'];
        return view.sort === 'recentlyOpened' ? ['DocumentList', 'OpenedOrder'] : ['DocumentList'];
      },
      // In seconds. Each keystroke is a cache entry, and the launch's entry waits for the screen.
      keepUnusedDataFor: 10,
    }),
    countResults: build.query<number, SearchRequest>({
      queryFn: createQueryFn(({ database }, request) => countResults(database, request)),
      providesTags: ['DocumentList', 'SearchIndex'],
      keepUnusedDataFor: 0,
    }),
    listViewIds: build.query<ViewIds, LibraryView>({
      queryFn: createQueryFn(({ database }, view, { signal }) =>
        listViewIds(createCancellableReader(database, signal), view),
      ),
      providesTags: ['DocumentList', 'SearchIndex'],
      keepUnusedDataFor: 0,
    }),
    listSimilarItems: build.infiniteQuery<LibraryItemPage, SearchRequest, number>({
      infiniteQueryOptions: ITEM_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { queryArg: request, pageParam: offset }, { signal }) =>
        listSimilarItems(database, request, offset, signal),
      ),
      providesTags: ['DocumentList', 'SearchIndex'],
      // The next keystroke removes the entry, which aborts `signal` and frees the connection.
      keepUnusedDataFor: 0,
    }),
    areAllFavorites: build.query<boolean, readonly string[]>({
      queryFn: createQueryFn(({ database }, documentIds) => areAllFavorites(database, documentIds)),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
    listTotals: build.query<Money[], readonly string[]>({
      queryFn: createQueryFn(({ database }, documentIds) => listTotals(database, documentIds)),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useAreAllFavoritesQuery,
  useCountResultsQuery,
  useGetDocumentCountQuery,
  useGetExpiringCountQuery,
  useListLibraryItemsInfiniteQuery,
  useListTotalsQuery,
  useListViewIdsQuery,
  useListSimilarItemsInfiniteQuery,
} = libraryListApi;

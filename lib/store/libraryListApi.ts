import { areAllFavorites } from '@/lib/features/library/areAllFavorites';
import { getDocumentCount } from '@/lib/features/library/libraryFilter';
import { listLibraryItems, type LibraryItemPage } from '@/lib/features/library/libraryItems';
import {
  isSearchView,
  listDocumentIds,
  type LibraryView,
} from '@/lib/features/library/libraryView';

import { libraryApi } from './libraryApi';

export const libraryListApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getDocumentCount: build.query<number, void>({
      query:
        () =>
        ({ database }) =>
          getDocumentCount(database),
      providesTags: ['DocumentList'],
    }),
    listLibraryItems: build.infiniteQuery<LibraryItemPage, LibraryView, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
      query:
        ({ queryArg: view, pageParam: offset }) =>
        ({ database }) =>
          listLibraryItems(database, view, offset),
      providesTags(_result, _error, view) {
        if (isSearchView(view)) return ['DocumentList', 'SearchIndex'];
        return view.sort === 'recentlyOpened' ? ['DocumentList', 'OpenedOrder'] : ['DocumentList'];
      },
      // In seconds. Each keystroke is a cache entry, and the launch's entry waits for the screen.
      keepUnusedDataFor: 10,
    }),
    listViewIds: build.query<string[], LibraryView>({
      query:
        (view) =>
        async ({ database }) =>
          (await listDocumentIds(database, view)).documentIds,
      providesTags: ['DocumentList', 'SearchIndex'],
      keepUnusedDataFor: 0,
    }),
    areAllFavorites: build.query<boolean, readonly string[]>({
      query:
        (documentIds) =>
        ({ database }) =>
          areAllFavorites(database, documentIds),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useAreAllFavoritesQuery,
  useGetDocumentCountQuery,
  useListLibraryItemsInfiniteQuery,
  useListViewIdsQuery,
} = libraryListApi;

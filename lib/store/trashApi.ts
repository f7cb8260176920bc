import { getTrashCount, listTrashItems, type TrashItemPage } from '@/lib/features/trash/trashItems';

import { libraryApi } from './libraryApi';

export const { useGetTrashCountQuery, useListTrashItemsInfiniteQuery } = libraryApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getTrashCount: build.query<number, void>({
        query:
          () =>
          ({ database }) =>
            getTrashCount(database),
        providesTags: ['DocumentList'],
      }),
      listTrashItems: build.infiniteQuery<TrashItemPage, void, number>({
        infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
        query:
          ({ pageParam: offset }) =>
          ({ database }) =>
            listTrashItems(database, offset),
        providesTags: ['DocumentList', 'TrashTimes'],
      }),
    }),
  },
);

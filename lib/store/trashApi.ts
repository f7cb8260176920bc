import { getTrashCount, listTrashItems, type TrashItemPage } from '@/lib/features/trash/trashItems';

import { createQueryFn, libraryApi } from './libraryApi';

export const { useGetTrashCountQuery, useListTrashItemsInfiniteQuery } = libraryApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getTrashCount: build.query<number, void>({
        queryFn: createQueryFn(({ database }) => getTrashCount(database)),
        providesTags: ['DocumentList'],
      }),
      listTrashItems: build.infiniteQuery<TrashItemPage, void, number>({
        infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
        queryFn: createQueryFn(({ database }, { pageParam: offset }) =>
          listTrashItems(database, offset),
        ),
        providesTags: ['DocumentList', 'TrashTimes'],
      }),
    }),
  },
);

import {
  countWatchItems,
  getWatchItemStatus,
  type WatchItemStatus,
} from '@/lib/features/watch/watchItemSummaries';

import { libraryApi } from './libraryApi';

export const { useGetWatchItemCountQuery, useGetWatchItemStatusQuery } = libraryApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getWatchItemCount: build.query<number, void>({
        query:
          () =>
          ({ database }) =>
            countWatchItems(database),
        providesTags: ['WatchItemList', 'DocumentList'],
      }),
      getWatchItemStatus: build.query<WatchItemStatus | null, string>({
        query:
          (documentId) =>
          ({ database }) =>
            getWatchItemStatus(database, documentId),
        providesTags: (_status, _error, id) => [{ type: 'WatchItem', id }],
      }),
    }),
  },
);

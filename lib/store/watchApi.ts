import { getSyncOptions, type SyncOptions } from '@/lib/features/watch/syncOptions';
import type { WatchItemStatus } from '@/lib/features/watch/watchItem';
import {
  countWatchItems,
  getWatchItemStatus,
  listWatchItemSummaries,
  type WatchItemSummary,
} from '@/lib/features/watch/watchItemSummaries';

import { libraryApi } from './libraryApi';

export const {
  useGetSyncOptionsQuery,
  useGetWatchItemCountQuery,
  useGetWatchItemStatusQuery,
  useListWatchItemsQuery,
} = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncOptions: build.query<SyncOptions | null, string>({
      query:
        (documentId) =>
        ({ database }) =>
          database.runTransaction((transaction) => getSyncOptions(transaction, documentId)),
      providesTags: (_options, _error, id) => [
        'WatchItemList',
        'DocumentList',
        { type: 'Recognition', id },
      ],
    }),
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
      providesTags: (_status, _error, id) => [
        { type: 'WatchItem', id },
        { type: 'Document', id },
      ],
    }),
    listWatchItems: build.query<WatchItemSummary[], void>({
      query:
        () =>
        ({ database }) =>
          listWatchItemSummaries(database),
      providesTags: ['WatchItemList', 'DocumentList'],
    }),
  }),
});

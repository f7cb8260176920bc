import type { Page } from '@/lib/features/pages/page';
import { getPage } from '@/lib/features/pages/pageRows';
import type { DisplayStatus } from '@/lib/features/watch/itemStatus';
import { getSyncOptions, type SyncOptions } from '@/lib/features/watch/syncOptions';
import type { Removal } from '@/lib/features/watch/syncState';
import { listRemovals } from '@/lib/features/watch/syncStateRows';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import {
  countWatchItems,
  getWatchItemStatus,
  listWatchItemSummaries,
  type WatchItemSummary,
} from '@/lib/features/watch/watchItemSummaries';

import { createQueryFn, libraryApi } from './libraryApi';

export interface WatchOverview {
  items: WatchItemSummary[];
  removals: Removal[];
}

function listItemTags(documentId: string): { type: 'WatchItem' | 'Document'; id: string }[] {
  return [
    { type: 'WatchItem', id: documentId },
    { type: 'Document', id: documentId },
  ];
}

export const {
  useGetPageQuery,
  useGetSyncOptionsQuery,
  useGetWatchItemCountQuery,
  useGetWatchItemQuery,
  useGetWatchItemStatusQuery,
  useGetWatchOverviewQuery,
} = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getPage: build.query<Page | null, { documentId: string; pageId: string }>({
      queryFn: createQueryFn(({ database }, { pageId }) => getPage(database, pageId)),
      providesTags: (_page, _error, { documentId, pageId }) => [
        { type: 'Document', id: documentId },
        { type: 'PageRecognition', id: pageId },
      ],
    }),
    getSyncOptions: build.query<SyncOptions | null, string>({
      queryFn: createQueryFn(({ database }, documentId) =>
        database.runTransaction((transaction) => getSyncOptions(transaction, documentId)),
      ),
      providesTags: (_options, _error, id) => [
        'WatchItemList',
        'DocumentList',
        { type: 'Recognition', id },
      ],
    }),
    getWatchItemCount: build.query<number, void>({
      queryFn: createQueryFn(({ database }) => countWatchItems(database)),
      providesTags: ['WatchItemList', 'DocumentList'],
    }),
    getWatchItem: build.query<WatchItem | null, string>({
      queryFn: createQueryFn(({ database }, documentId) => getWatchItem(database, documentId)),
      providesTags: (_item, _error, documentId) => listItemTags(documentId),
    }),
    getWatchItemStatus: build.query<DisplayStatus | null, string>({
      queryFn: createQueryFn(({ database }, documentId) =>
        getWatchItemStatus(database, documentId),
      ),
      providesTags: (_status, _error, documentId) => listItemTags(documentId),
    }),
    getWatchOverview: build.query<WatchOverview, void>({
      queryFn: createQueryFn(({ database }) =>
        database.runTransaction(async (transaction) => ({
          items: await listWatchItemSummaries(transaction),
          removals: await listRemovals(transaction),
        })),
      ),
      providesTags: ['WatchItemList', 'DocumentList'],
    }),
  }),
});

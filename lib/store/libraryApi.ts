import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { CancellationError } from '@/lib/foundation/errors/cancellation';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';

/** An endpoint's `query` returns one of these: `query: (id) => ({ database }) => read(database, id)`. */
type ReadOperation = (runtime: Runtime, signal: AbortSignal) => Promise<unknown>;

const runReadOperation: BaseQueryFn<ReadOperation, unknown, SerializedError> = async (
  operation,
  { endpoint, extra, signal },
) => {
  try {
    return { data: await operation(extra as Runtime, signal) };
  } catch (error) {
    if (!(error instanceof CancellationError)) logError((extra as Runtime).logger, endpoint, error);
    return { error: miniSerializeError(error) };
  }
};

/**
 * Caches reads. Each feature injects its endpoints. Writes are plain feature functions, and their
 * events invalidate these tags: see `invalidateOnEvents`.
 */
export const libraryApi = createApi({
  reducerPath: 'libraryApi',
  baseQuery: runReadOperation,
  tagTypes: [
    // Which documents exist, and their order.
    'DocumentList',
    'OpenedOrder',
    // These three take a document id. Without one, they stand for every document.
    'Document',
    'Recognition',
    'WatchItem',
    // Takes a page id.
    'PageRecognition',
    // The text and codes of any page.
    'SearchIndex',
    'WatchItemList',
    'TrashTimes',
    'Categories',
    'Settings',
    'RecoveredFiles',
  ],
  endpoints: () => ({}),
});

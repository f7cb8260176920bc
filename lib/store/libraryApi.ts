import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { CancellationError } from '@/lib/foundation/errors/cancellation';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';

type QueryResult<Result> = { data: Result } | { error: SerializedError };

/**
 * Creates an endpoint's `queryFn`, which calls `read` with the runtime and the query's argument. A
 * rejection becomes the query's `error`, and is logged unless it is a `CancellationError`.
 */
export function createQueryFn<Argument, Result>(
  read: (runtime: Runtime, argument: Argument, api: BaseQueryApi) => Promise<Result>,
): (argument: Argument, api: BaseQueryApi) => Promise<QueryResult<Result>> {
  return async (argument, api) => {
    const runtime = api.extra as Runtime;
    try {
      return { data: await read(runtime, argument, api) };
    } catch (error) {
      if (!(error instanceof CancellationError)) logError(runtime.logger, api.endpoint, error);
      return { error: miniSerializeError(error) };
    }
  };
}

/**
 * Caches reads. Each feature injects its endpoints. Writes are plain feature functions, and their
 * events invalidate these tags: see `invalidateOnEvents`.
 */
export const libraryApi = createApi({
  reducerPath: 'libraryApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: [
    // Which documents exist, and their order.
    'DocumentList',
    'OpenedOrder',
    // These three take a document id. Without an id, a tag matches every document.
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

import type { Dispatch } from '@reduxjs/toolkit';

import type { LibraryEvents } from '@/lib/foundation/libraryEvents';

import { libraryApi } from './libraryApi';

type Tags = Parameters<typeof libraryApi.util.invalidateTags>[0];

/**
 * Subscribes to `events`, and uses `dispatch` to invalidate the cached queries that each makes
 * stale.
 */
export function invalidateOnEvents(events: LibraryEvents, dispatch: Dispatch): void {
  const invalidateTags = (tags: Tags): void => void dispatch(libraryApi.util.invalidateTags(tags));

  events.on('documentsChanged', ({ documentIds }) =>
    invalidateTags([
      'DocumentList',
      ...documentIds.flatMap((id) => [
        { type: 'Document' as const, id },
        { type: 'Recognition' as const, id },
      ]),
    ]),
  );
  events.on('detailsChanged', ({ documentIds }) =>
    invalidateTags([
      'DocumentList',
      ...documentIds.map((id) => ({ type: 'Document' as const, id })),
    ]),
  );
  events.on('reminderStatusChanged', ({ documentIds }) =>
    invalidateTags(documentIds.map((id) => ({ type: 'Document' as const, id }))),
  );
  events.on('documentOpened', () => invalidateTags(['OpenedOrder']));
  events.on('recognitionChanged', ({ documentId, pageId }) =>
    invalidateTags([
      'SearchIndex',
      { type: 'Recognition', id: documentId },
      { type: 'PageRecognition', id: pageId },
    ]),
  );
  events.on('trashTimesChanged', () => invalidateTags(['TrashTimes']));
  events.on('categoriesChanged', () => invalidateTags(['Categories', 'DocumentList', 'Document']));
  events.on('watchItemsChanged', ({ documentIds }) =>
    invalidateTags([
      'WatchItemList',
      ...documentIds.map((id) => ({ type: 'WatchItem' as const, id })),
    ]),
  );
  events.on('settingsChanged', () => invalidateTags(['Settings']));
  // Resetting, unlike invalidating, also drops the cached content of deleted documents immediately.
  events.on('databaseReplaced', () => dispatch(libraryApi.util.resetApiState()));
}

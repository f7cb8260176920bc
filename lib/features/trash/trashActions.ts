import { commitDeletion } from '@/lib/features/storage/reclaimSpace';
import type { WatchSync } from '@/lib/features/watch/watchSync';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

import { moveToTrash, restoreFromTrash } from './trashRows';

type RestoreDependencies = Dependencies<'database' | 'events' | 'logger'> & {
  watchSync: Pick<WatchSync, 'sendItem'>;
};

/** Moves `documentIds` to Recently Deleted. Unknown ids are ignored. */
export async function trashDocuments(
  dependencies: Dependencies<'clock' | 'database' | 'events' | 'fileStore' | 'logger'>,
  documentIds: readonly string[],
): Promise<void> {
  await commitDeletion(dependencies, (transaction) =>
    moveToTrash(transaction, documentIds, dependencies.clock.getTime()),
  );
  dependencies.events.emit('documentsChanged', { documentIds });
}

/**
 * Restores `documentIds` to the Library, and resends their former watch items through `watchSync`.
 */
export async function restoreDocuments(
  { database, events, logger, watchSync }: RestoreDependencies,
  documentIds: readonly string[],
): Promise<void> {
  const watchItems = await database.runTransaction((transaction) =>
    restoreFromTrash(transaction, documentIds),
  );
  events.emit('documentsChanged', { documentIds });
  for (const item of watchItems) {
    // A failure is only logged: the document is restored, and its card shows whether it has a watch
    // item.
    await watchSync
      .sendItem(item.documentId, item, item.payloadBytes)
      .catch((error) => logError(logger, 'restoreWatchItem', error));
  }
}

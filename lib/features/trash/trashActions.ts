import { commitDeletion } from '@/lib/features/storage/reclaimSpace';
import type { WatchSync } from '@/lib/features/watch/watchSync';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

import { moveToTrash, restoreFromTrash } from './trashRows';

type RestoreDependencies = Dependencies<'clock' | 'database' | 'events' | 'logger'> & {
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
 * `replacedIds` move to Recently Deleted in the same transaction.
 */
export async function restoreDocuments(
  { clock, database, events, logger, watchSync }: RestoreDependencies,
  documentIds: readonly string[],
  replacedIds: readonly string[] = [],
): Promise<void> {
  const watchItems = await database.runTransaction(async (transaction) => {
    await moveToTrash(transaction, replacedIds, clock.getTime());
    return restoreFromTrash(transaction, documentIds);
  });
  events.emit('documentsChanged', { documentIds: [...documentIds, ...replacedIds] });
  for (const item of watchItems) {
    // A failure is only logged: the document is restored, and its card shows whether it has a watch
    // item.
    await watchSync
      .sendItem(item.documentId, item, item.payloadBytes)
      .catch((error) => logError(logger, 'restoreWatchItem', error));
  }
}

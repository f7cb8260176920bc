import type { Dependencies } from '@/lib/foundation/dependencies';
import { clearSearchIndex } from '@/lib/features/search/searchIndex';
import {
  ALL_DIRECTORIES,
  DERIVED_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '@/lib/features/storage/directories';
import { clearWatchItems } from '@/lib/features/watch/clearWatchItems';

const MARKER_PATH = 'delete-all-data.marker';

type EraseDependencies = Dependencies<'database' | 'fileStore' | 'settingsStore' | 'events'>;

async function eraseEverything({
  database,
  fileStore,
  settingsStore,
  events,
}: EraseDependencies): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await clearSearchIndex(transaction);
    await transaction.run('DELETE FROM documents');
    await transaction.execute(
      'DELETE FROM categories; DELETE FROM drafts; DELETE FROM preferences',
    );
    await clearWatchItems(transaction);
  });

  // The library is empty from here on, so one failing step must not skip the others.
  const results = await Promise.allSettled([
    ...ALL_DIRECTORIES.map((directory) => fileStore.delete(directory)),
    fileStore.clearExternalCopies(),
    settingsStore.clear(),
  ]);
  events.emit('allDataDeleted');
  await database.vacuum().finally(() => database.truncateLog());
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** Deletes everything that the app stores. The workers must be stopped. */
export function deleteAllData(
  dependencies: EraseDependencies & Dependencies<'storageMutex'>,
): Promise<void> {
  const { fileStore, storageMutex } = dependencies;

  return storageMutex.runExclusive(async () => {
    // These files can be rebuilt. Deleting them first makes room for the writes on a full phone.
    await fileStore.delete(TEMPORARY_DIRECTORY);
    await fileStore.delete(DERIVED_DIRECTORY);
    try {
      await fileStore.writeBytes(MARKER_PATH, new Uint8Array(0));
      await eraseEverything(dependencies);
    } finally {
      // The marker survives only a kill. After a reported failure the app stays in use, and a
      // marker would make the next launch delete documents that were added since.
      await fileStore.delete(MARKER_PATH);
    }
  });
}

/** Finishes a `deleteAllData` that a kill interrupted. Call it before anything reads the library. */
export async function resumeDeleteAllData(dependencies: EraseDependencies): Promise<void> {
  if (!(await dependencies.fileStore.exists(MARKER_PATH))) return;
  await eraseEverything(dependencies);
  await dependencies.fileStore.delete(MARKER_PATH);
}

import type { Transaction } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';

import { DERIVED_DIRECTORY, EXPORTS_DIRECTORY } from './directories';

type ReclaimDependencies = Dependencies<'database' | 'fileStore' | 'logger'>;

/** Deletes the exports and derived images and truncates the write-ahead log, to free storage. */
async function reclaimSpace({ database, fileStore }: ReclaimDependencies): Promise<void> {
  await fileStore.delete(EXPORTS_DIRECTORY);
  await fileStore.delete(DERIVED_DIRECTORY);
  // A checkpoint can grow the database, so it comes after the deletions.
  await database.truncateLog();
}

/**
 * Commits `deleteRows`. A deletion is written to the write-ahead log first, so it needs free
 * storage: if storage is full, `deleteRows` runs a second time after `reclaimSpace`.
 */
export async function commitDeletion<Result>(
  dependencies: ReclaimDependencies,
  deleteRows: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { database, logger } = dependencies;
  try {
    return await database.runTransaction(deleteRows);
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
    await reclaimSpace(dependencies).catch((cause) => logError(logger, 'reclaimSpace', cause));
    return database.runTransaction(deleteRows);
  }
}

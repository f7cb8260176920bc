import type { Transaction } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

import { selectUnreferencedPaths } from './unreferencedPaths';

export type DeletionDependencies = Dependencies<
  'database' | 'events' | 'fileStore' | 'logger' | 'storageMutex'
>;

/**
 * Records `paths` for deletion. Triggers already record the files of deleted rows. Call it under
 * `storageMutex` before writing a reproducible source file, such as a rendered PDF page: after a
 * kill before the insert of its row, the file is then deleted and not offered as a recovered page.
 */
export async function recordFileDeletions(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  await transaction.run('INSERT INTO file_deletions SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

/** Removes the deletion records of `paths`, so that the files are offered as recovered pages. */
export async function cancelFileDeletions(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  await transaction.run(
    'DELETE FROM file_deletions WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

async function deleteUnreferencedPaths(
  { database, fileStore }: DeletionDependencies,
  paths: readonly string[],
): Promise<void> {
  for (const path of await selectUnreferencedPaths(database, paths)) await fileStore.delete(path);
}

/**
 * Deletes the recorded files that no row refers to. Call it after the transaction that deleted the
 * rows, without holding `storageMutex`. Never rejects: the next call retries the remaining records.
 */
export async function deleteRecordedFiles(dependencies: DeletionDependencies): Promise<void> {
  const { database, events, logger, storageMutex } = dependencies;
  try {
    const recordCount = await storageMutex.runExclusive(async () => {
      const records = await database.query<{ rowId: number; path: string }>(
        'SELECT rowid AS rowId, path FROM file_deletions ORDER BY rowid',
      );
      const lastRecord = records.at(-1);
      if (!lastRecord) return 0;
      await deleteUnreferencedPaths(
        dependencies,
        records.map(({ path }) => path),
      );
      await database.runTransaction((transaction) =>
        transaction.run('DELETE FROM file_deletions WHERE rowid <= ?', [lastRecord.rowId]),
      );
      return records.length;
    });
    if (recordCount > 0) events.emit('filesDeleted');
  } catch (error) {
    logError(logger, 'deleteRecordedFiles', error);
  }
}

/**
 * Deletes those of `paths` that no row refers to, without a write to the database. It is for files
 * that the caller created and that never had a row. It never rejects.
 */
export async function deleteUnreferencedFiles(
  dependencies: DeletionDependencies,
  paths: readonly string[],
): Promise<void> {
  await dependencies.storageMutex
    .runExclusive(() => deleteUnreferencedPaths(dependencies, paths))
    .catch((error) => logError(dependencies.logger, 'deleteUnreferencedFiles', error));
}

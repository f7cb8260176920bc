import { DERIVED_DIRECTORY, TEMPORARY_DIRECTORY } from './directories';
import {
  deleteRecordedFiles,
  deleteUnreferencedFiles,
  type DeletionDependencies,
} from './fileDeletions';

// `storageMutex` and the connection are released between batches, so reads and saves can
// interleave.
export const ORPHAN_BATCH_SIZE = 1000;

/**
 * Deletes the remnants of interrupted operations: temporary files, the files in `file_deletions`,
 * and the derived images of pages without a row. It deletes no unrecorded source file. Call it
 * before the workers start.
 */
export async function deleteOrphanedFiles(dependencies: DeletionDependencies): Promise<void> {
  const { fileStore, storageMutex } = dependencies;
  await storageMutex.runExclusive(() => fileStore.delete(TEMPORARY_DIRECTORY));
  await deleteRecordedFiles(dependencies);
  const pageIds = await fileStore.list(DERIVED_DIRECTORY);
  for (let offset = 0; offset < pageIds.length; offset += ORPHAN_BATCH_SIZE) {
    const batchIds = pageIds.slice(offset, offset + ORPHAN_BATCH_SIZE);
    await deleteUnreferencedFiles(
      dependencies,
      batchIds.map((pageId) => `${DERIVED_DIRECTORY}/${pageId}`),
    );
  }
}

import { DERIVED_DIRECTORY, TEMPORARY_DIRECTORY } from './directories';
import {
  deleteRecordedFiles,
  deleteUnreferencedFiles,
  type DeletionDependencies,
} from './fileDeletions';

// The Library's reads and a save wait for one batch, and not for the check of every file.
export const ORPHAN_BATCH_SIZE = 1000;

/**
 * Deletes what an interrupted operation left behind: temporary files, recorded files, and images
 * derived from a page that has no row. A source file that was not recorded is never deleted.
 * Call it before the workers start.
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

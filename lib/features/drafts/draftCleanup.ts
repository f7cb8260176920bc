import type { Transaction } from '@/lib/database/database';
import type { PageImage } from '@/lib/features/pages/page';
import { getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import type { Dependencies } from '@/lib/foundation/dependencies';

export type CleanupDependencies = DeletionDependencies;

/**
 * Commits `operation`, then deletes the files that only the rows it removed referred to.
 * It rejects only if the transaction does: the next launch deletes what the clean-up leaves.
 */
export async function commitAndCleanUp<Result>(
  dependencies: CleanupDependencies,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { database, storageMutex } = dependencies;
  const result = await storageMutex.runExclusive(() => database.runTransaction(operation));
  await deleteRecordedFiles(dependencies);
  return result;
}

async function deleteStalePageVariants(
  { fileStore }: Dependencies<'fileStore'>,
  page: PageImage,
): Promise<void> {
  const directory = getDerivedDirectory(page.id);
  for (const name of await fileStore.list(directory)) {
    if (!name.startsWith(`${getEditKey(page)}.`)) await fileStore.delete(`${directory}/${name}`);
  }
}

/**
 * Deletes the derived images of every edit other than the one in `pages`. Call it
 * before the commit, so that a kill leaves none behind: a missing image is rendered again on demand.
 */
export async function deleteStaleVariants(
  dependencies: CleanupDependencies,
  pages: readonly PageImage[],
): Promise<void> {
  await dependencies.storageMutex.runExclusive(async () => {
    for (const page of pages) await deleteStalePageVariants(dependencies, page);
  });
}

import type { Transaction } from '@/lib/database/database';
import type { PageImage } from '@/lib/features/pages/page';
import { getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import type { Dependencies } from '@/lib/foundation/dependencies';

/**
 * Commits `operation`, then deletes the files that it left unreferenced. Rejects only if the
 * transaction does: the next launch retries a failed file deletion.
 */
export async function commitAndDeleteFiles<Result>(
  dependencies: DeletionDependencies,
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
 * Deletes the derived images of `pages` that have another edit key. Call it before the commit, so
 * that a kill leaves no stale image. A missing image is rendered again on demand.
 */
export async function deleteStaleVariants(
  dependencies: DeletionDependencies,
  pages: readonly PageImage[],
): Promise<void> {
  await dependencies.storageMutex.runExclusive(async () => {
    for (const page of pages) await deleteStalePageVariants(dependencies, page);
  });
}

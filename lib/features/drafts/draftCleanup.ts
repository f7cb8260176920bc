import { tryTruncateLog, type Transaction } from '@/lib/database/database';
import type { PageImage } from '@/lib/features/pages/page';
import { getDerivedDirectory, listPagePaths } from '@/lib/features/pages/pageFiles';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { Dependencies } from '@/lib/features/runtime/dependencies';
import { deleteUnreferencedFiles } from '@/lib/features/storage/unreferencedFiles';

import type { Draft } from './draft';
import { listDraftPaths } from './draftPaths';
import { deleteDraftFileRows, deleteDraftRows } from './draftRows';

export type CleanupDependencies = Dependencies<'database' | 'fileStore' | 'storageMutex'>;

/**
 * Commits `operation`, then deletes the files that only the draft rows it removed referred to.
 * It rejects only if the transaction does: the next launch deletes what the clean-up leaves.
 */
export async function commitAndCleanUp<Result>(
  dependencies: CleanupDependencies,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { database, storageMutex } = dependencies;
  const { paths, result } = await storageMutex.runExclusive(() =>
    database.runTransaction(async (transaction) => ({
      paths: await listDraftPaths(transaction),
      result: await operation(transaction),
    })),
  );
  await deleteUnreferencedFiles(dependencies, paths);
  await tryTruncateLog(database);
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
 * Deletes the derived images of every rotation and crop other than the one in `pages`. Call it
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

export async function discardDraft(dependencies: CleanupDependencies, draft: Draft): Promise<void> {
  if (draft.documentId !== null) {
    const savedPages = await listPageImages(dependencies.database, draft.documentId);
    await deleteStaleVariants(dependencies, savedPages);
  }
  // Deleting a document deletes its draft's rows, after which only `draft` names the added files.
  const pages = [...draft.pages, ...draft.deletions.flat().map(({ page }) => page)];
  const paths = [...draft.files.map((file) => file.path), ...pages.flatMap(listPagePaths)];
  await commitAndCleanUp(dependencies, (transaction) => deleteDraftRows(transaction, draft.id));
  await deleteUnreferencedFiles(dependencies, paths);
}

/** Deletes the files, and the pages that were already imported from them. */
export function discardDraftFiles(
  dependencies: CleanupDependencies,
  fileIds: readonly string[],
): Promise<void> {
  return commitAndCleanUp(dependencies, (transaction) => deleteDraftFileRows(transaction, fileIds));
}

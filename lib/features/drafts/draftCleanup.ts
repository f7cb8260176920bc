import type { Transaction } from '@/lib/database/database';
import type { PageImage } from '@/lib/features/pages/page';
import { getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { Dependencies } from '@/lib/features/runtime/dependencies';
import { deleteUnreferencedFiles } from '@/lib/features/storage/unreferencedFiles';

import type { Draft } from './draft';
import { listDraftPaths, listPagePaths } from './draftPaths';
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
  await database.truncateLog().catch(() => undefined);
  return result;
}

async function deleteStalePageVariants(
  { fileStore }: Dependencies<'fileStore'>,
  page: PageImage,
): Promise<void> {
  const directory = getDerivedDirectory(page.id);
  for (const { name } of await fileStore.list(directory)) {
    if (!name.startsWith(`${getEditKey(page)}.`)) await fileStore.delete(`${directory}/${name}`);
  }
}

/** Deletes the derived images of rotations and crops that the document's pages no longer have. */
export async function deleteStaleVariants(
  dependencies: CleanupDependencies,
  documentId: string,
): Promise<void> {
  await dependencies.storageMutex
    .runExclusive(async () => {
      for (const page of await listPageImages(dependencies.database, documentId)) {
        await deleteStalePageVariants(dependencies, page);
      }
    })
    .catch(() => undefined);
}

export async function discardDraft(dependencies: CleanupDependencies, draft: Draft): Promise<void> {
  await commitAndCleanUp(dependencies, (transaction) => deleteDraftRows(transaction, draft.id));
  if (draft.documentId === null) return;

  // Deleting a document deletes its draft's rows, after which only `draft` names the added files.
  const pages = [...draft.pages, ...draft.deletions.flat().map(({ page }) => page)];
  await deleteUnreferencedFiles(dependencies, [
    ...draft.files.map((file) => file.path),
    ...pages.flatMap(listPagePaths),
  ]);
  await deleteStaleVariants(dependencies, draft.documentId);
}

/** Deletes the files, and the pages that were already imported from them. */
export function discardDraftFiles(
  dependencies: CleanupDependencies,
  fileIds: readonly string[],
): Promise<void> {
  return commitAndCleanUp(dependencies, (transaction) => deleteDraftFileRows(transaction, fileIds));
}

import type { Transaction } from '@/lib/database/database';
import { isStorageFullError } from '@/lib/features/errors/storageFull';
import { listPagePaths } from '@/lib/features/pages/pageFiles';
import type { Dependencies } from '@/lib/features/runtime/dependencies';
import { runPageErasure } from '@/lib/features/search/searchIndex';
import { EXPORTS_DIRECTORY } from '@/lib/features/storage/directories';
import { reclaimSpace } from '@/lib/features/storage/reclaimSpace';
import { deleteUnreferencedFiles } from '@/lib/features/storage/unreferencedFiles';
import { markVacuumDue, vacuumIfSmall } from '@/lib/features/storage/vacuum';

/** Returns the paths that the deleted rows referred to. */
async function deleteDocumentRows(
  transaction: Transaction,
  documentIds: readonly string[],
): Promise<string[]> {
  const parameters = [JSON.stringify(documentIds)];
  const pages = await transaction.query<{
    id: string;
    sourcePath: string;
    originalPath: string | null;
  }>(
    `SELECT pages.id, source_path AS sourcePath, original_path AS originalPath
     FROM documents JOIN pages ON pages.document_id = documents.id
     WHERE documents.id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  await runPageErasure(transaction, pages.length, () =>
    transaction.run(
      'DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?))',
      parameters,
    ),
  );
  await markVacuumDue(transaction);

  return pages
    .flatMap((page) => [...listPagePaths(page), page.originalPath])
    .filter((path) => path !== null);
}

/** Deletes the documents with their pages, codes, index rows and files. Unknown ids are ignored. */
export async function deleteDocuments(
  dependencies: Dependencies<'database' | 'events' | 'fileStore' | 'storageMutex'>,
  documentIds: readonly string[],
): Promise<void> {
  const { database, events, fileStore } = dependencies;
  const deleteRows = (): Promise<string[]> =>
    database.runTransaction((transaction) => deleteDocumentRows(transaction, documentIds));
  // A deletion is written to the log first, so it needs space before it frees any.
  const paths = await deleteRows().catch(async (error: unknown) => {
    if (!isStorageFullError(error)) throw error;
    await reclaimSpace(dependencies);
    return deleteRows();
  });
  events.emit('documentsChanged', { documentIds });
  // The deletion is committed, so a failed clean-up must not report it as failed.
  await Promise.allSettled([database.truncateLog(), fileStore.delete(EXPORTS_DIRECTORY)]);
  await deleteUnreferencedFiles(dependencies, paths);
  await vacuumIfSmall(database).catch(() => undefined);
}

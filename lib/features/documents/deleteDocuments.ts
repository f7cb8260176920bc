import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import { commitDeletion } from '@/lib/features/storage/reclaimSpace';

/** Permanently deletes the rows and files of `documentIds`. Unknown ids are ignored. */
export async function deleteDocuments(
  dependencies: DeletionDependencies,
  documentIds: readonly string[],
): Promise<void> {
  await commitDeletion(dependencies, (transaction) =>
    transaction.run('DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(documentIds),
    ]),
  );
  dependencies.events.emit('documentsChanged', { documentIds });
  await deleteRecordedFiles(dependencies);
}

import { listPageImages } from '@/lib/features/pages/pageRows';
import { listSourcePaths } from '@/lib/features/storage/directories';
import {
  deleteRecordedFiles,
  deleteUnreferencedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import { commitDeletion } from '@/lib/features/storage/reclaimSpace';
import type { FileStore } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import type { Draft, DraftFile, ImportFailure } from './draft';
import { deleteStaleVariants } from './draftCleanup';
import { removeFiles } from './draftEdits';
import type { DraftHolder } from './draftHolder';
import { deleteDraftRows, isDraftStored } from './draftRows';
import { listPossibleOriginalPaths } from './sourcePaths';

// A marker is an empty file in the store's root, so it can be written on full storage. Its name
// ends with the draft's id.
const MARKER_PREFIX = 'discarded-draft.';

/** Deletes the temporary copies at `uris`. It never rejects. */
export async function deleteIncomingFiles(
  { fileStore, logger }: DeletionDependencies,
  uris: readonly string[],
): Promise<void> {
  for (const uri of uris) {
    await fileStore.deleteIncoming(uri).catch((error) => logError(logger, 'deleteIncoming', error));
  }
}

/**
 * Deletes the part of `files` that no trigger records: paths that never had a row, and incoming
 * copies.
 */
async function deleteUnrecordedFiles(
  dependencies: DeletionDependencies,
  files: readonly DraftFile[],
): Promise<void> {
  await deleteUnreferencedFiles(
    dependencies,
    files.map((file) => file.path),
  );
  await deleteIncomingFiles(
    dependencies,
    files.flatMap((file) => file.incomingUri ?? []),
  );
}

/**
 * Deletes the unreferenced pages that were rendered from the files of `draft` before a database
 * loss.
 */
async function deleteRenderedPages(
  dependencies: DeletionDependencies,
  draft: Draft,
): Promise<void> {
  const filePaths = new Set(draft.files.map((file) => file.path));
  const sourcePaths = await listSourcePaths(dependencies.fileStore);
  await deleteUnreferencedFiles(
    dependencies,
    sourcePaths.filter((path) =>
      listPossibleOriginalPaths(path).some((originalPath) => filePaths.has(originalPath)),
    ),
  );
}

async function deleteStoredDraft(
  dependencies: DeletionDependencies,
  draftId: string,
): Promise<void> {
  if (!(await isDraftStored(dependencies.database, draftId))) return;
  await commitDeletion(dependencies, (transaction) => deleteDraftRows(transaction, draftId));
  await deleteRecordedFiles(dependencies);
}

/**
 * Deletes `draft` and the files that only it uses. If the database write fails, a marker file
 * defers the deletion to `finishDiscard`. Rejects only if both writes fail, and `draft` is then
 * unchanged.
 */
export async function discardDraft(
  dependencies: DeletionDependencies,
  draft: Draft,
): Promise<void> {
  const { database, fileStore, logger } = dependencies;
  if (draft.documentId !== null) {
    await deleteStaleVariants(dependencies, await listPageImages(database, draft.documentId));
  }
  if (draft.isRecovered) await deleteRenderedPages(dependencies, draft);
  await deleteStoredDraft(dependencies, draft.id).catch((error) => {
    logError(logger, 'deleteStoredDraft', error);
    return fileStore.writeBytes(MARKER_PREFIX + draft.id, new Uint8Array(0));
  });
  await deleteUnrecordedFiles(dependencies, draft.files);
}

/** Lists the ids of the drafts that have a discard marker. */
export async function listDiscardedDraftIds(fileStore: FileStore): Promise<string[]> {
  return (await fileStore.list(''))
    .filter((name) => name.startsWith(MARKER_PREFIX))
    .map((name) => name.slice(MARKER_PREFIX.length));
}

export async function finishDiscard(
  dependencies: DeletionDependencies,
  draftId: string,
): Promise<void> {
  await deleteStoredDraft(dependencies, draftId);
  await dependencies.fileStore.delete(MARKER_PREFIX + draftId);
}

/**
 * Removes `files` and their pages from the draft of `holder`, appends `failures`, and deletes the
 * files that become unreferenced.
 */
export async function discardFiles(
  dependencies: DeletionDependencies,
  holder: DraftHolder,
  files: readonly DraftFile[],
  failures: readonly ImportFailure[] = [],
): Promise<void> {
  if (!holder.getDraft()) return;
  holder.updateDraft((draft) => ({
    ...removeFiles(draft, new Set(files.map((file) => file.id))),
    failures: [...draft.failures, ...failures],
  }));
  await holder.storeDraft();
  await deleteRecordedFiles(dependencies);
  await deleteUnrecordedFiles(dependencies, files);
}

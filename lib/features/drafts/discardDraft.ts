import { listPageImages } from '@/lib/features/pages/pageRows';
import { listSourcePaths } from '@/lib/features/storage/directories';
import { deleteRecordedFiles, deleteUnreferencedFiles } from '@/lib/features/storage/fileDeletions';
import { commitDeletion } from '@/lib/features/storage/reclaimSpace';
import type { FileStore } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import type { Draft, DraftFile, ImportFailure } from './draft';
import { deleteStaleVariants, type CleanupDependencies } from './draftCleanup';
import { removeFiles } from './draftEdits';
import type { DraftHolder } from './draftHolder';
import { deleteDraftRows, isDraftStored } from './draftRows';
import { listPossibleOriginalPaths } from './sourcePaths';

// An empty file in the store's root, which needs no room. The rest of its name is a draft's id.
const MARKER_PREFIX = 'discarded-draft.';

/** Deletes the temporary copies at `uris`. It never rejects. */
export async function deleteIncomingFiles(
  { fileStore, logger }: CleanupDependencies,
  uris: readonly string[],
): Promise<void> {
  for (const uri of uris) {
    await fileStore.deleteIncoming(uri).catch((error) => logError(logger, 'deleteIncoming', error));
  }
}

/** Deletes what no trigger has recorded: a file that never had a row, or is still incoming. */
async function deleteUnrecordedFiles(
  dependencies: CleanupDependencies,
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

/** A recovered PDF or TIFF can have pages beside it that were rendered before the database was lost. */
async function deleteRenderedPages(dependencies: CleanupDependencies, draft: Draft): Promise<void> {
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
  dependencies: CleanupDependencies,
  draftId: string,
): Promise<void> {
  if (!(await isDraftStored(dependencies.database, draftId))) return;
  await commitDeletion(dependencies, (transaction) => deleteDraftRows(transaction, draftId));
  await deleteRecordedFiles(dependencies);
}

/**
 * Deletes the draft and the files that only it uses. If the database cannot be written, a marker
 * leaves that to `finishDiscard`. It rejects only if neither can be, and the draft is then intact.
 */
export async function discardDraft(dependencies: CleanupDependencies, draft: Draft): Promise<void> {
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

/** Lists the drafts that were discarded and can still have rows. */
export async function listDiscardedDraftIds(fileStore: FileStore): Promise<string[]> {
  return (await fileStore.list(''))
    .filter((name) => name.startsWith(MARKER_PREFIX))
    .map((name) => name.slice(MARKER_PREFIX.length));
}

export async function finishDiscard(
  dependencies: CleanupDependencies,
  draftId: string,
): Promise<void> {
  await deleteStoredDraft(dependencies, draftId);
  await dependencies.fileStore.delete(MARKER_PREFIX + draftId);
}

/** Removes `files` and their pages from the draft, adds `failures`, and deletes what is unused. */
export async function discardFiles(
  dependencies: CleanupDependencies,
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

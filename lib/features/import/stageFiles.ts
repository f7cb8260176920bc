import type { Draft, DraftFile } from '@/lib/features/drafts/draft';
import { insertDraftFiles } from '@/lib/features/drafts/draftRows';
import { isStorageFullError } from '@/lib/features/errors/storageFull';
import type { Dependencies } from '@/lib/features/runtime/dependencies';
import { SOURCES_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { IncomingFile } from '@/lib/services/fileStore';

import { detectFileFormat } from './fileFormat';
import { FileRefusedError, type Refusal, type RefusalCause } from './refusal';

export type ImportSource = 'camera' | 'files';

export type StageDependencies = Dependencies<
  'database' | 'fileStore' | 'idGenerator' | 'storageMutex'
>;

interface StagingResult {
  files: DraftFile[];
  refusals: Refusal[];
}

function getRefusalCause(error: unknown): RefusalCause {
  if (error instanceof FileRefusedError) return error.refusalCause;
  return isStorageFullError(error) ? 'storageFull' : 'unavailable';
}

async function stageFile(
  { fileStore, idGenerator }: StageDependencies,
  { uri, name }: IncomingFile,
  source: ImportSource,
): Promise<DraftFile> {
  const id = idGenerator.createId();
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${id}`;
  try {
    await fileStore.moveIn(uri, temporaryPath);
    const format = await detectFileFormat(fileStore, temporaryPath);
    const path = `${SOURCES_DIRECTORY}/${id}.${format}`;
    await fileStore.move(temporaryPath, path);
    const fileType = format === 'pdf' ? 'pdf' : 'image';
    const sourceType = source === 'camera' ? 'scan' : fileType;
    return { id, name, path, sourceType, pageCount: null, importedPageCount: 0 };
  } catch (error) {
    await fileStore.delete(temporaryPath).catch(() => undefined);
    throw error;
  }
}

/**
 * Moves `incomingFiles` into the store and records them as pending files of the draft, so that they
 * survive a restart before any page is rendered. `getDraft` returns null once the draft is closed.
 * It never rejects: each failure becomes a refusal.
 */
export function stageFiles(
  dependencies: StageDependencies,
  getDraft: () => Draft | null,
  incomingFiles: readonly IncomingFile[],
  source: ImportSource,
): Promise<StagingResult> {
  const { database, fileStore, storageMutex } = dependencies;
  return storageMutex.runExclusive(async () => {
    const files: DraftFile[] = [];
    const refusals: Refusal[] = [];
    for (const incomingFile of incomingFiles) {
      try {
        files.push(await stageFile(dependencies, incomingFile, source));
      } catch (error) {
        refusals.push({ fileName: incomingFile.name, cause: getRefusalCause(error) });
      }
    }

    const draft = getDraft();
    if (draft && files.length > 0) {
      try {
        await database.runTransaction((transaction) => insertDraftFiles(transaction, draft, files));
        return { files, refusals };
      } catch (error) {
        const cause = getRefusalCause(error);
        refusals.push(...files.map((file) => ({ fileName: file.name, cause })));
      }
    }
    for (const file of files) await fileStore.delete(file.path).catch(() => undefined);
    return { files: [], refusals };
  });
}

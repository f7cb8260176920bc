import type { Draft, DraftFile } from '@/lib/features/drafts/draft';
import { insertDraftFiles } from '@/lib/features/drafts/draftRows';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { SOURCES_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { FileStore, IncomingFile } from '@/lib/services/fileStore';

import { detectFileFormat } from './fileFormat';
import { FileRefusedError, type Refusal } from './refusal';

export type ImportSource = 'camera' | 'files';

export type StageDependencies = Dependencies<
  'database' | 'fileStore' | 'idGenerator' | 'logger' | 'storageMutex' | 'events'
>;

/** A file that no draft refers to yet. */
export interface UnstagedFile extends IncomingFile {
  source: ImportSource;
  /** Set once the file has left `uri` for the store. */
  storedPath?: string;
}

export interface StagingResult {
  files: DraftFile[];
  refusals: Refusal[];
  /** The files of a batch that could not be stored. They are intact and can be staged again. */
  deferredFiles: UnstagedFile[];
}

export function listStoredPaths(files: readonly UnstagedFile[]): string[] {
  return files.flatMap((file) => file.storedPath ?? []);
}

async function deleteStoredFiles(fileStore: FileStore, files: UnstagedFile[]): Promise<void> {
  for (const path of listStoredPaths(files)) await fileStore.delete(path).catch(() => undefined);
}

/** Updates `file.storedPath` after each move, so that a failure loses track of no file. */
async function stageFile(
  { fileStore, idGenerator }: StageDependencies,
  file: UnstagedFile,
): Promise<DraftFile> {
  const id = idGenerator.createId();
  if (file.storedPath === undefined) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${id}`;
    await fileStore.moveIn(file.uri, temporaryPath);
    file.storedPath = temporaryPath;
  }
  const format = await detectFileFormat(fileStore, file.storedPath);
  const path = `${SOURCES_DIRECTORY}/${id}.${format}`;
  await fileStore.move(file.storedPath, path);
  file.storedPath = path;

  const fileType = format === 'pdf' ? 'pdf' : 'image';
  const sourceType = file.source === 'camera' ? 'scan' : fileType;
  return { id, name: file.name, path, sourceType, pageCount: null, importedPageCount: 0 };
}

/**
 * Moves `unstagedFiles` into the store and records them as pending files of the draft, so that they
 * survive a restart before any page is rendered. `getDraft` returns null once the draft is closed.
 * It never rejects: a bad file becomes a refusal, and a failed write defers all the other files.
 */
export function stageFiles(
  dependencies: StageDependencies,
  getDraft: () => Draft | null,
  unstagedFiles: readonly UnstagedFile[],
): Promise<StagingResult> {
  const { database, fileStore, storageMutex } = dependencies;
  const batch = new Set(unstagedFiles.map((file) => ({ ...file })));
  const refusals: Refusal[] = [];

  async function stageBatch(): Promise<DraftFile[]> {
    const files: DraftFile[] = [];
    for (const file of batch) {
      try {
        files.push(await stageFile(dependencies, file));
      } catch (error) {
        if (isStorageFullError(error)) throw error;
        const cause = error instanceof FileRefusedError ? error.refusalCause : 'unavailable';
        refusals.push({ fileName: file.name, cause });
        batch.delete(file);
        await deleteStoredFiles(fileStore, [file]);
      }
    }
    const draft = getDraft();
    if (draft && files.length > 0) {
      await database.runTransaction((transaction) => insertDraftFiles(transaction, draft, files));
    }
    return files;
  }

  return storageMutex.runExclusive(async () => {
    const result = await stageBatch().then(
      (files) => ({ files, refusals, deferredFiles: [] }),
      () => ({ files: [], refusals, deferredFiles: [...batch] }),
    );
    if (getDraft()) return result;
    await deleteStoredFiles(fileStore, [...batch]);
    return { files: [], refusals, deferredFiles: [] };
  });
}

import { deleteIncomingFiles } from '@/lib/features/drafts/discardDraft';
import type {
  Draft,
  DraftFile,
  ImportFailure,
  ImportFailureCause,
} from '@/lib/features/drafts/draft';
import type { DraftHolder } from '@/lib/features/drafts/draftHolder';
import { ImportError, MAX_FILE_BYTE_COUNT } from '@/lib/features/drafts/importError';
import { createSourcePath } from '@/lib/features/drafts/sourcePaths';
import type { DeletionDependencies } from '@/lib/features/storage/fileDeletions';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import type { FileStore, IncomingFile } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import { detectFileFormat, type FileFormat } from './fileFormat';

export type ImportSource = 'camera' | 'files';

export type IncomingDependencies = DeletionDependencies &
  Dependencies<'checksum' | 'clock' | 'idGenerator'>;

type AcceptedFile = IncomingFile & { format: FileFormat };

/** Returns false if the temporary copy at `uri` was already moved, or the system deleted it. */
export function hasIncomingFile(fileStore: FileStore, uri: string): Promise<boolean> {
  return fileStore.openIncoming(uri).then(
    (reader) => reader.close().then(() => true),
    // `openIncoming` rejects for a missing file.
    () => false,
  );
}

async function writeDeferredCopy({ deferredCopy }: IncomingFile): Promise<void> {
  if (!deferredCopy) return;
  if (deferredCopy.byteCount > MAX_FILE_BYTE_COUNT) throw new ImportError('tooManyBytes');
  await deferredCopy.write();
}

function getFailureCause({ logger }: IncomingDependencies, error: unknown): ImportFailureCause {
  if (error instanceof ImportError) return error.failureCause;
  logError(logger, 'readIncomingFile', error);
  return isStorageFullError(error) ? 'storageFull' : 'unavailable';
}

function appendFiles(
  { clock, idGenerator }: IncomingDependencies,
  draft: Draft,
  acceptedFiles: readonly AcceptedFile[],
  source: ImportSource,
): DraftFile[] {
  const batch = {
    addedAt: clock.getTime(),
    isScan: source === 'camera',
    documentId: draft.documentId ?? draft.id,
  };
  const files = [...draft.files];
  for (const { uri, name, format } of acceptedFiles) {
    if (files.some((file) => file.incomingUri === uri)) continue;
    const id = idGenerator.createId();
    const fileType = format === 'pdf' ? 'pdf' : 'image';
    files.push({
      id,
      name,
      path: createSourcePath({ ...batch, id, index: files.length, extension: format }),
      incomingUri: uri,
      sourceType: batch.isScan ? 'scan' : fileType,
      pageCount: null,
      importedPageCount: 0,
    });
  }
  return files;
}

/**
 * Adds `incomingFiles` to the draft of `holder` as pending files or failures, and stores the draft.
 * No file is moved before that write, so an import can resume with every file after a kill.
 */
export async function addIncomingFiles(
  dependencies: IncomingDependencies,
  holder: DraftHolder,
  incomingFiles: readonly IncomingFile[],
  source: ImportSource,
): Promise<void> {
  const acceptedFiles: AcceptedFile[] = [];
  const failures: ImportFailure[] = [];
  const rejectedUris: string[] = [];
  for (const file of incomingFiles) {
    try {
      await writeDeferredCopy(file);
      const format = await detectFileFormat(dependencies, file.uri);
      acceptedFiles.push({ ...file, format });
    } catch (error) {
      failures.push({ fileName: file.name, cause: getFailureCause(dependencies, error) });
      rejectedUris.push(file.uri);
    }
  }

  const unusedUris = holder.getDraft() ? rejectedUris : incomingFiles.map((file) => file.uri);
  holder.updateDraft((draft) => ({
    ...draft,
    files: appendFiles(dependencies, draft, acceptedFiles, source),
    failures: [...draft.failures, ...failures],
  }));
  await holder.storeDraft();
  await deleteIncomingFiles(dependencies, unusedUris);
}

import { deleteIncomingFiles, discardFiles } from '@/lib/features/drafts/discardDraft';
import {
  listPendingFiles,
  type Draft,
  type DraftFile,
  type DraftPage,
} from '@/lib/features/drafts/draft';
import { appendImportedPage, replaceFile } from '@/lib/features/drafts/draftEdits';
import type { DraftHolder } from '@/lib/features/drafts/draftHolder';
import { insertImportedPage } from '@/lib/features/drafts/draftRows';
import { ImportError, MAX_PAGE_COUNT } from '@/lib/features/drafts/importError';
import { isRecoveredFile, skipRecoveredFile } from '@/lib/features/drafts/recoveredFiles';
import { getRenderedPagePath } from '@/lib/features/drafts/sourcePaths';
import { NO_EDITS } from '@/lib/features/pages/page';
import { ensureVariant, getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { deleteUnreferencedFiles, recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';

import { hasIncomingFile, type IncomingDependencies } from './addIncomingFiles';
import { correctPhoto, isCorrectableFile, type CorrectionDependencies } from './correctPhoto';
import {
  openPageSource,
  type PageSource,
  type PageSourceDependencies,
  type SourcePage,
} from './pageSource';
import { canSkipPass, skipPass } from './skipPass';

export type ImportDependencies = IncomingDependencies &
  PageSourceDependencies &
  CorrectionDependencies;

/**
 * Returns the draft of `holder`, or null if it was closed or `fileId` was removed, which cancels
 * that file's import.
 */
function getDraftOfFile(holder: DraftHolder, fileId: string): Draft | null {
  const draft = holder.getDraft();
  return draft?.files.some((file) => file.id === fileId) ? draft : null;
}

/**
 * Returns the next pending file of `draft`. Incoming files come first, because the system can
 * delete a temporary copy.
 */
function getNextFile(draft: Draft | null): DraftFile | undefined {
  const files = draft ? listPendingFiles(draft) : [];
  return files.find((file) => file.incomingUri !== null) ?? files[0];
}

/**
 * Returns the file of `draft` that a running import is correcting: it is stored, and has no page
 * yet.
 */
export function findPendingPhoto(draft: Draft): DraftFile | null {
  const file = getNextFile(draft);
  return file?.incomingUri === null && isCorrectableFile(draft, file) ? file : null;
}

/** Awaits `operation`, and rethrows its error as an `ImportError` unless storage is full. */
function rethrowAsImportError<Result>(
  { logger }: ImportDependencies,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((error) => {
    if (error instanceof ImportError || isStorageFullError(error)) throw error;
    logError(logger, 'readImportedFile', error);
    throw new ImportError('damaged');
  });
}

/**
 * Moves `incomingUri` to `file.path` without a database write. A file that was moved before a
 * restart is only marked as moved.
 */
function moveFileToStore(
  { fileStore, storageMutex }: ImportDependencies,
  holder: DraftHolder,
  file: DraftFile,
  incomingUri: string,
): Promise<void> {
  return storageMutex.runExclusive(async () => {
    if (!getDraftOfFile(holder, file.id)) return;
    if (!(await fileStore.exists(file.path))) {
      if (!(await hasIncomingFile(fileStore, incomingUri))) throw new ImportError('expired');
      await fileStore.moveIn(incomingUri, file.path);
    }
    holder.updateDraft((draft) => replaceFile(draft, { ...file, incomingUri: null }));
  });
}

/**
 * Stores the last imported page of `file`, at index `file.importedPageCount - 1`, with its
 * thumbnail.
 */
async function storePage(
  dependencies: ImportDependencies,
  holder: DraftHolder,
  file: DraftFile,
  { size, renderedUri, ...content }: SourcePage,
): Promise<void> {
  const { database, fileStore, idGenerator, storageMutex } = dependencies;
  const pageIndex = file.importedPageCount - 1;
  let page: DraftPage = {
    id: idGenerator.createId(),
    sourcePath: renderedUri === null ? file.path : getRenderedPagePath(file.path, pageIndex),
    sourceWidth: size.width,
    sourceHeight: size.height,
    ...NO_EDITS,
    origin: { fileId: file.id, pageIndex },
  };
  const initialDraft = holder.getDraft();
  const isPhoto = initialDraft !== null && isCorrectableFile(initialDraft, file);
  const renderedPaths = renderedUri === null ? [] : [page.sourcePath];

  let isStored = false;
  try {
    await storageMutex.runExclusive(async () => {
      if (renderedUri !== null) {
        await database.runTransaction((transaction) =>
          recordFileDeletions(transaction, renderedPaths),
        );
        await fileStore.moveIn(renderedUri, page.sourcePath);
      }
      if (isPhoto) page = await correctPhoto(dependencies, page);
      await rethrowAsImportError(dependencies, ensureVariant(dependencies, page, 'thumbnail'));
      isStored = await database.runTransaction(async (transaction) => {
        const draft = getDraftOfFile(holder, file.id);
        if (draft) await insertImportedPage(transaction, draft, file, page, content);
        return draft !== null;
      });
    });
  } finally {
    if (!isStored) {
      await deleteUnreferencedFiles(dependencies, [...renderedPaths, getDerivedDirectory(page.id)]);
      if (renderedUri !== null) await deleteIncomingFiles(dependencies, [renderedUri]);
    }
  }
  if (getDraftOfFile(holder, file.id)) {
    holder.updateDraft((draft) => appendImportedPage(draft, file, page));
  }
}

/** Imports the page at index `file.importedPageCount - 1` of `source`. */
async function importPage(
  dependencies: ImportDependencies,
  holder: DraftHolder,
  file: DraftFile,
  source: PageSource,
): Promise<void> {
  try {
    const page = await rethrowAsImportError(
      dependencies,
      source.readPage(file.importedPageCount - 1),
    );
    await storePage(dependencies, holder, file, page);
  } catch (error) {
    const draft = getDraftOfFile(holder, file.id);
    if (!(error instanceof ImportError) || !draft || !canSkipPass(draft, file)) throw error;
    await skipPass(dependencies, holder, file, error.failureCause);
  }
}

async function importPages(
  dependencies: ImportDependencies,
  holder: DraftHolder,
  file: DraftFile,
): Promise<void> {
  const source = await rethrowAsImportError(dependencies, openPageSource(dependencies, file));
  try {
    const { pageCount } = source;
    if (pageCount > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
    if (pageCount <= file.importedPageCount) throw new ImportError('damaged');

    for (let pageIndex = file.importedPageCount; pageIndex < pageCount; pageIndex++) {
      if (getNextFile(holder.getDraft())?.id !== file.id) return;
      const updatedFile = { ...file, pageCount, importedPageCount: pageIndex + 1 };
      await importPage(dependencies, holder, updatedFile, source);
    }
  } finally {
    await source.close();
  }
}

/**
 * Imports the pending files of `holder` page by page, including files that are added meanwhile. An
 * unreadable file is removed with its pages, unless it was recovered. Rejects if a write fails; the
 * files then stay pending, and the next call resumes at the first missing page.
 */
export async function importPendingFiles(
  dependencies: ImportDependencies,
  holder: DraftHolder,
): Promise<void> {
  for (let file = getNextFile(holder.getDraft()); file; file = getNextFile(holder.getDraft())) {
    try {
      if (file.incomingUri === null) await importPages(dependencies, holder, file);
      else await moveFileToStore(dependencies, holder, file, file.incomingUri);
    } catch (error) {
      const draft = getDraftOfFile(holder, file.id);
      if (!draft) continue;
      if (!(error instanceof ImportError)) throw error;
      const failure = { fileName: file.name, cause: error.failureCause };
      if (isRecoveredFile(draft, file))
        await skipRecoveredFile(dependencies, holder, file, failure);
      else await discardFiles(dependencies, holder, [file], [failure]);
    }
  }
}

import {
  listPendingFiles,
  type Draft,
  type DraftFile,
  type DraftPage,
} from '@/lib/features/drafts/draft';
import { discardDraftFiles } from '@/lib/features/drafts/draftCleanup';
import { insertImportedPage } from '@/lib/features/drafts/draftRows';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { ensureVariant, listPagePaths } from '@/lib/features/pages/pageFiles';
import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import { deleteUnreferencedFiles } from '@/lib/features/storage/fileDeletions';

import { openPageSource, type PageSourceDependencies, type SourcePage } from './pageSource';
import { FileRefusedError, MAX_PAGE_COUNT, type Refusal } from './refusal';
import type { StageDependencies } from './stageFiles';

export type ImportDependencies = StageDependencies & PageSourceDependencies;

/** Holds the draft in memory. Removing a file from the draft cancels that file's import. */
export interface ImportTarget {
  /** Returns null once the draft is closed. */
  getDraft(): Draft | null;
  /** Must apply `appendImportedPage`. */
  onPageImported(file: DraftFile, page: DraftPage): void;
  /** Must apply `removeFiles`. */
  onFileRefused(fileId: string, refusal: Refusal): void;
}

function getDraftOfFile(target: ImportTarget, fileId: string): Draft | null {
  const draft = target.getDraft();
  return draft?.files.some((file) => file.id === fileId) ? draft : null;
}

/** Blames a failed read on the file. A failed write says nothing about it, and must not drop it. */
function refuseAsDamaged(error: unknown): never {
  if (error instanceof FileRefusedError || isStorageFullError(error)) throw error;
  throw new FileRefusedError('damaged');
}

/** Stores the page with its thumbnail. `file` already counts the page as imported. */
async function storePage(
  dependencies: ImportDependencies,
  target: ImportTarget,
  file: DraftFile,
  { size, renderedUri, textLayer }: SourcePage,
): Promise<void> {
  const { database, fileStore, idGenerator, storageMutex } = dependencies;
  const id = idGenerator.createId();
  const page: DraftPage = {
    id,
    sourcePath: renderedUri === null ? file.path : `${SOURCES_DIRECTORY}/${id}.jpg`,
    sourceWidth: size.width,
    sourceHeight: size.height,
    rotation: 0,
    crop: null,
    origin: { fileId: file.id, pageIndex: file.importedPageCount - 1 },
  };

  let isStored = false;
  try {
    await storageMutex.runExclusive(async () => {
      if (renderedUri !== null) await fileStore.moveIn(renderedUri, page.sourcePath);
      await ensureVariant(dependencies, page, 'thumbnail').catch(refuseAsDamaged);
      const draft = getDraftOfFile(target, file.id);
      if (!draft) return;
      await database.runTransaction((transaction) =>
        insertImportedPage(transaction, draft.id, file, page, textLayer),
      );
      isStored = true;
    });
  } finally {
    if (!isStored) await deleteUnreferencedFiles(dependencies, listPagePaths(page));
  }
  if (getDraftOfFile(target, file.id)) target.onPageImported(file, page);
}

async function importFile(
  dependencies: ImportDependencies,
  target: ImportTarget,
  file: DraftFile,
): Promise<void> {
  const source = await openPageSource(dependencies, file).catch(refuseAsDamaged);
  try {
    const { pageCount } = source;
    if (pageCount > MAX_PAGE_COUNT) throw new FileRefusedError('tooManyPages');
    if (pageCount <= file.importedPageCount) throw new FileRefusedError('damaged');

    for (let pageIndex = file.importedPageCount; pageIndex < pageCount; pageIndex++) {
      if (!getDraftOfFile(target, file.id)) return;
      const updatedFile = { ...file, pageCount, importedPageCount: pageIndex + 1 };
      const sourcePage = await source.readPage(pageIndex).catch(refuseAsDamaged);
      await storePage(dependencies, target, updatedFile, sourcePage);
    }
  } finally {
    await source.close();
  }
}

function getNextFile(target: ImportTarget): DraftFile | undefined {
  const draft = target.getDraft();
  return draft ? listPendingFiles(draft)[0] : undefined;
}

/**
 * Imports the draft's pending files one page at a time, including files that are staged meanwhile.
 * A file that cannot be read is removed with its pages. It rejects if a write fails; the files then
 * stay pending, and the next call resumes at the first missing page.
 */
export async function importPendingFiles(
  dependencies: ImportDependencies,
  target: ImportTarget,
): Promise<void> {
  for (let file = getNextFile(target); file; file = getNextFile(target)) {
    try {
      await importFile(dependencies, target, file);
    } catch (error) {
      if (!getDraftOfFile(target, file.id)) continue;
      if (!(error instanceof FileRefusedError)) throw error;
      target.onFileRefused(file.id, { fileName: file.name, cause: error.refusalCause });
      await discardDraftFiles(dependencies, [file.id]);
    }
  }
}

import { getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { retryRecognition } from '@/lib/features/recognition/recognitionStatus';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import { selectUnreferencedPaths } from '@/lib/features/storage/unreferencedPaths';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import type { ZipEntry } from '@/lib/foundation/zip/zipDirectory';
import { extractZipEntry } from '@/lib/foundation/zip/zipEntry';
import { logError } from '@/lib/services/logger';

import type { ArchivedDocument, BackupArchive } from './backupArchive';
import type { ProgressReporter } from './backupProgress';
import { listRecordPaths } from './libraryRecords';
import { skipDamagedEntry } from './omissions';

export const RESTORE_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;
const PARTIAL_FILE_PATH = `${RESTORE_DIRECTORY}/partial`;

// A lower bound: a record is written to the log, and then to the database.
const DATABASE_BYTES_PER_JSON_BYTE = 2;

export type FileDependencies = Dependencies<
  'database' | 'events' | 'fileStore' | 'imageProcessor' | 'logger' | 'pdfRenderer'
>;

export interface FileResult {
  /** The source files that neither the store nor the archive has intact. */
  missingPaths: ReadonlySet<string>;
  /** The number of missing or damaged files that were replaced for documents already in the library. */
  repairedFileCount: number;
}

interface Extraction {
  path: string;
  /** Two copies of a document share a source file, which each has an entry for. */
  entries: ZipEntry[];
  byteCount: number;
  /** True if a row refers to `path`. */
  isRepair: boolean;
  /** True if the store has no file at `path`. */
  isNew: boolean;
}

async function canDecodeFile(
  { fileStore, imageProcessor, logger, pdfRenderer }: FileDependencies,
  path: string,
): Promise<boolean> {
  const uri = fileStore.getUri(path);
  try {
    if (path.endsWith('.pdf')) {
      const result = await pdfRenderer.openPdf(uri);
      if (result.status !== 'open') return false;
      await result.pdf.close();
    } else await imageProcessor.getImageSize(uri);
    return true;
  } catch (error) {
    logError(logger, 'decodeSourceFile', error);
    return false;
  }
}

/**
 * True if the stored file at `path` is shorter than `archivedByteCount`, or longer and undecodable.
 * Source files are immutable, so a longer file that decodes is intact, and the archived one is
 * truncated.
 */
async function isStoredFileDamaged(
  dependencies: FileDependencies,
  path: string,
  archivedByteCount: number,
): Promise<boolean> {
  const byteCount = await dependencies.fileStore.getByteCount(path);
  if (byteCount <= archivedByteCount) return byteCount < archivedByteCount;
  return !(await canDecodeFile(dependencies, path));
}

function groupEntriesByPath(archive: BackupArchive): Map<string, ZipEntry[]> {
  const entriesByPath = new Map<string, ZipEntry[]>();
  for (const document of archive.documents) {
    for (const path of listRecordPaths(document)) {
      const entries = entriesByPath.get(path) ?? [];
      const entry = archive.findFileEntry(document, path);
      entriesByPath.set(path, entry ? [...entries, entry] : entries);
    }
  }
  return entriesByPath;
}

/**
 * Lists the files of `archive` that the store lacks intact, and that `restoredDocuments` or a
 * stored row refer to.
 */
async function planExtractions(
  dependencies: FileDependencies,
  archive: BackupArchive,
  restoredDocuments: readonly ArchivedDocument[],
  reportProgress: ProgressReporter,
): Promise<Extraction[]> {
  const { database, fileStore } = dependencies;
  const entriesByPath = groupEntriesByPath(archive);
  const restoredPaths = new Set(restoredDocuments.flatMap(listRecordPaths));
  const unreferencedPaths = new Set(
    await selectUnreferencedPaths(database, [...entriesByPath.keys()]),
  );

  const extractions: Extraction[] = [];
  for (const [path, entries] of entriesByPath) {
    await reportProgress('copying', 0);
    const isRepair = !unreferencedPaths.has(path);
    if (!isRepair && !restoredPaths.has(path)) continue;
    const byteCount = entries[0]?.byteCount ?? 0;
    const isNew = !(await fileStore.exists(path));
    if (isNew || (entries.length > 0 && (await isStoredFileDamaged(dependencies, path, byteCount))))
      extractions.push({ path, entries, byteCount, isRepair, isNew });
  }
  return extractions;
}

/** Writes the first intact one of `entries` to `PARTIAL_FILE_PATH`. Returns false if none is. */
async function extractPartialFile(
  { fileStore, logger }: FileDependencies,
  { source }: BackupArchive,
  entries: readonly ZipEntry[],
  onChunk: (byteCount: number) => Promise<void>,
): Promise<boolean> {
  for (const entry of entries) {
    const writer = await fileStore.openWriter(PARTIAL_FILE_PATH);
    const isIntact = await skipDamagedEntry(logger, async () => {
      await extractZipEntry(source, entry, writer, onChunk);
      return true;
    }).finally(() => writer.close());
    if (isIntact) return true;
  }
  return false;
}

/** Deletes the images that were derived from the file at `path`. Returns their documents' ids. */
async function deleteDerivedImages(
  { database, fileStore }: FileDependencies,
  path: string,
): Promise<string[]> {
  const pages = await database.query<{ id: string; documentId: string }>(
    'SELECT id, document_id AS documentId FROM pages WHERE source_path = ?',
    [path],
  );
  for (const page of pages) await fileStore.delete(getDerivedDirectory(page.id));
  return pages.map((page) => page.documentId);
}

/**
 * Copies the files of `restoredDocuments` into the store, and repairs the library's own. The caller
 * holds `storageMutex` until rows refer to them, and then calls `deleteRecordedFiles`.
 */
export async function restoreFiles(
  dependencies: FileDependencies,
  archive: BackupArchive,
  restoredDocuments: readonly ArchivedDocument[],
  reportProgress: ProgressReporter,
): Promise<FileResult> {
  const { database, fileStore } = dependencies;
  const extractions = await planExtractions(
    dependencies,
    archive,
    restoredDocuments,
    reportProgress,
  );

  const totalByteCount = extractions.reduce((total, { byteCount }) => total + byteCount, 0);
  const jsonByteCount = restoredDocuments.reduce(
    (total, document) => total + document.jsonByteCount,
    0,
  );
  const requiredByteCount = totalByteCount + jsonByteCount * DATABASE_BYTES_PER_JSON_BYTE;
  const availableByteCount = await fileStore.getAvailableByteCount();
  if (requiredByteCount > availableByteCount)
    throw new StorageFullError(requiredByteCount, availableByteCount);

  // A file that is already in the store can be a page's only copy, whether or not it has a row.
  const newPaths = extractions.filter(({ isNew }) => isNew).map(({ path }) => path);
  await database.runTransaction((transaction) => recordFileDeletions(transaction, newPaths));

  let copiedByteCount = 0;
  const reportChunk = (byteCount: number): Promise<void> => {
    copiedByteCount += byteCount;
    return reportProgress('copying', Math.min(1, copiedByteCount / totalByteCount));
  };
  const missingPaths = new Set<string>();
  const repairedDocumentIds = new Set<string>();
  let repairedFileCount = 0;
  for (const { path, entries, isRepair } of extractions) {
    if (!(await extractPartialFile(dependencies, archive, entries, reportChunk))) {
      missingPaths.add(path);
      continue;
    }
    if (isRepair) {
      // Deleted before the move, so that the next restore repeats the repair after a kill between
      // the two.
      for (const id of await deleteDerivedImages(dependencies, path)) repairedDocumentIds.add(id);
      repairedFileCount++;
    }
    await fileStore.move(PARTIAL_FILE_PATH, path);
  }

  for (const documentId of repairedDocumentIds) await retryRecognition(dependencies, documentId);
  return { missingPaths, repairedFileCount };
}

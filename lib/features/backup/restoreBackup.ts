import { listDocumentPaths } from '@/lib/features/documents/documentPaths';
import { getDocument } from '@/lib/features/documents/documentRows';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { deleteUnreferencedFiles, recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import type { FileReader, FileStore, IncomingFile } from '@/lib/services/fileStore';

import { openBackupArchive, type BackupArchive } from './backupArchive';
import { DOCUMENT_FILE_NAME } from './backupFormat';
import { createCheckpoint, type BackupOptions, type Checkpoint } from './backupProgress';
import {
  isNewerThanStored,
  mergeCategories,
  mergeDocument,
  type DocumentMerge,
} from './mergeRecords';
import type { ZipEntry } from './zip/zipDirectory';
import { streamZipEntry } from './zip/zipEntry';

const RESTORE_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;
const ARCHIVE_PATH = `${RESTORE_DIRECTORY}/archive.zip`;
const PARTIAL_FILE_PATH = `${RESTORE_DIRECTORY}/partial`;

// A record is stored as rows and as search index entries, each in the log and then in the database.
const DATABASE_BYTES_PER_JSON_BYTE = 6;

export type RestoreResult = Record<DocumentMerge['outcome'], number>;

/** Validates every record. Returns the archive entry of each source path that the store lacks. */
async function planExtraction(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  archive: BackupArchive,
  checkpoint: Checkpoint,
): Promise<Map<string, ZipEntry>> {
  const entriesByPath = new Map<string, ZipEntry>();
  let requiredByteCount = 0;

  for (const [index, directory] of archive.documentDirectories.entries()) {
    await checkpoint('checking', index / archive.documentDirectories.length);
    const record = await archive.readDocument(directory);
    const storedDocument = await getDocument(database, record.id);
    let files = Object.entries(record.fileNames);
    if (isNewerThanStored(record, storedDocument)) {
      requiredByteCount +=
        archive.getEntry(directory + DOCUMENT_FILE_NAME).byteCount * DATABASE_BYTES_PER_JSON_BYTE;
    } else {
      // The library's copy is kept, but gets back any file that it has lost.
      const storedPaths = await listDocumentPaths(database, storedDocument);
      files = files.filter(([path]) => storedPaths.includes(path));
    }

    for (const [path, fileName] of files) {
      // Source files are immutable and uniquely named, so an existing one is the same file.
      if (await fileStore.exists(path)) continue;
      const entry = archive.getEntry(directory + fileName);
      entriesByPath.set(path, entry);
      requiredByteCount += entry.byteCount;
    }
  }

  const availableByteCount = await fileStore.getAvailableByteCount();
  if (requiredByteCount > availableByteCount)
    throw new StorageFullError(requiredByteCount, availableByteCount);
  return entriesByPath;
}

async function extractFiles(
  fileStore: FileStore,
  reader: FileReader,
  entriesByPath: ReadonlyMap<string, ZipEntry>,
  checkpoint: Checkpoint,
): Promise<void> {
  const totalByteCount = [...entriesByPath.values()].reduce(
    (total, entry) => total + entry.byteCount,
    0,
  );
  let copiedByteCount = 0;

  for (const [path, entry] of entriesByPath) {
    const writer = await fileStore.openWriter(PARTIAL_FILE_PATH);
    try {
      await streamZipEntry(reader, entry, async (chunk) => {
        await writer.write(chunk);
        copiedByteCount += chunk.length;
        await checkpoint('copying', copiedByteCount / totalByteCount);
      });
    } finally {
      await writer.close();
    }
    await fileStore.move(PARTIAL_FILE_PATH, path);
  }
}

/** Reads each record a second time, so that only one is in memory at once. */
function mergeArchive(
  { database }: Dependencies<'database'>,
  archive: BackupArchive,
  checkpoint: Checkpoint,
): Promise<Map<string, DocumentMerge>> {
  return database.runTransaction(async (transaction) => {
    const categoryIds = await mergeCategories(transaction, archive.manifest.categories);
    const mergesById = new Map<string, DocumentMerge>();
    for (const [index, directory] of archive.documentDirectories.entries()) {
      await checkpoint('merging', index / archive.documentDirectories.length);
      const record = await archive.readDocument(directory);
      mergesById.set(record.id, await mergeDocument(transaction, record, categoryIds));
    }
    return mergesById;
  });
}

/**
 * Merges the backup in `file` into the library, all of it or none. Rejects with
 * `BackupRefusedError`, `StorageFullError` or `CancellationError`.
 */
export async function restoreBackup(
  dependencies: Dependencies<
    'database' | 'fileStore' | 'storageMutex' | 'events' | 'clock' | 'logger'
  >,
  file: IncomingFile,
  options: BackupOptions,
): Promise<RestoreResult> {
  const { fileStore, storageMutex, events, clock } = dependencies;
  const checkpoint = createCheckpoint(clock, options);
  let extractedPaths: string[] = [];

  async function restoreArchive(): Promise<Map<string, DocumentMerge>> {
    await fileStore.moveIn(file.uri, ARCHIVE_PATH);
    const reader = await fileStore.openReader(ARCHIVE_PATH);
    try {
      const archive = await openBackupArchive(reader);
      const entriesByPath = await planExtraction(dependencies, archive, checkpoint);
      extractedPaths = [...entriesByPath.keys()];
      await dependencies.database.runTransaction((transaction) =>
        recordFileDeletions(transaction, extractedPaths),
      );
      await extractFiles(fileStore, reader, entriesByPath, checkpoint);
      return await mergeArchive(dependencies, archive, checkpoint);
    } finally {
      await reader.close();
    }
  }

  let previousPaths: string[] = [];
  try {
    const mergesById = await storageMutex.runExclusive(restoreArchive);
    const result: RestoreResult = { added: 0, updated: 0, kept: 0 };
    for (const { outcome } of mergesById.values()) result[outcome]++;
    previousPaths = [...mergesById.values()].flatMap((merge) => merge.previousPaths);
    events.emit('categoriesChanged');
    events.emit('documentsChanged', { documentIds: [...mergesById.keys()] });
    return result;
  } finally {
    await deleteUnreferencedFiles(dependencies, [
      RESTORE_DIRECTORY,
      ...extractedPaths,
      ...previousPaths,
    ]);
  }
}

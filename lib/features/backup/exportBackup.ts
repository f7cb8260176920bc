import { queryIds } from '@/lib/database/queryIds';
import { listCategories } from '@/lib/features/categories/categoryRows';
import { getDocument } from '@/lib/features/documents/documentRows';
import { EXPORTS_DIRECTORY, SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';
import { createZipWriter } from '@/lib/foundation/zip/zipWriter';
import type { FileWriter } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import {
  BACKUP_VERSION,
  MANIFEST_FILE_NAME,
  manifestSchema,
  type DocumentRecord,
} from './backupFormat';
import { createCheckpoint, type BackupOptions, type Checkpoint } from './backupProgress';
import { readDocumentRecord } from './libraryRecords';
import type { Omission } from './omissions';
import { JSON_INDENT, skipUnreadable, writeDocument } from './writeDocument';

type ExportDependencies = DeletionDependencies & Dependencies<'checksum' | 'clock'>;

export interface ExportResult {
  path: string;
  documentCount: number;
  omissions: Omission[];
}

async function writeLibrary(
  dependencies: ExportDependencies,
  writer: FileWriter,
  checkpoint: Checkpoint,
): Promise<Omit<ExportResult, 'path'>> {
  const { database, clock, logger } = dependencies;
  const zip = createZipWriter(dependencies, writer.write);
  const categories = await skipUnreadable(logger, listCategories(database));
  // This reads only the index of ids, so a damaged page of the table costs only its own rows.
  const documentIds = await queryIds(database, 'SELECT id FROM documents ORDER BY +row_id');
  const omissions: Omission[] = categories ? [] : [{ type: 'categories' }];
  let documentCount = 0;
  let unidentifiedCount = 0;

  async function readRecord(documentId: string): Promise<DocumentRecord | null> {
    try {
      return await readDocumentRecord(database, documentId);
    } catch (error) {
      logError(logger, 'readDocumentRecord', error);
      const document = await skipUnreadable(logger, getDocument(database, documentId));
      if (document) omissions.push({ type: 'document', title: document.title });
      else unidentifiedCount++;
      return null;
    }
  }

  for (const [index, documentId] of documentIds.entries()) {
    await checkpoint('packing', index / documentIds.length);
    const record = await readRecord(documentId);
    if (!record) continue;
    const documentOmissions = await writeDocument(
      dependencies,
      { zip, writer },
      {
        record,
        categoryName: categories?.find(({ id }) => id === record.categoryId)?.name,
        checkpoint: (fraction) => checkpoint('packing', (index + fraction) / documentIds.length),
      },
    );
    omissions.push(...documentOmissions);
    documentCount++;
  }
  if (unidentifiedCount > 0)
    omissions.push({ type: 'unidentifiedDocuments', count: unidentifiedCount });

  const manifest = manifestSchema.parse({
    version: BACKUP_VERSION,
    createdAt: clock.getTime(),
    documentCount,
    categories: categories ?? [],
  });
  await zip.addText(MANIFEST_FILE_NAME, JSON.stringify(manifest, null, JSON_INDENT));
  await zip.finish();
  await checkpoint('packing', 1);
  return { documentCount, omissions };
}

/** Rejects with `StorageFullError` if the source files alone exceed the free space. */
async function assertArchiveFits({ database, fileStore }: ExportDependencies): Promise<void> {
  const availableByteCount = await fileStore.getAvailableByteCount();
  // One call for the directory is quicker than one for each file, and is an upper bound.
  if ((await fileStore.getByteCount(SOURCES_DIRECTORY)) <= availableByteCount) return;

  const paths = await queryIds(
    database,
    `SELECT source_path AS id FROM pages JOIN documents ON documents.id = document_id
     WHERE deleted_at IS NULL
     UNION SELECT original_path FROM documents WHERE original_path NOT NULL AND deleted_at IS NULL`,
  );
  let requiredByteCount = 0;
  for (const path of paths) {
    requiredByteCount += await fileStore.getByteCount(path);
    if (requiredByteCount > availableByteCount)
      throw new StorageFullError(requiredByteCount, availableByteCount);
  }
}

/**
 * Writes the library, except Recently Deleted, to one ZIP file. It skips and lists what it cannot
 * read. A failure leaves no file.
 */
export async function exportBackup(
  dependencies: ExportDependencies,
  options: BackupOptions,
): Promise<ExportResult> {
  const { fileStore, storageMutex, clock } = dependencies;
  const path = `${EXPORTS_DIRECTORY}/Wristfolio backup ${getLocalDate(clock.getTime())}.zip`;

  // An outstanding record of EXPORTS_DIRECTORY would otherwise delete the new archive.
  await deleteRecordedFiles(dependencies);
  return storageMutex.runExclusive(async () => {
    await fileStore.delete(EXPORTS_DIRECTORY);
    await assertArchiveFits(dependencies);

    const writer = await fileStore.openWriter(path);
    try {
      const summary = await writeLibrary(
        dependencies,
        writer,
        createCheckpoint(clock, options),
      ).finally(() => writer.close());
      // A deletion on a full phone frees EXPORTS_DIRECTORY at once, and writes still succeed.
      if (!(await fileStore.exists(path))) throw new Error('The archive was deleted during export');
      return { path, ...summary };
    } catch (error) {
      await fileStore.delete(path);
      throw error;
    }
  });
}

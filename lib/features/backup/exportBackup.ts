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
import { backupStrings } from '@/lib/i18n/strings';
import type { FileWriter } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import {
  BACKUP_VERSION,
  MANIFEST_FILE_NAME,
  manifestSchema,
  type DocumentRecord,
} from './backupFormat';
import {
  createProgressReporter,
  type BackupOptions,
  type ProgressReporter,
} from './backupProgress';
import { readDocumentRecord } from './libraryRecords';
import type { Omission } from './omissions';
import { JSON_INDENT, skipFailedRead, writeDocument } from './writeDocument';

type ExportDependencies = DeletionDependencies & Dependencies<'checksum' | 'clock'>;

export interface ExportResult {
  path: string;
  documentCount: number;
  omissions: Omission[];
}

async function writeLibrary(
  dependencies: ExportDependencies,
  writer: FileWriter,
  reportProgress: ProgressReporter,
): Promise<Omit<ExportResult, 'path'>> {
  const { database, clock, logger } = dependencies;
  const zip = createZipWriter(dependencies, writer.write);
  const categories = await skipFailedRead(logger, listCategories(database));
  // This reads only the index of ids, so a damaged database page of the table loses only its own
  // rows.
  const documentIds = await queryIds(database, 'SELECT id FROM documents ORDER BY +row_id');
  const omissions: Omission[] = categories ? [] : [{ type: 'categories' }];
  let documentCount = 0;
  let unidentifiedCount = 0;

  async function readRecord(documentId: string): Promise<DocumentRecord | null> {
    try {
      return await readDocumentRecord(database, documentId);
    } catch (error) {
      logError(logger, 'readDocumentRecord', error);
      const document = await skipFailedRead(logger, getDocument(database, documentId));
      if (document) omissions.push({ type: 'document', title: document.title });
      else unidentifiedCount++;
      return null;
    }
  }

  for (const [index, documentId] of documentIds.entries()) {
    await reportProgress('packing', index / documentIds.length);
    const record = await readRecord(documentId);
    if (!record) continue;
    const documentOmissions = await writeDocument(
      dependencies,
      { zip, writer },
      {
        record,
        categoryName: categories?.find(({ id }) => id === record.categoryId)?.name,
        reportProgress: (fraction) =>
          reportProgress('packing', (index + fraction) / documentIds.length),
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
  await reportProgress('packing', 1);
  return { documentCount, omissions };
}

/** Rejects with `StorageFullError` if the source files alone exceed the free space. */
async function assertArchiveFits({ database, fileStore }: ExportDependencies): Promise<void> {
  const availableByteCount = await fileStore.getAvailableByteCount();
  // The directory's size is an upper bound, and takes one call instead of one per file.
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
 * Writes the library, except Recently Deleted, to one ZIP file, and reports progress to `options`.
 * Unreadable parts are skipped and listed in `omissions`. A rejection leaves no file.
 */
export async function exportBackup(
  dependencies: ExportDependencies,
  options: BackupOptions,
): Promise<ExportResult> {
  const { fileStore, storageMutex, clock } = dependencies;
  const fileName = backupStrings.formatFileName(getLocalDate(clock.getTime()));
  const path = `${EXPORTS_DIRECTORY}/${fileName}.zip`;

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
        createProgressReporter(clock, options),
      ).finally(() => writer.close());
      // `reclaimSpace` can delete `EXPORTS_DIRECTORY` during the export, and writes to the open
      // file still succeed.
      if (!(await fileStore.exists(path))) throw new Error('The archive was deleted during export');
      return { path, ...summary };
    } catch (error) {
      await fileStore.delete(path);
      throw error;
    }
  });
}

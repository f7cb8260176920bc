import { queryIds } from '@/lib/database/queryIds';
import { listCategories } from '@/lib/features/categories/categoryRows';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { getSafeFileName } from '@/lib/features/sharing/safeFileName';
import { EXPORTS_DIRECTORY, SOURCES_DIRECTORY } from '@/lib/features/storage/directories';

import {
  BACKUP_VERSION,
  DOCUMENT_FILE_NAME,
  MANIFEST_FILE_NAME,
  type Manifest,
} from './backupFormat';
import { createCheckpoint, type BackupOptions, type Checkpoint } from './backupProgress';
import { formatDocumentText, readDocumentRecord } from './documentRecord';
import { createZipWriter, type ZipWriter } from './zip/zipWriter';

const JSON_INDENT = 2;

async function writeLibrary(
  dependencies: Dependencies<'database' | 'fileStore' | 'clock'>,
  zip: ZipWriter,
  checkpoint: Checkpoint,
): Promise<void> {
  const { database, fileStore, clock } = dependencies;
  const categories = await listCategories(database);
  const documentIds = await queryIds(
    database,
    'SELECT id FROM documents WHERE deleted_at IS NULL ORDER BY row_id',
  );
  let documentCount = 0;

  for (const [documentIndex, id] of documentIds.entries()) {
    await checkpoint('packing', documentIndex / documentIds.length);
    const record = await readDocumentRecord(dependencies, id);
    if (!record) continue;

    const directory = `documents/${getSafeFileName(record.title)} (${id})/`;
    const categoryName = categories.find((category) => category.id === record.categoryId)?.name;
    await zip.addText(directory + DOCUMENT_FILE_NAME, JSON.stringify(record, null, JSON_INDENT));
    await zip.addText(`${directory}text.txt`, formatDocumentText(record, categoryName));

    const files = Object.entries(record.fileNames);
    for (const [fileIndex, [path, fileName]] of files.entries()) {
      const fraction = (documentIndex + fileIndex / files.length) / documentIds.length;
      const reader = await fileStore.openReader(path);
      try {
        await zip.addFile(directory + fileName, reader, () => checkpoint('packing', fraction));
      } finally {
        await reader.close();
      }
    }
    documentCount++;
  }

  const manifest: Manifest = {
    version: BACKUP_VERSION,
    createdAt: clock.getTime(),
    documentCount,
    categories: categories.map(({ id, name, createdAt }) => ({ id, name, createdAt })),
  };
  await zip.addText(MANIFEST_FILE_NAME, JSON.stringify(manifest, null, JSON_INDENT));
  await zip.finish();
}

function formatLocalDate(time: number): string {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Writes the whole library to one ZIP file and returns its path. A failure leaves no file. */
export function exportBackup(
  dependencies: Dependencies<'database' | 'fileStore' | 'storageMutex' | 'clock'>,
  options: BackupOptions,
): Promise<string> {
  const { fileStore, storageMutex, clock } = dependencies;
  const path = `${EXPORTS_DIRECTORY}/Wristfolio backup ${formatLocalDate(clock.getTime())}.zip`;

  return storageMutex.runExclusive(async () => {
    await fileStore.delete(EXPORTS_DIRECTORY);
    const requiredByteCount = await fileStore.getByteCount(SOURCES_DIRECTORY);
    const availableByteCount = await fileStore.getAvailableByteCount();
    if (requiredByteCount > availableByteCount)
      throw new StorageFullError(requiredByteCount, availableByteCount);

    const writer = await fileStore.openWriter(path);
    try {
      await writeLibrary(
        dependencies,
        createZipWriter(writer),
        createCheckpoint(clock, options),
      ).finally(() => writer.close());
    } catch (error) {
      await fileStore.delete(path);
      throw error;
    }
    return path;
  });
}

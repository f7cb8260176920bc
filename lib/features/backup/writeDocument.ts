import { strToU8 } from 'fflate';

import type { PageImage } from '@/lib/features/pages/page';
import { getSafeFileName } from '@/lib/features/sharing/safeFileName';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { ZipWriter } from '@/lib/foundation/zip/zipWriter';
import type { FileWriter } from '@/lib/services/fileStore';
import { logError, type Logger } from '@/lib/services/logger';

import {
  BACKUP_VERSION,
  DOCUMENT_FILE_NAME,
  DOCUMENTS_DIRECTORY,
  getPageBaseName,
  type DocumentFile,
  type DocumentRecord,
  type PageRecord,
} from './backupFormat';
import { formatInfoText, formatPageText } from './documentText';
import { readPageRecord } from './libraryRecords';
import { listFileOmissions, listTextOmissions, type Omission } from './omissions';

export const JSON_INDENT = 2;

interface ArchiveOutput {
  zip: ZipWriter;
  /** The file that `zip` writes to. */
  writer: FileWriter;
}

interface DocumentExport {
  record: DocumentRecord;
  categoryName: string | undefined;
  /** Receives the fraction of the document that is written. */
  reportProgress: (fraction: number) => Promise<void>;
}

/** Awaits `read`. A rejection is logged and resolves to null, so that the export continues. */
export function skipFailedRead<Result>(
  logger: Logger,
  read: Promise<Result>,
): Promise<Result | null> {
  return read.catch((error: unknown) => {
    logError(logger, 'readForBackup', error);
    return null;
  });
}

/** Returns false if the file at `path` is missing, empty or cannot be read to its end. */
async function writeFile(
  { fileStore, logger }: Dependencies<'fileStore' | 'logger'>,
  { zip, writer }: ArchiveOutput,
  path: string,
  entryName: string,
): Promise<boolean> {
  const reader = await skipFailedRead(logger, fileStore.openReader(path));
  if (!reader) return false;
  try {
    if (reader.byteCount === 0) return false;
    const { byteCount, readError } = await zip.addCopiedEntry(entryName, () =>
      writer.copyFrom(reader, 0, reader.byteCount),
    );
    if (readError !== null) logError(logger, 'readForBackup', new Error(readError));
    return byteCount === reader.byteCount;
  } finally {
    await reader.close();
  }
}

/**
 * Writes the directory of `record` to `output` page by page. Returns the parts that were
 * unreadable.
 */
export async function writeDocument(
  dependencies: Dependencies<'database' | 'fileStore' | 'logger'>,
  output: ArchiveOutput,
  { record, categoryName, reportProgress }: DocumentExport,
): Promise<Omission[]> {
  const { database, logger } = dependencies;
  const { zip } = output;
  const directory = `${DOCUMENTS_DIRECTORY}/${getSafeFileName(record.title)} (${record.id})/`;
  const fileNames: DocumentFile['fileNames'] = {};
  const missingPaths = new Set<string>();
  const unreadablePageNumbers: number[] = [];

  const readPage = (image: PageImage): Promise<PageRecord | null> =>
    skipFailedRead(logger, readPageRecord(database, image));

  async function writeSource(path: string, baseName: string, fraction: number): Promise<void> {
    if (path in fileNames || missingPaths.has(path)) return;
    const fileName = baseName + path.slice(path.lastIndexOf('.'));
    if (await writeFile(dependencies, output, path, directory + fileName))
      fileNames[path] = fileName;
    else missingPaths.add(path);
    await reportProgress(fraction);
  }

  await zip.addEntry(`${directory}text.txt`, async (write) => {
    await write(strToU8(formatInfoText(record, categoryName)));
    for (const [pageIndex, image] of record.pages.entries()) {
      await write(strToU8(formatPageText(pageIndex, await readPage(image))));
      await reportProgress(0);
    }
  });

  for (const [pageIndex, image] of record.pages.entries()) {
    const baseName = getPageBaseName(pageIndex);
    const page = await readPage(image);
    if (page) await zip.addText(`${directory}${baseName}.json`, JSON.stringify(page));
    else unreadablePageNumbers.push(pageIndex + 1);
    await writeSource(image.sourcePath, baseName, pageIndex / record.pages.length);
  }
  if (record.originalPath !== null) await writeSource(record.originalPath, 'original', 1);

  // Written last, so that `fileNames` lists only completely written files.
  const file: DocumentFile = { version: BACKUP_VERSION, ...record, fileNames };
  await zip.addText(directory + DOCUMENT_FILE_NAME, JSON.stringify(file, null, JSON_INDENT));
  return [
    ...listFileOmissions(record, missingPaths),
    ...listTextOmissions(record, unreadablePageNumbers),
  ];
}

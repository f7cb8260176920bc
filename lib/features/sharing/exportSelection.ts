import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import { createZipWriter } from '@/lib/foundation/zip/zipWriter';
import { sharingStrings } from '@/lib/i18n/sharing';
import type { FileStore, FileWriter } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import { formatIndex, getBaseName, readIndexEntry, type IndexedFile } from './documentIndex';
import { createExportedFile, type ExportedFile } from './exportedFile';
import { ExportTooLargeError, NoReadableDocumentError, PageExportError } from './exportErrors';
import { exportImportedFile } from './exportImportedFile';
import type { ShareQuality } from './pageJpegs';
import { createPdfWriter, type PdfPage } from './pdf/pdfWriter';
import { listLocationRanges, writeWithBlanks, type ByteRange } from './pdfLocations';
import { preparePages, type ExportDependencies, type PreparationOptions } from './preparePages';
import { findReusableOriginal } from './reusableOriginal';
import { createFileNamer, getSafeFileName } from './safeFileName';
import type { SharedDocument, ShareFormat, ShareSelection } from './shareSelection';

// ZIP offsets have 32 bits.
const MAX_EXPORT_BYTE_COUNT = 4e9;

export interface ExportOptions {
  format: ShareFormat;
  quality: ShareQuality;
  signal: AbortSignal;
  onProgress: (exportedPageCount: number) => void;
}

export interface ExportResult extends ExportedFile {
  /** The documents that were left out, because a page cannot be read. */
  skippedDocuments: SharedDocument[];
}

type Write = FileWriter['write'];

interface Container {
  /** Rejects with `PageExportError` only before it has written anything. */
  addDocument(document: SharedDocument, options: PreparationOptions): Promise<void>;
  finish(): Promise<void>;
}

async function createPdfContainer(
  dependencies: ExportDependencies,
  write: Write,
  title: string,
  hasBookmarks: boolean,
): Promise<Container> {
  const pdf = await createPdfWriter(write);
  return {
    async addDocument(document, options) {
      const pages = await preparePages(dependencies, document, options);
      for (const [index, page] of pages.entries()) {
        await pdf.addPage(page, hasBookmarks && index === 0 ? document.title : undefined);
      }
    },
    finish: () => pdf.finish(title),
  };
}

async function writePdf(write: Write, pages: readonly PdfPage[], title: string): Promise<void> {
  const pdf = await createPdfWriter(write);
  for (const page of pages) await pdf.addPage(page);
  await pdf.finish(title);
}

/** Reads the whole file, so that an unreadable one gives way to the pages before an entry starts. */
async function inspectReusableOriginal(
  dependencies: ExportDependencies,
  document: SharedDocument,
  { quality, signal }: PreparationOptions,
): Promise<{ path: string; locationRanges: ByteRange[] } | null> {
  try {
    const original = await findReusableOriginal(dependencies, document, quality);
    if (!original) return null;
    const { path } = original;
    return { path, locationRanges: await listLocationRanges(dependencies.fileStore, path, signal) };
  } catch (error) {
    throwIfCancelled(signal);
    logError(dependencies.logger, 'inspectReusableOriginal', error);
    return null;
  }
}

/** Returns the function that writes the document's PDF. Rejects with `PageExportError`. */
async function preparePdf(
  dependencies: ExportDependencies,
  document: SharedDocument,
  options: PreparationOptions,
): Promise<(write: Write) => Promise<void>> {
  const original = await inspectReusableOriginal(dependencies, document, options);
  if (original) {
    const { path, locationRanges } = original;
    return (write) => writeWithBlanks(dependencies.fileStore, path, locationRanges, write);
  }
  const pages = await preparePages(dependencies, document, options);
  return (write) => writePdf(write, pages, document.title);
}

function createZipContainer(dependencies: ExportDependencies, write: Write): Container {
  const zip = createZipWriter(dependencies, write);
  const getFileName = createFileNamer('pdf');
  const files: IndexedFile[] = [];
  return {
    async addDocument(document, options) {
      const writeContent = await preparePdf(dependencies, document, options);
      const entry = await readIndexEntry(dependencies.database, document);
      const fileName = getFileName(getBaseName(entry));
      await zip.addEntry(fileName, writeContent);
      files.push({ ...entry, fileName });
    },
    async finish() {
      await zip.addText(
        getSafeFileName(sharingStrings.collectionTitle, 'csv'),
        formatIndex(files, dependencies.locale.getDecimalSeparator()),
      );
      await zip.finish();
    },
  };
}

/** Returns the documents that cannot be read. A lone document's `PageExportError` is rethrown. */
async function addDocuments(
  { logger }: ExportDependencies,
  container: Container,
  documents: readonly SharedDocument[],
  { onProgress, ...options }: ExportOptions & { scratchDirectory: string },
): Promise<SharedDocument[]> {
  const skippedDocuments: SharedDocument[] = [];
  let previousPageCount = 0;
  for (const document of documents) {
    throwIfCancelled(options.signal);
    let pageCount = previousPageCount;
    try {
      await container.addDocument(document, {
        ...options,
        onPageDone: () => onProgress(++pageCount),
      });
    } catch (error) {
      if (!(error instanceof PageExportError)) throw error;
      logError(logger, 'preparePages', error.cause);
      if (documents.length === 1) throw error;
      skippedDocuments.push(document);
    }
    previousPageCount += document.pages.length;
    if (pageCount < previousPageCount) onProgress(previousPageCount);
  }
  if (skippedDocuments.length === documents.length) {
    throw new NoReadableDocumentError(documents.length);
  }
  return skippedDocuments;
}

/** Calls `writeContent` with a function that appends to `path`, until `signal` aborts. */
async function streamToFile(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
  writeContent: (write: Write) => Promise<void>,
): Promise<void> {
  const file = await fileStore.openWriter(path);
  let byteCount = 0;
  await writeContent(async (bytes) => {
    throwIfCancelled(signal);
    byteCount += bytes.length;
    if (byteCount > MAX_EXPORT_BYTE_COUNT) throw new ExportTooLargeError(MAX_EXPORT_BYTE_COUNT);
    await file.write(bytes);
  }).finally(() => file.close());
}

function getTitle({ documents, pageNumber }: ShareSelection, firstTitle: string): string {
  if (documents.length > 1) return sharingStrings.collectionTitle;
  return pageNumber === null ? firstTitle : sharingStrings.formatPageTitle(firstTitle, pageNumber);
}

/**
 * Writes `selection` to one file for the share sheet. Rejects with `CancellationError` if `signal`
 * aborts. An export that is cancelled or fails leaves no file.
 */
export async function exportSelection(
  dependencies: ExportDependencies,
  selection: ShareSelection,
  options: ExportOptions,
): Promise<ExportResult> {
  const { documents, originalPath } = selection;
  const { format, signal } = options;
  const [firstDocument] = documents;
  if (!firstDocument) throw new RangeError('selection.documents is empty');
  if (format === 'original') {
    if (originalPath === null) throw new RangeError('selection.originalPath is null');
    const file = await exportImportedFile(dependencies, firstDocument, originalPath, signal);
    return { ...file, skippedDocuments: [] };
  }

  const title = getTitle(selection, firstDocument.title);
  let skippedDocuments: SharedDocument[] = [];
  const file = await createExportedFile(
    dependencies,
    { id: firstDocument.id, title },
    format,
    signal,
    (path, scratchDirectory) =>
      streamToFile(dependencies.fileStore, path, signal, async (write) => {
        const container =
          format === 'zip'
            ? createZipContainer(dependencies, write)
            : await createPdfContainer(dependencies, write, title, documents.length > 1);
        skippedDocuments = await addDocuments(dependencies, container, documents, {
          ...options,
          scratchDirectory,
        });
        await container.finish();
      }),
  );
  return { ...file, skippedDocuments };
}

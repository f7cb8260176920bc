import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import { withReader } from '@/lib/foundation/files/withReader';
import { createZipWriter } from '@/lib/foundation/zip/zipWriter';
import { sharingStrings } from '@/lib/i18n/strings';
import { logError } from '@/lib/services/logger';

import { formatIndex, getBaseName, readIndexEntry, type IndexedFile } from './documentIndex';
import { createExportedFile, type ExportedFile } from './exportedFile';
import { NoReadableDocumentError, PageExportError } from './exportErrors';
import { exportImportedFile } from './exportImportedFile';
import { streamToFile, type ExportOutput } from './exportOutput';
import type { ShareQuality } from './pageJpegs';
import { createPdfWriter, type PdfPage } from './pdf/pdfWriter';
import { copyWithBlanks, listLocationRanges, type ByteRange } from './pdfLocations';
import { preparePages, type ExportDependencies, type PreparationOptions } from './preparePages';
import { findReusableOriginal } from './reusableOriginal';
import { createFileNamer, getSafeFileName } from './safeFileName';
import type { SharedDocument, ShareFormat, ShareSelection } from './shareSelection';

export interface ExportOptions {
  format: ShareFormat;
  quality: ShareQuality;
  signal: AbortSignal;
  onProgress: (exportedPageCount: number) => void;
}

export interface ExportResult extends ExportedFile {
  /** The documents that were skipped because a page cannot be read. */
  skippedDocuments: SharedDocument[];
}

interface Container {
  /** Rejects with `PageExportError` only before it has written any of `document`. */
  addDocument(document: SharedDocument, options: PreparationOptions): Promise<void>;
  finish(): Promise<void>;
}

async function createPdfContainer(
  dependencies: ExportDependencies,
  output: ExportOutput,
  title: string,
  hasBookmarks: boolean,
): Promise<Container> {
  const pdfWriter = await createPdfWriter(output);
  return {
    async addDocument(document, options) {
      const pages = await preparePages(dependencies, document, options);
      for (const [index, page] of pages.entries()) {
        await pdfWriter.addPage(page, hasBookmarks && index === 0 ? document.title : undefined);
      }
    },
    finish: () => pdfWriter.finish(title),
  };
}

async function writePdf(
  output: ExportOutput,
  pages: readonly PdfPage[],
  title: string,
): Promise<void> {
  const pdfWriter = await createPdfWriter(output);
  for (const page of pages) await pdfWriter.addPage(page);
  await pdfWriter.finish(title);
}

/**
 * Returns the reusable PDF of `document`, or null. It reads the entire file, so that the export can
 * fall back to the pages before a ZIP entry starts.
 */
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

/**
 * Returns the path of a PDF of `document`, which is valid until the next call. The ZIP gets an
 * entry's checksum from one native copy, so it needs a complete file. Rejects with
 * `PageExportError`.
 */
async function preparePdf(
  dependencies: ExportDependencies,
  document: SharedDocument,
  options: PreparationOptions,
): Promise<string> {
  const { fileStore } = dependencies;
  const { scratchDirectory, signal } = options;
  const original = await inspectReusableOriginal(dependencies, document, options);
  if (original?.locationRanges.length === 0) return original.path;

  const path = `${scratchDirectory}/document.pdf`;
  if (original) {
    await copyWithBlanks(fileStore, original.path, path, original.locationRanges, signal);
  } else {
    const pages = await preparePages(dependencies, document, options);
    await streamToFile(fileStore, path, signal, (output) =>
      writePdf(output, pages, document.title),
    );
  }
  return path;
}

function createZipContainer(dependencies: ExportDependencies, output: ExportOutput): Container {
  const zipWriter = createZipWriter(dependencies, output.write);
  const getFileName = createFileNamer('pdf');
  const files: IndexedFile[] = [];
  return {
    async addDocument(document, options) {
      const path = await preparePdf(dependencies, document, options);
      const entry = await readIndexEntry(dependencies.database, document);
      const fileName = getFileName(getBaseName(entry));
      await withReader(dependencies.fileStore, path, (reader) =>
        zipWriter.addCopiedEntry(fileName, () => output.copyFrom(reader, 0, reader.byteCount)),
      );
      files.push({ ...entry, fileName });
    },
    async finish() {
      await zipWriter.addText(
        getSafeFileName(sharingStrings.collectionTitle, 'csv'),
        formatIndex(files, dependencies.locale.getDecimalSeparator()),
      );
      await zipWriter.finish();
    },
  };
}

/**
 * Adds `documents` and returns the unreadable ones. If there is only one, its error is rethrown.
 */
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
        onPageDone() {
          pageCount++;
          onProgress(pageCount);
        },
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
      streamToFile(dependencies.fileStore, path, signal, async (output) => {
        const container =
          format === 'zip'
            ? createZipContainer(dependencies, output)
            : await createPdfContainer(dependencies, output, title, documents.length > 1);
        skippedDocuments = await addDocuments(dependencies, container, documents, {
          ...options,
          scratchDirectory,
        });
        await container.finish();
      }),
  );
  return { ...file, skippedDocuments };
}

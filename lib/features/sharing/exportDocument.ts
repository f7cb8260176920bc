import type { LibraryDocument } from '@/lib/features/documents/document';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import type { PageImage } from '@/lib/features/pages/page';
import { renderPage } from '@/lib/features/pages/pageFiles';
import { getEditedSize, limitPixelCount } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { EXPORTS_DIRECTORY } from '@/lib/features/storage/directories';

import { createPdfWriter } from './pdfWriter';
import { getSafeFileName } from './safeFileName';

const PAGE_JPEG_QUALITY = 0.9;
// A whole 48-megapixel photo. The bitmap of a 200-megapixel one would take 800 MB.
const MAX_PAGE_PIXEL_COUNT = 50e6;

export interface ExportedFile {
  path: string;
  mimeType: string;
}

interface PdfExportOptions {
  signal: AbortSignal;
  onProgress: (exportedPageCount: number) => void;
}

export class PageExportError extends Error {
  constructor(
    readonly pageNumber: number,
    cause: unknown,
  ) {
    super(`pageNumber ${pageNumber} cannot be rendered`, { cause });
    this.name = 'PageExportError';
  }
}

/** Each document has its own directory, so exports with the same title do not replace each other. */
function getExportPath(document: LibraryDocument, extension: string): string {
  return `${EXPORTS_DIRECTORY}/${document.id}/${getSafeFileName(document.title, extension)}`;
}

/** Copies the imported file, byte for byte, under the document's title. */
export async function exportImportedFile(
  { fileStore }: Dependencies<'fileStore'>,
  document: LibraryDocument,
): Promise<ExportedFile> {
  const { originalPath } = document;
  if (originalPath === null) throw new Error(`Document ${document.id} has no originalPath`);
  const extension = originalPath.slice(originalPath.lastIndexOf('.') + 1);
  const path = getExportPath(document, extension);
  await fileStore.copy(originalPath, path);
  const imageSubtype = extension === 'jpg' ? 'jpeg' : extension;
  return { path, mimeType: extension === 'pdf' ? 'application/pdf' : `image/${imageSubtype}` };
}

/**
 * Always encodes the page anew. A source file would disclose the area that was cropped away, and a
 * photo's metadata.
 */
async function renderPageBytes(
  dependencies: Dependencies<'fileStore' | 'imageProcessor'>,
  page: PageImage,
  scratchPath: string,
): Promise<Uint8Array> {
  const encoding = { format: 'jpeg', quality: PAGE_JPEG_QUALITY } as const;
  const outputSize = limitPixelCount(getEditedSize(page), MAX_PAGE_PIXEL_COUNT);
  await renderPage(dependencies, page, { outputSize, isGrayscale: false, encoding }, scratchPath);
  return dependencies.fileStore.readBytes(scratchPath);
}

/**
 * Writes the document's current pages, at full resolution, into one PDF. Rejects with
 * `CancellationError` if `signal` aborts. An export that is cancelled or fails leaves no file.
 */
export async function exportPagesAsPdf(
  dependencies: Dependencies<'database' | 'fileStore' | 'imageProcessor' | 'idGenerator'>,
  document: LibraryDocument,
  { signal, onProgress }: PdfExportOptions,
): Promise<ExportedFile> {
  const { database, fileStore, idGenerator } = dependencies;
  const pages = await listPageImages(database, document.id);
  const scratchDirectory = `${EXPORTS_DIRECTORY}/${idGenerator.createId()}`;
  const partialPath = `${scratchDirectory}/partial.pdf`;

  try {
    const file = await fileStore.openWriter(partialPath);
    try {
      const pdf = await createPdfWriter(file);
      for (const [pageIndex, page] of pages.entries()) {
        const jpegBytes = await renderPageBytes(
          dependencies,
          page,
          `${scratchDirectory}/page.jpg`,
        ).catch((error: unknown) => {
          throw isStorageFullError(error) ? error : new PageExportError(pageIndex + 1, error);
        });
        throwIfCancelled(signal);
        await pdf.addPage(jpegBytes);
        onProgress(pageIndex + 1);
      }
      await pdf.finish(document.title);
    } finally {
      await file.close();
    }
    const path = getExportPath(document, 'pdf');
    await fileStore.move(partialPath, path);
    return { path, mimeType: 'application/pdf' };
  } finally {
    await fileStore.delete(scratchDirectory);
  }
}

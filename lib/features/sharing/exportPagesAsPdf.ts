import type { LibraryDocument } from '@/lib/features/documents/document';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import type { PageImage } from '@/lib/features/pages/page';
import { renderPage } from '@/lib/features/pages/pageFiles';
import { getEditedSize, limitPixelCount } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { createExportedFile, MAX_EXPORT_PIXEL_COUNT, type ExportedFile } from './exportedFile';
import { createPdfWriter } from './pdfWriter';

const PAGE_JPEG_QUALITY = 0.9;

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
  const outputSize = limitPixelCount(getEditedSize(page), MAX_EXPORT_PIXEL_COUNT);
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
  const { database, fileStore } = dependencies;
  const pages = await listPageImages(database, document.id);

  return createExportedFile(dependencies, document, 'pdf', signal, async (path) => {
    const file = await fileStore.openWriter(path);
    try {
      const pdf = await createPdfWriter(file);
      for (const [pageIndex, page] of pages.entries()) {
        const jpegBytes = await renderPageBytes(dependencies, page, `${path}.page.jpg`).catch(
          (error: unknown) => {
            throw isStorageFullError(error) ? error : new PageExportError(pageIndex + 1, error);
          },
        );
        throwIfCancelled(signal);
        await pdf.addPage(jpegBytes);
        onProgress(pageIndex + 1);
      }
      await pdf.finish(document.title);
    } finally {
      await file.close();
    }
  });
}

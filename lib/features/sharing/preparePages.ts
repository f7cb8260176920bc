import { getPage } from '@/lib/features/pages/pageRows';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { withReader } from '@/lib/foundation/files/withReader';

import type { CodeAreaDependencies } from './codeAreas';
import { PageExportError } from './exportErrors';
import { renderPageJpegs, type ShareQuality } from './pageJpegs';
import { layOutPaper, mapToPaper } from './paperLayout';
import type { PdfPage } from './pdf/pdfWriter';
import type { SharedDocument } from './shareSelection';
import { layOutTextLines } from './textLines';

export type ExportDependencies = CodeAreaDependencies &
  Dependencies<'checksum' | 'clock' | 'locale'>;

export interface PreparationOptions {
  quality: ShareQuality;
  scratchDirectory: string;
  signal: AbortSignal;
  onPageDone: () => void;
}

async function preparePage(
  dependencies: ExportDependencies,
  document: SharedDocument,
  pageId: string,
  { quality, scratchDirectory }: PreparationOptions,
): Promise<PdfPage> {
  const { database, fileStore, locale } = dependencies;
  const page = await getPage(database, pageId);
  if (!page) throw new Error(`pageId ${pageId} does not exist`);
  const layout = layOutPaper(page, document, locale.getRegionCode());
  const jpegs = await renderPageJpegs(dependencies, page, quality, `${scratchDirectory}/${pageId}`);
  return {
    paperSize: layout.paperSize,
    lines: layOutTextLines(page, layout),
    images: jpegs.map(({ path, bounds }) => ({
      bounds: mapToPaper(layout, bounds),
      withJpeg: (read) => withReader(fileStore, path, read).finally(() => fileStore.delete(path)),
    })),
  };
}

/**
 * Renders every page of `document` to scratch files before any is written, so that it is shared
 * completely or not at all. Each file can be read once. Rejects with `PageExportError` for an
 * unreadable page.
 */
export async function preparePages(
  dependencies: ExportDependencies,
  document: SharedDocument,
  options: PreparationOptions,
): Promise<PdfPage[]> {
  const pages: PdfPage[] = [];
  for (const { id, pageNumber } of document.pages) {
    const page = await preparePage(dependencies, document, id, options).catch((error: unknown) => {
      throw isStorageFullError(error) ? error : new PageExportError(pageNumber, error);
    });
    throwIfCancelled(options.signal);
    pages.push(page);
    options.onPageDone();
  }
  return pages;
}

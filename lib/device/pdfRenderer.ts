import type { OpenPdf, PdfRenderer } from '@/lib/services/pdfRenderer';
import type { PdfRendererModule } from '@/modules/pdf-renderer';

import { runWrite } from './storageSpace';

export function createPdfRenderer(nativeModule: PdfRendererModule): PdfRenderer {
  function createOpenPdf(uri: string, pageCount: number): OpenPdf {
    return {
      pageCount,
      getPageSize: (pageIndex) => nativeModule.getPageSize(uri, pageIndex),
      renderPage: (pageIndex, { width, height }, jpegQuality) =>
        runWrite(() => nativeModule.renderPage(uri, pageIndex, width, height, jpegQuality)),
      getPageContent: (pageIndex) => nativeModule.getPageContent(uri, pageIndex),
      // The module holds nothing open between calls.
      close: () => Promise.resolve(),
    };
  }

  return {
    async openPdf(uri) {
      const inspection = await nativeModule.inspectDocument(uri);
      if (inspection.status !== 'open') return inspection;
      if (inspection.pageCount === 0) return { status: 'unreadable' };
      return { status: 'open', pdf: createOpenPdf(uri, inspection.pageCount) };
    },
  };
}

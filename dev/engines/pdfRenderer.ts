import type * as Pdfjs from 'pdfjs-dist';

import type { OpenPdf, PdfRenderer } from '@/lib/services/pdfRenderer';

import { readBlob } from './blobs';
import { encodeJpeg } from './imageProcessor';
import { importEngine, loadOnce } from './loadOnce';
import { readPageContent } from './pdfPageContent';

const RESOURCE_URLS = {
  cMapUrl: '/engines/pdfjs/cmaps/',
  iccUrl: '/engines/pdfjs/iccs/',
  standardFontDataUrl: '/engines/pdfjs/standard_fonts/',
  wasmUrl: '/engines/pdfjs/wasm/',
};

const getEngine = loadOnce(async () => {
  const pdfjs = await importEngine<typeof Pdfjs>('pdfjs/pdf.min.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/engines/pdfjs/pdf.worker.min.mjs';
  return { pdfjs, worker: new pdfjs.PDFWorker() };
});

function wrapDocument(pdf: Pdfjs.PDFDocumentProxy): OpenPdf {
  return {
    pageCount: pdf.numPages,

    async getPageSize(pageIndex) {
      const { width, height } = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
      return { width, height };
    },

    // pdf.js parses in its worker and draws in short slices here, where it has the DOM's filters.
    async renderPage(pageIndex, { width, height }, jpegQuality) {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: 1 });
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const transform = [width / viewport.width, 0, 0, height / viewport.height, 0, 0];
      await page.render({ canvas, viewport, transform }).promise;
      const uri = await encodeJpeg(canvas, jpegQuality);
      page.cleanup();
      // Releases the pixel buffer now instead of at the next garbage collection.
      canvas.width = 0;
      return uri;
    },

    getPageContent: async (pageIndex) => readPageContent(await pdf.getPage(pageIndex + 1)),

    close: () => pdf.destroy(),
  };
}

export const pdfRenderer: PdfRenderer = {
  async openPdf(uri) {
    const { pdfjs, worker } = await getEngine();
    const data = await (await readBlob(uri)).arrayBuffer();
    const loadingTask = pdfjs.getDocument({
      data,
      worker,
      useSystemFonts: false,
      ...RESOURCE_URLS,
    });
    try {
      return { status: 'open', pdf: wrapDocument(await loadingTask.promise) };
    } catch (error) {
      await loadingTask.destroy();
      const isLocked = error instanceof Error && error.name === 'PasswordException';
      return { status: isLocked ? 'locked' : 'unreadable' };
    }
  },
};

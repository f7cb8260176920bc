import type { DraftFile, PageContent } from '@/lib/features/drafts/draft';
import { ImportError } from '@/lib/features/drafts/importError';
import { limitLongSide, limitPixelCount, scaleSize } from '@/lib/features/pages/pageGeometry';
import { createTextLayer } from '@/lib/features/pages/textLayer';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { WalletDependencies } from '@/lib/features/wallet/walletPages';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Size } from '@/lib/services/geometry';
import { logError } from '@/lib/services/logger';

import { listTiffPageSizes } from './tiffPages';

export interface SourcePage extends PageContent {
  size: Size;
  /**
   * The temporary image of a PDF page, a TIFF page or a pass. Null if the imported file is the
   * page's source image.
   */
  renderedUri: string | null;
}

/** An open PDF, image or Wallet file. */
export interface PageSource {
  pageCount: number;
  readPage(pageIndex: number): Promise<SourcePage>;
  close(): Promise<void>;
}

export type PageSourceDependencies = WalletDependencies &
  Dependencies<'fileStore' | 'imageProcessor' | 'logger' | 'pdfRenderer'>;

const POINTS_PER_INCH = 72;
const MAX_SHORT_PDF_PAGE_COUNT = 10;
const SHORT_PDF_DPI = 300;
const LONG_PDF_DPI = 200;
// A scanner can store a full sheet on a one-inch PDF page, so a smaller page is scaled up to this
// size.
const MIN_LONG_SIDE_POINTS = 480;
const MAX_RENDERED_PIXEL_COUNT = 9e6;
// Bitmaps and GPU textures fail at 16,384 px, which a long receipt can reach.
const MAX_RENDERED_LONG_SIDE = 16_000;
const RENDERED_JPEG_QUALITY = 0.9;

function limitRenderedSize(size: Size): Size {
  return limitLongSide(limitPixelCount(size, MAX_RENDERED_PIXEL_COUNT), MAX_RENDERED_LONG_SIDE);
}

function getRenderedSize(pointSize: Size, pageCount: number): Size {
  const dpi = pageCount <= MAX_SHORT_PDF_PAGE_COUNT ? SHORT_PDF_DPI : LONG_PDF_DPI;
  const longSide = Math.max(pointSize.width, pointSize.height);
  const enlargement = Math.max(1, MIN_LONG_SIDE_POINTS / longSide);
  return limitRenderedSize(scaleSize(pointSize, (enlargement * dpi) / POINTS_PER_INCH));
}

async function openPdf(
  { logger, pdfRenderer }: PageSourceDependencies,
  uri: string,
): Promise<PageSource> {
  const result = await pdfRenderer.openPdf(uri);
  if (result.status === 'locked') throw new ImportError('password');
  if (result.status === 'unreadable') throw new ImportError('damaged');

  const { pdf } = result;
  return {
    pageCount: pdf.pageCount,
    async readPage(pageIndex) {
      const { width, height } = await pdf.getPageSize(pageIndex);
      const size = getRenderedSize({ width, height }, pdf.pageCount);
      const renderedUri = await pdf.renderPage(pageIndex, size, RENDERED_JPEG_QUALITY);
      // A page with an unreadable text layer is imported without it, and gets its text from OCR.
      const content = await pdf.getPageContent(pageIndex).catch((error: unknown) => {
        logError(logger, 'getPageContent', error);
        return { lines: [], links: [] };
      });
      return {
        size,
        renderedUri,
        textLayer: createTextLayer(content, { width, height }),
        codes: [],
      };
    },
    close: () => pdf.close(),
  };
}

async function openTiff(
  { imageProcessor }: PageSourceDependencies,
  uri: string,
): Promise<PageSource> {
  const { tiffDecoder } = imageProcessor;
  if (!tiffDecoder) throw new ImportError('unsupportedTiff');
  const sizes = (await listTiffPageSizes(tiffDecoder, uri)).map(limitRenderedSize);
  return {
    pageCount: sizes.length,
    async readPage(pageIndex) {
      const size = sizes[pageIndex];
      if (!size) throw new RangeError(`pageIndex ${pageIndex} is outside 0..${sizes.length - 1}`);
      const renderedUri = await tiffDecoder.renderPage(uri, pageIndex, size, RENDERED_JPEG_QUALITY);
      return { size, renderedUri, textLayer: null, codes: [] };
    },
    close: async () => {},
  };
}

async function openImage(
  { imageProcessor, logger }: PageSourceDependencies,
  uri: string,
  path: string,
): Promise<PageSource> {
  const size = await imageProcessor.getImageSize(uri).catch((error) => {
    logError(logger, 'getImageSize', error);
    throw new ImportError(/\.(heic|avif)$/.test(path) ? 'undecodable' : 'damaged');
  });
  return {
    pageCount: 1,
    readPage: async () => ({ size, renderedUri: null, textLayer: null, codes: [] }),
    close: async () => {},
  };
}

export async function openPageSource(
  dependencies: PageSourceDependencies,
  file: DraftFile,
): Promise<PageSource> {
  if (getWalletFormat(file.path)) {
    // The ZIP code and the character sets load on first use.
    const { openWalletPages } = await import('@/lib/features/wallet/walletPages');
    return openWalletPages(dependencies, file.path);
  }
  const uri = dependencies.fileStore.getUri(file.path);
  if (file.path.endsWith('.tif')) return openTiff(dependencies, uri);
  return file.sourceType === 'pdf'
    ? openPdf(dependencies, uri)
    : openImage(dependencies, uri, file.path);
}

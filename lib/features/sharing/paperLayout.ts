import type { LibraryDocument } from '@/lib/features/documents/document';
import type { Page } from '@/lib/features/pages/page';
import { scaleBounds } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { Rectangle, Size } from '@/lib/services/geometry';

/** In points. */
export interface PaperLayout {
  paperSize: Size;
  imageBounds: Rectangle;
}

type PageSource = Pick<LibraryDocument, 'sourceType' | 'pageCount'>;

const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };
// The regions whose paper size in the Unicode CLDR is US Letter.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const SHAPE_TOLERANCE = 0.02;

// ID-1, the size of bank and identity cards.
const CARD = { width: 153.01, height: 242.65 };
const MAX_CARD_LINE_COUNT = 20;
// 80 mm: the width of a receipt roll, and about that of a ticket or a phone's screen.
const STRIP_WIDTH = 226.77;
const MIN_STRIP_ASPECT_RATIO = 1.8;

// The limits of a PDF page.
const MIN_PAPER_SIDE = 3;
const MAX_PAPER_SIDE = 14_400;

// How version 1 rendered a PDF page. It reduced one that would have been larger than the limits.
const VERSION_1_RULE = {
  maxShortPageCount: 10,
  shortScale: 72 / 300,
  longScale: 72 / 200,
  maxPixelCount: 8.99e6,
  maxLongSide: 15_999,
};

function getLongSide({ width, height }: Size): number {
  return Math.max(width, height);
}

function getAspectRatio(size: Size): number {
  return getLongSide(size) / Math.min(size.width, size.height);
}

function isClose(first: number, second: number): boolean {
  return Math.abs(first / second - 1) <= SHAPE_TOLERANCE;
}

function hasShapeOf(size: Size, paperSize: Size): boolean {
  return isClose(getAspectRatio(size), getAspectRatio(paperSize));
}

/**
 * Infers the points per pixel of a version 1 PDF page from `sourceWidth`, `sourceHeight` and
 * `pageCount`. Returns null if the page was downscaled.
 */
function getVersion1Scale({ sourceWidth, sourceHeight }: Page, pageCount: number): number | null {
  const { maxShortPageCount, shortScale, longScale, maxPixelCount, maxLongSide } = VERSION_1_RULE;
  const longSide = Math.max(sourceWidth, sourceHeight);
  if (sourceWidth * sourceHeight > maxPixelCount || longSide > maxLongSide) return null;
  // Edits can have changed `pageCount`, so a scale that gives a common size has precedence.
  const commonScale = [shortScale, longScale].find((scale) =>
    [A4, LETTER].some(({ height }) => isClose(longSide * scale, height)),
  );
  return commonScale ?? (pageCount <= maxShortPageCount ? shortScale : longScale);
}

/** Returns the points per pixel of `page`, or null unless it is from a PDF. */
function getImportedScale(page: Page, { sourceType, pageCount }: PageSource): number | null {
  if (page.pdfPageSize) {
    return getLongSide(page.pdfPageSize) / Math.max(page.sourceWidth, page.sourceHeight);
  }
  const isFromPdf = sourceType === 'pdf' || page.embeddedText !== null;
  return isFromPdf ? getVersion1Scale(page, pageCount) : null;
}

function getImportedPaperSize(page: Page, scale: number): Size {
  const { width, height } = getEditedSize(page);
  if (page.pdfPageSize && !page.corners)
    return matchOrientation({ width, height }, page.pdfPageSize);
  return { width: width * scale, height: height * scale };
}

function matchOrientation({ width, height }: Size, paperSize: Size): Size {
  const isImageLandscape = width > height;
  const isPaperLandscape = paperSize.width > paperSize.height;
  if (isImageLandscape === isPaperLandscape) return paperSize;
  return { width: paperSize.height, height: paperSize.width };
}

function choosePaperSize(imageSize: Size, lineCount: number, regionCode: string | null): Size {
  const regionalSize = regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
  const aspectRatio = getAspectRatio(imageSize);
  if (aspectRatio >= MIN_STRIP_ASPECT_RATIO) {
    // A longer strip is narrowed, so that it prints on one sheet.
    const height = Math.min(STRIP_WIDTH * aspectRatio, regionalSize.height);
    return { width: height / aspectRatio, height };
  }
  if (hasShapeOf(imageSize, CARD) && lineCount <= MAX_CARD_LINE_COUNT) return CARD;
  return [A4, LETTER].find((size) => hasShapeOf(imageSize, size)) ?? regionalSize;
}

/** Chooses the paper for `page`, and centers the page's image on it without distortion. */
export function layOutPaper(
  page: Page,
  source: PageSource,
  regionCode: string | null,
): PaperLayout {
  const imageSize = getEditedSize(page);
  const importedScale = getImportedScale(page, source);
  const size =
    importedScale === null
      ? matchOrientation(imageSize, choosePaperSize(imageSize, page.lines.length, regionCode))
      : getImportedPaperSize(page, importedScale);
  const reductionRatio = Math.min(1, MAX_PAPER_SIDE / getLongSide(size));
  const paperSize = {
    width: Math.max(MIN_PAPER_SIDE, size.width * reductionRatio),
    height: Math.max(MIN_PAPER_SIDE, size.height * reductionRatio),
  };

  const scale = Math.min(paperSize.width / imageSize.width, paperSize.height / imageSize.height);
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  const origin = { x: (paperSize.width - width) / 2, y: (paperSize.height - height) / 2 };
  return { paperSize, imageBounds: { ...origin, width, height } };
}

/** Maps `bounds` from fractions of the page's image to points of the paper. */
export function mapToPaper({ imageBounds }: PaperLayout, bounds: Rectangle): Rectangle {
  const { x, y, width, height } = scaleBounds(bounds, imageBounds.width, imageBounds.height);
  return { x: imageBounds.x + x, y: imageBounds.y + y, width, height };
}

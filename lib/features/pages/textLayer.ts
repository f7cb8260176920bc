import type { Rectangle, Size } from '@/lib/services/geometry';
import type { PdfPageContent } from '@/lib/services/pdfRenderer';

import type { PageImage } from './page';
import { clipToPage, createBoundsMapping, getUneditedPage, scaleBounds } from './pageBounds';
import { getEditedSize } from './pageGeometry';
import type { TextLayer } from './pageTextFields';

// The allowed overflow, as a fraction of a line's shorter side. Its bounds include the leading.
const CROP_TOLERANCE_RATIO = 0.25;

export interface EmbeddedLine {
  text: string;
  /** In fractions of the source image. Null for a version 1 page. */
  bounds: Rectangle | null;
}

/**
 * True if the center of `bounds` is inside the page. A PDF can hold hidden text outside its crop
 * box.
 */
function isCenterOnPage({ bounds }: { bounds: Rectangle }): boolean {
  const x = bounds.x + bounds.width / 2;
  const y = bounds.y + bounds.height / 2;
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function createTextLayer(
  { lines, links }: PdfPageContent,
  pdfPageSize: Size | null,
): TextLayer {
  const visibleLines = lines.filter((line) => line.text.trim() !== '' && isCenterOnPage(line));
  return {
    // SQLite drivers truncate text at NUL. Recognition treats U+FFFD as an unreadable character
    // too.
    embeddedText: visibleLines
      .map(({ text }) =>
        text
          .replace(/[\r\n]+/g, ' ')
          .replaceAll('\0', '\uFFFD')
          .trim(),
      )
      .join('\n'),
    embeddedBounds: visibleLines.map(({ bounds }) => clipToPage(bounds)),
    linkAnnotations: links
      .filter((link) => /^https?:/i.test(link.url) && isCenterOnPage(link))
      .map(({ url, bounds }) => ({ url, bounds: clipToPage(bounds) })),
    pdfPageSize,
    isDrawn: false,
    walletPass: null,
  };
}

export function listEmbeddedLines({ embeddedText, embeddedBounds }: TextLayer): EmbeddedLine[] {
  if (!embeddedText) return [];
  return embeddedText
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text, bounds: embeddedBounds?.[index] ?? null }));
}

/**
 * Removes from `textLayer` the lines and links that are not inside the crop of `page`, or have no
 * bounds.
 */
export function cropTextLayer(textLayer: TextLayer, page: PageImage): TextLayer {
  const { embeddedText, embeddedBounds, linkAnnotations, pdfPageSize, isDrawn, walletPass } =
    textLayer;
  const sourceFields = { pdfPageSize, isDrawn, walletPass };
  if (!page.corners) return { ...sourceFields, embeddedText, embeddedBounds, linkAnnotations };

  const mapToPage = createBoundsMapping(getUneditedPage(page), page);
  const size = getEditedSize(page);
  function isInsideCrop<Item extends Pick<EmbeddedLine, 'bounds'>>(
    item: Item,
  ): item is Item & { bounds: Rectangle } {
    if (!item.bounds) return false;
    const { x, y, width, height } = scaleBounds(mapToPage(item.bounds), size.width, size.height);
    const overflow = Math.max(-x, -y, x + width - size.width, y + height - size.height);
    return overflow <= CROP_TOLERANCE_RATIO * Math.min(width, height);
  }

  const lines = listEmbeddedLines(textLayer).filter(isInsideCrop);
  return {
    ...sourceFields,
    embeddedText: embeddedText && lines.map((line) => line.text).join('\n'),
    embeddedBounds: embeddedBounds && lines.map((line) => line.bounds),
    linkAnnotations: linkAnnotations.filter(isInsideCrop),
  };
}

import { EMPTY_BOUNDS } from '@/lib/features/codes/codeBounds';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import { isLinearFormat, QUIET_ZONE_MODULE_COUNTS } from '@/lib/features/codes/moduleMatrix';
import type { PageContent } from '@/lib/features/drafts/draft';
import { findLinks } from '@/lib/features/links/findLinks';
import { createTextLayer } from '@/lib/features/pages/textLayer';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { clamp } from '@/lib/foundation/math/clamp';
import type { Size } from '@/lib/services/geometry';
import type { CodeItem, DrawingSection, PageLayout } from '@/lib/services/pageDrawer';
import type { PdfPageContent } from '@/lib/services/pdfRenderer';

export interface DrawnPage extends PageContent {
  size: Size;
  /** A temporary JPEG. */
  renderedUri: string;
}

/** The app's blue, for a typed code or a pass without a background color. */
export const DEFAULT_COLORS = { background: '#1d4ed8', foreground: '#ffffff', label: '#dbeafe' };
export const PAGE_PADDING = 56;

const PAGE_WIDTH = 1080;
const SQUARE_CODE_WIDTH = 640;
const BAR_HEIGHT = 280;
const MIN_CODE_MARGIN = 40;
// Smaller modules are unreadable after JPEG encoding and preview scaling. A long code widens the
// page instead.
const MIN_MODULE_SIZE = 3;

/**
 * Returns the drawing item of `matrix`, with an integer module size and the quiet zone of `format`.
 */
export function createCodeItem({ format, matrix }: EncodedCode): CodeItem {
  const { columnCount, rows } = matrix;
  const quietZone = QUIET_ZONE_MODULE_COUNTS[format];
  const getModuleSize = (cardWidth: number): number =>
    Math.floor(
      Math.min(
        cardWidth / (columnCount + 2 * quietZone),
        (cardWidth - 2 * MIN_CODE_MARGIN) / columnCount,
      ),
    );
  const maxSize = Math.max(MIN_MODULE_SIZE, getModuleSize(PAGE_WIDTH - 2 * PAGE_PADDING));
  const isSquare = rows.length === columnCount;
  const width = isSquare
    ? clamp(getModuleSize(SQUARE_CODE_WIDTH), Math.min(2 * MIN_MODULE_SIZE, maxSize), maxSize)
    : maxSize;
  return {
    kind: 'code',
    rows,
    moduleSize: { width, height: isLinearFormat(format) ? BAR_HEIGHT : width },
    margin: Math.max(MIN_CODE_MARGIN, quietZone * width),
  };
}

/**
 * Returns a link annotation on the first of `lines` of each URL in `sections` that wraps, so that
 * the Text tab has the complete URL.
 */
function listWrappedLinks(
  sections: readonly DrawingSection[],
  lines: PageLayout['lines'],
): PdfPageContent['links'] {
  const items = sections.flatMap(({ rows }) => rows.flatMap(({ cells }) => cells.flat()));
  const text = items
    .flatMap((item) => (item.kind === 'text' ? item.text.split('\n') : []))
    .join(' ');
  const lineEnds = lines.flatMap(({ text: lineText, bounds }) => {
    const start = /https?:\S*$/i.exec(lineText)?.[0];
    return start ? [{ start, bounds }] : [];
  });
  return findLinks(text).flatMap(({ value: url }) => {
    const lineEnd = lineEnds.find(({ start }) => url !== start && url.startsWith(start));
    return lineEnd ? [{ url, bounds: lineEnd.bounds }] : [];
  });
}

/**
 * Draws `sections`, which contain `code`. The code's origin is `imported` with a `walletPass`, and
 * otherwise `typed`.
 */
export async function drawPage(
  { idGenerator, pageDrawer }: Dependencies<'idGenerator' | 'pageDrawer'>,
  sections: DrawingSection[],
  code: EncodedCode | null,
  walletPass: WalletPass | null,
): Promise<DrawnPage> {
  const item = code && createCodeItem(code);
  const codeWidth = item ? code.matrix.columnCount * item.moduleSize.width + 2 * item.margin : 0;
  const width = Math.max(PAGE_WIDTH, codeWidth + 2 * PAGE_PADDING);
  const { uri, size, lines, codeBounds } = await pageDrawer.drawPage({ width, sections });
  const links = listWrappedLinks(sections, lines);
  const origin = walletPass ? 'imported' : 'typed';
  const bounds = codeBounds ?? EMPTY_BOUNDS;
  return {
    size,
    renderedUri: uri,
    textLayer: { ...createTextLayer({ lines, links }, null), isDrawn: true, walletPass },
    codes: code ? [{ ...code, id: idGenerator.createId(), origin, bounds }] : [],
  };
}

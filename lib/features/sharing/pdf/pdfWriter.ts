import { readJpegFileHeader } from '@/lib/features/pages/jpegHeader';
import type { ExportOutput } from '@/lib/features/sharing/exportOutput';
import type { FileReader } from '@/lib/services/fileStore';
import type { Rectangle, Size } from '@/lib/services/geometry';

import { createObjectWriter, type ObjectWriter, type Reference } from './objectWriter';
import { encodePdfString, formatNumbers } from './pdfSyntax';
import { createTextFont } from './textFont';
import {
  createTextOperators,
  FONT_NAME,
  INVISIBLE_TEXT_MODE,
  type PdfTextLine,
} from './textOperators';

const COLOR_SPACES: Record<number, string> = { 1: '/DeviceGray', 3: '/DeviceRGB' };

interface PdfImage {
  /** Calls `read` with the image's file. */
  withJpeg(read: (jpeg: FileReader) => Promise<Reference>): Promise<Reference>;
  bounds: Rectangle;
}

/** All lengths are in points, and all bounds start at the top left corner of the paper. */
export interface PdfPage {
  paperSize: Size;
  /** Each is drawn over the ones before it. */
  images: PdfImage[];
  lines: PdfTextLine[];
}

export interface PdfWriter {
  addPage(page: PdfPage, bookmarkTitle?: string): Promise<void>;
  /** Writes the font, the bookmarks, the page tree, `title` and the cross-reference table. */
  finish(title: string): Promise<void>;
}

interface Bookmark {
  reference: Reference;
  title: string;
  page: Reference;
}

async function writeImage(objectWriter: ObjectWriter, jpeg: FileReader): Promise<Reference> {
  const { width, height, componentCount } = await readJpegFileHeader(jpeg);
  const colorSpace = COLOR_SPACES[componentCount];
  if (!colorSpace) throw new RangeError(`componentCount ${componentCount} is not 1 or 3`);
  return objectWriter.writeStream(
    `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
      `/ColorSpace ${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
    jpeg,
  );
}

/** Writes `bookmarks`, and returns the entries that they add to the catalog. */
async function writeOutline(
  objectWriter: ObjectWriter,
  bookmarks: readonly Bookmark[],
): Promise<string> {
  const [first] = bookmarks;
  const last = bookmarks.at(-1);
  if (!first || !last) return '';

  const outline = await objectWriter.writeDictionary(
    `/Type /Outlines /First ${first.reference} /Last ${last.reference} /Count ${bookmarks.length}`,
  );
  for (const [index, { reference, title, page }] of bookmarks.entries()) {
    const previousBookmark = bookmarks[index - 1];
    const nextBookmark = bookmarks[index + 1];
    await objectWriter.writeDictionary(
      `/Title ${encodePdfString(title)} /Parent ${outline} /Dest [${page} /Fit]` +
        (previousBookmark ? ` /Prev ${previousBookmark.reference}` : '') +
        (nextBookmark ? ` /Next ${nextBookmark.reference}` : ''),
      reference,
    );
  }
  return `/Outlines ${outline} /PageMode /UseOutlines`;
}

/** Streams a PDF of JPEG pages with invisible text to `output`. */
export async function createPdfWriter(output: ExportOutput): Promise<PdfWriter> {
  const objectWriter = await createObjectWriter(output);
  const pageTree = objectWriter.reserveReference();
  const font = createTextFont(objectWriter);
  const pages: Reference[] = [];
  const bookmarks: Bookmark[] = [];

  return {
    async addPage({ paperSize, images, lines }, bookmarkTitle) {
      const imageEntries: string[] = [];
      const operators: string[] = [];
      for (const [index, { withJpeg, bounds }] of images.entries()) {
        const { x, y, width, height } = bounds;
        const matrix = formatNumbers(width, 0, 0, height, x, paperSize.height - y - height);
        const image = await withJpeg((jpeg) => writeImage(objectWriter, jpeg));
        imageEntries.push(`/Image${index} ${image}`);
        operators.push(`q ${matrix} cm /Image${index} Do Q`);
      }
      const textOperators = lines.map((line) => createTextOperators(font, line, paperSize.height));
      const contents = await objectWriter.writeCompressedStream(
        '',
        [...operators, 'BT', INVISIBLE_TEXT_MODE, ...textOperators, 'ET'].join('\n'),
      );
      const page = await objectWriter.writeDictionary(
        `/Type /Page /Parent ${pageTree} /Contents ${contents} ` +
          `/MediaBox [0 0 ${formatNumbers(paperSize.width, paperSize.height)}] /Resources << ` +
          `/XObject << ${imageEntries.join(' ')} >> /Font << ${FONT_NAME} ${font.reference} >> >>`,
      );
      pages.push(page);
      if (bookmarkTitle !== undefined) {
        bookmarks.push({ reference: objectWriter.reserveReference(), title: bookmarkTitle, page });
      }
    },

    async finish(title) {
      await font.finish();
      await objectWriter.writeDictionary(
        `/Type /Pages /Kids [${pages.join(' ')}] /Count ${pages.length}`,
        pageTree,
      );
      const outlineEntries = await writeOutline(objectWriter, bookmarks);
      const catalog = await objectWriter.writeDictionary(
        `/Type /Catalog /Pages ${pageTree} ${outlineEntries}`,
      );
      const info = await objectWriter.writeDictionary(`/Title ${encodePdfString(title)}`);
      await objectWriter.finish(`/Root ${catalog} /Info ${info}`);
    },
  };
}

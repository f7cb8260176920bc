import { readJpegHeader } from '@/lib/features/pages/jpegHeader';
import { limitLongSide, scaleSize } from '@/lib/features/pages/pageGeometry';
import type { FileWriter } from '@/lib/services/fileStore';
import type { Size } from '@/lib/services/geometry';

// In points. A page is as wide as A4, within the largest size that PDF allows.
const PAGE_SHORT_SIDE = 595;
const MAX_PAGE_LONG_SIDE = 14_400;

const COLOR_SPACES: Record<number, string> = { 1: '/DeviceGray', 3: '/DeviceRGB' };

export interface PdfWriter {
  addPage(jpegBytes: Uint8Array): Promise<void>;
  /** Writes the page tree and the cross-reference table. It does not close the file. */
  finish(title: string): Promise<void>;
}

function getPageSize(imageSize: Size): Size {
  const scale = PAGE_SHORT_SIDE / Math.min(imageSize.width, imageSize.height);
  return limitLongSide(scaleSize(imageSize, scale), MAX_PAGE_LONG_SIDE);
}

/** Returns `text` as a hexadecimal UTF-16BE string, in which no character is PDF syntax. */
function encodePdfString(text: string): string {
  const codeUnits = text.split('').map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `<feff${codeUnits.join('')}>`;
}

/** Writes a PDF of one JPEG per page. Between pages it holds only the objects' byte offsets. */
export async function createPdfWriter(file: FileWriter): Promise<PdfWriter> {
  const encoder = new TextEncoder();
  // The page tree is written last, but each page refers to it, so it has a reserved number.
  const pageTreeNumber = 1;
  let nextObjectNumber = pageTreeNumber + 1;
  const objectOffsets: number[] = [];
  const pageReferences: string[] = [];
  let byteCount = 0;

  async function writeChunk(chunk: string | Uint8Array): Promise<void> {
    const bytes = typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
    await file.write(bytes);
    byteCount += bytes.length;
  }

  /** Returns the reference to the object. */
  async function writeObject(
    entries: string,
    {
      stream,
      objectNumber = nextObjectNumber++,
    }: { stream?: Uint8Array; objectNumber?: number } = {},
  ): Promise<string> {
    objectOffsets[objectNumber - 1] = byteCount;
    if (stream) {
      await writeChunk(
        `${objectNumber} 0 obj\n<< ${entries} /Length ${stream.length} >>\nstream\n`,
      );
      await writeChunk(stream);
      await writeChunk('\nendstream\nendobj\n');
    } else {
      await writeChunk(`${objectNumber} 0 obj\n<< ${entries} >>\nendobj\n`);
    }
    return `${objectNumber} 0 R`;
  }

  // The comment's non-ASCII bytes mark the file as binary.
  await writeChunk('%PDF-1.4\n%âãÏÓ\n');

  return {
    async addPage(jpegBytes) {
      const frame = readJpegHeader(jpegBytes);
      const colorSpace = COLOR_SPACES[frame.componentCount];
      if (!colorSpace) throw new RangeError(`componentCount ${frame.componentCount} is not 1 or 3`);
      const { width, height } = getPageSize(frame);

      const image = await writeObject(
        `/Type /XObject /Subtype /Image /Width ${frame.width} /Height ${frame.height} ` +
          `/ColorSpace ${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
        { stream: jpegBytes },
      );
      const contents = await writeObject('', {
        stream: encoder.encode(`q ${width} 0 0 ${height} 0 0 cm /Image Do Q`),
      });
      const page = await writeObject(
        `/Type /Page /Parent ${pageTreeNumber} 0 R /MediaBox [0 0 ${width} ${height}] ` +
          `/Resources << /XObject << /Image ${image} >> >> /Contents ${contents}`,
      );
      pageReferences.push(page);
    },

    async finish(title) {
      const pageTree = await writeObject(
        `/Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageReferences.length}`,
        { objectNumber: pageTreeNumber },
      );
      const catalog = await writeObject(`/Type /Catalog /Pages ${pageTree}`);
      const info = await writeObject(`/Title ${encodePdfString(title)}`);
      // Each entry of the table is exactly 20 bytes long.
      const entries = objectOffsets.map(
        (offset) => `${String(offset).padStart(10, '0')} 00000 n \n`,
      );
      await writeChunk(
        `xref\n0 ${nextObjectNumber}\n0000000000 65535 f \n${entries.join('')}` +
          `trailer\n<< /Size ${nextObjectNumber} /Root ${catalog} /Info ${info} >>\n` +
          `startxref\n${byteCount}\n%%EOF\n`,
      );
    },
  };
}

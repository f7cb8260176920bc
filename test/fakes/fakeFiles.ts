import type { CodeFormat } from '@/lib/services/codeDetector';
import type { CornerDetection } from '@/lib/services/cornerDetector';
import type { TiffPageHeader } from '@/lib/services/imageProcessor';
import type { PdfPageContent } from '@/lib/services/pdfRenderer';

/**
 * Fake images and PDFs have a real file header followed by JSON that describes their content. The
 * fake engines read that JSON, so the app's own file handling runs on them unchanged.
 */
export interface FakeImage {
  width?: number;
  height?: number;
  text?: string;
  codes?: { format: CodeFormat; value: string }[];
  paper?: CornerDetection;
}

export interface FakePdf {
  pages: (FakeImage & { embeddedText?: string; links?: PdfPageContent['links'] })[];
  isLocked?: boolean;
}

const CONTENT_MARKER = 'FAKE-CONTENT';

function appendContent(header: Uint8Array, content: object) {
  return new Uint8Array(
    Buffer.concat([header, Buffer.from(CONTENT_MARKER + JSON.stringify(content))]),
  );
}

export function encodeFakeImage({ width = 1240, height = 1754, ...content }: FakeImage = {}) {
  // A JPEG start-of-image marker, then a baseline frame header with three components.
  const header = Buffer.from('ffd8ffc00011080000000003012200021101031101', 'hex');
  header.writeUInt16BE(height, 7);
  header.writeUInt16BE(width, 9);
  return appendContent(header, { width, height, ...content });
}

export function encodeFakePdf(pdf: FakePdf) {
  return appendContent(Buffer.from('%PDF-1.7\n'), pdf);
}

export function encodeFakeTiff(
  pages: (FakeImage & Partial<TiffPageHeader>)[],
  signature = 'II*\0',
) {
  return appendContent(Buffer.from(signature), { pages });
}

export function decodeFakeFile(bytes: Uint8Array) {
  const [, json] = Buffer.from(bytes).toString().split(CONTENT_MARKER);
  if (json === undefined) throw new Error(`The file has no ${CONTENT_MARKER} marker`);
  return JSON.parse(json);
}

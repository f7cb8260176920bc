import type { Size } from './geometry';

export interface OpenPdf {
  readonly pageCount: number;
  /** Returns the size of the page's crop box in points, after the page's own rotation. */
  getPageSize(pageIndex: number): Promise<Size>;
  /** Renders the rotated crop box on white, scaled to `pixelSize`. Returns a temporary JPEG's URI. */
  renderPage(pageIndex: number, pixelSize: Size, jpegQuality: number): Promise<string>;
  /** Returns the page's embedded text, or `''` where the page or the platform has none. */
  getPageText(pageIndex: number): Promise<string>;
  close(): Promise<void>;
}

export type PdfOpenResult =
  { status: 'open'; pdf: OpenPdf } | { status: 'locked' } | { status: 'unreadable' };

export interface PdfRenderer {
  /** A PDF with only an owner password opens; one that needs a user password is `locked`. */
  openPdf(uri: string): Promise<PdfOpenResult>;
}

import type { Rectangle, Size } from './geometry';

/** All `bounds` are in fractions of the rendered page. */
export interface PdfPageContent {
  /** The embedded text, in the file's order. A row of a table can be one line or several. */
  lines: { text: string; bounds: Rectangle }[];
  /** The link annotations that have a URL. */
  links: { url: string; bounds: Rectangle }[];
}

export interface OpenPdf {
  readonly pageCount: number;
  /** Returns the size in points of the crop box of `pageIndex`, after the page's rotation. */
  getPageSize(pageIndex: number): Promise<Size>;
  /**
   * Renders the rotated crop box of `pageIndex` at `pixelSize` on white, with form values and
   * annotations. Returns the URI of a temporary JPEG.
   */
  renderPage(pageIndex: number, pixelSize: Size, jpegQuality: number): Promise<string>;
  getPageContent(pageIndex: number): Promise<PdfPageContent>;
  close(): Promise<void>;
}

export type PdfOpenResult =
  { status: 'open'; pdf: OpenPdf } | { status: 'locked' } | { status: 'unreadable' };

export interface PdfRenderer {
  /**
   * Returns `locked` if the PDF at `uri` requires a user password. An owner password is ignored.
   */
  openPdf(uri: string): Promise<PdfOpenResult>;
}

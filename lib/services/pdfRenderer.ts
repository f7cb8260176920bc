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
  /** Returns the size of the page's crop box in points, after the page's own rotation. */
  getPageSize(pageIndex: number): Promise<Size>;
  /**
   * Renders the rotated crop box on white, with form values and annotations, scaled to `pixelSize`.
   * Returns a temporary JPEG's URI.
   */
  renderPage(pageIndex: number, pixelSize: Size, jpegQuality: number): Promise<string>;
  getPageContent(pageIndex: number): Promise<PdfPageContent>;
  close(): Promise<void>;
}

export type PdfOpenResult =
  { status: 'open'; pdf: OpenPdf } | { status: 'locked' } | { status: 'unreadable' };

export interface PdfRenderer {
  /** A PDF with only an owner password opens; one that needs a user password is `locked`. */
  openPdf(uri: string): Promise<PdfOpenResult>;
}

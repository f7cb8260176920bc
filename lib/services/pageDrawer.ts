import type { Rectangle, Size } from './geometry';

// Lengths are in pixels, and colors are `#rrggbb`.

export interface TextItem {
  kind: 'text';
  text: string;
  fontSize: number;
  isBold: boolean;
  color: string;
}

/** An encoded image, scaled to fit its cell and `maxHeight`. It is omitted if decoding fails. */
export interface ImageItem {
  kind: 'image';
  bytes: Uint8Array;
  maxHeight: number;
}

/** Black modules on a white card. `rows` has a `1` for each dark module. */
export interface CodeItem {
  kind: 'code';
  rows: string[];
  moduleSize: Size;
  margin: number;
}

export type DrawingItem = TextItem | ImageItem | CodeItem;

/**
 * A cell stacks its items vertically. `cells` are justified across the row, and wrap on overflow.
 */
export interface DrawingRow {
  cells: DrawingItem[][];
  isCentered?: boolean;
}

export interface DrawingSection {
  color: string;
  padding: number;
  rowGap: number;
  rows: DrawingRow[];
}

/** `sections` are stacked vertically, and the page's height is the sum of theirs. */
export interface PageDrawing {
  width: number;
  sections: DrawingSection[];
}

/** All bounds are in fractions of the page. */
export interface PageLayout {
  size: Size;
  /** The lines of the text items as they were wrapped, in the drawing's order. */
  lines: { text: string; bounds: Rectangle }[];
  /** The modules of the code item, or null without one. */
  codeBounds: Rectangle | null;
}

export interface PageDrawer {
  /** Renders `drawing` to a temporary JPEG at `uri`, scaled down if it exceeds the pixel limits. */
  drawPage(drawing: PageDrawing): Promise<PageLayout & { uri: string }>;
}

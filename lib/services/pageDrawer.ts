import type { Rectangle, Size } from './geometry';

// Lengths are in pixels, and colors are `#rrggbb`.

export interface TextItem {
  kind: 'text';
  text: string;
  fontSize: number;
  isBold: boolean;
  color: string;
}

/** An encoded image, which is scaled to fit its cell and `maxHeight`. An unreadable one is left out. */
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

/** Each cell stacks its items. Several cells are spread from edge to edge, and wrap if they must. */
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

/** The sections are stacked, and the page is as high as they are. */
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
  /** `uri` is a temporary JPEG. A page that would exceed the pixel limits is scaled down. */
  drawPage(drawing: PageDrawing): Promise<PageLayout & { uri: string }>;
}

import type { Quadrilateral, Rotation, Size } from './geometry';

export const PAGE_FILTERS = ['original', 'clean', 'gray', 'blackAndWhite'] as const;

export type PageFilter = (typeof PAGE_FILTERS)[number];

/** The edits apply after EXIF orientation, in this order: `corners`, `rotation`, `filter`. */
export interface ImageEdits {
  /** The area that is warped to a rectangle, in integer pixels. Null selects the entire image. */
  corners: Quadrilateral | null;
  rotation: Rotation;
  filter: PageFilter;
}

/** The edited image is scaled to `outputSize` and drawn on white. */
export interface ImageTransform extends ImageEdits {
  outputSize: Size;
  isGrayscale: boolean;
  encoding: { format: 'jpeg'; quality: number } | { format: 'png' };
}

/**
 * The size is in pixels after the page's orientation tag. A resolution is 0 if its tag is absent.
 */
export interface TiffPageHeader extends Size {
  horizontalDpi: number;
  verticalDpi: number;
}

export interface TiffDecoder {
  getPageCount(uri: string): Promise<number>;
  getPageHeader(uri: string, pageIndex: number): Promise<TiffPageHeader>;
  /** Returns the URI of a temporary JPEG of the upright page, stretched to `outputSize`. */
  renderPage(uri: string, pageIndex: number, outputSize: Size, quality: number): Promise<string>;
}

/** The longest side, in pixels, of the copy that iOS decodes for `readPixels`. */
export const MAX_SAMPLE_SIDE = 1024;

export interface ImageProcessor {
  /** Absent where the platform cannot decode TIFF. */
  tiffDecoder?: TiffDecoder;
  /**
   * Returns the pixel size of the image at `uri` after EXIF orientation. Rejects if decoding fails.
   */
  getImageSize(uri: string): Promise<Size>;
  /** Returns the RGBA bytes, row by row, of the upright image on white, scaled to a small `size`. */
  readPixels(uri: string, size: Size): Promise<Uint8Array>;
  /**
   * Applies `transform` to `uri`, and returns the URI of a temporary, opaque image without
   * metadata.
   */
  transformImage(uri: string, transform: ImageTransform): Promise<string>;
}

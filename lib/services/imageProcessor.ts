import type { Rectangle, Rotation, Size } from './geometry';

/** The steps apply in this order: EXIF orientation, `rotation`, `crop`, scaling, white background. */
export interface ImageTransform {
  rotation: Rotation;
  /** In whole pixels of the rotated image, and inside it. Null keeps the whole image. */
  crop: Rectangle | null;
  outputSize: Size;
  isGrayscale: boolean;
  encoding: { format: 'jpeg'; quality: number } | { format: 'png' };
}

/** After the page's own orientation. A resolution is 0 if the page states none. */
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

export interface ImageProcessor {
  /** Absent where the platform cannot decode TIFF. */
  tiffDecoder?: TiffDecoder;
  /** Returns the size in pixels after EXIF orientation. Rejects if the image cannot be decoded. */
  getImageSize(uri: string): Promise<Size>;
  /** Returns the URI of a temporary, opaque image without metadata. */
  transformImage(uri: string, transform: ImageTransform): Promise<string>;
}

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

export interface ImageProcessor {
  /** Returns the size in pixels after EXIF orientation. Rejects if the image cannot be decoded. */
  getImageSize(uri: string): Promise<Size>;
  /** Returns the URI of a temporary, opaque image without metadata. */
  transformImage(uri: string, transform: ImageTransform): Promise<string>;
}

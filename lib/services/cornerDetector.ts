import type { Quadrilateral, Size } from './geometry';

export interface CornerDetection {
  /** In pixels of the image after EXIF orientation. They are inside it, and convex. */
  corners: Quadrilateral;
  /** True if the image is a photo of one paper, and a crop to `corners` removes no content. */
  isConfident: boolean;
}

export interface CornerDetector {
  /**
   * `size` is the image's size after EXIF orientation. Returns null if no outline is found, and
   * rejects if the image cannot be decoded.
   */
  detectCorners(uri: string, size: Size): Promise<CornerDetection | null>;
}

import type { Rectangle, Rotation } from '@/lib/services/geometry';

import type { PageTextFields } from './pageTextFields';

export type RecognitionStatus = 'pending' | 'running' | 'done' | 'failed';

/** An untouched source image and the edits to it. Draft pages and saved pages share this shape. */
export interface PageImage {
  id: string;
  sourcePath: string;
  /** In pixels, after EXIF orientation. */
  sourceWidth: number;
  sourceHeight: number;
  rotation: Rotation;
  /** In whole pixels of the rotated source image. Null keeps the whole image. */
  crop: Rectangle | null;
}

export interface Page extends PageImage, PageTextFields {
  documentId: string;
  orderIndex: number;
  codeScanStatus: RecognitionStatus;
  ocrStatus: RecognitionStatus;
}

import type { ImageEdits } from '@/lib/services/imageProcessor';

import type { PageTextFields } from './pageTextFields';

export type RecognitionStatus = 'pending' | 'running' | 'done' | 'failed';

export interface PageEdits extends ImageEdits {
  /** True if the user chose `rotation`, which the app then never changes. */
  isRotationManual: boolean;
}

export const NO_EDITS: PageEdits = {
  corners: null,
  rotation: 0,
  filter: 'original',
  isRotationManual: false,
};

/** False if the page looks exactly like its source image. */
export function isPageEdited({ corners, rotation, filter }: ImageEdits): boolean {
  return corners !== null || rotation !== 0 || filter !== 'original';
}

/** An untouched source image and the edits to it. Draft pages and saved pages share this shape. */
export interface PageImage extends PageEdits {
  id: string;
  sourcePath: string;
  /** In pixels, after EXIF orientation. */
  sourceWidth: number;
  sourceHeight: number;
}

export interface Page extends PageImage, PageTextFields {
  documentId: string;
  orderIndex: number;
  codeScanStatus: RecognitionStatus;
  ocrStatus: RecognitionStatus;
}

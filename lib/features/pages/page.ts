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

/** True if `corners`, `rotation` or `filter` changes the source image. */
export function isPageEdited({ corners, rotation, filter }: ImageEdits): boolean {
  return corners !== null || rotation !== 0 || filter !== 'original';
}

/** An immutable source image and its edits. Draft pages and saved pages share this type. */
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

import type { CodeDetection } from '@/lib/services/codeDetector';
import type { Rectangle } from '@/lib/services/geometry';

import type { ModuleMatrix } from './moduleMatrix';

/** `imported` is from a Wallet file. A scan or a crop removes only a `detected` code. */
export const CODE_ORIGINS = ['detected', 'typed', 'imported'] as const;

export interface DetectedCode extends Omit<CodeDetection, 'bounds' | 'payloadBytes'> {
  id: string;
  documentId: string;
  pageId: string;
  origin: (typeof CODE_ORIGINS)[number];
  /** The exact payload, or null for a non-ASCII code that version 1 found on Android. */
  payloadBase64: string | null;
  /** True if `value` is an http or https URL. */
  isUrl: boolean;
  /**
   * In fractions, from 0 to 1, of the edited page's width and height. They are empty for a typed or
   * imported code that the page does not show.
   */
  bounds: Rectangle;
  /** Null if the code cannot be redrawn exactly. Absent until an upgraded or restored one is encoded. */
  matrix?: ModuleMatrix | null;
}

export type FoundCode = Omit<DetectedCode, 'id' | 'documentId' | 'pageId' | 'origin'>;

/** A typed or imported code on a page that is not saved yet. `bounds` are of the source image. */
export type DrawnCode = Omit<DetectedCode, 'documentId' | 'pageId'>;
